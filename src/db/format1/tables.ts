import * as v from 'valibot';
import {
  type Data1,
  data1From,
  LINKS_1,
  LIST_NAMES_1,
  LISTS_1,
  type List1,
  Settings1,
} from '../../core/format1/schemas';
import type { Sql } from '../../core/ports/sql';
import { DamagedDataError, parseStored } from '../damage';
import type { OnProgress } from '../edit/edit';
import { BATCH } from '../records';

function intact<Value>(schema: v.GenericSchema<unknown, Value>, stored: unknown): Value {
  const result = v.safeParse(schema, stored, { abortEarly: true });
  if (!result.success)
    throw new DamagedDataError(`A stored record has a bad ${v.getDotPath(result.issues[0])}`);
  return result.output;
}

/** Each document of the settings table, by its key, and those of them that a backup held too. */
export async function readDocuments1(sql: Sql) {
  const rows = await sql.run<{ key: string; data: string }>('SELECT key, data FROM settings');
  const documents: Record<string, unknown> = Object.fromEntries(
    rows.map(({ key, data }) => [key, parseStored(data)]),
  );
  return { documents, settings: intact(Settings1, documents) };
}

export async function countRecords1(sql: Sql): Promise<number> {
  const counts = LIST_NAMES_1.map((list) => `(SELECT count(*) FROM ${list})`);
  const [row] = await sql.run<{ total: number }>(`SELECT ${counts.join(' + ')} AS total`);
  return row?.total ?? 0;
}

async function readList(sql: Sql, list: List1, onBatch: (size: number) => Promise<void>): Promise<unknown[]> {
  const links = LINKS_1.filter(({ from }) => from === list).map(({ key }) => key);
  const items: unknown[] = [];
  for (let last = 0; ; ) {
    const rows = await sql.run<{ place: number; data: string }>(
      `SELECT rowid AS place, ${['id', ...links, 'data'].join(', ')} FROM ${list} WHERE rowid > ? ORDER BY rowid LIMIT ${BATCH}`,
      [last],
    );
    for (const { place, data, ...columns } of rows) {
      items.push(intact<unknown>(LISTS_1[list], { ...parseStored(data), ...columns }));
      last = place;
    }
    await onBatch(rows.length);
    if (rows.length < BATCH) return items;
  }
}

export async function readData1(
  sql: Sql,
  settings: Settings1,
  total: number,
  onProgress: OnProgress,
): Promise<Data1> {
  const lists = new Map<List1, unknown[]>();
  let done = 0;
  function onBatch(size: number): Promise<void> {
    done += size;
    return onProgress(done / Math.max(1, total));
  }
  for (const list of LIST_NAMES_1) lists.set(list, await readList(sql, list, onBatch));
  return data1From(settings, lists);
}

/** Indexes and triggers go with their tables. */
export async function dropTables1(sql: Sql): Promise<void> {
  await sql.run('DROP VIEW setupWords');
  for (const table of [...LIST_NAMES_1, 'setupSearch', 'settings']) await sql.run(`DROP TABLE ${table}`);
}
