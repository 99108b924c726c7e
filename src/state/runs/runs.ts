import { withFuel } from '../../core/records/fuel';
import { jettingOf, typeOf } from '../../core/records/pick';
import { localTime, NO_RUN_DETAILS, type Run, type StoredRun } from '../../core/records/run';
import type { Jetting } from '../../core/records/tune';
import {
  awaitsVerdict,
  carriedOver,
  correctionOf,
  isSameOuting,
  madeSinceOuting,
  verdictFor,
} from '../../core/weekend/logging';
import { remove } from '../../db/edit/remove';
import { findRecord, findStamped, requireRecord, selectRecords } from '../../db/records';
import { runsUpTo } from '../../db/weekend/runs';
import { act } from '../actions/act';
import { type NoticeMessage, postNotice } from '../actions/notices';
import type { Edit } from '../actions/write';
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

/** A run that has just ended, on the fuel in the kart's tank, and the kart's run before it. */
export async function runEndingNow(edit: Edit, { parts, details, ...entrant }: NewRun) {
  const { id: kartId, engineId, fuelId } = await kartOf(edit, entrant);
  const type = typeOf(await requireRecord(edit.sql, 'engines', engineId));
  if (!entrant.facts.kart) await addFitting(edit, engineId, parts, details.weather);
  const earlier = await runsUpTo(edit.sql, kartId, details.at ?? edit.at);
  const run: StoredRun = {
    ...NO_RUN_DETAILS,
    ...carriedOver(earlier, details.wet ?? false),
    ...localTime(edit.at),
    ...type,
    ...jettingOf(parts),
    ...{ id: edit.newId(), entered: edit.stamp, kartId, engineId, fuelId },
    ...details,
  };
  return { run, last: earlier[0] };
}

/** A run for each kart, but for one whose verdict or logger file has just logged its own. */
export async function logOuting(runs: readonly NewRun[], message: NoticeMessage): Promise<boolean> {
  let added: StoredRun[] = [];
  const saved = await act(message, async (edit) => {
    const turns = [];
    for (const each of runs) turns.push(await runEndingNow(edit, each));
    const lasts = await findStamped(
      edit.sql,
      'runs',
      turns.flatMap(({ last }) => last?.id ?? []),
    );
    const logged = madeSinceOuting([...lasts.values()]);
    added = turns.map(({ run }) => run).filter((run) => !logged.some((last) => isSameOuting(last, run)));
    await edit.add('runs', added);
  });
  if (saved && added.length === 0) postNotice(message);
  return saved;
}

/** A verdict on the run that has just ended: the one that an outing or a logger has left waiting, or else a new one. */
export const judgeRun = (judged: NewRun, message: NoticeMessage) =>
  act(message, async (edit) => {
    const { run, last } = await runEndingNow(edit, judged);
    if (!last || !awaitsVerdict(last, run)) return edit.add('runs', [run]);
    await edit.change('runs', last.id, verdictFor(last, run));
  });

/** A step of an action. */
export const correctRun = async (edit: Edit, id: string, values: Partial<StoredRun>) =>
  edit.change('runs', id, correctionOf(await requireRecord(edit.sql, 'runs', id), values));

export const updateRuns = (changes: Readonly<Record<string, Partial<StoredRun>>>, message: NoticeMessage) =>
  act(message, async (edit) => {
    for (const [id, values] of Object.entries(changes)) await correctRun(edit, id, values);
  });

export const updateRun = (id: string, values: Partial<StoredRun>, message: NoticeMessage) =>
  updateRuns({ [id]: values }, message);

export const deleteRun = (id: string, message: NoticeMessage) =>
  act(message, (edit) => remove(edit, 'runs', [id]));
