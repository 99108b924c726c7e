import { memo } from 'react';
import { View } from 'react-native';
import type { Part } from '../../core/records/parts';
import { saveParts } from '../../state/parts/parts';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/textScale';
import { CONTROL, RADIUS, themedStyles } from '../../ui/theme';

/** A compartment of the jet box: full, or struck out. */
export const PartCell = memo(function PartCell(part: Part) {
  const styles = useStyles();
  const { kind, value, available } = part;
  const perLine = Math.round((kind === 'atomizer' ? 4 : 5) / Math.min(useTextScale(), 1.5));
  return (
    <View style={[styles.slot, { width: `${Math.floor(1000 / perLine) / 10}%` }]}>
      <Tap
        role="checkbox"
        aria-checked={available}
        onPress={() => saveParts([{ ...part, available: !available }])}
        testID={`part-${value}`}
        style={[styles.cell, available && styles.full]}
      >
        <Text variant="figure" tone={available ? 'ink' : 'quiet'} centred style={!available && styles.struck}>
          {value}
        </Text>
      </Tap>
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  slot: { padding: 3 },
  cell: {
    minHeight: CONTROL,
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
  struck: { textDecorationLine: 'line-through' },
}));
