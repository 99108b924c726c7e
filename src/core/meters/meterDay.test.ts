import { expect, test } from '@jest/globals';
import { daysOf, endsInRise } from './meterDay';

const SUN = { 0: 14, 10: 14, 20: 15, 25: 30, 30: 39, 40: 41, 50: 42 };

test.each([
  ['left in the sun, and steady by the end', SUN, true],
  ['back in the shade', { ...SUN, 70: 16 }, false],
  ['warming in small steps', { 0: 20, 11: 24.5, 22: 29 }, true],
  ['picked up in the last seconds', { 0: 20, 0.25: 26 }, true],
  ['a morning’s warming', { 0: 12, 60: 16, 120: 20, 180: 23 }, false],
])('whether a day ends in a rise: %s', (_, byMinute, expected) => {
  const log = Object.entries(byMinute).map(([minute, temperatureC]) => ({
    at: new Date(2027, 4, 1, 10, 0, Number(minute) * 60).toISOString(),
    temperatureC,
    humidityPct: 40,
    pressureHpa: 999,
  }));
  expect(daysOf(log).map(endsInRise)).toEqual([expected]);
});
