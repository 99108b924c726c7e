import { type PressureReading, seaLevelPressureOf } from '../air/pressure';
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
  /** The other kind, where the value is plausible as that. */
  likelyKind: PressureKind | null;
  /** The pressure in hPa, where the number is plausible as mmHg. */
  fromMmHg: number | null;
  /** Within range, so the user may stand by it. */
  confirmable: boolean;
};

export function doubtPressure(reading: PressureReading): PressureDoubt | null {
  if (isPlausible(reading)) return null;
  const seaLevelHpa = seaLevelPressureOf(reading);
  const confirmable = inRange('seaLevelPressureHpa', seaLevelHpa);
  const otherKind = reading.pressureKind === 'local' ? 'seaLevel' : 'local';
  const kindMatters = reading.altitudeM > PRESSURE_KIND_MATTERS_ABOVE_M;
  const likelyKind = kindMatters && isPlausible({ ...reading, pressureKind: otherKind }) ? otherKind : null;
  if (confirmable && !likelyKind) return null;
  const pressureHpa = UNITS.mmHg.toMetric(reading.pressureHpa);
  const fromMmHg = isPlausible({ ...reading, pressureHpa }) ? pressureHpa : null;
  return { seaLevelHpa, likelyKind, fromMmHg, confirmable };
}
