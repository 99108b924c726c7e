import { typeFields } from '../air';
import { addBike, openKartChart, openPlan } from '../plan';
import { loadExample, type Tour } from './tour';

export const chart: Tour = async (app, visit) => {
  await app.restart('jetChart');
  await visit('chart-missing', 'jet-chart-screen');
  await app.restart();
  await loadExample(app);
  await openKartChart(app, 'Senior 21');
  await visit('jet-chart', 'chart-today');
  await app.tap('axis-altitudeM');
  await app.sees('500', 'jet-chart');
  await visit('jet-chart-altitude', 'chart-today');
  await app.tap('other-ways');
  await app.tap('airMode-relativeAirDensityPct');
  await typeFields(app, { relativeAirDensityPct: '99' });
  await visit('jet-chart-density', 'least');
  await app.restart('symptoms');
  await app.tap('place-high');
  await app.tap('symptom-rich');
  await app.tap({ text: 'Senior 21' });
  await visit('symptom-step', 'symptom-step');
};

export const plan: Tour = async (app, visit) => {
  await app.restart('plan');
  await visit('plan-empty', 'add-kart');
  await app.restart();
  await loadExample(app);
  await openPlan(app);
  await visit('plan-day', 'jets-to-pack');
  await app.setClock(new Date(Date.now() + 20 * 86_400_000).toISOString());
  await app.restart();
  await app.tap('same-place');
  await typeFields(app, { temperatureC: '9' });
  await visit('last-time-here', 'last-time');
};

export const ride: Tour = async (app, visit) => {
  await addBike(app);
  await openPlan(app);
  await typeFields(app, { lowestPoint: '200', highestPoint: '24000' });
  await visit('plan-mistyped', 'highestPoint-error');
  await typeFields(app, { highestPoint: '2400', coldest: '4' });
  await visit('plan-ride', 'plan-safe');
};
