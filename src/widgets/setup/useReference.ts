import { useMemo } from 'react';
import { tuneOf } from '../../core/records/pick';
import type { Setup } from '../../core/records/setup';
import { useStore } from '../../state/store';

/** The reference as it was proven. Others are compared with that, whatever is being tried on its worksheet. */
export function useReference(): Setup | null {
  const setup = useStore(({ reference }) => reference);
  const proof = useStore(({ paddock }) => paddock.reference);
  return useMemo(
    () => setup && proof && { ...setup, ...tuneOf(proof), fuelId: proof.fuelId },
    [setup, proof],
  );
}
