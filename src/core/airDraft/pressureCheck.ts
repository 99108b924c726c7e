import {
  localPressureOf,
  type PressureReading,
  STANDARD_PRESSURE_HPA,
  seaLevelPressureOf,
} from '../air/pressure';
import type { PressureKind } from '../records/reading';
import { inRange } from '../units/quantities';
import { UNITS } from '../units/units';

/** Up to here the two kinds differ by 6 hPa at most, and a typed pressure is taken as local. */
export const PRESSURE_KIND_MATTERS_ABOVE_M = 50;

const PLAUSIBLE_SEA_LEVEL_HPA = { min: 960, max: 1050 };

export function isPlausible(reading: PressureReading): boolean {
  const seaLevelHpa = seaLevelPressureOf(reading);
  return seaLevelHpa >= PLAUSIBLE_SEA_LEVEL_HPA.min && seaLevelHpa <= PLAUSIBLE_SEA_LEVEL_HPA.max;
}

/** Why a pressure cannot be used as it stands, and the one-tap ways out. */
export type PressureDoubt = {
  seaLevelHpa: number;
  /** The other kind, where the value looks like that. */
  likelyKind: PressureKind | null;
  /** The pressure in hPa, where the number is plausible as mmHg. */
  fromMmHg: number | null;
  /** Within range, so the user may stand by it. */
  confirmable: boolean;
};

const MAX_SILENTLY_LEAN = 0.01;

const fromStandard = (reading: PressureReading) =>
  Math.abs(seaLevelPressureOf(reading) - STANDARD_PRESSURE_HPA);

/** The other kind, where only that is plausible, or where it is the likelier and the mix-up would run lean. */
function likelierKind(reading: PressureReading): PressureKind | null {
  if (reading.altitudeM <= PRESSURE_KIND_MATTERS_ABOVE_M) return null;
  const pressureKind = reading.pressureKind === 'local' ? 'seaLevel' : 'local';
  const other = { ...reading, pressureKind } as const;
  // The mixture follows the square root of the density, and so of the pressure.
  const leanBy = 1 - Math.sqrt(localPressureOf(reading) / localPressureOf(other));
  const risky = fromStandard(other) < fromStandard(reading) && leanBy > MAX_SILENTLY_LEAN;
  const possible = inRange('seaLevelPressureHpa', seaLevelPressureOf(other));
  return (risky && possible) || (isPlausible(other) && !isPlausible(reading)) ? pressureKind : null;
}

export function doubtPressure(reading: PressureReading): PressureDoubt | null {
  const seaLevelHpa = seaLevelPressureOf(reading);
  const confirmable = inRange('seaLevelPressureHpa', seaLevelHpa);
  const likelyKind = likelierKind(reading);
  if (confirmable && !likelyKind) return null;
  const pressureHpa = UNITS.mmHg.toMetric(reading.pressureHpa);
  const fromMmHg = isPlausible({ ...reading, pressureHpa }) ? pressureHpa : null;
  return { seaLevelHpa, likelyKind, fromMmHg, confirmable };
}
