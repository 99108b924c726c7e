import type { Facts } from '../facts/paddock';
import { inRunOrder, type RunBrief } from '../facts/runBrief';
import { DAY_MS } from '../time';

/** Days in a row at one track, or at none. Days are local, and count from 1970. */
export type Weekend = {
  trackId: string | null;
  firstDay: number;
  lastDay: number;
  /** Oldest first. */
  runs: RunBrief[];
};

export type WeekendFilter = { kartId?: string | null; trackId?: string | null };

type Log = Pick<Facts, 'runs' | 'tracks'>;

/** A race week can run from Saturday to Saturday. Daily riding goes on longer, and is cut into calendar weeks. */
const LONGEST_DAYS = 8;

/** 1 January 1970 was a Thursday. */
const mondayOf = (day: number) => day - ((day + 3) % 7);

function trackReader({ tracks }: Log) {
  const known = new Set<unknown>(tracks.map(({ id }) => id));
  return (trackId: string | null) => (known.has(trackId) ? trackId : null);
}

function countBefore(runs: readonly RunBrief[], atMs: number): number {
  let [low, high] = [0, runs.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((runs[middle]?.atMs ?? atMs) < atMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The weekend that this day belongs to. It looks only at the days around, so a long logbook costs no more. */
export function weekendOn(log: Log, track: string | null, day: number): Weekend | null {
  const trackOf = trackReader(log);
  const trackId = trackOf(track);
  // A local day lies within a day of the same one in UTC.
  const [fromMs, toMs] = [(day - LONGEST_DAYS - 1) * DAY_MS, (day + LONGEST_DAYS + 2) * DAY_MS];
  const around = [...log.runs.values()]
    .flatMap((runs) => runs.slice(countBefore(runs, fromMs), countBefore(runs, toMs)))
    .filter((run) => trackOf(run.trackId) === trackId);
  const days = new Set(around.map((run) => run.day));
  if (!days.has(day)) return null;
  let [firstDay, lastDay] = [day, day];
  while (days.has(firstDay - 1)) firstDay -= 1;
  while (days.has(lastDay + 1)) lastDay += 1;
  if (lastDay - firstDay >= LONGEST_DAYS)
    [firstDay, lastDay] = [Math.max(firstDay, mondayOf(day)), Math.min(lastDay, mondayOf(day) + 6)];
  const runs = around.filter((run) => run.day >= firstDay && run.day <= lastDay).sort(inRunOrder);
  return { trackId, firstDay, lastDay, runs };
}

/** Newest first. It walks back through each engine's runs only as far as it must. */
export function latestWeekends(log: Log, { kartId, trackId }: WeekendFilter, count: number): Weekend[] {
  const listed = new Set<RunBrief>();
  const isWanted = (run: RunBrief) =>
    (!kartId || run.kartId === kartId) && (!trackId || run.trackId === trackId) && !listed.has(run);
  const cursors = [...log.runs.values()].map((runs) => ({ runs, at: runs.length - 1 }));
  function nextOf(cursor: (typeof cursors)[number]): RunBrief[] {
    for (let run = cursor.runs[cursor.at]; run; run = cursor.runs[--cursor.at])
      if (isWanted(run)) return [run];
    return [];
  }
  const weekends: Weekend[] = [];
  while (weekends.length < count) {
    const latest = cursors.flatMap(nextOf).sort(inRunOrder).at(-1);
    const weekend = latest && weekendOn(log, latest.trackId, latest.day);
    if (!weekend) break;
    for (const run of weekend.runs) listed.add(run);
    weekends.push(weekend);
  }
  return weekends;
}
