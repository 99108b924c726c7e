import type { Sql } from '../core/ports/sql';
import { NO_RUN_DETAILS, type Run } from '../core/records/kart';
import { dryRunsByKart, listRuns } from '../db/karts';
import { findRecord, insertRecords, requireRecord, updateRecord } from '../db/records';
import { removeRecords } from '../db/remove';
import { KARTS, RUNS, TRACKS } from '../db/tables';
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

/** No fewer than learning counts. */
const DRY_RUNS = 30;

/** Of each kart's recent runs, only those that can teach: a board of twenty would otherwise read 2,000. */
export const readKartHistories = (sql: Sql) => dryRunsByKart(sql, DRY_RUNS, RECENT_RUNS);

export const useKartHistories = () => useDatabaseQuery(['kartHistories'], readKartHistories).data;
