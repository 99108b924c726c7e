import { isRealAir, type Provenance, type Reading } from '../records/reading';
import { HOUR_MS } from '../time';

export const STALE_AFTER_HOURS = 3;

const hoursSince = (at: string, now: string) => (Date.parse(now) - Date.parse(at)) / HOUR_MS;

/** A time well ahead of the clock is as little to be trusted as an old one. */
const isAhead = (at: string, now: string) => hoursSince(at, now) < -1;

export const isStale = (at: string, now: string) =>
  hoursSince(at, now) > STALE_AFTER_HOURS || isAhead(at, now);

/** By the device's own calendar. */
export const isEarlierToday = (at: string, now: string) =>
  new Date(at).toDateString() === new Date(now).toDateString() && !isAhead(at, now);

/** The provenance of a reading that is taken into use at `now`. */
export function aged<Air extends Pick<Provenance, 'observedAt' | 'caveats'>>(reading: Air, now: string): Air {
  const { observedAt, caveats } = reading;
  const turned = observedAt !== null && isStale(observedAt, now) && !caveats.includes('stale');
  return turned ? { ...reading, caveats: [...caveats, 'stale'] } : reading;
}

/** Whether it could be the air now. One without a time could be from any day. */
export const isFreshAir = (reading: Reading, now: string) =>
  reading.observedAt !== null && isRealAir(aged(reading, now));
