/** Kills Chromium while it saves, and closes one tab as another opens. No confirmed save may be lost. */
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { type BrowserContext, chromium, type Page } from '@playwright/test';
import fc from 'fast-check';
import { chromiumPath } from '../driver/chromium';
import { serve } from '../driver/serve';
import type { Probe } from './page';

declare const probe: Probe;

const { short } = parseArgs({ options: { short: { type: 'boolean' } } }).values;
const [KILLS, RACES] = short ? [3, 12] : [50, 200];

const folder = mkdtempSync(join(tmpdir(), 'carb-tuner-faults-'));
const confirmed = new Set<string>();
let failedSaves = 0;

const delays = (numRuns: number, max: number) => fc.sample(fc.noBias(fc.nat(max)), { seed: 34, numRuns });

const launch = () =>
  chromium.launchPersistentContext(join(folder, 'profile'), { executablePath: chromiumPath });

/** Resolves at the first confirmed save, and leaves the page saving. */
async function startSaving(page: Page): Promise<void> {
  page.on('console', (message) => {
    const [outcome, id] = message.text().split(' ');
    if (outcome === 'saved' && id) confirmed.add(id);
    if (outcome === 'failed') failedSaves++;
  });
  const first = page.waitForEvent('console', (message) => message.text().startsWith('saved'));
  await page.evaluate(() => void probe.saveForever());
  await first;
}

async function check(page: Page) {
  const { ids, waited, ...health } = await page.evaluate(() => probe.inspect());
  const stored = new Set(ids);
  assert.deepEqual(
    { lost: [...confirmed].filter((id) => !stored.has(id)), failedSaves, ...health },
    { lost: [], failedSaves: 0, integrity: ['ok'], orphans: 0, indexed: ids.length, newestIsReference: true },
  );
  return { waited };
}

async function openChecked(context: BrowserContext, url: string): Promise<Page> {
  const page = await context.newPage();
  await page.goto(url);
  await check(page);
  return page;
}

async function killWhileSaving(url: string, delayMs: number): Promise<void> {
  const context = await launch();
  const devtools = await context.browser()?.newBrowserCDPSession();
  await startSaving(await openChecked(context, url));
  const processes = (await devtools?.send('SystemInfo.getProcessInfo'))?.processInfo ?? [];
  assert(
    processes.some(({ type }) => type === 'renderer'),
    'No process for the tab and its worker',
  );
  await sleep(delayMs);
  const closed = context.waitForEvent('close');
  // Unlike `process.kill`, the shell's passes over one that has just ended.
  spawnSync('sh', ['-c', `kill -9 ${processes.map(({ id }) => id).join(' ')}`]);
  await closed;
}

async function raceTabs(url: string): Promise<number> {
  const context = await launch();
  let waits = 0;
  let closing = await openChecked(context, url);
  for (const delayMs of delays(RACES, 200)) {
    await startSaving(closing);
    const opening = await context.newPage();
    await Promise.all([opening.goto(url), sleep(delayMs).then(() => closing.close())]);
    if ((await check(opening)).waited) waits++;
    closing = opening;
  }
  await context.close();
  return waits;
}

async function main(): Promise<void> {
  const { build } = await import('vite');
  const outDir = join(folder, 'site');
  await build({
    configFile: resolve('vite.config.mts'),
    root: __dirname,
    logLevel: 'error',
    build: { outDir },
  });
  const { url } = await serve(outDir);

  for (const delayMs of delays(KILLS, 150)) await killWhileSaving(url, delayMs);
  const beforeRaces = confirmed.size;
  const waits = await raceTabs(url);
  console.log(`${KILLS} kills: none of ${beforeRaces} confirmed saves was lost.`);
  console.log(
    `${RACES} races, ${waits} with a wait for the lock: none of ${confirmed.size - beforeRaces} confirmed saves was lost.`,
  );
}

// Exiting also ends the server, and any browser that a failure left open.
process.on('exit', () => rmSync(folder, { recursive: true, force: true, maxRetries: 5 }));
main().then(() => process.exit());
