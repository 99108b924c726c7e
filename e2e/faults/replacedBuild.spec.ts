import { cpSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { appOn } from '../driver/app';
import { axeFaults } from '../driver/axeFaults';
import { openBrowser } from '../driver/browserDevice';
import { test } from '../driver/browserTest';
import { BUILT_APP, serve } from '../driver/serve';

test.use({ serviceWorkers: 'block' });

const PARTS = [
  { part: 'a screen', script: 'HelpTopicScreen', button: 'open-help' },
  { part: 'a language', script: 'de', button: 'language-de' },
];

/** Hosts the app, and replaces the build just as this script is asked for. Every script gets a new address. */
async function replacedAt(script, page, info) {
  const hosted = (name = '') => info.outputPath('site', name);
  cpSync(BUILT_APP, hosted(), { recursive: true });
  await page.route(
    `**/assets/${script}-*.js`,
    (route) => {
      renameSync(hosted('assets'), hosted('next'));
      writeFileSync(
        hosted('index.html'),
        readFileSync(hosted('index.html'), 'utf8').replaceAll('/assets/', '/next/'),
      );
      return route.continue();
    },
    { times: 1 },
  );
  return serve(hosted());
}

test('a page whose first script went with the old build starts the new one', async ({
  page,
  problems,
}, info) => {
  const host = await replacedAt('index', page, info);
  await page.goto(host.url, { waitUntil: 'commit' });
  await expect(page.getByText('No setups yet')).toBeVisible();
  expect(await page.evaluate(() => document.querySelector('script[src]').src)).toContain('/next/');
  await page.close();
  host.close();
  expect(problems.splice(0).filter((problem) => !/404/.test(problem))).toEqual([]);
});

test('a script that stays missing is asked for only twice', async ({ page, site, problems }) => {
  let asked = 0;
  await page.route('**/assets/index-*.js', (route) => {
    asked++;
    return route.fulfill({ status: 404 });
  });
  await page.goto(site, { waitUntil: 'commit' });
  await expect.poll(() => asked).toBeGreaterThan(1);
  await page.waitForTimeout(1000);
  expect(asked).toBe(2);
  expect(problems.splice(0).filter((problem) => !/404/.test(problem))).toEqual([]);
});

for (const { part, script, button } of PARTS) {
  test(`${part} whose script went with the old build offers to reload`, async ({ page, problems }, info) => {
    const host = await replacedAt(script, page, info);
    const app = appOn(await openBrowser(page, host.url));
    await app.tap('open-preferences');
    await app.tap('units-imperial');
    await app.selected('units-imperial');
    await app.tap(button);
    await app.sees('a new version', 'missing-script');
    await app.count('reload', 1);
    expect(await axeFaults(page)).toEqual([]);

    await Promise.all([page.waitForEvent('load'), app.tap('reload')]);
    await app.selected('units-imperial');
    await app.count('missing-script', 0);
    expect(await page.evaluate(() => document.querySelector('script[src]').src)).toContain('/next/');
    await page.close();
    host.close();
    expect(problems.splice(0).filter((problem) => !/404|dynamically imported/.test(problem))).toEqual([]);
  });
}

test('a backup whose script is gone does not blame the storage', async ({ page, site, problems }) => {
  await page.route('**/backup-*.js', (route) => route.fulfill({ status: 404 }));
  await page.route('**/PartsScreen-*.js', (route) =>
    route.fulfill({
      contentType: 'text/javascript',
      body: 'export function PartsScreen() { throw Error("Bang"); }',
    }),
  );
  const app = appOn(await openBrowser(page, site));
  await app.openLink('parts');
  await app.tap('export-backup');
  await app.count('reload', 1);
  await app.count('notice', 0);
  await page.close();
  expect(problems.splice(0).filter((problem) => !/404|Bang/.test(problem))).toEqual([]);
});
