import { useDeferredValue, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { STALE_AFTER_HOURS } from '../../core/weather/age';
import { type Review, reviewOf } from '../../core/weekend/review';
import { latestWeekends, type Weekend, type WeekendFilter, weekendOn } from '../../core/weekend/weekends';
import { findRecords } from '../../db/records';
import { atTrackAround } from '../../db/weekend/runs';
import { useDatabaseQuery } from '../database/queryClient';
import { useStore } from '../store';

const useLog = () => useStore(useShallow(({ runs, tracks }) => ({ runs, tracks })));

export function useWeekends({ kartId, trackId }: WeekendFilter, count: number): Weekend[] {
  const log = useDeferredValue(useLog());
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

/** What was typed, heard from a sensor or imported from a meter while these outings went on. */
export function useReadings(review: Review | undefined) {
  const [first, to] = [review?.outings[0]?.runs[0], review?.outings.at(-1)?.at];
  const span = first && { from: first.at, to, hours: STALE_AFTER_HOURS };
  const trackId = first?.trackId ?? null;
  const { data } = useDatabaseQuery(['readings', trackId, span], async (sql) =>
    span ? atTrackAround(sql, 'readings', trackId, span) : [],
  );
  return data ?? [];
}

export const useTrack = (trackId: string | null | undefined) =>
  useStore(({ tracks }) => tracks.find(({ id }) => id === trackId) ?? null);
