import type { Column } from '../instrumentCsv/columns';
import type { FileRefusal } from '../instrumentCsv/refusal';
import type { Row, Table } from '../instrumentCsv/table';
import type { DateChoice } from '../instrumentCsv/times';

/** What a file says about its run, apart from the channels. */
export type Recording = {
  vehicle: string | null;
  driver: string | null;
  track: string | null;
  /** The logger's serial number. */
  serial: string | null;
  /** When it began: empty without a date, and two choices where day and month can be swapped. */
  starts: DateChoice[];
  /** Whether `starts` has the time of day. Without it, it is noon. */
  hasTimeOfDay: boolean;
  /** Full laps only, in the order driven. */
  lapTimesS: number[];
  runningTimeS: number;
  /** What tells this run from others, in a form that a spreadsheet does not change. */
  identity: (string | number)[];
};

/** One maker's export. Another maker is one more of these, listed in `readLoggerFile`. */
export type LoggerFormat = {
  maker: 'aim' | 'alfano';
  /** Whether these words, one entry a cell, are the column names. */
  isNames(words: string[]): boolean;
  /** Null if the table turns out to be another program's. */
  open(table: Table, columns: Column[], fileName: string): RecordingReader | null;
};

export type RecordingReader = {
  /** The columns that `take` looks at. */
  indexes: number[];
  /** Takes each row below the names, and says whether it is a sample. */
  take(row: Row, line: number): boolean;
  /** The file is cut if the samples stop before the run does. */
  end(): Recording | FileRefusal;
};

export const TIME_WORD = /^(?:time|tempo|temps|tiempo|zeit)$/;

/** The time of a sample, as against a name or a unit in the same column. */
export const CLOCK = /^\s*[-+]?[.,]?\d/;
