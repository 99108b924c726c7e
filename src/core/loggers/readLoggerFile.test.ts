import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { LONGEST_FILE } from '../instrumentCsv/refusal';
import { looksLikeLoggerFile, readLoggerFile, readLoggerFileInSteps } from './readLoggerFile';
import { madeUpAimFile, madeUpAimFileOfSize, madeUpAlfanoFile } from './testing/madeUpFiles';

const aim = madeUpAimFile({ rate: 1 });
const alfano = madeUpAlfanoFile({ lapTimesS: [33.5] });

test.each([
  ['empty', 'a blank file', '\ufeff\r\n'],
  ['closedFormat', 'a binary file', '<hCNF\0\x12\0\0\x01>'],
  ['archive', 'a zip or workbook', 'PK\x03\x04\x14\0'],
  ['foreign', 'a logbook', 'Date,Time,Main jet,Lap,Lap time,RPM\n2024-05-04,14:05,128,3,54.02,13800\n'],
  ['foreign', "another maker's export", aim.replace('AiM CSV', 'MoTeC CSV')],
  ['foreign', 'a backup', '{"format":2,"karts":[]}'],
  ['cut', 'an export that ends above its channels', aim.slice(0, 120)],
])('says "%s" of %s', (reason, _, text) => {
  expect(readLoggerFile(text)).toEqual({ ok: false, reason });
  expect(looksLikeLoggerFile(text)).toBe(false);
});

test('refuses a file over the limit', () => {
  expect(readLoggerFile(aim.padEnd(LONGEST_FILE + 1))).toEqual({ ok: false, reason: 'tooLarge' });
});

test('refuses an export of a kart that never ran', () => {
  const still = { lapTimesS: [], peakRpm: 0, maxSpeedKmh: 0, waterTempC: 0, exhaustTempC: 0, rate: 1 };
  expect(readLoggerFile(madeUpAimFile(still))).toEqual({ ok: false, reason: 'noFigures' });
});

test('names the line of a stray quote', () => {
  expect(readLoggerFile(aim.replace('\n2.000', '\n"2.000'))).toEqual({
    ok: false,
    reason: 'brokenRow',
    line: 18,
  });
});

test.each([
  ['AiM', aim],
  ['quoted AiM', aim.replace(/(?<=^|,)[-\d.]+(?=,|\r)/gm, '"$&"')],
  ['Alfano', alfano],
])('a cut %s file is known by its start, and refused', (_, text) => {
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: text.length - 1000 }), (length) => {
      expect(looksLikeLoggerFile(text.slice(0, length))).toBe(true);
      expect(readLoggerFile(text.slice(0, length))).toEqual({ ok: false, reason: 'cut' });
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('a large file is read in many steps that rise to 1', () => {
  const text = madeUpAimFileOfSize(1_000_000);
  const shares = [...readLoggerFileInSteps(text)];
  expect(text.length / 1_000_000).toBeCloseTo(1, 0);
  expect(shares.length).toBeGreaterThan(10);
  expect(shares).toEqual([...new Set(shares)].sort((a, b) => a - b));
  expect(shares.at(-1)).toBe(1);
});
