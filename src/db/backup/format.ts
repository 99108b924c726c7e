import * as v from 'valibot';
import { KINDS, type Records, type Stamped } from '../../core/facts/kinds';
import { InstantSchema } from '../../core/records/ranges';
import { SettingsSchema } from '../../core/records/settings';
import type { Steps } from '../../core/steps';
import { batchesOf } from '../records';

export const APP = 'carb-tuner';

/** Raise it when a record changes shape, teach `readBackup` the old one, and add a fixture of the new. */
export const FORMAT = 2;

/** `records` applies to each list but those that grow unasked, such as the change log. */
export const BACKUP_LIMITS = { bytes: 100 * 1024 * 1024, records: 100_000 } as const;
export const UNLIMITED_LISTS: readonly string[] = ['changes', 'readings', 'deletions'];

export const BackupHeadSchema = v.object({
  exportedAt: InstantSchema,
  /** Null in a file that holds only a part of the data, such as one weekend. That can only be merged. */
  settings: v.nullable(v.pick(SettingsSchema, ['preferences', 'here'])),
});
export type Backup = v.InferOutput<typeof BackupHeadSchema> & { records: Records };

/** One record a line, so that the file can be read, searched and compared. */
export function* backupText({ exportedAt, settings, records }: Backup): Steps<string> {
  const head = Object.entries({ app: APP, format: FORMAT, exportedAt, settings });
  // Added to bit by bit, since joining a season's lists would hold the screen still.
  let text = `{${head.map(([key, value]) => `\n"${key}": ${JSON.stringify(value)}`)}`;
  for (const [place, kind] of KINDS.entries()) {
    text += `,\n"${kind}": [`;
    for (const [index, batch] of batchesOf<Stamped>(records[kind]).entries()) {
      if (index > 0) text += ',';
      text += batch.map(({ fact, stamps }) => `\n${JSON.stringify({ ...fact, stamps })}`).join();
      yield place / KINDS.length;
    }
    text += '\n]';
  }
  return `${text}\n}\n`;
}
