import { DATE_ORDERS, readLocalDate, readTime } from '../../text/dates';
import { dictionary, isBlank } from '../../text/words';
import { type GridRow, HEADER_SEARCH_ROWS, LOGBOOK_LIMITS, Refusal } from '../cells/grid';
import { conditionOf, hintsIn, isDitto, verdictOf } from '../cells/meanings';
import { readNumber, startsWithDigit } from '../cells/values';
import headings from '../vocabulary/headings.json';
import type { Field } from './fields';
import { assignField, type Column, columnAs, isShared, recognise } from './headings';

/** `rowsAbove` counts those with text above the column names, such as a title. They are not imported. */
export type Sheet = { columns: Column[]; rows: GridRow[]; rowsAbove: number };

const SAMPLE_SIZE = 200;

/** The row with the most known column names; failing that, the one with the most words. */
export function findHeader(rows: readonly string[][]) {
  let best = { index: -1, names: [] as string[], fields: new Set<Field>(), score: 0 };
  for (const [index, names] of rows.entries()) {
    const words = names.slice(0, LOGBOOK_LIMITS.columns).filter((cell) => /[^\s\d.,:/-]/.test(cell));
    if (words.length < best.fields.size) continue;
    const fields = new Set(words.flatMap((cell) => recognise(cell)?.field ?? []));
    const score = (fields.size > 1 ? fields.size * LOGBOOK_LIMITS.columns : 0) + words.length;
    if (score > best.score) best = { index, names, fields, score };
  }
  return best;
}

/** A column's values, from all along it. */
export function sampleOf(rows: readonly GridRow[], index: number): string[] {
  const filled = rows.filter(({ cells }) => cells[index]);
  const length = Math.min(filled.length, SAMPLE_SIZE);
  const sample = Array.from(
    { length },
    (_, at) => filled[Math.floor((at * filled.length) / length)]?.cells[index] ?? '',
  );
  return sample.filter((cell) => !isBlank(cell) && !isDitto(cell));
}

const isDate = (cell: string) => DATE_ORDERS.some((order) => readLocalDate(cell, order));
const isLap = (cell: string) =>
  readNumber('lapTimeS', cell, 'second').ok && !/^(?:0?[7-9]|[12]\d):\d\d$/.test(cell);

/**
 * What a field's cells look like, and what else its heading may stand over. "Tempo" is a lap time, a time of day
 * or the weather; "Mixture" a verdict or the share of oil. `note` stands for any unknown heading.
 */
const LOOKS: Partial<Record<Field, { fits?: (cell: string) => unknown; or?: Field[] }>> = {
  date: { fits: isDate, or: [] },
  time: { fits: (cell) => readTime(cell) && !/^0?0:0\d:/.test(cell), or: ['date', 'lapTimeS'] },
  lapTimeS: { fits: isLap, or: ['time', 'wet'] },
  mainJet: { fits: (cell) => readNumber('mainJet', cell, 'none').ok },
  oilPercent: { fits: (cell) => readNumber('oilPercent', cell, 'percent').ok, or: ['verdict'] },
  verdict: { fits: verdictOf, or: ['oilPercent', 'mainJet'] },
  wet: { fits: conditionOf },
  evo: { or: ['verdict'] },
  track: { or: ['wet'] },
  // Litres under "Fuel" name no fuel.
  fuel: { or: ['note'] },
  note: { fits: startsWithDigit, or: ['wet', 'verdict'] },
};

/** What a column holds: what its name says, unless most of its values say otherwise. */
function fieldOf(named: Field | undefined, rows: GridRow[], index: number): Field {
  const field = named ?? 'note';
  const others = LOOKS[field]?.or;
  if (named === 'note' || !others) return field;
  const values = sampleOf(rows, index);
  const seen = [field, ...others].find(
    (each) => values.filter((cell) => LOOKS[each]?.fits?.(cell)).length > values.length / 2,
  );
  // "Good" is said of grip and brakes too.
  if (!named && seen === 'verdict' && !values.some((cell) => hintsIn(cell).verdict)) return 'note';
  // "Day" may be the day of the week, and "Time" anything.
  if ((field === 'date' || field === 'time') && !seen && !values.some((cell) => /\d/.test(cell)))
    return 'note';
  return seen ?? field;
}

const namesDriver = dictionary(['driver'], headings);

/** One column for each field, and first the one that is named for it. Any other goes to the notes, so that nothing is dropped. */
function matchColumns(headers: string[], rows: GridRow[]): Column[] {
  const named = headers.map((header) => recognise(header)?.field);
  const isExport = named.includes('record');
  const fields = named.map((field, index) => (isExport && field ? field : fieldOf(field, rows, index)));
  const columns = fields.map((field, index) => {
    const isApt = (at: number) =>
      named[at] === field && (field !== 'date' || sampleOf(rows, at).some(isDate));
    const rivals = fields.flatMap((other, at) => (other === field && !isShared(field) ? at : []));
    const wins = rivals.length < 2 || (rivals.find(isApt) ?? rivals[0]) === index;
    return columnAs(headers[index] ?? '', wins ? field : 'note');
  });
  const driver = fields.includes('kart') ? -1 : headers.findIndex(namesDriver);
  return driver < 0 ? columns : assignField(columns, driver, 'kart');
}

/** The headers with the row below joined on, if that row holds units and no values. */
function withUnits(headers: string[], below: string[]): string[] | undefined {
  const joined = headers.map((header, index) => {
    const unit = below[index] ?? '';
    return isBlank(unit) || header.includes(unit) ? header : `${header} ${unit}`;
  });
  const hasValue = below.some((cell) => /^[-+]?[\d.,]+$/.test(cell));
  const namesUnit = joined.some((header, index) => !isBlank(below[index] ?? '') && recognise(header)?.unit);
  return namesUnit && !hasValue ? joined : undefined;
}

/** Finds the column names among a file's rows, and what each column holds. */
export function sheetOf(grid: GridRow[]): Sheet {
  const { index, names } = findHeader(grid.slice(0, HEADER_SEARCH_ROWS).map(({ cells }) => cells));
  if (index < 0) throw new Refusal('empty');
  const joined = withUnits(names, grid[index + 1]?.cells ?? []);
  const rows = grid.slice(index + (joined ? 2 : 1));
  if (rows.length === 0) throw new Refusal('noRows');
  if (rows.length > LOGBOOK_LIMITS.rows) throw new Refusal('tooManyRows');
  return { columns: matchColumns(joined ?? names, rows), rows, rowsAbove: index };
}
