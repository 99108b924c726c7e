import type { Plugin } from 'vite';

const OPEN_POOL = 'await sqlite3.installOpfsSAHPoolVfs({';

/**
 * A closing tab gives up its lock a moment before its files. sqlite-wasm answers a busy file by deleting
 * the whole store unless told to preserve it, and remembers the failure unless told to try again.
 */
const OPEN_POOL_SAFELY = `await (async (options) => {
  for (let attempt = 1; ; attempt++) {
    try {
      return await sqlite3.installOpfsSAHPoolVfs(options);
    } catch (error) {
      if (attempt === 50 || error.name !== 'NoModificationAllowedError') throw error;
      await new Promise((resume) => setTimeout(resume, 100));
    }
  }
})({ preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true,`;

function patch(file: string, before: string, after: string): Plugin {
  let patched = false;
  let building = false;
  return {
    name: `patch-op-sqlite:${file}`,
    enforce: 'pre',
    configResolved(config) {
      building = config.command === 'build';
    },
    transform(code, id) {
      if (!id.includes(`/op-sqlite/lib/module/${file}`)) return null;
      if (!code.includes(before)) this.error(`op-sqlite's ${file} no longer contains "${before}".`);
      patched = true;
      return { code: code.replaceAll(before, after), map: null };
    },
    buildEnd(error) {
      if (building && !error && !patched) this.error(`op-sqlite's ${file} was not in the build.`);
    },
  };
}

/** Makes op-sqlite's browser build safe beside a second tab. The build fails if a patch no longer applies. */
export function sqlitePlugin(): Plugin[] {
  const guard = patch('opsqlite-web.worker.js', OPEN_POOL, OPEN_POOL_SAFELY);
  // Each worker is a build of its own, and sqlite-wasm brings others, so only the page's build checks.
  const inWorkers = () => [{ ...guard, buildEnd: undefined }];
  return [
    { name: 'op-sqlite-worker', config: () => ({ worker: { plugins: inWorkers } }) },
    guard,
    // It takes the semicolon inside CREATE TRIGGER for a second statement, and warns on the console.
    patch('functions.web.js', 'ensureSingleStatement(query);', ''),
  ];
}
