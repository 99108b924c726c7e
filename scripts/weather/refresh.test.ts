/** @jest-environment node */
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { HttpResponse, http } from 'msw';
import { setupServer } from 'msw/node';
import { BundledStationSource } from '../../src/catalog/stations/BundledStationSource';
import { noaaCsv, worldReports } from '../../src/core/weather/testing/noaaFile';
import { fromFolder, fromNoaa } from './noaa';
import { refreshBundle } from './refresh';

const HOST = 'http://noaa.test/';
const NOW = '2026-05-02T08:00:00.000Z';
const FILES = {
  'metars.cache.csv.gz': gzipSync(
    noaaCsv([...worldReports(1000), {}, { id: 'K4V9' }, { id: 'XBBB', inHg: '' }]),
  ),
  'stations.cache.json.gz': gzipSync(JSON.stringify([{ id: 'XAAA', site: 'Test Field', country: null }])),
};

const server = setupServer(
  http.get(`${HOST}:name`, ({ params, request }) =>
    request.headers.get('User-Agent')?.includes('carb-tuner')
      ? new HttpResponse(FILES[params.name])
      : new HttpResponse(null, { status: 403 }),
  ),
);

let folder = '';
const bundle = () => join(folder, 'bundle.json');

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
afterAll(() => server.close());
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'carb-tuner-'));
  writeFileSync(bundle(), 'previous');
});
afterEach(() => {
  server.resetHandlers();
  rmSync(folder, { recursive: true });
});

test('writes a bundle that the app reads, and accounts for every row', async () => {
  const account = await refreshBundle(fromNoaa(HOST), bundle(), NOW);
  expect(account).toMatch(
    /Kept 1001 stations.*\nDropped 1: no elevation.*\nDropped 1: .* known to be wrong\.$/,
  );
  const source = new BundledStationSource(
    async () => [],
    async () => JSON.parse(readFileSync(bundle(), 'utf8')),
  );
  expect(await source.nearest(45.4, 10.3)).toMatchObject({ siteName: 'Test Field', pressureHpa: 1013.2 });
});

test('reads the same files from a folder', async () => {
  await expect(refreshBundle(fromFolder(folder), bundle(), NOW)).rejects.toThrow(
    /metars\.cache\.csv\.gz: ENOENT/,
  );
  for (const [name, bytes] of Object.entries(FILES)) writeFileSync(join(folder, name), bytes);
  expect(await refreshBundle(fromFolder(folder), bundle(), NOW)).toContain('Kept 1001');
});

describe.each(Object.keys(FILES))('when %s fails, the previous bundle stays', (name) => {
  test.each([
    ['a timeout', () => new Promise(() => {}), /No answer within/],
    ['429', () => new HttpResponse(null, { status: 429 }), /100 requests a minute/],
    ['503', () => new HttpResponse(null, { status: 503 }), /status 503/],
    ['no connection', () => HttpResponse.error(), /fetch/],
    ['a truncated gzip', () => new HttpResponse(FILES[name].subarray(0, -20)), /cut short/],
    ['an HTML error page', () => HttpResponse.html('<html>Maintenance</html>'), /error page/],
    ['an empty list', () => new HttpResponse(gzipSync('[]')), /Only 0 stations|not NOAA's file/],
  ])('%s', async (cause, answer, message) => {
    server.use(http.get(HOST + name, answer));
    const impatient = cause === 'a timeout' ? fromNoaa(HOST, 50) : fromNoaa(HOST);
    const failing = refreshBundle(
      (file) => (file === name ? impatient : fromNoaa(HOST))(file),
      bundle(),
      NOW,
    );
    await expect(failing).rejects.toThrow(message);
    await expect(failing).rejects.toThrow(name);
    expect(readFileSync(bundle(), 'utf8')).toBe('previous');
    expect(readdirSync(folder)).toEqual(['bundle.json']);
  });
});
