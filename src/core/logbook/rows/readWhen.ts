import {
  DATE_ORDERS,
  instantOf,
  readLocalDate,
  readTime,
  type TimeOfDay,
  writeLocal,
} from '../../text/dates';
import { DAY_MS } from '../../time';
import { type When, whenOf } from '../entry';
import type { RowReader } from './rowReader';

const HOUR = 3600;
const NOON = 12 * HOUR;
/** No track opens earlier, so "2:30" is in the afternoon. */
const OPENING = 7 * HOUR;
/** A date without a year takes that of the row above, if it then lies within this many days of it. */
const SAME_SEASON = 150;

function readDay(row: RowReader, cell: string, above: When | undefined) {
  const options = row.sheet.dateOrders;
  const datesIn = (text: string) => options.map((order) => readLocalDate(text, order));
  const written = datesIn(cell);
  const isDate = written.some(Boolean) || DATE_ORDERS.some((order) => readLocalDate(cell, order));
  const year = !isDate && above?.day && writeLocal(above.day * DAY_MS).slice(0, 4);
  const dates = year ? datesIn(`${cell} ${year}`) : written;
  let date = dates[0];
  if (dates.some((other) => other?.day !== date?.day)) {
    const order = row.ask('dateOrder', '', { example: cell, options });
    if (!order) return undefined;
    date = dates[options.indexOf(order)];
  }
  if (year) row.fills.push({ from: 'year' });
  if (date && (!year || Math.abs(date.day - (above.day ?? 0)) <= SAME_SEASON)) return date;
  row.problems.push({ code: isDate ? 'oddDate' : 'notADate', cell });
  return undefined;
}

/** `earlier` is the time of the kart's last row that day. The order of runs decides which lean marks stand. */
function inDaytime(row: RowReader, { seconds, namesHalf, utcOffsetMin }: TimeOfDay, earlier: number): number {
  if (utcOffsetMin !== null || seconds < HOUR || seconds >= NOON) return seconds;
  const isPlain = !namesHalf && !row.sheet.has24Hours;
  if (seconds < OPENING && isPlain) {
    row.fills.push({ from: 'afternoon' });
    return seconds + NOON;
  }
  const isDoubtful = seconds < OPENING || (isPlain && seconds < earlier && seconds + NOON > earlier);
  if (!isDoubtful) return seconds;
  const subject = writeLocal(seconds * 1000).slice(11);
  return seconds + (row.ask('half', subject) === 'pm' ? NOON : 0);
}

/** Whether an export's cell is still this time: a spreadsheet may drop the time, or show 14:30 as 2:30. */
function stillShows(cell: string, { day, seconds }: ReturnType<typeof whenOf>): boolean {
  if (!cell || cell === writeLocal(day * DAY_MS + seconds * 1000)) return true;
  const date = DATE_ORDERS.map((order) => readLocalDate(cell, order)).find((read) => read?.day === day);
  if (!date?.time?.seconds) return Boolean(date);
  const dial = date.time.namesHalf || date.time.seconds >= NOON + HOUR ? 2 * NOON : NOON;
  return date.time.seconds % dial === seconds % dial;
}

/** `above` is of the nearest row above that had a date, and `kartsLast` of this kart's. */
export function readWhen(row: RowReader, now: number, above?: When, kartsLast?: When): When | undefined {
  const [cell, timeCell] = [row.peek('date'), row.peek('time')];
  row.take('date');
  const { exported } = row;
  const kept = exported && whenOf(exported.atMs, exported.utcOffsetMin);
  if (kept && stillShows(cell, kept)) return kept;

  const today = () => whenOf(now, -new Date(now).getTimezoneOffset()).day;
  if (!cell) row.fills.push({ from: 'today' });
  const date = cell ? readDay(row, cell, above) : { day: today(), time: null };
  // Midnight is how spreadsheets write a date that has no time.
  const time = row.word('time', readTime) ?? (date?.time?.seconds ? date.time : null);
  if (!readTime(timeCell) && /\d/.test(timeCell)) row.problems.push({ code: 'notATime', cell: timeCell });
  if (!date) return undefined;
  const seconds = time && inDaytime(row, time, (kartsLast?.day === date.day && kartsLast.seconds) || 0);
  const atMs = instantOf(date.day, seconds ?? 0, time?.utcOffsetMin ?? exported?.utcOffsetMin);
  if (atMs > now && date.day > today()) {
    row.problems.push({ code: 'future', cell });
    return undefined;
  }
  const utcOffsetMin = (date.day * DAY_MS + (seconds ?? 0) * 1000 - atMs) / 60_000;
  return { day: cell ? date.day : null, seconds, atMs, utcOffsetMin };
}
