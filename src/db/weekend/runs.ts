import type { Sql } from '../../core/ports/sql';
import { HOUR_MS } from '../../core/time';
import { selectRecords, selectStamped } from '../records';

/** Enough to reach back past a wet day to the last dry tyres. */
const LOOKED_BACK = 20;

/** A kart's latest runs up to this time, newest first. */
export const runsUpTo = (sql: Sql, kartId: string, at: string) =>
  selectStamped(
    sql,
    'runs',
    `WHERE kartId = ? AND at <= ? ORDER BY at DESC, rowid DESC LIMIT ${LOOKED_BACK}`,
    [kartId, at],
  );

export async function fittingAt(sql: Sql, engineId: string, at: string) {
  const clauses = 'WHERE engineId = ? AND at <= ? ORDER BY at DESC, rowid DESC LIMIT 1';
  return (await selectRecords(sql, 'fittings', clauses, [engineId, at]))[0];
}

const shifted = (at: string, hours: number) => new Date(Date.parse(at) + hours * HOUR_MS).toISOString();

/** The readings or runs at a track, or at none, from some hours before `from` to as many after `to`. */
export const atTrackAround = <Each extends 'readings' | 'runs'>(
  sql: Sql,
  kind: Each,
  trackId: string | null,
  { from, to = from, hours }: { from: string; to?: string; hours: number },
) =>
  selectRecords(sql, kind, 'WHERE trackId IS ? AND at BETWEEN ? AND ? ORDER BY at', [
    trackId,
    shifted(from, -hours),
    shifted(to, hours),
  ]);
