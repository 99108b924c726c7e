import { recommend } from '../../core/answer/answer';
import { engineRequest } from '../../core/recommend/standing';
import { currentModel } from '../answers/model';
import { createKart, recordFitted } from '../karts/karts';
import { loadSetup } from '../setups/queries';
import { createSetup, deleteSetup, setReference, updateSetup } from '../setups/setups';
import { useStore } from '../store';
import { dump } from '../testing/actions';
import { startDevice } from '../testing/device';
import { TUNE } from '../testing/season';
import { restoreBackup } from './backup';

const store = () => useStore.getState();

/** Two phones start from one setup with a 125, act on it in this order, and `merger` takes the other's backup. */
async function merged(first, second, merger: 'first' | 'second', onBoth?) {
  await startDevice();
  const id = await createSetup(TUNE);
  await onBoth?.(id);
  const shared = await dump();
  const backups = [];
  for (const act of [first, second]) {
    await restoreBackup(shared, 'replace');
    await act(id);
    backups.push(await dump());
  }
  const [ours, theirs] = merger === 'first' ? backups : backups.reverse();
  await restoreBackup(ours, 'replace');
  await restoreBackup(theirs, 'merge');
  return loadSetup(id);
}

function advice() {
  const { reference, karts, knownGood } = store();
  const known = { reference, kart: karts[0], knownGood: knownGood[0], runs: [] };
  return recommend(engineRequest(TUNE, known, currentModel()), currentModel()).advice;
}

const nameKnownGood = (id) => createKart('Blue', TUNE, id);
const lean = (id) => updateSetup(id, { ...TUNE, mainJet: 118 });
const correctOil = (id) => updateSetup(id, { ...TUNE, oilPercent: 4 });

// 1 − (118 / 125)².
const DANGER = { band: 'high', level: 'danger', leanPct: expect.closeTo(10.9, 1) };

describe.each(['first', 'second'])('merged on the %s phone', (merger) => {
  test('a setup that is known-good on one and leaned on the other is its kart’s, and warned of', async () => {
    const setup = await merged(nameKnownGood, lean, merger);
    expect(setup).toMatchObject({ mainJet: 118, kartId: store().karts[0].id });
    expect(advice().warnings[0]).toMatchObject(DANGER);
  });

  test('it is warned of although the other phone has confirmed the leaner jet', async () => {
    await merged(nameKnownGood, async (id) => (await lean(id)) && setReference(id), merger);
    expect(advice().warnings[0]).toMatchObject(DANGER);
  });

  test('a fuel that one has corrected reaches the other’s new kart', async () => {
    await merged(nameKnownGood, correctOil, merger);
    expect(advice().tune).toMatchObject({ mainJet: 125, oilPercent: 4 });
  });

  test('it reaches the other’s later fitting too', async () => {
    const refit = () => recordFitted([{ kartId: store().karts[0].id, tune: TUNE }], { text: 'Fitted' });
    await merged(correctOil, refit, merger, nameKnownGood);
    expect(advice().tune).toMatchObject({ mainJet: 125, oilPercent: 4 });
  });

  test('a deleted known-good setup comes back as its kart’s', async () => {
    const setup = await merged(deleteSetup, () => {}, merger, nameKnownGood);
    expect(store().karts).toMatchObject([{ knownGoodSetupId: setup.id }]);
  });

  test('one that has moved to another engine is known-good no longer', async () => {
    await merged(nameKnownGood, (id) => updateSetup(id, { ...TUNE, presetId: 'rotax-junior' }), merger);
    expect(store().karts).toMatchObject([{ knownGoodSetupId: null, fitted: { tune: { mainJet: 125 } } }]);
  });
});

test('another phone’s edit to the reference is warned of', async () => {
  expect(await merged(setReference, lean, 'first')).toMatchObject({ mainJet: 118, isReference: true });
  expect(advice().warnings[0]).toMatchObject(DANGER);
});
