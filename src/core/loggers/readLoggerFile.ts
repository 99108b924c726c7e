import { fingerprint } from '../fingerprint';
import { columnsOf, wordsOf } from '../instrumentCsv/columns';
import { numberReader } from '../instrumentCsv/numbers';
import { type FileRefusal, refuse } from '../instrumentCsv/refusal';
import { eachRow, findTable, type Row } from '../instrumentCsv/table';
import { finish, type Steps } from '../steps';
import { inRange, roundTo } from '../units/quantities';
import { aim } from './aim';
import { alfano } from './alfano';
import { findChannels } from './channels';
import { type ChannelFigures, channelFigures, type LoggerUnits } from './figures';
import type { LoggerFormat, Recording } from './format';
import { addSample, newTally } from './tally';

/** One run as its logger recorded it. A figure that the file lacks is null. */
export type LoggerFile = Omit<Recording, 'identity'> &
  ChannelFigures & {
    ok: true;
    maker: LoggerFormat['maker'];
    /** The same for every export of this run, whatever its units or file name, and after a spreadsheet saved it. */
    contentId: string;
    lapCount: number;
    bestLapS: number | null;
  };

/** `noFigures` is a whole export with no lap, speed, rpm or temperature in it. */
export type LoggerRefusal = FileRefusal | { ok: false; reason: 'noFigures' };

export type LoggerOptions = {
  /** An Alfano's date, driver and serial number are only in the name of its file. */
  fileName?: string;
  /** Overrules `assumedUnits`. */
  units?: LoggerUnits;
};

const FORMATS = [alfano, aim];

function formatOf(row: Row) {
  const words = row.map(wordsOf).filter(Boolean);
  return words.length > 1 ? FORMATS.find((format) => format.isNames(words)) : undefined;
}

function open(text: string, fileName = '') {
  const table = findTable(text, (row) => !!formatOf(row));
  if (!table.ok) {
    // An AiM export without a row of known channel names has either no such channels or no rows at all.
    const isAim = table.reason === 'foreign' && /^\W*format\W+aim csv/i.test(text.slice(0, 100));
    if (!isAim) return table;
    return refuse(/[\r\n]"?\d/.test(text) ? 'noFigures' : 'cut');
  }
  const format = formatOf(table.names);
  const columns = columnsOf(table);
  const reader = format?.open(table, columns, fileName);
  return format && reader
    ? { ok: true as const, maker: format.maker, table, columns, reader }
    : refuse('foreign');
}

/** Whether a text is a logger's export. Its first `START_LENGTH` characters are enough. */
export const looksLikeLoggerFile = (start: string) => open(start).ok;

/** `readLoggerFile` in steps of a few milliseconds. */
export function* readLoggerFileInSteps(
  text: string,
  options: LoggerOptions = {},
): Steps<LoggerFile | LoggerRefusal> {
  const opened = open(text, options.fileName);
  if (!opened.ok) return opened;
  const { maker, table, columns, reader } = opened;
  const readNumber = numberReader(table.below);
  const channels = findChannels(columns).map((channel) => ({ ...channel, tally: newTally() }));

  const needed = [...channels, ...reader.indexes.map((index) => ({ index }))];
  const refusal = yield* eachRow(text, table, needed, (row, line) => {
    if (!reader.take(row, line)) return;
    for (const channel of channels) addSample(channel.tally, readNumber(row[channel.index]));
  });
  if (refusal) return refusal;
  const ended = reader.end();
  if ('reason' in ended) return ended;

  const { identity, ...recording } = ended;
  const lapTimesS = recording.lapTimesS
    .map((lap) => roundTo(lap, 3))
    .filter((lap) => inRange('lapTimeS', lap));
  const figures = channelFigures(channels, options.units);
  if (!(lapTimesS.length || figures.peakRpm || figures.maxSpeedKmh || figures.probes.length)) {
    return refuse('noFigures');
  }
  return {
    ok: true,
    maker,
    // Without laps, little else tells two runs apart.
    contentId: fingerprint([maker, ...identity, lapTimesS.length > 0 ? '' : figures.peakRpm].join('|')),
    ...recording,
    runningTimeS: roundTo(recording.runningTimeS, 2),
    lapTimesS,
    lapCount: lapTimesS.length,
    bestLapS: lapTimesS.length > 0 ? lapTimesS.reduce((best, lap) => Math.min(best, lap)) : null,
    ...figures,
  };
}

/** Reads a CSV export of AiM's Race Studio or of Alfano's app, by the meaning of its columns. */
export const readLoggerFile = (text: string, options?: LoggerOptions) =>
  finish(readLoggerFileInSteps(text, options));
