import type { Sql } from '../core/ports/sql';
import type { Run } from '../core/records/kart';
import { selectRecords } from './records';
import { KARTS, RUNS } from './tables';

/** Oldest first, so that a kart keeps its place on the board. */
export const listKarts = (sql: Sql) => selectRecords(sql, KARTS, "ORDER BY data ->> 'createdAt', rowid");

const NEWEST_FIRST = 'ORDER BY at DESC, rowid DESC';

/** Newest first. */
export const listRuns = (sql: Sql, kartId: string, limit = -1) =>
  selectRecords(sql, RUNS, `WHERE kartId = ? ${NEWEST_FIRST} LIMIT ${limit}`, [kartId]);

/** For every kart, the newest `limit` dry runs `among` its latest, newest first. */
export async function dryRunsByKart(
  sql: Sql,
  limit: number,
  among: number,
): Promise<{ kartId: string; runs: Run[] }[]> {
  const latest = `SELECT rowid AS place, data FROM runs WHERE kartId = karts.id ${NEWEST_FIRST} LIMIT ${among}`;
  // Not sorted again, so that SQLite stops reading at the limit.
  const dry = `SELECT place FROM (${latest}) WHERE NOT data ->> 'wet' LIMIT ${limit}`;
  const wanted = `SELECT run.rowid FROM karts JOIN runs run ON run.rowid IN (${dry})`;
  const runs = await selectRecords(sql, RUNS, `WHERE rowid IN (${wanted}) ${NEWEST_FIRST}`);
  const karts = await sql.run<{ id: string }>('SELECT id FROM karts');
  return karts.map(({ id }) => ({ kartId: id, runs: runs.filter(({ kartId }) => kartId === id) }));
}
