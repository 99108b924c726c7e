import { create } from 'zustand';
import type { SetupFilter } from '../../state/setups/queries';

export type HomeFilter = Required<Pick<SetupFilter, 'search' | 'kartId' | 'presetId' | 'trackId'>>;

const NO_FILTER: HomeFilter = { search: '', kartId: null, presetId: null, trackId: null };

/** Outside the screen, so that it is still there after a look at one of the results. */
export const useHomeFilter = create<HomeFilter>(() => NO_FILTER);

export const isFiltering = ({ search, kartId, presetId, trackId }: HomeFilter) =>
  Boolean(search.trim() || kartId || presetId || trackId);

export const clearFilter = () => useHomeFilter.setState(NO_FILTER);
