import type { Row } from './table';

/** Gives NaN for a cell that holds no number. */
export type NumberReader = (cell: string | undefined) => number;

/** "11,042" or "11.042": a thousand times apart, depending on the file's decimal mark. */
const EITHER_WAY = /^[-+]?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED = /^([-+]?\d{1,3}(?:(?:,\d{3})+(?=\.)|(?:\.\d{3})+(?=,)))[.,](\d+)$/;
const PLAIN = /^[-+]?\d*[.,]?\d+(?:e[-+]?\d+)?$/i;
const LONGEST_NUMBER = 40;
const TELLING_ROWS = 20;

const bare = (cell: string) =>
  cell
    .normalize('NFKC')
    .replace(/[\s'’"%]/g, '')
    .replace('−', '-');

/** A number whose last point or comma is its decimal mark. */
export function readDecimal(cell: string): number {
  const text = cell.length > LONGEST_NUMBER ? '' : bare(cell);
  if (PLAIN.test(text)) return Number(text.replace(',', '.'));
  const [, whole, fraction] = GROUPED.exec(text) ?? [];
  return whole ? Number(`${whole.replace(/[.,]/g, '')}.${fraction}`) : Number.NaN;
}

/** Reads numbers with the decimal mark that most of the telling cells in `rows` have. */
export function numberReader(rows: readonly Row[]): NumberReader {
  const telling = rows
    .slice(0, TELLING_ROWS)
    .flat()
    .filter((cell) => cell.length <= LONGEST_NUMBER && PLAIN.test(cell) && !EITHER_WAY.test(cell));
  const count = (mark: string) => telling.filter((cell) => cell.includes(mark)).length;
  const hasDecimalComma = count(',') > count('.');
  const groupMark = hasDecimalComma ? '.' : ',';
  return (cell) => {
    if (!cell) return Number.NaN;
    const plain = hasDecimalComma ? 0 : Number(cell);
    if (plain) return plain;
    if (cell.includes(groupMark)) {
      const text = bare(cell);
      return EITHER_WAY.test(text) ? Number(text.replace(groupMark, '')) : readDecimal(text);
    }
    const value = Number(hasDecimalComma ? cell.replace(',', '.') : cell);
    // `Number` takes a cell of spaces for 0.
    return value || (value === 0 && cell.includes('0') ? 0 : readDecimal(cell));
  };
}

/** Seconds, from "58.51", "0:58,510", "00:00:58.5" or 1'02"30. */
export function readSeconds(cell = ''): number {
  return cell
    .replace(/(\d)(?:"|'')(?=\d)/, '$1.')
    .split(/[:']/)
    .reduce((total, part) => total * 60 + readDecimal(part), 0);
}
