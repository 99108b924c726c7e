import { namedPressureKind } from '../../core/airDraft/draft';
import type { Advice } from '../../core/answer/answer';
import { isSameType } from '../../core/records/pick';
import type { Tune } from '../../core/records/tune';
import type { SetupInput } from '../../state/setups/setups';
import type { DraftForm } from './useSetupDraft';

/** What to store for a form: its own values, or the advice that the user accepted in their place. */
export function setupInput(
  { draft, facts, track, trackName, lengthM }: DraftForm,
  chosen: Tune | Advice,
): SetupInput {
  const { name, lapTimeS, maxSpeedKmh } = draft;
  const { tune, advised } = 'tune' in chosen ? chosen : { tune: chosen, advised: draft.advised };
  // Advice and proofs rest on the facts of the kart that was meant, named or not.
  const kartId = advised || draft.asKnownGood ? (facts.kart?.id ?? null) : draft.kartId;
  return {
    ...tune,
    ...(advised && { advised }),
    name,
    kartId: isSameType(tune, draft) ? kartId : null,
    lapTimeS,
    maxSpeedKmh,
    track: { id: track?.id, name: trackName, lengthM, pressureKind: namedPressureKind(draft.air) },
  };
}
