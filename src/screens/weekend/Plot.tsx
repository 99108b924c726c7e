import { type Review, relativeDensityOf, runIn } from '../../core/weekend/review';
import { useTranslation } from '../../i18n/useTranslation';
import { LineChart } from '../../ui/chart/LineChart';
import { LineSample } from '../../ui/chart/lines';
import { Inline, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { kartTitle } from '../../widgets/runs/runText';
import { useTrackClock } from '../../widgets/runs/useTrackClock';
import { useFormat } from '../../widgets/useFormat';

const TAGS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const HALF_STEP = 0.3;
const LEAST_SPAN = { jets: 6, densityPct: 3 };

/** A short level stretch for each outing, so that a single one shows too. */
const stepsOf = (values: readonly (number | undefined)[]) =>
  values.flatMap((y, at) =>
    y === undefined ? [] : [-HALF_STEP, HALF_STEP].map((off) => ({ x: at + off, y })),
  );

/** The air above each kart's jet. Outings are evenly spaced, since nights would take most of a time axis. */
export function Plot({ lanes, outings }: Review) {
  const { t } = useTranslation();
  const format = useFormat();
  const clock = useTrackClock();
  if (outings.length < 2) return null;
  const dayOfEach = outings.map(({ day }) => day);
  const days = [...new Set(dayOfEach)].map((day) => ({
    day,
    from: dayOfEach.indexOf(day) - 0.5,
    to: dayOfEach.lastIndexOf(day) + 0.5,
  }));
  const axis = {
    xDomain: [-0.5, outings.length - 1 + HALF_STEP],
    xTicks: days.map(({ day, from, to }) => ({ at: (from + to) / 2, text: clock.weekday(day) })),
    zones: days.filter((_, at) => at % 2 === 1).map(({ from, to }) => ({ axis: 'x', from, to }) as const),
  } as const;
  const air = stepsOf(outings.map(relativeDensityOf));
  const jets = lanes.map((lane, pen) => ({
    key: lane.id,
    name: kartTitle(lane.facts, t),
    pen,
    tag: TAGS[pen],
    points: stepsOf(outings.map((outing) => runIn(outing, lane)?.mainJet)),
    testID: 'jet-line',
  }));
  const [airLabel, jetLabel] = [t('terms.field.relativeAirDensityPct'), t('terms.field.mainJet')];
  return (
    <Panel label={t('weekend.plot')} testID="weekend-plot">
      {air.length > 0 && (
        <Stack gap="none">
          <Text variant="smallStrong">{airLabel} (%)</Text>
          <LineChart
            {...axis}
            label={airLabel}
            lines={[{ key: 'air', points: air, pen: 'bold', testID: 'air-line' }]}
            minSpan={LEAST_SPAN.densityPct}
            formatY={(value) => format.number(value, 1, 0)}
            height={130}
          />
        </Stack>
      )}
      <Stack gap="none">
        <Text variant="smallStrong">{jetLabel}</Text>
        <LineChart
          {...axis}
          label={jetLabel}
          lines={jets}
          minSpan={LEAST_SPAN.jets}
          formatY={(value) => format.number(value)}
          height={lanes.length > 1 ? 240 : 150}
        />
      </Stack>
      <Inline wrap gap="m">
        {jets.map(({ key, name, pen, tag }) => (
          <Inline key={key} gap="xs">
            <LineSample pen={pen} tag={tag} />
            <Text variant="small">{name}</Text>
          </Inline>
        ))}
      </Inline>
    </Panel>
  );
}
