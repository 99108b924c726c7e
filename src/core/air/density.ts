import type { AirFigures, Reading } from '../records/reading';
import { dewPointFromHumidity, vapourPressureHpa } from './humidity';
import { localPressureOf, seaLevelPressureOf } from './pressure';

/** Dry air at 15 °C and 1013.25 hPa, in kg/m³. */
const STANDARD_AIR_DENSITY = 1.225;

/** Specific gas constants, in J/(kg·K). */
const R_DRY_AIR = 287.05;
const R_VAPOUR = 461.5;

/** The density profile of the ICAO standard atmosphere, valid below 11 km. */
const ISA = { heightM: 44330.8, exponent: 0.234969 };

const gasDensity = (pressureHpa: number, gasConstant: number, temperatureC: number) =>
  (pressureHpa * 100) / (gasConstant * (temperatureC + 273.15));

/** Moist air as two ideal gases, in kg/m³: within 0.11% of CIPM-2007 over the app's ranges. */
export function moistAirDensity(temperatureC: number, humidityPct: number, localPressureHpa: number): number {
  const vapourHpa = vapourPressureHpa(temperatureC, humidityPct);
  return (
    gasDensity(localPressureHpa - vapourHpa, R_DRY_AIR, temperatureC) +
    gasDensity(vapourHpa, R_VAPOUR, temperatureC)
  );
}

/** The height at which the standard atmosphere has this density. Humidity counts, as it is in the density. */
export function densityAltitudeFromDensity(airDensity: number): number {
  return ISA.heightM * (1 - (airDensity / STANDARD_AIR_DENSITY) ** ISA.exponent);
}

export function densityFromDensityAltitude(densityAltitudeM: number): number {
  return STANDARD_AIR_DENSITY * (1 - densityAltitudeM / ISA.heightM) ** (1 / ISA.exponent);
}

/** Relative air density, in % of standard air. */
export function relativeFromDensity(airDensity: number): number {
  return (100 * airDensity) / STANDARD_AIR_DENSITY;
}

export function densityFromRelative(relativeAirDensityPct: number): number {
  return (relativeAirDensityPct / 100) * STANDARD_AIR_DENSITY;
}

export type Air = {
  /** Of the moist air, in kg/m³. This is what the jetting follows. */
  airDensity: number;
  /** Of the dry part alone, which some pit meters show as "air density". */
  dryAirDensity: number;
  relativeAirDensityPct: number;
  densityAltitudeM: number;
  localPressureHpa: number;
  seaLevelPressureHpa: number;
  vapourPressureHpa: number;
  dewPointC: number | null;
};

export function computeAir(reading: AirFigures): Air {
  const { temperatureC, humidityPct } = reading;
  const localPressureHpa = localPressureOf(reading);
  const vapourHpa = vapourPressureHpa(temperatureC, humidityPct);
  const airDensity = moistAirDensity(temperatureC, humidityPct, localPressureHpa);
  return {
    airDensity,
    dryAirDensity: gasDensity(localPressureHpa - vapourHpa, R_DRY_AIR, temperatureC),
    relativeAirDensityPct: relativeFromDensity(airDensity),
    densityAltitudeM: densityAltitudeFromDensity(airDensity),
    localPressureHpa,
    seaLevelPressureHpa: seaLevelPressureOf(reading),
    vapourPressureHpa: vapourHpa,
    dewPointC: dewPointFromHumidity(temperatureC, humidityPct),
  };
}

export function airDensityOf(weather: Reading): number {
  return weather.kind === 'density'
    ? weather.airDensity
    : moistAirDensity(weather.temperatureC, weather.humidityPct, localPressureOf(weather));
}
