import { remembered } from '../mixture/remembered';
import { richnessIndex } from '../mixture/richness';
import type { Model } from '../model';
import type { Tune } from '../records/tune';
import { type Judged, RIGHT_WITHIN, teachingRuns } from './estimate';

const MAX_LEAN_STEP = 0.035;

/** The same jet in nearly the same air counts as the same richness. */
const SAME_WITHIN = 0.003;

/** The richest mixture that a dry run was marked lean at, unless a later run says otherwise. Newest first. */
const leanMarkOf = remembered((runs: readonly Judged[], model): number | null => {
  let mark = 0;
  // Later runs show that this richness and all above it are not lean.
  let cleared = Number.POSITIVE_INFINITY;
  for (const { tune, verdict } of runs.filter(({ wet }) => !wet)) {
    const richness = richnessIndex(tune, model);
    if (verdict !== 'lean')
      cleared = Math.min(cleared, verdict === 'rich' ? richness * (1 - 2 * RIGHT_WITHIN) : richness);
    else if (richness < cleared) mark = Math.max(mark, richness * (1 + SAME_WITHIN));
  }
  return mark || null;
});

export const isMarkedLean = (tune: Tune, mark: number | null | undefined, model: Model) =>
  mark != null && richnessIndex(tune, model) <= mark;

/**
 * `minRichness` is what advice must stay above, or null: the lean mark and, while a learned target is followed,
 * one step of 3.5% from the last dry run.
 */
export function richnessLimits(runs: readonly Judged[], followsTarget: boolean, model: Model) {
  const leanMark = leanMarkOf(runs, model);
  const last = followsTarget && teachingRuns(runs)[0];
  const step = last ? richnessIndex(last.tune, model) * (1 - MAX_LEAN_STEP) : 0;
  return { leanMark, minRichness: Math.max(step, leanMark ?? 0) || null };
}
