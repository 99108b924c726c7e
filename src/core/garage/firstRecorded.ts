import { standingOf } from '../answer/standing';
import type { EngineFacts } from '../facts/paddock';
import type { Model } from '../model';
import { EQUIPMENT, type Equipment } from '../records/engine';

/** The pieces that get their first record only after the proof, so that only the user knows whether it was made with them. */
export function firstRecorded(facts: EngineFacts, typed: Equipment, model: Model): (keyof Equipment)[] {
  const { engine } = facts;
  const { proof, changedSinceProof } = standingOf(facts, model);
  if (!proof || !engine) return [];
  return EQUIPMENT.filter(
    (piece) =>
      typed[piece].trim() &&
      !engine[piece].trim() &&
      !proof.equipment[piece].trim() &&
      !changedSinceProof.includes(piece),
  );
}
