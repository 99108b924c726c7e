import { expect } from '@playwright/test';
import { scriptBytes } from '../../bench/browser/script';
import { axeFaults } from '../driver/axeFaults';
import { test } from '../driver/browserTest';

const SCRIPT_BUDGET_BYTES = 250_000;

test('the script fetched before the first screen fits its budget', async ({ page }) => {
  await page.goto('/');
  await page.getByText('No setups yet').waitFor();
  const bytes = await scriptBytes(page);
  expect(bytes).toBeGreaterThan(50_000);
  expect(bytes).toBeLessThanOrEqual(SCRIPT_BUDGET_BYTES);
});

test('something is painted before any script has arrived', async ({ page }) => {
  await page.route('**/*.js', () => {});
  await page.goto('/', { waitUntil: 'commit' });
  await expect(page.getByRole('heading', { name: 'Carb Tuner' })).toBeVisible();
});

test('a second tab waits, and takes over with the data when the first closes', async ({
  app,
  page,
  context,
}) => {
  await app.tap('open-preferences');
  await app.tap('units-imperial');
  await app.selected('units-imperial');

  const second = await context.newPage();
  await second.goto('/#/preferences');
  await expect(second.getByText('open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByTestId('units-imperial')).toBeChecked();
});

test('a browser with no storage is told so', async ({ page }) => {
  // As on a plain http address, where the browser withholds locks and files.
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'locks'));
  await page.goto('/');
  await expect(page.getByText('Storage is not available')).toBeVisible();
  expect(await axeFaults(page)).toEqual([]);
});

test('the page follows the theme, at once and after a restart', async ({ app, page }) => {
  const themeColour = page.locator('meta[name=theme-color]').first();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(themeColour).toHaveAttribute('content', '#171A1F');
  await app.tap('open-preferences');
  await app.tap('theme-light');
  await expect(themeColour).toHaveAttribute('content', '#FFFFFF');
  await app.restart();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en-GB');
});

test('every font loads and has figures of one width', async ({ app, page }) => {
  await app.sees('No setups yet');
  for (const family of ['Barlow-Medium', 'Barlow-Bold', 'BarlowCondensed-Bold']) {
    const widths = await page.evaluate(async (fontFamily) => {
      const faces = await document.fonts.load(`100px ${fontFamily}`);
      const width = (text: string, fontVariantNumeric: string) => {
        const span = document.body.appendChild(document.createElement('span'));
        Object.assign(span.style, { fontFamily, fontSize: '100px', fontVariantNumeric });
        span.append(text);
        return span.offsetWidth;
      };
      return {
        faces: faces.length,
        ones: width('111', 'tabular-nums'),
        noughts: width('000', 'tabular-nums'),
      };
    }, family);
    expect(widths.faces).toBeGreaterThan(0);
    expect(widths.ones).toBe(widths.noughts);
  }
});

test('the page may not call another origin', async ({ app, page, problems }) => {
  await app.sees('No setups yet');
  // The test's own server under its other name.
  const other = page.url().replace('127.0.0.1', 'localhost');
  const outcome = await page.evaluate(
    (url) => fetch(url, { mode: 'no-cors' }).then(() => 'sent', String),
    other,
  );
  expect(outcome).toContain('Failed to fetch');
  await expect.poll(() => problems.join()).toContain('Content Security Policy');
  await app.sees('No setups yet');
  problems.length = 0;
});
