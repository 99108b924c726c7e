import { cpSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { appOn } from '../driver/app';
import { installed, openBrowser } from '../driver/browserDevice';
import { test } from '../driver/browserTest';
import { BUILT_APP, serve } from '../driver/serve';

const SUB_PATH = 'club/tools/jets/';

const hosted = test.extend<{ host: { folder: string; url: string; close(): void } }>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  host: async ({}, use, info) => {
    const folder = info.outputPath('site', SUB_PATH);
    cpSync(BUILT_APP, folder, { recursive: true });
    const { url, close } = await serve(info.outputPath('site'));
    await use({ folder, url: url + SUB_PATH, close });
    close();
  },
  app: async ({ page, host }, use) => use(appOn(await openBrowser(page, host.url))),
});

const assets = () => readdirSync(join(BUILT_APP, 'assets')).map((name) => `assets/${name}`);

const unreachable = (page: Page, files: string[]) =>
  page.evaluate(async (urls) => {
    const answers = await Promise.all(urls.map((url) => fetch(url, { cache: 'no-store' }).catch(() => null)));
    return urls.filter((_, index) => !answers[index]?.ok);
  }, files);

/** Replaces the hosted files with a real build in which every script has a new name. */
async function publishNextBuild(outDir: string) {
  const { build } = await import('vite');
  const fileNames = 'assets/next-[name]-[hash].js';
  await build({
    logLevel: 'error',
    build: {
      outDir,
      emptyOutDir: true,
      rolldownOptions: { output: { entryFileNames: fileNames, chunkFileNames: fileNames } },
    },
  });
}

const runsNextBuild = (page: Page) =>
  page.evaluate(() => document.querySelector('script[src]').src.includes('/next-'));

/** A browser may change workers between a page and its scripts. The page then misses those, and loads again. */
function forgiveOldScripts(problems: string[]) {
  const isOld = (problem) => problem.includes('404') && assets().some((name) => problem.includes(name));
  expect(problems.splice(0).filter((problem) => !isOld(problem))).toEqual([]);
}

hosted('Chromium finds the app installable from a sub-path', async ({ app, page, context, host }) => {
  await app.sees('No setups yet');
  const devtools = await context.newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const manifest = JSON.parse(data ?? '');
  expect(new URL(manifest.start_url, host.url).href).toBe(host.url);
  expect(
    await unreachable(
      page,
      manifest.icons.map(({ src }: { src: string }) => src),
    ),
  ).toEqual([]);

  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  // Every Playwright context is a private window.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

hosted('after one visit the whole app works with its host gone', async ({ app, page, host }) => {
  await app.setOffline(true);
  host.close();

  await app.restart('preferences');
  await app.tap('units-imperial');
  await app.selected('units-imperial');
  await page.goto(`${host.url}?from=bookmark#/preferences`);
  await app.selected('units-imperial');
  expect(await unreachable(page, assets())).toEqual([]);
});

hosted(
  'a new build waits for the next start, and keeps the data',
  async ({ app, page, context, host, problems }) => {
    await app.tap('open-preferences');
    await app.tap('units-imperial');
    await app.selected('units-imperial');
    await installed(page);
    let reloads = 0;
    page.on('load', () => reloads++);

    await publishNextBuild(host.folder);
    const second = await context.newPage();
    await second.goto(host.url);
    await expect(second.getByText('open in another tab')).toBeVisible();
    await expect
      .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
      .toBe(true);
    await second.reload();
    await expect(second.getByText('open in another tab')).toBeVisible();
    await second.close();

    expect(await unreachable(page, assets())).toEqual([]);
    expect(reloads).toBe(0);
    expect(problems).toEqual([]);

    // A browser that is slow to retire the old worker leaves the new build for the start after.
    await expect(async () => {
      await page.reload();
      await app.selected('units-imperial');
      expect(await runsNextBuild(page)).toBe(true);
    }).toPass({ timeout: 90_000 });
    forgiveOldScripts(problems);
  },
);

hosted('a hosted copy picks up a new build by being opened again', async ({ app, page, host, problems }) => {
  await installed(page);
  await publishNextBuild(host.folder);
  // One start is enough when the download is quick; a slow one finishes behind the app, for the next start.
  await expect(async () => {
    await page.reload();
    await app.sees('No setups yet');
    expect(await runsNextBuild(page)).toBe(true);
  }).toPass({ intervals: [3000], timeout: 90_000 });
  forgiveOldScripts(problems);
});
