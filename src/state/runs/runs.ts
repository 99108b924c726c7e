import { withFuel } from '../../core/records/fuel';
import { jettingOf, typeOf } from '../../core/records/pick';
import { localTime, NO_RUN_DETAILS, type Run, type StoredRun } from '../../core/records/run';
import type { Jetting } from '../../core/records/tune';
import { remove } from '../../db/edit/remove';
import { findRecord, requireRecord, selectRecords } from '../../db/records';
import { act } from '../actions/act';
import type { NoticeMessage } from '../actions/notices';
import { useDatabaseQuery } from '../database/queryClient';
import { addFitting } from '../fittings/fittings';
import { type Entrant, kartOf } from '../karts/newKart';
import { useStore } from '../store';

export const runOf = (stored: StoredRun): Run => withFuel(stored, useStore.getState().fuels);

/** Newest first. Those shown stay while more are read. */
export const useRuns = (engineId: string, limit: number) =>
  useDatabaseQuery(
    ['runs', engineId, limit],
    async (sql) =>
      (
        await selectRecords(sql, 'runs', `WHERE engineId = ? ORDER BY at DESC LIMIT ${limit}`, [engineId])
      ).map(runOf),
    { keepPrevious: true },
  ).data;

/** Null when there is no such run. */
export const useRun = (id: string) =>
  useDatabaseQuery(['run', id], async (sql) => {
    const stored = await findRecord(sql, 'runs', id);
    return stored && runOf(stored);
  }).data;

/** `parts` are what it ran on: what is fitted or, where that is unknown, what the screen showed. */
export type NewRun = Entrant & {
  parts: Jetting;
  details: Pick<Run, 'trackId' | 'weather'> & Partial<StoredRun>;
};

/** Runs that have just ended, on the fuel in each kart's tank. */
export const logRuns = (runs: readonly NewRun[], message: NoticeMessage) =>
  act(message, async (edit) => {
    for (const { parts, details, ...entrant } of runs) {
      const { id: kartId, engineId, fuelId } = await kartOf(edit, entrant);
      const type = typeOf(await requireRecord(edit.sql, 'engines', engineId));
      if (!entrant.facts.kart) await addFitting(edit, engineId, parts, details.weather);
      const own = { id: edit.newId(), entered: edit.stamp, kartId, engineId, fuelId };
      await edit.add('runs', [
        { ...NO_RUN_DETAILS, ...localTime(edit.at), ...type, ...jettingOf(parts), ...own, ...details },
      ]);
    }
  });

export const updateRun = (id: string, values: Partial<StoredRun>, message: NoticeMessage) =>
  act(message, (edit) => edit.change('runs', id, values));

export const deleteRun = (id: string, message: NoticeMessage) =>
  act(message, (edit) => remove(edit, 'runs', [id]));
