import * as v from 'valibot';
import { isSamePlace } from '../here/changes';
import { isKnown, type Today } from '../here/today';
import type { Here } from '../records/here';
import type { UnitSystem } from '../records/preferences';
import { IdSchema, InstantSchema, ranged } from '../records/ranges';
import type { Track } from '../records/track';
import { DAY_MS } from '../time';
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

const WEEK_MS = 7 * DAY_MS;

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

/** The forecast on show, and one for another place that is a tap away. */
export type Forecasts = { shown: Forecast; aside: Forecast | null };

/**
 * A day's plan opens on where the user is, once they have said so since it was last edited: another track's jet may be
 * lean there. The plan for that track is put aside. `fresh` is the first forecast for today.
 */
export function forecastsOnOpening(
  kept: Forecasts | null,
  fresh: Forecast,
  { place, toConfirm, confirmedAt }: Pick<Today, 'place' | 'toConfirm'> & Pick<Here, 'confirmedAt'>,
  tracks: readonly Track[],
): Forecasts {
  if (!kept) return { shown: fresh, aside: null };
  const { shown, aside } = kept;
  const isForHere = (forecast: Forecast) => isSamePlace(placeOf(forecast, tracks), place);
  const saidSince = isKnown(place) && !toConfirm && (confirmedAt ?? '') > shown.editedAt;
  if (!saidSince || isForHere(shown)) return kept;
  // A ride has no place, so only the day that it can be switched to moves.
  if (shown.kind === 'ride')
    return { shown: { ...shown, trackId: fresh.trackId, altitudeM: fresh.altitudeM }, aside };
  return { shown: aside && isForHere(aside) ? aside : { ...fresh, kind: 'day' }, aside: shown };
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
