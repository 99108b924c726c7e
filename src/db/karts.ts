import { type Judged, RUNS_COUNTED } from '../core/learning/estimate';
import type { Sql } from '../core/ports/sql';
import { parseStored } from './damage';
import { IN_LIST, selectRecords } from './records';
import { KARTS, RUNS } from './tables';

/** Oldest first, so that a kart keeps its place on the board. */
export const listKarts = (sql: Sql) => selectRecords(sql, KARTS, "ORDER BY data ->> 'createdAt', rowid");

const NEWEST_FIRST = 'ORDER BY at DESC, rowid DESC';

/** Newest first. */
export const listRuns = (sql: Sql, kartId: string, limit = -1) =>
  selectRecords(sql, RUNS, `WHERE kartId = ? ${NEWEST_FIRST} LIMIT ${limit}`, [kartId]);

/** What bears on advice, for each of these karts: the runs that teach, and every earlier dry one marked lean. */
export async function adviceRuns(
  sql: Sql,
  kartIds: readonly string[],
): Promise<{ kartId: string; runs: Judged[] }[]> {
  const dry = "SELECT rowid FROM runs WHERE kartId = karts.id AND NOT data ->> 'wet'";
  // `instr` spares most rows the parsing of their JSON.
  const lean = `SELECT rowid FROM runs WHERE kartId = karts.id
    AND instr(data, '"lean"') AND data ->> 'verdict' = 'lean' AND NOT data ->> 'wet'`;
  // One row a kart, since a row costs more to fetch than to find.
  const rows = await sql.run<{ id: string; runs: string | null }>(
    `SELECT id, (
      SELECT group_concat(data, ',' ${NEWEST_FIRST}) FROM runs
      WHERE rowid IN (SELECT * FROM (${dry} ${NEWEST_FIRST} LIMIT ${RUNS_COUNTED}) UNION ${lean})
    ) AS runs FROM karts WHERE id ${IN_LIST}`,
    [JSON.stringify(kartIds)],
  );
  return rows.map(({ id, runs }) => ({ kartId: id, runs: parseStored(`[${runs ?? ''}]`) }));
}
