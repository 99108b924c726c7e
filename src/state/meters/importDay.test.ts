import { computeAir } from '../../core/air/density';
import { air, tune } from '../../core/fixtures/tunes';
import { NO_PLACE, placeAt } from '../../core/here/changes';
import { realExport, realExportTest } from '../../core/instrumentCsv/testing/exports';
import { daysOf, endsInRise } from '../../core/meters/meterDay';
import { selectRecords } from '../../db/records';
import { UNWATCHED } from '../actions/job';
import { otherReaderOf } from '../files/kinds';
import { currentToday } from '../here/current';
import { createKart } from '../karts/karts';
import { services, setServices } from '../services';
import { useStore } from '../store';
import { startDevice, undo } from '../testing/device';
import { logRuns } from '../testing/season';
import { addTrack, trackNamed } from '../tracks/tracks';
import { changeCount, importDay, placeOfDay, planDay } from './importDay';
import { openMeterLog } from './open';

const at = (hour, minute = 0, day = 16) => new Date(2026, 4, day, hour, minute).toISOString();
const setClock = (time) => setServices({ ...services(), now: () => new Date(time) });
const all = (kind) => selectRecords(services().db, kind, 'ORDER BY at');
const lonato = () => placeAt(trackNamed('Lonato'));

const LOG = [
  'Device Name,Pit Kestrel',
  'FORMATTED DATE_TIME,Temperature,Relative Humidity,Station Pressure',
  'yyyy-MM-dd HH:mm:ss,°C,%,hPa',
  '2026-05-15 18:00:00,25,40,835',
  '2026-05-16 10:00:00,18,60,999',
  '2026-05-16 10:04:00,19,58,999',
  '2026-05-16 10:10:00,20,56,998',
  '2026-05-16 10:25:00,21,55,998',
  '',
].join('\n');

async function open(bytes = Buffer.from(LOG)) {
  const file = { name: 'log.csv', sizeBytes: bytes.length, bytes: async () => Uint8Array.from(bytes) };
  return daysOf((await openMeterLog(file, {}, UNWATCHED)).readings);
}

async function run(details) {
  const [facts] = useStore.getState().paddock.entrants;
  const rest = { trackId: trackNamed('Lonato').id, weather: null, ...details };
  await logRuns([{ facts, name: '', parts: tune({ mainJet: 125 }), details: rest }], { text: 'Run' });
}

beforeEach(async () => {
  await startDevice();
  setClock(at(11));
  await addTrack({ name: 'Lonato', altitudeM: 120 });
  await addTrack({ name: 'Genk', altitudeM: 60 });
  const found = { parts: tune({ mainJet: 125 }), verdict: 'right', weather: air() };
  await createKart('Senior 21', tune(), null, { found });
});

test('a day gives one reading for every ten minutes, and again it gives none', async () => {
  const [day] = await open();
  expect(await placeOfDay(day)).toEqual(NO_PLACE);
  await importDay(await planDay(day, lonato()), false, { text: 'Imported' });
  expect((await all('readings')).map(({ weather }) => weather.temperatureC)).toEqual([18, 20, 21]);
  expect(currentToday().weather).toBeNull();
  expect(changeCount(await planDay(day, await placeOfDay(day)))).toBe(0);
  expect(await planDay(day, placeAt(trackNamed('Genk')))).toMatchObject({ added: [], moved: [{}, {}, {}] });

  await undo();
  expect(await all('readings')).toEqual([]);
  await importDay(await planDay(day, lonato()), false, { text: 'Imported' });
  expect(await all('readings')).toHaveLength(3);
});

test('only runs without air, at that track and near a reading, get air, and the preview names the move', async () => {
  await run({ at: at(9, 20) });
  await run({ at: at(10, 5), verdict: 'lean' });
  await run({ at: at(10, 6), weather: air({ temperatureC: 5 }) });
  const [day] = await open();
  expect(await placeOfDay(day)).toEqual(lonato());
  await run({ at: at(10, 7), trackId: trackNamed('Genk').id });
  expect(await placeOfDay(day)).toBeNull();

  const plan = await planDay(day, lonato());
  expect(plan.moves).toMatchObject([{ name: 'Senior 21', from: 125 }]);
  await importDay(plan, false, { text: 'Imported' });
  expect((await all('runs')).map(({ weather }) => weather?.temperatureC)).toEqual([
    undefined,
    19,
    5,
    undefined,
  ]);
});

test('the last reading is offered as today’s only while it is fresh', async () => {
  const [day] = await open();
  setClock(at(13, 26));
  expect((await planDay(day, lonato())).offer).toBeNull();
  setClock(at(11));
  await importDay(await planDay(day, lonato()), true, { text: 'Imported' });
  expect(currentToday()).toMatchObject({
    place: lonato(),
    weather: { temperatureC: 21, pressureHpa: 998, pressureKind: 'local', observedAt: at(10, 25) },
  });
  expect(await all('readings')).toHaveLength(3);
  expect((await planDay(day, lonato())).offer).toBeNull();
});

test('a day in the mountains is not put at a track by the sea', async () => {
  const [, before] = await open();
  expect(await planDay(before, lonato())).toMatchObject({ added: [], leftOut: 1 });
});

test('a log that ends in a sudden rise is told from one that does not', async () => {
  const [[hot], [calm]] = [await open(Buffer.from(`${LOG}2026-05-16 10:30:00,27,40,998\n`)), await open()];
  expect([endsInRise(hot), endsInRise(calm)]).toEqual([true, false]);
});

test('it reads the same in any encoding, and is recognised by the other pickers', async () => {
  expect(await open(Buffer.from(LOG, 'latin1'))).toEqual(await open());
  expect(await open(Buffer.from(`\ufeff${LOG}`, 'utf16le'))).toEqual(await open());
  expect(otherReaderOf('log.csv', Uint8Array.from(Buffer.from(LOG)), 'logbook').kind).toBe('meter');
});

realExportTest(
  'a real log’s last reading, with no altitude given, has the meter’s own density altitude',
  async () => {
    setClock(new Date(2026, 3, 17, 10, 30));
    const [day] = await open(Buffer.from(realExport('kestrel-5400.csv')));
    await importDay(await planDay(day, NO_PLACE), true, { text: 'Imported' });
    expect(Math.abs(computeAir(currentToday().weather).densityAltitudeM - 2865 * 0.3048)).toBeLessThan(15);
  },
);
