import { answer } from '../../core/answer/answer';
import { standingOf } from '../../core/answer/standing';
import { useRecentActions } from '../actions/act';
import { exportBackup } from '../backup/backup';
import { setDatabaseStatus, useDatabaseStatus } from '../database/status';
import { currentToday } from '../here/current';
import { createKart } from '../karts/karts';
import { saveParts } from '../parts/parts';
import { setPreferences } from '../preferences/preferences';
import { services } from '../services';
import { createSetup, updateSetup } from '../setups/setups';
import { useStore } from '../store';
import { inFolder, lastNotice, startDevice } from '../testing/device';
import { answersIn, backUp, factsIn, merge, storedFacts } from '../testing/phones';
import { AIR, drive, entrant, fillSeason, fit, provenKart, TUNE } from '../testing/season';
import { updateTrack } from '../tracks/tracks';
import { leaveExample, loadExample } from './example';
import { useExample } from './status';

const WORDS = {
  track: 'Example',
  practice: String,
  morning: 'Cold',
  rain: 'Wet',
  note: 'Slow',
  slicks: '',
  wets: '',
};
const store = () => useStore.getState();

/** Replies to the question, if there is one. */
async function leave(parting) {
  const stop = useExample.subscribe(({ question }) => question?.reply(parting));
  return leaveExample().finally(stop);
}

test('the example has answers for today, and asks about its hot run alone', async () => {
  await startDevice();
  await loadExample(WORDS);
  expect(answersIn(currentToday().weather)).toEqual(['Fit 116', 'Fit 128', 'Leave 127']);
  const doubted = store().paddock.karts.flatMap((facts) =>
    facts.runs.filter(({ id }) => standingOf(facts, store().model).doubts.has(id)),
  );
  expect(doubted).toMatchObject([{ mainJet: 124, exhaustTempC: 705 }]);
});

test('it outlasts a restart, and leaves the user’s own data as it was', () =>
  inFolder(async (folder) => {
    const device = await startDevice(folder);
    await fillSeason();
    const own = await storedFacts();
    await loadExample(WORDS);
    await fit('Senior 21', 140);
    await setPreferences({ theme: 'dark' });
    await device.restart();
    expect(entrant('Senior 21').facts.fittings).toMatchObject([{ mainJet: 140 }]);

    await fit('Senior 21', 141);
    expect(await leave('stay')).toBe(true);
    expect(useRecentActions.getState().actions).toEqual([]);
    await device.restart();
    expect(await storedFacts()).toEqual(own);
    expect(store().preferences).toMatchObject({ theme: 'dark', units: 'imperial' });

    await loadExample(WORDS);
    expect(store().karts).toHaveLength(3);
    expect(entrant('Senior 21').facts.fittings).toMatchObject([{ mainJet: 127 }]);
  }));

test('what is kept says so where it makes one of the user’s own answers leaner', async () => {
  await startDevice();
  await createKart('Mine', TUNE, null);
  await loadExample(WORDS);
  await saveParts(
    ['130', '131'].map((value) => ({ family: 'rotax', kind: 'mainJet', value, available: false })),
  );
  await leave('keep');
  expect(lastNotice().leaner).toMatchObject([{ name: 'Mine', from: 130, to: 129 }]);
});

test('what the user made there is kept if they wish, and rests on nothing of the example’s', async () => {
  await startDevice();
  await loadExample(WORDS);
  const { weather } = currentToday();
  await createKart('Mine', TUNE, null);
  const { tune, advised } = answer(entrant('Mine').facts, { weather }, store().model).advice;
  const id = await createSetup({ ...tune, advised, name: 'Advised' });
  await updateSetup(id, { ...tune, mainJet: 131 });
  await provenKart('Proven', { mainJet: 133 });
  await drive('Senior 21', 122, 'right', { weather });
  await updateTrack(store().tracks[0].id, { name: 'My track' });

  expect(await leave('stay')).toBe(false);
  expect(await leave('keep')).toBe(true);
  expect(store()).toMatchObject({
    reference: null,
    team: { wetJets: 0 },
    here: { weather: null },
    karts: [{ name: 'Senior 21' }, { name: 'Mine' }, { name: 'Proven' }],
    tracks: [{ name: 'My track', altitudeM: null, lengthM: null }],
    proofs: [{ mainJet: 133 }],
  });
  expect((await backUp()).records).toMatchObject({
    setups: [
      { fact: { mainJet: 131, advised: null, weather: { caveats: ['sample'] } } },
      { fact: { weather: AIR } },
    ],
    changes: [{ fact: { newValue: '131' } }],
    runs: [{ fact: { mainJet: 122, weather: null } }],
    readings: [],
  });
  expect(standingOf(entrant('Mine').facts, store().model)).toMatchObject({ proof: null, fitted: null });
});

test('it is discarded if they wish, and stays in the example while it cannot be kept', async () => {
  const device = await startDevice();
  await loadExample(WORDS);
  await provenKart('Mine');
  device.intercept = (statement) => {
    if (statement.startsWith('INSERT INTO proofs')) throw new Error('database or disk is full');
  };
  expect([await leave('keep'), lastNotice().message.code, store().karts.length]).toEqual([
    false,
    'storageFull',
    4,
  ]);
  expect([await leave('discard'), await storedFacts()]).toEqual([true, {}]);
});

test('a new phone that opens the example and then restores has the whole season, and nothing else', async () => {
  await startDevice();
  await fillSeason();
  const season = await backUp();
  await startDevice(':memory:', 'new');
  await loadExample(WORDS);
  await services().files.pick();
  await merge(season);
  expect([useExample.getState().open, await storedFacts()]).toEqual([false, factsIn(season)]);
});

test('no backup is made of it', async () => {
  const device = await startDevice();
  await loadExample(WORDS);
  await exportBackup();
  expect([device.saved, lastNotice().message.code, store().lastBackupAt]).toEqual([[], 'exampleStays', null]);
});

test('damage to its file leads back to the user’s own data', async () => {
  await startDevice();
  await provenKart('Mine');
  await loadExample(WORDS);
  setDatabaseStatus({ state: 'damaged', detail: '' });
  expect([useDatabaseStatus.getState().state, store().karts]).toMatchObject(['ready', [{ name: 'Mine' }]]);
});
