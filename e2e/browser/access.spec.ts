import { expect } from '@playwright/test';
import { test } from '../driver/browserTest';
import { openWeatherStep } from '../steps/air';
import { openKart } from '../steps/karts';

const focusedId = (page) => page.evaluate(() => document.activeElement?.getAttribute('data-testid'));

async function tabTo(page, id) {
  await page.getByTestId(id).first().waitFor();
  for (let presses = 0; presses < 80 && (await focusedId(page)) !== id; presses++)
    await page.keyboard.press('Tab');
  expect(await focusedId(page)).toBe(id);
}

async function press(page, id, key = 'Enter') {
  await tabTo(page, id);
  await page.keyboard.press(key);
}

test('a setup is made, marked and fitted on Today by keyboard alone', async ({ app, page }) => {
  const typeAir = async (fields) => {
    for (const [id, text] of Object.entries(fields)) {
      await tabTo(page, id);
      await page.keyboard.type(text);
    }
  };
  await press(page, 'new-setup');
  await press(page, 'engineId-rotax-junior', 'Space');
  await press(page, 'next');
  await press(page, 'mainJet-down', 'Space');
  await press(page, 'next');
  await typeAir({ temperatureC: '20', humidityPct: '50', pressureHpa: '1013', altitudeM: '0' });
  await press(page, 'next');
  await app.count('trackName', 1);
  await press(page, 'next');
  await press(page, 'save-manual');
  await app.sees('129', 'setup-row');

  await press(page, 'setup-menu');
  await app.count('menu', 1);
  await page.keyboard.press('Escape');
  await app.count('menu', 0);
  expect(await focusedId(page)).toBe('setup-menu');
  await page.keyboard.press('Enter');
  await press(page, 'set-reference');
  await app.count('reference-mark', 1);
  expect(await app.label('graph')).toMatch(/Junior Max Evo: [\d.]+ closed, [\d.]+ at half throttle/);

  await press(page, 'open-board');
  await typeAir({ altitudeM: '0', temperatureC: '20', humidityPct: '50', pressureHpa: '1013' });
  await press(page, 'fitted-all');
  await app.sees(/Leave 129/i, 'board-answer');
});

/** The keyboard shrinks the window, here as on a phone. */
async function expectInViewAboveKeyboard(page, id) {
  await page.setViewportSize({ width: 390, height: 844 });
  await page.getByTestId(id).click();
  await page.setViewportSize({ width: 390, height: 844 - 336 });
  await expect(page.getByTestId(id)).toBeInViewport({ ratio: 1 });
  expect(await focusedId(page)).toBe(id);
}

test('the keyboard never hides the field in use', async ({ app, page }) => {
  await openWeatherStep(app);
  await expectInViewAboveKeyboard(page, 'altitudeM');
  await app.tap('step-carburetor');
  await expectInViewAboveKeyboard(page, 'airScrewTurns');

  await app.reinstall();
  await app.tap('load-example');
  await app.count('example', 1);
  await app.tap('open-board');
  await expectInViewAboveKeyboard(page, 'pressureHpa');
  await openKart(app);
  await app.tap('correct-fitted');
  await expectInViewAboveKeyboard(page, 'idleJet');
});

test('controls stay clear of the notch and the home bar, upright and on its side', async ({ app, page }) => {
  const devtools = await page.context().newCDPSession(page);
  for (const [viewport, insets] of [
    [
      { width: 390, height: 844 },
      { top: 47, bottom: 34, left: 0, right: 0 },
    ],
    [
      { width: 667, height: 375 },
      { top: 0, bottom: 21, left: 47, right: 47 },
    ],
  ]) {
    await page.setViewportSize(viewport);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await app.restart('garage');
    const expectClear = (id) =>
      app.eventually(async () => {
        const { x, y, width, height } = await page
          .locator('.layer, [aria-modal]')
          .getByTestId(id)
          .boundingBox();
        expect(x).toBeGreaterThanOrEqual(insets.left);
        expect(y).toBeGreaterThanOrEqual(insets.top);
        expect(x + width).toBeLessThanOrEqual(viewport.width - insets.right);
        expect(y + height).toBeLessThanOrEqual(viewport.height - insets.bottom);
      });
    for (const id of ['open-board', 'open-preferences', 'open-help', 'add-kart']) await expectClear(id);
    await app.tap('add-kart');
    for (const id of ['close-sheet', 'confirm']) await expectClear(id);
  }
});
