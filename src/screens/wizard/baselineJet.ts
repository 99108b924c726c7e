import { answer } from '../../core/answer/answer';
import { currentModel } from '../../state/answers/model';
import { withPartsAtHand } from '../../state/setups/newSetup';
import type { DraftForm } from '../../widgets/setup/useSetupDraft';

/**
 * How a form came by a baseline's main jet for a carburetor that nobody has named: as advice that was taken up to
 * edit, or as the value that it started with. Null where the jet is the user's own, or the carburetor is known.
 */
export function baselineJetIn({ draft, facts, tune }: DraftForm): 'advised' | 'untouched' | null {
  if (!tune) return null;
  const { confirmCarburetor, basis } = answer(facts, { weather: tune.weather }, currentModel());
  if (!confirmCarburetor) return null;
  if (draft.advised?.basis.kind === 'baseline') return 'advised';
  return !draft.setupId && tune.mainJet === withPartsAtHand(basis.tune).mainJet ? 'untouched' : null;
}
