import { richnessIndex } from '../mixture/richness';
import type { Model } from '../model';
import { type Judged, RIGHT_WITHIN, teachingRuns } from './estimate';

const MAX_LEAN_STEP = 0.035;

/** The same jet in nearly the same air counts as the same richness. */
const SAME_WITHIN = 0.003;

/**
 * The richness that advice must stay above, or null. A lean verdict holds until a later run contradicts it.
 * While a learned target is followed, one step is also at most 3.5% leaner than the last dry run.
 */
export function richnessFloor(runs: readonly Judged[], followsTarget: boolean, model: Model): number | null {
  let floor = 0;
  // Later runs show that this richness and all above it are not lean.
  let cleared = Number.POSITIVE_INFINITY;
  for (const [age, { tune, verdict }] of teachingRuns(runs).entries()) {
    const richness = richnessIndex(tune, model);
    if (age === 0 && followsTarget) floor = richness * (1 - MAX_LEAN_STEP);
    if (verdict !== 'lean')
      cleared = Math.min(cleared, verdict === 'rich' ? richness * (1 - 2 * RIGHT_WITHIN) : richness);
    else if (richness < cleared) floor = Math.max(floor, richness * (1 + SAME_WITHIN));
  }
  return floor || null;
}
