import type { Database, Sql } from '../core/ports/sql';
import { SCHEMA_1 } from './schema1';

/** Entry n takes a database from version n to n + 1. A released entry is never edited. */
const MIGRATIONS: readonly (readonly string[])[] = [SCHEMA_1];

export class NewerDatabaseError extends Error {}

export async function schemaVersion(sql: Sql): Promise<number> {
  const [row] = await sql.run<{ user_version: number }>('SELECT * FROM pragma_user_version');
  return row?.user_version ?? 0;
}

/** Brings the database up to date in one transaction, so a failure at any step changes nothing. */
export async function migrate(db: Database, migrations = MIGRATIONS): Promise<void> {
  const version = await schemaVersion(db);
  if (version > migrations.length) throw new NewerDatabaseError(`Database version ${version}`);

  await db.run('PRAGMA foreign_keys = ON');
  // Android gives SQLite no folder for temporary files.
  await db.run('PRAGMA temp_store = MEMORY');
  if (version === migrations.length) return;

  await db.transaction(async (sql) => {
    for (const statement of migrations.slice(version).flat()) await sql.run(statement);
    await sql.run(`PRAGMA user_version = ${migrations.length}`);
  });
}
