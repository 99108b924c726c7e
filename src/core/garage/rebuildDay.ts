import { DATE_ORDERS, readDate, writeDay } from '../text/dates';

export const dayText = (instant: string) => writeDay(new Date(instant));

/** The start of a typed day. Null if it is none, if it is yet to come, or if it can be read in two ways. */
export function readPastDay(text: string, now: string): string | null {
  const days = DATE_ORDERS.flatMap((order) => readDate(text.trim(), order) ?? []).map((ms) =>
    new Date(ms).setHours(0, 0, 0, 0),
  );
  const [day, another] = new Set(days.filter((ms) => ms <= Date.parse(now)));
  return day === undefined || another !== undefined ? null : new Date(day).toISOString();
}
