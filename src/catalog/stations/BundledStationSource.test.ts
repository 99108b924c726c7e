import { BundledStationSource } from './BundledStationSource';

const record = (id, lat, rest = {}) => ({
  id,
  siteName: `${id} Field`,
  lat,
  lon: 10,
  elevationM: 100,
  time: '2026-05-02T07:00:00.000Z',
  temperatureC: 20,
  humidityPct: 50,
  pressureHpa: 1013,
  ...rest,
});
const SNAPSHOT = [record('A', 45), record('B', 46), record('C', 47), record('D', 48)];
const sourceOf = (imported, snapshot?) =>
  new BundledStationSource(async () => imported, snapshot && (async () => snapshot));

test('gives the nearest station and the next ones', async () => {
  const nearest = await sourceOf([], SNAPSHOT).nearest(46.9, 10);
  expect([nearest, ...nearest.alternatives].map(({ id }) => id)).toEqual(['C', 'B', 'D', 'A']);
});

test('loads nothing until it is asked, and then only once', async () => {
  const imported = [];
  const snapshot = jest.fn(async () => SNAPSHOT);
  const source = new BundledStationSource(async () => imported, snapshot);
  expect(snapshot).not.toHaveBeenCalled();
  await source.nearest(45, 10);
  await source.nearest(46, 10);
  expect(snapshot).toHaveBeenCalledTimes(1);
});

test("a station's newest report wins, under the name that the bundle gives it", async () => {
  const source = sourceOf(
    [
      record('A', 45, { siteName: 'A', time: '2026-05-02T08:00:00.000Z', temperatureC: 25 }),
      record('B', 46, { time: '2026-05-02T06:00:00.000Z', temperatureC: 5 }),
      record(undefined, 47, { siteName: 'Ours', time: '2026-05-02T08:00:00.000Z' }),
    ],
    SNAPSHOT,
  );
  expect(await source.nearest(45, 10)).toMatchObject({
    siteName: 'A Field',
    temperatureC: 25,
    alternatives: [{ siteName: 'B Field', temperatureC: 20 }, { siteName: 'Ours' }, { id: 'D' }],
  });
});

test('the sample says what it is, and gives way to any real report', async () => {
  expect(await sourceOf([]).nearest(52, -1)).toMatchObject({ siteName: 'Sample Airfield', sample: true });
  expect(await sourceOf([record('A', 45)]).nearest(52, -1)).toMatchObject({ id: 'A', alternatives: [] });
});

test('an invalid snapshot is no data, and an import still works', async () => {
  const invalid = [...SNAPSHOT, record('E', 49, { humidityPct: 120 })];
  expect(await sourceOf([], invalid).nearest(45, 10)).toBeNull();
  expect(await sourceOf([record('F', 50)], invalid).nearest(45, 10)).toMatchObject({ id: 'F' });
});
