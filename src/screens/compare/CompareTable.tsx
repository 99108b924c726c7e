import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { bandDeltas } from '../../core/mixture/curve';
import { BANDS } from '../../core/records/tune';
import { useModel } from '../../state/answers/model';
import { LineSample } from '../../ui/chart/lines';
import { Later } from '../../ui/Later';
import { Text } from '../../ui/Text';
import { useNarrow, useTextScale } from '../../ui/textScale';
import { RADIUS, SPACE, themedStyles } from '../../ui/theme';
import { Delta } from '../../widgets/mixture/Delta';
import type { Curve } from '../../widgets/mixture/MixtureGraph';
import { useFormat } from '../../widgets/useFormat';
import { valueRows } from './valueRows';

/** Three columns fit the smallest phones in smaller type. */
const SIZES = {
  usual: { column: 104, plain: 'body', marked: 'strong' },
  narrow: { column: 98, plain: 'small', marked: 'smallStrong' },
} as const;

/** Each label has a line to itself, so that three setups fit side by side on a phone. */
function Line({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Text variant="small" tone="quiet" style={styles.label}>
        {label}
      </Text>
      <View style={styles.cells}>{children}</View>
    </View>
  );
}

/** Every column is judged against the first. */
export function CompareTable({ curves }: { curves: readonly [Curve, ...Curve[]] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const model = useModel();
  const size = SIZES[useNarrow() ? 'narrow' : 'usual'];
  const width = curves.length * size.column * useTextScale();
  const deltas = curves.map(({ tune }, index) =>
    index === 0 ? null : bandDeltas(tune, curves[0].tune, model),
  );
  const rows = valueRows(
    curves.map(({ tune }) => tune),
    format,
    t,
  );
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.frame}
      contentContainerStyle={styles.content}
      testID="compare-table"
    >
      <View style={{ flex: 1, width, minWidth: width }}>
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
        {BANDS.map((band) => (
          <Line key={band} label={t(`compare.band.${band}`)}>
            {curves.map(({ key }, index) => (
              <View key={key} style={styles.cell}>
                <Delta pct={deltas[index]?.[band] ?? null} variant={size.marked} testID={`compare-${band}`} />
              </View>
            ))}
          </Line>
        ))}
        <Later>
          {rows.map(({ field, label, cells }) => (
            <Line key={field} label={label}>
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
            </Line>
          ))}
        </Later>
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    flexGrow: 0,
    backgroundColor: colours.panel,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.hairline,
  },
  content: { flexGrow: 1 },
  head: { paddingVertical: SPACE.s },
  line: { borderTopWidth: 1, borderColor: colours.hairline, paddingVertical: SPACE.xs },
  label: { paddingHorizontal: SPACE.m },
  cells: { flexDirection: 'row', gap: SPACE.xs, paddingHorizontal: SPACE.xs },
  cell: { flex: 1, paddingLeft: 5, paddingVertical: 2, borderLeftWidth: 3, borderColor: 'transparent' },
  differs: { backgroundColor: colours.cautionWash, borderColor: colours.accent },
}));
