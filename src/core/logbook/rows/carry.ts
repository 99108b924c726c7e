import { splitDate } from '../../text/dates';
import { isDitto } from '../cells/meanings';
import { startsWithDigit } from '../cells/values';
import type { Field } from '../columns/fields';
import type { RowReader } from './rowReader';

/** What logbooks write only where it changes, each with what must be the same for an empty cell to mean "as above". */
const CARRIED: { fields: Field[]; within: Field[] }[] = [
  { fields: ['date'], within: [] },
  { fields: ['track', 'altitudeM'], within: ['date', 'track'] },
  { fields: ['kart', 'engine', 'evo', 'restrictor', 'engineName'], within: ['date', 'kart', 'engine'] },
];

/** Stands for a cell that cannot be known. A ditto mark that finds nothing above it does too. */
export const UNKNOWN = '"';
const isMark = (cell: string | undefined) => cell && !startsWithDigit(cell) && isDitto(cell);

/** Puts the cell above in place of each ditto mark, and of each empty cell that means the same. */
export function carryDown(row: RowReader, above: readonly string[]): void {
  const { cells, sheet } = row;
  function carry(index: number, field: Field) {
    cells[index] = above[index] || cells[index] || '';
    if (!isMark(cells[index])) row.fills.push({ from: 'rowAbove', field });
    else if (field !== 'note') row.problems.push({ code: 'nothingAbove', field });
  }
  sheet.columns.forEach(({ field }, index) => {
    if (field !== 'ignore' && isMark(cells[index])) carry(index, field);
  });
  const over = (field: Field) => above[sheet.indexOf[field] ?? above.length] ?? '';
  const isSame = (field: Field) =>
    !row.raw(field) ||
    over(field) === UNKNOWN ||
    splitDate(row.raw(field)).date === splitDate(over(field)).date;
  CARRIED.forEach(({ fields, within }) => {
    fields.forEach((field) => {
      if (over(field) && !row.raw(field) && within.every(isSame)) carry(sheet.indexOf[field] ?? 0, field);
    });
  });
}
