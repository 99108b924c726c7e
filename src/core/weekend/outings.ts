import type { StoredRun } from '../records/run';
import { HOUR_MS } from '../time';
import { localDayOf, type When } from './localTime';

type Timed = Pick<StoredRun, 'at' | 'utcOffsetMin' | 'kartId' | 'engineId' | 'outing'>;

/** The team's karts going out together, each once. Its time is that of its first run. */
export type Outing<Run extends Timed> = When & { day: number; label: StoredRun['outing']; runs: Run[] };

/** Classes take turns on the track, so one round of the timetable lasts about this long. */
const ROUND_MS = HOUR_MS;

const kartOf = (run: Timed) => run.kartId ?? run.engineId;

function belongTogether(outing: Outing<Timed>, next: Outing<Timed>): boolean {
  return (
    outing.day === next.day &&
    Date.parse(next.at) - Date.parse(outing.at) < ROUND_MS &&
    (!outing.label || !next.label || outing.label === next.label) &&
    !next.runs.some((run) => outing.runs.some((other) => kartOf(other) === kartOf(run)))
  );
}

/** Runs of one minute were logged together. A logbook without times has a kart's whole day in that minute. */
function loggedTogether<Run extends Timed>(runs: readonly Run[]): Outing<Run>[] {
  const turns = new Map<string, number>();
  const groups = new Map<string, Outing<Run>>();
  for (const run of runs) {
    const { at, utcOffsetMin } = run;
    const minute = at.slice(0, 16);
    const turn = (turns.get(minute + kartOf(run)) ?? 0) + 1;
    turns.set(minute + kartOf(run), turn);
    const key = `${minute} ${turn}`;
    const group = groups.get(key) ?? { at, utcOffsetMin, day: localDayOf(run), label: null, runs: [] };
    group.runs.push(run);
    group.label ??= run.outing;
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** `runs` is oldest first, and so is the result. */
export function outingsOf<Run extends Timed>(runs: readonly Run[]): Outing<Run>[] {
  const outings: Outing<Run>[] = [];
  for (const group of loggedTogether(runs)) {
    const last = outings.at(-1);
    if (last && belongTogether(last, group)) {
      last.runs.push(...group.runs);
      last.label ??= group.label;
    } else outings.push(group);
  }
  return outings;
}
