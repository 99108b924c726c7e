import { computeAir } from '../air/density';
import { jetFrom130 } from '../airDraft/testing/forms';
import { air } from '../fixtures/tunes';
import { nearestAmong } from './nearest';
import { newestPerStation } from './observation';
import { readObservationFile } from './observationFile';
import { altitudeChoices, offeredStations, stationWeather } from './stationWeather';
import { publishedFile, publishedTest } from './testing/published';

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
  [{ elevationM: 276 }, NOW, ['distant']],
  [{ sample: true }, NOW, ['sample']],
])('%j at %s is marked %j', (change, now, caveats) => {
  expect(stationWeather({ ...STATION, ...change }, HERE, 1500, now).caveats).toEqual(caveats);
});

const choicesAt = (deviceM, place) =>
  altitudeChoices(
    STATION,
    { ...HERE, altitudeM: deviceM },
    { name: null, fixed: false, canLeave: true, ...place },
  );
const altitudes = ({ choices }) => choices.map(({ altitudeM }) => altitudeM);

test("with no track the device's altitude comes first, unless it is missing or impossible", () => {
  const first = (deviceM, altitudeM) => altitudes(choicesAt(deviceM, { altitudeM }))[0];
  expect([first(1620.4, 1600), first(null, 1600), first(9000, null)]).toEqual([1620, 1600, 1500]);
});

test("a track keeps its own altitude, whatever the phone's is", () => {
  expect(choicesAt(1690, { altitudeM: 1600, fixed: true })).toEqual({
    ask: false,
    choices: [{ source: 'form', altitudeM: 1600 }],
  });
});

test.each([
  ['the station', null, 120, [120, 1500]],
  ['the phone', 1100, 1600, [1100, 1600, 1500]],
])('where %s is at another height than the track, the user is asked', (_, deviceM, altitudeM, offered) => {
  const asked = choicesAt(deviceM, { altitudeM, fixed: true });
  expect([asked.ask, altitudes(asked)]).toEqual([true, offered]);
});

describe('the stations on offer', () => {
  const offered = (changes, now = NOW) =>
    offeredStations(
      changes.map((change, siteName) => ({ ...STATION, ...change, siteName })),
      HERE,
      now,
    ).map(({ siteName }) => siteName);
  const OLD = '2025-01-27T08:00Z';

  test('include a made-up one only within 50 km', () => {
    expect(
      offered([
        { sample: true, lat: 40.44 },
        { sample: true, lat: 40.46 },
      ]),
    ).toEqual([0]);
    expect(offered([{ sample: true, lat: 40.46 }])).toEqual([]);
  });

  test('start with a fresh report nearby, but not with a fresh one far off', () => {
    expect(offered([{ time: OLD }, { time: OLD }, { time: OLD }, { lat: 40.4 }])).toEqual([3, 0, 1]);
    expect(offered([{ time: OLD }, { lat: 41 }])).toEqual([0, 1]);
  });

  test('start with the nearest of those that are about as new, also when all are old', () => {
    const changes = [{ time: OLD }, { time: '2026-05-02T07:00Z' }, {}];
    expect([offered(changes), offered(changes, '2026-06-01T08:00Z')]).toEqual([
      [1, 2, 0],
      [1, 2, 0],
    ]);
  });
});

const published = () =>
  newestPerStation(
    ['2025-01-27', '2026-03-24'].flatMap(
      (day) => readObservationFile(publishedFile(`${day}/metars.cache.csv.gz`), NOW).observations,
    ),
  );

publishedTest("at Franciacorta, this year's report from LIPO beats last year's from the nearer LIPL", () => {
  const position = { lat: 45.5142, lon: 10.0085, altitudeM: null };
  const nearest = nearestAmong(published())(position, 12);
  const now = new Date(Date.parse(nearest.find(({ id }) => id === 'LIPO').time) + 20 * 60_000).toISOString();
  expect([nearest[0].id, offeredStations(nearest, position, now)[0].id]).toEqual(['LIPL', 'LIPO']);
});

publishedTest('in Orlando, a team from Denver is asked where it is, and its 130 becomes a 137', () => {
  const position = { lat: 28.4109, lon: -81.3787, altitudeM: null };
  const [station] = nearestAmong(published())(position, 1);
  const asked = altitudeChoices(station, position, {
    name: 'Denver',
    altitudeM: 1600,
    fixed: true,
    canLeave: true,
  });
  expect([station.id, asked.ask, altitudes(asked)]).toEqual(['KMCO', true, [1600, 27]]);
  const proven = air({ temperatureC: 25, humidityPct: 25, pressureHpa: 835, altitudeM: 1600 });
  expect(jetFrom130(proven, stationWeather(station, position, 27, station.time))).toBe(137);
});
