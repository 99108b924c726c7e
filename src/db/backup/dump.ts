import {
  FACT_KINDS,
  KINDS,
  type Kind,
  type Records,
  recordsFrom,
  type Stamped,
} from '../../core/facts/kinds';
import type { Sql } from '../../core/ports/sql';
import type { OnProgress } from '../edit/edit';
import { BATCH, selectStamped } from '../records';
import { readSettings } from '../settings';
import type { Backup } from './format';

async function perKind(sql: Sql, figure: string): Promise<(kind: Kind) => number> {
  const [row] = await sql.run(
    `SELECT ${KINDS.map((kind) => `(SELECT ${figure} FROM ${kind}) AS ${kind}`).join(', ')}`,
  );
  return (kind) => Number(row?.[kind] ?? 0);
}

export const countRecords = (sql: Sql) => perKind(sql, 'count(*)');

/** Unlike counting, this reads no table through. */
export async function holdsFacts(sql: Sql): Promise<boolean> {
  const lastRow = await perKind(sql, 'max(rowid)');
  return FACT_KINDS.some((kind) => lastRow(kind) > 0);
}

/** Every record, in the order written. Run it in a transaction, so that no write falls between two lists. */
export async function readRecords(sql: Sql, onProgress?: OnProgress): Promise<Records> {
  const lastRow = await perKind(sql, 'max(rowid)');
  const total = KINDS.reduce((sum, kind) => sum + lastRow(kind), 0);
  const lists = new Map<Kind, Stamped[]>(KINDS.map((kind) => [kind, []]));
  let done = 0;
  for (const [kind, list] of lists) {
    for (let row = 0; row < lastRow(kind); row += BATCH) {
      list.push(
        ...(await selectStamped(sql, kind, 'WHERE rowid > ? AND rowid <= ? ORDER BY rowid', [
          row,
          row + BATCH,
        ])),
      );
      await onProgress?.((done + row) / total);
    }
    done += lastRow(kind);
  }
  return recordsFrom((kind) => lists.get(kind) ?? []);
}

export async function dumpEverything(sql: Sql, exportedAt: string, onProgress?: OnProgress): Promise<Backup> {
  const { preferences, here } = await readSettings(sql);
  return { exportedAt, settings: { preferences, here }, records: await readRecords(sql, onProgress) };
}
