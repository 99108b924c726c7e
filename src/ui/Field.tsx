import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

export type FieldProps = { label: string; hint?: string; error?: string; testID?: string };

/** A control with its label above, and its error or hint below. The error's test id is `<testID>-error`. */
export function Field({ label, hint, error, testID, children }: FieldProps & { children: ReactNode }) {
  return (
    <Stack gap="xs">
      <Text variant="smallStrong">{label}</Text>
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
