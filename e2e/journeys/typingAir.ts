import { journey } from '../driver/journey';
import { openWeatherStep, saveFromWeatherStep, typeFields } from '../steps/air';

journey('numbers are read as typed, and another unit is offered, never guessed', async (app) => {
  await openWeatherStep(app);
  await typeFields(app, { temperatureC: '2,5', humidityPct: '50 %', pressureHpa: '29.92', altitudeM: '0' });
  await app.tap('temperatureC-sign');
  await app.count('pressureHpa-error', 1);
  await app.disabled('next');
  await app.tap('pressureHpa-offer');
  await app.hasValue('pressureHpa', '1013.2');
  // 101320 Pa of air at −2.5 °C, less a little for its moisture.
  await app.sees('1.303', 'air-airDensity');

  await typeFields(app, { pressureHpa: '750' });
  await app.disabled('next');
  await app.tap('read-as-mmHg');
  await app.hasValue('pressureHpa', '999.9');

  await typeFields(app, { altitudeM: '1,500' });
  await app.sees('Is the pressure from a weather app');
  await app.count('altitudeM-error', 0);
  await typeFields(app, { altitudeM: '1.600' });
  await app.sees('two ways', 'altitudeM-error');
  await app.tap('altitudeM-offer');
  await app.hasValue('altitudeM', '1600');
});

journey('a pressure of the wrong kind is stopped, and the track remembers the right one', async (app) => {
  await app.setClock('2026-05-02T08:00:00Z');
  await openWeatherStep(app);
  await typeFields(app, { temperatureC: '25', humidityPct: '25', pressureHpa: '890', altitudeM: '1080' });
  await app.count('pressureKind-error', 1);
  await app.disabled('next');
  await app.tap('pressureKind-seaLevel');
  await app.sees('looks like a meter', 'pressure-doubt');
  await app.disabled('next');
  await app.tap('correct-pressure-kind');
  await saveFromWeatherStep(app, 'Hill Circuit');

  await app.restart();
  await openWeatherStep(app);
  await app.tap('pick-track');
  await app.tap({ text: 'Hill Circuit' });
  await app.hasValue('altitudeM', '1080');
  await app.selected('pressureKind-local');
  await app.hasValue('temperatureC', '');
});

journey(
  'a temperature and an altitude are enough after one tap, and the setup says what was assumed',
  async (app) => {
    await openWeatherStep(app);
    await typeFields(app, { temperatureC: '15', altitudeM: '0' });
    await app.disabled('next');
    await app.tap('assume-air');
    // Standard air is 1.225 kg/m³, and a little lighter at 50%.
    await app.sees('1.221', 'air-airDensity');
    await saveFromWeatherStep(app);
    await app.tap('setup-row');
    await app.sees('humidity and pressure assumed', 'air-source');
  },
);

journey("a pit meter's dew point or density is enough, offline", async (app) => {
  await app.setOffline(true);
  await openWeatherStep(app);
  await app.tap('other-ways');
  await app.tap('airMode-dewPointC');
  await typeFields(app, { temperatureC: '20', dewPointC: '25', pressureHpa: '1013', altitudeM: '0' });
  await app.sees('cannot be above', 'dewPointC-error');
  await typeFields(app, { dewPointC: '9.3' });
  await app.sees('1.199', 'air-airDensity');

  await app.tap('other-ways');
  await app.tap('airMode-densityAltitudeM');
  await typeFields(app, { densityAltitudeM: '1000' });
  await app.sees('1.112', 'air-airDensity');

  await app.tap('other-ways');
  await app.tap('airMode-relativeAirDensityPct');
  await typeFields(app, { relativeAirDensityPct: '96' });
  await saveFromWeatherStep(app);
  await app.sees('1.176', 'setup-row');
});

journey('imperial air is the same air', async (app) => {
  await app.tap('open-preferences');
  await app.tap('units-imperial');
  await app.selected('units-imperial');
  await app.back();
  await openWeatherStep(app);
  await typeFields(app, { temperatureC: '59', humidityPct: '0', pressureHpa: '29.92', altitudeM: '0' });
  await app.sees('100.0%', 'air-relativeAirDensityPct');
  await app.sees('0.0765 lb/ft³', 'air-airDensity');
});

journey('a pasted METAR fills what it has and names the rest, offline', async (app) => {
  await app.setClock('2026-08-22T15:10:00Z');
  await app.setOffline(true);
  await openWeatherStep(app);
  await typeFields(app, { humidityPct: '10' });
  await app.tap('other-ways');
  await app.tap('paste-metar');
  for (const [text, refusal] of [
    ['see you at 12/10', 'not a METAR'],
    ['XAAA 221450Z 15004KT 29/13 Q1013\nXBBB 221425Z 33012KT 19/09 Q1021', 'more than one'],
  ]) {
    await app.type('metar', text);
    await app.tap('use-metar');
    await app.sees(refusal, 'metar-error');
  }

  await app.type('metar', 'xaaa 221447z 28004kt 10sm 31/ q1011');
  await app.tap('use-metar');
  await app.hasValue('temperatureC', '31');
  await app.hasValue('humidityPct', '');
  await app.sees('no usable dew point', 'humidityPct-error');
  await app.sees('no altitude', 'altitudeM-error');
  await typeFields(app, { humidityPct: '40', altitudeM: '1600' });
  await app.selected('pressureKind-seaLevel');
  await app.sees(/833(\.\d)? hPa at the track/);
  await app.sees(/METAR from XAAA .* Typed in \(Humidity\) · 2\d minutes ago/, 'air-source');
});
