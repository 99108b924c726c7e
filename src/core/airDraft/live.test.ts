import { airDensityOf } from '../air/density';
import { air } from '../fixtures/tunes';
import { blankAirDraft } from './draft';
import { withPressureKind } from './edit';
import { assumedExtremes } from './extremes';
import { liveAirDraft } from './fromReading';
import { withRestAssumed } from './kept';
import { withLiveValue } from './live';
import { resolveAir } from './resolve';
import { at, NOW, track, typeIn } from './testing/forms';

const LONATO = track('Lonato', 120);
const MORNING = air({ altitudeM: 120, pressureHpa: 1005, observedAt: NOW });

const type = (draft, figures, now) =>
  Object.entries(figures).reduce(
    (next, [field, value]) => withLiveValue(next, LONATO, field, value, now),
    draft,
  );
const after = (last, figures, now) => type(liveAirDraft(last, LONATO.id), figures, now);
const reading = (draft, place = LONATO) => resolveAir(draft, place).weather;
const ASSUMED = { temperatureC: 'typed', humidityPct: 'assumed', pressureHpa: 'assumed' };

test('a temperature is enough, and the rest is marked as assumed', () => {
  expect(reading(after(null, { temperatureC: 24 }, NOW))).toMatchObject({
    humidityPct: 50,
    pressureHpa: 1013.25,
    pressureKind: 'seaLevel',
    altitudeM: 120,
    origins: ASSUMED,
  });
  expect(resolveAir(after(null, { humidityPct: 60 }, NOW), LONATO).problems).toEqual([
    { code: 'missing', field: 'temperatureC' },
  ]);
});

// Saturation is 23.39 hPa at 20 °C and 42.47 hPa at 30 °C, so the water of 50% at 20 °C is 27.5% at 30 °C.
const WARMED = { humidityPct: expect.closeTo(27.55, 1), pressureHpa: 1005, pressureKind: 'local' };

test("a later temperature keeps the morning's dew point and pressure, with their time", () => {
  const noon = reading(after(MORNING, { temperatureC: 25 }, at(12)));
  expect(reading(after(noon, { temperatureC: 30 }, at(15)))).toMatchObject({
    ...WARMED,
    observedAt: at(15),
    keptFrom: { humidityPct: NOW, pressureHpa: NOW },
  });
});

test('air that cools below the kept dew point is at 100%, and the 3 on the way to 30 loses nothing', () => {
  const three = type(after(MORNING, { temperatureC: null }, at(12)), { temperatureC: 3 }, at(12));
  expect(reading(three).humidityPct).toBe(100);
  expect(reading(type(three, { temperatureC: 30 }, at(12, 1)))).toMatchObject({
    ...WARMED,
    observedAt: at(12),
  });
});

test('a new reading may be typed in any order', () => {
  const draft = withPressureKind(after(MORNING, { humidityPct: 70, pressureHpa: 1020 }, at(12)), 'seaLevel');
  const typed = withLiveValue(draft, { ...LONATO, pressureKind: 'local' }, 'temperatureC', 30, at(12, 1));
  expect(reading(typed)).toEqual({
    ...MORNING,
    temperatureC: 30,
    humidityPct: 70,
    pressureHpa: 1020,
    pressureKind: 'seaLevel',
    observedAt: at(12),
  });
});

test('a new humidity alone does not make an old temperature new', () => {
  expect(reading(after(MORNING, { humidityPct: 70 }, at(15))).observedAt).toBe(NOW);
});

test.each([
  ['yesterday', { ...MORNING, observedAt: at(23, 0, 1) }],
  ['a clock that was ahead', { ...MORNING, observedAt: at(18) }],
  ['made-up air', { ...MORNING, caveats: ['sample'] }],
  ['an assumption', reading(after(null, { temperatureC: 10 }, NOW))],
])('nothing is kept from %s', (_, last) => {
  expect(reading(after(last, { temperatureC: 30 }, at(12)))).toMatchObject({
    humidityPct: 50,
    origins: ASSUMED,
    caveats: [],
  });
});

describe("a setup's form", () => {
  const typed = typeIn({ temperatureC: 30 }, blankAirDraft(), at(12));
  const assumed = withRestAssumed(typed, LONATO, MORNING, at(12));

  test('keeps or assumes only when asked to', () => {
    expect(resolveAir(typed, LONATO).problems.map(({ field }) => field)).toEqual([
      'humidityPct',
      'pressureHpa',
    ]);
    expect(reading(assumed)).toMatchObject(WARMED);
  });

  test('takes nothing kept to another place or day', () => {
    expect(reading(assumed, track('Other', 120)).origins).toEqual(ASSUMED);
    expect(reading(assumed, { ...LONATO, altitudeM: 1200 }).origins).toEqual(ASSUMED);
    expect(reading(typeIn({ temperatureC: 22 }, assumed, at(12, 0, 16))).origins).toEqual(ASSUMED);
  });
});

test('only what is assumed varies between the extremes', () => {
  const weather = reading(after(null, { temperatureC: 24, humidityPct: 60 }, NOW));
  const { thinnest, densest } = assumedExtremes(weather);
  expect([thinnest.humidityPct, densest.humidityPct]).toEqual([60, 60]);
  expect(airDensityOf(thinnest)).toBeLessThan(airDensityOf(weather));
  expect(airDensityOf(densest)).toBeGreaterThan(airDensityOf(weather));
  expect(assumedExtremes(MORNING)).toBeNull();
});
