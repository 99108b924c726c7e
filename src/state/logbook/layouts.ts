import * as v from 'valibot';
import { FIELDS } from '../../core/logbook/columns/fields';
import { assignField, type Column, unitsFor } from '../../core/logbook/columns/headings';
import type { Answers } from '../../core/logbook/questions';
import type { Sql } from '../../core/ports/sql';
import { fold } from '../../core/text/words';
import { readSetting, writeSetting } from '../../db/settings';
import { services } from '../services';

const LAYOUTS_KEPT = 20;

const LayoutSchema = v.object({
  headers: v.array(v.string()),
  /** The columns that the user has told the meaning of. */
  told: v.array(v.object({ header: v.string(), field: v.picklist(FIELDS), unit: v.nullable(v.string()) })),
  answers: v.record(v.string(), v.optional(v.union([v.string(), v.number()]))),
});

/** What the user said of each layout of logbook, the latest first. */
const LAYOUTS = { key: 'logbookLayouts', schema: v.array(LayoutSchema) };

/** How a sheet is to be read. */
export type Choices = { columns: Column[]; answers: Answers };

/** A column without a name, or with one that another has, is known by its place. */
function headersOf(columns: Column[]): string[] {
  const names = columns.map(({ header }) => fold(header));
  return names.map((name, index) => (name && names.indexOf(name) === index ? name : `${name}#${index}`));
}

/** A layout stays the same when columns are moved, or when some are added or some dropped. */
function isSameLayout(a: string[], b: string[]): boolean {
  const shared = a.filter((header) => b.includes(header)).length;
  return shared === Math.min(a.length, b.length) && shared > Math.max(a.length, b.length) / 2;
}

/** `found` are the columns as the app reads them unaided. */
export async function recallChoices(found: Column[]): Promise<Choices> {
  const headers = headersOf(found);
  const layout = (await readSetting(services().db, LAYOUTS))?.find((each) =>
    isSameLayout(each.headers, headers),
  );
  let columns = found;
  for (const told of layout?.told ?? []) {
    const index = headers.indexOf(told.header);
    const unit = unitsFor(told.field).find((id) => id === told.unit) ?? null;
    if (index >= 0)
      columns = assignField(columns, index, told.field).map((column, at) =>
        at === index ? { ...column, unit } : column,
      );
  }
  return { columns, answers: layout?.answers ?? {} };
}

/** These are about particular rows, and say nothing of the next file's. */
const isPassing = (answerId: string) => answerId.startsWith('reference:');

export async function rememberChoices(
  sql: Sql,
  found: Column[],
  { columns, answers }: Choices,
): Promise<void> {
  const headers = headersOf(found);
  const told = columns.flatMap(({ field, unit }, at) =>
    field === found[at]?.field && unit === found[at].unit ? [] : { header: headers[at] ?? '', field, unit },
  );
  const lasting = Object.fromEntries(Object.entries(answers).filter(([id]) => !isPassing(id)));
  const others =
    (await readSetting(sql, LAYOUTS))?.filter((each) => !isSameLayout(each.headers, headers)) ?? [];
  await writeSetting(sql, LAYOUTS, [{ headers, told, answers: lasting }, ...others].slice(0, LAYOUTS_KEPT));
}
