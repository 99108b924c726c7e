import { utf8toString } from '@exodus/bytes/utf8.js';
import type { Steps } from '../../core/steps';
import { APP } from './format';
import { Refused } from './refusal';

const BYTES_A_STEP = 32 * 1024;
const NEWLINE = 10;

/** The key of an object that stands for items that have been parsed already. */
const STAND_IN = '\0';

function decode(bytes: Uint8Array): string {
  try {
    return utf8toString(bytes);
  } catch {
    throw new Refused({ code: 'notUtf8' });
  }
}

/** Empty unless the lines are whole items from the middle of a list. JSON has no line break inside a string. */
function itemsIn(lines: string): unknown[] {
  const text = lines.trimEnd();
  try {
    return text.endsWith(',') ? JSON.parse(`[${text.slice(0, -1)}]`) : [];
  } catch {
    return [];
  }
}

/**
 * What `JSON.parse` gives, which in one go would hold the screen still for seconds. A backup has one record a line, so
 * most of it can be parsed some lines at a time. What is left is parsed last.
 */
export function* parseInSteps(bytes: Uint8Array): Steps<unknown> {
  const parsed = new Map<unknown, unknown[]>();
  let rest = '';
  for (let from = 0; from < bytes.length; ) {
    const to = bytes.indexOf(NEWLINE, from + BYTES_A_STEP) + 1 || bytes.length;
    const lines = decode(bytes.subarray(from, to));
    const items = itemsIn(lines);
    if (items.length > 1) parsed.set(from, items);
    rest += items.length > 1 ? `${JSON.stringify({ [STAND_IN]: from })},` : lines;
    from = to;
    yield from / bytes.length;
  }
  // Trimming also drops the byte order mark that some editors add.
  const text = rest.trim();
  if (!text) throw new Refused({ code: 'empty' });
  const putBack = (_: string, value: unknown) =>
    Array.isArray(value) ? value.flatMap((item) => parsed.get(item?.[STAND_IN])?.splice(0) ?? [item]) : value;
  try {
    return JSON.parse(text, parsed.size > 0 ? putBack : undefined);
  } catch {
    throw new Refused({ code: text.startsWith('{') && text.includes(APP) ? 'cutShort' : 'notBackup' });
  }
}
