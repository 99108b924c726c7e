import { expect } from '@playwright/test';
import { PRESENTATION, REQUIRED_PARAMS } from '../../src/core/routes';
import { test } from '../driver/browserTest';

const EMPTY_HOME = 'No setups yet';

test('Back, Forward and reload follow the screens', async ({ app, page }) => {
  await app.tap('open-preferences');
  await expect(page).toHaveURL(/#\/preferences$/);
  await app.count('new-setup', 0);

  await page.reload();
  await app.sees('Preferences');
  await page.goBack();
  await app.sees(EMPTY_HOME);
  await page.goForward();
  await app.tap('close-screen');
  await app.sees(EMPTY_HOME);
  await expect(page).toHaveURL(/#\/$/);
});

test('reload keeps the tab, only that tab is in the page, and two Backs leave from any', async ({
  app,
  page,
  site,
}) => {
  const tabs = ['open-board', 'open-simulation', 'open-logbook', 'open-garage'];
  for (const tab of tabs) {
    await page.getByTestId(tab).click();
    await page.reload();
    await app.selected(tab);
    for (const id of [...tabs, 'open-preferences']) await expect(page.getByTestId(id)).toHaveCount(1);
    await expect(page.getByTestId('new-setup')).toHaveCount(tab === 'open-simulation' ? 1 : 0);
  }
  await page.goto(`${site}#/`);
  await app.sees(EMPTY_HOME);
  await app.openLink('board');
  await expect(page).toHaveURL(/#\/today$/);
  await page.goBack();
  await app.sees(EMPTY_HOME);
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});

test('a link that leads nowhere leaves the screen and the history as they were', async ({ app, page }) => {
  await app.tap('open-preferences');
  await page.evaluate(() => location.assign('#/nowhere'));
  await expect(page).toHaveURL(/#\/preferences$/);
  await app.tap('close-screen');
  await app.sees(EMPTY_HOME);
  await expect(page).toHaveURL(/#\/$/);
});

test('closing and opening screens faster than history can move ends in the right place', async ({
  app,
  page,
}) => {
  await app.tap('open-preferences');
  await app.count('close-screen', 1);
  await page.evaluate(async () => {
    for (const id of ['close-screen', 'open-preferences', 'close-screen', 'open-help']) {
      document.querySelector<HTMLElement>(`[data-testid=${id}]`)?.click();
      // Long enough for React to draw, but never for the browser to traverse.
      await Promise.resolve();
    }
  });
  await expect(page).toHaveURL(/#\/help$/);
  await app.count('open-symptoms', 1);
  await page.goBack();
  await app.sees(EMPTY_HOME);
});

test('a sheet makes its screen inert, hands focus back, and closes on reload', async ({ app, page }) => {
  await app.tap('open-preferences');
  await expect(page.locator('.layer')).toBeFocused();
  const help = page.getByRole('button', { name: 'Help', exact: true }).first();
  await help.press('Enter');
  await expect(page.locator('.layer[inert]')).toContainText('Preferences');
  await expect(page.locator('.layer:not([inert])')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(help).toBeFocused();
  await expect(help).toHaveCSS('outline-width', '3px');

  await help.press('Enter');
  await expect(page).toHaveURL(/#\/helpTopic/);
  await page.reload();
  await expect(page).toHaveURL(/#\/preferences$/);
  await expect(page.locator('.layer')).toHaveCount(1);
});

test('no link with missing or junk parameters breaks a screen', async ({ app, page }) => {
  const keys = new Set(['setupId', 'setupIds', 'kartId', 'key', ...Object.values(REQUIRED_PARAMS).flat()]);
  const junk = (value: string) => [...keys].map((key) => `${key}=${value}`).join('&');
  for (const name of Object.keys(PRESENTATION)) {
    for (const query of ['', junk('constructor'), junk('%3Cb%3E%27,%00')]) {
      await test.step(`${name}?${query}`, async () => {
        await app.openLink('home');
        await app.sees(EMPTY_HOME);
        await app.openLink(`${name}?${query}`);
        await expect(page.locator('.layer:not([inert]) h1:not(.put-away *)')).toBeVisible();
      });
    }
  }
});
