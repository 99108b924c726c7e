import { expect } from '@playwright/test';
import { appOn } from '../driver/app';
import { openBrowser } from '../driver/browserDevice';
import { pickLogbook } from '../steps/data';
import { createSetup, rowOf } from '../steps/setups';
import { test } from './diskTest';

for (const bytes of [100, 500_000, 1_500_000]) {
  test(`a first visit with room for ${bytes} bytes starts once there is more`, async ({
    page,
    site,
    limitStorage,
  }) => {
    await limitStorage(bytes);
    const app = appOn(await openBrowser(page, site));
    await app.sees('out of storage', 'no-storage');
    await limitStorage();
    await Promise.all([page.waitForEvent('load'), app.tap('retry')]);
    await createSetup(app, 'Genk');
    await app.restart();
    await app.count(rowOf('Genk'), 1);
  });
}

test.describe('on a full disk the app starts with its data', () => {
  test.beforeEach(async ({ app, page, limitStorage }) => {
    await createSetup(app, 'Genk');
    // An open file has room set aside for it.
    await page.goto('about:blank');
    await limitStorage(1);
    await app.restart();
    await app.count(rowOf('Genk'), 1);
  });

  test('a save names the cause, and works once there is room', async ({ app, limitStorage }) => {
    await app.tap('open-preferences');
    await app.tap('units-imperial');
    await app.sees('out of storage', 'notice');
    await app.selected('units-metric');
    await limitStorage();
    await app.tap('dismiss-notice');
    await app.tap('units-imperial');
    await app.selected('units-imperial');
  });

  test('a deletion names the cause, and deletes nothing', async ({ app }) => {
    await app.longPress(rowOf('Genk'));
    await app.tap({ text: 'Delete' });
    await app.sees('out of storage', 'notice');
    await app.restart();
    await app.count(rowOf('Genk'), 1);
  });

  test('an import names the cause, and adds nothing', async ({ app }) => {
    await app.tap('open-preferences');
    await pickLogbook(
      app,
      'Date,Name,Engine,Main jet,Temp (°C),Humidity,Local pressure (hPa),Altitude (m)\n2026-05-23,Final,Senior Evo,128,12,70,1004,80\n',
    );
    await app.tap('confirm');
    await app.sees('out of storage', 'notice');
    await app.restart();
    await app.count('setup-row', 1);
  });

  test('a backup is made, and reported as made', async ({ app }) => {
    await app.tap('open-preferences');
    await app.tap('export-backup');
    expect((await app.savedFile()).text).toContain('Genk');
    await app.sees('Backup made', 'notice');
  });
});
