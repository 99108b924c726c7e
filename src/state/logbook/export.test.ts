import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { remove } from '../../db/edit/remove';
import { selectRecords } from '../../db/records';
import { act } from '../actions/act';
import { UNWATCHED } from '../actions/job';
import { services } from '../services';
import { createSetup } from '../setups/setups';
import { useStore } from '../store';
import { inFolder, startDevice, undo } from '../testing/device';
import { AIR, drive, entrant, fillSeason, provenKart, SAID, TUNE } from '../testing/season';
import { movesOf } from './confirm';
import { takenOf } from './taken';
import { bringIn, confirm, edited, exported, plan } from './testing/files';

const all = (kind) => selectRecords(services().db, kind, 'ORDER BY id');
const NOTHING = { entries: [], corrections: [], badRows: [], waiting: 0 };
const RECORD = 'Carb Tuner record';
const DETAILS = {
  outing: 'heat',
  gearing: '12/80',
  tyres: 'Mojo D5',
  durationS: 611.5,
  plugColour: 'tan',
  wet: true,
};

let device: Awaited<ReturnType<typeof startDevice>>;
beforeEach(async () => {
  device = await startDevice();
});

async function threeRuns() {
  await provenKart('Blue', { mainJet: 125, ethanolPercent: 10 });
  const { engine, fuel } = entrant('Blue').facts;
  const weather = { ...AIR, temperatureC: 20.4, altitudeM: 270, pressureHpa: 981.3, caveats: ['distant'] };
  const id = await drive('Blue', 128, 'rich', {
    ...DETAILS,
    lapTimesS: [51.2, 50.9],
    exhaustTempC: 611,
    loggerFile: 'file-1',
    note: '=1+1; "ok"\n|',
  });
  await drive('Blue', 126, null, { weather: null });
  await drive('Blue', 125, 'right', { weather });
  await act(SAID, async (edit) => {
    await edit.change('engines', engine.id, { name: 'Seal 8812' });
    await edit.change('fuels', fuel.fuelId, { name: 'Pump 98' });
    // In daytime, whatever zone the tests run in.
    for (const run of entrant('Blue').facts.runs) await edit.change('runs', run.id, { utcOffsetMin: 120 });
    await edit.change('runs', id, { at: '2026-04-30T23:30:00.000Z', utcOffsetMin: 600 });
  });
}

test.each([
  ['setups', '.'],
  ['setups', ','],
  ['runs', '.'],
  ['runs', ','],
])('exported %s (decimal mark %s) import back the same, and only once', async (table, decimalMark) => {
  await fillSeason();
  await threeRuns();
  const stored = async () => [await all(table), table === 'setups' && (await all('notes'))];
  const before = await stored();
  const text = await exported(device, { table, decimalMark, units: 'imperial' });
  expect(await plan(text)).toMatchObject({ ...NOTHING, known: before[0].length });

  await startDevice(':memory:', 'other');
  await confirm(await plan(text));
  expect(await stored()).toEqual(before);
  expect(await plan(text)).toMatchObject(NOTHING);
});

test('an export whose import was undone comes in again, but not a run that was deleted since', async () => {
  await threeRuns();
  const text = await exported(device);
  await startDevice(':memory:', 'other');
  await bringIn(text);
  await undo();
  await bringIn(text);
  const runs = await all('runs');
  expect(runs).toHaveLength(3);
  await act(SAID, (edit) => remove(edit, 'runs', [runs[0].id]));
  expect(await plan(text)).toMatchObject({ ...NOTHING, known: 2, deleted: [{}] });
});

test('a night-time run that is moved to the afternoon in an export is corrected', async () => {
  await provenKart('Blue');
  const id = await drive('Blue', 125, 'lean');
  await act(SAID, (edit) => edit.change('runs', id, { at: '2026-04-18T02:30:00.000Z', utcOffsetMin: 0 }));
  await bringIn((await exported(device)).replace('2026-04-18 02:30', '2026-04-18 14:30'));
  expect(await all('runs')).toMatchObject([{ at: '2026-04-18T14:30:00.000Z' }]);
  expect(await plan((await exported(device)).replace(' 14:30', ' 2:30'))).toMatchObject(NOTHING);
});

