import { expect } from '@playwright/test';
import { test } from '../../driver/browserTest';
import { thumb } from '../../driver/thumb';
import { addKart, answers, boardInMildAir, KARTS } from '../../steps/karts';

const COLD_AIR = { temperatureC: '0', humidityPct: '50', pressureHpa: '1030' };

test('three karts get their answers within four taps of home', async ({ app, page }) => {
  for (const kart of KARTS) await addKart(app, kart);
  const { tap, fill, count } = await thumb(page);
  await tap('open-board');
  await fill(COLD_AIR);
  await answers(app, ['Fit 121', 'Fit 133', 'Fit 128']);
  expect(await count()).toBe(3);
});

test('four taps also do when no altitude is known yet', async ({ app, page }) => {
  await app.tap('open-board');
  await app.tap('add-kart');
  await app.tap('confirm');
  await app.count('open-kart', 1);
  await app.back();
  const { tap, fill, count } = await thumb(page);
  await tap('open-board');
  await fill({ ...COLD_AIR, altitudeM: '0' });
  // The baseline, 130 × (1.3122 / 1.225)^¼.
  await answers(app, ['Fit 132']);
  expect(await count()).toBe(4);
});

test('a double tap on a verdict logs one run', async ({ app, page }) => {
  await boardInMildAir(app);
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  const right = page.getByTestId('verdict-right');
  await right.click();
  await app.sees('run logged', 'notice');
  await right.click({ force: true });
  await page.clock.resume();
  await app.tap('open-kart');
  await app.sees('From 1 dry run', 'estimate');
});
