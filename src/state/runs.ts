import { NO_RUN_DETAILS, type Run } from '../core/records/kart';
import { listKarts, listRuns } from '../db/karts';
import { findRecord, insertRecords, requireRecord, updateRecord } from '../db/records';
import { removeRecords } from '../db/remove';
import { KARTS, RUNS, SETUPS, TRACKS } from '../db/tables';
import type { NoticeMessage } from './notices';
import { useDatabaseQuery } from './queryClient';
import { services, timestamp } from './services';
import { write, writeUndoable } from './write';

/** Well above the runs that learning counts, so that wet ones do not crowd them out. */
export const RECENT_RUNS = 100;

/** Newest first. */
export const useRuns = (kartId: string | undefined, limit = RECENT_RUNS) =>
  useDatabaseQuery(['runs', kartId, limit], async (sql) => (kartId ? listRuns(sql, kartId, limit) : [])).data;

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

export const updateRun = (id: string, fields: Partial<Run>) =>
  write((sql) => updateRecord(sql, RUNS, id, fields));

export const deleteRun = (id: string, message: NoticeMessage) =>
  writeUndoable(message, (sql) => removeRecords(sql, RUNS, [id]));

/** Each kart's known-good setup and recent runs, in one query. */
export const useKartHistories = () =>
  useDatabaseQuery(['kartHistories'], async (sql) =>
    Promise.all(
      (await listKarts(sql)).map(async ({ id, knownGoodSetupId }) => ({
        kartId: id,
        knownGood: knownGoodSetupId ? await findRecord(sql, SETUPS, knownGoodSetupId) : null,
        runs: await listRuns(sql, id, RECENT_RUNS),
      })),
    ),
  ).data;
