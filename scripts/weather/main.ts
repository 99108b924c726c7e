import { parseArgs } from 'node:util';
import { NOAA_CACHE } from '../../src/core/weather/noaaFiles';
import { fromFolder, fromNoaa } from './noaa';
import { refreshBundle } from './refresh';

const BUNDLE = 'src/catalog/stations/snapshot.refreshed.json';

async function main() {
  const { from } = parseArgs({ options: { from: { type: 'string' } } }).values;
  const fetchFile = from === undefined ? fromNoaa(NOAA_CACHE) : fromFolder(from);
  console.log(await refreshBundle(fetchFile, BUNDLE, new Date().toISOString()));
  console.log(`Wrote ${BUNDLE}. The next build uses it; delete it to go back to the sample.`);
}

main().catch((error: Error) => {
  console.error(`${error.message}\nThe bundle is unchanged. Usage: npm run weather:refresh [-- --from DIR]`);
  process.exitCode = 1;
});
