import { spawnSync } from 'node:child_process';

/** Runs React Native's command line as Gradle and Xcode do, and returns what it printed. */
export function reactNative(...args: string[]): string {
  const { status, stdout } = spawnSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) throw new Error(`react-native ${args[0]} failed.\n${stdout}`);
  return stdout;
}
