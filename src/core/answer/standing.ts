import { type EngineFacts, nameOf } from '../facts/paddock';
import { type Estimate, RIGHT_WITHIN } from '../learning/estimate';
import { BARRED_SHARE } from '../learning/leanMarks';
import { type Lessons, lessonsOf } from '../learning/lessons';
import { remembered } from '../mixture/remembered';
import { conditionsOf, jetFor, mixtureOf } from '../mixture/richness';
import { baselineTune, type Model } from '../model';
import type { Basis } from '../records/basis';
import { EQUIPMENT, type Equipment, isAnotherPiece } from '../records/engine';
import type { Fitting } from '../records/fitting';
import { isSameJetting, isSameType, tuneOf } from '../records/pick';
import type { Proof } from '../records/proof';
import type { EngineType, Law, Tune } from '../records/tune';

export type PassedOver = 'noReference' | 'otherEngine' | 'otherCarburetor' | 'otherRestrictor';

type Footing = {
  /** The proof that counts. Null leaves the baseline. */
  proof: Proof | null;
  /** Its mixture, which answers start from and everything is judged against. */
  basis: Basis;
  /** The runs now point richer than the accepted estimate, and the basis has followed them. */
  followsRuns: boolean;
};

/** What an engine's facts amount to, whatever the air. */
export type Standing = Lessons &
  Footing & {
    /** Why the reference does not serve. Set only with a baseline. */
    passedOver: PassedOver | null;
    /** Null where what is in the carburetor is unknown. */
    fitted: Fitting | null;
    /** The lean mark bars this mixture and all below it. Zero without one. */
    barredUpTo: number;
    changedSinceProof: (keyof Equipment)[];
  };

export const withMixture = (tune: Tune, mixture: number, law: Law): Tune => ({
  ...tune,
  mainJet: jetFor(mixture, conditionsOf(tune), law),
});

function footingOn(
  proofs: readonly Proof[],
  facts: EngineFacts,
  estimate: Estimate | null,
  model: Model,
): Footing {
  const { law } = model;
  const proof = proofs[0] ?? null;
  const basis: Basis = {
    kind: proof?.kind ?? 'baseline',
    name: proof?.kind === 'estimate' ? nameOf(facts) : (proof?.name ?? ''),
    tune: proof ? tuneOf(proof) : baselineTune(facts.type, model),
    edits: [],
  };
  const own = { proof, basis, followsRuns: false };
  if (proof?.kind !== 'estimate') return own;
  const accepted = mixtureOf(proof, law);
  if (!estimate) {
    const before = footingOn(proofs.slice(1), facts, null, model);
    return mixtureOf(before.basis.tune, law) > accepted ? before : own;
  }
  if (estimate.mixture <= accepted * (1 + RIGHT_WITHIN)) return own;
  return {
    proof,
    basis: { ...basis, tune: withMixture(basis.tune, estimate.mixture, law) },
    followsRuns: true,
  };
}

function whyPassedOver(type: EngineType, reference: EngineType | null): PassedOver {
  if (!reference) return 'noReference';
  if (reference.presetId !== type.presetId) return 'otherEngine';
  return reference.evo === type.evo ? 'otherRestrictor' : 'otherCarburetor';
}

function fittedIn({ type, fittings }: EngineFacts): Fitting | null {
  const [fitting] = fittings;
  return fitting && fittings.every((other) => isSameType(other, type) && isSameJetting(other, fitting))
    ? fitting
    : null;
}

function changedSince(proof: Proof | null, { engine }: EngineFacts) {
  if (!proof || !engine) return [];
  return EQUIPMENT.filter((piece) =>
    proof.engineId === null
      ? (engine.replaced[piece] ?? '') > proof.entered
      : isAnotherPiece(proof.equipment[piece], engine[piece]),
  );
}

export const standingOf = remembered((facts: EngineFacts, model): Standing => {
  const { type, proofs, reference } = facts;
  const lessons = lessonsOf(facts, model.law);
  const matching = [...proofs, ...(reference ? [reference] : [])].filter((proof) => isSameType(proof, type));
  const footing = footingOn(matching, facts, lessons.estimate, model);
  return {
    ...lessons,
    ...footing,
    passedOver: footing.proof ? null : whyPassedOver(type, reference),
    fitted: fittedIn(facts),
    barredUpTo: (lessons.leanMark?.level ?? 0) * (1 + BARRED_SHARE),
    changedSinceProof: changedSince(footing.proof, facts),
  };
});
