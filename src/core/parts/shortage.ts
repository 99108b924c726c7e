import { answerJet, type Question } from '../answer/answer';
import { type JetOption, offIdealPct } from '../answer/mainJet';
import type { EngineFacts } from '../facts/paddock';
import type { Model } from '../model';
import { FAMILIES, type Family } from '../records/tune';
import { availableMainJets } from './choices';

/** A size that more karts need than there is. */
export type Shortage = {
  family: Family;
  jet: number;
  have: number;
  needed: number;
  /** Who goes without, each with the next richer jet that is free. Null where there is none. */
  without: { facts: EngineFacts; instead: JetOption | null }[];
};

type Claim = { facts: EngineFacts; jet: number; ideal: number; fitted: boolean };

/** A jet stays in the kart that has it. The rest go to those that a richer one would suit least. */
const firstServed = (a: Claim, b: Claim) => Number(b.fitted) - Number(a.fitted) || a.ideal - b.ideal;

function shortagesIn(family: Family, claims: readonly Claim[], model: Model): Shortage[] {
  const counts = [...model.jetCounts[family]].sort(([a], [b]) => a - b);
  const claimsOn = (size: number) => claims.filter(({ jet }) => jet === size);
  const spare = new Map(counts.map(([jet, have]) => [jet, have - claimsOn(jet).length]));
  const spareOf = (jet: number) => spare.get(jet) ?? Infinity;

  function takeRicher({ facts, jet: wanted, ideal }: Claim): JetOption | null {
    const jet = availableMainJets(facts.type, model).find((size) => size > wanted && spareOf(size) > 0);
    if (jet === undefined) return null;
    spare.set(jet, spareOf(jet) - 1);
    return { jet, deltaPct: offIdealPct(jet, ideal) };
  }

  return counts.flatMap(([jet, have]) => {
    const queue = claimsOn(jet).sort(firstServed);
    const without = queue.slice(have).map((claim) => ({ facts: claim.facts, instead: takeRicher(claim) }));
    return without.length > 0 ? { family, jet, have, needed: queue.length, without } : [];
  });
}

/** The sizes that run out when all of these karts go out in the same air. A size that nobody has counted never does. */
export function shortagesOf(entrants: readonly EngineFacts[], question: Question, model: Model): Shortage[] {
  return FAMILIES.filter((family) => model.jetCounts[family].size > 0).flatMap((family) => {
    const claims = entrants
      .filter(({ type }) => model.presets[type.presetId].family === family)
      .flatMap((facts) => {
        const { jet, need, leave } = answerJet(facts, question, model);
        return jet === null ? [] : { facts, jet, ideal: need.ideal, fitted: leave };
      });
    return shortagesIn(family, claims, model);
  });
}
