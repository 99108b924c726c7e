import { isSameValue } from '../../facts/kinds';
import { isAhead } from '../../here/today';
import type { DateChoice } from '../../instrumentCsv/times';
import type { Kart } from '../../records/kart';
import { localTime } from '../../records/run';
import { localDayOf, localMsOf } from '../../weekend/localTime';
import type { OpenedFile } from '../openLoggerFile';
import type { LoggerFile } from '../readLoggerFile';
import { type Answers, answered, kartAnswer, loggerKey, withAnswers } from './answers';
import { kartOfFile, theOnly } from './names';
import { type Drive, gapBetween, type LoggedRun, overlap, pairInOrder } from './pairing';

export const NEW_RUN = 'new';

/** What the user has chosen for one file alone. `runId` may be `NEW_RUN`. */
export type Chosen = { leftOut?: boolean; kartId?: string; runId?: string; trackId?: string | null };

/** Files that were picked together, and what the user has said since. `chosen` goes by content id. */
export type Batch = {
  files: readonly OpenedFile[];
  said: Answers;
  chosen: Readonly<Record<string, Chosen | undefined>>;
};

/** `runs` are newest first: each kart's latest, those around the files' dates, and those that have one of the files. */
export type Logged = { karts: readonly Kart[]; runs: readonly LoggedRun[]; remembered: Answers; now: string };

export type Match = ReturnType<typeof answered> & {
  opened: OpenedFile;
  chosen: Chosen;
  /** Undefined until the user says. */
  kart: Kart | undefined;
  /** The ways to read its date, but for those that have not come yet. */
  starts: DateChoice[];
  start: DateChoice | undefined;
  /** Undefined without a time of day. */
  drive: Drive | undefined;
  /** The run that has this file already. */
  holder: LoggedRun | undefined;
  /** The runs that the user can choose from. */
  options: LoggedRun[];
  /** Undefined for a file that is left out, or that waits for an answer. */
  run: LoggedRun | typeof NEW_RUN | undefined;
};

/** How many runs are offered for a file that has none on its day. */
export const LATEST_RUNS = 8;

const dayOf = (at: string) => localDayOf(localTime(at));

function driveOf(file: LoggerFile, { at }: DateChoice): Drive {
  const fromMs = localMsOf(localTime(at));
  return { fromMs, toMs: fromMs + 1000 * file.runningTimeS };
}

/** An export whose names were put right is another file, with the same laps. */
const hasRoomFor = (file: LoggerFile, run: LoggedRun) =>
  !run.loggerFile || (file.lapCount > 1 && isSameValue(run.lapTimesS, file.lapTimesS));

/** Of 5 June and 6 May, it is the day on which the team ran. */
function startAmong(starts: DateChoice[], said: Answers, { runs, remembered, now }: Logged) {
  const inOrder = ({ dateOrder }: Answers) => starts.find(({ order }) => order === dateOrder);
  const racedOn = new Set([dayOf(now), ...runs.map(localDayOf)]);
  return (
    theOnly(starts) ??
    inOrder(said) ??
    theOnly(starts.filter(({ at }) => racedOn.has(dayOf(at)))) ??
    inOrder(remembered)
  );
}

