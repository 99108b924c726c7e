import { mixtureOf } from '../mixture/richness';
import { fuelOf, tuneOf } from '../records/pick';
import { isRealAir } from '../records/reading';
import type { Law, Tune } from '../records/tune';
import { type Standing, withMixture } from './standing';

const MAX_LEAN_STEP = 0.035;
/** A tenth of a jet size or less, which is not worth a tap. */
const SAME_SHARE = 0.001;

/** The mixture that accepting the estimate would prove. Null with no estimate, or with that one accepted already. */
export function mixtureOnOffer(
  { estimate, lastDryRun, basis, followsRuns }: Standing,
  law: Law,
): number | null {
  if (!estimate || !lastDryRun) return null;
  const present = mixtureOf(basis.tune, law);
  const offer = Math.max(estimate.mixture, Math.min(present, lastDryRun.mixture * (1 - MAX_LEAN_STEP)));
  const accepted = basis.kind === 'estimate' && !followsRuns && Math.abs(offer / present - 1) < SAME_SHARE;
  return accepted ? null : offer;
}

/** Verdicts settle the main jet alone, so the other parts stay the proof's where there is one in real air. */
export function estimateAsTune({ proof }: Standing, lastRun: Tune, mixture: number, law: Law): Tune {
  const parts = proof && isRealAir(proof.weather) ? proof : lastRun;
  return withMixture({ ...tuneOf(parts), ...fuelOf(lastRun) }, mixture, law);
}
