import { utf8InSteps } from '../../core/longText';
import { writeDay } from '../../core/text/dates';
import { dumpEverything } from '../../db/backup/dump';
import { readBackup } from '../../db/backup/read';
import { type Pace, runSteps, stage, UNWATCHED, WriteCancelled } from '../actions/job';
import { postNotice } from '../actions/notices';
import { watchForDamage } from '../database/status';
import { saveSettings } from '../preferences/preferences';
import { services, timestamp } from '../services';

/** Says itself how it went. */
export async function exportBackup(way: 'save' | 'share' = 'save', pace: Pace = UNWATCHED): Promise<void> {
  const { db, files, now } = services();
  try {
    const exportedAt = timestamp();
    const text = await db.transaction((sql) => dumpEverything(sql, exportedAt, stage(pace, 0, 0.3)));
    const bytes = await runSteps(utf8InSteps(text), stage(pace, 0.3, 0.3));
    // A backup that cannot be restored is worse than none, because it is trusted.
    const check = await runSteps(readBackup(bytes), stage(pace, 0.3, 1));
    if (!check.ok) {
      const overLimit = check.refusal.code === 'tooLarge' || check.refusal.code === 'tooMany';
      return postNotice({ code: overLimit ? 'backupTooLarge' : 'backupFailed' }, { tone: 'error' });
    }
    const name = `carb-tuner-backup-${writeDay(now())}.json`;
    const delivery = await files[way]({ name, mimeType: 'application/json', text });
    if (delivery === 'cancelled') return;
    if (delivery === 'offered') return postNotice({ code: 'backupOffered' });
    // On a full disk the date cannot be noted, but the backup is made all the same.
    await saveSettings({ lastBackupAt: exportedAt });
    postNotice({ code: delivery === 'saved' ? 'backupSaved' : 'backupHandedOver' });
  } catch (error) {
    if (error instanceof WriteCancelled) return;
    watchForDamage(error);
    postNotice({ code: 'backupFailed' }, { tone: 'error' });
  }
}
