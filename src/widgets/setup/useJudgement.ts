import { useMemo } from 'react';
import { judge } from '../../core/answer/judge';
import type { Tune } from '../../core/records/tune';
import { useFactsFor } from '../../state/answers/facts';
import { useModel } from '../../state/answers/model';

export function useJudgement(setup: Tune & { kartId?: string | null }) {
  const model = useModel();
  const facts = useFactsFor(setup);
  return useMemo(() => judge(setup, facts, model), [setup, facts, model]);
}
