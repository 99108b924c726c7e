import { memo } from 'react';
import { View } from 'react-native';
import type { Part } from '../../core/records/parts';
import { saveParts } from '../../state/parts';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { CONTROL, RADIUS, themedStyles } from '../../ui/theme';

/** A compartment of the jet box: full, or struck out. */
export const PartCell = memo(function PartCell(part: Part) {
  const styles = useStyles();
  const { kind, value, available } = part;
  return (
    <View style={[styles.slot, kind === 'atomizer' && styles.wideSlot]}>
      <Tap
        role="checkbox"
        aria-checked={available}
        onPress={() => saveParts([{ ...part, available: !available }])}
        testID={`part-${value}`}
        style={[styles.cell, available && styles.full]}
      >
        <Text
          variant="figure"
          tone={available ? 'ink' : 'quiet'}
          numberOfLines={1}
          style={!available && styles.struck}
        >
          {value}
        </Text>
      </Tap>
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  slot: { width: '20%', padding: 3 },
  wideSlot: { width: '25%' },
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
