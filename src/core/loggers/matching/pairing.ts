import type { StoredRun } from '../../records/run';
import { localMsOf } from '../../weekend/localTime';

/** A run, and how long after its time the kart can still have gone out for it: a verdict or other parts end that. */
export type LoggedRun = StoredRun & { openForMs: number };

/** When a kart was on the track, by the clock there. */
export type Drive = { fromMs: number; toMs: number };

/** A run logged on Today has the time of the tap, before or after the driving. */
const WITHIN_MS = 30 * 60_000;
/** A logger's clock and a phone's differ by less. */
const CLOCK_SLACK_MS = 2 * 60_000;

/** Null where the run cannot be this drive's. */
export function gapBetween({ fromMs, toMs }: Drive, run: LoggedRun): number | null {
  const atMs = localMsOf(run);
  const gap = Math.max(0, fromMs - atMs, atMs - toMs);
  return gap <= WITHIN_MS && fromMs - atMs <= run.openForMs + CLOCK_SLACK_MS ? gap : null;
}

export const overlap = (a: Drive, b: Drive) =>
  Math.min(a.toMs, b.toMs) - Math.max(a.fromMs, b.fromMs) > CLOCK_SLACK_MS;

type Pairing = { worth: number; pairs: [Drive, LoggedRun][] };
const NO_PAIRS: Pairing = { worth: 0, pairs: [] };

/**
 * Pairs one kart's drives with its runs, each once and in order. They are weighed together, since a late tap
 * can lie nearer to the next drive than to its own.
 */
export function pairInOrder(drives: readonly Drive[], runs: readonly LoggedRun[]): Map<Drive, LoggedRun> {
  const inOrder = [...runs].sort((a, b) => localMsOf(a) - localMsOf(b));
  /** For each run, the best pairing of the drives so far with the runs up to it. */
  let best: Pairing[] = [];
  for (const drive of [...drives].sort((a, b) => a.fromMs - b.fromMs)) {
    const next: Pairing[] = [];
    for (const [at, run] of inOrder.entries()) {
      const ways = [next[at - 1] ?? NO_PAIRS, best[at] ?? NO_PAIRS];
      const gap = gapBetween(drive, run);
      const { worth, pairs } = best[at - 1] ?? NO_PAIRS;
      if (gap !== null) ways.push({ worth: worth + 2 * WITHIN_MS - gap, pairs: [...pairs, [drive, run]] });
      next.push(ways.reduce((kept, way) => (way.worth > kept.worth ? way : kept)));
    }
    best = next;
  }
  return new Map(best[best.length - 1]?.pairs);
}
