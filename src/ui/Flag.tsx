import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

type Props = { tone: 'lean' | 'caution'; text: string; centred?: boolean; testID?: string };

/** A warning of a few words. */
export function Flag({ tone, text, centred, testID }: Props) {
  return (
    <Inline gap="xs" testID={testID} style={centred && { justifyContent: 'center' }}>
      <Icon name="warning" tone={tone} size={16} />
      <Text variant="smallStrong" tone={tone}>
        {text}
      </Text>
    </Inline>
  );
}
