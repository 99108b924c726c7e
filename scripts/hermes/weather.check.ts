// Hermes lacks TextDecoder and has its own dates and regular expressions, so it must be shown to agree with Node.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { noaaCsv, worldReports } from '../../src/core/weather/testing/noaaFile';
import { runInHermes } from './run';
import { readWeather } from './weatherReaders';

const NOAA_FILE = '../shared/weather/2026-03-24/metars.cache.csv.gz';

/** The engines' powers differ in the last digit. */
const parse = (json: string): ReturnType<typeof readWeather> =>
  JSON.parse(json, (_, value) => (typeof value === 'number' ? Number(value.toFixed(6)) : value));

async function readInBoth(files: (string | Buffer)[], metars: string[], typed: string[]) {
  const input = { files: files.map((file) => [...Buffer.from(file)]), metars, typed };
  const inHermes = parse(await runInHermes('scripts/hermes/weatherEntry.ts', input));
  assert.deepEqual(inHermes, parse(JSON.stringify(readWeather(input))));
  return inHermes;
}

test('the weather readers give the same results in Hermes as in Node', async () => {
  const csv = noaaCsv([...worldReports(50), { time: '2026-02-30T07:30Z' }]);
  const record = {
    siteName: 'Zürich 東京',
    lat: 47,
    lon: 8,
    elevationM: 430,
    time: '2026-05-02T09:00+02:00',
  };
  const json = JSON.stringify([{ ...record, temperatureC: 9, humidityPct: 80, pressureHpa: 1020 }]);
  const { files, metars, typed } = await readInBoth(
    [csv, gzipSync(csv), `\ufeff${json}`, gzipSync(csv).subarray(0, 200)],
    ['xaaa 221450z 15004kt m01/m03 a3005 rmk t10061028', 'hello'],
    ['1\u202f013,25', '29.92', '760 mmHg'],
  );
  const stations = files.map((file) => (file.ok ? file.observations.length : file.reason));
  assert.deepEqual(stations, [50, 50, 1, 'damaged']);
  assert.deepEqual(
    metars.map((metar) => metar.ok && metar.temperatureC),
    [-0.6, false],
  );
  assert.deepEqual(
    typed.map((reading) => reading.ok),
    [true, false, true],
  );
});

test("and on NOAA's own file", { skip: !existsSync(NOAA_FILE) && `needs ${NOAA_FILE}` }, async () => {
  const packed = readFileSync(NOAA_FILE);
  const reports = String(gunzipSync(packed)).match(/^"[^"]+"/gm) ?? [];
  const { metars } = await readInBoth([packed], reports, []);
  assert(metars.filter(({ ok }) => ok).length > 4500);
});
