import { TextDecoder as Decoder, getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { START_LENGTH } from '../instrumentCsv/table';
import { type Steps, stretch } from '../steps';
import { type LoggerFile, type LoggerRefusal, readLoggerFileInSteps } from './readLoggerFile';

/** `inOtherUnits` is there for a file that names no units. */
export type OpenedFile = { ok: true; name: string; file: LoggerFile; inOtherUnits?: LoggerFile };

const BYTES_PER_STEP = 256 * 1024;
const DECODING_SHARE = 0.2;

/** Older programs for Windows write its own encoding, and do not say so. */
function encodingOf(bytes: Uint8Array): string {
  try {
    new Decoder('utf-8', { fatal: true }).decode(bytes.subarray(0, START_LENGTH), { stream: true });
    return 'utf-8';
  } catch {
    return getBOMEncoding(bytes) ?? 'windows-1252';
  }
}

function* decodeInSteps(bytes: Uint8Array): Steps<string> {
  const decoder = new Decoder(encodingOf(bytes));
  const pieces: string[] = [];
  for (let at = 0; at < bytes.length; at += BYTES_PER_STEP) {
    yield at / bytes.length;
    pieces.push(decoder.decode(bytes.subarray(at, at + BYTES_PER_STEP), { stream: true }));
  }
  return [...pieces, decoder.decode()].join('');
}

/** Reads a file in each way that it can be meant, so that no answer of the user's needs its samples again. */
export function* openLoggerFile(name: string, bytes: Uint8Array): Steps<OpenedFile | LoggerRefusal> {
  const text = yield* stretch(0, DECODING_SHARE, decodeInSteps(bytes));
  const file = yield* stretch(DECODING_SHARE, 1, readLoggerFileInSteps(text, { fileName: name }));
  if (!file.ok) return file;
  if (!file.assumedUnits) return { ok: true, name, file };
  const units = file.assumedUnits === 'metric' ? 'imperial' : 'metric';
  const other = yield* stretch(1, 1, readLoggerFileInSteps(text, { fileName: name, units }));
  return { ok: true, name, file, ...(other.ok && { inOtherUnits: other }) };
}
