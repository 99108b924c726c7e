import { utf8fromString } from '@exodus/bytes/utf8.js';
import { writeDay } from '../../core/logbook/dates';
import type { Sql } from '../../core/ports/sql';
import { dumpEverything, replaceEverything } from '../../db/backup/dump';
import { BACKUP_LIMITS, type Backup, BackupSchema, backupText } from '../../db/backup/format';
import { type BackupComparison, compareBackup, mergeBackup } from '../../db/backup/merge';
import { type BackupRefusal, readBackup } from '../../db/backup/read';
import { listKarts } from '../../db/karts';
import { readSetting, writeDocument, writeSettings } from '../../db/settings';
import { TABLES } from '../../db/tables';
import { postNotice } from '../actions/notices';
import { changeRuns } from '../changeRuns';
import { startInNewFile } from '../database/start';
import { useDatabaseStatus, watchForDamage } from '../database/status';
import { saveSettings } from '../preferences/preferences';
import { services, timestamp } from '../services';

export { BACKUP_LIMITS };

export type RestoreMode = 'merge' | 'replace';

/** `comparison` is null when the database is damaged, and there is nothing to compare with. */
export type RestoreOffer = { backup: Backup; comparison: BackupComparison | null; suggested: RestoreMode };
export type RestoreRefusal = BackupRefusal | { code: 'unreadable' };
export type OpenedBackup = { offer: RestoreOffer } | { refusal: RestoreRefusal };

const SET_ASIDE = { key: 'setAside', schema: BackupSchema };

const isDamaged = () => useDatabaseStatus.getState().state === 'damaged';

/** Says itself how it went. */
export async function exportBackup(way: 'save' | 'share' = 'save'): Promise<void> {
  const { db, files, now } = services();
  try {
    const exportedAt = timestamp();
    const text = backupText(await db.transaction((sql) => dumpEverything(sql, exportedAt)));
    // A backup that cannot be restored is worse than none, because it is trusted.
    const check = readBackup(utf8fromString(text));
    if (!check.ok) {
      const overLimit = check.refusal.code === 'tooLarge' || check.refusal.code === 'tooMany';
      return postNotice({ code: overLimit ? 'backupTooLarge' : 'backupFailed' }, { tone: 'error' });
    }
    const name = `carb-tuner-backup-${writeDay(now())}.json`;
    const delivery = await files[way]({ name, mimeType: 'application/json', text });
    if (delivery === 'cancelled') return;
    // On a full disk the date cannot be noted, but the backup is made all the same.
    await saveSettings({ lastBackupAt: exportedAt });
    postNotice({ code: delivery === 'saved' ? 'backupSaved' : 'backupHandedOver' });
  } catch (error) {
    watchForDamage(error);
    postNotice({ code: 'backupFailed' }, { tone: 'error' });
  }
}

async function offerOf(backup: Backup, suggested: RestoreMode): Promise<OpenedBackup> {
  const comparison = isDamaged()
    ? null
    : await services().db.transaction((sql) => compareBackup(sql, backup));
  return { offer: { backup, comparison, suggested } };
}

function unreadable(error: unknown): OpenedBackup {
  watchForDamage(error);
  return { refusal: { code: 'unreadable' } };
}

/** Lets the user pick a file, and checks all of it. Nothing is written. Null when they cancel. */
export async function openBackup(): Promise<OpenedBackup | null> {
  try {
    const file = await services().files.pick();
    if (!file) return null;
    if (file.sizeBytes > BACKUP_LIMITS.bytes) return { refusal: { code: 'tooLarge' } };
    const reading = readBackup(await file.bytes());
    return reading.ok ? await offerOf(reading.backup, 'merge') : reading;
  } catch (error) {
    return unreadable(error);
  }
}

/** What the last restore set aside, offered like any backup. */
export async function openSetAside(): Promise<OpenedBackup> {
  try {
    const backup = await readSetting(services().db, SET_ASIDE);
    return backup ? await offerOf(backup, 'replace') : { refusal: { code: 'unreadable' } };
  } catch (error) {
    return unreadable(error);
  }
}

/** Keeps a copy inside the database, so that the way back outlasts the notice and a restart. */
async function setAside(sql: Sql): Promise<Backup> {
  const present = await dumpEverything(sql, timestamp());
  if (TABLES.some(({ name }) => present[name].length > 0)) {
    await writeDocument(sql, SET_ASIDE.key, present);
    await writeSettings(sql, { setAsideAt: present.exportedAt });
  }
  return present;
}

export async function restoreBackup(backup: Backup, mode: RestoreMode): Promise<boolean> {
  if (isDamaged()) {
    const restored = await startInNewFile((sql) => replaceEverything(sql, backup));
    if (restored) postNotice({ code: 'restored' });
    return restored;
  }
  const keptKarts = mode === 'merge' ? listKarts : async () => [];
  return changeRuns(keptKarts, { code: 'restored' }, async (sql) => {
    const before = await setAside(sql);
    await (mode === 'merge' ? mergeBackup(sql, backup) : replaceEverything(sql, backup));
    return async (later) => {
      // Whatever was entered since the restore is set aside in its turn.
      await setAside(later);
      await replaceEverything(later, before);
    };
  });
}
