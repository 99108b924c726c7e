import { utf8toString } from '@exodus/bytes/utf8.js';
import type { Steps } from '../../steps';
import { eachCsvRow, firstRows } from '../../text/csv';
import { findHeader } from '../columns/sheet';
import { addRow, type GridRow, HEADER_SEARCH_ROWS, Refusal } from './grid';

const START_LENGTH = 65_536;

function decode(bytes: Uint8Array): string {
  try {
    return utf8toString(bytes).replaceAll('\0', '').replaceAll('\ufeff', '');
  } catch {
    throw new Refusal('notUtf8');
  }
}

/** The separator under which the column names are the most convincing, and those names. */
export const csvHeaderOf = (text: string) =>
  [...firstRows(text.slice(0, START_LENGTH), HEADER_SEARCH_ROWS)]
    .map(({ dialect, rows }) => ({ dialect, ...findHeader(rows) }))
    .reduce((best, other) => (other.score > best.score ? other : best));

/** The cells of a CSV file as people and spreadsheets save it. */
export function* readCsv(bytes: Uint8Array): Steps<GridRow[]> {
  let text = decode(bytes);
  const { dialect, names } = csvHeaderOf(text);
  const { delimiter, newline } = dialect;
  // A quote opens a cell only right after the separator, so a file typed with ", " has its spaces taken out.
  if (names.length > 1 && names.slice(1).every((name) => name.startsWith(' '))) {
    text = text.replace(new RegExp(`[${delimiter}] +"(?!"[^"${delimiter}\r\n])`, 'g'), `${delimiter}"`);
  }
  const rows: GridRow[] = [];
  const broken = yield* eachCsvRow(text, dialect, (cells, line) => addRow(rows, cells, line));
  // After a stray quote, later rows would be swallowed into one cell.
  if (broken && !broken.isLast) throw new Refusal('brokenRow', broken.line);
  if (broken) return [...rows, { line: broken.line, cells: [], isCut: true }];
  const [before, last] = rows.slice(-2);
  const isShort = ({ cells }: GridRow) => cells.length < names.length;
  if (before && last) last.isCut = !text.endsWith(newline) && isShort(last) && !isShort(before);
  return rows;
}
