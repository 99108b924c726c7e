import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

type Props = { tone: 'lean' | 'caution'; text: string; centred?: boolean; testID?: string };

/** A warning of a few words. */
export const Flag = memo(function Flag({ tone, text, centred, testID }: Props) {
  return (
    <Inline gap="xs" testID={testID} style={[styles.flag, centred && styles.centred]}>
      <Icon name="warning" tone={tone} size={16} />
      <Text variant="smallStrong" tone={tone}>
        {text}
      </Text>
    </Inline>
  );
});

const styles = StyleSheet.create({ flag: { maxWidth: '100%' }, centred: { justifyContent: 'center' } });
