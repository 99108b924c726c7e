import { keyOf } from '../../core/facts/kinds';
import { covers } from '../../core/facts/stamps';
import type { Sql } from '../../core/ports/sql';
import { batchesOf, IN_LIST, selectRecords } from '../records';
import type { Edit } from './edit';

export const standingDeletions = (sql: Sql, recordIds: readonly string[]) =>
  selectRecords(
    sql,
    'deletions',
    `WHERE recordId ${IN_LIST} AND data ->> 'stamp' NOT IN (SELECT id FROM revivals)`,
    [JSON.stringify(recordIds)],
  );

/** What this edit has put back must not go again at the next merge, whichever phones had deleted it. */
export async function reviveRestored(edit: Edit): Promise<void> {
  const stamps = new Set<string>();
  for (const batch of batchesOf(edit.revisions().filter(({ after }) => after))) {
    const restored = new Map(batch.map(({ kind, id, after }) => [keyOf(kind, id), after]));
    for (const { kind, recordId, seen, stamp } of await standingDeletions(
      edit.sql,
      batch.map(({ id }) => id),
    )) {
      const record = restored.get(keyOf(kind, recordId));
      if (record && covers(seen, record.stamps)) stamps.add(stamp);
    }
  }
  await edit.add(
    'revivals',
    [...stamps].map((id) => ({ id })),
  );
}
