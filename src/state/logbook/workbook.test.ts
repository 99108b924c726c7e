import { readFileSync } from 'node:fs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { sheetOf } from '../../core/logbook/columns/sheet';
import { UNWATCHED } from '../actions/job';
import { startDevice } from '../testing/device';
import { planLogbook } from './plan';
import { clockOf, pagesOf } from './testing/files';

/** Saved by LibreOffice. */
const WORKBOOK = readFileSync('src/core/logbook/fixtures/season.xlsx');
const SHEET = 'xl/worksheets/sheet2.xml';

function withSheet(change: (xml: string) => string) {
  const files = unzipSync(WORKBOOK);
  return Buffer.from(zipSync({ ...files, [SHEET]: strToU8(change(strFromU8(files[SHEET]))) }));
}

test('a workbook’s dates, times, percentages, merged cells and formulas are read as they show', async () => {
  await startDevice();
  const pages = await pagesOf(WORKBOOK);
  expect(pages.map(({ name }) => name)).toEqual(['Costs & kit', 'Vergaser Ü']);
  const sheet = sheetOf(pages[1].rows);
  const { added, questions, badRows } = await planLogbook(sheet, { ...sheet, answers: {} }, UNWATCHED);
  expect([questions, badRows]).toEqual([[], []]);
  expect(added.map(({ line, entry }) => `${line} ${clockOf(entry)}`)).toEqual([
    '4 2026-03-04 09:30',
    '5 2026-03-04 11:20',
    '6 2026-03-04 14:30',
    '7 2026-04-05 10:10',
  ]);
  expect(added.map(({ entry }) => entry)).toMatchObject([
    { wet: true, oilPercent: 2, lapTimeS: 62.35, weather: { humidityPct: 95 } },
    {
      wet: true,
      oilPercent: 2.5,
      lapTimeS: 61.9,
      mainJet: 130,
      verdict: 'rich',
      weather: { temperatureC: 14.5 },
    },
    { wet: false, lapTimeS: null, weather: { humidityPct: 1 } },
    { lapTimeS: 55.123 },
  ]);
});

test('a workbook that states too large a size is refused before it is unpacked', async () => {
  // Marked as deflated, which it is not, so that any try at unpacking it would fail in another way.
  const bytes = Buffer.from(zipSync({ [SHEET]: new Uint8Array(60_000).fill(0xff) }, { level: 0 }));
  const entry = bytes.lastIndexOf('PK\x01\x02');
  bytes.writeUInt16LE(8, entry + 10);
  bytes.writeUInt32LE(51 * 2 ** 20, entry + 24);
  await expect(pagesOf(bytes)).rejects.toThrow('tooLarge');
});

test.each([
  ['tooManyColumns', withSheet((xml) => xml.replace('r="N7"', 'r="XFD7"'))],
  ['tooManyRows', withSheet((xml) => xml.replace(/ r="([A-Z]*)7"/g, ' r="$1900000"'))],
  ['workbook', WORKBOOK.subarray(0, 3000)],
  ['workbook', zipSync({ 'content.xml': strToU8('<office/>') })],
  ['workbook', Uint8Array.from([208, 207, 17, 224, 0])],
])('a workbook is refused as %s', (code, bytes) => expect(pagesOf(bytes)).rejects.toThrow(code));
