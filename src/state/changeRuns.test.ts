import { insertRecords } from '../db/records';
import { KARTS } from '../db/tables';
import { restoreBackup } from './backup';
import { confirmImport } from './logbookImport';
import { useNotices } from './notices';
import { useStore } from './store';
import { dump } from './testing/actions';
import { startDevice, storedRecords } from './testing/device';
import { KART, RUN, TUNE } from './testing/season';
import { write } from './write';

// The baseline is a 130 at 1.225 kg/m³, and these runs were at 1.188.
const richnessOn = (mainJet) => (mainJet / 130) ** 2 * Math.sqrt(1.225 / 1.188);

const TARGET = { ...KART.target, richness: richnessOn(125) };

const rightRunsOn = (mainJet) =>
  ['a', 'b', 'c'].map((id) => ({ ...RUN, id, verdict: 'right', tune: { ...TUNE, mainJet } }));

const targets = () => useStore.getState().karts.map(({ target }) => target);
const notice = () => useNotices.getState().notice;

beforeEach(async () => {
  await startDevice();
  const karts = [KART, { ...KART, id: 'spare', name: 'Spare' }].map((kart) => ({ ...kart, target: TARGET }));
  await write((sql) => insertRecords(sql, KARTS, karts));
});

describe.each([
  ['a merged backup', async (runs) => restoreBackup({ ...(await dump()), runs }, 'merge')],
  [
    'an imported logbook',
    (runs) =>
      confirmImport({ tracks: [], karts: [], setups: [], notes: [], runs }, { text: 'done' }, async () => {}),
  ],
])('the runs of %s', (_, bring) => {
  test('raise their kart’s target if they were right on a larger jet, which can be undone', async () => {
    await bring(rightRunsOn(130));
    const [raised, spare] = targets();
    expect(Math.abs(raised.richness / richnessOn(130) - 1)).toBeLessThan(0.02);
    expect(spare).toEqual(TARGET);
    expect(notice().message.also).toBe('targetRaised');
    await notice().undo();
    expect(targets()).toEqual([TARGET, TARGET]);
    expect((await storedRecords()).runs).toEqual([]);
  });

  test('lower no target', async () => {
    await bring(rightRunsOn(120));
    expect(targets()).toEqual([TARGET, TARGET]);
    expect(notice().message.also).toBeUndefined();
  });
});

test('a backup that replaces everything keeps its own targets', async () => {
  await restoreBackup({ ...(await dump()), runs: rightRunsOn(130) }, 'replace');
  expect(targets()).toEqual([TARGET, TARGET]);
});
