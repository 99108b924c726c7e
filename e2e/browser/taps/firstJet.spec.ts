import { expect } from '@playwright/test';
import { test } from '../../driver/browserTest';
import { thumb } from '../../driver/thumb';

test('a fresh install gives its first jet in four taps and two numbers', async ({ app, page }) => {
  const { tap, fill, count } = await thumb(page);
  await tap('quick-jet');
  await tap('engineId-rotax-junior');
  await fill({ temperatureC: '0', altitudeM: '0' });
  // The baseline, 130 × (1.291 / 1.225)^¼ = 131.7.
  await app.sees('132', 'recommended-main-jet');
  await expect(page.getByTestId('recommended-main-jet')).toBeInViewport();
  expect(await count()).toBe(4);
});
