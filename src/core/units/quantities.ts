import type { UnitSystem } from '../records/preferences';
import { RANGES } from '../records/ranges';
import { UNITS, type Unit, type UnitId } from './units';

/** The stored ranges, and those of numbers that are typed or shown but stored as something else. */
export const QUANTITY_RANGES = {
  ...RANGES,
  // A meter's two figures: each range lies just inside that of `airDensity`.
  relativeAirDensityPct: { min: 49, max: 124 },
  densityAltitudeM: { min: -2300, max: 6800 },
  vapourPressureHpa: { min: 0, max: 125 },
  distanceKm: { min: 0, max: 20_040 },
  runningMin: { min: 0, max: 48 * 60 },
  petrolL: { min: 0.1, max: 250 },
} as const;

export type Quantity = keyof typeof QUANTITY_RANGES;

/** How a quantity is shown. `step` is one tap of a stepper, in this unit. */
export type ShownUnit = Unit & { id: UnitId; decimals: number; step: number };

const shown = (id: UnitId, decimals: number, step: number): ShownUnit => ({
  ...UNITS[id],
  id,
  decimals,
  step,
});
const either = (metric: ShownUnit, imperial = metric) => ({ metric, imperial });

const count = either(shown('none', 0, 1));
const airTemperature = either(shown('celsius', 1, 1), shown('fahrenheit', 1, 1));
const pressure = either(shown('hPa', 1, 1), shown('inHg', 2, 0.02));
const height = either(shown('metre', 0, 10), shown('foot', 0, 50));

const SHOWN: Record<Quantity, Record<UnitSystem, ShownUnit>> = {
  temperatureC: airTemperature,
  dewPointC: airTemperature,
  humidityPct: either(shown('percent', 0, 5)),
  seaLevelPressureHpa: pressure,
  pressureHpa: pressure,
  vapourPressureHpa: pressure,
  altitudeM: height,
  densityAltitudeM: either(shown('metre', 0, 50), shown('foot', 0, 100)),
  airDensity: either(shown('kgPerM3', 3, 0.005), shown('lbPerFt3', 4, 0.0005)),
  relativeAirDensityPct: either(shown('percent', 1, 0.5)),
  distanceKm: either(shown('km', 1, 1), shown('mile', 1, 1)),
  // Race fuel is sold by specific gravity everywhere, which is the same number as g/ml.
  fuelDensity: either(shown('gPerMl', 3, 0.005)),
  oilPercent: either(shown('percent', 2, 0.25)),
  ethanolPercent: either(shown('percent', 1, 5)),
  petrolL: either(shown('litre', 2, 1), shown('gallon', 2, 0.5)),
  mainJet: count,
  idleJet: count,
  clip: count,
  airScrewTurns: either(shown('none', 2, 0.25)),
  floatWeight: either(shown('gram', 1, 0.1)),
  lengthM: height,
  lapTimeS: either(shown('second', 3, 0.1)),
  runningMin: either(shown('none', 1, 1)),
  maxSpeedKmh: either(shown('kmh', 1, 1), shown('mph', 1, 1)),
  peakRpm: either(shown('rpm', 0, 100)),
  exhaustTempC: either(shown('celsius', 0, 5), shown('fahrenheit', 0, 10)),
  waterTempC: either(shown('celsius', 0, 1), shown('fahrenheit', 0, 2)),
};

export const unitOf = (field: Quantity, units: UnitSystem): ShownUnit => SHOWN[field][units];

const WHOLE: readonly Quantity[] = ['mainJet', 'idleJet', 'clip', 'peakRpm'];

export const isWhole = (field: Quantity) => WHOLE.includes(field);

export const inRange = (field: Quantity, value: number) =>
  value >= QUANTITY_RANGES[field].min && value <= QUANTITY_RANGES[field].max;

export const clampToRange = (field: Quantity, value: number) =>
  Math.min(QUANTITY_RANGES[field].max, Math.max(QUANTITY_RANGES[field].min, value));

/** Adding 0 turns −0 into 0. */
export const roundTo = (value: number, decimals: number) => Number(value.toFixed(decimals)) + 0;

/** A stored value in the user's unit, rounded as it is shown. */
export function shownValue(field: Quantity, value: number, units: UnitSystem): number {
  const unit = unitOf(field, units);
  return roundTo(unit.fromMetric(value), unit.decimals);
}

/** The stored value one stepper tap away: the next whole step in the user's unit, within the range. */
export function stepValue(field: Quantity, value: number, direction: 1 | -1, units: UnitSystem): number {
  const { step, decimals, toMetric } = unitOf(field, units);
  const steps = roundTo(shownValue(field, value, units) / step, 6);
  const next = direction === 1 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1;
  return clampToRange(field, toMetric(roundTo(next * step, decimals)));
}
