import { CATALOGUE } from '../../catalog/parts';
import { availableMainJets } from '../../core/parts/choices';
import { write } from '../actions/write';
import { makeTodaysAir } from '../here/here';
import { deleteKart } from '../karts/karts';
import { useStore } from '../store';
import { lastNotice, startDevice } from '../testing/device';
import { AIR, drive, entrant, provenKart, SAID, TUNE } from '../testing/season';
import { keepOnlyParts, saveParts } from './parts';
import { resetRules, saveRules } from './rules';

const jet = (value, more = {}) => ({
  family: 'rotax',
  kind: 'mainJet',
  value: String(value),
  available: true,
  ...more,
});
const needleRule = (value, legal) => ({ carburetor: 'evo', part: 'needle', value, legal });
const model = () => useStore.getState().model;

beforeEach(() => startDevice());

test('undoing None keeps the jets that were picked after it', async () => {
  const all = CATALOGUE.mainJet.map((size) => jet(size));
  await keepOnlyParts(all, (size) => size === '150');
  await keepOnlyParts(all, () => false);
  const { undo } = lastNotice();
  const picked = Array.from({ length: 12 }, (_, step) => 120 + step);
  for (const size of picked) await saveParts([jet(size)]);
  await undo();
  expect(availableMainJets(TUNE, model())).toEqual([...picked, 150]);
});

test('undoing a reset of the rules keeps what was added after it', async () => {
  await saveRules([needleRule('K98', true)]);
  await resetRules();
  const { undo } = lastNotice();
  await saveRules([needleRule('K27', true)]);
  expect(model().rules.evo.needle).toEqual(['K57', 'K27']);
  await undo();
  expect(model().rules.evo.needle).toEqual(['K57', 'K27', 'K98']);
});

test('a size that is struck out and put back has its count again', async () => {
  await saveParts([jet(128, { count: 2 })]);
  await saveParts([jet(128, { available: false })]);
  expect([...model().jetCounts.rotax]).toEqual([]);
  await saveParts([jet(128)]);
  expect([...model().jetCounts.rotax]).toEqual([[128, 2]]);
});

test('a smaller jet that comes free for a kart is said like any leaner answer', async () => {
  await startDevice();
  await write((edit) => makeTodaysAir(edit, AIR, null));
  await saveParts([{ family: 'rotax', kind: 'mainJet', value: '126', available: true, count: 1 }]);
  for (const name of ['A', 'B']) {
    await provenKart(name);
    await drive(name, 125, 'lean');
  }
  await deleteKart(entrant('A').facts.kart.id, SAID);
  expect(lastNotice().leaner).toMatchObject([{ name: 'B', from: 127, to: 126 }]);
});
