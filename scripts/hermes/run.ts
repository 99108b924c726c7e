import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { loadConfig, runBuild } from 'metro';
import { hermesBinary } from './binary';

/** Left alone, Hermes drops a rejected promise and exits as if all were well. */
const prelude = (input: unknown) => `
  var console = { log: print };
  var hermesInput = JSON.parse(${JSON.stringify(JSON.stringify(input))});
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: function (id, error) { throw error; },
  });`;

async function bundle(entry: string): Promise<string> {
  const config = await loadConfig();
  const { code } = await runBuild(
    { ...config, maxWorkers: 1, reporter: { update() {} } },
    { entry: resolve(entry), platform: 'android', dev: false, minify: false },
  );
  return code;
}

/**
 * Bundles `entry` with Metro, as for a phone, runs it in Hermes and returns what it printed with `console.log`.
 * Hermes cannot read files, so `input` reaches the entry as JSON, in the global `hermesInput`.
 * Rejects when the entry throws. This Hermes has no `Intl`.
 */
export async function runInHermes(entry: string, input: unknown = null): Promise<string> {
  const code = await bundle(entry);
  const folder = mkdtempSync(join(tmpdir(), 'carb-tuner-hermes-'));
  try {
    const script = join(folder, 'bundle.js');
    writeFileSync(script, `${prelude(input)}\n${code}`);
    return execFileSync(hermesBinary('hermes-engine-cli', 'hermes'), ['-O', '-w', script], {
      encoding: 'utf8',
      maxBuffer: 256 * 1024 * 1024,
    });
  } finally {
    rmSync(folder, { recursive: true });
  }
}
