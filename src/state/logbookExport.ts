import { writeDate } from '../core/logbook/dates';
import { csvHeader, csvRows, type ExportOptions } from '../core/logbook/export';
import { eachEntryBatch } from '../db/logbook';
import type { Pace } from './job';
import { services } from './services';

export async function exportCsv(
  options: ExportOptions,
  pace: Pace,
): Promise<'saved' | 'cancelled' | 'empty'> {
  const { db, files, now } = services();
  const parts = [csvHeader(options)];
  const count = await eachEntryBatch(db, options.table, async (entries, fraction) => {
    await pace(fraction);
    parts.push(csvRows(entries, options));
  });
  if (count === 0) return 'empty';
  const [day] = writeDate(now().getTime()).split(' ');
  const name = `carb-tuner-${options.table}-${day}.csv`;
  return (await files.save({ name, mimeType: 'text/csv', text: parts.join('') })) ? 'saved' : 'cancelled';
}
