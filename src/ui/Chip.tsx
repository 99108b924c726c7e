import { Icon } from './Icon';
import type { IconName } from './icons';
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
  /** Shares its line with its neighbours, from this width up. */
  minWidth?: number;
  testID?: string;
};

/** One option, which is on or off. */
export function Chip({ label, selected, role = 'checkbox', icon, compact, minWidth, ...rest }: Props) {
  const styles = useStyles();
  const tone = selected ? 'onAccent' : 'ink';
  return (
    <Tap
      {...rest}
      role={role}
      aria-checked={selected}
      style={[
        styles.chip,
        compact && styles.compact,
        selected && styles.selected,
        minWidth !== undefined && { flexGrow: 1, minWidth },
      ]}
    >
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <Text variant={compact ? 'smallStrong' : 'strong'} tone={tone} centred>
        {label}
      </Text>
    </Tap>
  );
}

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
  selected: { backgroundColor: colours.accent, borderColor: colours.onAccent },
}));
