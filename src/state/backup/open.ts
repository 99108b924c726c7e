import type { PickedFile } from '../../core/ports/device';
import { BACKUP_LIMITS, type Backup } from '../../db/backup/format';
import { type BackupReading, readBackup } from '../../db/backup/read';
import type { BackupRefusal } from '../../db/backup/refusal';
import { type Pace, runSteps, UNWATCHED } from '../actions/job';

export type { Backup };
export { BACKUP_LIMITS };

export type RestoreRefusal = BackupRefusal | { code: 'unreadable' };

/** Checks all of a file. Nothing is written. */
export async function openBackup(file: PickedFile, pace: Pace = UNWATCHED): Promise<BackupReading> {
  if (file.sizeBytes > BACKUP_LIMITS.bytes) return { ok: false, refusal: { code: 'tooLarge' } };
  return runSteps(readBackup(await file.bytes()), pace);
}
