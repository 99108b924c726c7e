import { expect } from '@playwright/test';
import { test } from '../driver/browserTest';
import { typeFields } from '../steps/air';
import { addProvenKart, beginKart, finishKart, KARTS } from '../steps/karts';
import { openKartChart, openPlan, pitCard } from '../steps/plan';
import { MILD_AIR } from '../steps/setups';
import { enterAir, localClock } from '../steps/today';

const LONGEST_NAME = 'Winter cup final, spare engine '.repeat(4).slice(0, 119).trim();

async function printsOnOnePage(app, context) {
  const card = await context.newPage();
  await card.setContent(await pitCard(app));
  for (const format of ['A4', 'Letter']) {
    const pdf = await card.pdf({ format, path: test.info().outputPath(`${format}.pdf`) });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g), format).toHaveLength(1);
  }
  await card.close();
}

async function inGerman(app) {
  await app.tap('open-preferences');
  await app.tap('language-de');
  await app.selected('language-de');
  await app.back();
}

test('a kart’s pit card prints on one page, with the longest name, warnings and missing jets', async ({
  app,
  context,
}) => {
  await app.setClock(localClock(1, 8));
  await beginKart(app, LONGEST_NAME);
  await finishKart(app, LONGEST_NAME);
  await app.tap('open-parts');
  await app.tap('parts-range');
  await typeFields(app, { 'range-from': '138', 'range-to': '150' });
  await app.tap('confirm');
  await app.count('range-from', 0);
  await app.back();
  await enterAir(app, { ...MILD_AIR, altitudeM: '40' });
  await app.setClock(localClock(1, 13));
  await inGerman(app);
  await openKartChart(app);
  await app.sees('nicht die heutige Luft', 'chart-warning');
  await app.tap('axis-altitudeM');
  await app.sees('4000', 'jet-chart');
  await printsOnOnePage(app, context);
});

test('the pit card of a team of ten prints on one page', async ({ app, context }) => {
  for (let at = 0; at < 10; at += 1)
    await addProvenKart(app, {
      ...KARTS[1],
      name: at ? `Junior ${at}` : LONGEST_NAME,
      mainJet: String(124 + at),
    });
  await inGerman(app);
  await openPlan(app);
  await typeFields(app, { altitudeM: '900', coldest: '0', hottest: '30' });
  await app.count('plan-kart', 10);
  await app.sees(/0 bis 30/, 'jets-to-pack');
  await printsOnOnePage(app, context);
});
