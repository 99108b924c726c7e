import { useMemo } from 'react';
import { type EngineFacts, factsFor, nameOf } from '../../core/facts/paddock';
import type { Setup } from '../../core/records/setup';
import type { RouteParams } from '../../core/routes';
import { useSetup } from '../../state/setups/queries';
import { useStore } from '../../state/store';

/** Whose chart it is. */
export type Subject = { name: string; facts: EngineFacts; from: Setup | null };

/** Undefined while loading, and null when there is no such setup or kart. */
export function useChartSubject({ setupId, kartId }: RouteParams['jetChart']): Subject | null | undefined {
  const paddock = useStore((state) => state.paddock);
  const setup = useSetup(setupId).data;

  return useMemo(() => {
    // A setup's chart gives what Adapt gives: the best jet, whatever a kart has in it.
    if (setupId)
      return setup && { name: setup.name, facts: { ...factsFor(paddock, setup), fittings: [] }, from: setup };
    const facts = kartId
      ? paddock.karts.find(({ kart }) => kart?.id === kartId)
      : paddock.reference && factsFor(paddock, paddock.reference);
    return facts ? { name: nameOf(facts), facts, from: null } : null;
  }, [setupId, kartId, setup, paddock]);
}
