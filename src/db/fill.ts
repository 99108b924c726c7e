import { KINDS, type Records, type Stamped } from '../core/facts/kinds';
import type { Sql } from '../core/ports/sql';
import type { OnProgress } from './edit/edit';
import { batchesOf, writeRows } from './records';

/** Gives an empty database its first records. There is nothing to undo, so no copy of them is kept. */
export async function fillWith(sql: Sql, records: Records, onProgress?: OnProgress): Promise<void> {
  const total = KINDS.reduce((sum, kind) => sum + records[kind].length, 0);
  let done = 0;
  for (const kind of KINDS) {
    for (const batch of batchesOf<Stamped>(records[kind])) {
      await writeRows(
        sql,
        kind,
        batch.map((after) => ({ kind, id: after.fact.id, before: null, after })),
      );
      done += batch.length;
      await onProgress?.(done / total);
    }
  }
}

export async function emptyOut(sql: Sql): Promise<void> {
  for (const table of [...KINDS, 'settings', 'wayBack']) await sql.run(`DELETE FROM ${table}`);
}
