import { create } from 'zustand';
import type { PickedFile } from '../../core/ports/device';
import { services } from '../services';

/** A route's parameters are text, so the files wait here for their screen. */
export const usePickedFiles = create<{ files: readonly PickedFile[] }>(() => ({ files: [] }));

export const forgetPickedFiles = () => usePickedFiles.setState({ files: [] });

/** False when the user cancels. */
export async function pickLoggerFiles(): Promise<boolean> {
  const files = await services().files.pickSeveral();
  if (files.length > 0) usePickedFiles.setState({ files });
  return files.length > 0;
}
