import { defineConfig } from '@playwright/test';
import { chromiumPath } from './e2e/driver/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: ['journeys/*.ts', 'browser/**/*.spec.ts'],
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath },
  },
});
