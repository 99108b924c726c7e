import { isBlank } from '../../text/words';

/** `bytes` applies to a workbook as it is unpacked, too. */
export const LOGBOOK_LIMITS = { bytes: 50 * 1024 * 1024, rows: 100_000, columns: 200 } as const;

/** How far down the column names may stand. */
export const HEADER_SEARCH_ROWS = 50;

/** `line` is the row's number as a spreadsheet shows it. `isCut` where the file ends in the middle of it. */
export type GridRow = { line: number; cells: string[]; isCut?: boolean };

type Limit = 'tooLarge' | 'tooManyRows' | 'tooManyColumns';

/** Why a whole file cannot be imported. */
export class Refusal extends Error {
  constructor(
    readonly code: Limit | 'workbook' | 'notUtf8' | 'empty' | 'noRows' | 'brokenRow',
    readonly line = 0,
  ) {
    super(code);
  }
}

/** Undoes the apostrophe with which an export keeps a spreadsheet from running a cell as a formula. */
const clean = (cell: string) => (cell[0] === "'" ? cell.replace(/^'(?='*\s*[=+\-@])/, '') : cell).trim();

/** Adds a row unless it is empty. */
export function addRow(rows: GridRow[], written: string[], line: number): void {
  const cells = written.map(clean);
  if (cells.splice(LOGBOOK_LIMITS.columns).some(Boolean)) throw new Refusal('tooManyColumns');
  if (!cells.every(isBlank)) rows.push({ line, cells });
  // Spreadsheets save rows that were only ever formatted, up to their own last row.
  if (rows.length > LOGBOOK_LIMITS.rows + HEADER_SEARCH_ROWS || line > 2 ** 20 + 1)
    throw new Refusal('tooManyRows');
}

/** By the signatures of a zip archive (.xlsx, .ods, .numbers) and of the older .xls. */
export const isWorkbook = (bytes: Uint8Array) =>
  ['80,75,3,4', '208,207,17,224'].includes(bytes.slice(0, 4).join());