test('an estimated altitude stays one, and does not become the track’s', async () => {
  await provenKart('Blue');
  await drive('Blue', 125, 'right', { weather: { ...AIR, altitudeM: 80, altitudeEstimated: true } });
  const text = edited(await exported(device), (row) => ({ ...row, Track: 'Genk' }));
  await startDevice(':memory:', 'other');
  await bringIn(text);
  expect(await all('runs')).toMatchObject([{ weather: { altitudeM: 80, altitudeEstimated: true } }]);
  expect(await all('tracks')).toMatchObject([{ name: 'Genk', altitudeM: null }]);
});

test('runs that come in after their kart’s setups count for that kart', async () => {
  await threeRuns();
  await createSetup({ ...TUNE, kartId: entrant('Blue').facts.kart.id });
  const texts = [await exported(device, { table: 'setups' }), await exported(device)];
  await startDevice(':memory:', 'other');
  for (const text of texts) await bringIn(text);
  expect(entrant('Blue').facts.runs).toHaveLength(3);
});

test('the cells alone carry a run’s details, its engine, its fuel and its local time', async () => {
  await threeRuns();
  const text = edited(await exported(device), ({ [RECORD]: _, ...row }) => row);
  expect(text).toContain('2026-05-01 09:30');
  await startDevice(':memory:', 'other');
  await bringIn(text);
  expect((await all('runs'))[0]).toMatchObject(DETAILS);
  expect(useStore.getState()).toMatchObject({
    engines: [{ name: 'Seal 8812' }],
    fuels: [{ name: 'Pump 98', ethanolPercent: 10 }],
  });
});

test.each([
  ['a column is rounded', (row) => ({ ...row, 'Pressure (hPa)': row['Pressure (hPa)'].replace(/\..*/, '') })],
  ['the times are dropped', (row) => ({ ...row, Date: row.Date.slice(0, 10) })],
  [
    'the dates are respelled',
    (row) => ({ ...row, Date: row.Date.replace(/20(\d\d)-0(\d)-0(\d)/, '$2/$3/$1') }),
  ],
  ['a column is added', (row) => ({ ...row, Mechanic: 'Sam' })],
  ['the kart is renamed', (row) => ({ ...row, Kart: 'Senior 21' })],
  ['its last column is dropped', ({ [RECORD]: _, ...row }) => row],
])('an export brings nothing new after %s', async (_, change) => {
  await threeRuns();
  expect(await plan(edited(await exported(device), change))).toMatchObject({ ...NOTHING, known: 3 });
});

test('a run that is changed to lean in an export is corrected, and the jet gets richer', async () => {
  await provenKart('Blue', { mainJet: 125 });
  await drive('Blue', 125, 'right');
  const [run] = await all('runs');
  const planned = await plan(edited(await exported(device), (row) => ({ ...row, Verdict: 'lean' })));
  const [move] = await movesOf(planned, takenOf(planned, {}), UNWATCHED);
  expect(move).toMatchObject({ from: 125, to: 126 });
  await confirm(planned);
  expect(await all('runs')).toEqual([{ ...run, verdict: 'lean' }]);
});

test('an old export does not take back what was changed in the app since', async () => {
  await provenKart('Blue');
  const id = await drive('Blue', 125, 'right');
  const text = await exported(device);
  await act(SAID, async (edit) => {
    await edit.change('runs', id, { verdict: 'lean' });
    await edit.change('fuels', entrant('Blue').facts.fuel.fuelId, { oilPercent: 4 });
  });
  const planned = await plan(edited(text, (row) => ({ ...row, Tyres: 'Vega' })));
  expect(planned.corrections.map(({ aspect, newer }) => `${aspect} ${newer}`)).toEqual([
    'verdict true',
    'tyres false',
    'fuel true',
  ]);
});

