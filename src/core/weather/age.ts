import type { Provenance } from '../records/reading';

const HOUR_MS = 3_600_000;

export const STALE_AFTER_HOURS = 3;

/** A time well ahead of the clock is as little to be trusted as an old one. */
function isStale(observedAt: string, now: string): boolean {
  const hours = (Date.parse(now) - Date.parse(observedAt)) / HOUR_MS;
  return hours > STALE_AFTER_HOURS || hours < -1;
}

/** The provenance of a reading that is taken into use at `now`. */
export function aged<Reading extends Pick<Provenance, 'observedAt' | 'caveats'>>(
  reading: Reading,
  now: string,
): Reading {
  const { observedAt, caveats } = reading;
  const turned = observedAt !== null && isStale(observedAt, now) && !caveats.includes('stale');
  return turned ? { ...reading, caveats: [...caveats, 'stale'] } : reading;
}
