import { expect } from '@playwright/test';
import { PRESENTATION, REQUIRED_PARAMS } from '../../src/core/routes';
import { test } from '../driver/browserTest';
import { addProvenKart, KARTS } from '../steps/karts';
import { MILD_AIR } from '../steps/setups';
import { enterAir, logRun, openCard } from '../steps/today';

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

for (const isOpeningTab of [false, true]) {
  test.describe(`with a dialog on Today as ${isOpeningTab ? 'the opening' : 'another'} tab`, () => {
    /** The app undoes a Back that leaves a dialog open, sooner than a hand could press again. */
    const settledOn = (page, screen) =>
      expect.poll(() => page.evaluate(() => history.state?.stack.slice(1).at(-1)?.route.name)).toBe(screen);

    async function oneBackLeavesToday({ app, page }) {
      await expect(page).toHaveURL(isOpeningTab ? /#\/$/ : /#\/today$/);
      await app.selected('open-board');
      await app.back();
      if (isOpeningTab) await expect(page).toHaveURL('about:blank');
      else await app.selected('open-simulation');
    }

    test.beforeEach(async ({ app }) => {
      await addProvenKart(app, KARTS[2]);
      if (isOpeningTab) await app.restart();
      await enterAir(app, MILD_AIR);
    });

    test('Back closes it, and the next Back leaves', async ({ app, page }) => {
      await openCard(app);
      await app.back();
      await app.count('opened-card', 0);
      await oneBackLeavesToday({ app, page });
    });

    test('Back asks before typed figures are lost, however often it is pressed', async ({ app, page }) => {
      await logRun(app, 'right');
      await app.tap('open-figures');
      await app.type('lapTimeS', '58.1');
      for (const questions of [1, 0, 1]) {
        await app.back();
        await app.count('discard', questions);
        await settledOn(page, 'today');
      }
      expect(await app.value('lapTimeS')).toContain('58.1');
      await app.tap('discard');
      await app.count('figures', 0);
      await oneBackLeavesToday({ app, page });
    });

    test('Back returns to the dialog that it took the place of', async ({ app, page }) => {
      await app.tap('pick-track');
      await app.tap('add-track');
      await app.count('track-form', 1);
      await app.back();
      await app.count('track-form', 0);
      await app.count('track-picker', 1);
      await settledOn(page, 'today');
      await app.back();
      await app.count('track-picker', 0);
      await oneBackLeavesToday({ app, page });
    });

    test('a tap that closes it and opens a screen adds one step', async ({ app, page }) => {
      await openCard(app);
      await app.tap('open-jet-chart');
      await app.count('chart-today', 1);
      await app.back();
      await app.count('board-answer', 1);
      await page.goForward();
      await app.tap('close-screen');
      await oneBackLeavesToday({ app, page });
    });

    test('Back first closes a linked screen over it, or a dialog inside it', async ({ app, page }) => {
      async function backCloses(top, screen) {
        await app.count(top, 1);
        await settledOn(page, screen);
        await app.back();
        await app.count(top, 0);
      }
      await openCard(app);
      await app.tap('correct-fitted');
      await app.openLink('helpTopic?topic=metar');
      await backCloses('help-topic', 'helpTopic');
      await app.tap('drawing-clip');
      await backCloses('drawing', 'today');
      await backCloses('airScrewTurns', 'today');
      await oneBackLeavesToday({ app, page });
    });

    test('reload closes it, and adds no step', async ({ app, page }) => {
      await openCard(app);
      await page.reload();
      await oneBackLeavesToday({ app, page });
    });
  });
}
