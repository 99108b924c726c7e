import type { TFunction } from 'i18next';
import { airPlotOf, type TimedAir } from '../../core/weekend/airPlot';
import { type Review, runIn } from '../../core/weekend/review';
import type { Format } from '../../i18n/format';
import { kartTitle } from '../../widgets/runs/runText';
import type { TrackClock } from '../../widgets/runs/useTrackClock';

export type Plotted = Review & { readings: readonly TimedAir[] };
export type Words = { t: TFunction; format: Format; clock: TrackClock };

const TAGS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const HALF_STEP = 0.3;
const LEAST_SPAN = { jets: 6, densityPct: 3 };

/** A short level stretch for each outing, so that a single one shows too. */
const stepsOf = (values: readonly (number | undefined)[]) =>
  values.flatMap((y, at) =>
    y === undefined ? [] : [-HALF_STEP, HALF_STEP].map((off) => ({ x: at + off, y })),
  );

/** The air and each kart's jet, for the screen and for paper. Outings are evenly spaced, since nights would take most of a time axis. */
export function chartsOf({ lanes, outings, readings }: Plotted, { t, format, clock }: Words) {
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
  const points = airPlotOf(outings, readings);
  const air = {
    ...axis,
    label: `${t('terms.field.relativeAirDensityPct')} (%)`,
    lines: [{ key: 'air', points, pen: 'bold', testID: 'air-line' } as const],
    minSpan: LEAST_SPAN.densityPct,
    formatY: (value: number) => format.number(value, 1, 0),
    height: 130,
  };
  const jets = {
    ...axis,
    label: t('terms.field.mainJet'),
    lines: lanes.map((lane, pen) => ({
      key: lane.id,
      name: kartTitle(lane.facts, t),
      pen,
      tag: TAGS[pen],
      points: stepsOf(outings.map((outing) => runIn(outing, lane)?.mainJet)),
      testID: 'jet-line',
    })),
    minSpan: LEAST_SPAN.jets,
    formatY: (value: number) => format.number(value),
    height: lanes.length > 1 ? 240 : 150,
  };
  return { all: points.length > 0 ? [air, jets] : [jets], karts: jets.lines };
}
