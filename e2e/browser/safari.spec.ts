/** Safari itself is not run. These give Chromium the ways of Safari that the app allows for. */
import { expect, type Page } from '@playwright/test';
import type { SavedFile } from '../driver/app';
import { axeFaults } from '../driver/axeFaults';
import { test } from '../driver/browserTest';
import { createSetup, rowOf } from '../steps/setups';

test.use({ serviceWorkers: 'block' });

/** From the next start. `refusal` names the error with which the share sheet ends. Returns what gets shared. */
async function becomeIphone(page: Page, ways: { standalone: boolean; refusal?: string }) {
  await page.addInitScript(({ standalone, refusal }) => {
    async function share({ files: [file] }: { files: [File] }) {
      if (!navigator.userActivation.isActive) throw new DOMException('No recent tap', 'NotAllowedError');
      Object.assign(window, { offered: { name: file.name, text: await file.text() } });
      if (refusal) throw new DOMException('Refused', refusal);
    }
    for (const [name, value] of Object.entries({
      standalone,
      maxTouchPoints: 5,
      canShare: () => true,
      share,
    })) {
      Object.defineProperty(navigator, name, { value, configurable: true });
    }
  }, ways);
  return async () =>
    (await page.waitForFunction<SavedFile>(() => Reflect.get(window, 'offered'))).jsonValue();
}

test('an iPhone is led to install first, and data entered anyway is carried over', async ({ app, page }) => {
  const offered = await becomeIphone(page, { standalone: false });
  await app.restart();
  await app.sees('before you enter anything', 'install-guide');
  await app.count('export-backup', 0);
  await app.tap('install-later');
  await createSetup(app, 'Genk');
  await app.count('install-guide', 0);

  await app.restart();
  await app.sees('take a backup along', 'install-guide');
  expect(await axeFaults(page)).toEqual([]);
  await app.tap('export-backup');
  const { name, text } = await offered();

  await becomeIphone(page, { standalone: true });
  await app.reinstall();
  await app.sees('starts empty', 'bring-data');
  await app.setPickedFile({ name, content: text });
  await app.tap({ id: 'restore-backup', within: 'bring-data' });
  await app.tap('confirm');
  await app.count('bring-data', 0);
  await app.restart();
  await app.count(rowOf('Genk'), 1);
  await app.count('bring-data', 0);
});

test('on the home screen a backup goes through the share sheet, and closing that makes none', async ({
  app,
  page,
}) => {
  const offered = await becomeIphone(page, { standalone: true, refusal: 'AbortError' });
  await app.restart('preferences');
  await app.tap('export-backup');
  expect((await offered()).name).toContain('carb-tuner-backup');
  await app.tap('units-imperial');
  await app.selected('units-imperial');
  await app.sees('No backup made', 'last-backup');
});

test('a file that the share sheet refuses is downloaded, and not called saved', async ({ app, page }) => {
  await becomeIphone(page, { standalone: false, refusal: 'NotAllowedError' });
  await app.restart('preferences');
  await app.tap('share-backup');
  expect((await app.savedFile()).name).toContain('carb-tuner-backup');
  await app.sees('Check that the file arrived', 'notice');
});

test('storage that is busy for a moment after a reload opens with its data', async ({
  app,
  context,
  problems,
}) => {
  await app.tap('open-preferences');
  await app.tap('units-imperial');
  await app.selected('units-imperial');

  const busyAtFirst = `{
    const { createSyncAccessHandle } = FileSystemFileHandle.prototype;
    let refusals = 15;
    FileSystemFileHandle.prototype.createSyncAccessHandle = async function () {
      const isOld = !this.name.includes('sync-check');
      if (isOld && refusals-- > 0) throw new DOMException('The object is in an invalid state.', 'InvalidStateError');
      return createSyncAccessHandle.call(this);
    };
  }`;
  await context.route('**/opsqlite-web.worker-*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: busyAtFirst + (await response.text()) });
  });
  await app.restart('preferences');
  await app.selected('units-imperial');
  expect(problems.splice(0).join()).toContain('invalid state');
});
