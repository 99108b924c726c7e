import type { Sql } from '../core/ports/sql';
import { NO_RUN_DETAILS, type Run } from '../core/records/kart';
import { listRuns } from '../db/karts';
import { findRecord, insertRecords, requireRecord, updateRecord } from '../db/records';
import { removeRecords } from '../db/remove';
import { KARTS, RUNS, TRACKS } from '../db/tables';
import { changeRuns } from './changeRuns';
import type { NoticeMessage } from './notices';
import { useDatabaseQuery } from './queryClient';
import { services, timestamp } from './services';

/** Newest first. Those shown stay while more are read. */
export const useRuns = (kartId: string, limit: number) =>
  useDatabaseQuery(['runs', kartId, limit], (sql) => listRuns(sql, kartId, limit), { keepPrevious: true })
    .data;

/** Null when there is no such run. */
export const useRun = (id: string) => useDatabaseQuery(['run', id], (sql) => findRecord(sql, RUNS, id)).data;

export const logRun = (
  run: Pick<Run, 'kartId' | 'trackId' | 'tune' | 'verdict' | 'wet'>,
  message: NoticeMessage,
) =>
  changeRuns(
    async (sql) => [await requireRecord(sql, KARTS, run.kartId)],
    message,
    async (sql) => {
      const id = services().newId();
      const track = run.trackId ? await findRecord(sql, TRACKS, run.trackId) : null;
      await insertRecords(sql, RUNS, [
        { ...NO_RUN_DETAILS, ...run, trackId: track?.id ?? null, id, at: timestamp() },
      ]);
      return (later) => removeRecords(later, RUNS, [id]);
    },
  );

const kartOfRun = (id: string) => async (sql: Sql) => {
  const { kartId } = await requireRecord(sql, RUNS, id);
  return [await requireRecord(sql, KARTS, kartId)];
};

export const updateRun = (id: string, fields: Partial<Run>, message: NoticeMessage) =>
  changeRuns(kartOfRun(id), message, async (sql) => {
    const before = await updateRecord(sql, RUNS, id, fields);
    return (later) => updateRecord(later, RUNS, id, before);
  });

export const deleteRun = (id: string, message: NoticeMessage) =>
  changeRuns(kartOfRun(id), message, (sql) => removeRecords(sql, RUNS, [id]));
