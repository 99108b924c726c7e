import { writeDayNumber } from '../../core/weekend/localTime';
import type { Weekend } from '../../core/weekend/weekends';
import { backupText } from '../../db/backup/format';
import { readParcel } from '../../db/weekend/parcel';
import { services, timestamp } from '../services';
import { useStore } from '../store';

export const fileNameOf = ({ firstDay }: Weekend) => `carb-tuner-weekend-${writeDayNumber(firstDay)}`;

/** Hands the share sheet a file for another phone to merge. Rejects when it cannot be made. */
export async function sendWeekend(weekend: Weekend) {
  const { db, files } = services();
  const records = await db.transaction((sql) => {
    const { paddock, model } = useStore.getState();
    return readParcel(sql, weekend, paddock, model.law);
  });
  const text = backupText({ exportedAt: timestamp(), settings: null, records });
  return files.share({ name: `${fileNameOf(weekend)}.json`, mimeType: 'application/json', text });
}
