import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { reviewOf } from '../../core/weekend/review';
import { latestWeekends, type Weekend, type WeekendFilter, weekendOn } from '../../core/weekend/weekends';
import { findRecords } from '../../db/records';
import { useDatabaseQuery } from '../database/queryClient';
import { useStore } from '../store';

const useLog = () => useStore(useShallow(({ runs, tracks }) => ({ runs, tracks })));

export function useWeekends({ kartId, trackId }: WeekendFilter, count: number): Weekend[] {
  const log = useLog();
  return useMemo(() => latestWeekends(log, { kartId, trackId }, count), [log, kartId, trackId, count]);
}

/** A weekend is still found by its first day once that day's runs have been deleted. */
export function useWeekend(trackId: string | null, day: number): Weekend | null {
  const log = useLog();
  return useMemo(() => weekendOn(log, trackId, day) ?? weekendOn(log, trackId, day + 1), [log, trackId, day]);
}

/** In the order given. Undefined until they have been read. */
export const useWholeRuns = (ids: readonly string[]) =>
  useDatabaseQuery(['wholeRuns', ids], (sql) => findRecords(sql, 'runs', ids), { keepPrevious: true }).data;

export function useReview(ids: readonly string[]) {
  const runs = useWholeRuns(ids);
  const paddock = useStore((store) => store.paddock);
  return useMemo(() => runs && reviewOf(runs, paddock), [runs, paddock]);
}

export const useTrack = (trackId: string | null | undefined) =>
  useStore(({ tracks }) => tracks.find(({ id }) => id === trackId) ?? null);
