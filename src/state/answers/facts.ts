import { useMemo } from 'react';
import { type EngineFacts, factsFor } from '../../core/facts/paddock';
import type { EngineType } from '../../core/records/tune';
import { useStore } from '../store';

/** What a setup, saved or not, is advised from and judged against. It keeps its identity until a fact changes. */
export function useFactsFor({
  presetId,
  evo,
  restrictor,
  kartId,
}: EngineType & { kartId?: string | null }): EngineFacts {
  const paddock = useStore((store) => store.paddock);
  return useMemo(
    () => factsFor(paddock, { presetId, evo, restrictor, kartId }),
    [paddock, presetId, evo, restrictor, kartId],
  );
}

export const useKartFacts = (kartId: string | null | undefined): EngineFacts | undefined =>
  useStore(({ paddock }) => paddock.karts.find(({ kart }) => kart?.id === kartId));
