import {
  type EngineType,
  type FuelFigures,
  type FuelMix,
  JETTING_FIELDS,
  type Jetting,
  type Tune,
} from './tune';

export const typeOf = ({ presetId, evo, restrictor }: EngineType): EngineType => ({
  presetId,
  evo,
  restrictor,
});

export function jettingOf(parts: Jetting): Jetting {
  const { mainJet, idleJet, needle, clip, atomizer, airScrewTurns, floatWeight } = parts;
  return { mainJet, idleJet, needle, clip, atomizer, airScrewTurns, floatWeight };
}

export function fuelOf({ fuelDensity, oilPercent, ethanolPercent, fuelId }: FuelMix): FuelMix {
  return { fuelDensity, oilPercent, ethanolPercent, fuelId };
}

/** The tune alone, without the rest of the record that holds it. */
export const tuneOf = (tune: Tune): Tune => ({
  ...typeOf(tune),
  ...fuelOf(tune),
  ...jettingOf(tune),
  weather: tune.weather,
});

/** By their figures. `b` may be a form's, with blanks. */
export const isSameFuel = (a: FuelFigures, b: Record<keyof FuelFigures, number | null>) =>
  a.fuelDensity === b.fuelDensity &&
  a.oilPercent === b.oilPercent &&
  (a.ethanolPercent ?? 0) === (b.ethanolPercent ?? 0);

export const isSameJetting = (a: Jetting, b: Jetting) => JETTING_FIELDS.every((part) => a[part] === b[part]);

/** Jetting carries over only between engines that agree in all three. */
export function isSameType(a: EngineType, b: EngineType): boolean {
  return a.presetId === b.presetId && a.evo === b.evo && a.restrictor === b.restrictor;
}
