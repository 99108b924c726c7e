import type { PickedFile } from '../../core/ports/device';
import type { Route } from '../../core/routes';
import { useDatabaseStatus } from '../database/status';
import { services } from '../services';
import type { FileKind } from './kinds';

export type { FileKind };

/** No reader takes a larger file, so it is not read to find out whose it is. */
const LARGEST_BYTES = 100 * 1024 * 1024;

/** A file, and the screen that opens its kind. */
export type Misplaced = { file: PickedFile; kind: FileKind; route: Route };

/** Asks for a file. `elsewhere` is set where it is of another kind that the app reads. Null when the user cancels. */
export async function pickFile(
  expected: FileKind,
): Promise<{ file: PickedFile; elsewhere?: Misplaced } | null> {
  const picked = await services().files.pick();
  // Without a database there is no other screen to go to.
  const isAlone = useDatabaseStatus.getState().state !== 'ready';
  if (!picked || isAlone || picked.sizeBytes > LARGEST_BYTES) return picked && { file: picked };
  const [bytes, { otherReaderOf }] = await Promise.all([picked.bytes(), import('./kinds')]);
  const file = { ...picked, bytes: async () => bytes };
  const reader = otherReaderOf(file.name, bytes, expected);
  return { file, elsewhere: reader && { file, kind: reader.kind, route: reader.route } };
}

/** A route's parameters are text, so a file cannot travel with them. */
export const handedFiles = new Map<FileKind, PickedFile>();

export function handOver({ file, kind, route }: Misplaced): void {
  handedFiles.set(kind, file);
  services().navigator.open(route.name, route.params);
}
