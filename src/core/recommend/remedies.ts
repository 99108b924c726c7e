import type { PerBand } from '../mixture/curve';
import { groovesOf } from '../mixture/needle';
import type { Model } from '../model';
import { RANGES } from '../records/ranges';
import type { Band, Jetting } from '../records/tune';

export type Remedy =
  | 'largerMainJet'
  | 'smallerMainJet'
  | 'richerClip'
  | 'leanerClip'
  | 'richerNeedle'
  | 'leanerNeedle'
  | 'largerIdleJet'
  | 'smallerIdleJet';

/** A difference from the source that the recommended parts leave, in %, richer positive. */
export type Remaining = { band: Band; deltaPct: number; remedy: Remedy };

/** Smaller differences are the rounding to a real jet, and no part could remove them. */
const WORTH_STATING: Record<Band, { leanPct: number; richPct: number }> = {
  high: { leanPct: 2, richPct: 3 },
  mid: { leanPct: 1, richPct: 3 },
  low: { leanPct: 3, richPct: 3 },
};

function remedyFor(band: Band, lean: boolean, { needle, clip }: Jetting, model: Model): Remedy {
  if (band === 'high') return lean ? 'largerMainJet' : 'smallerMainJet';
  if (band === 'low') return lean ? 'largerIdleJet' : 'smallerIdleJet';
  if (lean) return clip < groovesOf(needle, model) ? 'richerClip' : 'richerNeedle';
  return clip > RANGES.clip.min ? 'leanerClip' : 'leanerNeedle';
}

export function remainingDifferences(deltas: PerBand, jetting: Jetting, model: Model): Remaining[] {
  return (['high', 'mid', 'low'] as const)
    .filter(
      (band) => deltas[band] < -WORTH_STATING[band].leanPct || deltas[band] > WORTH_STATING[band].richPct,
    )
    .map((band) => ({
      band,
      deltaPct: deltas[band],
      remedy: remedyFor(band, deltas[band] < 0, jetting, model),
    }));
}
