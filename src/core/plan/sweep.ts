import { assumedAir, type MainScale, mainFigureOf, withMainFigure } from '../chart/scales';
import type { UnitSystem } from '../records/preferences';
import type { MeasuredReading, Reading } from '../records/reading';
import { clampToRange, roundTo, unitOf } from '../units/quantities';

export type Span = { low: number; high: number };

/** Round in the user's own unit, and too fine to step over any jet. */
const STEPS = {
  temperatureC: { metric: 1, imperial: 1 },
  altitudeM: { metric: 50, imperial: 200 },
  relativeAirDensityPct: { metric: 0.5, imperial: 0.5 },
  densityAltitudeM: { metric: 50, imperial: 200 },
};

/** Both ends, and the round values between them. */
function stepsOver(scale: keyof typeof STEPS, { low, high }: Span, units: UnitSystem): number[] {
  const { toMetric, fromMetric } = unitOf(scale, units);
  const step = STEPS[scale][units];
  const inSteps = (value: number) => roundTo(fromMetric(value) / step, 6);
  const values = [low];
  for (let at = Math.floor(inSteps(low)) + 1; at < inSteps(high); at += 1) values.push(toMetric(at * step));
  return high > low ? [...values, high] : values;
}

/** A day at a track has one altitude, and a ride a span of them. */
export type Outlook = { temperatureC: Span; altitudeM: Span };

/**
 * The air of an outlook, densest first: up the climb at the coldest hour, and then warming at the top. So what
 * suits one point of the climb is safe above it at any hour.
 */
export function airOfOutlook({ temperatureC, altitudeM }: Outlook, units: UnitSystem): MeasuredReading[] {
  const climbing = stepsOver('altitudeM', altitudeM, units);
  const warming = stepsOver('temperatureC', temperatureC, units).slice(1);
  return [
    ...climbing.map((metres) => assumedAir(temperatureC.low, metres)),
    ...warming.map((degrees) => assumedAir(degrees, altitudeM.high)),
  ];
}

/** A reading with its main figure moved over a span. Where the reading lies within it, it is among them. */
export function airAround(weather: Reading, span: Span, units: UnitSystem): Reading[] {
  const { scale, value } = mainFigureOf(weather);
  const moved = stepsOver(scale, span, units).map((each) => withMainFigure(weather, each));
  return value >= span.low && value <= span.high ? [...moved, weather] : moved;
}

/** From a cold morning to a hot afternoon: 10 °C either way, or as much in density. */
const DAY_SWING: Record<MainScale, number> = {
  temperatureC: 10,
  relativeAirDensityPct: 3.5,
  densityAltitudeM: 350,
};

/** What a day could bring, of which one reading is known. */
export function dayAround(weather: Reading, units: UnitSystem): Span {
  const { scale, value } = mainFigureOf(weather);
  const { toMetric, fromMetric } = unitOf(scale, units);
  const step = STEPS[scale][units];
  const round = (end: number) => clampToRange(scale, toMetric(Math.round(fromMetric(end) / step) * step));
  return { low: round(value - DAY_SWING[scale]), high: round(value + DAY_SWING[scale]) };
}
