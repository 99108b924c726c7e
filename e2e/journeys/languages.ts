import { journey } from '../driver/journey';
import { createSetup, recommendIn, THIN_AIR } from '../steps/setups';

journey('a tuner gets a recommendation in German, with decimal commas', async (app) => {
  await createSetup(app, 'Kerpen', { reference: true });
  await app.tap('open-preferences');
  await app.tap('language-de');
  await app.sees('Korrekturregel');
  await app.back();
  await app.sees(/1,199.kg\/m³/, 'setup-row');

  await recommendIn(app, { ...THIN_AIR, temperatureC: '29,5', pressureHpa: '900,5' });
  await app.sees('120', 'recommended-main-jet');
  await app.sees('Referenz „Kerpen“', 'advice-source');
  await app.sees(/Ideal 120,\d/);
});

journey('the chosen language survives a restart, and can be handed back to the device', async (app) => {
  await app.tap('open-preferences');
  await app.tap('language-it');
  await app.sees('Legge di correzione');

  await app.restart('help');
  await app.sees('Leggere la candela');

  await app.restart('preferences');
  await app.selected('language-it');
  await app.tap('language-auto');
  await app.sees('Correction law');
});
