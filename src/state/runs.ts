import type { Sql } from '../core/ports/sql';
import { NO_RUN_DETAILS, type Run } from '../core/records/kart';
import { listRuns } from '../db/karts';
import { findRecord, insertRecords, requireRecord, updateRecord } from '../db/records';
import { removeRecords } from '../db/remove';
import { RUNS, TRACKS } from '../db/tables';
import { changeRuns, type Say } from './changeRuns';
import { useDatabaseQuery } from './queryClient';
import { services, timestamp } from './services';

/** Newest first. Those shown stay while more are read. */
export const useRuns = (kartId: string, limit: number) =>
  useDatabaseQuery(['runs', kartId, limit], (sql) => listRuns(sql, kartId, limit), { keepPrevious: true })
    .data;

/** Null when there is no such run. */
export const useRun = (id: string) => useDatabaseQuery(['run', id], (sql) => findRecord(sql, RUNS, id)).data;

export const logRun = (run: Pick<Run, 'kartId' | 'trackId' | 'tune' | 'verdict' | 'wet'>, say: Say) =>
  changeRuns(
    async () => run.kartId,
    say,
    async (sql) => {
      const id = services().newId();
      const track = run.trackId ? await findRecord(sql, TRACKS, run.trackId) : null;
      await insertRecords(sql, RUNS, [
        { ...NO_RUN_DETAILS, ...run, trackId: track?.id ?? null, id, at: timestamp() },
      ]);
      return (later) => removeRecords(later, RUNS, [id]);
    },
  );

const kartOfRun = (id: string) => async (sql: Sql) => (await requireRecord(sql, RUNS, id)).kartId;

export const updateRun = (id: string, fields: Partial<Run>, say: Say) =>
  changeRuns(kartOfRun(id), say, async (sql) => {
    const before = await updateRecord(sql, RUNS, id, fields);
    return (later) => updateRecord(later, RUNS, id, before);
  });

export const deleteRun = (id: string, say: Say) =>
  changeRuns(kartOfRun(id), say, (sql) => removeRecords(sql, RUNS, [id]));
