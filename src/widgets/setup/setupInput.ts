import type { Advice } from '../../core/answer/answer';
import { isSameType } from '../../core/records/pick';
import type { Tune } from '../../core/records/tune';
import type { SetupDraft } from '../../core/setupDraft';
import type { SetupInput } from '../../state/setups/setups';

/** What to store for a draft: its own values, or the advice that the user accepted in their place. */
export function setupInput(draft: SetupDraft, chosen: Tune | Advice): SetupInput {
  const { name, kartId, lapTimeS, maxSpeedKmh, trackName, lengthM } = draft;
  const { tune, origin } = 'tune' in chosen ? chosen : { tune: chosen, origin: draft.origin };
  return {
    ...tune,
    ...(origin && { origin, source: 'recommended' }),
    name,
    kartId: isSameType(tune, draft) ? kartId : null,
    lapTimeS,
    maxSpeedKmh,
    track: { name: trackName, lengthM },
  };
}
