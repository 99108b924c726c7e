import { expect, journey } from '../driver/journey';
import { typeFields } from '../steps/air';
import { createSetup, rowOf, THIN_AIR } from '../steps/setups';

async function openChart(app, name) {
  await createSetup(app, name);
  await app.tap(rowOf(name));
  await app.tap('open-jet-chart');
  await app.sees('125 holds', 'change-over');
}

async function pitCard(app) {
  await app.tap('share-pit-card');
  return (await app.savedFile()).text;
}

journey('the jet chart takes today’s air and gives a pit card', async (app) => {
  await openChart(app, '<b>Spring');
  await app.tap('enter-air');
  await typeFields(app, THIN_AIR);
  await app.tap('confirm');
  await app.sees('120 holds', 'change-over');
  await app.sees('120', 'jets-to-pack');
  await app.count({ id: 'chart-warning', having: 'today’s air' }, 0);
  const card = await pitCard(app);
  expect(card).toContain('Spring');
  expect(card).not.toContain('<b>Spring');
});

journey('the chart and the pit card mark air that has grown old', async (app) => {
  await createSetup(app, 'Morning');
  await app.setClock(new Date(Date.now() + 5 * 3_600_000).toISOString());
  await app.tap(rowOf('Morning'));
  await app.tap('open-jet-chart');
  await app.count({ id: 'chart-warning', having: 'old reading' }, 1);
  expect(await pitCard(app)).toContain('old reading');
});

journey('station air stays marked on the chart, and never sets the kind of a typed pressure', async (app) => {
  await app.setLocation({ lat: 52.05, lon: -1.2, altitudeM: 900 });
  await openChart(app, 'Hills');
  await app.tap('enter-air');
  await app.tap('nearest-station');
  await app.type('station-altitudeM', '900');
  await app.tap('use-station-anyway');
  await app.hasValue('temperatureC', /\d/);
  await app.tap('confirm');
  await app.count({ id: 'chart-warning', having: 'sample data' }, 1);
  expect(await pitCard(app)).toContain('sample data');

  await app.tap('enter-air');
  await app.hasValue('altitudeM', '900');
  await typeFields(app, { temperatureC: '20', humidityPct: '50', pressureHpa: '910' });
  await app.selected('pressureKind-seaLevel', false);
  await app.disabled('confirm');
});

journey('help leads to the symptom guide', async (app) => {
  await createSetup(app, 'Spring');
  await app.tap('open-help');
  await app.tap('open-symptoms');
  await app.tap('place-low');
  await app.tap('symptom-rich');
  await app.sees('Low circuit', 'diagnosis');
  await app.sees('power valve', 'other-causes');
  await app.sees('lean', 'delta-low');
});
