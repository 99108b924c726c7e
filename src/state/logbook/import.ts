import type { NewRecords } from '../../core/logbook/collect';
import type { Answers } from '../../core/logbook/findings';
import { LOGBOOK_LIMITS } from '../../core/logbook/limits';
import { type Plan, planImport } from '../../core/logbook/plan';
import { readSheet, type Sheet, type SheetReading } from '../../core/logbook/sheet';
import type { PickedFile } from '../../core/ports/device';
import { listKarts } from '../../db/karts';
import { entryIds, insertImport } from '../../db/logbook';
import { type Pace, runSteps } from '../actions/job';
import type { NoticeMessage } from '../actions/notices';
import { currentModel } from '../answers/model';
import { changeRuns } from '../changeRuns';
import { services, timestamp } from '../services';
import { useStore } from '../store';

export async function openLogbook(file: PickedFile, pace: Pace): Promise<SheetReading> {
  // Refused by its size, before any of it is read.
  if (file.sizeBytes > LOGBOOK_LIMITS.bytes) return { ok: false, refusal: { code: 'tooLarge' } };
  return runSteps(readSheet(await file.bytes()), pace);
}

export async function previewImport(sheet: Sheet, answers: Answers, pace: Pace): Promise<Plan> {
  const ids = await entryIds(services().db);
  const { karts, tracks } = useStore.getState();
  return runSteps(
    planImport(sheet, answers, { ids, karts, tracks, model: currentModel(), now: timestamp() }),
    pace,
  );
}

export const confirmImport = (records: NewRecords, message: NoticeMessage, pace: Pace) =>
  changeRuns(listKarts, message, (sql) => insertImport(sql, records, pace));
