import { computeAir } from '../air/density';
import { altitudeChoices, stationWeather } from './stationWeather';

const STATION = {
  siteName: 'Test Field',
  lat: 40,
  lon: -105,
  elevationM: 1500,
  time: '2026-05-02T08:00Z',
  temperatureC: 25,
  humidityPct: 25,
  pressureHpa: 1011,
};
const HERE = { lat: 40, lon: -105, altitudeM: null };
const NOW = '2026-05-02T08:30:00Z';

test("only a sea-level pressure is carried to the track's altitude", () => {
  const localAt1600 = (station) => computeAir(stationWeather(station, HERE, 1600, NOW)).localPressureHpa;
  expect(localAt1600(STATION)).toBeCloseTo(833, 0);
  expect(localAt1600({ ...STATION, pressureHpa: 845, pressureKind: 'local' })).toBe(845);
});

// A degree of latitude is 111 km.
test.each([
  [{ lat: 40.44 }, '2026-05-02T11:00:00Z', []],
  [{ lat: 40.46 }, NOW, ['distant']],
  [{}, '2026-05-02T11:01:00Z', ['stale']],
  [{}, '2026-05-02T05:00:00Z', ['stale']],
  [{ sample: true }, NOW, ['sample']],
])('%j at %s is marked %j', (change, now, caveats) => {
  expect(stationWeather({ ...STATION, ...change }, HERE, 1500, now).caveats).toEqual(caveats);
});

test("the device's altitude comes first, unless it is missing or impossible", () => {
  const first = (altitudeM, typed) => altitudeChoices(STATION, { ...HERE, altitudeM }, typed)[0].altitudeM;
  expect([first(1620.4, 1600), first(null, 1600), first(9000, null)]).toEqual([1620, 1600, 1500]);
});
