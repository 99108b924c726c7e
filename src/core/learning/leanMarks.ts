import type { RunBrief } from '../facts/runBrief';
import { deviceOf } from '../facts/stamps';
import { MINUTE_MS } from '../time';

/** A lean mark bars every mixture up to this much richer than its own. */
export const BARRED_SHARE = 0.01;
/** The same jet in the same air is the same mixture, whatever rounding makes of it. */
const ROUNDING = 1e-9;

/** A run and how rich it was: its mixture or, where its air is unknown, its jet. */
export type Mark = { run: RunBrief; level: number };

/** Two mechanics may each have logged the same heat. */
const mayBeOneRun = (run: RunBrief, earlier: RunBrief) =>
  run.atMs - earlier.atMs < 30 * MINUTE_MS && deviceOf(run.entered) !== deviceOf(earlier.entered);

/** Both by the clock and by the order of entry, since clocks go wrong. */
const follows = (run: RunBrief, earlier: RunBrief) =>
  run.atMs >= earlier.atMs &&
  run.entered >= earlier.entered &&
  (run.atMs > earlier.atMs || run.entered > earlier.entered) &&
  !mayBeOneRun(run, earlier);

/** The richest of the `lean` runs that no `good` run at or below its level has followed. Both are oldest first. */
export function gravestMark(
  lean: readonly Mark[],
  good: readonly RunBrief[],
  levelOf: (good: RunBrief) => number,
): Mark | null {
  const levels = new Float64Array(good.length);
  function stands(mark: Mark): boolean {
    for (let place = good.length - 1; place >= 0; place--) {
      const run = good[place];
      if (!run || run.atMs < mark.run.atMs) break;
      const level = levels[place] || levelOf(run);
      levels[place] = level;
      if (level <= mark.level * (1 + ROUNDING) && follows(run, mark.run)) return false;
    }
    return true;
  }
  return lean.reduceRight<Mark | null>(
    (gravest, mark) => (mark.level > (gravest?.level ?? 0) && stands(mark) ? mark : gravest),
    null,
  );
}
