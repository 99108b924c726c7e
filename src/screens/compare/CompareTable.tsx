import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { bandDeltas } from '../../core/mixture/curve';
import { BANDS, type Band } from '../../core/records/tune';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { useStore } from '../../state/store';
import { LineSample } from '../../ui/chart/lines';
import { Text } from '../../ui/Text';
import { useNarrow, useTextScale } from '../../ui/textScale';
import { SPACE, themedStyles } from '../../ui/theme';
import { Delta } from '../../widgets/mixture/Delta';
import type { Curve } from '../../widgets/mixture/MixtureGraph';
import { useFormat } from '../../widgets/useFormat';
import { valueRows } from './valueRows';
import { WideTable } from './WideTable';

/** Three columns fit the smallest phones in smaller type. */
const SIZES = {
  usual: { column: 104, plain: 'body', marked: 'strong' },
  narrow: { column: 98, plain: 'small', marked: 'smallStrong' },
} as const;

/** Every column is judged against the first. */
export function CompareTable({ curves }: { curves: readonly [Curve, ...Curve[]] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const model = useModel();
  const fuels = useStore((state) => state.fuels);
  const size = SIZES[useNarrow() ? 'narrow' : 'usual'];
  const width = curves.length * size.column * useTextScale();
  const deltas = curves.map(({ tune }, index) =>
    index === 0 ? null : bandDeltas(tune, curves[0].tune, model),
  );
  const rows = valueRows(
    curves.map(({ tune }) => tune),
    fuels,
    format,
    t,
  );
  const head = (
    <View style={[styles.cells, styles.head]}>
      {curves.map(({ key, name, pen, tag }) => (
        <View key={key} style={styles.cell}>
          <LineSample pen={pen} tag={tag} />
          <Text variant="smallStrong" numberOfLines={3}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );

  const bandLine = (band: Band) => ({
    label: t(`compare.band.${band}`),
    content: (
      <View style={styles.cells} role="group" aria-label={t(`compare.band.${band}`)}>
        {curves.map(({ key }, index) => (
          <View key={key} style={styles.cell}>
            <Delta pct={deltas[index]?.[band] ?? null} variant={size.marked} testID={`compare-${band}`} />
          </View>
        ))}
      </View>
    ),
  });

  const valueLine = ({ field, label, cells }: (typeof rows)[number]) => ({
    label,
    content: (
      <View style={styles.cells}>
        {curves.map(({ key, name }, index) => {
          const value = cells[index] ?? '';
          const differs = value !== cells[0];
          return (
            <View
              key={key}
              accessible
              role="group"
              aria-label={t(differs ? 'compare.cellDiffers' : 'compare.cell', { name, label, value })}
              style={[styles.cell, differs && styles.differs]}
            >
              <Text
                variant={differs ? size.marked : size.plain}
                testID={differs ? `differs-${field}` : undefined}
              >
                {value}
              </Text>
            </View>
          );
        })}
      </View>
    ),
  });

  // The values lie below the first screenful, and are drawn just after it.
  const drawn = useDeferredValue(true, false);
  return (
    <WideTable
      width={width}
      head={head}
      lines={[...BANDS.map(bandLine), ...(drawn ? rows.map(valueLine) : [])]}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  head: { paddingVertical: SPACE.s },
  cells: { flexDirection: 'row', gap: SPACE.xs, paddingHorizontal: SPACE.xs },
  cell: { flex: 1, paddingLeft: 5, paddingVertical: 2, borderLeftWidth: 3, borderColor: 'transparent' },
  differs: { backgroundColor: colours.sunken, borderColor: colours.ink },
}));
