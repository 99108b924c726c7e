import { utf8toString } from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';
import type { Steps } from '../steps';
import { isBlank } from '../text/words';
import { type Column, matchColumns, recognise } from './columns';
import { checkAgainstValues } from './columnValues';
import { LOGBOOK_LIMITS } from './limits';

/** `line` is the row's number as a spreadsheet shows it. */
export type SheetRow = { line: number; cells: string[] };

export type Sheet = {
  columns: Column[];
  rows: SheetRow[];
  /** Rows with text above the column names, such as a title. They are not imported. */
  rowsAbove: number;
};

type SheetRefusal =
  | { code: 'tooLarge' | 'tooManyRows' | 'tooManyColumns' | 'workbook' | 'notUtf8' | 'empty' | 'noRows' }
  | { code: 'brokenRow'; line: number };

export type SheetReading = { ok: true; sheet: Sheet } | { ok: false; refusal: SheetRefusal };

const DELIMITERS = [',', ';', '\t', '|'];
/** Characters parsed in one step. No row may be longer. */
const WINDOW = 500_000;
const HEADER_SEARCH_ROWS = 50;
/** Spreadsheets save rows that were only ever formatted, up to their own last row. */
const MOST_LINES = 1_048_576;

const refuse = (refusal: SheetRefusal): SheetReading => ({ ok: false, refusal });

/** Undoes the apostrophe with which an export keeps a spreadsheet from running a cell as a formula. */
const cleanCell = (cell: string) => cell.trim().replace(/^'(?='*\s*[=+\-@])/, '');

const hasText = (cells: string[]) => cells.some((cell) => cell.trim() !== '');

/** The separator and row under which most cells are known column names; failing that, the widest row. */
function findHeader(start: string) {
  let best = { delimiter: ',', line: 0, score: 0 };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(start, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROWS });
    for (const [index, row] of data.entries()) {
      const cells = row.slice(0, LOGBOOK_LIMITS.columns).filter((cell) => cell.trim());
      const known = new Set(cells.flatMap((cell) => recognise(cell)?.field ?? [])).size;
      const named = cells.filter((cell) => !/^[\s\d.,:/-]*$/.test(cell)).length;
      const score = (known > 1 ? known * LOGBOOK_LIMITS.columns : 0) + named;
      if (score > best.score) best = { delimiter, line: index + 1, score };
    }
  }
  return best;
}

function* parseRows(text: string, delimiter: string): Steps<SheetRow[] | SheetRefusal> {
  const rows: SheetRow[] = [];
  let line = 0;
  for (let start = 0; start < text.length; ) {
    const parsed: Papa.ParseStepResult<string[]>[] = [];
    Papa.parse<string[]>(text.slice(start, start + WINDOW), {
      delimiter,
      newline: '\n',
      step: (row) => parsed.push(row),
    });
    const isLast = start + WINDOW >= text.length;
    // The window's last row may be cut short, so the next window starts with it.
    if (!isLast) parsed.pop();
    const end = parsed.at(-1)?.meta.cursor;
    if (end === undefined) return { code: 'brokenRow', line: line + 1 };
    for (const { data, errors } of parsed) {
      line++;
      // After a stray quote, later rows would be swallowed into one cell.
      if (errors.length > 0) return { code: 'brokenRow', line };
      if (!hasText(data)) continue;
      if (hasText(data.slice(LOGBOOK_LIMITS.columns))) return { code: 'tooManyColumns' };
      rows.push({ line, cells: data.slice(0, LOGBOOK_LIMITS.columns).map(cleanCell) });
    }
    if (rows.length > LOGBOOK_LIMITS.rows + HEADER_SEARCH_ROWS || line > MOST_LINES + 1) {
      return { code: 'tooManyRows' };
    }
    start = isLast ? text.length : start + end;
    yield start / text.length;
  }
  return rows;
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

function decode(bytes: Uint8Array): string | SheetRefusal {
  // The signatures of a zip archive (.xlsx, .ods, .numbers) and of the older .xls.
  const signature = bytes.slice(0, 4).join();
  if (signature === '80,75,3,4' || signature === '208,207,17,224') return { code: 'workbook' };
  try {
    return utf8toString(bytes);
  } catch {
    return { code: 'notUtf8' };
  }
}

/** Reads a CSV file as people and spreadsheets save it, and matches its columns by name. */
export function* readSheet(bytes: Uint8Array): Steps<SheetReading> {
  if (bytes.length > LOGBOOK_LIMITS.bytes) return refuse({ code: 'tooLarge' });
  const decoded = decode(bytes);
  if (typeof decoded !== 'string') return refuse(decoded);
  let text = decoded.replace(/\r\n?/g, '\n').replace(/[\0\ufeff]/g, '');
  const { delimiter, line: headerLine } = findHeader(text.slice(0, WINDOW));
  if (headerLine === 0) return refuse({ code: 'empty' });

  // A quote opens a cell only right after the separator, so a file typed with ", " has its spaces taken out.
  const names = text.slice(0, WINDOW).split('\n', headerLine).pop()?.split(delimiter).slice(1) ?? [];
  if (names.length > 0 && names.every((name) => name.startsWith(' '))) {
    text = text.replace(new RegExp(`[${delimiter}] +"(?!"[^${delimiter}\n])`, 'g'), `${delimiter}"`);
  }

  const all = yield* parseRows(text, delimiter);
  if (!Array.isArray(all)) return refuse(all);
  const rowsAbove = all.findIndex((row) => row.line >= headerLine);
  const headers = all[rowsAbove]?.cells ?? [];
  const joined = withUnits(headers, all[rowsAbove + 1]?.cells ?? []);
  const rows = all.slice(rowsAbove + (joined ? 2 : 1));
  if (rows.length === 0) return refuse({ code: 'noRows' });
  if (rows.length > LOGBOOK_LIMITS.rows) return refuse({ code: 'tooManyRows' });
  const columns = checkAgainstValues(
    matchColumns(joined ?? headers),
    rows.map(({ cells }) => cells),
  );
  return { ok: true, sheet: { columns, rows, rowsAbove } };
}
