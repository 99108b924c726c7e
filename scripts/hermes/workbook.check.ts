// Hermes has no TextDecoder and no Worker, both of which the workbook's libraries reach for.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readWorkbook } from '../../src/core/logbook/cells/workbook';
import { runInHermes } from './run';

const WORKBOOK = readFileSync('src/core/logbook/fixtures/season.xlsx');
const SHEET = 'xl/worksheets/sheet2.xml';
const LAST_ROW = 2000;

/** Past the size from which fflate hands its unpacking to a Worker. */
function longWorkbook(): Uint8Array {
  const files = unzipSync(WORKBOOK);
  const xml = strFromU8(files[SHEET] ?? new Uint8Array()).replace(/<row r="7".*?<\/row>/, (row) =>
    Array.from({ length: LAST_ROW - 6 }, (_, at) => row.replace(/(?<= r="[A-Z]*)7/g, `${at + 7}`)).join(''),
  );
  assert(xml.length > 2 ** 19);
  return zipSync({ ...files, [SHEET]: strToU8(xml) });
}

test('workbooks read the same in Hermes as in Node', async () => {
  const files = [WORKBOOK, longWorkbook(), WORKBOOK.subarray(0, 3000)];
  const input = files.map((file) => Buffer.from(file).toString('base64'));
  const [short, long, cut] = JSON.parse(await runInHermes('scripts/hermes/workbookEntry.ts', input));
  assert.deepEqual(short, await readWorkbook(WORKBOOK));
  assert.equal(short[1]?.name, 'Vergaser Ü');
  assert.equal(
    short[1]?.rows[3]?.cells.join(),
    '2026-03-04,11:20:00,Genk,Blue,Senior Evo,Light rain,14.5,90%,1004,80,130,2.5%,00:01:01.900,rich',
  );
  assert.equal(long[1].rows.at(-1).line, LAST_ROW);
  assert.equal(cut, 'workbook');
});
