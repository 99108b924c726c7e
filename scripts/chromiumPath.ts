import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The browser that scripts and tests drive: `CHROMIUM` if it is set, else `chromium` on PATH. */
export function chromiumPath(): string {
  const onPath = (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, 'chromium'));
  const path = process.env.CHROMIUM ?? onPath.find(existsSync);
  if (!path) throw new Error('No chromium on PATH. Install it, or set CHROMIUM to the path of Chrome.');
  return path;
}
