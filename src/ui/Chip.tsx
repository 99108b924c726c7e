import { Icon } from './Icon';
import type { IconName } from './icons';
import { memoControl } from './memoControl';
import { Tap } from './Tap';
import { Text } from './Text';
import { COMPACT_CONTROL, CONTROL, RADIUS, SPACE, themedStyles } from './theme';

type Props = {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  icon?: IconName;
  compact?: boolean;
  /** Takes a share of what its line has left. */
  grow?: boolean;
  /** Shares its line equally, as one of this many. */
  perLine?: number;
  testID?: string;
};

/** One option, which is on or off. */
export const Chip = memoControl(function Chip({
  label,
  selected,
  role = 'checkbox',
  icon,
  compact,
  grow,
  perLine,
  ...rest
}: Props) {
  const styles = useStyles();
  const tone = selected ? 'ground' : 'ink';
  return (
    <Tap
      {...rest}
      role={role}
      aria-checked={selected}
      style={[
        styles.chip,
        compact && styles.compact,
        selected && styles.selected,
        grow && styles.grow,
        // Just too wide for one more to fit.
        perLine !== undefined && [styles.equal, { flexBasis: `${100 / (perLine + 1)}%` }],
      ]}
    >
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <Text variant={compact ? 'smallStrong' : 'strong'} tone={tone} centred>
        {label}
      </Text>
    </Tap>
  );
});

const useStyles = themedStyles((colours) => ({
  chip: {
    minHeight: CONTROL,
    minWidth: COMPACT_CONTROL,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: colours.outline,
    backgroundColor: colours.panel,
  },
  compact: { minHeight: COMPACT_CONTROL },
  grow: { flexGrow: 1 },
  equal: { paddingHorizontal: SPACE.xs },
  selected: { backgroundColor: colours.ink, borderColor: colours.ink },
}));
