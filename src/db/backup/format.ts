import * as v from 'valibot';
import { InstantSchema } from '../../core/records/ranges';
import { SettingsSchema } from '../../core/records/settings';
import { CHANGES, KARTS, NOTES, RUNS, SETUPS, TRACKS } from '../tables';

export const APP = 'carb-tuner';

/** Raise it when a record changes shape, teach `readBackup` the old one, and add a fixture of the new. */
export const FORMAT = 1;

/** `records` applies to each list but the change log, which grows by a row for every edited value. */
export const BACKUP_LIMITS = { bytes: 50 * 1024 * 1024, records: 100_000 } as const;

/** What is true of one device stays on it. */
export const BackupSettingsSchema = v.omit(SettingsSchema, ['lastBackupAt', 'setAsideAt']);

export const BackupSchema = v.object({
  app: v.literal(APP),
  format: v.literal(FORMAT),
  exportedAt: InstantSchema,
  settings: BackupSettingsSchema,
  tracks: v.array(TRACKS.schema),
  karts: v.array(KARTS.schema),
  setups: v.array(SETUPS.schema),
  notes: v.array(NOTES.schema),
  changes: v.array(CHANGES.schema),
  runs: v.array(RUNS.schema),
});
export type Backup = v.InferOutput<typeof BackupSchema>;

/** One record a line, so that the file can be read, searched and compared. */
export function backupText(backup: Backup): string {
  const entries = Object.entries(backup).map(([key, value]) => {
    const json =
      Array.isArray(value) && value.length > 0
        ? `[\n${value.map((record) => JSON.stringify(record)).join(',\n')}\n]`
        : JSON.stringify(value);
    return `"${key}": ${json}`;
  });
  return `{\n${entries.join(',\n')}\n}\n`;
}
