import { create } from 'zustand';
import type { PickedFile } from '../../core/ports/device';
import { services } from '../services';

/** The file that the import screen shows. A route's parameters are text, so it cannot travel with them. */
export const usePickedLogbook = create<{ file: PickedFile | null }>(() => ({ file: null }));

/** False when the user cancels. */
export async function pickLogbook(): Promise<boolean> {
  const file = await services().files.pick();
  if (file) usePickedLogbook.setState({ file });
  return file !== null;
}
