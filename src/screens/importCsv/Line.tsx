import { StyleSheet } from 'react-native';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

/** Looks like a `Row`, for what can only be read. */
export function Line({ label, detail, testID }: { label: string; detail: string; testID?: string }) {
  return (
    <Stack accessible gap="none" style={styles.line} testID={testID}>
      <Text variant="strong">{label}</Text>
      <Text variant="small" tone="quiet">
        {detail}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s } });
