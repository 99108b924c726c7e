import { air, density, MODEL, tune } from '../fixtures/tunes';
import { changesBetween } from './changes';

const changes = (values, reference = null) => changesBetween(tune(), tune(values), reference, MODEL);

test('125 to 128 is 4.9% richer at full throttle, with the delta to the reference beside it', () => {
  expect(changes({ mainJet: 128 }, tune({ mainJet: 128 }))).toEqual([
    {
      field: 'mainJet',
      oldValue: '125',
      newValue: '128',
      band: 'high',
      richnessDelta: expect.closeTo(4.8576, 4),
      referenceDeltaBefore: expect.closeTo(-4.6326, 4),
      referenceDeltaAfter: 0,
    },
  ]);
});

test('a clip or screw change is told in its own band, and needs no reference', () => {
  const [clip, screw] = changes({ clip: 2, airScrewTurns: 1.5 });
  expect(clip).toMatchObject({ field: 'clip', band: 'mid', referenceDeltaBefore: null });
  expect(clip.richnessDelta).toBeLessThan(-0.5);
  expect(screw).toMatchObject({ field: 'airScrewTurns', band: 'low' });
  expect(screw.richnessDelta).toBeGreaterThan(0.5);
});

test('each field of one edit gets its own effect, and the reference deltas join up', () => {
  const [oil, temperature] = changes({ oilPercent: 0, weather: air({ temperatureC: 10 }) }, tune());
  expect(oil.richnessDelta).toBeCloseTo(2, 8);
  expect(temperature).toMatchObject({
    field: 'temperatureC',
    band: 'high',
    referenceDeltaBefore: oil.referenceDeltaAfter,
  });
  expect(temperature.richnessDelta).toBeLessThan(0);
});

test('a bare density is logged as one change of air', () => {
  expect(changes({ weather: density(1.1) })).toMatchObject([{ field: 'airDensity', newValue: '1.1' }]);
});

test('an edit that changes nothing logs nothing', () => {
  expect(changes({ weather: { ...air(), observedAt: '2026-05-01T10:00:00.000Z' } })).toEqual([]);
});
