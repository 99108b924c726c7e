import { resolve } from 'node:path';
import { build, normalizePath, type Plugin } from 'vite';

const SAMPLE = normalizePath(resolve('src/catalog/stations/snapshot.ts'));

/** `npm run weather:refresh` leaves NOAA's data where it shadows the sample. A package must not pass that on. */
const sampleStationsOnly: Plugin = {
  name: 'sample-stations-only',
  enforce: 'pre',
  resolveId: (source) => (source === './snapshot' ? SAMPLE : null),
  generateBundle() {
    if (!this.getModuleInfo(SAMPLE)) this.error(`The app no longer takes its stations from ${SAMPLE}.`);
  },
};

// npm also runs `prepare` after installing a checkout's dependencies, where a build would only be waited for.
// It sets npm_package_resolved when it wants the package itself: to pack it, link it or install it from git.
const { npm_command, npm_package_resolved } = process.env;
const onlyInstallingDependencies =
  (npm_command === 'ci' || npm_command === 'install') && !npm_package_resolved;

if (!onlyInstallingDependencies) {
  await build({ logLevel: 'error', plugins: [sampleStationsOnly] });
  await build({ configFile: 'cli/vite.config.mts' });
}
