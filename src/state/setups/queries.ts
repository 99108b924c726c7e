import {
  type InfiniteData,
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  usePrefetchInfiniteQuery,
} from '@tanstack/react-query';
import { setupOf } from '../../core/facts/paddock';
import type { Sql } from '../../core/ports/sql';
import type { Setup, StoredSetup } from '../../core/records/setup';
import { PRESET_IDS, type PresetId } from '../../core/records/tune';
import { findRecord, findRecords } from '../../db/records';
import {
  enginesInUse,
  listChanges,
  listNotes,
  listSetups,
  newestSetup,
  type SetupFilter,
} from '../../db/setups';
import { queryClient, useDatabaseQuery } from '../database/queryClient';
import { services } from '../services';
import { useStore } from '../store';

export type { SetupFilter };

const PAGE_SIZE = 20;

function shown(stored: StoredSetup): Setup {
  const { fuels, paddock } = useStore.getState();
  return setupOf(stored, fuels, paddock.reference);
}
const shownIfAny = (stored: StoredSetup | null) => stored && shown(stored);

type SetupPage = { setups: Setup[]; next: string | null };

async function readPage(sql: Sql, filter: SetupFilter, limit: number, after?: string): Promise<SetupPage> {
  const { setups, next } = await listSetups(sql, filter, limit, after);
  return { setups: setups.map(shown), next };
}

const flatten = (data: InfiniteData<SetupPage>) => data.pages.flatMap((page) => page.setups);

/** `data` is every setup loaded so far, newest first. It stays in view while a new filter's first page loads. */
export function useSetupList(filter: SetupFilter = {}) {
  const query = infiniteQueryOptions({
    queryKey: ['setupList', filter],
    queryFn: ({ pageParam }) => readPage(services().db, filter, PAGE_SIZE, pageParam),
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
      const { setups, next } = await readPage(sql, { ...filter, visibleOnly: true }, limit);
      return { setups, more: next !== null };
    },
    { keepPrevious: true },
  );

/** Each write updates the store before any query. */
function setupInStore(id: string) {
  return shownIfAny(useStore.getState().provenSetups.find((setup) => setup.id === id) ?? null);
}

/** A list counts only if it has been read since the last write. */
export const setupAtHand = (id: string) =>
  setupInStore(id) ??
  queryClient
    .getQueriesData<InfiniteData<SetupPage>>({ queryKey: ['setupList'], stale: false, fetchStatus: 'idle' })
    .flatMap(([, pages]) => (pages ? flatten(pages) : []))
    .find((setup) => setup.id === id);

/** `data` is null when there is no such setup, or no id. */
export const useSetup = (id: string | null | undefined) =>
  useDatabaseQuery(
    ['setup', id],
    async (sql) => (id ? (setupInStore(id) ?? shownIfAny(await findRecord(sql, 'setups', id))) : null),
    {
      atHand: () => (id ? setupAtHand(id) : null),
    },
  );

export const loadSetup = (id: string) => findRecord(services().db, 'setups', id).then(shownIfAny);

export const useSetupsById = (ids: readonly string[]) =>
  useDatabaseQuery(['setupsById', ids], async (sql) => (await findRecords(sql, 'setups', ids)).map(shown), {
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
  newestSetup(services().db, filter).then(shownIfAny);

export const useEnginesInUse = () =>
  useDatabaseQuery(['enginesInUse'], (sql) => enginesInUse(sql, PRESET_IDS));
