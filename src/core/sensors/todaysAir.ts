import { type AirDraft, isDensityField } from '../airDraft/draft';
import { keptToday } from '../airDraft/kept';
import { airPlaceOf, isSamePlace } from '../here/changes';
import { isOfToday, isOld, todayOf } from '../here/today';
import type { Here } from '../records/here';
import type { MeasuredReading, Reading } from '../records/reading';
import type { Track } from '../records/track';
import { type LiveAir, usableAir } from './liveAir';
import { meterReading } from './meterReading';
import { doubtedHpa, isPossibleAt, placed } from './place';
import type { SensorAir } from './sensorType';

const QUANTITIES = ['temperatureC', 'humidityPct', 'pressureHpa'] as const;

/** Each is worth under a tenth of a jet size. */
const NOTICEABLE = { temperatureC: 0.3, humidityPct: 3, pressureHpa: 0.5 };
const REDRAW_EVERY_MS = 30_000;

export const isFromMeter = (weather: Reading | null): weather is MeasuredReading =>
  weather?.kind === 'measured' && weather.origins.temperatureC === 'meter';

/**
 * What the user has given in the sensor's place: the whole `reading`, one `figure` beside its temperature, or a
 * pressure that `needsAltitude`, without which a slip or the wrong kind of pressure would pass.
 */
export type Override = 'reading' | 'figure' | 'needsAltitude' | null;

/** Of fields that make no reading yet. */
export function overrideBegun({ mode, entries }: AirDraft, altitudeM: number | null): Override {
  const { temperatureC, pressureHpa } = entries;
  if (isDensityField(mode) || (temperatureC.at !== null && temperatureC.origin !== 'meter')) return 'reading';
  const typedPressure = pressureHpa.value !== null && pressureHpa.origin === 'typed';
  return typedPressure && altitudeM === null ? 'needsAltitude' : 'figure';
}

export function overrideIn(weather: Reading | null, air: SensorAir): Override {
  if (!weather || isOld(weather)) return null;
  if (!isFromMeter(weather)) return 'reading';
  return QUANTITIES.some((each) => weather.origins[each] === 'typed' && air[each] !== null) ? 'figure' : null;
}

/** Here and now in the sensor's air. A typed humidity or pressure stands, unless `overTyped`. Null if that makes no air. */
export function withSensor(
  last: Here,
  live: LiveAir,
  tracks: readonly Track[],
  now: string,
  overTyped = false,
): (Here & { weather: Reading }) | null {
  const air = usableAir(live);
  if (!air || !isOfToday(air.at, now)) return null;
  const before = todayOf(last, tracks, now);
  const here = placed(last, before, air.pressureHpa, tracks, now);
  const { place } = todayOf(here, tracks, now);
  const stayed = before.weather && isSamePlace(before.place, place);
  const kept = keptToday(stayed ? last.weather : null, here.trackId, now);
  const stands = (figure?: { origin: string } | null) => !overTyped && figure?.origin === 'typed';
  const pressureHpa = here.fallenHpa && here.barometer ? here.barometer.pressureHpa : air.pressureHpa;
  const figures = {
    temperatureC: air.temperatureC,
    humidityPct: stands(kept?.moisture) ? null : air.humidityPct,
    pressureHpa: stands(kept?.pressure) || !isPossibleAt(place.altitudeM, pressureHpa) ? null : pressureHpa,
  };
  const weather = meterReading(figures, air.at, airPlaceOf(place), kept);
  return weather && { ...here, weather };
}

/** Whether a question about the pressure has come, gone or changed its figure, which it can in the same air. */
export const asksAnew = (shown: Here, next: Here) =>
  Math.abs((doubtedHpa(shown) ?? 0) - (doubtedHpa(next) ?? 0)) >= NOTICEABLE.pressureHpa;

/** A sensor speaks every second, and an answer that followed it could flicker between two jets. */
export function isWorthShowing(shown: Reading | null, next: Reading): boolean {
  if (!isFromMeter(shown) || !isFromMeter(next) || !shown.observedAt || !next.observedAt) return true;
  return (
    Math.abs(Date.parse(next.observedAt) - Date.parse(shown.observedAt)) >= REDRAW_EVERY_MS ||
    QUANTITIES.some(
      (each) =>
        shown.origins[each] !== next.origins[each] || Math.abs(shown[each] - next[each]) >= NOTICEABLE[each],
    )
  );
}
