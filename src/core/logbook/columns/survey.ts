import { eachInSteps, type Steps } from '../../steps';
import { DATE_ORDERS, type DateOrder, readLocalDate, readTime, splitDate } from '../../text/dates';
import { bareNumbers } from '../../typing/numbers';
import type { UnitId } from '../../units/units';
import type { GridRow } from '../cells/grid';
import { valuesIn } from '../cells/values';
import { isNumberField } from './fields';
import { type Column, unitsFor } from './headings';
import { type Sheet, sampleOf } from './sheet';

/** What whole columns tell. Where more than one reading is left and it matters, the user is asked. */
export type Survey = {
  units: UnitId[][];
  dateOrders: DateOrder[];
  /** Whether any time is written as 14:30, which makes 2:30 doubtful. */
  has24Hours: boolean;
};

/** A unit stays possible while it fits this share of the values, so that a few typing errors settle nothing. */
const POSSIBLE_SHARE = 0.1;

function possibleUnits({ field, unit }: Column, index: number, rows: GridRow[]): UnitId[] {
  if (!isNumberField(field)) return [];
  // A spreadsheet's percent format holds 45% as 0.45, which is what some programs then save.
  const units = unitsFor(field).filter(
    (id) => !unit || id === unit || (unit === 'percent' && id === 'fraction'),
  );
  if (units.length === 1) return units;
  // Zero suits any unit, and so speaks for none.
  const sample = sampleOf(rows, index)
    .map(bareNumbers)
    .filter(([number]) => number !== 0);
  const fits = units.map((id) => sample.filter((numbers) => valuesIn(field, numbers, id).length > 0).length);
  const most = Math.max(...fits);
  if (most === 0 && sample.length > 0) return units.slice(0, 1);
  return units.filter((_, at) => (fits[at] ?? 0) >= POSSIBLE_SHARE * most);
}

/** The orders that read the most dates. Where others read two ways, one odd date settles nothing: it may be a slip. */
function possibleOrders(header: string, dates: string[]): DateOrder[] {
  if (/\b(?:dd|tt|jj|gg)[./-]mm\b/i.test(header)) return ['dayFirst'];
  if (/[([ ]mm[./-]dd\b/i.test(header)) return ['monthFirst'];
  const days = dates.map((date) => DATE_ORDERS.map((order) => readLocalDate(date, order)?.day));
  const read = DATE_ORDERS.map((_, at) => days.filter((each) => each[at]).length);
  if (Math.max(...read) === 0) return ['dayFirst'];
  const slips = days.some((each) => new Set(each.filter(Boolean)).size > 1) ? 1 : 0;
  const enough = Math.min(Math.max(...read), days.filter((each) => each.some(Boolean)).length - slips);
  return DATE_ORDERS.filter((_, at) => (read[at] ?? 0) >= Math.max(1, enough));
}

export function* survey({ columns, rows }: Sheet): Steps<Survey> {
  const [dateAt = -1, timeAt = -1, recordAt = -1] = ['date', 'time', 'record'].map((name) =>
    columns.findIndex(({ field }) => field === name),
  );
  const found = new Set<string>();
  let has24Hours = recordAt >= 0;
  yield* eachInSteps(rows, ({ cells }) => {
    const cell = dateAt < 0 ? '' : (cells[dateAt] ?? '');
    // A year that comes first reads the same in every order.
    const isSettled = cell[4] === '-' && cell[7] === '-';
    if (isSettled && has24Hours) return;
    const { date, time: own } = splitDate(cell);
    const time = readTime(cells[timeAt] ?? '') ?? own;
    if (!isSettled) found.add(date);
    has24Hours ||= time !== null && time.seconds >= 13 * 3600 && !time.namesHalf;
  });
  const units = columns.map((column, index) =>
    recordAt >= 0 && column.unit ? [column.unit] : possibleUnits(column, index, rows),
  );
  return { units, dateOrders: possibleOrders(columns[dateAt]?.header ?? '', [...found]), has24Hours };
}
