import type { Stamped } from '../core/facts/kinds';
import { type Entry, runEntry, setupEntry } from '../core/logbook/entry';
import { idsOfDay } from '../core/logbook/facts/identity';
import { type Buried, type Grave, OWNER_KINDS } from '../core/logbook/facts/owners';
import type { Sql } from '../core/ports/sql';
import type { Note } from '../core/records/setup';
import { DAY_MS } from '../core/time';
import { batchesOf, findStamped, IN_LIST, selectRecords } from './records';

export const ENTRY_KINDS = ['runs', 'setups'] as const;

async function notesBySetup(sql: Sql, setupIds: string[]): Promise<Map<string, Note[]>> {
  const clauses = `WHERE setupId ${IN_LIST} ORDER BY createdAt, rowid`;
  const bySetup = new Map<string, Note[]>(setupIds.map((id) => [id, []]));
  for (const note of await selectRecords(sql, 'notes', clauses, [JSON.stringify(setupIds)])) {
    bySetup.get(note.setupId)?.push(note);
  }
  return bySetup;
}

/** Those with these ids, and those of these days, or imported from rows of these days. */
export type Among = { ids: string[]; firstDay: number; lastDay: number };

function conditionOf(time: string, { ids, firstDay, lastDay }: Among) {
  // A local day lies within a day of the same one in UTC.
  const times = [firstDay - 1, lastDay + 2].map((day) => new Date(day * DAY_MS).toISOString());
  return {
    where: `WHERE id ${IN_LIST} OR id BETWEEN ? AND ? OR ${time} BETWEEN ? AND ?`,
    params: [JSON.stringify(ids), idsOfDay(firstDay), idsOfDay(lastDay + 1), ...times],
  };
}

/** Hands over the setups or runs, oldest first, a batch at a time. */
export async function eachEntryBatch(
  sql: Sql,
  kind: Entry['kind'],
  visit: (entries: Stamped<Entry>[], fraction: number) => Promise<void>,
  among?: Among,
): Promise<void> {
  const fuels = await selectRecords(sql, 'fuels');
  const { where = '', params = [] } = among ? conditionOf(kind === 'runs' ? 'at' : 'createdAt', among) : {};
  const order = kind === 'runs' ? 'at, rowid' : 'position';
  const rows = await sql.run<{ id: string }>(`SELECT id FROM ${kind} ${where} ORDER BY ${order}`, params);
  const batches = batchesOf(rows.map(({ id }) => id));
  for (const [index, ids] of batches.entries()) {
    const found = await findStamped(sql, kind, ids);
    const notes = await notesBySetup(sql, kind === 'setups' ? ids : []);
    const entries = ids
      .flatMap((id) => found.get(id) ?? [])
      .map(({ fact, stamps }) => ({
        fact: 'at' in fact ? runEntry(fact, fuels) : setupEntry(fact, notes.get(fact.id) ?? [], fuels),
        stamps,
      }));
    await visit(entries, index / batches.length);
  }
}

/** All that a logbook could name and that has been deleted, or joined to something else. */
export async function readBuried(sql: Sql): Promise<Buried> {
  const buried = new Map<string, Grave>();
  for (const kind of [...OWNER_KINDS, ...ENTRY_KINDS]) {
    const rows = await sql.run<{ recordId: string; heir: string | null; undone: 1 | null }>(
      `SELECT recordId, data ->> 'into' AS heir, data ->> 'undone' AS undone FROM deletions
        WHERE data ->> 'kind' = ? AND recordId NOT IN (SELECT id FROM ${kind}) ORDER BY id`,
      [kind],
    );
    for (const { recordId, heir, undone } of rows) buried.set(recordId, { heir, wasUndone: undone === 1 });
  }
  return buried;
}
