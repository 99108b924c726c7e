import { useMemo } from 'react';
import { leanWarnings } from '../../core/mixture/warnings';
import { type SourceSetup, warningSource } from '../../core/recommend/source';
import { useModel } from '../../state/answers/model';
import { useTrusted } from '../../state/trusted';

/** A setup's lean warnings and what they compare it with. */
export function useLeanWarnings(setup: (SourceSetup & { kartId: string | null }) | null) {
  const model = useModel();
  const trusted = useTrusted(setup?.kartId);
  return useMemo(() => {
    if (!setup) return null;
    const against = warningSource(setup, trusted, model);
    return { against, warnings: leanWarnings(setup, against, model) };
  }, [setup, trusted, model]);
}
