import { useShallow } from 'zustand/react/shallow';
import type { Trusted } from '../core/recommend/source';
import type { Known } from '../core/recommend/standing';
import { unlessExample } from '../core/records/exampleId';
import { type Store, useStore } from './store';

type KartId = string | null | undefined;

/** The part of the store that advice reads. */
export type Team = Pick<Store, 'karts' | 'knownGood' | 'runHistories' | 'reference' | 'referenceFitting'>;

const NO_RUNS: Known['runs'] = [];

/** What advice for a setup of this kart, or of none, may rest on. */
function trustedOf({ reference, karts, knownGood }: Team, kartId: KartId): Trusted {
  const kart = karts.find(({ id }) => id === kartId);
  return {
    reference: unlessExample(reference),
    kart,
    knownGood: knownGood.find(({ id }) => id === kart?.knownGoodSetupId),
  };
}

/** That, with the kart's runs and what a board with no karts has fitted. */
export function knownOf(team: Team, kartId: KartId): Known {
  const { karts, reference, referenceFitting: fitting, runHistories } = team;
  return {
    ...trustedOf(team, kartId),
    runs: (kartId && runHistories.get(kartId)) || NO_RUNS,
    inReference: karts.length === 0 && fitting && fitting.setupId === reference?.id ? fitting.tune : null,
  };
}

export const useTrusted = (kartId: KartId) => useStore(useShallow((store) => trustedOf(store, kartId)));

export const useKnown = (kartId: KartId) => useStore(useShallow((store) => knownOf(store, kartId)));

/** The kart whose known-good setup this is. */
export const useKartTrusting = (setupId: string) =>
  useStore(({ karts }) => karts.find(({ knownGoodSetupId }) => knownGoodSetupId === setupId));
