import * as v from 'valibot';
import type { Stamped } from '../../facts/kinds';
import { fingerprint } from '../../fingerprint';
import { NO_RUN_DETAILS, RunSchema, type StoredRun } from '../../records/run';
import type { OpenedFile } from '../openLoggerFile';
import type { LoggerFile } from '../readLoggerFile';

/** These depend on the answers about units and probes. */
const ANSWERED = ['maxSpeedKmh', 'exhaustTempC', 'waterTempC'] as const;
const BROUGHT = ['loggerFile', 'lapTimeS', 'lapTimesS', 'durationS', 'peakRpm', ...ANSWERED] as const;
type Brought = Pick<StoredRun, (typeof BROUGHT)[number]>;

const some = (values: Brought, keys: readonly (keyof Brought)[]): Partial<Brought> =>
  Object.fromEntries(keys.map((key) => [key, values[key]]));

const asRun = (file: LoggerFile): Brought => ({
  ...file,
  loggerFile: file.contentId,
  lapTimeS: file.bestLapS,
  durationS: file.runningTimeS,
});

const givenIn = (values: Brought) =>
  BROUGHT.filter(
    (key) =>
      (key === 'lapTimesS' ? values.lapTimeS : values[key]) !== null &&
      v.is(RunSchema.entries[key], values[key]),
  );

/** What a file gives a run. A figure that the file lacks stays as it was typed. */
export const figuresFrom = (file: LoggerFile) => some(asRun(file), givenIn(asRun(file)));

/** The figures that are blank, or that the file gave under some answer. Any other was typed since. */
function untyped(run: StoredRun, { file, inOtherUnits = file }: OpenedFile) {
  const possible = [file, inOtherUnits].flatMap(({ maxSpeedKmh, probes }) => [
    maxSpeedKmh,
    ...probes.map(({ peakC }) => peakC),
  ]);
  return ANSWERED.filter((key) => run[key] === null || possible.includes(run[key]));
}

/** What changed answers correct in the run that has the file already. */
export const correctedFigures = (run: StoredRun, opened: OpenedFile, file: LoggerFile) =>
  some(
    asRun(file),
    untyped(run, opened).filter((key) => run[key] !== file[key]),
  );

/** Takes a file's figures out of a run that was not its own. */
export const clearedFigures = (run: StoredRun, opened: OpenedFile) =>
  some(NO_RUN_DETAILS, [
    ...givenIn(asRun(opened.file)).filter((key) => !ANSWERED.some((other) => other === key)),
    ...untyped(run, opened),
  ]);

export const replacesFigures = (run: Brought, file: LoggerFile) =>
  givenIn(asRun(file)).some((key) => typeof run[key] === 'number' && run[key] !== asRun(file)[key]);

const MADE_BY_FILE = 'logger-';

/** The same on every phone, so that their runs merge into one. */
export const runIdFor = (file: LoggerFile, kartId: string) =>
  MADE_BY_FILE + fingerprint(file.contentId + kartId);

/** Joining karts or tracks changes these. */
const NOBODYS_WORK = new Set<string>([...BROUGHT, 'kartId', 'engineId', 'trackId']);

/** Whether a file made this run, and nobody has added to it. */
export const isOnlyItsFile = ({ fact, stamps }: Stamped<StoredRun>) =>
  fact.id.startsWith(MADE_BY_FILE) &&
  fact.verdict === null &&
  Object.keys(stamps.edited ?? {}).every((field) => NOBODYS_WORK.has(field));
