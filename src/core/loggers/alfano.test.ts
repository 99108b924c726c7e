import { expect, test } from '@jest/globals';
import { realExport, realExportTest, resaved, withDecimalComma } from '../instrumentCsv/testing/exports';
import { probeFigures } from './probes';
import { readLoggerFile } from './readLoggerFile';
import { madeUpAlfanoFile } from './testing/madeUpFiles';

const file = (figures = {}) => madeUpAlfanoFile({ lapTimesS: [34.06, 33.5], ...figures });
const grouped = (mark) => (cell) => cell.replace(/^(\d+)(\d{3})$/, `$1${mark}$2`);

realExportTest('reads a real Alfano export', () => {
  expect(readLoggerFile(realExport('alfano.csv'))).toMatchObject({
    maker: 'alfano',
    starts: [],
    lapCount: 12,
    bestLapS: 33.51,
    runningTimeS: 408.54,
    peakRpm: 13_755,
    maxSpeedKmh: 87.6,
    exhaustTempC: 685.7,
    waterTempC: null,
    assumedUnits: 'metric',
    unclearProbes: [],
  });
});

test.each([
  ['commas between cells', (text) => resaved(text, { delimiter: ',' })],
  ['rpm as 13,800', (text) => resaved(text, { delimiter: ';' }, grouped(','))],
  [
    'rpm as 13.800',
    (text) => resaved(text, { delimiter: ';' }, (cell) => grouped('.')(withDecimalComma(cell))),
  ],
  ['rpm as 13 800', (text) => resaved(text, { delimiter: ';' }, grouped('\u202f'))],
  ['French names', (text) => text.replace(/.*GPS/, 'Tour;Temps tour;Temps absolu;Temps;Vitesse GPS')],
])('gives the same result with %s', (_, change) => {
  expect(readLoggerFile(change(file()))).toEqual({
    ...readLoggerFile(file()),
    peakRpm: 13_800,
    bestLapS: 33.5,
  });
});

test('takes the date, driver and serial number from the name that the app gave the file', () => {
  expect(
    readLoggerFile(file(), { fileName: 'Excel_SN123_040524_14H05_DRIVER 1__P__TRACK_2_3350.csv' }),
  ).toMatchObject({
    serial: '123',
    driver: 'DRIVER 1',
    starts: [{ at: new Date('2024-05-04T14:05').toISOString() }],
    contentId: readLoggerFile(file()).contentId,
  });
});

test('asks about a probe that may be in the water or on the head, until it is told', () => {
  const read = readLoggerFile(file());
  expect(read).toMatchObject({
    exhaustTempC: 640,
    waterTempC: null,
    unclearProbes: [{ channel: 'T1', peakC: 58.5, choices: ['water', 'other'] }],
  });
  expect(probeFigures(read.probes, { T1: 'water' })).toMatchObject({ waterTempC: 58.5, unclearProbes: [] });
  expect(probeFigures(read.probes, { T1: 'other' })).toMatchObject({ waterTempC: null, unclearProbes: [] });
});

test('an old answer does not hide the exhaust after the probes were swapped', () => {
  const { probes } = readLoggerFile(file({ waterTempC: 700, exhaustTempC: 55 }));
  expect(probeFigures(probes, { T1: 'other', T2: 'exhaust' })).toMatchObject({
    exhaustTempC: 700,
    unclearProbes: [{ channel: 'T2' }],
  });
});

test('knows °F by an exhaust too hot for °C, and can be told', () => {
  const imperial = { assumedUnits: 'imperial', maxSpeedKmh: 96.56 };
  expect(readLoggerFile(file({ exhaustTempC: 1202, maxSpeedKmh: 60 }))).toMatchObject({
    ...imperial,
    exhaustTempC: 650,
  });
  expect(readLoggerFile(file({ exhaustTempC: 0, maxSpeedKmh: 60 }), { units: 'imperial' })).toMatchObject(
    imperial,
  );
});

test('names the line of a lap whose time cannot be read', () => {
  expect(readLoggerFile(file().replace('1;34.06', '1;#VALUE!'))).toEqual({
    ok: false,
    reason: 'brokenRow',
    line: 2,
  });
});
