import { useDeferredValue, useMemo } from 'react';
import { lastDaysAt, visitOf } from '../../core/plan/lastVisit';
import { findRecords } from '../../db/records';
import { useDatabaseQuery } from '../database/queryClient';
import { useNow } from '../here/clock';
import { runOf } from '../runs/runs';
import { useStore } from '../store';

/** How each kart's last day at a track went. */
export function useLastVisits(trackId: string, wet: boolean) {
  const karts = useDeferredValue(useStore(({ paddock }) => paddock.karts));
  const today = new Date(useNow()).toDateString();
  const days = useMemo(() => lastDaysAt(karts, trackId, today), [karts, trackId, today]);
  const ids = days.flatMap(({ runs }) => runs.map(({ id }) => id));
  const { data } = useDatabaseQuery(['lastVisits', ids], async (sql) =>
    (await findRecords(sql, 'runs', ids)).map(runOf),
  );
  return useMemo(
    () =>
      days.flatMap(({ facts }) => {
        const visit = visitOf(data?.filter(({ engineId }) => engineId === facts.engine?.id) ?? [], wet);
        return visit ? { facts, ...visit } : [];
      }),
    [days, data, wet],
  );
}
