/** @jest-environment node */
import { fireEvent, render, screen } from '@testing-library/react-native';
import { HttpResponse, http } from 'msw';
import { setupServer } from 'msw/node';
import { Linking } from 'react-native';
import * as v from 'valibot';
import { BundledStationSource } from '../../catalog/stations/BundledStationSource';
import type { StationSource } from '../../core/ports/stations';
import { ObservationSchema } from '../../core/weather/observation';
import { startI18n } from '../../i18n/language';
import { services } from '../../state/services';
import { askForStationAir, watchStationAir } from '../../state/stations/stationAir';
import { startDevice } from '../../state/testing/device';
import { WeatherScreen } from './WeatherScreen';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const ENDPOINT = 'http://stations.test/nearest';
const PATIENT = { timeout: 30_000 };
jest.setTimeout(60_000);

/** All that it takes to put a hosted service behind the sheet. */
const httpStations: StationSource = {
  async nearest(lat, lon) {
    const response = await fetch(`${ENDPOINT}?lat=${lat}&lon=${lon}`);
    return response.ok ? v.parse(ObservationSchema, await response.json()) : null;
  },
};

const server = setupServer();
beforeAll(() => {
  startI18n();
  server.listen({ onUnhandledRequest: 'error' });
});
afterAll(() => server.close());

const HERE = { ok: true, position: { lat: 52, lon: -1.2, altitudeM: 140 } };

async function openSheet(stations: StationSource, fix = HERE, openSettings = null) {
  await startDevice();
  Object.assign(services(), {
    stations,
    location: { current: async () => fix, openSettings },
    navigator: { back: jest.fn(), open: jest.fn() },
  });
  askForStationAir({ formId: 'form', name: null, altitudeM: null, fixed: false, canLeave: true });
  render(<WeatherScreen />);
}

test('an HTTP source works through the same screen', async () => {
  server.use(
    http.get(ENDPOINT, ({ request }) =>
      HttpResponse.json({
        siteName: `Asked for ${new URL(request.url).search}`,
        lat: 52.1,
        lon: -1.2,
        elevationM: 95,
        time: '2026-05-02T07:50Z',
        temperatureC: 16.4,
        humidityPct: 71,
        pressureHpa: 1012.6,
      }),
    ),
  );
  await openSheet(httpStations);
  const accepted = jest.fn();
  const stop = watchStationAir('form', accepted);
  fireEvent.press(await screen.findByTestId('use-station', {}, PATIENT));
  stop();

  expect(screen.getByTestId('station-name')).toHaveTextContent('Asked for ?lat=52&lon=-1.2');
  expect(accepted.mock.calls).toMatchObject([
    [
      {
        weather: {
          temperatureC: 16.4,
          pressureHpa: 1012.6,
          pressureKind: 'seaLevel',
          altitudeM: 140,
          caveats: [],
        },
      },
    ],
  ]);
  expect(services().navigator.back).toHaveBeenCalledTimes(1);
});

test.each([
  ['a source that fails', httpStations],
  [
    'an invalid bundle',
    new BundledStationSource(
      async () => [],
      async () => [{ siteName: 'No figures' }],
    ),
  ],
])('%s leaves typing as the way on', async (_, stations) => {
  server.use(http.get(ENDPOINT, () => HttpResponse.error()));
  await openSheet(stations);
  await screen.findByText('Weather data unavailable', {}, PATIENT);
  fireEvent.press(screen.getByTestId('type-instead'));
  expect(services().navigator.back).toHaveBeenCalledTimes(1);
});

test("far from the sample, no station is offered, and a tap hands NOAA's file to the browser", async () => {
  Linking.openURL = jest.fn(async () => {});
  await openSheet(new BundledStationSource(async () => []), {
    ok: true,
    position: { lat: 60, lon: 20, altitudeM: null },
  });
  await screen.findByText('No nearby station', {}, PATIENT);
  expect(screen.queryByTestId('use-station-anyway')).toBeNull();
  expect(Linking.openURL).not.toHaveBeenCalled();
  fireEvent.press(screen.getByTestId('download-observations'));
  expect(Linking.openURL.mock.calls).toEqual([
    ['https://aviationweather.gov/data/cache/metars.cache.csv.gz'],
  ]);
});

test('with location denied, a phone offers its settings', async () => {
  const openSettings = jest.fn();
  await openSheet(httpStations, { ok: false, reason: 'denied' }, openSettings);
  fireEvent.press(await screen.findByTestId('open-settings', {}, PATIENT));
  expect(openSettings).toHaveBeenCalledTimes(1);
});
