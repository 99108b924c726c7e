import fc from 'fast-check';
import { computeAir } from '../air/density';
import { recommend } from '../answer/answer';
import {
  adapting,
  air,
  anyAir,
  anyModel,
  anyTune,
  density,
  MODEL,
  SEEDED,
  tune,
  withJets,
} from '../fixtures/tunes';
import { UNIT_SYSTEMS } from '../records/preferences';
import { changeOver } from './changeOver';
import { CHART_AXES, jetChart } from './jetChart';
import { packList } from './packList';

const jetIn = (from, weather, model) =>
  recommend(adapting(from, weather), model).advice?.jetting.mainJet ?? null;

describe('change-over points', () => {
  test('lie where the ideal is halfway between two jets', () => {
    // In dry air the jet goes with T^-¼: 293.15 K × (125 / 125.5)⁴ and × (125 / 124.5)⁴.
    expect(changeOver(adapting(tune({ weather: air({ humidityPct: 0 }) })), MODEL)).toEqual({
      jet: 125,
      along: 'temperatureC',
      from: { value: expect.closeTo(15.36, 2), nextJet: 126 },
      to: { value: expect.closeTo(24.74, 2), nextJet: 124 },
    });
  });

  test('are densities when only the density is known', () => {
    const { along, from, to } = changeOver(adapting(tune({ weather: density(1.2) })), MODEL);
    expect([along, from.value, to.value]).toEqual([
      'airDensity',
      expect.closeTo(1.1809, 4),
      expect.closeTo(1.2193, 4),
    ]);
  });

  test('agree with the recommendation just inside and just outside', () => {
    fc.assert(
      fc.property(anyTune, anyAir, anyModel, (from, weather, model) => {
        const span = changeOver(adapting(from, weather), model);
        const at = (temperatureC) => jetIn(from, { ...weather, temperatureC }, model);
        if (!span) return expect(at(weather.temperatureC)).toBeNull();
        expect([at(span.from.value), at(span.to.value)]).toEqual([span.jet, span.jet]);
        if (span.from.value > -20) expect(at(span.from.value - 0.001)).toBe(span.from.nextJet);
        if (span.to.value < 50) expect(at(span.to.value + 0.001)).toBe(span.to.nextJet);
      }),
      { ...SEEDED, numRuns: 60 },
    );
  });
});

describe('the jet chart', () => {
  test("has round steps in the user's units, with today's values in place of the nearest", () => {
    const request = adapting(tune(), air({ temperatureC: 21.5 }));
    const metric = jetChart(request, 'pressureHpa', 'metric', MODEL);
    expect(metric.columns).toEqual([990, 1000, 1013, 1020, 1030]);
    expect(metric.rows.map((row) => row.temperatureC)).toEqual([0, 5, 10, 15, 21.5, 25, 30, 35, 40]);
    const imperial = jetChart(request, 'altitudeM', 'imperial', MODEL);
    expect(imperial.columns.map((metres) => Math.round(metres / 0.3048))).toEqual([
      0, 2000, 4000, 6000, 8000,
    ]);
    expect(imperial.rows[0].temperatureC).toBeCloseTo(-1.11, 2);
  });

  test('lowers a barometer reading as it climbs', () => {
    const { rows } = jetChart(adapting(tune(), air({ pressureHpa: 1013.25 })), 'altitudeM', 'metric', MODEL);
    expect(computeAir(rows[0].cells[2].weather).localPressureHpa).toBeCloseTo(898.75, 1);
  });

  test("marks one cell as today, which is the wizard's answer, as is every other cell for its air", () => {
    const view = fc.tuple(fc.constantFrom(...CHART_AXES), fc.constantFrom(...UNIT_SYSTEMS));
    fc.assert(
      fc.property(anyTune, anyAir, anyModel, view, (from, weather, model, [axis, units]) => {
        const cells = jetChart(adapting(from, weather), axis, units, model).rows.flatMap((row) => row.cells);
        expect(cells.filter((cell) => cell.today).map((cell) => cell.weather)).toEqual([weather]);
        expect(cells.map((cell) => cell.jet)).toEqual(cells.map((cell) => jetIn(from, cell.weather, model)));
      }),
      { ...SEEDED, numRuns: 20 },
    );
  });
});

describe('the jets to pack', () => {
  // By the same rule, a 125 at 20 °C in dry air is 127.2 at 0 °C and 123.0 at 40 °C.
  const request = adapting(tune({ weather: air({ humidityPct: 0 }) }));

  test('are all those recommended over the range, given either way round', () => {
    expect(packList(request, [0, 40], MODEL)).toEqual({ pack: [123, 124, 125, 126, 127], missing: [] });
    expect(packList(request, [40, 0], withJets([120, 122, 125, 128, 130]))).toEqual({
      pack: [122, 125, 128],
      missing: [],
    });
  });

  test('come with the sizes that would fill the gaps', () => {
    expect(packList(request, [0, 40], withJets([122]))).toEqual({ pack: [122], missing: [124, 126] });
  });
});
