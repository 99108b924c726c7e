import { useRecentActions } from '../actions/act';
import { correctFuel } from '../fuels/fuels';
import { currentToday } from '../here/current';
import { joinRecords } from '../joins/joins';
import { deleteKart, renameKart } from '../karts/karts';
import { saveParts } from '../parts/parts';
import { saveRules } from '../parts/rules';
import { setPreferences, setTeamChoices } from '../preferences/preferences';
import { setKnownGood, setReference } from '../proofs/proofs';
import { deleteRun, updateRun } from '../runs/runs';
import { addNote, editNote } from '../setups/notes';
import { loadSetup } from '../setups/queries';
import { createSetup, deleteSetup, updateSetup } from '../setups/setups';
import { useStore } from '../store';
import { lastNotice } from '../testing/device';
import { answersIn, backUp, dump, merge, storedFacts, twoPhones } from '../testing/phones';
import { accept, drive, entrant, fit, provenKart, SAID, TUNE } from '../testing/season';
import { deleteTrack, updateTrack } from '../tracks/tracks';
import { previewRestore, restoreBackup } from './restore';

const store = () => useStore.getState();
const KART = 'Senior 21';
const runsOf = (name) => entrant(name).facts.runs.map(({ mainJet }) => mainJet);

/** Both start with a kart that was right on a 125 at Lonato. */
async function team() {
  const ids = {};
  const phones = await twoPhones(async () => {
    ids.setup = await provenKart(KART, { track: { name: 'Lonato' } });
    [ids.kart, ids.track] = [store().karts[0].id, store().tracks[0].id];
    ids.run = await drive(KART, 125, 'right', { trackId: ids.track });
  });
  /** One after the other, and then each merges the other's backup. */
  async function apart(onA, onB) {
    await onA();
    phones.b.take();
    await onB();
    expect(await phones.exchange()).toEqual([true, true]);
    const [ofA, ofB] = await phones.onBoth(storedFacts);
    expect(ofA).toEqual(ofB);
  }
  return { ...phones, ids, apart };
}

test('every kind of correction reaches the other phone', async () => {
  const { ids, apart, onBoth, exchange } = await team();
  await addNote(ids.setup, 'Tan');
  await provenKart('Junior 14', { mainJet: 130 });
  await exchange();
  await apart(
    async () => {
      await updateRun(ids.run, { verdict: 'lean' }, SAID);
      await editNote((await dump()).records.notes[0].fact.id, 'White');
      await renameKart(ids.kart, 'Senior 22');
      await updateTrack(ids.track, { name: 'South Garda' });
      await saveParts(
        ['126', '127'].map((value) => ({ family: 'rotax', kind: 'mainJet', value, available: false })),
      );
      await accept('Senior 22');
      await setKnownGood(store().karts[1].id, await createSetup({ ...TUNE, mainJet: 132 }), SAID);
    },
    () => {},
  );
  expect(await onBoth(() => answersIn())).toEqual([
    ['Fit 128', 'Fit 132'],
    ['Fit 128', 'Fit 132'],
  ]);
  expect([store().karts[0].name, store().tracks[0].name, (await dump()).records.notes[0].fact.text]).toEqual([
    'Senior 22',
    'South Garda',
    'White',
  ]);
});

test('a jet from one phone and a later lap time from the other both stay', async () => {
  const { ids, apart } = await team();
  await apart(
    () => updateSetup(ids.setup, { ...TUNE, mainJet: 135 }),
    () => updateSetup(ids.setup, { ...TUNE, lapTimeS: 48.2 }),
  );
  expect(await loadSetup(ids.setup)).toMatchObject({ mainJet: 135, lapTimeS: 48.2 });
});

test('one phone’s jet is never paired with the other’s air', async () => {
  const { ids, apart } = await team();
  const cold = { ...TUNE.weather, temperatureC: 2 };
  await apart(
    () => updateSetup(ids.setup, { ...TUNE, mainJet: 120 }),
    () => updateSetup(ids.setup, { ...TUNE, weather: cold }),
  );
  expect(await loadSetup(ids.setup)).toMatchObject({ mainJet: 125, weather: cold });
});

