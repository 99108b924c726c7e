import { RUNS_COUNTED } from '../core/learning/estimate';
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

/** What bears on advice, for one kart or all: the runs that teach, and every earlier dry one marked lean. */
export async function adviceRuns(sql: Sql, kartId?: string): Promise<{ kartId: string; runs: Run[] }[]> {
  const karts = '(SELECT id FROM karts WHERE id = coalesce(?, id))';
  const only = kartId ?? null;
  const dry = "SELECT rowid FROM runs WHERE kartId = kart.id AND NOT data ->> 'wet'";
  const teaching = `SELECT run.rowid FROM ${karts} kart
    JOIN runs run ON run.rowid IN (${dry} ${NEWEST_FIRST} LIMIT ${RUNS_COUNTED})`;
  // `instr` spares most rows the parsing of their JSON.
  const lean = `SELECT rowid FROM runs WHERE kartId IN ${karts}
    AND instr(data, '"lean"') AND data ->> 'verdict' = 'lean' AND NOT data ->> 'wet'`;
  const runs = await selectRecords(sql, RUNS, `WHERE rowid IN (${teaching} UNION ${lean}) ${NEWEST_FIRST}`, [
    only,
    only,
  ]);
  const ids = await sql.run<{ id: string }>(`SELECT id FROM ${karts}`, [only]);
  return ids.map(({ id }) => ({ kartId: id, runs: runs.filter((run) => run.kartId === id) }));
}
