import { useMemo } from 'react';
import type { Trusted } from '../core/recommend/source';
import { useSetup } from './queries';
import { useStore } from './store';

/** What advice for a setup of this kart, or of none, may rest on. Null until the known-good setup is read. */
export function useTrusted(kartId: string | null | undefined): Trusted | null {
  const reference = useStore((state) => state.reference);
  const kart = useStore((state) => state.karts.find(({ id }) => id === kartId));
  const knownGood = useSetup(kart?.knownGoodSetupId ?? null).data;
  const waiting = Boolean(kart?.knownGoodSetupId) && knownGood === undefined;
  return useMemo(
    () => (waiting ? null : { reference, kart, knownGood }),
    [waiting, reference, kart, knownGood],
  );
}