test('the law, the reference and each rule merge apart, and the units stay with the phone', async () => {
  const { ids, apart, onBoth } = await team();
  const allow = (value) => saveRules([{ carburetor: 'evo', part: 'needle', value, legal: true }]);
  await apart(
    async () =>
      (await setTeamChoices({ law: 'classic' }, SAID)) &&
      (await allow('K98')) &&
      setPreferences({ units: 'imperial' }),
    async () =>
      (await setReference(ids.setup)) && (await allow('K27')) && setPreferences({ units: 'metric' }),
  );
  expect(store()).toMatchObject({
    model: { law: 'classic', rules: { evo: { needle: ['K57', 'K27', 'K98'] } } },
    reference: { id: ids.setup },
  });
  expect(await onBoth(() => store().preferences.units)).toEqual(['imperial', 'metric']);
});

test('a fuel that one phone has corrected reaches the other’s new proof', async () => {
  const { apart } = await team();
  await apart(
    () => correctFuel(store().fuels[0].id, { ...TUNE, name: '', oilPercent: 4 }, SAID),
    () => provenKart('Blue', { mainJet: 128 }),
  );
  expect(store().paddock.karts[1].proofs).toMatchObject([{ oilPercent: 4 }]);
  expect(answersIn()).toEqual(['Leave 125', 'Leave 128']);
});

test('two different fittings leave what is in unknown, until it is fitted again', async () => {
  const { apart } = await team();
  await fit(KART, 128);
  await apart(
    () => fit(KART, 125),
    () => fit(KART, 122),
  );
  expect(answersIn()).toEqual(['Fit 125']);
  await fit(KART, 125);
  expect(answersIn()).toEqual(['Leave 125']);
});

describe('karts of one name', () => {
  const addDd2 = (mainJet) => async () =>
    (await provenKart('DD2 5', { mainJet })) && drive('DD2 5', mainJet, 'right');

  test('are offered as one, and the preview says whose answer that makes leaner', async () => {
    const { onBoth } = await team();
    const [ofA] = await onBoth(async (place) => (await addDd2([136, 138][place])()) && backUp());
    const [, onB] = await onBoth(() => previewRestore({ mode: 'merge', backup: ofA }));
    expect(onB.namesakes).toMatchObject([{ kind: 'karts', name: 'DD2 5', alike: true }]);
    expect(onB.moves).toMatchObject([{ name: 'DD2 5', from: 138, to: 136 }]);
  });

  test('stay two where the file holds both', async () => {
    const { apart } = await team();
    await apart(
      () => provenKart(KART),
      () => {},
    );
    expect(store().karts).toHaveLength(2);
  });

  test('become the same one on both phones', async () => {
    const { apart } = await team();
    await apart(addDd2(136), addDd2(138));
    expect([store().karts.length, store().engines.length, runsOf('DD2 5')]).toEqual([2, 2, [136, 138]]);
  });

  test('can be kept apart and joined later, and a run logged meanwhile on the other phone follows', async () => {
    const { a, b } = await team();
    await addDd2(136)();
    b.take();
    await addDd2(138)();
    const [backup, theirId] = [await backUp(), store().karts[1].id];
    await drive('DD2 5', 139, 'rich');
    const later = await backUp();
    a.take();
    await restoreBackup({ mode: 'merge', backup, joins: { [theirId]: false } });
    expect(store().karts).toHaveLength(3);
    await joinRecords({ kind: 'karts', keptId: store().karts[1].id, otherId: theirId }, SAID);
    await merge(later);
    expect([store().karts.length, runsOf('DD2 5')]).toEqual([2, [136, 138, 139]]);
  });
});

test('tracks of one name are joined unasked only at one altitude', async () => {
  const { apart } = await team();
  const visit = (name, altitudeM) =>
    createSetup({ ...TUNE, weather: { ...TUNE.weather, altitudeM }, track: { name } });
  await apart(
    async () => (await visit('GENK', 70)) && visit('Home', 120),
    async () => (await visit('Genk', 78)) && visit('Home', 1600),
  );
  expect(store().tracks.map(({ altitudeM }) => altitudeM)).toEqual([70, 120, 1600, 0]);
});

