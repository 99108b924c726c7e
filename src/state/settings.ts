import type { Preferences } from '../core/records/preferences';
import type { Settings } from '../core/records/settings';
import { readSettings, writeSettings } from '../db/settings';
import { write } from './write';

export const setPreferences = (changed: Partial<Preferences>) =>
  write(async (sql) => {
    const { preferences } = await readSettings(sql);
    await writeSettings(sql, { preferences: { ...preferences, ...changed } });
  });

/** Replaces whole documents of the store, such as the board's air. */
export const saveSettings = (settings: Partial<Settings>) => write((sql) => writeSettings(sql, settings));
