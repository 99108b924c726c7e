import type { Model } from '../model';
import type { Basis } from '../records/basis';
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

/** From full throttle down. */
export function leanWarnings(tune: Tune, against: Pick<Basis, 'kind' | 'tune'>, model: Model): LeanWarning[] {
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

/** Orders sets of warnings. No mixture is 100% lean, so a danger outranks any caution. */
export const gravityOf = (warnings: readonly LeanWarning[]): number =>
  Math.max(
    0,
    ...warnings.map(({ level, leanPct }) => ({ note: 0, caution: leanPct, danger: 100 + leanPct })[level]),
  );
