import type { NewRecords } from '../../core/logbook/collect';
import type { Answers } from '../../core/logbook/findings';
import { LOGBOOK_LIMITS } from '../../core/logbook/limits';
import { type Plan, planImport } from '../../core/logbook/plan';
import { readSheet, type Sheet, type SheetReading } from '../../core/logbook/sheet';
import type { PickedFile } from '../../core/ports/device';
import { NO_ENGINE_DETAILS } from '../../core/records/engine';
import { entryIds, listKarts } from '../../db/logbook';
import { act } from '../actions/act';
import { type Pace, runSteps } from '../actions/job';
import type { NoticeMessage } from '../actions/notices';
import { currentModel } from '../answers/model';
import { chooseFuel } from '../fuels/chooseFuel';
import { services, timestamp } from '../services';
import { useStore } from '../store';

export async function openLogbook(file: PickedFile, pace: Pace): Promise<SheetReading> {
  // Refused by its size, before any of it is read.
  if (file.sizeBytes > LOGBOOK_LIMITS.bytes) return { ok: false, refusal: { code: 'tooLarge' } };
  return runSteps(readSheet(await file.bytes()), pace);
}

export async function previewImport(sheet: Sheet, answers: Answers, pace: Pace): Promise<Plan> {
  const ids = await entryIds(services().db);
  const karts = await listKarts(services().db);
  const { tracks } = useStore.getState();
  return runSteps(
    planImport(sheet, answers, { ids, karts, tracks, model: currentModel(), now: timestamp() }),
    pace,
  );
}

export const confirmImport = (records: NewRecords, message: NoticeMessage, pace: Pace) =>
  act(message, async (edit) => {
    await pace(0);
    await edit.add('tracks', records.tracks);
    for (const kart of records.karts) {
      const first = [...records.runs, ...records.setups].find(({ kartId }) => kartId === kart.id);
      if (!first) continue;
      await edit.add('engines', [{ ...kart, ...NO_ENGINE_DETAILS, id: kart.engineId }]);
      await edit.add('karts', [{ ...kart, fuelId: await chooseFuel(edit, first) }]);
    }
    const engineIds = new Map<unknown, string>(
      (await listKarts(edit.sql)).map((kart) => [kart.id, kart.engineId]),
    );
    for (const setup of records.setups)
      await edit.add('setups', [{ ...setup, fuelId: await chooseFuel(edit, setup) }]);
    await edit.add('notes', records.notes);
    for (const run of records.runs) {
      const engineId = engineIds.get(run.kartId) ?? run.engineId;
      await edit.add('runs', [
        { ...run, engineId, entered: edit.stamp, fuelId: await chooseFuel(edit, run) },
      ]);
    }
  });
