import { standingOf } from '../answer/standing';
import type { EngineFacts } from '../facts/paddock';
import type { Model } from '../model';
import { fuelOf, isSameFuel, isSameJetting, jettingOf } from '../records/pick';
import type { Proof } from '../records/proof';
import type { FuelMix, Jetting, Tune } from '../records/tune';

/** A proof that was made of what is fitted, with no run since: a slip in the one is a slip in both. */
function untriedProof(facts: EngineFacts, model: Model): Proof | null {
  const { proof, fitted } = standingOf(facts, model);
  if (proof?.kind !== 'knownGood' || proof.setupId !== null) return null;
  const hasRun = facts.runs.some(({ entered }) => entered > proof.entered);
  return fitted && isSameJetting(fitted, proof) && !hasRun ? proof : null;
}

export type RetypedProof = Tune & Pick<Proof, 'id'>;

/** That proof as it would be had these parts and this fuel been typed. Null with none, or where it would be the same. */
export function proofIfMistyped(
  facts: EngineFacts,
  parts: Jetting,
  fuel: FuelMix,
  model: Model,
): RetypedProof | null {
  const proof = untriedProof(facts, model);
  if (!proof) return null;
  const otherFuel = facts.fuel !== null && isSameFuel(facts.fuel, proof) && !isSameFuel(fuel, proof);
  if (!otherFuel && isSameJetting(parts, proof)) return null;
  return { ...proof, ...jettingOf(parts), ...fuelOf(otherFuel ? fuel : proof) };
}
