import { airDensityOf } from '../air/density';
import { baselineTune, type Model } from '../model';
import type { FuelMix, Law, Tune } from '../records/tune';

/**
 * How strongly the mixture follows the densities of air and fuel. Suction in the venturi goes with air
 * density, and fuel flow with the square root of suction times fuel density, which gives ½. The racers'
 * relative-air-density rule takes 1.
 */
const LAW_EXPONENT: Record<Law, number> = { venturi: 0.5, classic: 1 };

export type Conditions = FuelMix & { airDensity: number };

export function conditionsOf({
  weather,
  fuelDensity,
  oilPercent,
}: FuelMix & Pick<Tune, 'weather'>): Conditions {
  return { airDensity: airDensityOf(weather), fuelDensity, oilPercent };
}

/** How much richer the same parts run in `to` than in `from`, at every throttle opening. */
export function conditionsRatio(from: Conditions, to: Conditions, law: Law): number {
  const densities = (from.airDensity / to.airDensity) * (to.fuelDensity / from.fuelDensity);
  // Oil takes the place of petrol in the jet, so more oil is leaner.
  return densities ** LAW_EXPONENT[law] * ((100 + from.oilPercent) / (100 + to.oilPercent));
}

/** The jet, unrounded, that keeps the source's full-throttle mixture. Flow goes with the jet's area. */
export function idealMainJet(
  source: Conditions & { mainJet: number },
  now: Conditions,
  law: Law = 'venturi',
): number {
  return source.mainJet / Math.sqrt(conditionsRatio(source, now, law));
}

/** The mixture at full throttle, where 1 is the engine's baseline and more is richer. */
export function richnessIndex(tune: Tune, model: Model): number {
  const baseline = baselineTune(tune, model);
  return (
    (tune.mainJet / baseline.mainJet) ** 2 *
    conditionsRatio(conditionsOf(baseline), conditionsOf(tune), model.law)
  );
}

/** A ratio as a difference in %, richer positive. */
export const percentOf = (ratio: number): number => (ratio - 1) * 100;

/** How much richer than the reference a tune runs at full throttle, in %. */
export function richnessDelta(tune: Tune, reference: Tune, model: Model): number {
  return percentOf(richnessIndex(tune, model) / richnessIndex(reference, model));
}
