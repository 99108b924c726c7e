import { journey } from '../driver/journey';
import { openWeatherStep, saveFromWeatherStep, typeFields } from '../steps/air';
import { MILD_AIR, rowOf } from '../steps/setups';
import { answers } from '../steps/today';

journey('a setup at a mountain track moves neither Today nor any other track', async (app) => {
  await openWeatherStep(app);
  await typeFields(app, { ...MILD_AIR, pressureHpa: '1015', altitudeM: '120' });
  await app.tap('pressureKind-seaLevel');
  await app.tap('next');
  await app.type('trackName', 'Lonato');
  await app.tap('next');
  for (const box of ['as-reference', 'as-todays-air', 'save-manual']) await app.tap(box);

  await openWeatherStep(app);
  await app.hasValue('altitudeM', '120');
  await app.hasValue('temperatureC', '');
  await app.sees(/just now|minute/, 'use-earlier-air');
  await app.tap('use-earlier-air');
  await app.tap('next');
  await app.type('trackName', 'Denver');
  await app.sees(/altitude/i, 'blocker');
  await app.disabled('next');
  await app.tap('go-to-blocker');
  await typeFields(app, { altitudeM: '1600' });
  await saveFromWeatherStep(app, 'Denver');

  await app.tap(rowOf('Denver'));
  await app.tap('adapt');
  await app.sees('Lonato', 'advice-air');
  await app.tap('pick-track');
  await app.tap({ text: 'Denver', within: 'track-picker' });
  await typeFields(app, { temperatureC: '20', pressureHpa: '835' });
  await app.tap('pressureKind-seaLevel');
  await app.sees(/835.hPa looks like a meter/, 'blocker');
  await app.disabled('confirm');
  await app.tap('pick-track');
  await app.tap('add-track');
  await app.type('trackName', 'Genk');
  await app.tap({ id: 'confirm', within: 'track-form' });
  await app.hasValue('altitudeM', '');
  await app.sees(/altitude/i, 'blocker');

  await app.restart('today');
  await app.sees(/Lonato.*120.m/, 'place');
  await answers(app, ['130']);
});
