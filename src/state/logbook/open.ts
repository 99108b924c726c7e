import { readCsv } from '../../core/logbook/cells/csv';
import { type GridRow, isWorkbook, LOGBOOK_LIMITS, Refusal } from '../../core/logbook/cells/grid';
import type { PickedFile } from '../../core/ports/device';
import { type Pace, runSteps } from '../actions/job';

/** One sheet of a workbook, or all of a CSV file, which has no name. */
export type Page = { name: string; rows: GridRow[] };

/** The sheets that hold anything. It throws a `Refusal` for a file that cannot be imported. */
export async function openLogbook(file: PickedFile, pace: Pace): Promise<Page[]> {
  // Refused by its size, before any of it is read.
  if (file.sizeBytes > LOGBOOK_LIMITS.bytes) throw new Refusal('tooLarge');
  const bytes = await file.bytes();
  const pages = isWorkbook(bytes)
    ? await (await import('../../core/logbook/cells/workbook')).readWorkbook(bytes)
    : [{ name: '', rows: await runSteps(readCsv(bytes), pace) }];
  await pace(1);
  const filled = pages.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw new Refusal('empty');
  return filled;
}
