import { type Request, recommend } from '../../core/answer/answer';
import { engineRequest, setupRequest } from '../../core/recommend/standing';
import type { Setup } from '../../core/records/setup';
import { typeOf } from '../../core/setupDraft';
import { resolveFuel } from '../../core/tuneDraft';
import { useModel } from '../../state/answers/model';
import { useKnown } from '../../state/trusted';
import type { DraftForm } from '../setup/useSetupDraft';

/** The advice for a draft's engine, fuel and air: from the setup being adapted, or else the best source there is. */
export function useAdvice({ draft, weather, complete }: DraftForm, adapted: Setup | null) {
  const model = useModel();
  const known = useKnown(draft.kartId);
  const fuel = resolveFuel(draft);

  function requestFor(evo: boolean): Request | null {
    if (!fuel || !weather || !complete.engine) return null;
    const standing = adapted
      ? setupRequest(adapted, known, model)
      : engineRequest({ ...typeOf(draft), evo }, known, model);
    return { ...standing, weather, ...fuel };
  }

  function withCarburetor(evo: boolean) {
    const request = requestFor(evo);
    return request && recommend(request, model);
  }

  return { request: requestFor(draft.evo), recommendation: withCarburetor(draft.evo), withCarburetor };
}
