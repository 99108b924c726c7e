import { createSetup, recommendIn, rowOf, THIN_AIR } from '../steps/setups';
import { test } from './firefoxTest';

test('Firefox starts, keeps a setup over a reload, and answers with its host gone', async ({
  openTab,
  host,
}) => {
  const { app, page } = await openTab();
  await createSetup(app, 'Genk', { mainJet: '125', reference: true });
  await page.reload();
  await app.count(rowOf('Genk'), 1);

  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  host.close();
  await page.reload();
  await app.count(rowOf('Genk'), 1);
  await recommendIn(app, THIN_AIR);
  // The air goes from 1.199 to 1.025 kg/m³, and a jet goes with the fourth root: 120.2.
  await app.sees('120', 'recommended-main-jet');
});

test('a second tab waits, and takes over with the data', async ({ openTab }) => {
  const first = await openTab();
  await createSetup(first.app, 'Genk');
  const second = await openTab();
  await second.app.sees('open in another tab');
  await first.page.close();
  await second.app.count(rowOf('Genk'), 1);
});
