import { answerJet, type Question } from '../answer/answer';
import { type JetOption, offIdealPct } from '../answer/mainJet';
import { standingOf } from '../answer/standing';
import type { EngineFacts } from '../facts/paddock';
import type { Model } from '../model';
import { FAMILIES, type Family, type Jetting } from '../records/tune';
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

type Claim = { facts: EngineFacts; jet: number; ideal: number; fittedJet: number | null };

const isFitted = ({ jet, fittedJet }: Claim) => jet === fittedJet;

/** A jet stays in the kart that has it. The rest go to those that a richer one would suit least. */
const firstServed = (a: Claim, b: Claim) => Number(isFitted(b)) - Number(isFitted(a)) || a.ideal - b.ideal;

/** `keeping` have nothing to put in, so the jets that are in them are free for no other kart. */
function shortagesIn(
  family: Family,
  claims: readonly Claim[],
  model: Model,
  keeping: readonly Claim[] = [],
): Shortage[] {
  const sizes = [...model.jetCounts[family]]
    .sort(([a], [b]) => a - b)
    .map(([jet, have]) => {
      const kept = keeping.filter(({ fittedJet }) => fittedJet === jet).length;
      const queue = claims.filter((claim) => claim.jet === jet).sort(firstServed);
      return { jet, have, needed: kept + queue.length, unserved: queue.slice(Math.max(0, have - kept)) };
    });
  const spare = new Map(sizes.map(({ jet, have, needed }) => [jet, have - needed]));
  const spareOf = (jet: number) => spare.get(jet) ?? Infinity;
  const stranded: Claim[] = [];

  function richerFor(claim: Claim): number | undefined {
    const { facts, jet: wanted, fittedJet } = claim;
    if (fittedJet !== null && keeping.includes(claim)) return fittedJet > wanted ? fittedJet : undefined;
    const jet = availableMainJets(facts.type, model).find((size) => size > wanted && spareOf(size) > 0);
    if (jet !== undefined) spare.set(jet, spareOf(jet) - 1);
    else if (fittedJet !== null && !isFitted(claim)) stranded.push(claim);
    return jet;
  }

  const shortages = sizes.flatMap(({ unserved, ...size }) => {
    const without = unserved.map((claim) => {
      const jet = richerFor(claim);
      const instead = jet === undefined ? null : { jet, deltaPct: offIdealPct(jet, claim.ideal) };
      return { facts: claim.facts, instead };
    });
    return without.length > 0 ? { family, ...size, without } : [];
  });
  return stranded.length > 0 ? shortagesIn(family, claims, model, [...keeping, ...stranded]) : shortages;
}

/**
 * The sizes that run out when all of these karts go out in the same air. A size that nobody has counted never does.
 * `planned` are the parts to take as fitted, for a plan that looks past a change.
 */
export function shortagesOf(
  entrants: readonly EngineFacts[],
  question: Question,
  model: Model,
  planned?: ReadonlyMap<EngineFacts, Jetting>,
): Shortage[] {
  return FAMILIES.filter((family) => model.jetCounts[family].size > 0).flatMap((family) => {
    const claims = entrants
      .filter(({ type }) => model.presets[type.presetId].family === family)
      .flatMap((facts) => {
        const fitted = planned?.get(facts);
        const { jet, need } = answerJet(facts, { ...question, fitted }, model);
        const fittedJet = (fitted ?? standingOf(facts, model).fitted)?.mainJet ?? null;
        return jet === null ? [] : { facts, jet, ideal: need.ideal, fittedJet };
      });
    return shortagesIn(family, claims, model);
  });
}

/** For each kart that goes without: the size that it lacks, and the question's `jetInstead`. */
export const whoLacks = (shortages: readonly Shortage[]) =>
  new Map(
    shortages.flatMap(({ jet, without }) =>
      without.map(({ facts, instead }) => [facts, { lacks: jet, jetInstead: instead?.jet ?? null }] as const),
    ),
  );

export const goingWithout = (entrants: readonly EngineFacts[], question: Question | null, model: Model) =>
  whoLacks(question ? shortagesOf(entrants, question, model) : []);
