import { expect, test } from '@jest/globals';
import { realExport, realExportTest, resaved, withDecimalComma } from '../instrumentCsv/testing/exports';
import { looksLikeLoggerFile } from '../loggers/readLoggerFile';
import { madeUpAimFile } from '../loggers/testing/madeUpFiles';
import { looksLikeMeterLog, MOST_METER_READINGS, readMeterLog } from './readMeterLog';

const HEAD = `Device Name,Pit meter
Device Model,5100
FORMATTED DATE_TIME,Temperature,Wet Bulb Temp,Relative Humidity,Barometric Pressure,Station Pressure,Notes
yyyy-MM-dd hh:mm:ss a,°C,°C,%,mb,mb
`;
const LOG = `${HEAD}2024-05-04 11:55:00 AM,20.0,15.1,57.5,1013.2,950.4,
2024-05-04 01:05:00 PM,22.5,16.0,50.0,1012.9,950.1,
`;
const local = (text) => new Date(text).toISOString();
const READINGS = [
  {
    at: local('2024-05-04T11:55'),
    temperatureC: 20,
    humidityPct: 57.5,
    pressureHpa: 950.4,
    densityAltitudeM: null,
  },
  {
    at: local('2024-05-04T13:05'),
    temperatureC: 22.5,
    humidityPct: 50,
    pressureHpa: 950.1,
    densityAltitudeM: null,
  },
];

realExportTest('reads a real Kestrel log', () => {
  const { readings } = readMeterLog(realExport('kestrel-5400.csv'));
  expect(readings).toHaveLength(120);
  expect(readings.at(-1)).toEqual({
    at: local('2026-04-17T10:25:34'),
    temperatureC: 31,
    humidityPct: 57.7,
    pressureHpa: expect.closeTo(992.55, 2),
    densityAltitudeM: expect.closeTo(873.25, 2),
  });
});

test.each([
  ['as the meter wrote it', LOG],
  ['with semicolons and decimal commas', resaved(LOG, { delimiter: ';' }, withDecimalComma)],
  ['with every cell quoted', resaved(LOG, { quotes: true })],
  ['with a spoilt degree sign', LOG.replace(/°/g, '\ufffd')],
  ['with a 24-hour clock', LOG.replace(' AM', '').replace('01:05:00 PM', '13:05:00')],
  ['with a Spanish clock', LOG.replace(' AM', ' a. m.').replace(' PM', '\u202fp. m.')],
  ['with month names', LOG.replace(/^2024-05-04 (.{11})/gm, '"May 4, 2024 $1"')],
  ['with the newest first', LOG.replace(/(2024.*\n)(2024.*\n)/, '$2$1')],
  [
    'with units in short names',
    LOG.replace(
      /FORMATTED.*\n.*/,
      'Time,Temp (Celsius),Wet Bulb Temp.,Rel. Hum. (%),Baro. (mb),Station P. (mb)',
    ),
  ],
])('reads a log %s', (_, text) => {
  expect(readMeterLog(text)).toEqual({ ok: true, meter: 'Pit meter', readings: READINGS, skipped: 0 });
});

test.each([
  ['inHg', '29.921'],
  ['psi', '14.696'],
  ['mmHg', '760.0'],
  ['hPa', '"1,013.25"'],
])('converts a standard atmosphere in %s', (unit, value) => {
  const { readings } = readMeterLog(LOG.replace('mb,mb', `mb,${unit}`).replace('950.4', value));
  expect(readings[0].pressureHpa).toBeCloseTo(1013.25, 1);
});

test('never takes the barometric pressure for the local one', () => {
  const { readings } = readMeterLog(LOG.replace('Station Pressure', 'Altitude'));
  expect(readings.map(({ pressureHpa }) => pressureHpa)).toEqual([null, null]);
});

test('leaves out what the meter did not measure, and counts rows that it cannot use', () => {
  expect(readMeterLog(LOG.replace('57.5', '--').replace('22.5', '***'))).toMatchObject({
    readings: [{ ...READINGS[0], humidityPct: null }],
    skipped: 1,
  });
});

test('asks which of day and month comes first, unless a row shows it', () => {
  const text = LOG.replace(/2024-05-04/g, '5/4/2024');
  expect(readMeterLog(text)).toEqual({
    ok: false,
    reason: 'ambiguousDates',
    written: '5/4/2024 11:55:00 AM',
    choices: [
      { order: 'dayFirst', at: local('2024-04-05T11:55') },
      { order: 'monthFirst', at: local('2024-05-04T11:55') },
    ],
  });
  expect(readMeterLog(text, { dateOrder: 'monthFirst' }).readings).toEqual(READINGS);
  expect(readMeterLog(text.replace('5/4/2024 01', '5/13/2024 01')).readings[0]).toEqual(READINGS[0]);
});

test('reads a long log whose notes span lines', () => {
  const row = '2024-05-04 11:55:00,20.0,15.1,57.5,1013.2,950.4,"Heat 1,\nthen\nrain"\n';
  expect(readMeterLog(HEAD + row.repeat(3000))).toMatchObject({ readings: { length: 3000 }, skipped: 0 });
});

test.each([
  [{ reason: 'noReadings' }, HEAD],
  [{ reason: 'cut' }, LOG.slice(0, -4)],
  [{ reason: 'noUnit', column: 'Temperature' }, LOG.replace(/yyyy.*\n/, '')],
  [{ reason: 'tooManyReadings' }, HEAD + '1\n'.repeat(MOST_METER_READINGS + 1)],
  [{ reason: 'foreign' }, 'Date,Temperature (°C),Humidity,Main jet\n2024-05-04,20,50,128\n'],
])('refuses with %j', (refusal, text) => {
  expect(readMeterLog(text)).toEqual({ ok: false, ...refusal });
});

test("tells a meter's log from a logger's file", () => {
  const starts = [HEAD, madeUpAimFile({ rate: 1 })];
  expect(starts.map(looksLikeMeterLog)).toEqual([true, false]);
  expect(starts.map(looksLikeLoggerFile)).toEqual([false, true]);
});
