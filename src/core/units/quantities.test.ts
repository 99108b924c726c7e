import { densityFromDensityAltitude, densityFromRelative } from '../air/density';
import { inRange, QUANTITY_RANGES, shownValue, stepValue } from './quantities';

test.each([
  ['temperatureC', 20, 68],
  ['temperatureC', -20, -4],
  ['pressureHpa', 1013.25, 29.92],
  ['altitudeM', 1609.344, 5280],
  ['airDensity', 1.225, 0.0765],
  ['maxSpeedKmh', 100, 62.1],
  ['distanceKm', 50, 31.1],
  ['exhaustTempC', 600, 1112],
  ['fuelDensity', 0.745, 0.745],
])('%s of %d is shown as %d in imperial units', (field, metric, imperial) => {
  expect(shownValue(field, metric, 'imperial')).toBe(imperial);
});

test('a value that rounds to zero has no minus sign', () => {
  expect(shownValue('temperatureC', -0.01, 'metric')).toBe(0);
});

test.each([
  ['temperatureC', 20.4, 1, 'metric', 21],
  ['temperatureC', 20.4, -1, 'metric', 20],
  ['temperatureC', 20, 1, 'imperial', 69],
  ['temperatureC', 50, 1, 'metric', 50],
  ['fuelDensity', 0.745, -1, 'metric', 0.74],
  ['airScrewTurns', 1.5, 1, 'metric', 1.75],
  ['pressureHpa', 1013.25, 1, 'imperial', 29.94],
])('%s of %d stepped by %d in %s units shows %d', (field, from, direction, units, shown) => {
  expect(shownValue(field, stepValue(field, from, direction, units), units)).toBe(shown);
});

test("whatever a meter's field accepts is a density that can be stored", () => {
  const densities = [
    ...Object.values(QUANTITY_RANGES.relativeAirDensityPct).map(densityFromRelative),
    ...Object.values(QUANTITY_RANGES.densityAltitudeM).map(densityFromDensityAltitude),
  ];
  expect(densities.filter((density) => !inRange('airDensity', density))).toEqual([]);
});
