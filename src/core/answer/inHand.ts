import type { EngineFacts } from '../facts/paddock';
import type { Advised, Basis } from '../records/basis';
import { isSameType, tuneOf } from '../records/pick';
import type { Setup } from '../records/setup';
import { JETTING_FIELDS, type Tune } from '../records/tune';

/** A saved setup, or one being edited. A new one has no id yet. */
export type SetupInHand = Tune & Pick<Setup, 'name' | 'advised'> & { id?: string };

function withEdits({ basis, jetting }: Advised, tune: Tune): Basis {
  const parts = JETTING_FIELDS.filter((part) => tune[part] !== jetting[part]);
  const earlier = basis.edits.map((edit) => ({
    ...edit,
    parts: edit.parts.filter((part) => !parts.includes(part)),
  }));
  return { ...basis, edits: [...earlier, { parts, tune }].filter((edit) => edit.parts.length > 0) };
}

/** Advice is rounded to real parts, so until it has been proven it is adapted from what it started from. */
export function basisOfSetup(setup: SetupInHand, { proofs, reference }: EngineFacts): Basis {
  const { advised, id, name } = setup;
  const proven = [reference, ...proofs].some((proof) => proof && proof.setupId === id);
  return advised && !proven && isSameType(advised.basis.tune, setup)
    ? withEdits(advised, tuneOf(setup))
    : { kind: 'setup', name, tune: tuneOf(setup), edits: [] };
}
