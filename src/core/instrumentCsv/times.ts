import { type DateOrder, readDate } from '../text/dates';

/** One way to read a date. `at` is an ISO instant, with the instrument's clock taken as the device's. */
export type DateChoice = { order: DateOrder; at: string };

/** Instruments write a year that comes first in full, which reads the same in either order. */
export const DAY_ORDERS = ['dayFirst', 'monthFirst'] as const;

/** Each instant that a date can mean: none if it is no date, and two for one like 05/06/2024. */
export function dateChoices(date: string, timeOfDay = ''): DateChoice[] {
  const choices = DAY_ORDERS.flatMap((order) => {
    const instant = readDate(date, order, timeOfDay);
    return instant === null ? [] : { order, at: new Date(instant).toISOString() };
  });
  return choices[0]?.at === choices[1]?.at ? choices.slice(0, 1) : choices;
}
