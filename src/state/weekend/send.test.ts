import { standingOf } from '../../core/answer/standing';
import { air } from '../../core/fixtures/tunes';
import { finish } from '../../core/steps';
import { latestWeekends } from '../../core/weekend/weekends';
import { readBackup } from '../../db/backup/read';
import { saveParts } from '../parts/parts';
import { setTeamChoices } from '../preferences/preferences';
import { deleteRun, updateRun } from '../runs/runs';
import { services } from '../services';
import { useStore } from '../store';
import { answersIn, merge, startPhone, storedFacts, twoPhones } from '../testing/phones';
import { AIR, accept, drive, entrant, fillSeason, logRuns, provenKart, SAID, TUNE } from '../testing/season';
import { sendWeekend } from './send';

const WEEK_MS = 7 * 86_400_000;

/** The latest weekend, as the other phone reads it from the file. */
async function sent() {
  const share = jest.spyOn(services().files, 'share');
  await sendWeekend(latestWeekends(useStore.getState(), {}, 1)[0]);
  const reading = finish(readBackup(Buffer.from(share.mock.lastCall[0].text)));
  expect(reading).toMatchObject({ ok: true, backup: { settings: null } });
  return reading.backup;
}

/** All that a kart's answers rest on, in any air. */
function standing(name) {
  const { doubts, ...rest } = standingOf(entrant(name).facts, useStore.getState().model);
  return rest;
}

const driveMany = (name, runs) =>
  logRuns(
    runs.map(({ mainJet, ...details }, turn) => ({
      ...entrant(name),
      parts: { ...TUNE, mainJet },
      details: {
        trackId: null,
        weather: AIR,
        at: new Date(services().now().getTime() + turn).toISOString(),
        ...details,
      },
    })),
    SAID,
  );

test('a phone with nothing gives the same answers from the file, which holds no other worksheets', async () => {
  const { a, b } = await twoPhones();
  await fillSeason();
  await setTeamChoices({ wetJets: 2, law: 'classic' }, SAID);
  await drive('Número 7', 129, 'lean', { trackId: useStore.getState().tracks[0].id });
  const [file, ours, { model }] = [await sent(), standing('Número 7'), useStore.getState()];
  // 129 ran lean, and 130 is struck out.
  expect(answersIn()[0]).toBe('Fit 131');
  b.take();
  await merge(file);
  expect(answersIn()).toEqual(['Fit 131']);
  expect(standing('Número 7')).toEqual(ours);
  expect(useStore.getState().model).toEqual(model);
  expect(file.records.setups.map(({ fact }) => fact.name)).toEqual(['Heat 1']);
  expect(file.records.notes).toEqual([]);

  const back = await sent();
  a.take();
  const before = await storedFacts();
  await merge(back);
  expect(await storedFacts()).toEqual(before);
});

test('two mechanics send both ways, twice, and a deleted run stays deleted', async () => {
  const { a, b, onBoth } = await twoPhones(async () => {
    await provenKart('Red');
    await provenKart('Blue');
  });
  async function exchange() {
    const files = await onBoth(sent);
    await onBoth((place) => merge(files[1 - place]));
    return files;
  }
  await drive('Red', 125, 'right');
  const mistake = await drive('Red', 125, 'lean');
  b.take();
  await drive('Blue', 127, 'lean');
  await saveParts([{ family: 'rotax', kind: 'mainJet', value: '128', available: false }]);
  const [firstOfA] = await exchange();
  expect(await onBoth(() => answersIn())).toEqual(Array(2).fill(['Fit 126', 'Fit 129']));

  b.take();
  await deleteRun(mistake, SAID);
  await exchange();
  const once = await onBoth(storedFacts);
  await exchange();
  a.take();
  await merge(firstOfA);
  expect(await onBoth(() => answersIn())).toEqual(Array(2).fill(['Leave 125', 'Fit 129']));
  expect(await onBoth(storedFacts)).toEqual([once[0], once[0]]);
});

test.each([
  ['deleted', (id) => deleteRun(id, SAID)],
  ['found to have been wet', (id) => updateRun(id, { wet: true }, SAID)],
])(
  'a lean mark from long ago stands again on both phones when the run that cleared it is %s',
  async (_, change) => {
    let clearing = '';
    const { b, clock } = await twoPhones(async () => {
      await provenKart('Red');
      await drive('Red', 127, 'lean');
      clearing = await drive('Red', 125, 'right');
    });
    clock.ms += WEEK_MS;
    await driveMany('Red', Array(100).fill({ mainJet: 129, verdict: 'right' }));
    clock.ms += WEEK_MS;
    await drive('Red', 125, null);
    await change(clearing);
    const file = await sent();
    expect(file.records.runs.length).toBeLessThan(70);
    b.take();
    expect(answersIn()).toEqual(['Leave 125']);
    await merge(file);
    expect(answersIn()).toEqual(['Fit 128']);
  },
);

// No shorter part of the third season teaches the same, so all of it has to go.
test.each([
  [1, true],
  [2, true],
  [3, false],
  [4, true],
])('part of a long random season teaches what the whole does (seed %i)', async (seed, isShort) => {
  let state = seed * 7919;
  const below = (count) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % count;
  };
  const clock = { ms: Date.parse('2026-05-02T08:00:00Z') };
  await startPhone('a', clock);
  await provenKart('Red');
  for (let week = 0; week < 30; week++) {
    clock.ms += WEEK_MS;
    await driveMany(
      'Red',
      Array.from({ length: 10 }, () => ({
        mainJet: 122 + below(8),
        verdict: ['lean', 'rich', 'rich', null, null][below(14)] ?? (below(4) ? 'right' : null),
        weather: below(10) ? air({ temperatureC: 5 + below(25) }) : null,
        wet: below(8) === 0,
        exhaustTempC: below(2) ? 600 + below(40) + (below(12) ? 0 : 70) : null,
      })),
    );
    if (week % 10 === 5) await accept('Red');
  }
  const [file, ours] = [await sent(), standing('Red')];
  expect(file.records.runs.length < 160).toBe(isShort);
  await startPhone('b', clock);
  await merge(file);
  expect(standing('Red')).toEqual(ours);
});
