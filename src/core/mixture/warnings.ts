import type { Model } from '../model';
import type { Snapshot } from '../records/origin';
import type { Band, Law, Tune } from '../records/tune';
import { bandDeltas } from './curve';

/** In % lean. These are judgement. */
const CAUTION_PCT = 3;
const DANGER_PCT = 6;
/** A baseline is rich on purpose, so against one the warnings begin at 12%. */
const BASELINE_ALLOWANCE_PCT = 9;

export type LeanWarning = {
  band: Band;
  /** A lean low band spoils the pick-up but does not seize the engine, so it only gets a note. */
  level: 'note' | 'caution' | 'danger';
  /** Positive. */
  leanPct: number;
  /** The law that found it. Under `classic`, which runs lean in thin air, `venturi` checks too. */
  law: Law;
};

/** From full throttle down. `against` comes from `warningSource`, or is a recommendation's snapshot. */
export function leanWarnings(
  tune: Tune,
  against: Pick<Snapshot, 'kind' | 'tune'>,
  model: Model,
): LeanWarning[] {
  const allowance = against.kind === 'baseline' ? BASELINE_ALLOWANCE_PCT : 0;
  const chosen = bandDeltas(tune, against.tune, model);
  const venturi =
    model.law === 'venturi' ? chosen : bandDeltas(tune, against.tune, { ...model, law: 'venturi' });

  return (['high', 'mid', 'low'] as const).flatMap((band): LeanWarning[] => {
    const leanPct = -Math.min(chosen[band], venturi[band]);
    if (leanPct <= allowance + CAUTION_PCT) return [];
    const level = leanPct > allowance + DANGER_PCT ? 'danger' : 'caution';
    const law = venturi[band] < chosen[band] ? 'venturi' : model.law;
    return [{ band, level: band === 'low' ? 'note' : level, leanPct, law }];
  });
}

/** Of several mixtures to compare with, the one that finds the tune most dangerously lean, or else the first. */
export function strictest(tune: Tune, first: Snapshot, others: readonly Snapshot[], model: Model): Snapshot {
  // No mixture is 100% lean, so a danger outranks any caution.
  const weigh = ({ level, leanPct }: LeanWarning) =>
    ({ note: 0, caution: leanPct, danger: 100 + leanPct })[level];
  const gravity = (against: Snapshot) => Math.max(0, ...leanWarnings(tune, against, model).map(weigh));
  return others.reduce((worst, other) => (gravity(other) > gravity(worst) ? other : worst), first);
}
