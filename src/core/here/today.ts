import type { Question } from '../answer/answer';
import { type Here, NOWHERE } from '../records/here';
import { givenAltitude, type Reading } from '../records/reading';
import type { Track } from '../records/track';
import { HOUR_MS } from '../time';
import { aged, STALE_AFTER_HOURS } from '../weather/age';

/** A track, or just an altitude. Until the user has said, it is neither. */
export type Place = { track: Track | null; altitudeM: number | null };

/** Here and now, as every screen that advises for today sees it. */
export type Today = {
  place: Place;
  /** The place is an earlier day's, and has no air until the user says that they are still there. */
  toConfirm: boolean;
  /** For this place's altitude, and entered today. Once it is old it has the caveat `stale`. */
  weather: Reading | null;
  wet: boolean;
  /** What to ask `answer`. Null without air. */
  question: Question | null;
};

/** A clock that sets itself moves by less. */
const CLOCK_SLACK_MS = 5 * 60_000;

export const isAhead = (instant: string | null, now: string) =>
  instant !== null && Date.parse(instant) - Date.parse(now) > CLOCK_SLACK_MS;

/** By the device's calendar. A night's racing goes on past midnight for as long as its air lasts. */
export function isOfToday(instant: string | null, now: string): boolean {
  if (instant === null || isAhead(instant, now)) return false;
  const [then, present] = [new Date(instant), new Date(now)];
  return (
    then.toDateString() === present.toDateString() ||
    present.getTime() - then.getTime() < STALE_AFTER_HOURS * HOUR_MS
  );
}

export const isOld = ({ caveats }: Reading) => caveats.includes('stale');

/** A meter's density holds whatever the altitude is said to be, and its pressure needs none. */
export const isAirOf = ({ altitudeM }: Pick<Place, 'altitudeM'>, weather: Reading) =>
  weather.kind === 'density' || givenAltitude(weather) === altitudeM;

export const isKnown = ({ track, altitudeM }: Place) => track !== null || altitudeM !== null;

/** The track is looked up each time, so however it is edited, joined, merged or deleted, no air outlives its altitude. */
export function todayOf(stored: Here, tracks: readonly Track[], now: string): Today {
  const track = tracks.find(({ id }) => id === stored.trackId) ?? null;
  const here = stored.trackId !== null && !track ? NOWHERE : stored;
  const place = { track, altitudeM: (track ?? here).altitudeM };
  const confirmed = isOfToday(here.confirmedAt, now);
  const weather = confirmed && here.weather && isAirOf(place, here.weather) ? aged(here.weather, now) : null;
  const wet = confirmed && isOfToday(here.wetSince, now);
  return {
    place,
    toConfirm: !confirmed && isKnown(place),
    weather,
    wet,
    question: weather && { weather, wet },
  };
}
