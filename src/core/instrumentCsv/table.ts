import type { Steps } from '../steps';
import { type Dialect, eachCsvRow, firstRows } from '../text/csv';
import { type FileRefusal, LONGEST_FILE, refuse } from './refusal';

export type Row = readonly string[];

/** The start of an export: facts about the recording, a row of column names, and the first rows below it. */
export type Table = { ok: true; dialect: Dialect; above: Row[]; names: Row; below: Row[] };

/** The characters at the start of a file that tell its kind. */
export const START_LENGTH = 32_768;

const START_ROWS = 120;
const MOST_COLUMNS = 1000;

/** Finds the separator under which some row near the start passes as the column names. */
export function findTable(text: string, isNames: (row: Row) => boolean): Table | FileRefusal {
  const start = text.slice(0, START_LENGTH);
  if (start.startsWith('PK\x03\x04')) return refuse('archive');
  if (text.length > LONGEST_FILE) return refuse('tooLarge');
  if (start.trim() === '') return refuse('empty');
  for (const { dialect, rows: data } of firstRows(start, START_ROWS)) {
    const rows = data.map((row) => row.slice(0, MOST_COLUMNS).map((cell) => cell.replace(/\0/g, '').trim()));
    const index = rows.findIndex(isNames);
    const names = rows[index];
    if (!names) continue;
    const below = rows.slice(index + 1).filter((row) => row.some(Boolean));
    return { ok: true, dialect, above: rows.slice(0, index), names, below };
  }
  return refuse(start.includes('\0') ? 'closedFormat' : 'foreign');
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
  let previous: Row = [];
  let last: Row = [];
  function take(row: Row, line: number) {
    if (line > above.length + 1) visit(row, line);
    previous = last;
    last = row;
  }
  const broken = yield* eachCsvRow(text, dialect, take, isNeeded);
  if (broken) return broken.isLast ? refuse('cut') : { ...refuse('brokenRow'), line: broken.line };
  const endsInRow = !text.endsWith(dialect.newline) && /^\s*\d/.test(last.find(Boolean) ?? '');
  // A row that is shorter than the one before may have lost the end of its last cell too.
  const whole = last.length < previous.length ? last.length - 1 : last.length;
  return endsInRow && needed.some(({ index }) => index >= whole) ? refuse('cut') : null;
}
