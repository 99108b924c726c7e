import type { Plugin } from 'vite';

const IGNORE_FULL_DISK = "(error) => { if (error.name !== 'QuotaExceededError') throw error; }";

/**
 * A closing tab gives up its lock a moment before its files. sqlite-wasm answers a busy file (Safari calls it an
 * invalid state) by deleting the whole store unless told to preserve it, and remembers the failure unless told to try
 * again. It also never adds to a pool of files that a full disk cut short, though each write needs a spare one.
 */
const OPEN_POOL_SAFELY = `await (async (options) => {
  for (let attempt = 1; ; attempt++) {
    try {
      const pool = await sqlite3.installOpfsSAHPoolVfs(options);
      await pool.reserveMinimumCapacity(Math.max(6, pool.getFileCount() + 4)).catch(${IGNORE_FULL_DISK});
      return pool;
    } catch (error) {
      if (attempt === 50 || !['NoModificationAllowedError', 'InvalidStateError'].includes(error.name)) throw error;
      await new Promise((resume) => setTimeout(resume, 100));
    }
  }
})({ preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true,`;

type Patch = { file: string; before: string | RegExp; after: string };

const SQLITE_WASM = '/sqlite-wasm/dist/sqlite3-bundler-friendly';

const IN_WORKER: Patch[] = [
  {
    file: '/op-sqlite/lib/module/opsqlite-web.worker.js',
    before: 'await sqlite3.installOpfsSAHPoolVfs({',
    after: OPEN_POOL_SAFELY,
  },
  // It tries out the browser by making a file. On a full disk, that would lock users out of their data.
  {
    file: SQLITE_WASM,
    before: 'apiVersionCheck().then(',
    after: `apiVersionCheck().catch(${IGNORE_FULL_DISK}).then(`,
  },
  // It reports a full disk as any other I/O error. Firefox signals one by writing less than it was given.
  {
    file: SQLITE_WASM,
    before: 'storeErr(e, code) {',
    after: `storeErr(e, code) {
      if (/QuotaExceededError|Unknown write\\(\\) failure|SAH pool is full/.test(String(e))) code = capi.SQLITE_FULL;`,
  },
  {
    file: SQLITE_WASM,
    before: /pool\.storeErr\(e\);\s+return capi\.SQLITE_CANTOPEN;/g,
    after: 'return pool.storeErr(e, capi.SQLITE_CANTOPEN);',
  },
];

// It takes the semicolon inside CREATE TRIGGER for a second statement, and warns on the console.
const IN_PAGE: Patch = {
  file: '/op-sqlite/lib/module/functions.web.js',
  before: 'ensureSingleStatement(query);',
  after: '',
};

function patch({ file, before, after }: Patch): Plugin {
  let patched = false;
  let building = false;
  return {
    name: `patch-sqlite:${file}`,
    enforce: 'pre',
    configResolved(config) {
      building = config.command === 'build';
    },
    transform(code, id) {
      if (!id.includes(file)) return null;
      const changed = code.replaceAll(before, after);
      if (changed === code) this.error(`${file} no longer contains "${before}".`);
      patched = true;
      return { code: changed, map: null };
    },
    buildEnd(error) {
      if (building && !error && !patched) this.error(`${file} was not in the build.`);
    },
  };
}

/** Makes the browser's SQLite safe beside a second tab and on a full disk. The build fails if a patch no longer applies. */
export function sqlitePlugin(): Plugin[] {
  const guards = IN_WORKER.map(patch);
  // Each worker is a build of its own, and sqlite-wasm brings others, so only the page's build checks.
  const inWorkers = () => guards.map((guard) => ({ ...guard, buildEnd: undefined }));
  return [
    { name: 'op-sqlite-worker', config: () => ({ worker: { plugins: inWorkers } }) },
    ...guards,
    patch(IN_PAGE),
  ];
}
