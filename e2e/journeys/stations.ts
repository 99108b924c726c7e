import { gzipSync } from 'node:zlib';
import { noaaCsv } from '../../src/core/weather/testing/noaaFile';
import { journey } from '../driver/journey';
import { openWeatherStep, saveFromWeatherStep, typeFields } from '../steps/air';
import { addProvenKart } from '../steps/karts';
import { answers, arriveAtNewTrack } from '../steps/today';

const REPORTS = noaaCsv([
  { id: 'XAAA', lat: 45.5, temperature: 21 },
  { id: 'XBBB', lat: 45.6, temperature: 22 },
  { id: 'XCCC', lat: 46.4, temperature: 23 },
  { id: 'XDDD', inHg: '' },
]);

journey('sample air can be accepted on purpose, and the setup stays marked', async (app) => {
  await app.setLocation({ lat: 52.05, lon: -1.2, altitudeM: null });
  await openWeatherStep(app);
  await app.tap('nearest-station');
  await app.sees('Sample Airfield', 'station-name');
  await app.count('station-sample', 1);
  await app.count('station-stale', 1);
  await app.count('use-station', 0);
  await app.hasValue('station-altitudeM', '95');
  await app.tap('use-station-anyway');
  await app.hasValue('temperatureC', '16.4');
  await saveFromWeatherStep(app);

  await app.restart();
  await app.tap('setup-row');
  await app.sees('sample data', 'air-caveats');
});

journey(
  'with no station within 50 km, none is made up, and the way on is to get real ones or type',
  async (app) => {
    await app.setLocation({ lat: 60, lon: 20, altitudeM: null });
    await openWeatherStep(app);
    await app.tap('nearest-station');
    await app.sees('No nearby station');
    await app.count('download-observations', 1);
    await app.count('use-station-anyway', 0);
    await app.tap('type-instead');
    await app.hasValue('temperatureC', '');
  },
);

journey('imported observations give current air, and are kept', async (app) => {
  await app.setClock('2026-05-02T08:00:00Z');
  await app.setLocation({ lat: 45.4, lon: 10.3, altitudeM: 180 });
  await openWeatherStep(app);
  await app.tap('nearest-station');
  await app.count('station-sample', 1);

  await app.setPickedFile({ name: 'metars.cache.csv.gz', content: gzipSync(REPORTS).subarray(0, 100) });
  await app.tap('sheet-import-observations');
  await app.sees('cut short', 'observations-refused');
  await app.setPickedFile({ name: 'metars.cache.csv.gz', content: gzipSync(REPORTS) });
  await app.tap('sheet-import-observations');
  await app.sees(/imported: 3\..* 1\./, 'observations-imported');
  await app.sees('XAAA', 'station-name');
  await app.sees('11.1 km away · elevation 100 m', 'station-place');
  await app.sees(/3\d minutes ago/, 'station-age');

  await app.hasValue('station-altitudeM', '180');
  await app.type('station-altitudeM', '500');
  // The standard atmosphere has 954.6 hPa at 500 m.
  await app.sees('954.6 hPa', 'air-localPressureHpa');
  await app.count('other-station', 2);
  await app.tap({ id: 'other-station', having: 'XCCC' });
  await app.sees('Distant station');
  await app.tap({ id: 'other-station', having: 'XBBB' });
  await app.type('station-altitudeM', '250');
  await app.tap('use-station');
  await app.hasValue('temperatureC', '22');
  await app.hasValue('altitudeM', '250');
  await app.selected('pressureKind-seaLevel');
  await saveFromWeatherStep(app);

  await app.setClock('2026-05-02T12:00:00Z');
  await app.restart();
  await openWeatherStep(app);
  await app.tap('nearest-station');
  await app.sees('XAAA', 'station-name');
  await app.sees('4 hours ago', 'station-stale');
});

journey('observations can be imported and used with no connection', async (app) => {
  await app.setClock('2026-05-02T08:00:00Z');
  await app.setLocation({ lat: 45.4, lon: 10.3, altitudeM: null });
  await app.setOffline(true);
  await openWeatherStep(app);
  await app.setPickedFile({ name: 'metars.csv', content: REPORTS });
  await app.tap('other-ways');
  await app.tap('import-observations');
  await app.tap('use-station');
  await app.hasValue('temperatureC', '21');
});

journey('a station or a METAR from another height asks where you are', async (app) => {
  await app.setClock('2026-05-02T08:00:00Z');
  await app.setLocation({ lat: 45.4, lon: 10.3, altitudeM: null });
  await openWeatherStep(app);
  await typeFields(app, { altitudeM: '1600' });
  await app.setPickedFile({ name: 'metars.csv', content: REPORTS });
  await app.tap('other-ways');
  await app.tap('import-observations');
  await app.sees('Where are you?');
  await app.disabled('use-station');
  await app.tap('altitude-from-form');
  await app.sees('1500 m', 'station-height');
  await app.tap('use-station-anyway');
  await app.hasValue('altitudeM', '1600');
  await app.count('air-caveats', 1);
  await typeFields(app, { temperatureC: '12' });
  await app.sees('Typed in (Temperature) · XAAA', 'air-source');

  await app.tap('other-ways');
  await app.tap('paste-metar');
  await app.type('metar', 'XBBB 020750Z 15004KT 9999 22/13 Q1013.');
  await app.tap('use-metar');
  await app.sees('XBBB is at 100 m', 'where-are-you');
  await app.disabled('next');
  await app.tap('near-station');
  await app.hasValue('altitudeM', '100');
  await app.hasValue('pressureHpa', '1013');
  await app.disabled('next', false);
});

journey("on Today a station never moves a track, and one far below it takes the team's word", async (app) => {
  await app.setClock('2026-05-02T08:00:00Z');
  await app.setLocation({ lat: 45.4, lon: 10.3, altitudeM: 60 });
  await addProvenKart(app, { name: 'Senior 21', mainJet: '130' });
  await app.tap('open-board');
  await arriveAtNewTrack(app, 'Lonato', '120');
  await app.setPickedFile({ name: 'metars.csv', content: REPORTS });
  await app.tap('other-ways');
  await app.tap('import-observations');
  await app.tap('use-station');
  await app.sees('station', 'temperatureC-mark');
  await app.sees(/Lonato.*120/, 'here');

  await arriveAtNewTrack(app, 'Denver', '1600');
  await app.tap('nearest-station');
  await app.tap('altitude-from-device');
  await app.tap('use-station');
  await app.hasValue('altitudeM', '60');
  await answers(app, ['Leave 130']);
  await app.tap('pick-track');
  await app.sees(/Denver.*1600/, 'track-picker');
});
