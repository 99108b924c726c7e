import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { axeFaults } from '../driver/axeFaults';
import { test } from '../driver/browserTest';

const SEASON = { name: 'backup.json', content: readFileSync('src/db/fixtures/backup-1.json') };

test.use({ serviceWorkers: 'block' });

/** Overwrites bytes of the first database file, if any are given, and returns the whole file. */
async function databaseFile(page: Page, site: string, edit?: { at: number; bytes: number[] }) {
  // A page of the same origin that does not open the database.
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(`${site}blank`);
  let file = '';
  // The closed page's worker lets go of its files a moment later.
  await expect(async () => {
    file = await page.evaluate(async (change) => {
      const POOL_HEADER_BYTES = 4096;
      const root = await navigator.storage.getDirectory();
      const pool = await (await root.getDirectoryHandle('.opsqlite-opfs-sahpool')).getDirectoryHandle(
        '.opaque',
      );
      for await (const handle of pool.values()) {
        if (!(await (await handle.getFile()).text()).startsWith('/carb-tuner.db\0')) continue;
        if (change) {
          const writer = await handle.createWritable({ keepExistingData: true });
          await writer.seek(POOL_HEADER_BYTES + change.at);
          await writer.write(new Uint8Array(change.bytes));
          await writer.close();
        }
        return new Uint8Array(await (await handle.getFile()).arrayBuffer()).slice(POOL_HEADER_BYTES).join();
      }
      throw new Error('No database file');
    }, edit);
  }).toPass();
  return file;
}

test('a damaged database is kept, and a restore carries on', async ({ app, page, site }) => {
  await app.count('empty-state', 1);
  const damaged = await databaseFile(page, site, { at: 0, bytes: Array(100).fill(7) });
  await app.restart();
  await app.sees('It has been kept', 'damaged');
  expect(await axeFaults(page)).toEqual([]);

  await app.setPickedFile(SEASON);
  await app.tap('restore-backup');
  await app.tap('confirm');
  await app.count('board-card', 1);
  await app.tap('open-simulation');
  await app.count('setup-row', 3);
  await app.restart('simulation');
  await app.count('setup-row', 3);
  expect((await databaseFile(page, site)) === damaged).toBe(true);
});

test('a database from a newer release is refused untouched', async ({ app, page, site }) => {
  const USER_VERSION_AT = 60;
  await app.count('empty-state', 1);
  const newer = await databaseFile(page, site, { at: USER_VERSION_AT, bytes: [0, 0, 0, 99] });
  await app.restart();
  await app.sees('Update Carb Tuner', 'newer-database');
  expect(await axeFaults(page)).toEqual([]);
  expect((await databaseFile(page, site)) === newer).toBe(true);
});

test('a screen that crashes offers a backup and a way back', async ({ app, page, problems }) => {
  await page.route('**/PartsScreen-*.js', (route) =>
    route.fulfill({
      contentType: 'text/javascript',
      body: 'export function PartsScreen() { throw Error("Bang"); }',
    }),
  );
  await app.restart('parts');
  await app.sees('Bang', 'crashed');
  expect(await axeFaults(page)).toEqual([]);
  await app.tap('export-backup');
  expect(JSON.parse((await app.savedFile()).text)).toMatchObject({ app: 'carb-tuner', setups: [] });
  await app.tap('leave');
  await app.count('empty-state', 1);
  expect(problems.splice(0).join()).toContain('Bang');
});

for (const granted of [true, false]) {
  test(`preferences says so only when persistent storage is refused (granted: ${granted})`, async ({
    app,
    page,
  }) => {
    await page.addInitScript((answer) => {
      // The blank page that a restart passes through has no storage.
      if (navigator.storage) navigator.storage.persist = async () => answer;
    }, granted);
    await app.restart('preferences');
    await app.sees('No backup made');
    await app.count('storage-not-kept', granted ? 0 : 1);
  });
}
