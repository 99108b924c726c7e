import { expect } from '@playwright/test';
import { test } from '../driver/browserTest';
import { createSetup, rowOf } from '../steps/setups';

test('the pit card prints on one page, with the longest name and a warning', async ({ app, context }) => {
  const name = 'Winter cup final, spare engine '.repeat(4).slice(0, 119).trim();
  await createSetup(app, name);
  await app.setClock(new Date(Date.now() + 5 * 3_600_000).toISOString());
  await app.tap(rowOf(name));
  await app.tap('open-jet-chart');
  await app.count({ id: 'chart-warning', having: 'old reading' }, 1);
  await app.tap('share-pit-card');
  const card = await context.newPage();
  await card.setContent((await app.savedFile()).text);
  for (const format of ['A4', 'Letter']) {
    const pdf = (await card.pdf({ format })).toString('latin1');
    expect(pdf.match(/\/Type \/Page\b/g), format).toHaveLength(1);
  }
});
