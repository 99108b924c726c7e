import { splitDate } from '../../text/dates';
import { isDitto } from '../cells/meanings';
import { startsWithDigit } from '../cells/values';
import { ENGINE_FIELDS, type Field } from '../columns/fields';
import type { RowReader } from './rowReader';

/** What logbooks write only where it changes, each with what must be the same for an empty cell to mean "as above". */
const CARRIED: { field: Field; within: Field[] }[] = [
  { field: 'date', within: [] },
  { field: 'track', within: ['date'] },
  { field: 'altitudeM', within: ['date', 'track'] },
  { field: 'kart', within: ['date', 'engine'] },
  ...[...ENGINE_FIELDS, 'engineName' as const].map((field): (typeof CARRIED)[0] => ({
    field,
    within: ['date', 'kart', 'engine'],
  })),
];

/** Puts the cell above in place of each ditto mark, and of each empty cell that means the same. */
export function carryDown(row: RowReader, above: RowReader | undefined): void {
  const { cells, sheet } = row;
  function carry(index: number, field: Field) {
    cells[index] = above?.cells[index] ?? '';
    row.fills.push({ from: 'rowAbove', field });
  }
  sheet.columns.forEach(({ field }, index) => {
    const cell = cells[index];
    if (!cell || startsWithDigit(cell) || field === 'ignore' || !isDitto(cell)) return;
    if (above?.cells[index]) carry(index, field);
    else if (field !== 'note') {
      row.problems.push({ code: 'nothingAbove', field });
      cells[index] = '';
    }
  });
  if (!above) return;
  const isSame = (field: Field) =>
    !row.raw(field) || splitDate(row.raw(field)).date === splitDate(above.raw(field)).date;
  CARRIED.forEach(({ field, within }) => {
    if (!row.raw(field) && above.raw(field) && within.every(isSame)) carry(sheet.indexOf[field] ?? 0, field);
  });
}
