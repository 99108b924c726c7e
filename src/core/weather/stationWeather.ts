import { getDistance } from 'geolib';
import type { Position } from '../ports/device';
import type { Observation } from '../ports/stations';
import { allFrom, type MeasuredReading } from '../records/reading';
import { inRange } from '../units/quantities';
import { aged, isStale } from './age';
import { isOtherHeight } from './height';
import { pressureOf } from './observation';

export const NEARBY_KM = 50;

export const distanceKm = (station: Observation, { lat, lon }: Position) =>
  getDistance({ lat, lon }, { lat: station.lat, lon: station.lon }) / 1000;

const OFFERED = 3;

/**
 * The stations to offer, best first, out of some that are nearest first. A nearby report gives way to one a
 * little further off that is hours newer, and a made-up one is shown only where it stands.
 */
export function offeredStations(stations: readonly Observation[], position: Position, now: string) {
  const nearby = stations.filter((station) => distanceKm(station, position) <= NEARBY_KM);
  const fresh = nearby.filter(({ time }) => !isStale(time, now));
  const newest = new Date(Math.max(0, ...nearby.map(({ time }) => Date.parse(time)))).toISOString();
  const latest = nearby.filter(({ time }) => !isStale(time, newest));
  const real = stations.filter(({ sample }) => !sample);
  return [...new Set([...fresh, ...latest, ...nearby, ...real])].slice(0, OFFERED);
}

/** The place of the form that asks for a station. */
export type FormPlace = {
  name: string | null;
  altitudeM: number | null;
  /** The altitude is the place's own, so any other means another place. */
  fixed: boolean;
  canLeave: boolean;
};

type AltitudeSource = 'device' | 'form' | 'station';

/**
 * The altitudes that a report can be used at, most trusted first. `ask` is set where the station or the phone is
 * at another height than the form, so that only the user can say which is right.
 */
export function altitudeChoices(station: Observation, position: Position, place: FormPlace) {
  const known: [AltitudeSource, number | null][] = [
    ['device', position.altitudeM === null ? null : Math.round(position.altitudeM)],
    ['form', place.altitudeM],
    ['station', station.elevationM],
  ];
  const all = known.flatMap(([source, altitudeM]) =>
    altitudeM !== null && inRange('altitudeM', altitudeM) ? [{ source, altitudeM }] : [],
  );
  const form = all.find(({ source }) => source === 'form');
  const ask = form !== undefined && all.some(({ altitudeM }) => isOtherHeight(altitudeM, form.altitudeM));
  const stays = form && place.fixed && !(ask && place.canLeave);
  return { choices: stays ? [form] : all, ask };
}

/** A station's report as the air at the track. Only a sea-level pressure is carried to the track's altitude. */
export function stationWeather(
  station: Observation,
  position: Position,
  altitudeM: number,
  now: string,
): MeasuredReading {
  const stationDistanceKm = distanceKm(station, position);
  const caveats: MeasuredReading['caveats'] = [];
  if (station.sample) caveats.push('sample');
  if (stationDistanceKm > NEARBY_KM || isOtherHeight(station.elevationM, altitudeM)) caveats.push('distant');
  const weather: MeasuredReading = {
    kind: 'measured',
    temperatureC: station.temperatureC,
    humidityPct: station.humidityPct,
    ...pressureOf(station),
    altitudeM,
    origins: allFrom('station'),
    stationName: station.siteName,
    stationDistanceKm,
    observedAt: new Date(station.time).toISOString(),
    caveats,
  };
  return aged(weather, now);
}
