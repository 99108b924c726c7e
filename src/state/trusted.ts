import { useMemo } from 'react';
import type { Trusted } from '../core/recommend/source';
import type { Known } from '../core/recommend/standing';
import { unlessExample } from '../core/records/exampleId';
import { useSetup } from './queries';
import { useAdviceRuns } from './runs';
import { type Store, useStore } from './store';

export const fittedForReference = ({ karts, reference, referenceFitting: fitting }: Store) =>
  karts.length === 0 && fitting && fitting.setupId === reference?.id ? fitting.tune : null;

/** What advice for a setup of this kart, or of none, may rest on. Null until the known-good setup is read. */
export function useTrusted(kartId: string | null | undefined): Trusted | null {
  const reference = useStore((state) => unlessExample(state.reference));
  const kart = useStore((state) => state.karts.find(({ id }) => id === kartId));
  const knownGood = useSetup(kart?.knownGoodSetupId ?? null).data;
  const waiting = Boolean(kart?.knownGoodSetupId) && knownGood === undefined;
  return useMemo(
    () => (waiting ? null : { reference, kart, knownGood }),
    [waiting, reference, kart, knownGood],
  );
}

/** That, and the kart's runs. Null until all of it is read. */
export function useKnown(kartId: string | null | undefined): Known | null {
  const trusted = useTrusted(kartId);
  const inReference = useStore(fittedForReference);
  const runs = useAdviceRuns(trusted?.kart?.id);
  return useMemo(() => {
    if (!trusted || (trusted.kart && !runs)) return null;
    return { ...trusted, runs: runs ?? [], inReference };
  }, [trusted, runs, inReference]);
}
