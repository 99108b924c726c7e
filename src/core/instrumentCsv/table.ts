import Papa from 'papaparse';
import type { Steps } from '../steps';
import { type FileRefusal, LONGEST_FILE, refuse } from './refusal';

export type Row = readonly string[];

type Dialect = { delimiter: string; newline: '\n' | '\r' };

/** The start of an export: facts about the recording, a row of column names, and the first rows below it. */
export type Table = { ok: true; dialect: Dialect; above: Row[]; names: Row; below: Row[] };

/** The characters at the start of a file that tell its kind. */
export const START_LENGTH = 32_768;

const DELIMITERS = [',', ';', '\t', '|'];
const START_ROWS = 120;
const MOST_COLUMNS = 1000;
/** Characters parsed in one step. No row may be longer. */
const WINDOW = 65_536;

/** Finds the separator under which some row near the start passes as the column names. */
export function findTable(text: string, isNames: (row: Row) => boolean): Table | FileRefusal {
  const start = text.slice(0, START_LENGTH);
  if (start.startsWith('PK\x03\x04')) return refuse('archive');
  if (text.length > LONGEST_FILE) return refuse('tooLarge');
  if (start.trim() === '') return refuse('empty');
  const newline = start.split('\r').length > 2 * start.split('\n').length ? '\r' : '\n';
  for (const delimiter of DELIMITERS) {
    const dialect = { delimiter, newline } as const;
    const { data } = Papa.parse<string[]>(start, { ...dialect, preview: START_ROWS });
    const rows = data.map((row) => row.slice(0, MOST_COLUMNS).map((cell) => cell.replace(/\0/g, '').trim()));
    const index = rows.findIndex(isNames);
    const names = rows[index];
    if (!names) continue;
    const below = rows.slice(index + 1).filter((row) => row.some(Boolean));
    return { ok: true, dialect, above: rows.slice(0, index), names, below };
  }
  return refuse(start.includes('\0') ? 'closedFormat' : 'foreign');
}

/** A line without quotes, with only its needed cells cut out: making the others would take most of the time. */
function plainRow(line: string, delimiter: string, isNeeded: Uint8Array): Row {
  const row: string[] = [];
  for (let from = 0; from <= line.length; ) {
    const found = line.indexOf(delimiter, from);
    const to = found < 0 ? line.length : found;
    row.push(isNeeded[row.length] ? line.slice(from, to) : '');
    from = to + 1;
  }
  return row;
}

/** The whole rows in a stretch of text that may end inside a quoted cell, and how many characters they take. */
function wholeRows(stretch: string, dialect: Dialect, isNeeded: Uint8Array) {
  const { data, errors } = stretch.includes('"')
    ? Papa.parse<Row>(stretch, dialect)
    : {
        data: stretch.split(dialect.newline).map((line) => plainRow(line, dialect.delimiter, isNeeded)),
        errors: [],
      };
  const [error] = errors;
  if (!error) {
    if (stretch.endsWith(dialect.newline)) data.pop();
    return { rows: data, length: stretch.length };
  }
  if (!error.row) return { rows: [], length: 0 };
  const before = Papa.parse<string[]>(stretch, { ...dialect, preview: error.row });
  return { rows: before.data, length: before.meta.cursor };
}

/**
 * Visits each row below the column names, keeping none. Cells are not trimmed, and those not `needed` may be empty.
 * The file is cut if it ends in the middle of a row, short of the `needed` columns.
 */
export function* eachRow(
  text: string,
  { dialect, above }: Table,
  needed: readonly { index: number }[],
  visit: (row: Row, line: number) => void,
): Steps<FileRefusal | null> {
  const isNeeded = new Uint8Array(MOST_COLUMNS);
  for (const { index } of needed) isNeeded[index] = 1;
  let line = 0;
  let previous: Row = [];
  let last: Row = [];
  for (let start = text.startsWith('\ufeff') ? 1 : 0; start < text.length; ) {
    const window = text.slice(start, start + WINDOW);
    const isLast = start + WINDOW >= text.length;
    const lineEnd = window.lastIndexOf(dialect.newline) + 1;
    const { rows, length } = wholeRows(isLast ? window : window.slice(0, lineEnd), dialect, isNeeded);
    if (length === 0)
      return isLast && lineEnd === 0 ? refuse('cut') : { ...refuse('brokenRow'), line: line + 1 };
    for (const row of rows) {
      if (line++ > above.length) visit(row, line);
      previous = last;
      last = row;
    }
    start += length;
    yield start / text.length;
  }
  const endsInRow = !text.endsWith(dialect.newline) && /^\s*\d/.test(last.find(Boolean) ?? '');
  // A row that is shorter than the one before may have lost the end of its last cell too.
  const whole = last.length < previous.length ? last.length - 1 : last.length;
  return endsInRow && needed.some(({ index }) => index >= whole) ? refuse('cut') : null;
}
