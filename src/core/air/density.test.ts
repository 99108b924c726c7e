import fc from 'fast-check';
import { publishedRows } from '../fixtures/published';
import { air, anyAir, density, SEEDED } from '../fixtures/tunes';
import {
  airDensityOf,
  computeAir,
  densityAltitudeFromDensity,
  densityFromDensityAltitude,
  densityFromRelative,
} from './density';
import { humidityFromDewPoint, saturationVapourPressureHpa } from './humidity';
import { localFromSeaLevel } from './pressure';

const airOf = (row) =>
  computeAir(air({ temperatureC: row.temp_c, humidityPct: row.rh_pct, pressureHpa: row.pressure_hpa }));

const ANSWERS = {
  saturation_vapour_pressure: (row) => saturationVapourPressureHpa(row.temp_c),
  air_density: (row) => airOf(row).airDensity,
  density_altitude: (row) =>
    row.density_kg_m3 ? densityAltitudeFromDensity(row.density_kg_m3) : airOf(row).densityAltitudeM,
  station_pressure: (row) => localFromSeaLevel(row.qnh_hpa, row.altitude_m),
  relative_humidity: (row) => humidityFromDewPoint(row.temp_c, row.dewpoint_c),
};

const ORACLES = publishedRows('air-oracles.csv');

test.each(ORACLES)('$quantity is $expected $unit, as in $source', (row) => {
  expect(Math.abs(ANSWERS[row.quantity](row) - row.expected)).toBeLessThanOrEqual(row.abs_tolerance);
});

test('dew points agree with those given beside the density altitudes', () => {
  const rows = ORACLES.filter((row) => row.dewpoint_c !== null && row.rh_pct !== null);
  expect(rows).toHaveLength(16);
  for (const row of rows) expect(Math.abs(airOf(row).dewPointC - row.dewpoint_c)).toBeLessThan(0.1);
});

test('dry air has no dew point, and is all dry-air density', () => {
  const dry = computeAir(air({ temperatureC: 15, humidityPct: 0, pressureHpa: 1013.25 }));
  expect(dry).toMatchObject({ dewPointC: null, vapourPressureHpa: 0, dryAirDensity: dry.airDensity });
  expect(dry.relativeAirDensityPct).toBeCloseTo(100, 2);
});

test('dry-air density leaves out the vapour, 8.65 g/m³ at 20 °C and 50%', () => {
  const { airDensity, dryAirDensity } = computeAir(air());
  expect(airDensity - dryAirDensity).toBeCloseTo(0.00865, 4);
});

test('a forecast of 1011 hPa at 1,600 m is about 833 at the track', () => {
  const reading = air({ pressureHpa: 1011, pressureKind: 'seaLevel', altitudeM: 1600 });
  expect(computeAir(reading).localPressureHpa).toBeCloseTo(833, 0);
});

test('a barometer reading is never reduced for altitude', () => {
  expect(computeAir(air({ pressureHpa: 807.6, altitudeM: 1600 })).localPressureHpa).toBe(807.6);
});

test('a bare density is taken as it stands', () => {
  expect(airDensityOf(density(1.1))).toBe(1.1);
});

test('each conversion is undone by its inverse', () => {
  fc.assert(
    fc.property(anyAir, (reading) => {
      const derived = computeAir(reading);
      const local = computeAir({ ...reading, pressureKind: 'local', pressureHpa: derived.localPressureHpa });
      expect(local.seaLevelPressureHpa).toBeCloseTo(reading.pressureHpa, 8);
      expect(densityFromDensityAltitude(derived.densityAltitudeM)).toBeCloseTo(derived.airDensity, 10);
      expect(densityFromRelative(derived.relativeAirDensityPct)).toBeCloseTo(derived.airDensity, 10);
      if (derived.dewPointC === null) return;
      expect(humidityFromDewPoint(reading.temperatureC, derived.dewPointC)).toBeCloseTo(
        reading.humidityPct,
        8,
      );
    }),
    SEEDED,
  );
});
