import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

/** A warning of a few words. */
export function Flag({ tone, text, testID }: { tone: 'lean' | 'caution'; text: string; testID?: string }) {
  return (
    <Inline gap="xs" testID={testID}>
      <Icon name="warning" tone={tone} size={16} />
      <Text variant="smallStrong" tone={tone}>
        {text}
      </Text>
    </Inline>
  );
}
