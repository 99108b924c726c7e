import { expect } from '@playwright/test';
import fc from 'fast-check';
import { appOn } from '../driver/app';
import { openBrowser } from '../driver/browserDevice';
import { tapTwice } from '../driver/browserDoubleTap';
import { test } from '../driver/browserTest';

const SEED = Number(process.env.SEED ?? 1);
const STEPS = 10;
const AT_REST_MS = 200;
const START_MS = Date.parse('2026-06-06T09:00:00Z');

const WALKS = [
  { tab: 'open-board', hasTouch: true },
  { tab: 'open-simulation', hasTouch: false },
  { tab: 'open-logbook', hasTouch: true },
  { tab: 'open-garage', hasTouch: false },
];

const step = fc.noBias(fc.record({ pick: fc.nat(), gapMs: fc.integer({ min: 80, max: 340 }) }));

/** Runs in the page. The controls of the top screen or sheet, without a stepper's keys, which take every tap. */
function controls() {
  const top = [...document.querySelectorAll('.layer:not([inert]), [aria-modal]')].at(-1);
  const roles = ':is(button, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab])';
  return [...top.querySelectorAll(`${roles}[data-testid]:not([aria-disabled=true], .put-away *)`)]
    .map((control) => {
      const id = control.dataset.testid;
      return {
        id,
        nth: [...document.querySelectorAll(`[data-testid="${id}"]:not([inert] *, .put-away *)`)].indexOf(
          control,
        ),
      };
    })
    .filter(({ id }) => !/-(up|down|sign)$|^dismiss-notice$/.test(id));
}

/** Runs in the page. All that a user could tell two screens apart by. */
function appearance() {
  const all = (selector) => [...document.querySelectorAll(`:is(${selector}):not([inert] *, .put-away *)`)];
  return {
    words: all('[dir]').map((it) => it.textContent),
    chosen: all('[aria-checked=true], [aria-selected=true], [aria-pressed=true]').map((it) => it.textContent),
    fields: all('input, textarea').map(
      (it) => `${it.value}${it === document.activeElement ? ' (focus)' : ''}`,
    ),
  };
}

for (const [index, { tab, hasTouch }] of WALKS.entries()) {
  test(`from ${tab}, double taps by ${hasTouch ? 'finger' : 'mouse'} do what single taps do`, async ({
    browser,
    site,
  }) => {
    async function install() {
      const page = await (await browser.newContext({ hasTouch })).newPage();
      await page.addInitScript((startMs) => {
        // Both copies tell the same time, and neither follows a link out of the app.
        globalThis.nowMs = startMs;
        Date.now = () => globalThis.nowMs;
        globalThis.open = () => null;
      }, START_MS);
      const app = appOn(await openBrowser(page, site));
      await app.tap('load-example');
      await app.count('example', 1);
      await app.tap(tab);
      await app.count('open-preferences', 1);
      return { page, app };
    }
    const both = await Promise.all([install(), install()]);
    const [once, twice] = both;
    const inBoth = (script) => Promise.all(both.map(({ page }) => page.evaluate(script)));
    const lookAlike = () =>
      expect(async () => {
        const before = await inBoth(appearance);
        await once.page.waitForTimeout(AT_REST_MS);
        const [single, double] = await inBoth(appearance);
        expect(single.words).not.toEqual([]);
        expect(double).toEqual(single);
        expect([single, double]).toEqual(before);
      }).toPass({ timeout: 30_000 });

    await lookAlike();
    const tried = new Set();
    for (const { pick, gapMs } of fc.sample(step, { seed: SEED * WALKS.length + index, numRuns: STEPS })) {
      const offered = await once.page.evaluate(controls);
      // Untried controls first, and those that every tab has last, so that a short walk gets somewhere.
      const fresh = offered.filter(
        ({ id }) =>
          !tried.has(id) && ![...WALKS.map((it) => it.tab), 'open-help', 'open-preferences'].includes(id),
      );
      const choice = fresh.length > 0 ? fresh : offered;
      const control = choice[pick % choice.length];
      tried.add(control.id);
      await test.step(`${control.id}, ${gapMs} ms apart`, async () => {
        await inBoth('nowMs += 1000');
        await Promise.all([once.app.tap(control), twice.app.doubleTap(control, gapMs)]);
        await lookAlike();
      });
    }
    for (const { page } of both) await page.context().close();
  });
}

test('a client that clicks as fast as it can is made to wait, and loses no click', async ({ app, page }) => {
  await app.tap('new-setup');
  await page.getByTestId('next').click();
  await page.getByTestId('next').click();
  await app.count('temperatureC', 1);
});

test('a double tap that closes a sheet does not reach the field under it', async ({ app, page }) => {
  await app.openLink('receive');
  await app.count('shared-text', 1);
  await app.tap('open-help');
  // However long the topic, the field has to lie under the scrim.
  await page.getByTestId('help-topic').evaluate((sheet) => sheet.style.setProperty('max-height', '60px'));
  const field = page.getByTestId('shared-text');
  const { x, y, width, height } = await field.boundingBox();
  await tapTwice(
    await page.context().newCDPSession(page),
    { x: x + width / 2, y: y + height / 2 },
    250,
    false,
  );
  await app.count('help-topic', 0);
  await expect(field).not.toBeFocused();
  await field.click();
  await expect(field).toBeFocused();
});

test('the space bar ticks a box once', async ({ app, page }) => {
  await app.openLink('parts');
  await app.selected('part-130');
  await page.getByTestId('part-130').press('Space', { delay: 300 });
  await app.tap('part-125');
  await app.selected('part-125', false);
  await app.selected('part-130', false);
});
