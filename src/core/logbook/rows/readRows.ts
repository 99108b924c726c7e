import type { Model } from '../../model';
import { eachInSteps, type Steps, stretch } from '../../steps';
import { isSummary } from '../cells/meanings';
import { startsWithDigit } from '../cells/values';
import type { Sheet } from '../columns/sheet';
import { survey } from '../columns/survey';
import type { Entry, When } from '../entry';
import type { Owners } from '../facts/owners';
import type { Answers } from '../questions';
import { readRecord } from '../record';
import { carryDown, UNKNOWN } from './carry';
import { readEntry } from './readEntry';
import { rainAfter } from './readRun';
import { readWhen } from './readWhen';
import { RowReader } from './rowReader';

/** A row that reads without a problem or an open question. */
export type GoodRow = { row: RowReader; when: When; entry: Entry };

/** `good` is in the order in which they ran, as far as the file's order tells it. */
export type Rows = { all: RowReader[]; good: GoodRow[] };

export const dayAndKartOf = ({ when, entry }: GoodRow) => `${when.day} ${entry.kartId}`;

/** Where the days run backwards, so may each day's rows, and without times only the user knows. */
function isNewestFirst(good: GoodRow[]): boolean {
  const steps = good.map(({ when }, at) =>
    Math.sign((when.day ?? 0) - (good[at - 1]?.when.day ?? when.day ?? 0)),
  );
  if (steps.reduce((sum, step) => sum + step, 0) >= 0) return false;
  const untimed = good.filter(({ when, entry }) => when.seconds === null && entry.kind === 'runs');
  if (new Set(untimed.map(dayAndKartOf)).size === untimed.length) return false;
  return untimed.map(({ row }) => row.ask('rowOrder', ''))[0] === 'newestFirst';
}

const saysTotal = (cell = '') => !startsWithDigit(cell) && isSummary(cell);

export function* readRows(
  sheet: Sheet,
  answers: Answers,
  owners: Owners,
  model: Model,
  now: number,
): Steps<Rows> {
  const reading = yield* stretch(0, 0.1, survey(sheet, answers));
  const recordAt = reading.indexOf.record;
  const rows: Rows = { all: [], good: [] };
  const kartsLast = new Map<string, When>();
  const above: { cells: string[]; when?: When; rain: string } = { cells: [], rain: '' };

  const reads = eachInSteps(sheet.rows, ({ line, cells, isCut }) => {
    const record = recordAt !== undefined && cells[recordAt];
    const row = new RowReader(reading, line, cells.slice(), record ? readRecord(record) : undefined);
    rows.all.push(row);
    if (isCut) row.problems.push({ code: 'cut' });
    else if (cells.slice(sheet.columns.length).some(Boolean)) {
      row.problems.push({ code: 'extraCells' });
      // Any of its cells may have slipped into the next column.
      above.cells = cells.map((cell, index) => (cell ? UNKNOWN : (above.cells[index] ?? '')));
    } else if (!row.exported && (saysTotal(cells.find(Boolean)) || saysTotal(row.raw('date')))) {
      row.problems.push({ code: 'summary' });
    } else {
      if (!row.exported) carryDown(row, above.cells);
      above.cells = row.cells;
    }
    if (row.problems.length > 0) return;

    const when = readWhen(row, now, above.when, kartsLast.get(row.raw('kart')));
    const rain = when?.day === above.when?.day ? above.rain : '';
    const entry = readEntry(row, when, rain, owners, model);
    if (when && entry) rows.good.push({ row, when, entry });
    if (when) kartsLast.set(row.raw('kart'), when);
    above.when = when ?? above.when;
    above.rain = row.exported ? '' : rainAfter(row, rain);
  });
  yield* stretch(0.1, 1, reads);
  if (isNewestFirst(rows.good)) rows.good.reverse();
  return rows;
}
