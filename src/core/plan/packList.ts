import { answerJet, type Question } from '../answer/answer';
import { jetToBuy, offIdealPct } from '../answer/mainJet';
import type { EngineFacts } from '../facts/paddock';
import type { Model } from '../model';
import { availableMainJets } from '../parts/choices';
import { type Shortage, shortagesOf } from '../parts/shortage';
import { FAMILIES, type Family } from '../records/tune';

/** A jet that runs richer than this leaves a gap in the box that is worth filling. */
const GAP_PCT = 3;

/** What to take from one brand's box. Sizes are smallest first. */
export type PackList = {
  family: Family;
  /** One of a size for each kart that may need it, as far as the box goes. A jet that is in a kart is counted. */
  pack: { jet: number; count: number }[];
  /** Sizes to get, as nothing at hand is safe or close in some of the air. */
  missing: number[];
  /** Each size that runs out, at its worst. */
  shortages: Shortage[];
};

const ascending = (sizes: Iterable<number>) => [...new Set(sizes)].sort((a, b) => a - b);

function callsOf(facts: EngineFacts, questions: readonly Question[], model: Model) {
  const box = availableMainJets(facts.type, model);
  const wanted = new Set<number>();
  const toBuy = new Set<number>();
  for (const question of questions) {
    const { jet, need, mainJet } = answerJet(facts, question, model);
    if (jet !== null) wanted.add(jet);
    // Once the fitted jet has come out, the best one is asked for in its place.
    if (jet !== null && box.includes(jet) && mainJet.chosen) wanted.add(mainJet.chosen.jet);
    const gap = jet === null || offIdealPct(jet, Math.max(need.ideal, need.barredUpTo)) > GAP_PCT;
    if (gap) toBuy.add(jetToBuy(need, box));
  }
  return {
    sizes: new Set(box.filter((jet) => wanted.has(jet))),
    missing: [...toBuy].filter((jet) => !box.includes(jet) && !wanted.has(jet)),
  };
}

const lackOf = ({ needed, have }: Shortage) => needed - have;

function listFor(
  family: Family,
  entrants: EngineFacts[],
  questions: readonly Question[],
  model: Model,
  planned: readonly Shortage[],
) {
  const calls = new Map(entrants.map((facts) => [facts, callsOf(facts, questions, model)]));
  const worst = new Map<number, Shortage>();
  const asFitted = questions.flatMap((question) => shortagesOf(entrants, question, model));
  for (const shortage of [...planned.filter((each) => each.family === family), ...asFitted]) {
    const known = worst.get(shortage.jet);
    if (!known || lackOf(shortage) > lackOf(known)) worst.set(shortage.jet, shortage);
    for (const { facts, instead } of shortage.without) if (instead) calls.get(facts)?.sizes.add(instead.jet);
  }
  const wanted = [...calls.values()].flatMap(({ sizes }) => [...sizes]);
  const countOf = (jet: number) =>
    Math.min(wanted.filter((size) => size === jet).length, model.jetCounts[family].get(jet) ?? Infinity);
  return {
    family,
    pack: ascending(wanted).map((jet) => ({ jet, count: countOf(jet) })),
    missing: ascending([...calls.values()].flatMap(({ missing }) => missing)),
    shortages: [...worst.values()].sort((a, b) => a.jet - b.jet),
  };
}

/**
 * Every main jet that these questions could call for. Each brand has its own box, and so its own list. A plan's own
 * shortages come first, so that its list names the karts that go without in the plan.
 */
export function packLists(
  entrants: readonly EngineFacts[],
  questions: readonly Question[],
  model: Model,
  planned: readonly Shortage[] = [],
): PackList[] {
  return FAMILIES.flatMap((family) => {
    const own = entrants.filter(({ type }) => model.presets[type.presetId].family === family);
    return own.length > 0 ? listFor(family, own, questions, model, planned) : [];
  });
}
