import type { Engine, Fuel, Jetting, Tune } from './tune';

export function jettingOf(parts: Jetting): Jetting {
  const { mainJet, idleJet, needle, clip, atomizer, airScrewTurns, floatWeight } = parts;
  return { mainJet, idleJet, needle, clip, atomizer, airScrewTurns, floatWeight };
}

/** The tune alone, without the rest of the setup that holds it. */
export function tuneOf(tune: Tune): Tune {
  const { engineId, evo, restrictor, fuelDensity, oilPercent, weather } = tune;
  return { engineId, evo, restrictor, fuelDensity, oilPercent, ...jettingOf(tune), weather };
}

export const fuelOf = ({ fuelDensity, oilPercent }: Fuel): Fuel => ({ fuelDensity, oilPercent });

/** `b` may be a form's, with blanks. */
export const isSameFuel = (a: Fuel, b: Record<keyof Fuel, number | null>) =>
  a.fuelDensity === b.fuelDensity && a.oilPercent === b.oilPercent;

/** Jetting carries over only between engines that agree in all three. */
export function isSameEngine(a: Engine, b: Engine): boolean {
  return a.engineId === b.engineId && a.evo === b.evo && a.restrictor === b.restrictor;
}
