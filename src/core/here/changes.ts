import type { AirPlace } from '../airDraft/draft';
import { type Here, NOWHERE } from '../records/here';
import { givenAltitude, type Reading } from '../records/reading';
import type { Track } from '../records/track';
import { isAirOf, isOfToday, type Place, todayOf } from './today';

export const NO_PLACE: Place = { track: null, altitudeM: null };

export const placeAt = (track: Track): Place => ({ track, altitudeM: track.altitudeM });

export const airPlaceOf = ({ track, altitudeM }: Place): AirPlace =>
  track ?? { id: null, name: null, altitudeM, pressureKind: null };

export const isSamePlace = (a: Place, b: Place) => a.track?.id === b.track?.id && a.altitudeM === b.altitudeM;

/**
 * The user says that they are at this place now. Air stays only if they were already there today. Rain stays unless
 * they leave a track, since without one they may only be naming where they are.
 */
export function arrived(here: Here, place: Place, tracks: readonly Track[], now: string): Here {
  const today = todayOf(here, tracks, now);
  const stayed = isSamePlace(today.place, place);
  const { barometer, fallenHpa } = isOfToday(here.confirmedAt, now) ? here : NOWHERE;
  // Only an altitude can bear out a fall in pressure.
  const unexplained = fallenHpa !== undefined && place.altitudeM === null;
  return {
    ...NOWHERE,
    ...(place.track ? { trackId: place.track.id } : { altitudeM: place.altitudeM }),
    confirmedAt: now,
    ...(stayed && today.weather && { weather: here.weather, readingId: here.readingId }),
    ...((stayed || unexplained) && barometer && { barometer }),
    ...(stayed && unexplained && { fallenHpa }),
    ...(stayed && here.inDoubt && { inDoubt: here.inDoubt }),
    wetSince: today.wet && (stayed || !today.place.track) ? now : null,
  };
}

/** Where a reading was taken: at the place that it is said to be from, or else just at its own altitude. */
export const placeOfAir = (weather: Reading, said: Place): Place =>
  weather.kind === 'density' || isAirOf(said, weather)
    ? said
    : { track: null, altitudeM: givenAltitude(weather) };
