/** Draws the README's picture from the built app. */
import { chromium } from '@playwright/test';
import { appOn } from './driver/app';
import { openBrowser } from './driver/browserDevice';
import { chromiumPath } from './driver/chromium';
import { BUILT_APP, serve } from './driver/serve';
import { createSetup, recommendIn, rowOf, THIN_AIR } from './steps/setups';

async function main(): Promise<void> {
  const { url, close } = await serve(BUILT_APP);
  const browser = await chromium.launch({ executablePath: chromiumPath });
  const context = await browser.newContext({ viewport: { width: 390, height: 844 }, locale: 'en-GB' });
  // tsx wraps named functions in this helper, and the driver sends one into the page.
  await context.addInitScript('globalThis.__name = (fn) => fn');
  const page = await context.newPage();
  const app = appOn(await openBrowser(page, url));
  const shot = async (waitFor: string) => {
    await app.text(waitFor);
    return (await page.screenshot()).toString('base64');
  };

  await createSetup(app, 'Spring test', { reference: true });
  await createSetup(app, 'Richer for the final', { mainJet: '128' });
  await recommendIn(app, THIN_AIR);
  const advice = await shot('recommendation');
  await app.tap('confirm');
  await app.count('graph-line', 3);
  const home = await shot('graph');
  await app.tap(rowOf('Spring test'));
  await app.tap('open-jet-chart');
  const chart = await shot('change-over');

  const sheet = await browser.newPage({ viewport: { width: 1234, height: 876 } });
  const images = [home, advice, chart].map((png) => `<img src="data:image/png;base64,${png}">`);
  await sheet.setContent(
    `<body style="margin:16px;display:flex;gap:16px;background:#0E1116">${images.join('')}`,
  );
  await sheet.screenshot({ path: 'docs/images/overview.png' });
  await browser.close();
  close();
}

main();
