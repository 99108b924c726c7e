import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { migrate, schemaVersion } from '../../db/migrations';
import { SCHEMA_1 } from '../../db/schema1';
import { openBackup, restoreBackup } from '../backup/backup';
import { services } from '../services';
import { addNote } from '../setups/notes';
import { useStore } from '../store';
import { dump } from '../testing/actions';
import { inFolder, startDevice, storedRows } from '../testing/device';
import { fillSeason } from '../testing/season';
import { startInNewFile } from './start';
import { useDatabaseStatus } from './status';

const FIXTURES = join(__dirname, '../db/fixtures');
const fixtures = (ending) => readdirSync(FIXTURES).filter((name) => name.endsWith(ending));
const state = () => useDatabaseStatus.getState().state;

async function expectTheSeason() {
  const { setups, notes, changes, runs, karts, settings } = await dump();
  expect(setups.map(({ name, mainJet }) => `${name} ${mainJet}`)).toEqual([
    'Heat 1 128',
    'Final 128',
    'Été 125',
  ]);
  expect(useStore.getState().reference).toMatchObject({ name: 'Heat 1', id: karts[0].knownGoodSetupId });
  expect(notes).toMatchObject([{ text: 'Plug tan 🏁' }]);
  expect(changes.map(({ field }) => field)).toEqual(['mainJet', 'clip']);
  expect(runs).toMatchObject([{ lapTimeS: 54.321, verdict: 'rich' }]);
  expect(settings).toMatchObject({ preferences: { units: 'imperial' }, parts: [{ value: '130' }, {}] });
}

test.each(fixtures('.sqlite'))('%s opens, and makes a backup that restores', (name) =>
  inFolder(async (folder) => {
    copyFileSync(join(FIXTURES, name), join(folder, 'carb-tuner.db'));
    await startDevice(folder, 'later');
    expect(await restoreBackup(await dump(), 'replace')).toBe(true);
    await expectTheSeason();
  }),
);

test.each(fixtures('.json'))('%s restores', async (name) => {
  (await startDevice()).picked = readFileSync(join(FIXTURES, name));
  await restoreBackup((await openBackup()).offer.backup, 'replace');
  await expectTheSeason();
});

test('a migration that fails changes nothing, and one that works keeps the data', async () => {
  await startDevice();
  await fillSeason();
  const { db } = services();
  const before = await storedRows();
  const second = ['CREATE TABLE tyres (id TEXT)'];

  await expect(
    migrate(db, { migrations: [SCHEMA_1, second, ['DELETE FROM notes', 'oops']] }),
  ).rejects.toThrow();
  expect([await schemaVersion(db), await storedRows()]).toEqual([1, before]);

  await migrate(db, { migrations: [SCHEMA_1, second] });
  expect([await schemaVersion(db), await storedRows()]).toEqual([2, before]);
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
    const backup = await dump();
    await services().db.close();
    const damaged = damage(readFileSync(file));
    writeFileSync(file, damaged);
    await device.restart();
    expect(state()).toBe('damaged');

    // A restore that fails must not leave an empty database in the damaged one's place.
    device.intercept = (statement) => {
      if (statement.startsWith('INSERT INTO runs')) throw new Error('disk I/O error');
    };
    expect(await restoreBackup(backup, 'replace')).toBe(false);
    device.intercept = () => {};
    await device.restart();
    expect(state()).toBe('damaged');

    expect(await restoreBackup(backup, 'replace')).toBe(true);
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
    expect([state(), (await dump()).setups]).toEqual(['ready', []]);
  }));
