import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The headless shell has no window to draw, and so costs a test far less.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** `CHROMIUM_PATH`, else the first found on PATH. Undefined leaves Playwright to use its own download. */
export const chromiumPath =
  process.env.CHROMIUM_PATH ??
  NAMES.flatMap((name) => (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name))).find(
    existsSync,
  );
