import { rename, rm, writeFile } from 'node:fs/promises';
import { type FileRefusal, OBSERVATION_LIMITS } from '../../src/core/weather/fileLimits';
import { REPORTS_FILE, STATIONS_FILE } from '../../src/core/weather/noaaFiles';
import { withNames } from '../../src/core/weather/observation';
import { type DropReason, readObservationFile } from '../../src/core/weather/observationFile';
import { readStationNames } from '../../src/core/weather/stationNames';
import type { Fetcher } from './noaa';

/** NOAA lists about 4,500 usable reports. Far fewer means an outage, which must not replace a good bundle. */
const FEWEST_STATIONS = 1000;

const REFUSALS: Record<FileRefusal, string> = {
  tooLarge: `It is over ${OBSERVATION_LIMITS.megabytes} MB, packed or unpacked.`,
  tooManyRows: `It has more than ${OBSERVATION_LIMITS.rows} rows.`,
  damaged: 'It is cut short or damaged.',
  notObservations: "It is not NOAA's file. It may be an error page.",
};

const DROPS: Record<DropReason, string> = {
  missingValue: 'no elevation, temperature, dew point or QNH, or a dew point that cannot be true',
  outOfRange: "a value outside the app's ranges",
  position: 'no position',
  suspect: 'a station whose elevation is known to be wrong',
  time: 'no time, or one in the future',
  repeated: 'an earlier report of the same station',
  malformed: 'a malformed row',
};

function siteNames(bytes: Uint8Array) {
  const file = readStationNames(bytes);
  if (!file.ok) throw new Error(REFUSALS[file.reason]);
  return file.names;
}

function reports(bytes: Uint8Array, now: string) {
  const file = readObservationFile(bytes, now);
  if (!file.ok) throw new Error(REFUSALS[file.reason]);
  const { length } = file.observations;
  if (length < FEWEST_STATIONS)
    throw new Error(`Only ${length} stations are usable; ${FEWEST_STATIONS} are needed.`);
  return file;
}

/** Writes the bundle to `target` and returns an account of it. If it throws, `target` is as it was. */
export async function refreshBundle(fetchFile: Fetcher, target: string, now: string): Promise<string> {
  const load = <Result>(name: string, read: (bytes: Uint8Array) => Result) =>
    fetchFile(name)
      .then(read)
      .catch((error: Error) => {
        throw new Error(`${name}: ${error.message}`);
      });
  const { observations, dropped } = await load(REPORTS_FILE, (bytes) => reports(bytes, now));
  const names = await load(STATIONS_FILE, siteNames);
  const named = withNames(observations, names);

  const unfinished = `${target}.part`;
  try {
    await writeFile(unfinished, JSON.stringify(named));
    await rename(unfinished, target);
  } finally {
    await rm(unfinished, { force: true });
  }

  const counts: Record<string, number | undefined> = dropped;
  const newest = named
    .map(({ time }) => time)
    .sort()
    .at(-1);
  return [
    `Kept ${named.length} stations. The newest report is from ${newest}.`,
    ...Object.entries(DROPS).flatMap(([reason, why]) =>
      counts[reason] ? `Dropped ${counts[reason]}: ${why}.` : [],
    ),
  ].join('\n');
}
