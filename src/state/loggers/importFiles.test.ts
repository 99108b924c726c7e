import { kartAnswer, loggerKey, NO_ANSWERS, withAnswers } from '../../core/loggers/matching/answers';
import { NEW_RUN } from '../../core/loggers/matching/match';
import { madeUpAimFile, madeUpAlfanoFile } from '../../core/loggers/testing/madeUpFiles';
import { selectRecords } from '../../db/records';
import { startJob, UNWATCHED, WriteCancelled } from '../actions/job';
import { updateRun } from '../runs/runs';
import { services } from '../services';
import { useStore } from '../store';
import { storedRecords, undo } from '../testing/device';
import { startPhone, storedFacts, twoPhones } from '../testing/phones';
import { drive, entrant, fit, provenKart, SAID } from '../testing/season';
import { addTrack } from '../tracks/tracks';
import { importFiles, planImport } from './importFiles';
import { openLoggerFiles } from './open';

const local = (time, day = '2026-05-04') => new Date(`${day}T${time}`);
const picked = (name, content) => ({
  name,
  sizeBytes: content.length,
  bytes: async () => new Uint8Array(Buffer.from(content)),
});
const aim = (time, figures = {}) =>
  picked(
    `${time}.csv`,
    madeUpAimFile({ rate: 1, vehicle: '21', track: '', date: 'Monday, May 4, 2026', time, ...figures }),
  );
const alfano = (name, figures = {}) =>
  picked(name, madeUpAlfanoFile({ lapTimesS: [21.5, 20.25], ...figures }));
const kartId = (name) => entrant(name).facts.kart.id;
const runs = () => selectRecords(services().db, 'runs', 'ORDER BY at');

async function batchOf(...files) {
  return { files: (await openLoggerFiles(files, UNWATCHED)).files, said: NO_ANSWERS, chosen: {} };
}
const plansOf = async (batch) => (await planImport(await batch)).files;
const planOf = async (file) => (await plansOf(batchOf(file)))[0];
const importAll = async (...files) => importFiles(await batchOf(...files), SAID);

/** `answers` gets the file's plan, as the screen has it. */
async function importAnswering(file, answers) {
  const batch = await batchOf(file);
  const [plan] = await plansOf(batch);
  const { chosen, ...said } = answers(plan);
  await importFiles(
    { ...batch, said: withAnswers(NO_ANSWERS, said), chosen: { [plan.file.contentId]: chosen } },
    SAID,
  );
}
const asKart = (name) => (plan) => ({
  karts: kartAnswer(plan.file, kartId(name)),
  chosen: { kartId: kartId(name) },
});

let clock = { ms: 0 };
function at(time) {
  clock.ms = local(time).getTime();
}
async function tap(time, { jet = 128, verdict = null, kart = 'Senior 21', ...details } = {}) {
  at(time);
  const id = await drive(kart, jet, verdict, details);
  at('18:00');
  return id;
}
async function team() {
  await provenKart('Senior 21');
  await provenKart('Anna');
}

