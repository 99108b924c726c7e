import { bandDeltas, type PerBand } from '../mixture/curve';
import { groovesOf } from '../mixture/needle';
import type { Model } from '../model';
import { ruleListsOf } from '../parts/legality';
import { RANGES } from '../records/ranges';
import type { Band, Tune } from '../records/tune';
import { withinGrooves } from './replace';

export type Remedy =
  | 'largerMainJet'
  | 'smallerMainJet'
  | 'richerClip'
  | 'leanerClip'
  | 'richerNeedle'
  | 'leanerNeedle'
  | 'largerIdleJet'
  | 'smallerIdleJet'
  | 'noneLegal';

/** A difference from the basis that the recommended parts leave, in %, richer positive. */
export type Remaining = { band: Band; deltaPct: number; remedy: Remedy };

/** Smaller differences are the rounding to a real jet, and no part could remove them. */
const WORTH_STATING: Record<Band, { leanPct: number; richPct: number }> = {
  high: { leanPct: 2, richPct: 3 },
  mid: { leanPct: 1, richPct: 3 },
  low: { leanPct: 3, richPct: 3 },
};

/** Whether the rules allow another part of this kind that moves the band the right way. */
function hasLegalStep(part: 'idleJet' | 'needle', band: Band, lean: boolean, tune: Tune, model: Model) {
  const legal = ruleListsOf(tune, model)[part];
  const helps = (value: string | number) =>
    Math.sign(bandDeltas(withinGrooves({ ...tune, [part]: value }, model), tune, model)[band]) ===
    (lean ? 1 : -1);
  return legal.length === 0 || legal.some((value) => value !== tune[part] && helps(value));
}

function remedyFor(band: Band, lean: boolean, tune: Tune, model: Model): Remedy {
  if (band === 'high') return lean ? 'largerMainJet' : 'smallerMainJet';
  if (band === 'low') {
    if (!hasLegalStep('idleJet', band, lean, tune, model)) return 'noneLegal';
    return lean ? 'largerIdleJet' : 'smallerIdleJet';
  }
  if (lean && tune.clip < groovesOf(tune.needle, model)) return 'richerClip';
  if (!lean && tune.clip > RANGES.clip.min) return 'leanerClip';
  if (!hasLegalStep('needle', band, lean, tune, model)) return 'noneLegal';
  return lean ? 'richerNeedle' : 'leanerNeedle';
}

export function remainingDifferences(deltas: PerBand, tune: Tune, model: Model): Remaining[] {
  return (['high', 'mid', 'low'] as const)
    .filter(
      (band) => deltas[band] < -WORTH_STATING[band].leanPct || deltas[band] > WORTH_STATING[band].richPct,
    )
    .map((band) => ({
      band,
      deltaPct: deltas[band],
      remedy: remedyFor(band, deltas[band] < 0, tune, model),
    }));
}
