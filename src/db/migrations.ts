import type { Database, Sql } from '../core/ports/sql';
import { SCHEMA } from './schema';

const VERSION = 2;

export class NewerDatabaseError extends Error {}

export async function schemaVersion(sql: Sql): Promise<number> {
  const [row] = await sql.run<{ user_version: number }>('SELECT * FROM pragma_user_version');
  return row?.user_version ?? 0;
}

export async function createTables(sql: Sql): Promise<void> {
  for (const statement of SCHEMA) await sql.run(statement);
  await sql.run(`PRAGMA user_version = ${VERSION}`);
}

type Work = (sql: Sql) => Promise<void>;

/** Brings the database up to date, and runs `fill`, in one transaction: a failure anywhere changes nothing. */
export async function migrate(db: Database, fromFormat1: Work, fill?: Work): Promise<void> {
  const version = await schemaVersion(db);
  if (version > VERSION) throw new NewerDatabaseError(`Database version ${version}`);

  // Android gives SQLite no folder for temporary files.
  await db.run('PRAGMA temp_store = MEMORY');
  if (version === VERSION && !fill) return;

  // Format 1's tables point at each other, and would be emptied row by row as they are dropped.
  if (version === 1) await db.run('PRAGMA foreign_keys = OFF');
  await db.transaction(async (sql) => {
    if (version === 0) await createTables(sql);
    if (version === 1) await fromFormat1(sql);
    await fill?.(sql);
  });
}
