import fc from 'fast-check';
import { computeAir } from '../air/density';
import { answer } from '../answer/answer';
import { kartFacts } from '../fixtures/engines';
import { air, anyAir, anyModel, density, MODEL, SEEDED, withJets } from '../fixtures/tunes';
import { UNIT_SYSTEMS } from '../records/preferences';
import { changeOver } from './changeOver';
import { CHART_AXES, jetChart } from './jetChart';

const DRY = air({ humidityPct: 0 });
const provenIn = (weather, fitted?) => kartFacts({ proofs: [{ weather }], fitted });
const jetIn = (facts, weather, model) => answer(facts, { weather }, model).toRun?.jetting.mainJet ?? null;
const chartOf = (facts, weather, axis = 'pressureHpa', units = 'metric', model = MODEL) =>
  jetChart(facts, { weather }, { axis, units }, model);
const anyKart = fc
  .tuple(anyAir, fc.option(fc.integer({ min: 115, max: 135 })))
  .map(([weather, mainJet]) => provenIn(weather, mainJet && { mainJet }));

describe('change-over points', () => {
  test('lie where the ideal is halfway between two jets', () => {
    // In dry air the jet goes with T^-¼: 293.15 K × (125 / 125.5)⁴ and × (125 / 124.5)⁴.
    expect(changeOver(provenIn(DRY), { weather: DRY }, MODEL)).toEqual({
      jet: 125,
      along: 'temperatureC',
      from: { value: expect.closeTo(15.36, 2), nextJet: 126 },
      to: { value: expect.closeTo(24.74, 2), nextJet: 124 },
    });
  });

  test('of a fitted jet lie where it is 1% lean and 2% rich', () => {
    // The mixture goes with √T: 293.15 K × 0.99² and × 1.02².
    const { from, to } = changeOver(provenIn(DRY, {}), { weather: DRY }, MODEL);
    expect([from.value, to.value]).toEqual([expect.closeTo(14.17, 2), expect.closeTo(31.84, 2)]);
  });

  test('are densities when only the density is known', () => {
    const { along, from, to } = changeOver(provenIn(density(1.2)), { weather: density(1.2) }, MODEL);
    expect([along, from.value, to.value]).toEqual([
      'airDensity',
      expect.closeTo(1.1809, 4),
      expect.closeTo(1.2193, 4),
    ]);
  });

  test('agree with the answer just inside and just outside', () => {
    fc.assert(
      fc.property(anyKart, anyAir, anyModel, (facts, weather, model) => {
        const span = changeOver(facts, { weather }, model);
        const at = (temperatureC) => jetIn(facts, { ...weather, temperatureC }, model);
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
  const kart = provenIn(air());

  test("has round steps in the user's units, with today's values in place of the nearest", () => {
    const metric = chartOf(kart, air({ temperatureC: 21.5 }));
    expect(metric.columns.values).toEqual([990, 1000, 1013, 1020, 1030]);
    expect(metric.rows.values).toEqual([0, 5, 10, 15, 21.5, 25, 30, 35, 40]);
    expect(chartOf(kart, air({ temperatureC: 21.5 }), 'pressureHpa', 'imperial').rows.values[0]).toBeCloseTo(
      -1.11,
      2,
    );
  });

  test('runs from the sea to 4,000 m, wherever it is drawn', () => {
    expect(chartOf(kart, air({ altitudeM: 120 }), 'altitudeM').rows.values).toEqual([
      0, 120, 500, 1000, 1500, 2000, 2500, 3000, 3500, 4000,
    ]);
    const feet = chartOf(kart, air(), 'altitudeM', 'imperial').rows.values.map((m) => Math.round(m / 0.3048));
    expect(feet).toEqual([0, 1500, 3000, 4500, 6000, 7500, 9000, 10500, 12000, 13123]);
  });

  test('lowers a barometer reading as it climbs', () => {
    const { cells } = chartOf(kart, air({ pressureHpa: 1013.25 }), 'altitudeM');
    // The standard atmosphere at 1,000 and 4,000 m.
    expect(computeAir(cells[2][0].weather).localPressureHpa).toBeCloseTo(898.75, 1);
    expect(computeAir(cells[8][0].weather).localPressureHpa).toBeCloseTo(616.4, 1);
  });

  test('runs along the density where that is all that is known', () => {
    const { rows, columns, cells } = chartOf(kart, density(1.225 * 1.031));
    expect(columns).toBeNull();
    expect(rows.values).toEqual([96, 98, 100, 102, expect.closeTo(103.1), 106, 108, 110, 112]);
    // 125 × (ρ / 1.1986)^¼
    expect(cells.map(([cell]) => cell.parts.mainJet)).toEqual([124, 125, 126, 126, 127, 128, 128, 129, 129]);
  });

  test('shows a fitted jet that the box lacks only where it can stay', () => {
    const { rows, cells } = chartOf(
      provenIn(DRY, {}),
      DRY,
      'pressureHpa',
      'metric',
      withJets([123, 124, 126, 127]),
    );
    expect(cells.flat().filter(({ parts, leave }) => parts?.mainJet === 125 && !leave)).toEqual([]);
    expect(rows.values.filter((_, row) => cells[row][2].leave)).toEqual([15, 20, 25, 30]);
  });

  test('has one cell for the air asked about, and each cell is the answer for its own air', () => {
    const view = fc.tuple(fc.constantFrom(...CHART_AXES), fc.constantFrom(...UNIT_SYSTEMS));
    const meter = fc
      .tuple(
        fc.integer({ min: 700, max: 1400 }),
        fc.constantFrom('relativeAirDensityPct', 'densityAltitudeM'),
      )
      .map(([grams, enteredAs]) => ({ ...density(grams / 1000), enteredAs }));
    fc.assert(
      fc.property(
        anyKart,
        fc.oneof(anyAir, meter),
        anyModel,
        view,
        (facts, weather, model, [axis, units]) => {
          const cells = chartOf(facts, weather, axis, units, model).cells.flat();
          expect(cells.filter((cell) => cell.own).map((cell) => cell.weather)).toEqual([weather]);
          expect(cells.map(({ parts }) => parts?.mainJet ?? null)).toEqual(
            cells.map((cell) => jetIn(facts, cell.weather, model)),
          );
        },
      ),
      { ...SEEDED, numRuns: 30 },
    );
  });
});