describe('on one phone', () => {
  beforeEach(async () => {
    at('08:00');
    await startPhone('a', clock);
    await team();
    at('18:00');
  });

  test('a file gives its figures to the run, keeps what it lacks, and is undone in one step', async () => {
    await tap('10:12', { verdict: 'right', exhaustTempC: 615, lapTimeS: 54 });
    const before = await storedFacts();
    await importAll(aim('10:00', { exhaustTempC: 0 }));
    expect(await runs()).toMatchObject([
      {
        verdict: 'right',
        lapTimesS: [55.312, 54.021, 54.4],
        lapTimeS: 54.021,
        durationS: 207,
        peakRpm: 13_800,
        maxSpeedKmh: 112.5,
        waterTempC: 58.5,
        exhaustTempC: 615,
      },
    ]);
    await undo();
    expect(await storedFacts()).toEqual(before);
  });

  test.each([
    ['#021', '', 'Senior 21'],
    ['Kart 21', 'Driver 1', 'Senior 21'],
    ['senior21', '', 'Senior 21'],
    ['Tony Kart', 'ANNA B.', 'Anna'],
    ['2', 'Driver 21', undefined],
    ['21', 'Anna', undefined],
    ['', '', undefined],
  ])('vehicle "%s" with driver "%s" is %s', async (vehicle, driver, name) => {
    const plan = await planOf(aim('10:00', { vehicle, driver }));
    expect([plan.kart?.name, plan.state]).toEqual([name, name ? 'made' : 'waiting']);
  });

  test.each([
    ['before driving', ['09:55', '10:15']],
    ['late, and nearer to the next drive', ['10:24', '10:55']],
  ])('runs tapped %s get their own files', async (_, times) => {
    const ids = [await tap(times[0]), await tap(times[1])];
    const plans = await plansOf(batchOf(aim('10:30'), aim('10:00')));
    expect(plans.map(({ ranAs }) => ranAs.id)).toEqual(ids.reverse());
  });

  test('two files never take one run, together or one after the other', async () => {
    const id = await tap('10:18');
    await importAll(aim('10:00', { lapTimesS: [50] }), aim('10:15', { lapTimesS: [51] }));
    await importAll(aim('10:20', { lapTimesS: [52] }));
    expect((await runs()).map((run) => [run.lapTimeS, run.id === id])).toEqual([
      [50, false],
      [51, true],
      [52, false],
    ]);
  });

  test('a verdict given before the kart went out is not about that drive', async () => {
    await tap('10:00', { verdict: 'right' });
    expect((await planOf(aim('10:15'))).state).toBe('made');
  });

  test('a drive after a change of jet makes a run with what was fitted then, at the track of that day', async () => {
    await addTrack({ name: 'Genk' });
    const [{ id: trackId }] = useStore.getState().tracks;
    await tap('10:00', { trackId });
    for (const [time, jet] of [
      ['10:05', 126],
      ['11:00', 124],
    ]) {
      at(time);
      await fit('Senior 21', jet);
    }
    await importAll(aim('10:15', { track: 'KGNK Long' }));
    expect(await runs()).toMatchObject([
      { mainJet: 128, lapTimeS: null },
      { mainJet: 126, lapTimeS: 54.021, verdict: null, trackId, at: local('10:15').toISOString() },
    ]);
  });

  test('files from an unknown track add it once, with its altitude', async () => {
    await importAll(aim('10:00', { track: 'Lonato' }), aim('11:00', { track: 'LONATO' }));
    const { tracks } = useStore.getState();
    expect(tracks).toMatchObject([{ name: 'Lonato', altitudeM: 120 }]);
    expect((await runs()).map(({ trackId }) => trackId)).toEqual([tracks[0].id, tracks[0].id]);
  });

  test.each([
    ['without a date', () => alfano('export.csv')],
    ['from a clock that is ahead', () => alfano('SN1_040526_19H00.csv')],
  ])('a file %s takes the one free run of today, and asks where there are two', async (_, file) => {
    const batch = await batchOf(file());
    batch.chosen[batch.files[0].file.contentId] = { kartId: kartId('Senior 21') };
    expect(await plansOf(batch)).toMatchObject([
      { state: 'made', ranAs: { at: expect.stringContaining(local('18:00').toISOString().slice(0, 16)) } },
    ]);
    const id = await tap('10:00');
    expect(await plansOf(batch)).toMatchObject([{ state: 'added', ranAs: { id } }]);
    await tap('11:00');
    expect(await plansOf(batch)).toMatchObject([{ state: 'waiting', options: [{}, { id }] }]);
  });

  test('day and month go by the day that the team ran, and are otherwise asked once', async () => {
    const id = await tap('10:10');
    expect((await planOf(aim('10:00', { date: '05/04/2026' }))).ranAs.id).toBe(id);
    expect((await planOf(aim('10:00', { date: '02/03/2026' }))).state).toBe('waiting');
    await importAnswering(aim('10:00', { date: '02/03/2026' }), () => ({ dateOrder: 'monthFirst' }));
    expect((await planOf(aim('10:00', { date: '01/04/2026' }))).ranAs.at).toBe(
      local('10:00', '2026-01-04').toISOString(),
    );
    await importAnswering(aim('10:00', { date: '02/03/2026' }), () => ({ dateOrder: 'dayFirst' }));
    expect(await runs()).toMatchObject([{ at: local('10:00', '2026-03-02').toISOString() }, { id }]);
  });

  test('the kart is asked once, and a wrong answer is put right by picking the file again', async () => {
    const file = aim('10:00', { vehicle: 'OTK' });
    await tap('10:10', { kart: 'Anna', verdict: 'rich' });
    const [annas] = await runs();
    await importAnswering(file, asKart('Anna'));
    expect((await planOf(aim('12:00', { vehicle: 'OTK' }))).kart.name).toBe('Anna');
    await importAnswering(file, asKart('Senior 21'));
    expect(await runs()).toEqual([
      expect.objectContaining({ kartId: kartId('Senior 21'), lapTimeS: 54.021 }),
      annas,
    ]);
    expect((await planOf(aim('12:00', { vehicle: 'OTK' }))).kart.name).toBe('Senior 21');
    await importAnswering(file, asKart('Anna'));
    expect(await runs()).toMatchObject([{ id: annas.id, lapTimeS: 54.021 }]);
  });

  test('a name that two loggers share is flagged, and not remembered', async () => {
    const batch = await batchOf(aim('10:00', { vehicle: 'OTK' }), aim('10:01', { vehicle: 'OTK' }));
    const [first, second] = batch.files.map(({ file }) => file);
    batch.said = withAnswers(NO_ANSWERS, { karts: kartAnswer(first, kartId('Anna')) });
    expect(await plansOf(batch)).toMatchObject([{ outTwice: true }, { outTwice: true }]);
    batch.chosen[second.contentId] = { kartId: kartId('Senior 21') };
    await importFiles(batch, SAID);
    expect((await planOf(aim('12:00', { vehicle: 'OTK' }))).state).toBe('waiting');
  });

  test('probes and units are asked once, and other answers correct the run', async () => {
    const file = alfano('SN7_040526_10H00_ANNA.csv', { maxSpeedKmh: 50, waterTempC: 122, exhaustTempC: 752 });
    const answers = (role, units) => (plan) => ({
      roles: { [plan.probes[0].key]: role },
      units: { [loggerKey(plan.file, plan.kart.id)]: units },
    });
    expect(await planOf(file)).toMatchObject({ unitsGuessed: true, probes: [{ channel: 'T1', role: null }] });
    await importAnswering(file, answers('water', 'metric'));
    expect(await runs()).toMatchObject([{ maxSpeedKmh: 50, waterTempC: 122, exhaustTempC: 752 }]);
    expect(await planOf(alfano('SN7_040526_11H00_ANNA.csv', { lapTimesS: [22] }))).toMatchObject({
      unitsGuessed: false,
      file: { waterTempC: 58.5 },
    });
    await importAnswering(file, answers('other', 'imperial'));
    expect(await runs()).toMatchObject([{ maxSpeedKmh: 80.47, waterTempC: null, exhaustTempC: 400 }]);
  });

  test('importing again changes nothing, also after the run was corrected', async () => {
    await importAll(aim('10:00'));
    await updateRun(
      (await runs())[0].id,
      { at: local('09:00', '2026-04-01').toISOString(), exhaustTempC: 600, lapTimeS: 54.4 },
      SAID,
    );
    const before = await storedRecords();
    expect((await planOf(aim('10:00'))).state).toBe('unchanged');
    await importAll(aim('10:00'));
    expect(await storedRecords()).toEqual(before);
  });

  test('an export whose names were put right makes no second run', async () => {
    await importAll(aim('10:00'));
    await importAll(aim('10:00', { driver: 'Driver 2' }));
    expect(await runs()).toHaveLength(1);
  });

  test('the user can have a new run in place of the one found', async () => {
    await tap('10:10');
    await importAnswering(aim('10:00'), () => ({ chosen: { runId: NEW_RUN } }));
    expect((await runs()).map(({ lapTimeS }) => lapTimeS)).toEqual([54.021, null]);
  });

  test('a hot exhaust puts a run in doubt, and the preview says whose answer gets richer', async () => {
    await tap('09:00', { jet: 130, verdict: 'right', exhaustTempC: 610 });
    await tap('10:00', { jet: 128, verdict: 'lean' });
    await tap('11:10', { jet: 125, verdict: 'right' });
    const plan = await planImport(await batchOf(aim('11:00', { exhaustTempC: 705 })));
    expect(plan).toMatchObject({ raisesDoubt: true, moves: [{ name: 'Senior 21', from: 125 }] });
    expect(plan.moves[0].to).toBeGreaterThan(128);
  });
});

