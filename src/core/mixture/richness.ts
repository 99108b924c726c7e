import { airDensityOf } from '../air/density';
import { baselineTune, type Model } from '../model';
import type { FuelFigures, Law, Tune } from '../records/tune';

/**
 * How strongly the mixture follows the densities of air and fuel. Suction in the venturi goes with air
 * density, and fuel flow with the square root of suction times fuel density, which gives ½. The racers'
 * relative-air-density rule takes 1.
 */
const LAW_EXPONENT: Record<Law, number> = { venturi: 0.5, classic: 1 };

const ETHANOL_G_PER_ML = 0.789;
/** The mass of air that burns a unit mass of each. */
const AIR_PER_FUEL = { petrol: 14.7, ethanol: 9 };

export type Conditions = Pick<FuelFigures, 'fuelDensity' | 'oilPercent'> &
  Partial<Pick<FuelFigures, 'ethanolPercent'>> & { airDensity: number };

export function conditionsOf(tune: FuelFigures & Pick<Tune, 'weather'>): Conditions {
  const { weather, fuelDensity, oilPercent, ethanolPercent } = tune;
  return { airDensity: airDensityOf(weather), fuelDensity, oilPercent, ethanolPercent };
}

/** Ethanol burns less air than petrol, so the same flow of a blend is leaner. */
function airPerFuel({ ethanolPercent, fuelDensity }: Conditions): number {
  const byMass = (ETHANOL_G_PER_ML * (ethanolPercent ?? 0)) / 100 / fuelDensity;
  return AIR_PER_FUEL.petrol * (1 - byMass) + AIR_PER_FUEL.ethanol * byMass;
}

/** How much richer the same parts run in `to` than in `from`, at every throttle opening. */
export function conditionsRatio(from: Conditions, to: Conditions, law: Law): number {
  const densities = (from.airDensity / to.airDensity) * (to.fuelDensity / from.fuelDensity);
  // Oil takes the place of petrol in the jet, so more oil is leaner.
  const petrol = (100 + from.oilPercent) / (100 + to.oilPercent);
  return densities ** LAW_EXPONENT[law] * petrol * (airPerFuel(to) / airPerFuel(from));
}

/** The jet, unrounded, that keeps the full-throttle mixture as it was. Flow goes with the jet's area. */
export function idealMainJet(
  then: Conditions & { mainJet: number },
  now: Conditions,
  law: Law = 'venturi',
): number {
  return then.mainJet / Math.sqrt(conditionsRatio(then, now, law));
}

const STANDARD: Conditions = { airDensity: 1.225, fuelDensity: 0.75, oilPercent: 2 };

/** The mixture at full throttle, on a scale that owes nothing to any preset. More is richer. */
export const mixtureIn = (conditions: Conditions, mainJet: number, law: Law): number =>
  mainJet ** 2 * conditionsRatio(STANDARD, conditions, law);

export const mixtureOf = (tune: Tune, law: Law): number => mixtureIn(conditionsOf(tune), tune.mainJet, law);

/** The jet, unrounded, that gives a mixture. */
export const jetFor = (mixture: number, conditions: Conditions, law: Law): number =>
  Math.sqrt(mixture / conditionsRatio(STANDARD, conditions, law));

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
