import type { PickedFile } from '../../core/ports/device';
import { BACKUP_LIMITS, type Backup } from '../../db/backup/format';
import { readBackup } from '../../db/backup/read';
import type { BackupRefusal } from '../../db/backup/refusal';
import { type Pace, runSteps, UNWATCHED } from '../actions/job';

export type { Backup };
export { BACKUP_LIMITS };

export type RestoreRefusal = BackupRefusal | { code: 'unreadable' };
export type OpenedBackup = { ok: true; backup: Backup } | { ok: false; refusal: RestoreRefusal };

export const UNREADABLE: OpenedBackup = { ok: false, refusal: { code: 'unreadable' } };

/** Checks all of a file. Nothing is written. */
export async function openBackup(file: PickedFile, pace: Pace = UNWATCHED): Promise<OpenedBackup> {
  if (file.sizeBytes > BACKUP_LIMITS.bytes) return { ok: false, refusal: { code: 'tooLarge' } };
  const bytes = await file.bytes().catch(() => null);
  return bytes ? runSteps(readBackup(bytes), pace) : UNREADABLE;
}
