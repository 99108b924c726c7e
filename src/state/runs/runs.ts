import { withFuel } from '../../core/records/fuel';
import { jettingOf, typeOf } from '../../core/records/pick';
import { localTime, NO_RUN_DETAILS, type Run, type StoredRun } from '../../core/records/run';
import type { Jetting } from '../../core/records/tune';
import {
  carriedOver,
  correctionOf,
  isSameOuting,
  mayBeOfThisOuting,
  takesVerdict,
  verdictFor,
} from '../../core/weekend/logging';
import { remove } from '../../db/edit/remove';
import { findRecord, requireRecord, selectRecords } from '../../db/records';
import { runsUpTo } from '../../db/weekend/runs';
import { act } from '../actions/act';
import type { NoticeMessage } from '../actions/notices';
import type { Edit } from '../actions/write';
import { useDatabaseQuery } from '../database/queryClient';
import { addFitting } from '../fittings/fittings';
import { type Entrant, kartOf } from '../karts/newKart';
import { useStore } from '../store';
import { actOnRuns } from './justLogged';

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
    ...carriedOver(
      earlier.map(({ fact }) => fact),
      details.wet ?? false,
    ),
    ...localTime(edit.at),
    ...type,
    ...jettingOf(parts),
    ...{ id: edit.newId(), entered: edit.stamp, kartId, engineId, fuelId },
    ...details,
  };
  return { run, last: earlier[0] };
}

/** A run for each kart, but for one that has just had its run logged. */
export const logOuting = (runs: readonly NewRun[], message: NoticeMessage) =>
  actOnRuns(message, async (edit) => {
    const turns = [];
    for (const each of runs) turns.push(await runEndingNow(edit, each));
    const logged = mayBeOfThisOuting(turns.flatMap(({ last }) => last ?? []));
    await edit.add(
      'runs',
      turns.map(({ run }) => run).filter((run) => !logged.some((last) => isSameOuting(last, run))),
    );
  });

/** A verdict on the run that has just ended: one that is waiting for it or was judged a moment ago, or else a new one. */
export const judgeRun = (judged: NewRun, message: NoticeMessage) =>
  actOnRuns(message, async (edit) => {
    const { run, last } = await runEndingNow(edit, judged);
    if (!last || !takesVerdict(last, run)) return edit.add('runs', [run]);
    await edit.change('runs', last.fact.id, verdictFor(last.fact, run));
  });

/** The same, where the user has said which run it is. */
export const judgeLoggedRun = (id: string, said: Parameters<typeof verdictFor>[1], message: NoticeMessage) =>
  actOnRuns(message, async (edit) =>
    edit.change('runs', id, verdictFor(await requireRecord(edit.sql, 'runs', id), said)),
  );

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
