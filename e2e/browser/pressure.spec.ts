import { expect } from '@playwright/test';
import { test } from '../driver/browserTest';
import { openWeatherStep, typeFields } from '../steps/air';

test('a question about the pressure comes into view with its answers', async ({ app, page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openWeatherStep(app);
  await typeFields(app, { temperatureC: '25', altitudeM: '1080', humidityPct: '25', pressureHpa: '890' });
  await expect(page.getByTestId('pressureKind-local')).toBeInViewport({ ratio: 1 });
  await app.tap('pressureKind-seaLevel');
  for (const answer of ['correct-pressure-kind', 'confirm-pressure'])
    await expect(page.getByTestId(answer)).toBeInViewport({ ratio: 1 });
});
