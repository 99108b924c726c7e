const HOUR_MS = 3_600_000;

export const STALE_AFTER_HOURS = 3;

/** A time well ahead of the clock is as little to be trusted as an old one. */
export function isStale(observedAt: string, now: string): boolean {
  const hours = (Date.parse(now) - Date.parse(observedAt)) / HOUR_MS;
  return hours > STALE_AFTER_HOURS || hours < -1;
}
