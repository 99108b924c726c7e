import * as v from 'valibot';
import type { Sql } from '../../core/ports/sql';
import { eachBatch, insertRecords } from '../records';
import { readSettings, writeSettings } from '../settings';
import { CHANGES, KARTS, NOTES, RUNS, SETUPS, type Stored, TABLES, type Table, TRACKS } from '../tables';
import { APP, type Backup, BackupSettingsSchema, FORMAT } from './format';

async function everyRecord<Item extends Stored>(sql: Sql, table: Table<Item>): Promise<Item[]> {
  const all: Item[] = [];
  await eachBatch(sql, table, (items) => void all.push(...items));
  return all;
}

/** Run it in a transaction, so that no write falls between two lists. */
export async function dumpEverything(sql: Sql, exportedAt: string): Promise<Backup> {
  return {
    app: APP,
    format: FORMAT,
    exportedAt,
    settings: v.parse(BackupSettingsSchema, await readSettings(sql)),
    tracks: await everyRecord(sql, TRACKS),
    karts: await everyRecord(sql, KARTS),
    setups: await everyRecord(sql, SETUPS),
    notes: await everyRecord(sql, NOTES),
    changes: await everyRecord(sql, CHANGES),
    runs: await everyRecord(sql, RUNS),
  };
}

export async function replaceEverything(sql: Sql, backup: Backup): Promise<void> {
  for (const table of [...TABLES].reverse()) await sql.run(`DELETE FROM ${table.name}`);
  for (const table of TABLES) await insertRecords<Stored>(sql, table, backup[table.name]);
  await writeSettings(sql, backup.settings);
}
