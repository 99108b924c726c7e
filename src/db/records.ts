import * as v from 'valibot';
import type { Sql, SqlValue } from '../core/ports/sql';
import { parseStored } from './damage';
import type { Stored, Table } from './tables';

/** Rows a statement. Each statement is a round trip to SQLite's thread, which costs more than a row. */
const BATCH = 500;

/** Matches any value of a list that is bound, as JSON, to one parameter. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export class MissingRecordError extends Error {}

export type Row = { data: string };

const plainColumns = (table: Table) => ['id', ...table.links.map((link) => link.field)];

export const columnsOf = (table: Table) => [...plainColumns(table), 'data'].join(', ');

export function fromRow<Item>({ data, ...columns }: Row): Item {
  return { ...parseStored(data), ...columns };
}

/** Everything is checked on its way in, so the database holds nothing that a restore would refuse. */
function toRow(table: Table, item: Stored): SqlValue[] {
  const data: Record<string, unknown> = v.parse(table.schema, item);
  const columns = plainColumns(table).map((column) => {
    const value = data[column];
    data[column] = undefined;
    return typeof value === 'string' ? value : null;
  });
  return [...columns, JSON.stringify(data)];
}

/** `clauses` is what follows FROM: fixed text only, with every value in `params`. */
export async function selectRecords<Item extends Stored>(
  sql: Sql,
  table: Table<Item>,
  clauses: string,
  params: readonly SqlValue[] = [],
): Promise<Item[]> {
  const rows = await sql.run<Row>(`SELECT ${columnsOf(table)} FROM ${table.name} ${clauses}`, params);
  return rows.map(fromRow<Item>);
}

export async function findRecord<Item extends Stored>(sql: Sql, table: Table<Item>, id: string) {
  const [item] = await selectRecords(sql, table, 'WHERE id = ?', [id]);
  return item ?? null;
}

export async function requireRecord<Item extends Stored>(sql: Sql, table: Table<Item>, id: string) {
  const item = await findRecord(sql, table, id);
  if (!item) throw new MissingRecordError(`No ${id} in ${table.name}`);
  return item;
}

/** In the order of `ids`, without those that do not exist. */
export async function findRecords<Item extends Stored>(sql: Sql, table: Table<Item>, ids: readonly string[]) {
  const found = await selectRecords(sql, table, `WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
  const byId = new Map(found.map((item) => [item.id, item]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

/** Reads a whole table in the order it was written, a batch at a time. */
export async function eachBatch<Item extends Stored>(
  sql: Sql,
  table: Table<Item>,
  visit: (items: Item[]) => void | Promise<void>,
): Promise<void> {
  for (let after = 0; ; ) {
    const rows = await sql.run<Row & { cursor: number }>(
      `SELECT rowid AS cursor, ${columnsOf(table)} FROM ${table.name} WHERE rowid > ? ORDER BY rowid LIMIT ${BATCH}`,
      [after],
    );
    const last = rows.at(-1);
    if (!last) return;
    await visit(rows.map(({ cursor: _, ...row }) => fromRow<Item>(row)));
    after = last.cursor;
  }
}

/** Runs a statement for each batch of records. It is given their values as a VALUES clause. */
async function withValues(
  sql: Sql,
  table: Table,
  items: readonly Stored[],
  statement: (values: string) => string,
) {
  const placeholders = `(${plainColumns(table).fill('?').join(', ')}, ?)`;
  for (let start = 0; start < items.length; start += BATCH) {
    const batch = items.slice(start, start + BATCH);
    await sql.run(
      statement(`VALUES ${batch.map(() => placeholders).join(', ')}`),
      batch.flatMap((item) => toRow(table, item)),
    );
  }
}

export const insertRecords = <Item extends Stored>(sql: Sql, table: Table<Item>, items: readonly Item[]) =>
  withValues(sql, table, items, (values) => `INSERT INTO ${table.name} (${columnsOf(table)}) ${values}`);

/** Writes whole records over those with their ids. */
export function rewriteRecords<Item extends Stored>(sql: Sql, table: Table<Item>, items: readonly Item[]) {
  const [, ...assignments] = [...plainColumns(table), 'data'].map((name, at) => `${name} = column${at + 1}`);
  const update = `UPDATE ${table.name} SET ${assignments.join(', ')}`;
  return withValues(sql, table, items, (values) => `${update} FROM (${values}) WHERE id = column1`);
}

/** Changes the fields given, and returns the record as it was. */
export async function updateRecord<Item extends Stored>(
  sql: Sql,
  table: Table<Item>,
  id: string,
  fields: Partial<NoInfer<Item>>,
): Promise<Item> {
  const before = await requireRecord(sql, table, id);
  await rewriteRecords(sql, table, [{ ...before, ...fields, id }]);
  return before;
}
