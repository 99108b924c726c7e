import type { Judged } from '../core/learning/estimate';
import type { Sql } from '../core/ports/sql';
import { adviceRuns } from './karts';

/** The runs that bear on advice, by kart. One that has had no runs may be missing. */
export type RunHistories = ReadonlyMap<string, readonly Judged[]>;

const TOUCHED = { INSERT: '(new.kartId)', UPDATE: '(old.kartId), (new.kartId)', DELETE: '(old.kartId)' };

/** Has SQLite note each kart whose runs change, however that comes about. None of this is kept in the file. */
export async function watchRuns(sql: Sql): Promise<void> {
  await sql.run('CREATE TEMP TABLE unreadKarts AS SELECT id FROM karts');
  for (const [event, karts] of Object.entries(TOUCHED)) {
    await sql.run(`CREATE TEMP TRIGGER afterRun${event} AFTER ${event} ON main.runs
      BEGIN INSERT INTO unreadKarts VALUES ${karts}; END`);
  }
}

/** Reads only the karts whose runs have changed since `last` was read. */
export async function readRunHistories(sql: Sql, last: RunHistories): Promise<RunHistories> {
  const unread = (await sql.run<{ id: string }>('SELECT DISTINCT id FROM unreadKarts')).map(({ id }) => id);
  if (unread.length === 0) return last;
  await sql.run('DELETE FROM unreadKarts');
  const histories = new Map(last);
  for (const id of unread) histories.delete(id);
  for (const { kartId, runs } of await adviceRuns(sql, unread)) histories.set(kartId, runs);
  return histories;
}
