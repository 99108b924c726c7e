import { estimateRichness } from '../core/learning/estimate';
import type { Sql } from '../core/ports/sql';
import { NO_RUN_DETAILS, type Run } from '../core/records/kart';
import { adviceRuns, listRuns } from '../db/karts';
import { findRecord, insertRecords, requireRecord, updateRecord } from '../db/records';
import { removeRecords, type Undo } from '../db/remove';
import { KARTS, RUNS, TRACKS } from '../db/tables';
import { currentModel } from './model';
import type { NoticeMessage } from './notices';
import { useDatabaseQuery } from './queryClient';
import { services, timestamp } from './services';
import { write, writeUndoable } from './write';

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

/** Makes a correction, and drops a target that is leaner than the corrected runs still support. */
async function correcting(sql: Sql, id: string, correct: () => Promise<unknown>): Promise<Undo> {
  const { kartId } = await requireRecord(sql, RUNS, id);
  const { target } = await requireRecord(sql, KARTS, kartId);
  const estimate = async () =>
    target &&
    estimateRichness((await adviceRuns(sql, kartId))[0]?.runs ?? [], { ...currentModel(), law: target.law });
  const before = await estimate();
  await correct();
  const after = await estimate();
  if (!target || (after && (after.low === before?.low || target.richness >= after.low)))
    return async () => {};
  await updateRecord(sql, KARTS, kartId, { target: null });
  return async (later) => {
    const kart = await findRecord(later, KARTS, kartId);
    if (kart && !kart.target) await updateRecord(later, KARTS, kartId, { target });
  };
}

export const updateRun = (id: string, fields: Partial<Run>) =>
  write((sql) => correcting(sql, id, () => updateRecord(sql, RUNS, id, fields)));

export const deleteRun = (id: string, message: NoticeMessage) =>
  writeUndoable(message, async (sql) => {
    let restoreRun: Undo;
    const restoreTarget = await correcting(sql, id, async () => {
      restoreRun = await removeRecords(sql, RUNS, [id]);
    });
    return async (later) => {
      await restoreRun(later);
      await restoreTarget(later);
    };
  });

/** The runs that bear on every kart's advice. */
export const useKartHistories = () => useDatabaseQuery(['kartHistories'], (sql) => adviceRuns(sql)).data;

/** The same for one kart. */
export const useAdviceRuns = (kartId: string | undefined) =>
  useDatabaseQuery(['adviceRuns', kartId], async (sql) =>
    kartId ? ((await adviceRuns(sql, kartId))[0]?.runs ?? []) : [],
  ).data;
