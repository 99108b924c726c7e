import { LONGEST_FILE, refuse } from '../../core/instrumentCsv/refusal';
import { type OpenedFile, openLoggerFile } from '../../core/loggers/openLoggerFile';
import type { LoggerRefusal } from '../../core/loggers/readLoggerFile';
import type { PickedFile } from '../../core/ports/device';
import { type Pace, runSteps, stage } from '../actions/job';
import { otherReaderOf } from '../files/kinds';
import type { Misplaced } from '../files/pick';

/** Ten karts, out twenty times. */
export const MOST_FILES = 200;

type Cause =
  | LoggerRefusal
  | { ok: false; reason: 'unreadable' | 'twice' }
  | { ok: false; reason: 'elsewhere'; elsewhere: Misplaced };

export type RefusedFile = Cause & { name: string };
export type OpenedFiles = { files: OpenedFile[]; refused: RefusedFile[] };

async function open(picked: PickedFile, pace: Pace): Promise<OpenedFile | Cause> {
  if (picked.sizeBytes > LONGEST_FILE) return refuse('tooLarge');
  const bytes = await picked.bytes().catch(() => null);
  if (!bytes) return refuse('unreadable');
  const other = otherReaderOf(picked.name, bytes, 'logger');
  if (other)
    return { ...refuse('elsewhere'), elsewhere: { file: picked, kind: other.kind, route: other.route } };
  return runSteps(openLoggerFile(picked.name, bytes), pace);
}

/** Reads files one after another, keeping only their figures. One that is refused holds up no other. */
export async function openLoggerFiles(picked: readonly PickedFile[], pace: Pace): Promise<OpenedFiles> {
  const result: OpenedFiles = { files: [], refused: [] };
  for (const [index, each] of picked.entries()) {
    const { name } = each;
    const ownPace = stage(pace, index / picked.length, (index + 1) / picked.length);
    const opened = await open(each, ownPace);
    await ownPace(1);
    if (!opened.ok) result.refused.push({ ...opened, name });
    else if (result.files.some(({ file }) => file.contentId === opened.file.contentId))
      result.refused.push({ ...refuse('twice'), name });
    else result.files.push(opened);
  }
  return result;
}
