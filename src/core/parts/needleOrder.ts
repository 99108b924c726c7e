import { mixtureCurve } from '../mixture/curve';
import { unknownParts } from '../mixture/needle';
import { percentOf } from '../mixture/richness';
import { baselineTune, type Model } from '../model';
import type { EngineType, Tune } from '../records/tune';

const HALF_THROTTLE_PCT = 50;

/** How much richer than the standard needle one runs at half throttle, in %. Null where its dimensions are not known. */
export type NeedleEffect = { needle: string; deltaPct: number | null };

/** From lean to rich, each on the baseline's clip. Needles of unknown dimensions come last. */
export function needlesLeanToRich(
  needles: readonly string[],
  type: EngineType,
  model: Model,
): NeedleEffect[] {
  const standard = baselineTune(type, model);
  const atHalf = (tune: Tune) =>
    mixtureCurve(tune, model).find(({ throttlePct }) => throttlePct === HALF_THROTTLE_PCT)?.richness ??
    Number.NaN;
  const isKnown = (needle: string) => unknownParts({ ...standard, needle }, model).length === 0;
  return [
    ...needles
      .filter(isKnown)
      .map((needle) => ({ needle, deltaPct: percentOf(atHalf({ ...standard, needle }) / atHalf(standard)) }))
      .sort((a, b) => a.deltaPct - b.deltaPct),
    ...needles.filter((needle) => !isKnown(needle)).map((needle) => ({ needle, deltaPct: null })),
  ];
}
