import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { RADIUS, type Signal, SPACE, themedStyles, useColours } from './theme';

const BANNER_ICONS = {
  info: 'info',
  caution: 'warning',
  lean: 'warning',
  rich: 'info',
  right: 'check',
} as const;

type Props = {
  /** `lean` is also the colour of danger and of errors. */
  tone?: Signal | 'info';
  title?: string;
  text: string;
  testID?: string;
  /** Buttons that answer it. */
  children?: ReactNode;
};

export function Banner({ tone = 'info', title, text, testID, children }: Props) {
  const styles = useStyles();
  const colours = useColours();
  const ink = tone === 'info' ? 'ink' : tone;
  return (
    <View
      testID={testID}
      role={tone === 'lean' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: tone === 'info' ? colours.sunken : colours[`${tone}Wash`] }]}
    >
      <View style={styles.line}>
        <Icon name={BANNER_ICONS[tone]} tone={ink} size={20} />
        <Stack gap="none" grow>
          {title ? (
            <Text variant="strong" tone={ink}>
              {title}
            </Text>
          ) : null}
          <Text variant="small">{text}</Text>
        </Stack>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  banner: { padding: SPACE.m, gap: SPACE.s, borderRadius: RADIUS },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.s },
}));
