import type { Database, Sql } from '../core/ports/sql';
import { SCHEMA } from './schema';

/** Entry n takes a database from version n to n + 1. A released entry is never edited. */
const MIGRATIONS: readonly (readonly string[])[] = [[], SCHEMA];

export class NewerDatabaseError extends Error {}

export async function schemaVersion(sql: Sql): Promise<number> {
  const [row] = await sql.run<{ user_version: number }>('SELECT * FROM pragma_user_version');
  return row?.user_version ?? 0;
}

type Options = { migrations?: typeof MIGRATIONS; fill?: (sql: Sql) => Promise<void> };

/** Brings the database up to date, and runs `fill`, in one transaction: a failure anywhere changes nothing. */
export async function migrate(db: Database, { migrations = MIGRATIONS, fill }: Options = {}): Promise<void> {
  const version = await schemaVersion(db);
  if (version > migrations.length) throw new NewerDatabaseError(`Database version ${version}`);

  // Android gives SQLite no folder for temporary files.
  await db.run('PRAGMA temp_store = MEMORY');
  if (version === migrations.length && !fill) return;

  await db.transaction(async (sql) => {
    for (const statement of migrations.slice(version).flat()) await sql.run(statement);
    await sql.run(`PRAGMA user_version = ${migrations.length}`);
    await fill?.(sql);
  });
}
