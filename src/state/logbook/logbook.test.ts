import fc from 'fast-check';
import * as v from 'valibot';
import { SEEDED } from '../../core/fixtures/tunes';
import { RunSchema } from '../../core/records/kart';
import { SetupSchema } from '../../core/records/setup';
import { WriteCancelled } from '../actions/write';
import { createSetup } from '../setups/setups';
import { dump } from '../testing/actions';
import { startDevice, storedRecords } from '../testing/device';
import { AIR, fillSeason, TUNE } from '../testing/season';
import { exportCsv } from './export';
import { confirmImport, openLogbook, previewImport } from './import';

const pace = async () => {};
const fileOf = (text: string) => {
  const bytes = new Uint8Array(Buffer.from(text));
  return { name: 'log.csv', sizeBytes: bytes.length, bytes: async () => bytes };
};
async function plan(text: string, answers = {}) {
  const reading = await openLogbook(fileOf(text), pace);
  return reading.ok ? previewImport(reading.sheet, answers, pace) : reading;
}

const HEADER = 'Date,Engine,Main jet,Temp (°F),Humidity,Baro inHg,Altitude (m)';
const ROW = '2026-05-23,Senior Evo,128,68,50,29.92,0';

beforeEach(() => startDevice());

test.each([
  ['as it is', `${HEADER}\n${ROW}`],
  ['with a title, empty rows and capitals', `Our season\r\n\r\n${HEADER.toUpperCase()}\r\n\r\n${ROW}\r\n`],
  ['with semicolons and decimal commas', `${HEADER}\n${ROW}`.replaceAll(',', ';').replace('29.92', '29,92')],
])('a logbook is read by its names and units: %s', async (_, text) => {
  const { records, badRows, waiting } = await plan(text);
  expect({ badRows, waiting }).toEqual({ badRows: [], waiting: 0 });
  expect(records.setups).toHaveLength(1);
  expect(records.setups[0]).toMatchObject({ presetId: 'rotax-senior', evo: true, mainJet: 128 });
  expect(records.setups[0].weather.temperatureC).toBeCloseTo(20);
  expect(records.setups[0].weather.pressureHpa).toBeCloseTo(1013.2, 1);
});

test.each([
  ['dateOrder', ROW.replace('2026-05-23', '03/04/2026')],
  ['engine', ROW.replace('Senior Evo', 'Number 2')],
  ['evo', ROW.replace('Senior Evo', 'Senior')],
  ['pressureKind', ROW.replace(/,0$/, ',200')],
])('%s is asked, not guessed', async (kind, row) => {
  const { questions, records, waiting } = await plan(`${HEADER}\n${row}`);
  expect(questions.map((question) => question.kind)).toContain(kind);
  expect([records.setups.length, waiting]).toEqual([0, 1]);
});

test('a bad row is listed by its number and cause', async () => {
  const { badRows, records } = await plan(`${HEADER}\n${ROW}\n${ROW.replace('128', '12')}`);
  expect(badRows).toMatchObject([{ line: 3, problems: [{ code: 'outOfRange', field: 'mainJet' }] }]);
  expect(records.setups).toHaveLength(1);
});

test.each([
  ['setups', '.'],
  ['setups', ','],
  ['runs', '.'],
])('exported %s (decimal mark %s) import back the same, and only once', async (table, decimalMark) => {
  const device = await startDevice();
  await fillSeason();
  const essentials = async () =>
    (await dump())[table].map(({ trackId: _, kartId: __, isReference: ___, ...rest }) => rest);
  const before = await essentials();
  await exportCsv({ table, decimalMark, units: 'imperial' }, pace);
  const { text } = device.saved[0];

  await startDevice(':memory:', 'other');
  await confirmImport((await plan(text)).records, { text: 'done' }, pace);
  expect(before.length).toBeGreaterThan(0);
  expect(await essentials()).toEqual(before);
  expect((await plan(text)).known).toBe(before.length);
});

test.each([
  ['name', 'Heat 9,', 'Final,', ['sample']],
  ['temperature', ',23,', ',31,', []],
])('an exported row whose %s is edited has the marks of its air right', async (_, from, to, caveats) => {
  const device = await startDevice();
  await createSetup({ ...TUNE, name: 'Heat 9', weather: { ...AIR, temperatureC: 23, caveats: ['sample'] } });
  await exportCsv({ table: 'setups', decimalMark: '.', units: 'metric' }, pace);
  const { records } = await plan(device.saved[0].text.replace(from, to));
  expect(records.setups).toMatchObject([{ weather: { caveats } }]);
});

test('a cancelled import writes nothing', async () => {
  const before = await storedRecords();
  const { records } = await plan(`${HEADER}\n${ROW}`);
  expect(await confirmImport(records, { text: 'done' }, () => Promise.reject(new WriteCancelled()))).toBe(
    false,
  );
  expect(await storedRecords()).toEqual(before);
});

test('a file past a limit is refused', async () => {
  const huge = { name: 'log.csv', sizeBytes: 51 * 2 ** 20, bytes: () => Promise.reject(new Error('read')) };
  expect((await openLogbook(huge, pace)).refusal.code).toBe('tooLarge');
  expect((await plan(`${HEADER}${`\n${ROW}`.repeat(100_100)}`)).refusal.code).toBe('tooManyRows');
}, 60_000);

test('a mangled logbook never crashes the reader or lets an invalid record through', async () => {
  const clean = `${HEADER},Kart,Verdict\n${ROW},,\n${ROW},Blue,rich\n`;
  const edit = fc.tuple(
    fc.nat(clean.length),
    fc.nat(4),
    fc.oneof(fc.string({ unit: 'binary', maxLength: 4 }), fc.constantFrom('"', ',', '\n', '-', '9', '1e9')),
  );
  let accepted = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { maxLength: 4 }), async (edits) => {
      const { records } = await plan(
        edits.reduce((text, [at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut), clean),
      );
      for (const setup of records?.setups ?? []) v.parse(SetupSchema, setup);
      for (const run of records?.runs ?? []) v.parse(RunSchema, run);
      accepted += records?.runs.length ?? 0;
    }),
    SEEDED,
  );
  expect(accepted).toBeGreaterThan(20);
}, 60_000);
