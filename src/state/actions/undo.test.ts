import { CATALOGUE } from '../../catalog/parts';
import { availableMainJets } from '../../core/parts/choices';
import { deleteKart, renameKart } from '../karts/karts';
import { keepOnlyParts, saveParts } from '../parts/parts';
import { resetRules, saveRules } from '../parts/rules';
import { loadSetup } from '../setups/queries';
import { deleteSetup, updateSetup } from '../setups/setups';
import { useStore } from '../store';
import { lastNotice, startDevice, undo } from '../testing/device';
import { storedFacts } from '../testing/phones';
import { fillSeason, fit, SAID, TUNE } from '../testing/season';
import { deleteTrack } from '../tracks/tracks';
import { useRecentActions } from './act';

const store = () => useStore.getState();
const recent = () => useRecentActions.getState().actions;

let season = null;
beforeEach(async () => {
  await startDevice();
  season = await fillSeason();
});

test.each([
  ['deleting a kart', (kartId) => deleteKart(kartId, SAID)],
  ['fitting a jet', () => fit('Número 7', 131)],
  ['deleting a track', () => deleteTrack(season.trackId)],
])('%s twice at once is one action, which one undo takes back', async (_, action) => {
  const [before, count, { id }] = [await storedFacts(), recent().length, store().karts[0]];
  await Promise.all([action(id), action(id)]);
  expect(recent()).toHaveLength(count + 1);
  await recent()[0].undo();
  expect(await storedFacts()).toEqual(before);
});

test('a second delete does not bury the first', async () => {
  const before = await storedFacts();
  await deleteSetup(season.reference);
  await deleteSetup(season.copy);
  const [second, first] = recent();
  expect([first.message.name, second.message.name]).toEqual(['Heat 1', 'Final']);
  await first.undo();
  expect([store().reference.name, await loadSetup(season.copy)]).toEqual(['Heat 1', null]);
  await second.undo();
  expect(await storedFacts()).toEqual(before);
});

test('an action that changes nothing leaves no entry, and the last Undo where it was', async () => {
  await deleteSetup(season.copy);
  const [entries, notice] = [recent(), lastNotice()];
  await renameKart(store().karts[0].id, 'Número 7');
  expect([recent(), lastNotice()]).toEqual([entries, notice]);
});

test('an undo leaves a later change to another field of the same record', async () => {
  const copy = await loadSetup(season.copy);
  await updateSetup(season.copy, { ...TUNE, mainJet: 140 });
  const [jetting] = recent();
  await updateSetup(season.copy, { ...TUNE, mainJet: 140, name: 'Later' });
  await jetting.undo();
  expect(await loadSetup(season.copy)).toEqual({ ...copy, name: 'Later' });
});

test('undoing None after twelve jets were picked says that it cannot, and keeps them', async () => {
  const jets = CATALOGUE.mainJet.map((value) => ({
    family: 'rotax',
    kind: 'mainJet',
    value,
    available: true,
  }));
  await keepOnlyParts(jets, () => false);
  const [none] = recent();
  for (const jet of jets.slice(20, 32)) await saveParts([jet]);
  expect(lastNotice()).toBeNull();
  expect([await none.undo(), lastNotice().message]).toEqual([false, { code: 'cannotUndo' }]);
  expect(availableMainJets(TUNE, store().model)).toHaveLength(12);
});

test('undoing a reset of the rules keeps a rule that was added since', async () => {
  await resetRules();
  const [reset] = recent();
  await saveRules([{ carburetor: 'evo', part: 'needle', value: 'K27', legal: true }]);
  await reset.undo();
  expect(store().model.rules.evo.needle).toEqual(['K57', 'K27', 'K98']);
});

test('an undo that makes an answer leaner says so', async () => {
  await saveParts(
    ['124', '125'].map((value) => ({ family: 'rotax', kind: 'mainJet', value, available: false })),
  );
  await keepOnlyParts([{ family: 'rotax', kind: 'mainJet', value: '126', available: true }], () => false);
  await undo();
  expect(lastNotice().leaner).toContainEqual(expect.objectContaining({ name: 'Blue', from: 127, to: 126 }));
});
