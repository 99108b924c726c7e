import { describe, expect, test } from '@jest/globals';
import { realExport, realExportTest, resaved, withDecimalComma } from '../instrumentCsv/testing/exports';
import { readLoggerFile } from './readLoggerFile';
import { madeUpAimFile } from './testing/madeUpFiles';

const file = (figures = {}) => madeUpAimFile({ rate: 1, ...figures });
const local = (text) => new Date(text).toISOString();
const toTenths = (cell) => cell.replace(/^(\d+):(\d\d\.\d)\d\d$/, '0$1:$2');
const NAMES = 'GPS Speed,RPM,Water Temp,Exhaust Temp';

realExportTest('reads a real Race Studio export, also after a spreadsheet saved it', () => {
  const text = realExport('aim-race-studio.csv');
  const read = readLoggerFile(text);
  expect(read).toMatchObject({
    vehicle: '143',
    driver: 'Driver 1',
    track: 'SSKC',
    starts: [{ at: local('2022-06-19T15:42') }],
    runningTimeS: 951,
    lapCount: 14,
    bestLapS: 58.51,
    peakRpm: 11_042,
    maxSpeedKmh: 94.37,
    waterTempC: 81.3,
    exhaustTempC: null,
    altitudeM: expect.closeTo(588, -1),
    unclearProbes: [],
  });
  expect(
    readLoggerFile(resaved(text, { delimiter: ';' }, (cell) => withDecimalComma(toTenths(cell)))),
  ).toEqual(read);
});

test('gives the figures of a run, without the way out and the way in', () => {
  expect(readLoggerFile(file())).toEqual({
    ok: true,
    maker: 'aim',
    contentId: expect.stringMatching(/^[0-9a-f]{16}$/),
    vehicle: '12',
    driver: 'Driver 1',
    track: 'Test track',
    serial: null,
    starts: [{ order: 'dayFirst', at: local('2024-05-04T14:05') }],
    hasTimeOfDay: true,
    runningTimeS: 207,
    lapTimesS: [55.312, 54.021, 54.4],
    lapCount: 3,
    bestLapS: 54.021,
    peakRpm: 13_800,
    maxSpeedKmh: 112.5,
    exhaustTempC: 640,
    waterTempC: 58.5,
    altitudeM: 120,
    assumedUnits: null,
    probes: [
      { channel: 'Water Temp', peakC: 58.5, role: 'water' },
      { channel: 'Exhaust Temp', peakC: 640, role: 'exhaust' },
    ],
    unclearProbes: [],
  });
});

describe('gives the same result, identity included, for a file with', () => {
  test.each([
    ['every cell quoted', (text) => resaved(text, { quotes: true })],
    ['quoted decimal commas', (text) => resaved(text, { quotes: true }, withDecimalComma)],
    ['semicolons and decimal commas', (text) => resaved(text, { delimiter: ';' }, withDecimalComma)],
    ['tabs and old Mac line ends', (text) => resaved(text, { delimiter: '\t', newline: '\r' })],
    ['segment times rounded', (text) => resaved(text, {}, toTenths)],
    ['a byte order mark and a separator line', (text) => `\ufeffsep=,\r\n${text}`],
    [
      'a comment of several lines',
      (text) => text.replace('Date,', 'Comment,"Time,RPM\r\nnew plug"\r\nDate,'),
    ],
    ['a 24-hour clock', (text) => text.replace('2:05 PM', '14:05:00')],
    ['an Italian date', (text) => text.replace('Saturday, May 4, 2024', 'sabato 4 maggio 2024')],
    ...['\ufffd', 'Â°', 'º', ''].map((sign) => [
      `"${sign}" for a degree sign`,
      (text) => text.replace(/°/g, sign),
    ]),
    [
      "Race Studio 2's layout",
      (text) =>
        text
          .replace('Racer,', 'User,')
          .replace(/(?<=Beacon Markers,).*/, (markers) => `"${markers.replace(/,/g, ', ')}"`)
          .replace(/(Time,GPS.*\r\n)s(,.*\r\n)/, '$1$1sec$2,,1,2,3\r\n')
          .replace(/GPS /g, 'GPS_'),
    ],
  ])('%s', (_, change) => {
    expect(change(file())).not.toBe(file());
    expect(readLoggerFile(change(file()))).toEqual(readLoggerFile(file()));
  });
});

test.each([
  'GPS_Speed,Engine,WAT_1,EGT_2',
  'Velocità GPS,Giri motore,Temp acqua,Temp gas di scarico',
  'Geschwindigkeit,Motordrehzahl,Wassertemperatur,Abgastemperatur',
  'Vitesse GPS,Régime,Temp eau,Temp échappement',
  'Velocidad,RPM,H2O,Temp. escape',
])('knows the channels %s', (names) => {
  expect(readLoggerFile(file({ exhaustTempC: 300 }).replace(NAMES, names))).toMatchObject({
    maxSpeedKmh: 112.5,
    peakRpm: 13_800,
    waterTempC: 58.5,
    exhaustTempC: 300,
  });
});

test('converts °F and mph', () => {
  const text = file({ maxSpeedKmh: 60, waterTempC: 140, exhaustTempC: 1202 });
  expect(readLoggerFile(text.replace('km/h', 'mph').replace(/°C/g, '°F'))).toMatchObject({
    maxSpeedKmh: 96.56,
    waterTempC: 60,
    exhaustTempC: 650,
  });
});

test('offers both days for a date that can be read two ways', () => {
  expect(readLoggerFile(file({ date: '04/05/2024' })).starts).toEqual([
    { order: 'dayFirst', at: local('2024-05-04T14:05') },
    { order: 'monthFirst', at: local('2024-04-05T14:05') },
  ]);
  expect(readLoggerFile(file({ date: '5/24/24' })).starts).toMatchObject([{ at: local('2024-05-24T14:05') }]);
});

test('tells runs apart by kart, time and laps, and not by how those are written', () => {
  const idOf = (figures) => readLoggerFile(file(figures)).contentId;
  const runs = [{}, { vehicle: '13' }, { time: '3:05 PM' }, { lapTimesS: [55.312, 54.022, 54.4] }];
  expect(new Set(runs.map(idOf)).size).toBe(4);
  expect(idOf({ vehicle: '012', date: '5/4/24' })).toBe(idOf({}));
});

test('takes thousandths from the segment times where the markers lack them', () => {
  const text = file().replace('86.812,140.833', '86.81,140.83');
  expect(text).not.toBe(file());
  expect(readLoggerFile(text).lapTimesS).toEqual([55.312, 54.021, 54.4]);
});

test('a run without a full lap still has its other figures', () => {
  expect(readLoggerFile(file({ lapTimesS: [] }))).toMatchObject({
    lapCount: 0,
    bestLapS: null,
    peakRpm: 13_800,
  });
});

test('has no temperature from a channel that is 0 throughout, or off the scale', () => {
  const text = file({ waterTempC: 0, exhaustTempC: 0 });
  expect(readLoggerFile(text)).toMatchObject({ waterTempC: null, exhaustTempC: null, probes: [] });
  expect(readLoggerFile(text.replace(/,0\.0\r/g, ',1370.0\r'))).toMatchObject({
    exhaustTempC: null,
    probes: [],
  });
});

test('leaves an impossible spike out of a peak', () => {
  expect(readLoggerFile(file().replace(',13800,', ',65535,')).peakRpm).toBe(13_800);
});
