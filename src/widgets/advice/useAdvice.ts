import { type Request, recommend } from '../../core/recommend/recommend';
import { adaptSource, chooseSource } from '../../core/recommend/source';
import type { Setup } from '../../core/records/setup';
import { engineOf } from '../../core/setupDraft';
import { resolveFuel } from '../../core/tuneDraft';
import { useModel } from '../../state/model';
import { useMinRichness } from '../../state/runs';
import { useTrusted } from '../../state/trusted';
import type { DraftForm } from '../setup/useSetupDraft';

/** The advice for a draft's engine, fuel and air: from the setup being adapted, or else the best source there is. */
export function useAdvice({ draft, weather, complete }: DraftForm, adapted: Setup | null) {
  const model = useModel();
  const trusted = useTrusted(draft.kartId);
  const minRichness = useMinRichness(trusted?.kart);
  const fuel = resolveFuel(draft);

  function requestFor(evo: boolean): Request | null {
    if (!trusted || minRichness === undefined || !fuel || !weather || !complete.engine) return null;
    const source = adapted
      ? adaptSource(adapted, trusted)
      : chooseSource({ ...engineOf(draft), evo }, trusted, model);
    return { source, weather, ...fuel, minRichness: evo === draft.evo ? minRichness : null };
  }

  function withCarburetor(evo: boolean) {
    const request = requestFor(evo);
    return request && recommend(request, model);
  }

  return { request: requestFor(draft.evo), recommendation: withCarburetor(draft.evo), withCarburetor };
}
