import { test } from '../driver/browserTest';
import { openWeatherStep, typeFields } from '../steps/air';

test.use({ locale: 'en-US', timezoneId: 'America/Denver' });

test('an American starts in Fahrenheit and feet, and may write 5,280', async ({ app }) => {
  await openWeatherStep(app);
  await typeFields(app, { temperatureC: '40.2', humidityPct: '0', altitudeM: '5,280' });
  await app.tap('assume-air');
  // The standard atmosphere, a mile up.
  await app.sees('85.4%', 'air-relativeAirDensityPct');
});
