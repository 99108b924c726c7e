import { expect } from '@playwright/test';
import { test } from '../../driver/browserTest';
import { thumb } from '../../driver/thumb';
import { receiveWeekend } from '../../steps/weekend';

test('twenty figures for five karts take two taps, and none between numbers', async ({ app, page }) => {
  await receiveWeekend(app);
  await app.tap('weekend-row');
  const { tap, count } = await thumb(page);
  await tap('outing-figures');
  await expect(page.getByTestId('lapTimeS').first()).toBeFocused();
  for (const first of [50, 110, 13_000, 600]) {
    for (let kart = 0; kart < 5; kart++) {
      // Only the laps hold a number to type over.
      await page.keyboard.type(String(first + kart));
      await page.keyboard.press('Enter');
    }
  }
  await tap('confirm');
  await app.sees(/50\.00.*51\.00.*52\.00.*53\.00.*54\.00/, { id: 'grid-outing', nth: 7 });
  expect(await count()).toBe(2);
  await app.tap({ id: 'grid-run', having: '53.00' });
  for (const [id, value] of Object.entries({ maxSpeedKmh: '113', peakRpm: '13003', exhaustTempC: '603' }))
    await app.hasValue(id, value);
});

test('five karts and eight outings are in view at once, and print on one sheet', async ({ app, page }) => {
  await receiveWeekend(app);
  await app.tap('dismiss-notice');
  await app.tap('weekend-row');
  await app.count('grid-run', 40);
  await expect(page.getByTestId('grid-run').last()).toBeInViewport({ ratio: 0.99 });
  await app.tap('share-weekend');
  await app.tap('print-weekend');
  const sheet = await page.context().newPage();
  await sheet.setContent((await app.savedFile()).text);
  await expect(sheet.getByRole('img', { name: 'Main jet' }).locator('polyline')).toHaveCount(5);
  await expect(sheet.getByRole('img', { name: /air density/ }).locator('polyline')).toHaveCount(1);
  for (const format of ['A4', 'Letter'])
    expect((await sheet.pdf({ format })).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});
