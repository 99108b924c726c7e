import { bandDeltas } from '../mixture/curve';
import { groovesOf, unknownParts } from '../mixture/needle';
import { remembered } from '../mixture/remembered';
import type { Model } from '../model';
import { isAvailable, offeredParts } from '../parts/choices';
import { isLegal, RULED_PARTS, type RuledPart, ruleListsOf } from '../parts/legality';
import type { Tune } from '../records/tune';

/** A lean miss counts this many times a rich one: where the model must guess, it guesses rich. */
const LEAN_PENALTY = 2;
/** A part of unknown dimensions is taken only when no known one is offered. */
const UNKNOWN_PENALTY = 1000;

export type Replacement = {
  part: RuledPart;
  reason: 'illegal' | 'unavailable';
  from: string | number;
  to: string | number;
  /** True when nothing legal is at hand, so `to` is a part to get. */
  missing: boolean;
};

function objectionTo(tune: Tune, part: RuledPart, model: Model): Replacement['reason'] | null {
  if (!isLegal(tune, part, tune[part], model)) return 'illegal';
  return isAvailable(tune, part, tune[part], model) ? null : 'unavailable';
}

export function withinGrooves(tune: Tune, model: Model): Tune {
  return { ...tune, clip: Math.min(tune.clip, groovesOf(tune.needle, model)) };
}

function mismatch(candidate: Tune, basis: Tune, model: Model): number {
  const { low, mid } = bandDeltas(candidate, basis, model);
  const cost = (delta: number) => (delta < 0 ? -delta * LEAN_PENALTY : delta);
  return cost(low) + cost(mid) + UNKNOWN_PENALTY * unknownParts(candidate, model).length;
}

/** The basis with each illegal or unavailable part swapped for the one that runs most like it. */
export const withUsableParts = remembered((basis: Tune, model): Tune => {
  let tune = basis;
  for (const part of RULED_PARTS) {
    const objection = objectionTo(tune, part, model);
    if (!objection) continue;
    const offered = offeredParts(tune, model)[part];
    const values =
      offered.length > 0 || objection === 'unavailable' ? offered : ruleListsOf(tune, model)[part];
    const ranked = values
      .map((value) => withinGrooves({ ...tune, [part]: value }, model))
      .map((candidate) => ({ candidate, cost: mismatch(candidate, basis, model) }))
      .sort((a, b) => a.cost - b.cost);
    tune = ranked[0]?.candidate ?? tune;
  }
  return tune;
});

export function replacementsBetween(wanted: Tune, given: Tune, model: Model): Replacement[] {
  return RULED_PARTS.flatMap((part) => {
    const reason = objectionTo(wanted, part, model);
    if (!reason) return [];
    const missing = offeredParts(given, model)[part].length === 0;
    return [{ part, reason, from: wanted[part], to: given[part], missing }];
  });
}