test('both phones keep their place and air when a merge joins the track that they are at', async () => {
  const { apart, onBoth } = await team();
  const arrive = (temperatureC) => () =>
    createSetup(
      { ...TUNE, weather: { ...TUNE.weather, temperatureC }, track: { name: 'Genk' } },
      { asTodaysAir: true },
    );
  await apart(arrive(11), arrive(12));
  const shown = ({ place, weather }) => [place.track?.name, weather?.temperatureC];
  expect(await onBoth(() => shown(currentToday()))).toEqual([
    ['Genk', 11],
    ['Genk', 12],
  ]);
});

describe('a deletion', () => {
  test('travels, and leaves no content in the backup', async () => {
    const { ids, apart } = await team();
    await updateRun(ids.run, { note: 'A secret' }, SAID);
    await apart(
      () => deleteRun(ids.run, SAID),
      () => {},
    );
    expect(runsOf(KART)).toEqual([]);
    expect(JSON.stringify(await dump())).not.toContain('A secret');
  });

  test('gives way to a run that it had not seen: the kart is back, whole', async () => {
    const { ids, apart, a, b } = await team();
    b.take();
    await drive(KART, 126, 'lean');
    a.take();
    await apart(
      () => deleteKart(ids.kart, SAID),
      () => {},
    );
    expect([runsOf(KART), store().proofs.length, answersIn()]).toEqual([[125, 126], 1, ['Fit 127']]);
  });

  test('gives way to an unseen note, and to an unseen visit to a track', async () => {
    const { ids, apart } = await team();
    await apart(
      async () => (await deleteSetup(ids.setup)) && deleteTrack(ids.track),
      async () => (await addNote(ids.setup, 'Keep')) && drive(KART, 125, 'right', { trackId: ids.track }),
    );
    expect([(await loadSetup(ids.setup)).name, store().tracks.length]).toEqual([KART, 1]);
  });

  test('that both phones made is undone on both by one', async () => {
    const { ids, apart } = await team();
    await apart(
      () => deleteRun(ids.run, SAID),
      () => deleteRun(ids.run, SAID),
    );
    await apart(useRecentActions.getState().actions[0].undo, () => {});
    expect(runsOf(KART)).toEqual([125]);
  });

  test('that has travelled can still be undone', async () => {
    const { ids, apart } = await team();
    await apart(
      () => deleteKart(ids.kart, SAID),
      () => {},
    );
    expect(store().karts).toEqual([]);
    await apart(useRecentActions.getState().actions[0].undo, () => {});
    expect([runsOf(KART), answersIn()]).toEqual([[125], ['Leave 125']]);
  });
});

test('the way back from a file merged twice leads to before the first, and erases nothing on the other phone', async () => {
  const { a, b } = await team();
  const before = await storedFacts();
  b.take();
  await drive(KART, 128, 'rich');
  const ofB = await backUp();
  a.take();
  await merge(ofB);
  await merge(ofB);
  await restoreBackup({ mode: 'back' });
  expect(await storedFacts()).toEqual(before);
  const ofA = await backUp();
  b.take();
  await merge(ofA);
  expect(runsOf(KART)).toEqual([125, 128]);
});

test('undoing a merge is refused once a run has been logged on a kart that it brought', async () => {
  const { onBoth } = await team();
  const [, ofB] = await onBoth(async (place) => place === 1 && (await provenKart('Blue')) && backUp());
  await merge(ofB);
  const { undo: undoMerge } = lastNotice();
  await drive('Blue', 125, 'lean');
  const { undo: undoRun } = lastNotice();
  expect([await undoMerge(), lastNotice().message]).toEqual([false, { code: 'cannotUndo' }]);
  expect([await undoRun(), await undoMerge(), store().karts.length]).toEqual([true, true, 1]);
});

test.each(['a', 'b'])(
  'an edit on phone %s outranks an earlier one made while a clock ran a year fast',
  async (editor) => {
    const phones = await team();
    phones.a.skewMs = 365 * 86_400_000;
    await updateSetup(phones.ids.setup, { ...TUNE, mainJet: 122 });
    const fast = await backUp();
    phones.a.skewMs = 0;
    phones[editor].take();
    await merge(fast);
    await updateSetup(phones.ids.setup, { ...TUNE, mainJet: 130 });
    await merge(fast);
    expect((await loadSetup(phones.ids.setup)).mainJet).toBe(130);
  },
);
