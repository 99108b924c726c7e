import type { Move } from '../../core/answer/moves';
import { type Answers, AnswersSchema, NO_ANSWERS, withAnswers } from '../../core/loggers/matching/answers';
import {
  type Batch,
  isOutTwice,
  LATEST_RUNS,
  type Logged,
  type Match,
  matchFiles,
  NEW_RUN,
  toRemember,
} from '../../core/loggers/matching/match';
import { type NewTrack, placeOfNewRun } from '../../core/loggers/matching/place';
import {
  clearedFigures,
  correctedFigures,
  figuresFrom,
  isOnlyItsFile,
  runIdFor,
} from '../../core/loggers/matching/runFigures';
import { doubtedRuns } from '../../core/weekend/doubted';
import { remove } from '../../db/edit/remove';
import { runsForFiles } from '../../db/loggerRuns';
import { findRecord, findStamped } from '../../db/records';
import { readSetting, writeSetting } from '../../db/settings';
import { act } from '../actions/act';
import type { NoticeMessage } from '../actions/notices';
import { type Edit, preview } from '../actions/write';
import { currentToday } from '../here/current';
import { addRun, pastRun, type UnsavedRun } from '../runs/afterwards';
import { correctRun } from '../runs/runs';
import { useStore } from '../store';
import { chooseTrack } from '../tracks/tracks';

const REMEMBERED = { key: 'loggerAnswers', schema: AnswersSchema };

/** What becomes of a file. `ranAs` is its run, and is missing while the file is `leftOut` or `waiting` for an answer. */
type Outcome = {
  state: 'leftOut' | 'waiting' | 'unchanged' | 'corrected' | 'added' | 'made';
  ranAs?: UnsavedRun & { id: string };
  fittedUnknown?: boolean;
  newTrack?: NewTrack;
};

export type FilePlan = Match & Outcome & { outTwice: boolean };
export type ImportPlan = { files: FilePlan[]; moves: Move[]; raisesDoubt: boolean };

export const changesRun = ({ state, ranAs }: FilePlan) => ranAs !== undefined && state !== 'unchanged';

/** A run that a file made by mistake goes with it. Any other only loses the file's figures. */
async function takeBack(edit: Edit, { holder, opened }: Match): Promise<void> {
  const stored = holder && (await findStamped(edit.sql, 'runs', [holder.id])).get(holder.id);
  if (!stored) return;
  if (isOnlyItsFile(stored)) await remove(edit, 'runs', [stored.fact.id]);
  else await correctRun(edit, stored.fact.id, clearedFigures(stored.fact, opened));
}

async function makeRun(
  edit: Edit,
  match: Match,
  kartId: string,
  logged: Logged,
  answers: Answers,
): Promise<Outcome> {
  const places = { tracks: useStore.getState().tracks, today: currentToday(edit.at), answers };
  const { newTrack, ...place } = placeOfNewRun(match, logged, places);
  const trackId = newTrack ? await chooseTrack(edit, newTrack) : place.trackId;
  const { run, fittedKnown } = await pastRun(edit.sql, { ...place, kartId, trackId });
  const ownId = runIdFor(match.file, kartId);
  const isTaken = ownId === match.holder?.id || (await findRecord(edit.sql, 'runs', ownId));
  const id = isTaken ? runIdFor(match.file, edit.newId()) : ownId;
  await addRun(edit, { ...run, ...figuresFrom(match.file) }, id);
  return { state: 'made', ranAs: { ...run, id }, fittedUnknown: !fittedKnown, newTrack };
}

async function carryOut(edit: Edit, match: Match, logged: Logged, answers: Answers): Promise<Outcome> {
  const { run, kart, file } = match;
  if (run && run === match.holder) {
    const corrected = correctedFigures(run, match.opened, file);
    await correctRun(edit, run.id, corrected);
    return { state: Object.keys(corrected).length > 0 ? 'corrected' : 'unchanged', ranAs: run };
  }
  if (!run || !kart) return { state: match.chosen.leftOut ? 'leftOut' : 'waiting' };
  await takeBack(edit, match);
  if (run === NEW_RUN) return makeRun(edit, match, kart.id, logged, answers);
  await correctRun(edit, run.id, figuresFrom(file));
  return { state: 'added', ranAs: run };
}

async function importInto(edit: Edit, batch: Batch): Promise<FilePlan[]> {
  const { karts } = useStore.getState();
  const remembered = (await readSetting(edit.sql, REMEMBERED)) ?? NO_ANSWERS;
  const runs = await runsForFiles(
    edit.sql,
    batch.files.map(({ file }) => file),
    karts.map(({ id }) => id),
    LATEST_RUNS,
  );
  const logged = { karts, runs, remembered, now: edit.at };
  const answers = withAnswers(remembered, batch.said);
  const matches = matchFiles(batch, logged);
  const plans: FilePlan[] = [];
  for (const match of matches)
    plans.push({
      ...match,
      ...(await carryOut(edit, match, logged, answers)),
      outTwice: isOutTwice(match, matches),
    });
  await writeSetting(edit.sql, REMEMBERED, toRemember(answers, matches));
  return plans;
}

/** Null if it fails, and the user has been told. */
export async function planImport(batch: Batch): Promise<ImportPlan | null> {
  let files: FilePlan[] = [];
  const effect = await preview(async (edit) => {
    files = await importInto(edit, batch);
  });
  if (!effect) return null;
  const { paddock, model } = effect.store;
  const doubted = doubtedRuns([...paddock.karts, ...paddock.spares], model);
  const raisesDoubt = doubted.some(({ runId }) => files.some(({ ranAs }) => ranAs?.id === runId));
  return { files, moves: effect.moves, raisesDoubt };
}

/** Imports the files that wait for no answer, and remembers the answers given. */
export const importFiles = (batch: Batch, message: NoticeMessage) =>
  act(message, (edit) => importInto(edit, batch));
