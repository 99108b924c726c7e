import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from '../driver/browserTest';
import { doubtfulShare, pickLogbook, TEAM_LOGBOOK } from '../steps/data';

async function expectAccessible(page, state) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(found, state).toEqual([]);
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    test('importing a logbook has no axe violations', async ({ app, page }) => {
      await app.openLink('importCsv');
      await app.count('choose-file', 1);
      await expectAccessible(page, 'no file');

      await app.restart('preferences');
      await pickLogbook(app, '');
      await app.count('import-refused', 1);
      await expectAccessible(page, 'refused');

      await app.setPickedFile({ name: 'season.csv', content: TEAM_LOGBOOK });
      await app.tap('choose-file');
      await app.count('question', 1);
      await expectAccessible(page, 'preview');

      await app.tap('fill-clip');
      await app.count('fill-done', 1);
      await expectAccessible(page, 'a filled value');
      await app.tap('fill-done');

      await app.tap({ id: 'column', having: 'Temp' });
      await app.count('column-done', 1);
      await expectAccessible(page, 'a column');
    });

    test('receiving and sharing a setup have no axe violations', async ({ app, page }) => {
      await app.openLink('receive');
      await app.count('shared-text', 1);
      await expectAccessible(page, 'nothing pasted');

      await app.type('shared-text', 'See you on Sunday');
      await app.sees('There is no shared setup');
      await expectAccessible(page, 'refused');

      await app.type('shared-text', doubtfulShare({ mainJet: 105 }));
      await app.count('shared-setup', 1);
      await expectAccessible(page, 'preview');

      await app.tap('confirm');
      await app.tap('setup-row');
      await app.tap('share-setup');
      await app.count('qr-code', 1);
      await expectAccessible(page, 'share');
    });
  });
}
