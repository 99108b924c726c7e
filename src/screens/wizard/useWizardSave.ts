import { useState } from 'react';
import type { Advice } from '../../core/answer/answer';
import type { Move } from '../../core/answer/moves';
import { isSameJetting } from '../../core/records/pick';
import type { Setup } from '../../core/records/setup';
import { isSameTune, proofsOf } from '../../core/setupProofs';
import {
  createSetup,
  previewSetupEdit,
  type SaveOptions,
  type SetupInput,
  updateSetup,
} from '../../state/setups/setups';
import { useStore } from '../../state/store';
import { useCanBeTodaysAir } from '../../widgets/setup/SetupAir';
import { setupInput } from '../../widgets/setup/setupInput';
import type { DraftForm } from '../../widgets/setup/useSetupDraft';
import { useBusy } from '../../widgets/useBusy';

/** Whether a setup's proof follows an edit. `moves` is what following would do. */
export type ProofQuestion = { moves: Move[]; onAnswer: (proofFollows: boolean) => void; onClose: () => void };

/** The two ways to finish the wizard: with the form's own parts, or with the advice. */
export function useWizardSave(form: DraftForm, saved: Setup | null, onSaved: () => void) {
  const { draft, tune } = form;
  const { asReference, asKnownGood } = draft;
  const paddock = useStore((state) => state.paddock);
  const proofs = saved ? proofsOf(saved.id, paddock) : [];
  const asTodaysAir = useCanBeTodaysAir(form) && draft.asTodaysAir;
  const ticked = { fromDraft: true, asReference, asKnownGood, asTodaysAir };
  const [busy, run] = useBusy();
  const [proofQuestion, setProofQuestion] = useState<ProofQuestion | null>(null);

  /** Advice has never been run, so it does not take the place of a setup that has been proven. */
  const replacedBy = ({ advised }: SetupInput) => (advised && proofs.length > 0 ? null : saved);

  async function store(input: SetupInput, options: SaveOptions) {
    const replaced = replacedBy(input);
    const stored = replaced
      ? await updateSetup(replaced.id, input, options)
      : await createSetup({ ...input, parentId: saved?.id ?? null }, options);
    if (stored) onSaved();
  }

  async function save(input: SetupInput, options: SaveOptions = ticked) {
    const edited = replacedBy(input);
    const leavesProof =
      edited && !isSameTune(input, edited) && proofs.some((proof) => isSameTune(proof, edited));
    if (!leavesProof) return store(input, options);
    const effect = await previewSetupEdit(edited.id, input, { ...options, proofFollows: true });
    if (!effect) return;
    setProofQuestion({
      moves: effect.moves,
      onAnswer: (proofFollows) => run(() => store(input, { ...options, proofFollows })),
      onClose: () => setProofQuestion(null),
    });
  }

  /** Parts that are said to have run right are saved as proven, and advice that differs is saved beside them. */
  function accept(advice: Advice) {
    const advised = setupInput(form, advice);
    if (!tune || !(asReference || asKnownGood)) return save(advised);
    return save(setupInput(form, tune), {
      ...ticked,
      beside: isSameJetting(tune, advice.jetting) ? undefined : advised,
    });
  }

  return {
    busy,
    proofQuestion,
    saveOwn: () => tune && run(() => save(setupInput(form, tune))),
    saveAdvice: (advice: Advice) => run(() => accept(advice)),
  };
}
