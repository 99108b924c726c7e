import { isSameValue, KINDS, type Records, type Revision, type Stamped } from '../../core/facts/kinds';
import type { Sql } from '../../core/ports/sql';
import type { OnProgress } from '../edit/edit';
import { batchesOf } from '../records';
import { readRecords } from './dump';

/** What it would take to hold these records and no others. */
export async function planReplacement(
  sql: Sql,
  theirs: Records,
  onProgress: OnProgress,
): Promise<Revision[]> {
  const ours = await readRecords(sql, onProgress);
  const byId = (records: readonly Stamped[]) => new Map(records.map((record) => [record.fact.id, record]));
  const revisions: Revision[] = [];
  for (const kind of KINDS) {
    const [now, wanted] = [byId(ours[kind]), byId(theirs[kind])];
    for (const ids of batchesOf([...new Set([...wanted.keys(), ...now.keys()])])) {
      const all = ids.map((id) => ({ kind, id, before: now.get(id) ?? null, after: wanted.get(id) ?? null }));
      revisions.push(...all.filter(({ before, after }) => !isSameValue(before, after)));
      await onProgress(1);
    }
  }
  return revisions;
}
