import { localTime, type StoredRun } from '../records/run';
import { DATE_ORDERS, instantOf, readLocalDate, readTime, splitDate, writeLocal } from '../text/dates';
import { DAY_MS } from '../time';

export type When = Pick<StoredRun, 'at' | 'utcOffsetMin'>;

/** What the clock at the track showed, as if that were UTC. */
export const localMsOf = ({ at, utcOffsetMin }: When) => Date.parse(at) + utcOffsetMin * 60_000;

export const localDayOf = (when: When) => Math.floor(localMsOf(when) / DAY_MS);

/** "2026-05-02", as routes and file names have a day. */
export const writeDayNumber = (day: number) => writeLocal(day * DAY_MS).slice(0, 10);

export const readDayNumber = (text = '') => readLocalDate(text, 'yearFirst')?.day;

export type WhenProblem = 'unreadable' | 'ambiguous' | 'future';

/**
 * A typed date, time or both; what is left out stays as in `was`. The time is on the clock of `utcOffsetMin` or,
 * with none, the device's. Day and month are never guessed, since the order of runs decides which verdicts hold.
 */
export function readWhen(
  typed: string,
  was: When,
  utcOffsetMin: number | null,
  now: Date,
): When | WhenProblem {
  const text = typed.trim();
  const dates = DATE_ORDERS.flatMap((order) => readLocalDate(text, order) ?? []);
  const [date] = dates;
  if (dates.some(({ day }) => day !== date?.day)) return 'ambiguous';
  // A time behind a date that cannot be read is not a time alone.
  const { date: rest, time: behind } = splitDate(text);
  const time = date ? date.time : behind && rest ? null : readTime(text);
  if (!date && !time) return 'unreadable';
  const offset = time?.utcOffsetMin ?? utcOffsetMin;
  const seconds = time?.seconds ?? Math.floor((localMsOf(was) % DAY_MS) / 1000);
  const atMs = instantOf(date?.day ?? localDayOf(was), seconds, offset);
  if (atMs > now.getTime()) return 'future';
  const at = new Date(atMs).toISOString();
  return offset === null ? localTime(at) : { at, utcOffsetMin: offset };
}
