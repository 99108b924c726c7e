import { eachInSteps, type Steps } from '../steps';
import { DATE_ORDERS, type DateOrder, readDate } from '../text/dates';
import { bareNumbers } from '../typing/numbers';
import type { UnitId } from '../units/units';
import { valuesIn } from './cells';
import { type Column, unitsFor } from './columns';
import { isNumberField } from './fields';
import type { Sheet, SheetRow } from './sheet';

/** What whole columns leave open. Where more than one reading is left and it matters, the user is asked. */
export type Survey = { units: UnitId[][]; dateOrders: DateOrder[] };

const SAMPLE_SIZE = 500;
/** A unit stays possible while it fits this share of the values, so that a few typing errors settle nothing. */
const POSSIBLE_SHARE = 0.1;

function possibleUnits(column: Column, index: number, rows: SheetRow[]): UnitId[] {
  const { field, unit } = column;
  if (!isNumberField(field)) return [];
  // A spreadsheet's percent format holds 45% as 0.45, which is what some programs then save.
  const units = unitsFor(field).filter(
    (id) => !unit || id === unit || (unit === 'percent' && id === 'fraction'),
  );
  if (units.length === 1) return units;
  const filled = rows.flatMap(({ cells }) => cells[index] || []);
  const stride = Math.ceil(filled.length / SAMPLE_SIZE);
  const sample = filled.filter((_, at) => at % stride === 0).map(bareNumbers);
  const fits = units.map((id) => sample.filter((numbers) => valuesIn(field, numbers, id).length > 0).length);
  const most = Math.max(...fits);
  return most === 0 ? units.slice(0, 1) : units.filter((_, at) => (fits[at] ?? 0) >= POSSIBLE_SHARE * most);
}

function orderInHeader(header: string): DateOrder | undefined {
  if (/\b(?:dd|tt|jj|gg)[./-]mm\b/i.test(header)) return 'dayFirst';
  return /[([ ]mm[./-]dd\b/i.test(header) ? 'monthFirst' : undefined;
}

/** The orders that read every readable date; where the dates contradict each other, all that read any. */
function* possibleOrders({ columns, rows }: Sheet): Steps<DateOrder[]> {
  const index = columns.findIndex((column) => column.field === 'date');
  const stated = orderInHeader(columns[index]?.header ?? '');
  if (stated) return [stated];
  let always: DateOrder[] = [...DATE_ORDERS];
  const ever = new Set<DateOrder>();
  yield* eachInSteps([...new Set(rows.map(({ cells }) => cells[index] ?? ''))], (text) => {
    const orders = DATE_ORDERS.filter((order) => readDate(text, order) !== null);
    for (const order of orders) ever.add(order);
    if (orders.length > 0) always = always.filter((order) => orders.includes(order));
  });
  return always.length > 0 ? always : DATE_ORDERS.filter((order) => ever.has(order));
}

export function* survey(sheet: Sheet): Steps<Survey> {
  const dateOrders = yield* possibleOrders(sheet);
  const units: UnitId[][] = [];
  for (const [index, column] of sheet.columns.entries()) {
    units.push(possibleUnits(column, index, sheet.rows));
    yield 1;
  }
  return { units, dateOrders };
}
