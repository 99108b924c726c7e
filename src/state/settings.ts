import type { Preferences } from '../core/records/preferences';
import type { Settings } from '../core/records/settings';
import { readSetting, readSettings, type Setting, writeSetting, writeSettings } from '../db/settings';
import { services } from './services';
import { write } from './write';

export const setPreferences = (changed: Partial<Preferences>) =>
  write(async (sql) => {
    const { preferences } = await readSettings(sql);
    await writeSettings(sql, { preferences: { ...preferences, ...changed } });
  });

/** Replaces whole documents of the store, such as the board's air. */
export const saveSettings = (settings: Partial<Settings>) => write((sql) => writeSettings(sql, settings));

/** For a document too large to keep in the store, such as imported observations. It is in no backup. */
export const loadSetting = <Value>(setting: Setting<Value>) => readSetting(services().db, setting);

export const saveSetting = <Value>(setting: Setting<Value>, value: Value | null) =>
  write((sql) => writeSetting(sql, setting, value));
