import {
  densityAltitudeFromDensity,
  densityFromDensityAltitude,
  densityFromRelative,
  relativeFromDensity,
} from '../air/density';
import { seaLevelPressureOf } from '../air/pressure';
import { blankAirDraft } from '../airDraft/draft';
import { standIns } from '../airDraft/kept';
import { allFrom, type MeasuredReading, type Reading } from '../records/reading';

/** The figure that moves through a day: the temperature, or a density as the meter shows it. */
export type MainScale = 'temperatureC' | 'relativeAirDensityPct' | 'densityAltitudeM';
export type Scale = MainScale | 'pressureHpa' | 'altitudeM';

const DENSITY_SCALES = {
  relativeAirDensityPct: { read: relativeFromDensity, density: densityFromRelative },
  densityAltitudeM: { read: densityAltitudeFromDensity, density: densityFromDensityAltitude },
};

export function mainFigureOf(weather: Reading): { scale: MainScale; value: number } {
  return weather.kind === 'measured'
    ? { scale: 'temperatureC', value: weather.temperatureC }
    : { scale: weather.enteredAs, value: DENSITY_SCALES[weather.enteredAs].read(weather.airDensity) };
}

/** Pressure and relative humidity stay. */
export function withMainFigure(weather: Reading, value: number): Reading {
  if (value === mainFigureOf(weather).value) return weather;
  return weather.kind === 'measured'
    ? { ...weather, temperatureC: value }
    : { ...weather, airDensity: DENSITY_SCALES[weather.enteredAs].density(value) };
}

/** The same weather higher up or lower down, which means the same sea-level pressure. */
export const atAltitude = (weather: MeasuredReading, altitudeM: number): MeasuredReading =>
  altitudeM === weather.altitudeM
    ? weather
    : { ...weather, altitudeM, pressureHpa: seaLevelPressureOf(weather), pressureKind: 'seaLevel' };

/** What Today makes of a temperature and an altitude alone. */
export function assumedAir(temperatureC: number, altitudeM: number): MeasuredReading {
  const { humidityPct, pressureHpa } = standIns(blankAirDraft(), null, temperatureC);
  return {
    kind: 'measured',
    temperatureC,
    altitudeM,
    humidityPct: humidityPct.value,
    pressureHpa: pressureHpa.value,
    pressureKind: pressureHpa.kind,
    origins: { ...allFrom('assumed'), temperatureC: 'typed' },
    stationName: null,
    stationDistanceKm: null,
    observedAt: null,
    caveats: [],
  };
}
