import { memo } from 'react';
import { View } from 'react-native';
import type { Part } from '../../core/records/parts';
import { saveParts } from '../../state/parts/parts';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/textScale';
import { CONTROL, RADIUS, themedStyles } from '../../ui/theme';

type Props = Part & {
  count?: number;
  /** With this, a tap asks for the count in place of striking the part out. */
  onCount?: (value: string) => void;
};

/** A compartment of the jet box: full, or struck out. A long name widens it. */
export const PartCell = memo(function PartCell({ count, onCount, ...part }: Props) {
  const styles = useStyles();
  const { kind, value, available } = part;
  const perLine = Math.round((kind === 'atomizer' ? 4 : 5) / Math.min(useTextScale(), 1.5));
  return (
    <View style={[styles.slot, { minWidth: `${Math.floor(1000 / perLine) / 10}%` }]}>
      <Tap
        role={onCount ? 'button' : 'checkbox'}
        aria-checked={onCount ? undefined : available}
        onPress={() => (onCount ? onCount(value) : saveParts([{ ...part, available: !available }]))}
        testID={`part-${value}`}
        style={[styles.cell, available && styles.full]}
      >
        <Text
          variant="figure"
          tone={available ? 'ink' : 'quiet'}
          centred
          style={[styles.name, !available && styles.struck]}
        >
          {value}
        </Text>
        {count !== undefined && (
          <Text variant="smallStrong" maxScale={1.3} style={styles.count}>{`×${count}`}</Text>
        )}
      </Tap>
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  slot: { padding: 3, maxWidth: '100%' },
  cell: {
    minHeight: CONTROL,
    flexGrow: 1,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colours.outline,
  },
  full: {
    borderStyle: 'solid',
    borderColor: colours.ink,
    backgroundColor: colours.panel,
    borderBottomWidth: 4,
  },
  name: { maxWidth: '100%' },
  struck: { textDecorationLine: 'line-through' },
  count: { marginTop: -4 },
}));
