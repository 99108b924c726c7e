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

/** With Metro, as for a phone. */
export async function bundle(entry: string): Promise<string> {
  const config = await loadConfig();
  const { code } = await runBuild(
    { ...config, maxWorkers: 1, reporter: { update() {} } },
    { entry: resolve(entry), platform: 'android', dev: false, minify: false },
  );
  return code;
}

/**
 * Runs a bundle in Hermes and returns what it printed with `console.log`. It throws when the bundle does.
 * Hermes cannot read files, so `input` reaches it as JSON, in the global `hermesInput`. This Hermes has no `Intl`.
 * `under` is a command that is to start Hermes, such as a timer.
 */
export function runBundle(code: string, input: unknown, under: readonly string[] = []): string {
  const folder = mkdtempSync(join(tmpdir(), 'carb-tuner-hermes-'));
  try {
    const script = join(folder, 'bundle.js');
    writeFileSync(script, `${prelude(input)}\n${code}`);
    const [command, ...rest] = [...under, hermesBinary('hermes-engine-cli', 'hermes'), '-O', '-w', script];
    return execFileSync(command, rest, { encoding: 'utf8', maxBuffer: 256 * 1024 * 1024 });
  } finally {
    rmSync(folder, { recursive: true });
  }
}

export const runInHermes = async (entry: string, input: unknown = null) =>
  runBundle(await bundle(entry), input);
