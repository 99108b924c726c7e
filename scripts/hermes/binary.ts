import { resolve } from 'node:path';

const FOLDERS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

/** Hermes's packages hold one folder of programs per system, under `home` in node_modules. */
export function hermesBinary(home: string, program: string): string {
  const folder = FOLDERS[process.platform];
  if (!folder) throw new Error(`Hermes has no build for ${process.platform}.`);
  return resolve('node_modules', home, folder, program);
}
