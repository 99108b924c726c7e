import * as v from 'valibot';
import type { Today } from '../here/today';
import type { UnitSystem } from '../records/preferences';
import { IdSchema, InstantSchema, ranged } from '../records/ranges';
import type { Track } from '../records/track';
import { inRange, type Quantity } from '../units/quantities';
import { dayAround, type Outlook, type Span } from './sweep';

/** As it stands in two fields: either end may be blank, mistyped or the larger. */
export type TypedSpan = Record<keyof Span, number | null>;

export function spanOf(field: Quantity, { low, high }: TypedSpan): Span | null {
  if (low === null || high === null || !inRange(field, low) || !inRange(field, high)) return null;
  return { low: Math.min(low, high), high: Math.max(low, high) };
}

/** A mistyped figure is kept as a blank. */
const figure = (field: 'temperatureC' | 'altitudeM') => v.fallback(v.nullable(ranged(field)), null);

/** What a plan is made for. It stays with the device. */
export const ForecastSchema = v.object({
  kind: v.picklist(['day', 'ride']),
  /** A day's place: a track or, with none, an altitude. */
  trackId: v.nullable(IdSchema),
  altitudeM: figure('altitudeM'),
  /** A ride's lowest and highest point. */
  climbM: v.object({ low: figure('altitudeM'), high: figure('altitudeM') }),
  temperatureC: v.object({ low: figure('temperatureC'), high: figure('temperatureC') }),
  /** When the temperatures were typed. Null while they are the app's own guess. */
  typedAt: v.nullable(InstantSchema),
  wet: v.boolean(),
  editedAt: InstantSchema,
});
export type Forecast = v.InferOutput<typeof ForecastSchema>;

const WEEK_MS = 7 * 86_400_000;

/** A forecast that was left a week ago was for a day that has passed. */
export function isCurrent({ editedAt }: Forecast, now: string): boolean {
  const age = Date.parse(now) - Date.parse(editedAt);
  return age >= 0 && age < WEEK_MS;
}

/** Both are whole numbers in Fahrenheit too. */
const ORDINARY_DAY: Span = { low: 5, high: 25 };

/** Today's place, and a guess at the temperatures. */
export function firstForecast(
  kind: Forecast['kind'],
  { place, weather, wet }: Today,
  units: UnitSystem,
  now: string,
): Forecast {
  return {
    kind,
    trackId: place.track?.id ?? null,
    altitudeM: place.track ? null : place.altitudeM,
    climbM: { low: null, high: null },
    temperatureC: weather?.kind === 'measured' ? dayAround(weather, units) : ORDINARY_DAY,
    typedAt: null,
    wet,
    editedAt: now,
  };
}

/** The track is looked up each time, so that its altitude is never a copy. */
export function placeOf({ trackId, altitudeM }: Forecast, tracks: readonly Track[]) {
  const track = tracks.find(({ id }) => id === trackId) ?? null;
  return { track, altitudeM: trackId === null ? altitudeM : (track?.altitudeM ?? null) };
}

/** The outlook, or what is still needed for one. */
export function outlookOf(
  forecast: Forecast,
  tracks: readonly Track[],
): Outlook | 'altitudeM' | 'climbM' | 'temperatureC' {
  const ride = forecast.kind === 'ride';
  const level = placeOf(forecast, tracks).altitudeM;
  const altitudeM = spanOf('altitudeM', ride ? forecast.climbM : { low: level, high: level });
  if (!altitudeM) return ride ? 'climbM' : 'altitudeM';
  const temperatureC = spanOf('temperatureC', forecast.temperatureC);
  return temperatureC ? { altitudeM, temperatureC } : 'temperatureC';
}
