import { confirmedOrigin } from '../core/recommend/source';
import { listRuns } from '../db/karts';
import { restoreBackup } from './backup';
import { createKart } from './karts';
import { useNotices } from './notices';
import { loadSetup } from './queries';
import { logRun } from './runs';
import { services } from './services';
import { createSetup, updateSetup } from './setups';
import { useStore } from './store';
import { dump } from './testing/actions';
import { startDevice } from './testing/device';
import { TUNE } from './testing/season';

const kart = () => useStore.getState().karts[0];
const TYPO = { ...TUNE, oilPercent: 4 };
const RIGHT = { ...TUNE, oilPercent: 2 };

const run = () =>
  logRun({ kartId: kart().id, trackId: null, tune: TYPO, verdict: 'lean', wet: false }, { text: 'Logged' });
const oilOfRuns = async () => (await listRuns(services().db, kart().id)).map(({ tune }) => tune.oilPercent);
const saveKnownGood = () => createSetup({ ...TYPO, kartId: kart().id }, { asKnownGood: true });

beforeEach(async () => {
  await startDevice();
  await createKart('Blue', TUNE, null);
});

test('a corrected fuel reaches the kart, and its runs and setups since, but none before', async () => {
  await run();
  const earlier = await createSetup({ ...TYPO, kartId: kart().id });
  const knownGood = await saveKnownGood();
  await run();
  const origin = { ...confirmedOrigin({ ...TYPO, name: '' }, 'venturi'), kind: 'knownGood' };
  const advised = await createSetup({ ...TYPO, kartId: kart().id, origin, source: 'recommended' });

  await updateSetup(knownGood, RIGHT);
  expect(kart().fitted.tune.oilPercent).toBe(2);
  expect(await oilOfRuns()).toEqual([2, 4]);
  expect(await loadSetup(advised)).toMatchObject({ oilPercent: 2, origin: { tune: { oilPercent: 2 } } });
  expect(await loadSetup(earlier)).toMatchObject({ oilPercent: 4 });
});

test('it reaches them on another phone too, by a merge', async () => {
  const knownGood = await saveKnownGood();
  await run();
  const before = await dump();
  await updateSetup(knownGood, RIGHT);
  const after = await dump();

  await restoreBackup(before, 'replace');
  await restoreBackup(after, 'merge');
  expect(kart().fitted.tune.oilPercent).toBe(2);
  expect(await oilOfRuns()).toEqual([2]);
});

test('an earlier Undo is withdrawn when a known-good setup is saved', async () => {
  await run();
  expect(useNotices.getState().notice.undo).toBeDefined();
  await saveKnownGood();
  expect(useNotices.getState().notice).toBeNull();
});
