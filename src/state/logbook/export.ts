import { csvFiles, csvWriter, type ExportOptions } from '../../core/logbook/export';
import { writeDay } from '../../core/text/dates';
import { type Among, eachEntryBatch } from '../../db/logbook';
import type { Pace } from '../actions/job';
import { services } from '../services';
import { useStore } from '../store';

/** Saves a whole table. With `only`, it hands the share sheet just those ids, under that name. */
export async function exportCsv(
  options: ExportOptions,
  pace: Pace,
  only?: Among & { name: string },
): Promise<'saved' | 'cancelled' | 'empty'> {
  const { db, files, now } = services();
  const { header, rowOf } = csvWriter(options, useStore.getState());
  const csv = csvFiles(header);
  await eachEntryBatch(
    db,
    options.table,
    async (batch, fraction) => {
      await pace(fraction);
      const entries = only ? batch.filter(({ fact }) => only.ids.includes(fact.id)) : batch;
      csv.add(entries.map(rowOf).join(''), entries.length);
    },
    only,
  );
  const texts = csv.texts();
  if (texts.length === 0) return 'empty';
  const stem = only?.name ?? `carb-tuner-${options.table}-${writeDay(now())}`;
  for (const [index, text] of texts.entries()) {
    const part = texts.length > 1 ? `-${index + 1}-of-${texts.length}` : '';
    const file = { name: `${stem}${part}.csv`, mimeType: 'text/csv', text };
    if ((await files[only ? 'share' : 'save'](file)) === 'cancelled') return 'cancelled';
  }
  return 'saved';
}
