import { answer, type Question } from '../answer/answer';
import { isWarnedOf } from '../answer/judge';
import type { EngineFacts } from '../facts/paddock';
import type { Model } from '../model';
import type { UnitSystem } from '../records/preferences';
import type { Reading } from '../records/reading';
import type { Jetting } from '../records/tune';
import { QUANTITY_RANGES, unitOf } from '../units/quantities';
import { atAltitude, mainFigureOf, type Scale, withMainFigure } from './scales';

/** What the temperature is set against. */
export const CHART_AXES = ['pressureHpa', 'altitudeM'] as const;
export type ChartAxis = (typeof CHART_AXES)[number];

/** Steps are round numbers in the user's own unit. */
const STEPS: Record<Scale, Record<UnitSystem, number>> = {
  temperatureC: { metric: 5, imperial: 10 },
  pressureHpa: { metric: 10, imperial: 0.3 },
  altitudeM: { metric: 500, imperial: 1500 },
  relativeAirDensityPct: { metric: 2, imperial: 2 },
  densityAltitudeM: { metric: 200, imperial: 500 },
};

/** Five columns fit the narrowest phone. */
const COUNT = { rows: 9, columns: 5 };

/** Round values around the reading's, which takes the place of the nearest so that its cell is exact. */
function around(scale: Scale, own: number, count: number, units: UnitSystem, step = STEPS[scale][units]) {
  const { toMetric, fromMetric } = unitOf(scale, units);
  const lowest = Math.ceil(fromMetric(QUANTITY_RANGES[scale].min) / step);
  const highest = Math.floor(fromMetric(QUANTITY_RANGES[scale].max) / step);
  const nearest = Math.max(lowest, Math.min(highest, Math.round(fromMetric(own) / step)));
  const first = Math.max(lowest, Math.min(highest - count + 1, nearest - Math.floor(count / 2)));
  const values = Array.from({ length: count }, (_, index) =>
    first + index === nearest ? own : toMetric((first + index) * step) + 0,
  );
  return { scale, own, values };
}

/** From the sea to the highest altitude that the app takes, with the reading's among them. */
function altitudes(own: number, units: UnitSystem): Ruler {
  const step = unitOf('altitudeM', units).toMetric(STEPS.altitudeM[units]);
  const { max } = QUANTITY_RANGES.altitudeM;
  const round = Array.from({ length: Math.ceil(max / step) + 1 }, (_, index) => Math.min(max, index * step));
  const values = [own, ...round.filter((value) => Math.abs(value - own) >= 1)].sort((a, b) => a - b);
  return { scale: 'altitudeM', own, values };
}

/** In storage units. `own` is the reading's value, and pressures are of the reading's kind. */
export type Ruler = { scale: Scale; own: number; values: number[] };

type Grid = { rows: Ruler; columns: Ruler | null; airAt: (row: number, column: number) => Reading };

function gridOf(weather: Reading, axis: ChartAxis, units: UnitSystem): Grid {
  const { scale, value } = mainFigureOf(weather);
  const rows = around(scale, value, COUNT.rows, units);
  if (weather.kind === 'density')
    return { rows, columns: null, airAt: (row) => withMainFigure(weather, row) };
  if (axis === 'pressureHpa')
    return {
      rows,
      columns: around(axis, weather.pressureHpa, COUNT.columns, units),
      airAt: (temperatureC, pressureHpa) => ({ ...weather, temperatureC, pressureHpa }),
    };
  // A mountain moves the jet further than a season does, so here altitude gets the rows.
  return {
    rows: altitudes(weather.altitudeM, units),
    columns: around(scale, value, COUNT.columns, units, 2 * STEPS[scale][units]),
    airAt: (altitudeM, temperatureC) => ({ ...atAltitude(weather, altitudeM), temperatureC }),
  };
}

export type ChartCell = {
  weather: Reading;
  /** The parts to go out with. Null when no jet at hand is safe. */
  parts: Jetting | null;
  /** The fitted jet holds in this air. */
  leave: boolean;
  jetToGet: number | null;
  /** The parts carry a lean warning. */
  lean: boolean;
  /** This is the air that was asked about. */
  own: boolean;
};

/** `cells` are by row. A bare density has one to a row, and no columns. */
export type JetChart = Omit<Grid, 'airAt'> & { cells: ChartCell[][] };

/** The answer to a question, repeated over the air around its own. */
export function jetChart(
  facts: EngineFacts,
  question: Question,
  { axis, units }: { axis: ChartAxis; units: UnitSystem },
  model: Model,
): JetChart {
  const { rows, columns, airAt } = gridOf(question.weather, axis, units);
  const across = columns ?? { own: 0, values: [0] };
  const cellAt = (row: number, column: number): ChartCell => {
    const weather = airAt(row, column);
    const { toRun, leave, mainJet } = answer(facts, { ...question, weather }, model);
    return {
      weather,
      parts: toRun?.jetting ?? null,
      leave,
      jetToGet: leave ? null : mainJet.jetToGet,
      lean: toRun !== null && isWarnedOf(toRun),
      own: row === rows.own && column === across.own,
    };
  };
  return {
    rows,
    columns,
    cells: rows.values.map((row) => across.values.map((column) => cellAt(row, column))),
  };
}