test.each(['neither', 'one', 'both'])(
  'two phones that import one file have one run after merging, where %s had logged it',
  async (who) => {
    const phones = await twoPhones(team);
    clock = phones.clock;
    at('18:00');
    if (who !== 'neither') await tap('10:10', { verdict: 'lean' });
    if (who === 'both') await phones.exchange();
    await phones.onBoth(() => importAll(aim('10:00', { track: 'Lonato' })));
    for (let round = 0; round < 2; round++) {
      await phones.exchange();
      const [a, b] = await phones.onBoth(storedFacts);
      expect(a).toEqual(b);
      expect(await runs()).toMatchObject([{ lapTimeS: 54.021, verdict: who === 'neither' ? null : 'lean' }]);
      expect(useStore.getState().tracks).toHaveLength(who === 'both' ? 0 : 1);
    }
  },
);

test('each refused file gets its cause, and the others are read', async () => {
  const whole = madeUpAimFile({ rate: 1, driver: 'Zoé' });
  const { files, refused } = await openLoggerFiles(
    [
      picked('cut', whole.slice(0, 9000)),
      picked('windows', Buffer.from(whole, 'latin1')),
      picked('twice', Buffer.from(`\ufeff${whole}`, 'utf16le')),
      picked('closedFormat', Buffer.from([60, 104, 0, 0, 255, 1, 0])),
      picked('foreign', 'Item,Price\nTyres,200\n'),
      picked('elsewhere', 'Date,Kart,Main jet,Temperature\n2026-05-04,21,128,20\n'),
      picked('empty', ''),
      { name: 'tooLarge', sizeBytes: 2 ** 30 },
      { name: 'unreadable', sizeBytes: 9, bytes: () => Promise.reject(new Error('Gone')) },
    ],
    UNWATCHED,
  );
  expect(files).toMatchObject([{ name: 'windows', file: { driver: 'Zoé', exhaustTempC: 640 } }]);
  expect(refused.map(({ reason }) => reason)).toEqual(refused.map(({ name }) => name));
});

test('cancelling opens no further file', async () => {
  const { pace, cancel } = startJob(() => {});
  const second = { name: 'second', sizeBytes: 1, bytes: jest.fn() };
  const reading = openLoggerFiles([aim('10:00'), second], pace);
  cancel();
  await expect(reading).rejects.toBeInstanceOf(WriteCancelled);
  expect(second.bytes).not.toHaveBeenCalled();
});
