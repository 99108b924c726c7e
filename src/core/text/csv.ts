import Papa from 'papaparse';
import type { Steps } from '../steps';

export type Dialect = { delimiter: string; newline: '\n' | '\r' };

const DELIMITERS = [',', ';', '\t', '|'];
/** Characters parsed in one step, unless a row is longer. */
const WINDOW = 65_536;
const LONGEST_ROW = 8 * WINDOW;

/** The first rows of a text under each separator that it may have, the commonest first. */
export function* firstRows(start: string, count: number): Generator<{ dialect: Dialect; rows: string[][] }> {
  const newline = start.split('\r').length > 2 * start.split('\n').length - 1 ? '\r' : '\n';
  for (const delimiter of DELIMITERS) {
    const dialect = { delimiter, newline } as const;
    yield { dialect, rows: Papa.parse<string[]>(start, { ...dialect, preview: count }).data };
  }
}

/** A line without quotes, with only its needed cells cut out: making the others would take most of the time. */
function plainRow(line: string, delimiter: string, isNeeded: Uint8Array): string[] {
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
function wholeRows(stretch: string, dialect: Dialect, isNeeded?: Uint8Array) {
  const { data, errors } =
    !isNeeded || stretch.includes('"')
      ? Papa.parse<string[]>(stretch, dialect)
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

/** A row with a quote that is never closed, or that is far too long. `isLast` where the text ends inside it. */
export type BrokenRow = { line: number; isLast: boolean };

/**
 * Visits each row with its number as a spreadsheet shows it, and stops at a broken one. Cells are not trimmed.
 * Those that `isNeeded` does not mark may come empty.
 */
export function* eachCsvRow(
  text: string,
  dialect: Dialect,
  visit: (row: string[], line: number) => void,
  isNeeded?: Uint8Array,
): Steps<BrokenRow | null> {
  let line = 0;
  let size = WINDOW;
  for (let start = text.startsWith('\ufeff') ? 1 : 0; start < text.length; ) {
    const window = text.slice(start, start + size);
    const isLast = start + size >= text.length;
    const lineEnd = window.lastIndexOf(dialect.newline) + 1;
    const { rows, length } = wholeRows(isLast ? window : window.slice(0, lineEnd), dialect, isNeeded);
    if (length === 0) {
      if (isLast || size >= LONGEST_ROW) return { line: line + 1, isLast: isLast && lineEnd === 0 };
      size *= 2;
    }
    for (const row of rows) visit(row, ++line);
    start += length;
    yield start / text.length;
  }
  return null;
}
