import { expect, journey } from '../driver/journey';
import { typeFields } from '../steps/air';
import { addProvenKart, KARTS } from '../steps/karts';
import { openKartChart, pitCard } from '../steps/plan';
import { createSetup, MILD_AIR, rowOf, THIN_AIR } from '../steps/setups';
import { answers, enterAir, localClock, openCard } from '../steps/today';

journey('a setup’s jet chart takes today’s air and gives a pit card', async (app) => {
  await createSetup(app, '<b>Spring');
  await app.tap(rowOf('<b>Spring'));
  await app.tap('open-jet-chart');
  await typeFields(app, THIN_AIR);
  await app.sees('120 holds', 'change-over');
  await app.sees('120', 'jets-to-pack');
  await app.count({ id: 'chart-warning', having: 'today’s air' }, 0);
  const card = await pitCard(app);
  expect(card).toContain('Spring');
  expect(card).not.toContain('<b>Spring');
  expect(card).toMatch(/2\.5\sturns/);
});

journey('a kart’s chart agrees with Today on a bare density, and as the air grows old', async (app) => {
  await app.setClock(localClock(1, 8));
  await addProvenKart(app, KARTS[2]);
  await app.tap('open-board');
  await app.tap('other-ways');
  await app.tap('airMode-relativeAirDensityPct');
  await typeFields(app, { relativeAirDensityPct: '103' });
  await answers(app, ['Fit 127']);
  await openKartChart(app);
  await app.sees('127', 'chart-today');
  await app.sees('127', 'jets-to-pack');
  await app.sees('fitted 125 can stay', 'chart-boxed');

  await app.setClock(localClock(1, 21));
  await app.restart();
  await answers(app, ['Fit 127']);
  await openKartChart(app);
  await app.sees('127', 'chart-today');
  await app.sees('old reading', 'chart-warning');
  expect(await pitCard(app)).toContain('old reading');

  await app.setClock(localClock(2, 9));
  await app.restart();
  await openKartChart(app);
  await app.sees('4000', 'jet-chart');
  await app.count('chart-today', 0);
  await app.count('jets-to-pack', 0);
});

journey('made-up station air stays marked on the chart and the pit card', async (app) => {
  await app.setLocation({ lat: 52.05, lon: -1.2, altitudeM: null });
  await addProvenKart(app, KARTS[2]);
  await openKartChart(app);
  await app.tap('other-ways');
  await app.tap('nearest-station');
  await app.tap('use-station-anyway');
  await app.sees('sample data', 'chart-warning');
  expect(await pitCard(app)).toContain('sample data');
});

journey('the symptom guide steps from what is in the chosen kart, and judges the step', async (app) => {
  for (const kart of KARTS.slice(1)) await addProvenKart(app, kart);
  await enterAir(app, MILD_AIR);
  await answers(app, ['Leave 130', 'Leave 125']);
  await openCard(app, 'Senior 21');
  await app.tap('open-symptoms');
  await app.tap('place-low');
  await app.tap('symptom-rich');
  await app.sees('Low circuit', 'diagnosis');
  await app.sees('power valve', 'other-causes');
  await app.sees('20', 'judged-in');
  await app.sees(/Try first on Senior 21/i);
  await app.tap({ text: 'Junior 14' });
  await app.sees('lean', 'delta-low');

  await app.tap('place-high');
  await app.tap('symptom-rich');
  await app.sees('130 → 128', 'symptom-step');
  await app.count('lean-caution', 1);
  await app.tap('symptom-lean');
  await app.tap('log-lean');
  await app.tap('fit-step');
  await app.sees('130 → 133', 'notice');
  await app.count('symptom-step', 0);
  await app.tap('symptom-lean');
  await app.sees('133 → 136', 'symptom-step');
  await app.tap('open-help');
  await app.sees('One step at a time');
  await app.back();
  await app.count('symptom-step', 1);
  await app.back();
  await answers(app, ['Fit 131', 'Leave 125']);
});
