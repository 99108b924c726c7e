import * as v from 'valibot';
import { UNIT_SYSTEMS } from '../../records/preferences';
import { IdSchema } from '../../records/ranges';
import { DATE_ORDERS } from '../../text/dates';
import { fold } from '../../text/words';
import type { OpenedFile } from '../openLoggerFile';
import { PROBE_ROLES, type ProbeRole, probeFigures } from '../probes';
import type { LoggerFile } from '../readLoggerFile';

/** What the user has said about things that files leave unclear. Each holds for all like files. */
export const AnswersSchema = v.object({
  /** By `kartKeys`. */
  karts: v.record(v.string(), IdSchema),
  /** By `trackKey`. */
  tracks: v.record(v.string(), IdSchema),
  /** By `loggerKey`. */
  units: v.record(v.string(), v.picklist(UNIT_SYSTEMS)),
  /** By `ProbeQuestion.key`. */
  roles: v.record(v.string(), v.picklist(PROBE_ROLES)),
  dateOrder: v.optional(v.picklist(DATE_ORDERS)),
});
export type Answers = v.InferOutput<typeof AnswersSchema>;

export const NO_ANSWERS: Answers = { karts: {}, tracks: {}, units: {}, roles: {} };

export const withAnswers = (earlier: Answers, later: Partial<Answers>): Answers => ({
  karts: { ...earlier.karts, ...later.karts },
  tracks: { ...earlier.tracks, ...later.tracks },
  units: { ...earlier.units, ...later.units },
  roles: { ...earlier.roles, ...later.roles },
  dateOrder: later.dateOrder ?? earlier.dateOrder,
});

/** What a file's kart is remembered by: all that the file says of it, and the logger alone. Null where it says nothing. */
export function kartKeys({ maker, vehicle, driver, serial }: LoggerFile) {
  const parts = [vehicle, driver, serial].map((part) => fold(part ?? ''));
  return {
    whole: parts.some(Boolean) ? [maker, ...parts].join('|') : null,
    serial: serial && `${maker}|${serial}`,
  };
}

export const kartAnswer = (file: LoggerFile, kartId: string): Answers['karts'] =>
  Object.fromEntries(Object.values(kartKeys(file)).flatMap((key) => (key ? [[key, kartId]] : [])));

export const trackKey = (name: string) => `track|${fold(name)}`;

/** Units and probes are set up once for the logger on a kart. */
export const loggerKey = ({ maker }: LoggerFile, kartId: string | null) => `${maker}|${kartId}`;

export type ProbeQuestion = {
  key: string;
  channel: string;
  peakC: number;
  choices: ProbeRole[];
  role: ProbeRole | null;
};

/** A file's figures under the answers for its logger. `said` are those given for this import, `all` includes earlier ones. */
export function answered(opened: OpenedFile, kartId: string | null, said: Answers, all: Answers) {
  const logger = loggerKey(opened.file, kartId);
  // The reader takes °F only for a heat that cannot be °C, which outweighs an earlier answer.
  const outdated = opened.file.assumedUnits === 'imperial' && all.units[logger] === 'metric';
  const units = outdated ? said.units[logger] : all.units[logger];
  const read =
    opened.inOtherUnits && opened.inOtherUnits.assumedUnits === units ? opened.inOtherUnits : opened.file;
  const probes = read.unclearProbes.map(({ channel, peakC, choices }): ProbeQuestion => {
    const key = `${logger}|${channel}`;
    return { key, channel, peakC, choices, role: choices.find((role) => role === all.roles[key]) ?? null };
  });
  const roles = Object.fromEntries(probes.flatMap(({ channel, role }) => (role ? [[channel, role]] : [])));
  return {
    file: { ...read, ...probeFigures(read.probes, roles) },
    probes,
    unitsGuessed: opened.inOtherUnits !== undefined && !units,
  };
}
