import type { Sql } from '../core/ports/sql';
import { selectRecords } from './records';
import { KARTS, RUNS } from './tables';

/** Oldest first, so that a kart keeps its place on the board. */
export const listKarts = (sql: Sql) => selectRecords(sql, KARTS, "ORDER BY data ->> 'createdAt', rowid");

/** Newest first. */
export const listRuns = (sql: Sql, kartId: string, limit = -1) =>
  selectRecords(sql, RUNS, `WHERE kartId = ? ORDER BY at DESC, rowid DESC LIMIT ${limit}`, [kartId]);
