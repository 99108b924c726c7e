import * as v from 'valibot';
import { KINDS, type Kind, type Records } from '../../core/facts/kinds';
import { inPieces } from '../../core/longText';
import { InstantSchema } from '../../core/records/ranges';
import { SettingsSchema } from '../../core/records/settings';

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
type BackupHead = v.InferOutput<typeof BackupHeadSchema>;
export type Backup = BackupHead & { records: Records };

/** One record a line, so that the file can be read, searched and compared. Both parts are JSON. */
export const recordLine = (fact: string, stamps: string) => `\n${fact.slice(0, -1)},"stamps":${stamps}}`;

/** The file in pieces, since joining a season's would hold the screen still. Each of `linesOf` has one or more records. */
export function backupPieces(
  { exportedAt, settings }: BackupHead,
  linesOf: (kind: Kind) => string[],
): string[] {
  const head = Object.entries({ app: APP, format: FORMAT, exportedAt, settings });
  return inPieces([
    `{${head.map(([key, value]) => `\n"${key}": ${JSON.stringify(value)}`)}`,
    ...KINDS.flatMap((kind) => [
      `,\n"${kind}": [`,
      ...linesOf(kind).map((lines, index) => (index > 0 ? `,${lines}` : lines)),
      '\n]',
    ]),
    '\n}\n',
  ]);
}

export const backupText = (backup: Backup): string =>
  backupPieces(backup, (kind) =>
    backup.records[kind].map(({ fact, stamps }) => recordLine(JSON.stringify(fact), JSON.stringify(stamps))),
  ).join('');
