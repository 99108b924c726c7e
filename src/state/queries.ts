import {
  type InfiniteData,
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  usePrefetchInfiniteQuery,
} from '@tanstack/react-query';
import { PRESET_IDS, type PresetId } from '../core/records/tune';
import { findRecord, findRecords } from '../db/records';
import {
  enginesInUse,
  listChanges,
  listNotes,
  listSetups,
  newestSetup,
  type SetupFilter,
  type SetupPage,
} from '../db/setups';
import { SETUPS } from '../db/tables';
import { queryClient, useDatabaseQuery } from './queryClient';
import { services } from './services';
import { useStore } from './store';

export type { SetupFilter };

const PAGE_SIZE = 20;

const flatten = (data: InfiniteData<SetupPage>) => data.pages.flatMap((page) => page.setups);

/** `data` is every setup loaded so far, newest first. It stays in view while a new filter's first page loads. */
export function useSetupList(filter: SetupFilter = {}) {
  const query = infiniteQueryOptions({
    queryKey: ['setupList', filter],
    queryFn: ({ pageParam }) => listSetups(services().db, filter, PAGE_SIZE, pageParam),
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
  });
  usePrefetchInfiniteQuery(query, queryClient);
  return useInfiniteQuery({ ...query, select: flatten, placeholderData: keepPreviousData }, queryClient);
}

/** The newest setups that are not hidden. `more` says that others were left out. */
export const useGraphSetups = (filter: SetupFilter, limit: number) =>
  useDatabaseQuery(
    ['graphSetups', filter, limit],
    async (sql) => {
      const { setups, next } = await listSetups(sql, { ...filter, visibleOnly: true }, limit);
      return { setups, more: next !== null };
    },
    { keepPrevious: true },
  );

/** Each write updates the store before any query. */
function setupInStore(id: string) {
  const { reference, knownGood } = useStore.getState();
  return [reference, ...knownGood].find((setup) => setup?.id === id);
}

/** A list counts only if it has been read since the last write. */
const setupAtHand = (id: string) =>
  setupInStore(id) ??
  queryClient
    .getQueriesData<InfiniteData<SetupPage>>({ queryKey: ['setupList'], stale: false, fetchStatus: 'idle' })
    .flatMap(([, pages]) => (pages ? flatten(pages) : []))
    .find((setup) => setup.id === id);

/** `data` is null when there is no such setup, or no id. */
export const useSetup = (id: string | null | undefined) =>
  useDatabaseQuery(
    ['setup', id],
    async (sql) => (id ? (setupInStore(id) ?? findRecord(sql, SETUPS, id)) : null),
    {
      atHand: () => (id ? setupAtHand(id) : null),
    },
  );

export const loadSetup = (id: string) => findRecord(services().db, SETUPS, id);

export const useSetupsById = (ids: readonly string[]) =>
  useDatabaseQuery(['setupsById', ids], (sql) => findRecords(sql, SETUPS, ids), {
    keepPrevious: true,
    atHand() {
      const setups = ids.flatMap((id) => setupAtHand(id) ?? []);
      return setups.length === ids.length ? setups : undefined;
    },
  });

export const useNotes = (setupId: string) =>
  useDatabaseQuery(['notes', setupId], (sql) => listNotes(sql, setupId));

export const useChanges = (setupId: string) =>
  useDatabaseQuery(['changes', setupId], (sql) => listChanges(sql, setupId));

/** The newest setup, of one engine if that is given. For a form's starting values. */
export const loadLastSetup = (filter: { presetId?: PresetId; evo?: boolean } = {}) =>
  newestSetup(services().db, filter);

export const useEnginesInUse = () =>
  useDatabaseQuery(['enginesInUse'], (sql) => enginesInUse(sql, PRESET_IDS));
