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
import { backupPieces, recordLine } from './format';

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

type ReadBatch<Batch> = (kind: Kind, clauses: string, params: number[]) => Promise<Batch>;

/** Every record, in the order written. Run it in a transaction, so that no write falls between two lists. */
async function everyBatch<Batch>(sql: Sql, read: ReadBatch<Batch>, onProgress?: OnProgress) {
  const lastRow = await perKind(sql, 'max(rowid)');
  const total = KINDS.reduce((sum, kind) => sum + lastRow(kind), 0);
  const lists = new Map<Kind, Batch[]>(KINDS.map((kind) => [kind, []]));
  let done = 0;
  for (const [kind, list] of lists) {
    for (let row = 0; row < lastRow(kind); row += BATCH) {
      list.push(await read(kind, 'WHERE rowid > ? AND rowid <= ? ORDER BY rowid', [row, row + BATCH]));
      await onProgress?.((done + row) / total);
    }
    done += lastRow(kind);
  }
  return (kind: Kind) => lists.get(kind) ?? [];
}

export async function readRecords(sql: Sql, onProgress?: OnProgress): Promise<Records> {
  const batchesOf = await everyBatch<Stamped[]>(sql, (...batch) => selectStamped(sql, ...batch), onProgress);
  return recordsFrom((kind) => batchesOf(kind).flat());
}

/** A backup, in pieces. The records go into it as they are stored, without being parsed. */
export async function dumpEverything(
  sql: Sql,
  exportedAt: string,
  onProgress?: OnProgress,
): Promise<string[]> {
  const { preferences, here } = await readSettings(sql);
  const readLines: ReadBatch<string> = async (kind, clauses, params) => {
    const rows = await sql.run<{ data: string; stamps: string }>(
      `SELECT data, stamps FROM ${kind} ${clauses}`,
      params,
    );
    return rows.map(({ data, stamps }) => recordLine(data, stamps)).join();
  };
  const batchesOf = await everyBatch(sql, readLines, onProgress);
  return backupPieces({ exportedAt, settings: { preferences, here } }, (kind) =>
    batchesOf(kind).filter(Boolean),
  );
}
