import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { expect } from '@playwright/test';
import { LANGUAGES } from '../../src/core/records/preferences';
import { axeFaults } from '../driver/axeFaults';
import { test } from '../driver/browserTest';
import { layoutFaults } from '../driver/layoutFaults';

/** Whatever a file in the folder exports is a walk. `tour.ts` holds what they share. */
const TOURS = readdirSync('e2e/steps/tour')
  .map((file) => basename(file, '.ts'))
  .filter((area) => area !== 'tour')
  .flatMap((area) =>
    Object.entries(require(`../steps/tour/${area}`)).map(([walk, tour]) => ({ area, walk, tour })),
  );

/** `SHOTS=<folder>` also saves a picture of each screen, and of each further screenful of it. */
const SHOTS = process.env.SHOTS;

const SETTINGS = [
  { name: 'phone', width: 390, height: 844, locale: 'en-GB', colorScheme: 'light', axe: true },
  { name: 'desktop-dark', width: 1280, height: 800, locale: 'en-GB', colorScheme: 'dark', axe: true },
  // German has the longest words, so the walk is taken in it, and each stop is drawn again in the others.
  { name: 'small', width: 320, height: 640, locale: 'de', colorScheme: 'dark', everyLanguage: true },
  { name: 'double-text', width: 390, height: 844, locale: 'en-GB', colorScheme: 'light', fontPx: 32 },
];

async function speak(page, language) {
  await page.evaluate((tag) => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    dispatchEvent(new Event('languagechange'));
  }, language);
  await page.waitForFunction((tag) => document.documentElement.lang === tag, language);
}

async function saveScreenfuls(page, path) {
  const scrollOn = (share) =>
    page.evaluate((by) => {
      const top = [...document.querySelectorAll('.layer:not([inert]), [aria-modal]')].at(-1);
      const scrollers = [...top.querySelectorAll(':not(.put-away *)')].filter(
        (it) => getComputedStyle(it).overflowY === 'auto',
      );
      const moves = scrollers.map((it) => {
        const before = it.scrollTop;
        it.scrollTop = by && before + it.clientHeight * by;
        return it.scrollTop - before;
      });
      return Math.max(0, ...moves) > 30;
    }, share);
  await scrollOn(0);
  let screenful = 0;
  do await page.screenshot({ path: `${path}-${screenful++}.png` });
  while (await scrollOn(0.95));
}

for (const { name, width, height, locale, colorScheme, axe, fontPx, everyLanguage } of SETTINGS) {
  test.describe(name, () => {
    test.use({ viewport: { width, height }, locale, colorScheme });

    for (const { area, walk, tour } of TOURS) {
      test(`tour/${area}, ${walk}: nothing is split or cut off${axe ? ', and axe finds nothing' : ''}`, async ({
        app,
        page,
      }) => {
        if (fontPx) {
          const devtools = await page.context().newCDPSession(page);
          await devtools.send('Page.enable');
          await devtools.send('Page.setFontSizes', { fontSizes: { standard: fontPx } });
          await app.restart();
          await expect(page.getByTestId('new-setup').locator('[dir]')).toHaveCSS('font-size', '34px');
        }
        async function check(screen) {
          await page.evaluate(() => document.fonts.ready);
          const faults = async () => [
            ...(await page.evaluate(layoutFaults)),
            ...(axe ? await axeFaults(page) : []),
          ];
          // A graph learns its width only after its first frame.
          await expect
            .configure({ soft: true })
            .poll(faults, { message: screen, timeout: 20_000 })
            .toEqual([]);
          if (SHOTS) await saveScreenfuls(page, `${SHOTS}/${name}/${walk}/${screen}`);
        }
        await tour(app, async (screen, waitFor) => {
          await app.text(waitFor);
          await check(screen);
          if (!everyLanguage) return;
          for (const language of LANGUAGES.filter((other) => other !== locale)) {
            await speak(page, language);
            await check(`${language}/${screen}`);
          }
          await speak(page, locale);
        });
      });
    }
  });
}
