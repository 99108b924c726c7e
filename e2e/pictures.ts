/** Draws the manual's pictures from the built app. */
import { chromium } from '@playwright/test';
import { appOn } from './driver/app';
import { openBrowser } from './driver/browserDevice';
import { chromiumPath } from './driver/chromium';
import { BUILT_APP, serve } from './driver/serve';
import { typeFields } from './steps/air';
import { loadExample } from './steps/tour/tour';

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

  async function save(name: string, shots: string[]) {
    const sheet = await browser.newPage({ viewport: { width: 16 + shots.length * 406, height: 876 } });
    const images = shots.map((png) => `<img src="data:image/png;base64,${png}">`);
    await sheet.setContent(
      `<body style="margin:16px;display:flex;gap:16px;background:#0E1116">${images.join('')}`,
    );
    await sheet.screenshot({ path: `docs/images/${name}.png` });
    await sheet.close();
  }

  await app.setClock('2026-05-03T14:00:00Z');
  await loadExample(app);
  await app.tap({ text: 'Yes, lean' });
  await app.tap('dismiss-notice');
  await typeFields(app, { temperatureC: '19' });
  const today = await shot('board-answer');
  await app.tap({ id: 'board-answer', nth: 2 });
  const card = await shot('opened-card');
  await app.tap('close-sheet');
  await app.tap('open-simulation');
  const simulation = await shot('graph-line');
  await app.tap('open-logbook');
  await app.tap('weekend-row');
  const weekend = await shot('weekend-plot');
  await app.tap({ id: 'jet-test', having: '124' });
  const jetTest = await shot('test-step');

  await save('overview', [today, weekend, simulation]);
  await save('today', [today, card]);
  await save('weekend', [weekend, jetTest]);
  await browser.close();
  close();
}

main();
