import { JETTING_FIELDS } from '../../records/tune';
import { eachInSteps, type Steps } from '../../steps';
import { DATE_ORDERS, type DateOrder, readLocalDate, readTime, splitDate } from '../../text/dates';
import { remembering } from '../../text/remembering';
import { isBlank } from '../../text/words';
import { bareNumbers } from '../../typing/numbers';
import { roundTo } from '../../units/quantities';
import { UNITS, type UnitId } from '../../units/units';
import type { GridRow } from '../cells/grid';
import { readNumber, valuesIn, withMark } from '../cells/values';
import { type Answers, ask, type Question } from '../questions';
import { type Field, FUEL_FIELDS, isNumberField } from './fields';
import { type Column, unitsFor } from './headings';
import { type Sheet, sampleOf } from './sheet';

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

/** Where a remark may tell of rain or a seizure: "Heat 2 (rain)", "DNF, seized". */
const REMARKS: Field[] = ['note', 'name', 'outing', 'tyres', 'verdict', 'lapTimeS'];
const SETTINGS: readonly Field[] = [...JETTING_FIELDS, ...FUEL_FIELDS];

/** What a cell of a column of numbers says and asks. `slack` is how far off a value may be that rounds to it. */
function numberCell(cell: string, { field, header: subject }: Column, options: UnitId[], answers: Answers) {
  if (!isNumberField(field) || isBlank(cell)) return undefined;
  const questions: Question[] = [];
  const about = { subject, example: cell };
  // No question where the units agree: 0 m is 0 ft, and 1.013 is the same pressure in bar and in hPa.
  const disagree =
    options.length > 1 &&
    new Set(options.map((id) => valuesIn(field, bareNumbers(cell), id).join())).size > 1;
  const unit = disagree ? ask(questions, answers, { kind: 'unit', ...about, options }) : options[0];
  if (!unit) return { questions };
  let reading = readNumber(field, cell, unit);
  if (!reading.ok && reading.problem.code === 'ambiguous') {
    const mark = ask(questions, answers, { kind: 'mark', ...about });
    if (!mark) return { questions };
    reading = readNumber(field, withMark(cell, mark), unit);
  }
  if (!reading.ok) return { questions, problem: reading.problem.code };
  const { toMetric, fromMetric } = UNITS[unit];
  const shown = roundTo(fromMetric(reading.value), 6);
  // An air screw or an oil share that goes from 1.5 to 2 was changed, not rounded.
  const half = 0.5 / 10 ** (SETTINGS.includes(field) ? 4 : (String(shown).split('.')[1]?.length ?? 0));
  return { questions, value: reading.value, slack: Math.abs(toMetric(shown + half) - reading.value) };
}

/** What whole columns tell the reader of each row. Where more than one reading is left and it matters, the user is asked. */
export function* survey({ columns, rows }: Sheet, answers: Answers) {
  const indexesOf = (names: Field[]) => columns.flatMap(({ field }, at) => (names.includes(field) ? at : []));
  const indexOf: Partial<Record<Field, number>> = {};
  for (const [index, { field }] of columns.entries()) indexOf[field] ??= index;
  const { date: dateAt = -1, time: timeAt = -1, record: recordAt = -1 } = indexOf;
  const found = new Set<string>();
  // Any time that is written as 14:30 makes 2:30 doubtful.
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
  const numbers = columns.map((column, at) =>
    remembering((cell: string) => numberCell(cell, column, units[at] ?? [], answers)),
  );
  const dateOrders = possibleOrders(columns[dateAt]?.header ?? '', [...found]);
  const shared = { wet: indexesOf(['wet']), remarks: indexesOf(REMARKS) };
  return { columns, answers, indexOf, shared, units, numbers, dateOrders, has24Hours };
}
export type Survey = ReturnType<typeof survey> extends Steps<infer Result> ? Result : never;
