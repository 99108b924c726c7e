import { create } from 'zustand';
import type { SetupFilter } from '../../state/queries';

export type HomeFilter = Required<Pick<SetupFilter, 'search' | 'kartId' | 'engineId' | 'trackId'>>;

const NO_FILTER: HomeFilter = { search: '', kartId: null, engineId: null, trackId: null };

/** Outside the screen, so that it is still there after a look at one of the results. */
export const useHomeFilter = create<HomeFilter>(() => NO_FILTER);

export const isFiltering = ({ search, kartId, engineId, trackId }: HomeFilter) =>
  Boolean(search.trim() || kartId || engineId || trackId);

export const clearFilter = () => useHomeFilter.setState(NO_FILTER);
