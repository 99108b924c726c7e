import { getDistance } from 'geolib';
import type { Position } from '../ports/device';
import type { Observation } from '../ports/stations';
import type { Reading } from '../records/reading';
import { inRange } from '../units/quantities';
import { aged } from './age';
import { pressureOf } from './observation';

export const NEARBY_KM = 50;

export const distanceKm = (station: Observation, { lat, lon }: Position) =>
  getDistance({ lat, lon }, { lat: station.lat, lon: station.lon }) / 1000;

type AltitudeSource = 'device' | 'form' | 'station';

/** The altitudes on offer for the track, most trusted first. */
export function altitudeChoices(station: Observation, position: Position, formAltitudeM: number | null) {
  const known: [AltitudeSource, number | null][] = [
    ['device', position.altitudeM === null ? null : Math.round(position.altitudeM)],
    ['form', formAltitudeM],
    ['station', station.elevationM],
  ];
  return known.flatMap(([source, altitudeM]) =>
    altitudeM !== null && inRange('altitudeM', altitudeM) ? [{ source, altitudeM }] : [],
  );
}

/** A station's report as the air at the track. Only a sea-level pressure is carried to the track's altitude. */
export function stationWeather(
  station: Observation,
  position: Position,
  altitudeM: number,
  now: string,
): Reading {
  const stationDistanceKm = distanceKm(station, position);
  const caveats: Reading['caveats'] = [];
  if (station.sample) caveats.push('sample');
  if (stationDistanceKm > NEARBY_KM) caveats.push('distant');
  const weather: Reading = {
    kind: 'measured',
    temperatureC: station.temperatureC,
    humidityPct: station.humidityPct,
    ...pressureOf(station),
    altitudeM,
    source: 'station',
    stationName: station.siteName,
    stationDistanceKm,
    observedAt: new Date(station.time).toISOString(),
    caveats,
  };
  return aged(weather, now);
}