test('a row that is copied in an export and changed is a new run, once', async () => {
  await threeRuns();
  const text = edited(await exported(device), (row, at) =>
    at === 2 ? [row, { ...row, 'Main jet': '122', Verdict: 'lean' }] : row,
  );
  await bringIn(text);
  expect((await all('runs')).map(({ mainJet }) => mainJet).sort()).toEqual([122, 125, 126, 128]);
  expect(await plan(text)).toMatchObject(NOTHING);
});

test('a corrected setup keeps its place and logs the change', async () => {
  const id = await createSetup({ ...TUNE, name: 'Heat', airScrewTurns: 1.5 });
  await bringIn(
    edited(await exported(device, { table: 'setups' }), (row) => ({
      ...row,
      'Air screw': '2',
      Notes: 'Crisp',
    })),
  );
  expect(await all('setups')).toMatchObject([{ id, name: 'Heat', airScrewTurns: 2 }]);
  expect(await all('changes')).toMatchObject([{ field: 'airScrewTurns' }]);
  expect(await all('notes')).toMatchObject([{ text: 'Crisp' }]);
});

test.each([
  ['Name', 'Final', ['sample']],
  ['Temperature (°C)', '31', []],
])('an exported row whose %s is edited has the marks of its air right', async (column, value, caveats) => {
  await createSetup({ ...TUNE, weather: { ...AIR, caveats: ['sample'] } });
  const text = edited(await exported(device, { table: 'setups' }), (row) => ({ ...row, [column]: value }));
  await startDevice(':memory:', 'other');
  expect((await plan(text)).entries).toMatchObject([{ weather: { caveats } }]);
});

test.each(['yes', 'no'])(
  'a team-mate’s reference is asked about (%s), and assumed air stays assumed',
  async (answer) => {
    const weather = { ...AIR, origins: { ...AIR.origins, pressureHpa: 'assumed' } };
    const id = await createSetup({ ...TUNE, weather }, { asReference: true });
    const text = await exported(device, { table: 'setups' });
    await startDevice(':memory:', 'other');
    expect(await plan(text)).toMatchObject({ waiting: 1, questions: [{ kind: 'reference' }] });
    await bringIn(text, { [`reference:${id}`]: answer });
    expect(useStore.getState().reference?.id).toBe(answer === 'yes' ? id : undefined);
    expect(await all('setups')).toMatchObject([{ weather }]);
  },
);

test.each([',270,', '"distant'])('an export that is cut inside %s has a bad last row', async (part) => {
  await threeRuns();
  const text = await exported(device);
  const cut = text.slice(0, text.indexOf(part) + 3);
  await startDevice(':memory:', 'other');
  expect(await plan(cut)).toMatchObject({
    entries: [{}, {}],
    badRows: [{ line: 4, problems: [{ code: 'cut' }] }],
  });
});

test.each(['runs', 'setups'])(
  'the first release’s export of %s comes in whole, and doubles nothing after an upgrade',
  async (kind) => {
    const text = readFileSync(`src/db/fixtures/${kind}-1.csv`);
    await confirm(await plan(text));
    const imported = await all(kind);
    await inFolder(async (folder) => {
      copyFileSync('src/db/fixtures/team-1.sqlite', join(folder, 'carb-tuner.db'));
      await startDevice(folder);
      // The upgrade drops the example's untouched records, which the export still holds.
      const isOwn = ({ id }) => !id.startsWith('example:');
      expect(imported).toHaveLength(String(text).match(/""version"":1/g).length);
      // An export tells the zone that it was made in, and an upgrade takes this device's.
      const upgraded = (await all(kind)).map(({ utcOffsetMin: _, ...record }) => record);
      expect(imported.filter(isOwn)).toMatchObject(upgraded.filter(isOwn));
      const planned = await plan(text);
      expect([planned.entries.filter(isOwn), takenOf(planned, {}).corrections, planned.badRows]).toEqual([
        [],
        [],
        [],
      ]);
    });
  },
);
