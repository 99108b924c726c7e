/** Draws the manual's pictures from the built app. */
import { chromium } from '@playwright/test';
import { appOn } from './driver/app';
import { openBrowser } from './driver/browserDevice';
import { chromiumPath } from './driver/chromium';
import { BUILT_APP, serve } from './driver/serve';
import { typeFields } from './steps/air';
import { addKart, KARTS } from './steps/karts';
import { createSetup, MILD_AIR, recommendIn } from './steps/setups';
import { answers, on } from './steps/today';

const COLD_AIR = { ...MILD_AIR, temperatureC: '6', humidityPct: '70', pressureHpa: '1021' };
const RUNS = [
  ['6', 'right'],
  ['2', 'right'],
  ['21', 'rich'],
  ['26', 'rich'],
  ['12', 'right'],
] as const;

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

  await createSetup(app, 'Spring test', { reference: true });
  await createSetup(app, 'Richer for the final', { mainJet: '128' });
  await recommendIn(app, COLD_AIR);
  const advice = await shot('recommendation');
  await app.tap('confirm');
  await app.count('graph-line', 3);
  const home = await shot('graph');

  await app.reinstall();
  for (const kart of KARTS) await addKart(app, kart);
  await app.tap('open-board');
  await typeFields(app, COLD_AIR);
  const board = await shot('board-answer');
  await app.tap({ id: 'board-answer', nth: 2 });
  const card = await shot('opened-card');
  await app.tap('close-sheet');
  await app.tap('fitted-all');
  await answers(app, ['Leave']);

  for (const [index, [temperatureC, verdict]] of RUNS.entries()) {
    await app.setClock(new Date(Date.now() + index * 5 * 3_600_000).toISOString());
    await typeFields(app, { temperatureC });
    await app.tap(on('Senior', `verdict-${verdict}`));
    await app.sees('run logged', 'notice');
    await app.tap('dismiss-notice');
  }
  await app.tap(on('Senior', 'open-kart'));
  const kart = await shot('estimate');
  await app.tap('run-row');
  const run = await shot('when');
  await app.back();
  await app.tap('open-jet-chart');
  const chart = await shot('jet-chart');
  await page.getByTestId('hottest').scrollIntoViewIfNeeded();
  const packing = await shot('jets-to-pack');

  await save('overview', [home, advice, board]);
  await save('workshop', [chart, packing]);
  await save('board', [board, card]);
  await save('runs', [kart, run]);
  await browser.close();
  close();
}

main();
