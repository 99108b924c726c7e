import { useMemo } from 'react';
import { create } from 'zustand';
import { services } from '../services';
import { useStore } from '../store';
import { type SetupFilter, useEnginesInUse } from './queries';

type ListFilter = Required<Pick<SetupFilter, 'search' | 'kartId' | 'presetId' | 'trackId'>>;

export const NO_FILTER: ListFilter = { search: '', kartId: null, presetId: null, trackId: null };

/** Outside the screen, so that it is still there after a look at one of the results. */
const useChosen = create<ListFilter>(() => NO_FILTER);

export const setFilter = (change: Partial<ListFilter>) => useChosen.setState(change);

export const clearFilter = () => useChosen.setState(NO_FILTER, true);

/** Simulation's filter, without whatever has gone since it was chosen. */
export function useListFilter(): ListFilter {
  const { search, ...chosen } = useChosen();
  const kartId = useStore(({ karts }) => karts.find(({ id }) => id === chosen.kartId)?.id ?? null);
  const trackId = useStore(({ tracks }) => tracks.find(({ id }) => id === chosen.trackId)?.id ?? null);
  const presetId = useEnginesInUse().data?.find((id) => id === chosen.presetId) ?? null;
  return useMemo(() => ({ search, kartId, trackId, presetId }), [search, kartId, trackId, presetId]);
}

export const isFiltering = ({ search, kartId, presetId, trackId }: ListFilter) =>
  Boolean(search.trim() || kartId || presetId || trackId);

/** Where saving a setup leads: to a list in which nothing hides it. */
export function showAllSetups(): void {
  clearFilter();
  services().navigator.open('simulation', {});
}
