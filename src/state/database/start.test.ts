import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { finish } from '../../core/steps';
import { readBackup } from '../../db/backup/read';
import { FIXTURES, fixture } from '../../db/fixtures/fixtures';
import { services } from '../services';
import { addNote } from '../setups/notes';
import { useStore } from '../store';
import { inFolder, startDevice } from '../testing/device';
import { backUp, replace } from '../testing/phones';
import { entrant, fillSeason } from '../testing/season';
import { startInNewFile } from './start';
import { useDatabaseStatus } from './status';

const fixtures = (start) => readdirSync(FIXTURES).filter((name) => name.startsWith(start));
const state = () => useDatabaseStatus.getState().state;

async function expectTheSeason() {
  const { records, settings } = await backUp();
  const all = (kind) => records[kind].map(({ fact }) => fact);
  expect(all('setups').map(({ name, mainJet }) => `${name} ${mainJet}`)).toEqual([
    'Heat 1 128',
    'Final 128',
    'Été 125',
  ]);
  const { reference } = useStore.getState();
  expect(reference).toMatchObject({ name: 'Heat 1', id: entrant('Número 7').facts.proofs.at(-1).setupId });
  expect(all('notes')).toMatchObject([{ text: 'Plug tan 🏁' }]);
  expect(all('changes').map(({ field }) => field)).toEqual(['mainJet', 'clip']);
  expect(all('runs')).toMatchObject([{ lapTimeS: 54.321, verdict: 'rich' }]);
  expect(all('parts')).toMatchObject([{ value: '130' }, {}]);
  expect(settings.preferences.units).toBe('imperial');
}

test.each(fixtures('database-'))('%s opens, and makes a backup that restores', (name) =>
  inFolder(async (folder) => {
    copyFileSync(join(FIXTURES, name), join(folder, 'carb-tuner.db'));
    await startDevice(folder, 'later');
    expect(await replace(await backUp())).toBe(true);
    await expectTheSeason();
  }),
);

test.each(fixtures('backup-'))('%s restores', async (name) => {
  await startDevice();
  await replace(finish(readBackup(fixture(name))).backup);
  await expectTheSeason();
});

test('a database from a newer release is refused untouched', () =>
  inFolder(async (folder) => {
    const device = await startDevice(folder);
    await fillSeason();
    await services().db.run('PRAGMA user_version = 99');
    const bytes = readFileSync(join(folder, 'carb-tuner.db'));
    await device.restart();
    expect(state()).toBe('newer');
    expect(readFileSync(join(folder, 'carb-tuner.db')).equals(bytes)).toBe(true);
  }));

test.each([
  ['an overwritten header', (bytes) => bytes.fill(7, 0, 100)],
  ['a lost second half', (bytes) => bytes.subarray(0, bytes.length / 2)],
  ['zeroed pages', (bytes) => bytes.fill(0, 4096)],
  [
    'a garbled record',
    (bytes) => Buffer.from(bytes.toString('latin1').replaceAll('"units":', '"units"?'), 'latin1'),
  ],
])('a database with %s is kept, and a restore carries on beside it', (_, damage) =>
  inFolder(async (folder) => {
    const file = join(folder, 'carb-tuner.db');
    const device = await startDevice(folder);
    await fillSeason();
    const backup = await backUp();
    await services().db.close();
    const damaged = damage(readFileSync(file));
    writeFileSync(file, damaged);
    await device.restart();
    expect(state()).toBe('damaged');

    // A restore that fails must not leave an empty database in the damaged one's place.
    device.intercept = (statement) => {
      if (statement.startsWith('INSERT INTO runs')) throw new Error('disk I/O error');
    };
    expect(await replace(backup)).toBe(false);
    device.intercept = () => {};
    await device.restart();
    expect(state()).toBe('damaged');

    expect(await replace(backup)).toBe(true);
    await device.restart();
    await expectTheSeason();
    expect(readFileSync(file).equals(damaged)).toBe(true);
  }),
);

test('damage that start-up does not reach stops the app when it is met', () =>
  inFolder(async (folder) => {
    const file = join(folder, 'carb-tuner.db');
    const device = await startDevice(folder);
    const { reference } = await fillSeason();
    const [{ rootpage }] = await services().db.run("SELECT rootpage FROM sqlite_schema WHERE name = 'notes'");
    await services().db.close();
    writeFileSync(file, readFileSync(file).fill(0xff, (rootpage - 1) * 4096, rootpage * 4096));
    await device.restart();
    expect(state()).toBe('ready');

    expect(await addNote(reference, 'More')).toBe(false);
    expect(state()).toBe('damaged');
    await startInNewFile();
    expect([state(), (await backUp()).records.setups]).toEqual(['ready', []]);
  }));
