import { type Kind, type Revision, revisionsOf, type Stamped, type Stored } from '../core/facts/kinds';
import type { Link } from '../core/facts/links';
import { packBrief } from '../core/facts/runBrief';
import type { Sql, SqlValue } from '../core/ports/sql';
import { parseStored } from './damage';

/** Rows a statement. Each statement is a round trip to SQLite's thread, which costs more than a row. */
export const BATCH = 500;

/** Matches any value of a list that is bound, as JSON, to one parameter. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export class MissingRecordError extends Error {}

export function batchesOf<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH) }, (_, at) =>
    items.slice(at * BATCH, (at + 1) * BATCH),
  );
}

/** `clauses` is what follows FROM: fixed text only, with every value in `params`. */
export async function selectRecords<Each extends Kind>(
  sql: Sql,
  kind: Each,
  clauses = '',
  params: readonly SqlValue[] = [],
): Promise<Stored[Each][]> {
  const rows = await sql.run<{ data: string }>(`SELECT data FROM ${kind} ${clauses}`, params);
  return rows.map(({ data }) => parseStored(data));
}

export async function selectStamped<Each extends Kind>(
  sql: Sql,
  kind: Each,
  clauses = '',
  params: readonly SqlValue[] = [],
): Promise<Stamped<Stored[Each]>[]> {
  const rows = await sql.run<{ data: string; stamps: string }>(
    `SELECT data, stamps FROM ${kind} ${clauses}`,
    params,
  );
  return rows.map(({ data, stamps }) => ({ fact: parseStored(data), stamps: parseStored(stamps) }));
}

export async function findRecord<Each extends Kind>(
  sql: Sql,
  kind: Each,
  id: string,
): Promise<Stored[Each] | null> {
  const [item] = await selectRecords(sql, kind, 'WHERE id = ?', [id]);
  return item ?? null;
}

export async function requireRecord<Each extends Kind>(
  sql: Sql,
  kind: Each,
  id: string,
): Promise<Stored[Each]> {
  const item = await findRecord(sql, kind, id);
  if (!item) throw new MissingRecordError(`No ${id} in ${kind}`);
  return item;
}

/** By id, without those that do not exist. */
export async function findStamped<Each extends Kind>(sql: Sql, kind: Each, ids: readonly string[]) {
  const found = new Map<string, Stamped<Stored[Each]>>();
  for (const batch of batchesOf(ids)) {
    for (const row of await selectStamped(sql, kind, `WHERE id ${IN_LIST}`, [JSON.stringify(batch)]))
      found.set(row.fact.id, row);
  }
  return found;
}

/** In the order of `ids`, without those that do not exist. */
export async function findRecords<Each extends Kind>(
  sql: Sql,
  kind: Each,
  ids: readonly string[],
): Promise<Stored[Each][]> {
  const found = await findStamped(sql, kind, ids);
  return ids.flatMap((id) => found.get(id) ?? []).map(({ fact }) => fact);
}

export async function missingIds(sql: Sql, kind: Kind, ids: readonly string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await sql.run<{ value: string }>(
    `SELECT value FROM json_each(?) WHERE NOT EXISTS (SELECT 1 FROM ${kind} WHERE ${kind}.id = value)`,
    [JSON.stringify([...new Set(ids)])],
  );
  return rows.map(({ value }) => value);
}

/** The records that have this link to any of `ids`. */
export async function findLinking(
  sql: Sql,
  { from, key, list }: Link,
  ids: readonly string[],
): Promise<Stamped[]> {
  if (ids.length === 0) return [];
  const condition = list
    ? `EXISTS (SELECT 1 FROM json_each(${key}) WHERE value ${IN_LIST})`
    : `${key} ${IN_LIST}`;
  return selectStamped(sql, from, `WHERE ${condition} ORDER BY +rowid`, [JSON.stringify(ids)]);
}

/** Makes one batch of rows of one kind what their revisions say. Only `Edit` calls it. */
export async function writeRows(sql: Sql, kind: Kind, revisions: readonly Revision[]): Promise<void> {
  const gone = revisions.filter(({ after }) => !after).map(({ id }) => id);
  if (gone.length > 0) await sql.run(`DELETE FROM ${kind} WHERE id ${IN_LIST}`, [JSON.stringify(gone)]);
  const rowOf = ({ fact, stamps }: Stamped) => [fact.id, JSON.stringify(fact), JSON.stringify(stamps)];
  const rows =
    kind === 'runs'
      ? revisionsOf(kind, revisions).flatMap(({ after }) =>
          after ? [[...rowOf(after), JSON.stringify(packBrief(after.fact))]] : [],
        )
      : revisions.flatMap(({ after }) => (after ? [rowOf(after)] : []));
  if (rows.length === 0) return;
  const columns = kind === 'runs' ? ['data', 'stamps', 'brief'] : ['data', 'stamps'];
  const placeholders = `(?${', ?'.repeat(columns.length)})`;
  await sql.run(
    `INSERT INTO ${kind} (id, ${columns.join(', ')}) VALUES ${rows.map(() => placeholders).join(', ')}
      ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`,
    rows.flat(),
  );
}