/** All that can be said of a file without weighing it against the others. */
function matchAlone(opened: OpenedFile, batch: Batch, logged: Logged): Match {
  const { file } = opened;
  const { karts, runs, now } = logged;
  const answers = withAnswers(logged.remembered, batch.said);
  const chosen = batch.chosen[file.contentId] ?? {};
  const holder = runs.find(({ loggerFile }) => loggerFile === file.contentId);
  const kartId = chosen.kartId ?? (holder ? holder.kartId : (kartOfFile(file, karts, answers)?.id ?? null));
  const starts = file.starts.filter(({ at }) =>
    file.hasTimeOfDay ? !isAhead(at, now) : dayOf(at) <= dayOf(now),
  );
  const start = startAmong(starts, batch.said, logged);

  const isAnothers = (run: LoggedRun) =>
    batch.files.some(
      ({ file: { contentId } }) =>
        contentId !== file.contentId &&
        (run.loggerFile === contentId || batch.chosen[contentId]?.runId === run.id),
    );
  const free = runs.filter(
    (run) =>
      kartId && run.kartId === kartId && (run === holder || (hasRoomFor(file, run) && !isAnothers(run))),
  );
  const ofDay = free.filter((run) => start && localDayOf(run) === dayOf(start.at));
  const drive = start && file.hasTimeOfDay ? driveOf(file, start) : undefined;
  const offered = ofDay.length > 0 ? ofDay : free.slice(0, LATEST_RUNS);
  const options = free.filter(
    (run) => offered.includes(run) || run === holder || (drive && gapBetween(drive, run) !== null),
  );
  const onRefusedDay = (run: LoggedRun) =>
    batch.said.dateOrder && starts.some((other) => other !== start && dayOf(other.at) === localDayOf(run));
  const staying = holder?.kartId === kartId && !onRefusedDay(holder) ? holder : undefined;
  const run = chosen.runId === NEW_RUN ? NEW_RUN : (options.find(({ id }) => id === chosen.runId) ?? staying);
  return {
    ...answered(opened, kartId, batch.said, answers),
    ...{ opened, chosen, starts, start, drive, holder, options },
    kart: karts.find(({ id }) => id === kartId),
    run: chosen.leftOut ? undefined : run,
  };
}

export const awaitsDate = ({ starts, start }: Match) => starts.length > 0 && !start;

/** Finds the runs for one kart's files. One without a time gets a run unasked only where there is no choice. */
function findRuns(matches: readonly Match[], now: string): void {
  const paired = pairInOrder(
    matches.flatMap(({ drive }) => drive ?? []),
    [...new Set(matches.flatMap(({ drive, options }) => (drive ? options : [])))],
  );
  const taken = new Set(paired.values());
  const dayFor = ({ start }: Match) => dayOf(start?.at ?? now);
  for (const match of matches) {
    if (match.drive) {
      match.run = paired.get(match.drive) ?? NEW_RUN;
      continue;
    }
    const free = match.options.filter((run) => !taken.has(run));
    const ofDay = free.filter((run) => localDayOf(run) === dayFor(match));
    const rivals = matches.filter((other) => !other.drive && dayFor(other) === dayFor(match));
    if ((match.start ? ofDay : free).length === 0) match.run = NEW_RUN;
    else if (rivals.length === 1) match.run = theOnly(ofDay);
  }
}

/** Each file's kart and run. No two files get the same run. */
export function matchFiles(batch: Batch, logged: Logged): Match[] {
  const matches = batch.files.map((opened) => matchAlone(opened, batch, logged));
  const open = matches.filter((match) => !match.run && !match.chosen.leftOut && !awaitsDate(match));
  for (const kart of logged.karts)
    findRuns(
      open.filter((match) => match.kart === kart),
      logged.now,
    );
  return matches;
}

/** Whether another file has the same kart on the track at the same time, as when loggers share a name. */
export const isOutTwice = (match: Match, all: readonly Match[]) =>
  all.some(
    (other) =>
      other !== match &&
      other.run &&
      other.kart === match.kart &&
      other.drive &&
      match.drive &&
      overlap(other.drive, match.drive),
  );

/** The answers to keep after an import. Units that were let stand count, and a name that went to several karts does not. */
export function toRemember(answers: Answers, matches: readonly Match[]): Answers {
  const kept = withAnswers(answers, {});
  for (const { file, kart, run, holder } of matches) {
    if (!kart || !run || run === holder) continue;
    if (file.assumedUnits) kept.units[loggerKey(file, kart.id)] = file.assumedUnits;
    for (const key of Object.keys(kartAnswer(file, kart.id)))
      if (kept.karts[key] !== kart.id) delete kept.karts[key];
  }
  return kept;
}
