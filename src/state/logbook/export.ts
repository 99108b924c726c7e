import { csvFiles, csvWriter, type ExportOptions } from '../../core/logbook/export';
import { writeDay } from '../../core/text/dates';
import { eachEntryBatch } from '../../db/logbook';
import type { Pace } from '../actions/job';
import { services } from '../services';
import { useStore } from '../store';

export async function exportCsv(
  options: ExportOptions,
  pace: Pace,
): Promise<'saved' | 'cancelled' | 'empty'> {
  const { db, files, now } = services();
  const { header, rowOf } = csvWriter(options, useStore.getState());
  const csv = csvFiles(header);
  await eachEntryBatch(db, options.table, async (entries, fraction) => {
    await pace(fraction);
    csv.add(entries.map(rowOf).join(''), entries.length);
  });
  const texts = csv.texts();
  if (texts.length === 0) return 'empty';
  const day = writeDay(now());
  for (const [index, text] of texts.entries()) {
    const part = texts.length > 1 ? `-${index + 1}-of-${texts.length}` : '';
    const name = `carb-tuner-${options.table}-${day}${part}.csv`;
    if ((await files.save({ name, mimeType: 'text/csv', text })) === 'cancelled') return 'cancelled';
  }
  return 'saved';
}
