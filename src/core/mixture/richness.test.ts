import { airDensityOf } from '../air/density';
import { publishedRows } from '../fixtures/published';
import { air, density, MODEL, tune } from '../fixtures/tunes';
import { conditionsOf, idealMainJet, richnessDelta, richnessIndex } from './richness';

const ideal = (from, now, law) =>
  idealMainJet({ ...conditionsOf(from), mainJet: from.mainJet }, conditionsOf(now), law);

describe("Bing's jet correction table", () => {
  const cells = publishedRows('bing-jet-correction.csv');
  const dryAir = (temperatureC, altitudeM) => ({
    weather: air({ temperatureC, altitudeM, humidityPct: 0, pressureHpa: 1013.25, pressureKind: 'seaLevel' }),
  });
  const factor = (cell, law) =>
    ideal(tune(dryAir(15, 0)), tune(dryAir(cell.temperature_c, cell.altitude_m)), law) / 125;

  test.each(cells)('$temperature_c °C at $altitude_m m is $jet_factor under the default law', (cell) => {
    expect(Math.abs(factor(cell) - cell.jet_factor)).toBeLessThanOrEqual(0.01);
  });

  test('the worst misses on a 130 jet are those that the docs give', () => {
    const misses = (law) => cells.map((cell) => 130 * (factor(cell, law) - cell.jet_factor));
    expect(Math.max(...misses('venturi').map(Math.abs))).toBeLessThan(1.15);
    expect(Math.min(...misses('classic'))).toBeCloseTo(-16, 0);
  });

  test('its worked example: 150 at 500 m and 20 °C is 144 at 2,500 m and 0 °C', () => {
    expect(Math.round(ideal(tune({ mainJet: 150, ...dryAir(20, 500) }), tune(dryAir(0, 2500))))).toBe(144);
  });
});

const HIGH = { temperatureC: 25, humidityPct: 25, pressureKind: 'seaLevel', altitudeM: 1600 };

test.each([
  ['hot, thin air', { weather: air({ temperatureC: 30, pressureHpa: 900 }) }, 1.025, 120.21, 115.6],
  ['a cold morning', { weather: air({ temperatureC: 0, pressureHpa: 1030 }) }, 1.3122, 127.86, 130.79],
  ['a track at 1,600 m', { weather: air(HIGH) }, 0.9722, 118.63, 112.58],
  ['4% oil', { oilPercent: 4 }, 1.1986, 126.22, 126.22],
  ['lighter fuel', { fuelDensity: 0.72 }, 1.1986, 126.28, 127.58],
])('a 125 carried to %s', (_, now, airDensity, venturi, classic) => {
  expect(airDensityOf(tune(now).weather)).toBeCloseTo(airDensity, 4);
  expect(ideal(tune(), tune(now), 'venturi')).toBeCloseTo(venturi, 2);
  expect(ideal(tune(), tune(now), 'classic')).toBeCloseTo(classic, 2);
});

test('a kart right on a 175 at 1.19 kg/m³ wants about 167 at 1,570 m and 25 °C', () => {
  const now = tune({ weather: air({ ...HIGH, altitudeM: 1570 }) });
  expect(Math.abs(ideal(tune({ mainJet: 175, weather: density(1.19) }), now) - 167)).toBeLessThan(1);
});

test('30:1 premix is leaner than 40:1 on the same jet', () => {
  expect(richnessDelta(tune({ oilPercent: 100 / 30 }), tune({ oilPercent: 100 / 40 }), MODEL)).toBeCloseTo(
    -0.81,
    2,
  );
});

test('the index is 1 on the baseline jet in standard air, and goes with the area of the jet', () => {
  expect(richnessIndex(tune({ mainJet: 130, weather: density(1.225) }), MODEL)).toBeCloseTo(1, 4);
  expect(richnessIndex(tune({ mainJet: 143, weather: density(1.225) }), MODEL)).toBeCloseTo(1.21, 4);
});
