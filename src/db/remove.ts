import type { Sql } from '../core/ports/sql';
import { IN_LIST, insertRecords, selectRecords } from './records';
import { type Link, type Stored, TABLES, type Table, type TableName } from './tables';

/** Takes back one action. It runs in a later transaction, so other writes may have come between. */
export type Undo = (sql: Sql) => Promise<unknown>;

export async function existingIds(sql: Sql, table: TableName, ids: readonly unknown[]) {
  const rows = await sql.run<{ id: string }>(`SELECT id FROM ${table} WHERE id ${IN_LIST}`, [
    JSON.stringify(ids),
  ]);
  return new Set<unknown>(rows.map((row) => row.id));
}

/** Adds the records that are not there yet. A flag that only one may have stays with its present holder. */
export async function insertMissing(sql: Sql, table: Table, items: readonly Stored[]): Promise<void> {
  const present = await existingIds(
    sql,
    table.name,
    items.map((item) => item.id),
  );
  let missing = items.filter((item) => !present.has(item.id));
  const flag = table.soleFlag;
  if (flag && (await sql.run(`SELECT id FROM ${table.name} WHERE ${flag} = 1`)).length) {
    missing = missing.map((item) => ({ ...item, [flag]: false }));
  }
  await insertRecords(sql, table, missing);
}

/** Treats the records as the database would have, had they been there when their targets were deleted. */
async function withoutDeadLinks(sql: Sql, table: Table, items: readonly Stored[]) {
  let result = items;
  for (const { field, to, owned } of table.links) {
    const alive = await existingIds(
      sql,
      to,
      items.map((item) => item[field]),
    );
    if (to === table.name) for (const item of items) alive.add(item.id);
    result = result.flatMap((item) => {
      if (alive.has(item[field])) return item;
      return owned ? [] : { ...item, [field]: null };
    });
  }
  return result;
}

async function rememberLinks(sql: Sql, table: Table, { field }: Link, targets: string): Promise<Undo> {
  const links = await sql.run<{ target: string; ids: string }>(
    `SELECT ${field} AS target, json_group_array(id) AS ids FROM ${table.name}
     WHERE ${field} ${IN_LIST} GROUP BY ${field}`,
    [targets],
  );
  return async (later) => {
    for (const { target, ids } of links) {
      await later.run(`UPDATE ${table.name} SET ${field} = ? WHERE +${field} IS NULL AND id ${IN_LIST}`, [
        target,
        ids,
      ]);
    }
  };
}

/**
 * Deletes the records whose `field` is one of `values`. The undo brings them back with everything they
 * owned and every link to them, and gives way to whatever the user has chosen since.
 */
export async function removeRecords(
  sql: Sql,
  table: Table,
  values: readonly string[],
  field = 'id',
): Promise<Undo> {
  const items = await selectRecords(sql, table, `WHERE ${field} ${IN_LIST} ORDER BY rowid`, [
    JSON.stringify(values),
  ]);
  const ids = items.map((item) => item.id);
  const idList = JSON.stringify(ids);

  const dependants: Undo[] = [];
  for (const other of TABLES) {
    for (const link of other.links.filter(({ to }) => to === table.name)) {
      dependants.push(
        await (link.owned
          ? removeRecords(sql, other, ids, link.field)
          : rememberLinks(sql, other, link, idList)),
      );
    }
  }
  await sql.run(`DELETE FROM ${table.name} WHERE id ${IN_LIST}`, [idList]);

  return async (later) => {
    await insertMissing(later, table, await withoutDeadLinks(later, table, items));
    for (const undo of dependants) await undo(later);
  };
}
