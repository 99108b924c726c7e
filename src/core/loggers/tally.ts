/** Whole numbers up to the highest engine speed; anything higher shares the last place. */
const PLACES = 32_768;

/**
 * A channel's samples in fixed memory: how many fell on each whole number, and the highest of those.
 * That keeps the peak below any limit, for a unit that is known only at the end. Samples of 0 and less are left
 * out, since loggers write them for no probe and no fix.
 */
export type Tally = { counts: Uint32Array; highest: Float64Array; count: number; top: number };

export const newTally = (): Tally => ({
  counts: new Uint32Array(PLACES),
  highest: new Float64Array(PLACES),
  count: 0,
  top: 0,
});

export function addSample(tally: Tally, value: number) {
  if (!(value > 0)) return;
  const place = value < PLACES ? value | 0 : PLACES - 1;
  tally.count++;
  tally.counts[place] = (tally.counts[place] ?? 0) + 1;
  if (value > (tally.highest[place] ?? 0)) tally.highest[place] = value;
  if (place > tally.top) tally.top = place;
}

/** To within 1. It is 0 without samples. */
export function medianOf({ counts, highest, count }: Tally): number {
  let below = 0;
  const place = counts.findIndex((here) => {
    below += here;
    return below >= count / 2;
  });
  return highest[place] ?? 0;
}

/** The highest sample that `isPossible`, which leaves out the spikes of ignition noise. It is 0 without one. */
export function peakOf({ highest, top }: Tally, isPossible: (value: number) => boolean): number {
  for (let place = top; place >= 0; place--) {
    const value = highest[place] ?? 0;
    if (value > 0 && isPossible(value)) return value;
  }
  return 0;
}
