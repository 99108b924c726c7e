import { NO_RUN_DETAILS, type Run } from '../core/records/kart';
import { listRuns } from '../db/karts';
import { findRecord, insertRecords, requireRecord } from '../db/records';
import { removeRecords } from '../db/remove';
import { KARTS, RUNS, TRACKS } from '../db/tables';
import type { NoticeMessage } from './notices';
import { useDatabaseQuery } from './queryClient';
import { services, timestamp } from './services';
import { writeUndoable } from './write';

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
  writeUndoable(message, async (sql) => {
    const id = services().newId();
    await requireRecord(sql, KARTS, run.kartId);
    const track = run.trackId ? await findRecord(sql, TRACKS, run.trackId) : null;
    await insertRecords(sql, RUNS, [
      { ...NO_RUN_DETAILS, ...run, trackId: track?.id ?? null, id, at: timestamp() },
    ]);
    return (later) => removeRecords(later, RUNS, [id]);
  });
