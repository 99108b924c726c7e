import { Icon } from './Icon';
import type { IconName } from './icons';
import { memoControl } from './memoControl';
import { Tap } from './Tap';
import { Text } from './Text';
import { useNarrow } from './textScale';
import { COMPACT_CONTROL, CONTROL, RADIUS, SPACE, themedStyles } from './theme';

type Common = { label: string; onPress: () => void; disabled?: boolean; testID?: string };

const TONES = {
  primary: 'onAccent',
  secondary: 'ink',
  quiet: 'ink',
  danger: 'lean',
  lean: 'lean',
  right: 'right',
  rich: 'rich',
} as const;

type Props = Common & {
  /** One `primary` a screen. */
  kind?: keyof typeof TONES;
  icon?: IconName;
  /** 44 dp, for side actions. */
  compact?: boolean;
};

export const Button = memoControl(function Button({
  label,
  kind = 'secondary',
  icon,
  compact,
  disabled,
  ...rest
}: Props) {
  const styles = useStyles();
  const narrow = useNarrow();
  const tone = disabled ? 'quiet' : TONES[kind];
  return (
    <Tap
      {...rest}
      disabled={disabled}
      style={[
        styles.button,
        narrow && styles.narrow,
        styles[kind],
        compact && styles.compact,
        disabled && styles.disabled,
      ]}
    >
      {icon && (!narrow || kind === 'quiet') && <Icon name={icon} tone={tone} size={20} />}
      <Text variant={compact ? 'smallStrong' : 'strong'} tone={tone} centred>
        {label}
      </Text>
    </Tap>
  );
});

export const IconButton = memoControl(function IconButton({
  label,
  icon,
  ...rest
}: Common & { icon: IconName }) {
  const styles = useStyles();
  return (
    <Tap {...rest} aria-label={label} style={styles.icon}>
      <Icon name={icon} size={24} tone={rest.disabled ? 'quiet' : 'ink'} />
    </Tap>
  );
});

const useStyles = themedStyles((colours) => ({
  button: {
    minHeight: CONTROL,
    // In `Columns`, neighbours stay the same height when one label wraps.
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1.5,
  },
  narrow: { paddingHorizontal: SPACE.xs },
  compact: { minHeight: COMPACT_CONTROL },
  primary: { backgroundColor: colours.accent, borderColor: colours.onAccent },
  secondary: { backgroundColor: colours.panel, borderColor: colours.outline },
  quiet: { borderColor: 'transparent', paddingHorizontal: 0 },
  danger: { backgroundColor: colours.panel, borderColor: colours.lean },
  lean: { backgroundColor: colours.leanWash, borderColor: colours.lean },
  right: { backgroundColor: colours.rightWash, borderColor: colours.right },
  rich: { backgroundColor: colours.richWash, borderColor: colours.rich },
  disabled: { backgroundColor: colours.sunken, borderColor: colours.sunken },
  icon: { width: 48, height: CONTROL, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
}));
