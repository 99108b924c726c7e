import { join, remove } from '../../db/edit/remove';
import { selectRecords } from '../../db/records';
import { act } from '../actions/act';
import { UNWATCHED } from '../actions/job';
import { services } from '../services';
import { useStore } from '../store';
import { startDevice, storedRecords, undo } from '../testing/device';
import { drive, provenKart, SAID } from '../testing/season';
import { movesOf } from './confirm';
import { takenOf } from './taken';
import { bringIn, confirm, plan } from './testing/files';

const HEADER = 'Date,Time,Track,Kart,Engine,Main jet,Temp (°C),Humidity,QFE (hPa),Altitude (m),Verdict';
const row = (time: string, jet: number, verdict: string, temperature = 20.4) =>
  `2026-04-18,${time},Genk,Blue,Senior Evo,${jet},${temperature},50,1013,0,${verdict}`;
const LOG = [HEADER, row('9:30', 130, 'rich'), row('11:00', 128, 'ok'), row('14:30', 128, 'lean', 15)];
const UNTIMED = LOG.map((line) => line.replace(/\d+:\d\d/, ''));

const storedRuns = () => selectRecords(services().db, 'runs', 'ORDER BY at');
const changesIn = ({ corrections }) =>
  corrections.map(({ line, aspect, newer }) => `${line} ${aspect}${newer ? ' newer here' : ''}`);
const NOTHING = { entries: [], corrections: [], deleted: [], badRows: [], waiting: 0 };

beforeEach(() => startDevice());

test.each([
  ['as it was', LOG],
  [
    'with other spellings',
    LOG.map((line) =>
      line
        .replace('2026-04-18', '18 Apr 2026')
        .replace('14:30', '2:30 PM')
        .replace('Blue', 'BLUE')
        .replace('ok', 'good'),
    ),
  ],
  ['with a column rounded', LOG.map((line) => line.replace('20.4', '20'))],
  [
    'in other units',
    LOG.map((line) => line.replace('°C', '°F').replace('20.4', '68.7').replace(',15,', ',59,')),
  ],
  ['without its times', UNTIMED],
  ['with a column more', LOG.map((line, at) => `${line},${at ? 'Sam' : 'Mechanic'}`)],
  ['upside down', [HEADER, ...UNTIMED.slice(1).reverse()]],
  ['in part', [HEADER, UNTIMED[3]]],
])('a logbook brings nothing new when it comes again %s', async (_, lines) => {
  await bringIn(LOG);
  expect(await plan(lines)).toMatchObject({ ...NOTHING, known: lines.length - 1 });
});

test.each([
  ['timed', [HEADER, row('16:00', 128, 'ok', 22)]],
  ['untimed', [HEADER, row('', 132, 'ok', 22)]],
])('another file’s %s run of the same day is a new one', async (_, lines) => {
  await bringIn(LOG);
  expect(await plan(lines)).toMatchObject({ ...NOTHING, entries: [{ verdict: 'right' }] });
});

test('a row without a time does not overrule a run that was logged in the app', async () => {
  await provenKart('Blue');
  await drive('Blue', 128, 'lean');
  const lines = ['Date,Kart,Main jet,Verdict', '2026-05-02,Blue,128,ok', '2026-05-02,Blue,128,lean'];
  expect(await plan(lines.slice(0, 2))).toMatchObject({ ...NOTHING, entries: [{ verdict: 'right' }] });
  expect(await plan(lines)).toMatchObject({ ...NOTHING, entries: [{ verdict: 'right' }], known: 1 });
});

test('a kart that is renamed in the logbook doubles no run', async () => {
  await bringIn(LOG);
  const planned = await plan(LOG.map((line) => line.replace('Blue', 'Number 7')));
  expect([planned.entries, changesIn(planned)]).toEqual([[], ['2 kart', '3 kart', '4 kart']]);
});

test('appended rows are the only new ones, and need no answer twice', async () => {
  const header = 'Date,Kart,Engine,Main jet,Temp,Baro (hPa),Altitude (m),Feel';
  const rows = [1, 2, 3, 4, 5, 6, 7, 8, 9].map((day) => `${day}/3/26,Blue,Senior,128,20,1015,200,soggy`);
  const answers = {
    'dateOrder:': 'dayFirst',
    'evo:Blue · Senior': 'evo',
    'unit:Temp': 'celsius',
    'pressureKind:': 'seaLevel',
    'verdict:soggy': 'rich',
  };
  await bringIn([header, ...rows.slice(0, 6)], answers, [[7, 'verdict']]);
  await bringIn([`${header},Mechanic`, ...rows]);
  expect((await storedRuns()).map(({ verdict }) => verdict)).toEqual(Array(9).fill('rich'));
  expect((await storedRecords()).setups).toEqual([]);
});

