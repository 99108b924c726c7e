import { defineConfig } from '@playwright/test';
import { chromiumPath } from './e2e/driver/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: ['journeys/*.ts', 'browser/**/*.spec.ts'],
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 360_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath },
  },
});
