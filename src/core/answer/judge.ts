import type { EngineFacts } from '../facts/paddock';
import { mixtureOf } from '../mixture/richness';
import { type LeanWarning, leanWarnings } from '../mixture/warnings';
import type { Model } from '../model';
import type { Basis } from '../records/basis';
import type { Tune } from '../records/tune';
import { standingOf } from './standing';

export type Judgement = {
  warnings: LeanWarning[];
  /** What the warnings compare with. */
  against: Basis;
  /** A standing lean mark bars this mixture. */
  markedLean: boolean;
  /** This jet or a larger one ran lean, in air that is not known. */
  leanWithoutAir: boolean;
};

/** How safe a tune is in an engine. It sees only the mixture, so where the tune came from cannot soften it. */
export function judge(tune: Tune, facts: EngineFacts, model: Model): Judgement {
  const { basis, barredUpTo, leanWithoutAir } = standingOf(facts, model);
  return {
    warnings: leanWarnings(tune, basis, model),
    against: basis,
    markedLean: mixtureOf(tune, model.law) <= barredUpTo,
    leanWithoutAir: tune.mainJet <= (leanWithoutAir?.level ?? 0),
  };
}

/** The gravest thing that a judgement holds, for where there is room for only one. A note counts as nothing. */
export function alarmOf(judgement: Judgement | null | undefined) {
  const warns = (wanted: LeanWarning['level']) => judgement?.warnings.some(({ level }) => level === wanted);
  if (warns('danger')) return 'danger';
  if (judgement?.markedLean) return 'markedLean';
  if (warns('caution')) return 'caution';
  return judgement?.leanWithoutAir ? 'leanWithoutAir' : null;
}

export type Alarm = NonNullable<ReturnType<typeof alarmOf>>;

export const isWarnedOf = (judgement: Judgement) => alarmOf(judgement) !== null;