test.each([
  ['verdict', LOG, ',ok', ',lean', { verdict: 'lean' }],
  ['mainJet', LOG, '128,20.4', '126,20.4', { mainJet: 126 }],
  ['date', LOG, '11:00', '11:20', { at: new Date(2026, 3, 18, 11, 20).toISOString() }],
  ['air', UNTIMED, '128,20.4', '128,24', { weather: { temperatureC: 24 } }],
  ['mainJet', UNTIMED, '128,20.4', '126,20.4', { mainJet: 126 }],
])('a changed %s corrects its run', async (aspect, lines, from, to, values) => {
  await bringIn(lines);
  const changed = lines.map((line) => line.replace(from, to));
  const planned = await plan(changed);
  expect([planned.entries, changesIn(planned)]).toEqual([[], [`3 ${aspect}`]]);
  await confirm(planned);
  expect(await storedRuns()).toMatchObject([{ mainJet: 130 }, values, { verdict: 'lean' }]);
  expect(await plan(changed)).toMatchObject(NOTHING);
  expect(changesIn(await plan(lines))).toEqual([`3 ${aspect}`]);
});

test('a row that is put in between others runs between them', async () => {
  await bringIn(UNTIMED);
  await bringIn([...UNTIMED.slice(0, 3), row('', 128, 'rich', 14), UNTIMED[3]]);
  expect((await storedRuns()).map(({ verdict }) => verdict)).toEqual(['rich', 'right', 'rich', 'lean']);
});

test('what was corrected or deleted in the app stays so, unless it is ticked', async () => {
  await bringIn(LOG);
  const [first, second] = await storedRuns();
  await act(SAID, async (edit) => {
    await remove(edit, 'runs', [first.id]);
    await edit.change('runs', second.id, { verdict: 'lean', mainJet: 127, at: '2026-03-01T10:00:00.000Z' });
  });
  const planned = await plan(LOG);
  expect(changesIn(planned)).toEqual(['3 verdict newer here', '3 mainJet newer here', '3 date newer here']);
  expect(takenOf(planned, {})).toEqual({ added: [], corrections: [] });
  await confirm(planned, { deleted: true });
  expect((await storedRuns()).map(({ mainJet }) => mainJet)).toEqual([127, 130, 128]);
  expect(await plan(LOG)).toMatchObject({ entries: [], deleted: [], known: 2 });
});

test('an import that was undone can be made again, once', async () => {
  await bringIn(LOG);
  await undo();
  expect(await plan(LOG)).toMatchObject({ entries: [{}, {}, {}], deleted: [] });
  await bringIn(LOG);
  expect(await plan(LOG)).toMatchObject({ ...NOTHING, known: 3 });
  expect(useStore.getState().karts).toHaveLength(1);
});

test('a kart that was renamed, or joined to another, still gets its rows', async () => {
  await bringIn(LOG);
  await provenKart('Senior 21');
  const idOf = (name) => useStore.getState().karts.find((kart) => kart.name === name).id;
  await act(SAID, (edit) => join(edit, 'karts', idOf('Senior 21'), idOf('Blue')));
  expect(await plan([...LOG, row('16:00', 131, 'ok')])).toMatchObject({
    ...NOTHING,
    entries: [{ kartId: idOf('Senior 21') }],
  });
});

test('a named engine is asked about before its runs count for a kart’s unnamed one', async () => {
  await provenKart('Blue');
  const lines = [`${HEADER},Seal`, `${LOG[3]},8812`];
  expect((await plan(lines)).questions).toMatchObject([{ kind: 'sameEngine' }]);
  const { entries } = await plan(lines, { 'sameEngine:8812': 'yes' });
  expect(entries).toMatchObject([{ engineId: useStore.getState().karts[0].engineId }]);
});

test('two phones give one logbook’s records the same ids', async () => {
  const lines = [...LOG, '2026-04-19,,Genk,,Junior Evo,125,20,50,1013,0,'];
  const idsOn = async (phone) => {
    await startDevice(':memory:', phone);
    await bringIn(lines);
    return Object.entries(await storedRecords()).flatMap(([kind, rows]) => rows.map(({ id }) => [kind, id]));
  };
  const ids = await idsOn('a');
  expect(await idsOn('b')).toEqual(ids);
  expect(ids.map(([kind]) => kind).join()).toBe('tracks,fuels,engines,karts,setups,notes,runs,runs,runs');
});

test('the preview names a jet that a correction makes leaner, and writes nothing', async () => {
  await provenKart('Blue', { mainJet: 125 });
  await bringIn([HEADER, row('9:30', 128, 'lean', 20)]);
  const before = await storedRecords();
  const planned = await plan([HEADER, row('9:30', 128, 'rich', 20)]);
  const [move] = await movesOf(planned, takenOf(planned, {}), UNWATCHED);
  expect(move).toMatchObject({ name: 'Blue', part: 'mainJet', to: 125 });
  expect(move.from).toBeGreaterThan(128);
  expect(await storedRecords()).toEqual(before);
});
