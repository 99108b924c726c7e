import {
  keepPreviousData,
  notifyManager,
  QueryCache,
  QueryClient,
  usePrefetchQuery,
  useQuery,
} from '@tanstack/react-query';
import type { Sql } from '../../core/ports/sql';
import { services } from '../services';
import { watchForDamage } from './status';

// Its default, a timer, lets a frame go by between a result and its drawing.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: watchForDamage }),
  defaultOptions: {
    // The database is on the device and only `write` changes it: no signal is needed, nothing goes stale by
    // itself, and a result is dropped with the last screen that shows it.
    queries: { networkMode: 'always', staleTime: Number.POSITIVE_INFINITY, gcTime: 0, retry: false },
  },
});

/**
 * A database read that is run again after every write. `key` must hold everything that `read` depends on.
 * With `keepPrevious`, the last key's result stays in view until the next arrives. `atHand` saves the first
 * read where the result is already in memory, and is undefined where it is not.
 */
export function useDatabaseQuery<Result>(
  key: readonly unknown[],
  read: (sql: Sql) => Promise<Result>,
  { keepPrevious, atHand }: { keepPrevious?: boolean; atHand?: () => Result | undefined } = {},
) {
  const query = { queryKey: key, queryFn: () => read(services().db), initialData: atHand };
  // `useQuery` alone would ask only once the screen is drawn; this way SQLite reads meanwhile.
  usePrefetchQuery(query, queryClient);
  return useQuery({ ...query, placeholderData: keepPrevious ? keepPreviousData : undefined }, queryClient);
}

export async function refreshQueries(): Promise<void> {
  // A first load that is still under way would otherwise be kept, and it began before the write.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}
