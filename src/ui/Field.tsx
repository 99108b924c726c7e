import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

export type FieldProps = {
  label: string;
  hint?: string;
  error?: string;
  /** A small button after the label. */
  aside?: ReactNode;
  testID?: string;
};

/** A control with its label above, and its error or hint below. The error's test id is `<testID>-error`. */
export function Field({ label, hint, error, aside, testID, children }: FieldProps & { children: ReactNode }) {
  const name = <Text variant="smallStrong">{label}</Text>;
  return (
    <Stack gap="xs">
      {aside ? (
        <Inline gap="none" style={styles.head}>
          {name}
          {aside}
        </Inline>
      ) : (
        name
      )}
      {children}
      {error ? (
        <Inline role="alert" testID={testID && `${testID}-error`}>
          <Icon name="warning" tone="lean" size={18} />
          <Text variant="smallStrong" tone="lean">
            {error}
          </Text>
        </Inline>
      ) : hint ? (
        <Text variant="small" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ head: { alignItems: 'flex-end' } });
