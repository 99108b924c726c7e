import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAND_RANGES, mixtureCurve } from '../../core/mixture/curve';
import { remembered } from '../../core/mixture/remembered';
import { BANDS, type Tune } from '../../core/records/tune';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { CHART_INSET, LineChart, type Point } from '../../ui/chart/LineChart';
import { LineSample, type Pen } from '../../ui/chart/lines';
import { Inline, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useFormat } from '../useFormat';

export type Curve = { key: string; name: string; tune: Tune; pen: Pen; tag?: string };

const MID_BAND = [{ axis: 'x', ...BAND_RANGES.mid }] as const;
const THROTTLE_MARKS = [0, 25, 50, 75, 100];
const READOUT_STEP_PCT = 5;

/** While one curve is being edited, the others are not worked out again. */
const pointsOf = remembered((tune: Tune, model): Point[] =>
  mixtureCurve(tune, model).map(({ throttlePct, richness }) => ({ x: throttlePct, y: richness })),
);

const richnessAt = (points: readonly Point[], throttlePct: number) =>
  points.find(({ x }) => x === throttlePct)?.y ?? Number.NaN;

const BandLabels = memo(function BandLabels() {
  const { t } = useTranslation();
  return (
    <View style={styles.bands}>
      {BANDS.map((band) => (
        <Text
          key={band}
          variant="smallStrong"
          tone="quiet"
          maxScale={1.15}
          style={[styles.band, styles[band]]}
        >
          {t(`mixture.governs.${band}`)}
        </Text>
      ))}
    </View>
  );
});

type Props = {
  curves: readonly Curve[];
  height?: number;
  /** Only the lines, for a preview above a form. */
  bare?: boolean;
};

/** Richness against throttle. Touching it reads out every line at that opening. */
export function MixtureGraph({ curves, height = 190, bare }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const model = useModel();
  const [probe, setProbe] = useState<number | null>(null);
  const lines = curves.map((curve) => ({
    ...curve,
    points: pointsOf(curve.tune, model),
    testID: 'graph-line',
  }));
  const index = (points: readonly Point[], throttlePct: number) =>
    format.number(richnessAt(points, throttlePct), 2);
  const inWords = lines.map(({ name, points }) =>
    t('mixture.lineInWords', {
      name,
      closed: index(points, 0),
      half: index(points, 50),
      full: index(points, 100),
    }),
  );

  const chart = (
    <LineChart
      label={[t('mixture.graphInWords'), ...inWords].join(' ')}
      lines={lines}
      zones={MID_BAND}
      xDomain={[0, 100]}
      xTicks={THROTTLE_MARKS.map((at) => ({ at, text: format.percent(at, 0) }))}
      minSpan={0.12}
      formatY={(value) => format.number(value, 2)}
      height={height}
      probe={probe}
      onProbe={bare ? undefined : (x) => setProbe(Math.round(x / READOUT_STEP_PCT) * READOUT_STEP_PCT)}
    />
  );
  if (bare) return chart;

  return (
    <Stack gap="xs">
      {chart}
      <BandLabels />
      {probe !== null && (
        <Inline wrap gap="m" testID="graph-readout" style={styles.readout}>
          <Text variant="smallStrong">{t('mixture.atThrottle', { throttle: format.percent(probe, 0) })}</Text>
          {lines.map(({ key, pen, tag, points }) => (
            <Inline key={key} gap="xs">
              <LineSample pen={pen} tag={tag} />
              <Text variant="small">{format.number(richnessAt(points, probe), 3)}</Text>
            </Inline>
          ))}
        </Inline>
      )}
      <Text variant="small" tone="quiet" centred testID="graph-law">
        {t('mixture.caption', { law: t(`terms.law.${model.law}`) })}
      </Text>
    </Stack>
  );
}

const LegendEntry = memo(function LegendEntry({ name, pen, tag }: Pick<Curve, 'name' | 'pen' | 'tag'>) {
  return (
    <Inline gap="xs" style={styles.entry}>
      <LineSample pen={pen} tag={tag} />
      <Text variant="small" numberOfLines={1}>
        {name}
      </Text>
    </Inline>
  );
});

/** Names the lines, where no list of rows does. */
export function Legend({ curves }: { curves: readonly Curve[] }) {
  return (
    <Inline wrap gap="m" style={styles.legend}>
      {curves.map(({ key, name, pen, tag }) => (
        <LegendEntry key={key} name={name} pen={pen} tag={tag} />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  // The outer labels also use the room under the axis figures and the lines' letters.
  bands: { flexDirection: 'row', gap: SPACE.xs },
  low: { flexGrow: 1, flexBasis: CHART_INSET.left },
  mid: { flexGrow: 1.4, flexBasis: 0 },
  high: { flexGrow: 1, flexBasis: CHART_INSET.right },
  band: { fontSize: 13, lineHeight: 15, textAlign: 'center' },
  readout: { justifyContent: 'center', rowGap: 0 },
  legend: { justifyContent: 'center', rowGap: 0 },
  entry: { flexShrink: 1 },
});
