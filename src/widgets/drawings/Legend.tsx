import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Inline, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { type Tone, themedStyles } from '../../ui/theme';

type Props = {
  number: number;
  name: string;
  text: string;
  tone?: Tone;
  picked?: boolean;
  children?: ReactNode;
};

/** The words for one call-out of a figure. */
export function Legend({ number, name, text, tone, picked, children }: Props) {
  const styles = useStyles();
  return (
    <Inline gap="m" style={styles.entry} testID="legend">
      <View style={[styles.number, picked && styles.picked]}>
        <Text variant="smallStrong" tone={picked ? 'onAccent' : 'ground'} maxScale={1.1}>
          {number}
        </Text>
      </View>
      <Stack gap="none" grow>
        <Text variant="strong" tone={tone}>
          {name}
        </Text>
        <Text variant="small">{text}</Text>
        {children}
      </Stack>
    </Inline>
  );
}

const useStyles = themedStyles((colours) => ({
  entry: { alignItems: 'flex-start' },
  number: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    borderWidth: 1.5,
    borderColor: colours.ink,
    backgroundColor: colours.ink,
  },
  picked: { backgroundColor: colours.accent },
}));
