import { localPressureOf, seaLevelPressureOf } from '../air/pressure';
import { answer, type Question } from '../answer/answer';
import { isWarnedOf } from '../answer/judge';
import type { EngineFacts } from '../facts/paddock';
import type { Model } from '../model';
import type { UnitSystem } from '../records/preferences';
import { RANGES } from '../records/ranges';
import type { Reading } from '../records/reading';
import { unitOf } from '../units/quantities';

export type MeasuredReading = Extract<Reading, { kind: 'measured' }>;
export type MeasuredRequest = Question & { facts: EngineFacts; weather: MeasuredReading };

export const CHART_AXES = ['pressureHpa', 'altitudeM'] as const;
export type ChartAxis = (typeof CHART_AXES)[number];

/** Steps are round numbers in the user's own unit. Five columns fit the narrowest phone. */
const SCALES = {
  temperatureC: { count: 9, metric: 5, imperial: 10 },
  pressureHpa: { count: 5, metric: 10, imperial: 0.3 },
  altitudeM: { count: 5, metric: 500, imperial: 2000 },
} as const;

/** Round values around today's, which takes the place of the nearest so that its cell is exact. */
function ticks(field: keyof typeof SCALES, today: number, units: UnitSystem): number[] {
  const { count, [units]: step } = SCALES[field];
  const { toMetric, fromMetric } = unitOf(field, units);
  const lowest = Math.ceil(fromMetric(RANGES[field].min) / step);
  const highest = Math.floor(fromMetric(RANGES[field].max) / step);
  const nearest = Math.max(lowest, Math.min(highest, Math.round(fromMetric(today) / step)));
  const first = Math.max(lowest, Math.min(highest - count + 1, nearest - Math.floor(count / 2)));
  return Array.from({ length: count }, (_, index) =>
    first + index === nearest ? today : toMetric((first + index) * step) + 0,
  );
}

/** Along altitude the weather stays the same, which means the same sea-level pressure. */
function weatherAt(today: MeasuredReading, axis: ChartAxis, value: number): MeasuredReading {
  if (axis === 'pressureHpa' || value === today.altitudeM) return { ...today, [axis]: value };
  const pressureHpa = localPressureOf({
    pressureHpa: seaLevelPressureOf(today),
    pressureKind: 'seaLevel',
    altitudeM: value,
  });
  return { ...today, altitudeM: value, pressureHpa, pressureKind: 'local' };
}

export type ChartCell = {
  weather: MeasuredReading;
  /** Null when no jet at hand is safe. */
  jet: number | null;
  clip: number | null;
  jetToGet: number | null;
  /** The recommendation for this air carries a lean warning for the mid or high band. */
  lean: boolean;
  today: boolean;
};

export type JetChart = {
  axis: ChartAxis;
  /** In storage units; pressures are of the same kind as today's reading. */
  columns: number[];
  rows: { temperatureC: number; cells: ChartCell[] }[];
};

/** Today's recommendation repeated over temperature and pressure or altitude, at today's humidity. */
export function jetChart(
  request: MeasuredRequest,
  axis: ChartAxis,
  units: UnitSystem,
  model: Model,
): JetChart {
  const today = request.weather;
  const columns = ticks(axis, today[axis], units);
  const cellAt = (temperatureC: number, column: number): ChartCell => {
    const weather = { ...weatherAt(today, axis, column), temperatureC };
    const { toRun: advice, mainJet } = answer(request.facts, { ...request, weather }, model);
    return {
      weather,
      jet: advice?.jetting.mainJet ?? null,
      clip: advice?.jetting.clip ?? null,
      jetToGet: mainJet.jetToGet,
      lean: advice !== null && isWarnedOf(advice),
      today: temperatureC === today.temperatureC && column === today[axis],
    };
  };
  const rows = ticks('temperatureC', today.temperatureC, units).map((temperatureC) => ({
    temperatureC,
    cells: columns.map((column) => cellAt(temperatureC, column)),
  }));
  return { axis, columns, rows };
}
