import fc from 'fast-check';
import { findNearest, orderByDistance } from 'geolib';
import { nearestAmong } from './nearest';
import { worldReports } from './testing/noaaFile';

const EDGES = [
  { id: 'north', lat: 89.99, lon: 10 },
  { id: 'south', lat: -90, lon: 0 },
  { id: 'west', lat: 10, lon: -179.99 },
  { id: 'east', lat: 20, lon: 179.99 },
  { id: 'east twin', lat: 20, lon: 179.99 },
];
const PLACES = [...worldReports(500), ...EDGES];
const search = nearestAmong(PLACES);

test.each([
  [89.99, -170, 'north'],
  [-89.9, 123, 'south'],
  [10, 179.99, 'west'],
  [20, -180, 'east'],
])('from %d, %d it finds %s', (lat, lon, id) => {
  expect(search({ lat, lon }, 1)[0].id).toBe(id);
});

test('it agrees with geolib over the whole list', () => {
  const degrees = (limit) =>
    fc.oneof(
      {
        weight: 4,
        arbitrary: fc.noBias(fc.integer({ min: -limit * 1e4, max: limit * 1e4 })).map((n) => n / 1e4),
      },
      fc.constantFrom(-limit, limit, 0),
    );
  fc.assert(
    fc.property(fc.record({ lat: degrees(90), lon: degrees(180) }), (from) => {
      expect(search(from, 3)).toEqual(orderByDistance(from, PLACES).slice(0, 3));
      expect(search(from, 1)).toEqual([findNearest(from, PLACES)]);
    }),
    { seed: 6, numRuns: 300 },
  );
});

test('a short list gives what it has', () => {
  expect(nearestAmong([])({ lat: 0, lon: 0 }, 3)).toEqual([]);
  expect(nearestAmong(EDGES.slice(0, 2))({ lat: -1, lon: 0 }, 3)).toHaveLength(2);
});
