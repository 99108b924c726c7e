import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { START_LENGTH } from '../../core/instrumentCsv/table';
import { csvHeaderOf } from '../../core/logbook/cells/csv';
import { isWorkbook } from '../../core/logbook/cells/grid';
import { looksLikeLoggerFile } from '../../core/loggers/readLoggerFile';
import { looksLikeMeterLog } from '../../core/meters/readMeterLog';
import type { Route } from '../../core/routes';
import { APP } from '../../db/backup/format';

/** The start of a file. */
type Glimpse = { name: string; bytes: Uint8Array; text: string };

type Reader = { kind: string; route: Route; looksLike: (file: Glimpse) => boolean };

/** Each kind of file that the app reads, and the screen that opens it. Those that are surest of their own come first. */
const READERS = [
  {
    kind: 'backup',
    route: { name: 'openFile', params: { kind: 'backup' } },
    looksLike: ({ text }) => new RegExp(`^\\s*\\{[^[]*"app":\\s*"${APP}"`).test(text),
  },
  {
    kind: 'stations',
    route: { name: 'openFile', params: { kind: 'stations' } },
    looksLike: ({ name, text }) =>
      /\.(?:csv|json)\.gz$/i.test(name) ||
      /station_id.*observation_time|^\s*[[{][\s\S]*"(?:site|siteName)":/.test(text),
  },
  {
    kind: 'logger',
    route: { name: 'importLogger', params: {} },
    looksLike: ({ text }) => looksLikeLoggerFile(text),
  },
  {
    kind: 'meter',
    route: { name: 'importMeter', params: {} },
    looksLike: ({ text }) => looksLikeMeterLog(text) && !csvHeaderOf(text).fields.has('mainJet'),
  },
  {
    kind: 'logbook',
    route: { name: 'importCsv', params: {} },
    looksLike: ({ name, bytes, text }) =>
      isWorkbook(bytes) ? /\.xls[xm]$/i.test(name) : csvHeaderOf(text).fields.has('mainJet'),
  },
] as const satisfies Reader[];

export type FileKind = (typeof READERS)[number]['kind'];

/** Where a file belongs, if that is not where it was picked. One that nothing knows stays, to be refused with its cause. */
export function otherReaderOf(name: string, whole: Uint8Array, expected: FileKind) {
  const bytes = whole.subarray(0, START_LENGTH);
  const glimpse = { name, bytes, text: utf8toStringLoose(bytes) };
  const isExpected = READERS.some(({ kind, looksLike }) => kind === expected && looksLike(glimpse));
  return isExpected ? undefined : READERS.find(({ looksLike }) => looksLike(glimpse));
}
