import type { EngineType, FuelMix, Jetting, Tune } from './tune';

export function jettingOf(parts: Jetting): Jetting {
  const { mainJet, idleJet, needle, clip, atomizer, airScrewTurns, floatWeight } = parts;
  return { mainJet, idleJet, needle, clip, atomizer, airScrewTurns, floatWeight };
}

/** The tune alone, without the rest of the setup that holds it. */
export function tuneOf(tune: Tune): Tune {
  const { presetId, evo, restrictor, fuelDensity, oilPercent, weather } = tune;
  return { presetId, evo, restrictor, fuelDensity, oilPercent, ...jettingOf(tune), weather };
}

export const fuelOf = ({ fuelDensity, oilPercent }: FuelMix): FuelMix => ({ fuelDensity, oilPercent });

/** `b` may be a form's, with blanks. */
export const isSameFuel = (a: FuelMix, b: Record<keyof FuelMix, number | null>) =>
  a.fuelDensity === b.fuelDensity && a.oilPercent === b.oilPercent;

/** Jetting carries over only between engines that agree in all three. */
export function isSameType(a: EngineType, b: EngineType): boolean {
  return a.presetId === b.presetId && a.evo === b.evo && a.restrictor === b.restrictor;
}
