import { useMemo } from 'react';
import type { Request } from '../../core/answer/answer';
import { engineRequest, setupRequest } from '../../core/recommend/standing';
import type { RouteParams } from '../../core/routes';
import { useModel } from '../../state/answers/model';
import { useSetup } from '../../state/setups/queries';
import { useStore } from '../../state/store';
import { useKnown } from '../../state/trusted';

/** Whose chart it is, and the request for its own air. */
export type Subject = { name: string; request: Request };

/** Undefined while loading, and null when there is no such setup or kart. */
export function useChartSubject({ setupId, kartId }: RouteParams['jetChart']): Subject | null | undefined {
  const model = useModel();
  const referenceId = useStore((state) => state.reference?.id);
  const setup = useSetup(setupId ?? (kartId ? null : referenceId)).data;
  const known = useKnown(kartId ?? setup?.kartId);

  return useMemo(() => {
    if (setup === undefined) return undefined;
    if (setup) return { name: setup.name, request: setupRequest(setup, known, model) };
    return known.kart ? { name: known.kart.name, request: engineRequest(known.kart, known, model) } : null;
  }, [setup, known, model]);
}
