import type { AirFigures } from '../records/reading';

export const STANDARD_PRESSURE_HPA = 1013.25;

/** The altimeter-setting relation of the ICAO standard atmosphere, valid below 11 km. */
const EXPONENT = 0.190263;
const PER_METRE = 8.417286e-5;

export function localFromSeaLevel(seaLevelHpa: number, altitudeM: number): number {
  return (seaLevelHpa ** EXPONENT - PER_METRE * altitudeM) ** (1 / EXPONENT);
}

function seaLevelFromLocal(localHpa: number, altitudeM: number): number {
  return localFromSeaLevel(localHpa, -altitudeM);
}

/** The altitude at which a standard day has this pressure. */
export const pressureAltitudeOf = (localHpa: number) =>
  (STANDARD_PRESSURE_HPA ** EXPONENT - localHpa ** EXPONENT) / PER_METRE;

export type PressureReading = Pick<AirFigures, 'pressureHpa' | 'pressureKind' | 'altitudeM'>;

export function localPressureOf({ pressureHpa, pressureKind, altitudeM }: PressureReading): number {
  return pressureKind === 'local' ? pressureHpa : localFromSeaLevel(pressureHpa, altitudeM);
}

export function seaLevelPressureOf({ pressureHpa, pressureKind, altitudeM }: PressureReading): number {
  return pressureKind === 'seaLevel' ? pressureHpa : seaLevelFromLocal(pressureHpa, altitudeM);
}
