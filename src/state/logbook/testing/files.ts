import Papa from 'papaparse';
import type { Field } from '../../../core/logbook/columns/fields';
import { assignField } from '../../../core/logbook/columns/headings';
import { sheetOf } from '../../../core/logbook/columns/sheet';
import type { Entry } from '../../../core/logbook/entry';
import type { ExportOptions } from '../../../core/logbook/export';
import type { Answers } from '../../../core/logbook/questions';
import { localMsOf } from '../../../core/weekend/localTime';
import { UNWATCHED } from '../../actions/job';
import { confirmImport } from '../confirm';
import { exportCsv } from '../export';
import { recallChoices } from '../layouts';
import { openLogbook } from '../open';
import { type Planned, planLogbook } from '../plan';
import { type Ticks, takenOf } from '../taken';

type Content = string | string[] | Uint8Array;

export function pagesOf(content: Content) {
  const bytes = new Uint8Array(Buffer.from(Array.isArray(content) ? content.join('\n') : content));
  return openLogbook({ name: 'log', sizeBytes: bytes.length, bytes: async () => bytes }, UNWATCHED);
}

/** As the import screen reads a file. `told` are the user's words on columns, by their place. */
export async function plan(content: Content, given: Answers = {}, told: [number, Field][] = []) {
  const sheet = sheetOf((await pagesOf(content))[0]?.rows ?? []);
  const recalled = await recallChoices(sheet.columns);
  const columns = told.reduce((all, [index, field]) => assignField(all, index, field), recalled.columns);
  const planned = await planLogbook(
    sheet,
    { columns, answers: { ...recalled.answers, ...given } },
    UNWATCHED,
  );
  return { ...planned, entries: planned.added.map(({ entry }) => entry) };
}

export const confirm = (planned: Planned, ticks: Ticks = {}, pace = UNWATCHED) =>
  confirmImport(
    planned,
    takenOf(planned, ticks),
    (assumed) => assumed.map(({ field }) => field).join(),
    { text: 'done' },
    pace,
  );

export async function bringIn(...what: Parameters<typeof plan>): Promise<void> {
  const planned = await plan(...what);
  if (planned.waiting > 0 || !(await confirm(planned)))
    throw new Error(`Not imported: ${JSON.stringify(planned.questions)}`);
}

export async function exported(device: { saved: { text: string }[] }, options: Partial<ExportOptions> = {}) {
  await exportCsv({ table: 'runs', decimalMark: '.', units: 'metric', ...options }, UNWATCHED);
  return device.saved.at(-1)?.text ?? '';
}

type Cells = Record<string, string>;

/** Changes each row of a CSV text, as someone would in a spreadsheet. */
export const edited = (text: string, change: (row: Cells, index: number) => Cells | Cells[]) =>
  Papa.unparse(Papa.parse<Cells>(text, { header: true, skipEmptyLines: true }).data.flatMap<Cells>(change));

/** "2026-03-14 09:30", on the track's clock. */
export const clockOf = (entry: Entry) =>
  new Date(localMsOf(entry)).toISOString().slice(0, 16).replace('T', ' ');
