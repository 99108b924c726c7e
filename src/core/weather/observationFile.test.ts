/** @jest-environment node */
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { nearestAmong } from './nearest';
import { readObservationFile } from './observationFile';
import { distanceKm } from './stationWeather';
import { noaaCsv } from './testing/noaaFile';
import { csvRows, publishedFile, publishedTest } from './testing/published';

const NOW = '2026-05-02T08:00:00.000Z';
const read = (content) => readObservationFile(new Uint8Array(Buffer.from(content)), NOW);

const CSV = noaaCsv([{}]);
const OBSERVATION = {
  id: 'XAAA',
  siteName: 'XAAA',
  lat: 45.4,
  lon: 10.3,
  elevationM: 100,
  time: '2026-05-02T07:30:00.000Z',
  temperatureC: 20,
  humidityPct: 50.1,
  pressureHpa: 1013.2,
};

test.each([
  ['plain', CSV],
  ['gzipped', gzipSync(CSV)],
  [
    'in the older layout',
    `No errors\nNo warnings\n9 ms\ndata source=metars\n1 results\n${CSV.replace(/"/g, '')}`,
  ],
  ['saved on Windows', `\ufeff${CSV.replace(/\n/g, '\r\n')}\r\n`],
  ['saved with semicolons and decimal commas', CSV.replace(/,/g, ';').replace(/(?<!:00)\./g, ',')],
  ['as JSON', JSON.stringify([OBSERVATION])],
  [
    'as one JSON record with a short time',
    JSON.stringify({ ...OBSERVATION, time: '2026-05-02T09:30+02:00' }),
  ],
  ['as gzipped JSON', gzipSync(JSON.stringify([OBSERVATION]))],
])('reads a file %s', (_, content) => {
  expect(read(content)).toEqual({ ok: true, observations: [OBSERVATION], dropped: {} });
});

test.each([
  [{ lat: -99.99, lon: -99.99 }, 'position'],
  [{ lat: 0, lon: 0 }, 'position'],
  [{ elevation: 9999 }, 'missingValue'],
  [{ elevation: '' }, 'missingValue'],
  [{ inHg: 0 }, 'missingValue'],
  [{ inHg: '' }, 'missingValue'],
  [{ dewPoint: 22 }, 'missingValue'],
  [{ temperature: -27, dewPoint: -32 }, 'outOfRange'],
  [{ inHg: 24 }, 'outOfRange'],
  [{ elevation: 4061 }, 'outOfRange'],
  [{ time: '2026-05-02 07:30' }, 'time'],
  [{ time: '2026-02-30T07:30Z' }, 'time'],
  [{ time: '2062-05-02T07:30Z' }, 'time'],
  [{ id: 'K4V9' }, 'suspect'],
  [{ elevation: '1,600' }, 'malformed'],
  [{ time: '2026-05-02T06:30Z', temperature: 15 }, 'repeated'],
])('drops %j as %s, and keeps the rest', (report, reason) => {
  expect(read(noaaCsv([{}, report]))).toEqual({
    ok: true,
    observations: [OBSERVATION],
    dropped: { [reason]: 1 },
  });
});

test.each(['"1,684"', '1.684', '1 684', '1684.0'])('an elevation saved as %s is 1684 m', (elevation) => {
  const [record] = read(noaaCsv([{ elevation, lat: '45.400' }])).observations;
  expect(record).toMatchObject({ elevationM: 1684, lat: 45.4 });
});

test('a longitude of −99.99 is a place, where the latitude is known', () => {
  expect(read(noaaCsv([{ lon: -99.99 }])).observations).toHaveLength(1);
});

test('refuses what is not a whole observations file', () => {
  const packed = gzipSync(CSV);
  const files = [
    '',
    '<html>429</html>',
    'station_id,name\nA,B',
    packed.subarray(0, -30),
    packed.subarray(0, -2),
    '[{"lat":',
  ];
  expect(files.map((file) => read(file).reason)).toEqual([
    ...Array(3).fill('notObservations'),
    ...Array(3).fill('damaged'),
  ]);
});

test('refuses a file over 50 MB, packed or unpacked, whatever size it claims', () => {
  const large = Buffer.alloc(50 * 1024 * 1024 + 1, 32);
  const packed = gzipSync(large, { level: 1 });
  expect(read(large).reason).toBe('tooLarge');
  expect(read(packed).reason).toBe('tooLarge');
  packed.writeUInt32LE(100, packed.length - 4);
  expect(read(packed).reason).toBe('tooLarge');
}, 60_000);

test('takes 100,000 rows and refuses more', () => {
  const rows = (count) => noaaCsv([]) + 'x\n'.repeat(count);
  expect(read(rows(100_000)).dropped).toEqual({ malformed: 100_000 });
  expect(read(rows(100_001)).reason).toBe('tooManyRows');
  expect(read(JSON.stringify(Array(100_001).fill(0))).reason).toBe('tooManyRows');
}, 60_000);

test('no damaged file crashes the reader or lets a value out of range through', () => {
  const files = [noaaCsv([{}, { id: 'XBBB' }]), JSON.stringify([OBSERVATION]), gzipSync(CSV)];
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('0123456789-.,"e\n')));
  const limits = {
    lat: [-90, 90],
    lon: [-180, 180],
    elevationM: [-100, 4000],
    temperatureC: [-20, 50],
    humidityPct: [0, 100],
    pressureHpa: [850, 1085],
  };
  const sound = (record) =>
    Object.entries(limits).every(([field, [min, max]]) => record[field] >= min && record[field] <= max) &&
    Date.parse(record.time) < Date.parse('2026-05-04');
  const edits = fc.array(fc.tuple(fc.nat(), byte), { maxLength: 4 });
  fc.assert(
    fc.property(
      fc.constantFrom(...files),
      edits,
      fc.option(fc.nat(300), { freq: 2 }),
      (file, changes, cut) => {
        const bytes = Buffer.from(file);
        for (const [at, value] of changes) bytes[at % bytes.length] = value;
        const result = read(bytes.subarray(0, cut ?? undefined));
        return !result.ok || result.observations.every(sound);
      },
    ),
    { seed: 5, numRuns: 4000 },
  );
}, 60_000);

publishedTest("reads both of NOAA's layouts, without the suspect stations", () => {
  const suspects = csvRows(String(publishedFile('suspect-stations.csv'))).map(({ id }) => id);
  for (const day of ['2025-01-27', '2026-03-24']) {
    const { observations } = read(publishedFile(`${day}/metars.cache.csv.gz`));
    expect(observations.length).toBeGreaterThan(4400);
    expect(observations.filter(({ id }) => suspects.includes(id))).toEqual([]);
  }
});

publishedTest('finds the known nearest station of each kart track', () => {
  const search = nearestAmong(read(publishedFile('2026-03-24/metars.cache.csv.gz')).observations);
  const tracks = csvRows(String(publishedFile('track-points.csv')));
  expect(tracks).toHaveLength(18);
  for (const track of tracks) {
    const position = { lat: Number(track.lat), lon: Number(track.lon) };
    const [station] = search(position, 1);
    expect(station.id).toBe(track.nearest_2026_03_24);
    expect(Math.abs(distanceKm(station, position) - track.km)).toBeLessThan(0.3);
  }
});

test('a number that a spreadsheet saved with an exponent is read', () => {
  const file = Buffer.from(noaaCsv([{ lat: '4.54E+01', inHg: '2.992E+01' }]));
  expect(readObservationFile(file, '2026-05-02T08:00:00.000Z').observations).toMatchObject([
    { lat: 45.4, pressureHpa: 1013.2 },
  ]);
});
