import { expect } from '@playwright/test';
import { afterFocus } from '../driver/browserDevice';
import { test } from '../driver/browserTest';
import { addKart, answers, boardInMildAir, KARTS } from '../steps/karts';

/** Counts real presses, and types only into the field that has the focus, as a phone's keypad does. */
async function thumb(page) {
  await page.evaluate(() => {
    globalThis.taps = 0;
    addEventListener('pointerdown', () => globalThis.taps++, true);
  });
  const tap = (id) => page.locator('.layer').getByTestId(id).click();
  async function fill(fields) {
    for (const [id, digits] of Object.entries(fields)) {
      if (!(await page.getByTestId(id).evaluate((field) => field === document.activeElement))) await tap(id);
      await afterFocus(page);
      await page.keyboard.type(digits);
    }
  }
  return { tap, fill, count: () => page.evaluate(() => globalThis.taps) };
}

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

test('a fresh install gives its first jet within six taps', async ({ app, page }) => {
  const { tap, fill, count } = await thumb(page);
  await tap('quick-jet');
  await tap('engineId-rotax-junior');
  await fill({ ...COLD_AIR, altitudeM: '0' });
  await app.sees('132', 'recommended-main-jet');
  expect(await count()).toBe(6);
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
