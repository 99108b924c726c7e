import * as v from 'valibot';
import type { Sql } from '../core/ports/sql';
import { type Settings, SettingsSchema } from '../core/records/settings';
import { DamagedDataError, parseStored } from './damage';
import { IN_LIST } from './records';

/** One document, stored whole under a key. */
export type Setting<Value> = { key: string; schema: v.GenericSchema<unknown, Value> };

async function readDocuments(sql: Sql, keys: readonly string[]): Promise<Record<string, unknown>> {
  const rows = await sql.run<{ key: string; data: string }>(
    `SELECT key, data FROM settings WHERE key ${IN_LIST}`,
    [JSON.stringify(keys)],
  );
  return Object.fromEntries(rows.map(({ key, data }) => [key, parseStored(data)]));
}

/** Null removes the document. */
export async function writeDocument(sql: Sql, key: string, value: unknown): Promise<void> {
  if (value === null) await sql.run('DELETE FROM settings WHERE key = ?', [key]);
  else await sql.run('REPLACE INTO settings (key, data) VALUES (?, ?)', [key, JSON.stringify(value)]);
}

/** Null when there is none, or when it has a shape that this release no longer reads. */
export async function readSetting<Value>(sql: Sql, { key, schema }: Setting<Value>): Promise<Value | null> {
  const result = v.safeParse(schema, (await readDocuments(sql, [key]))[key]);
  return result.success ? result.output : null;
}

export function writeSetting<Value>(sql: Sql, { key, schema }: Setting<Value>, value: Value | null) {
  return writeDocument(sql, key, value === null ? null : v.parse(schema, value));
}

export async function readSettings(sql: Sql): Promise<Settings> {
  const result = v.safeParse(SettingsSchema, await readDocuments(sql, Object.keys(SettingsSchema.entries)));
  if (!result.success) throw new DamagedDataError('The stored settings cannot be read');
  return result.output;
}

export async function writeSettings(sql: Sql, settings: Partial<Settings>): Promise<void> {
  for (const [key, value] of Object.entries(v.parse(SettingsSchema, settings))) {
    if (key in settings) await writeDocument(sql, key, value);
  }
}
