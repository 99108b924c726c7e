import { expect } from '@playwright/test';
import { madeUpAimFileOfSize } from '../../../src/core/loggers/testing/madeUpFiles';
import { test } from '../../driver/browserTest';
import { thumb } from '../../driver/thumb';
import { FINAL, pickLoggerFiles } from '../../steps/loggers';
import { receiveWeekend } from '../../steps/weekend';

test('five karts’ figures for one outing take three taps from Today, and no number', async ({
  app,
  page,
}) => {
  await receiveWeekend(app);
  await app.tap('open-board');
  await app.setPickedFile([...FINAL].reverse());
  const { tap, count } = await thumb(page);
  await app.tap('open-logbook');
  await tap('import-logger');
  await tap('confirm');
  await app.sees('5 logger files imported', 'notice');
  await app.count('weekend-row', 1);
  expect(await count()).toBe(3);
  await app.tap('weekend-row');
  await app.sees(/1:00\.25.*59\.25.*58\.25.*57\.25.*56\.25/, { id: 'grid-outing', nth: 7 });
  await app.count('grid-run', 40);
});

test('a file of 30 MB shows its progress, can be cancelled, and is read whole', async ({ app, page }) => {
  await receiveWeekend(app);
  // Within the page, since a fast machine has read the file before a click from outside arrives.
  const cancelledAt = page.evaluate(
    () =>
      new Promise((resolve) => {
        const watcher = new MutationObserver(() => {
          const percent = Number(document.querySelector('[role=progressbar]')?.ariaValueNow);
          if (!(percent > 25)) return;
          watcher.disconnect();
          document.querySelector('[data-testid=cancel-job]').click();
          resolve(percent);
        });
        watcher.observe(document.body, { subtree: true, attributeFilter: ['aria-valuenow'] });
      }),
  );
  await pickLoggerFiles(app, { name: 'long.csv', content: madeUpAimFileOfSize(30 * 2 ** 20) });
  expect(await cancelledAt).toBeLessThan(75);
  await app.count('weekend-row', 1);
  await app.tap('import-logger');
  await page.getByTestId('logger-file').waitFor({ timeout: 0 });
  await app.sees('54.70', 'lapTimeS');
});
