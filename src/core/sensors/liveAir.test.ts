import { expect, test } from '@jest/globals';
import { confirmRise, hear, isReadingDue, NO_LIVE_AIR, trendOf } from './liveAir';

const MINUTE = 60_000;
const at = (minute, temperatureC, humidityPct = 50, pressureHpa = 1000) => ({
  atMs: minute * MINUTE,
  temperatureC,
  humidityPct,
  pressureHpa,
});
const after = (...samples) => samples.reduce(hear, NO_LIVE_AIR);
const ramp = (minutes, temperatureAt) =>
  Array.from({ length: minutes + 1 }, (_, minute) => at(minute, temperatureAt(minute)));
const used = ({ latest }) => [
  latest.temperatureC?.value,
  latest.humidityPct?.value,
  latest.pressureHpa?.value,
];

test('a missing or impossible value leaves the last one, with its own time', () => {
  expect(after(at(0, 20), at(1, 21, null, 1155.34)).latest).toEqual({
    temperatureC: { value: 21, atMs: MINUTE },
    humidityPct: { value: 50, atMs: 0 },
    pressureHpa: { value: 1000, atMs: 0 },
  });
  expect(after(at(0, 163.835, 163.835, 1155.34), at(1, -163.835, 0, 500))).toEqual(NO_LIVE_AIR);
  expect(used(after(at(0, 20), at(1, 58, 8, 999)))).toEqual([20, 50, 999]);
});

test.each([
  ['exactly 5 °C in ten minutes', [at(0, 20), at(10, 25)], 25, undefined],
  ['just over 5 °C in ten minutes', [at(0, 20), at(10, 25.1)], 20, 25.1],
  ['a sudden fall', [at(0, 30), at(1, 20)], 20, undefined],
  [
    'exactly 8 °C an hour, for two hours',
    ramp(120, (minute) => 10 + Math.floor(minute / 7.5)),
    26,
    undefined,
  ],
  ['15 °C in an hour', ramp(60, (minute) => 10 + minute / 4), 10, 25],
  ['4.5 °C every 11 minutes', [0, 1, 2, 3, 4, 5].map((step) => at(step * 11, 20 + step * 4.5)), 20, 42.5],
  ['a degree a minute', ramp(8, (minute) => 20 + minute), 20, 28],
  ['a jump, then hours of creep', ramp(480, (minute) => (minute ? 26 + minute / 240 : 20)), 20, 28],
  ['hovering at the limit', [at(0, 20), at(1, 25.2), at(2, 24.8)], 20, 24.8],
  ['back in the shade', [at(0, 20), at(1, 30), at(15, 21)], 21, undefined],
  ['far hotter than the reading stored 40 minutes ago', [at(0, 20), at(40, 29)], 20, 29],
  ['a morning’s warming, unheard', [at(0, 12), at(240, 22)], 22, undefined],
  ['the day after a hold', [at(0, 10), at(1, 20), at(900, 25)], 25, undefined],
])('what is used and what is held: %s', (_, samples, usedC, heldC) => {
  const live = after(...samples);
  expect([live.latest.temperatureC.value, live.held?.temperatureC.value]).toEqual([usedC, heldC]);
});

test('humidity is held with the temperature and pressure is not, until the rise is confirmed', () => {
  const live = after(at(0, 20), at(1, 30, 28, 998), { atMs: 2 * MINUTE, humidityPct: 27 });
  expect(used(live)).toEqual([20, 50, 998]);
  const confirmed = confirmRise(live);
  expect(used(confirmed)).toEqual([30, 27, 998]);
  expect(used(hear(confirmed, at(3, 31)))[0]).toBe(31);
  expect(used(hear(confirmed, at(3, 36)))[0]).toBe(30);
});

test('the trend covers from five minutes to an hour', () => {
  expect(trendOf(after(at(0, 20), at(4, 22)))).toBeNull();
  expect(trendOf(after(at(0, 20), at(20, 20.3))).direction).toBe('steady');
  expect(trendOf(after(at(0, 20), at(20, 18))).direction).toBe('cooling');
  expect(trendOf(after(...ramp(120, (minute) => 10 + minute / 20)))).toEqual({
    direction: 'warming',
    changeC: 3,
    overMs: 60 * MINUTE,
  });
});

test('a reading is due at first and every ten minutes, but not from silence, a hold or a dropped temperature', () => {
  expect(isReadingDue(NO_LIVE_AIR, null)).toBe(false);
  expect(isReadingDue(after(at(0, 20)), null)).toBe(true);
  expect(isReadingDue(after(at(9.9, 20)), 0)).toBe(false);
  expect(isReadingDue(after(at(10, 20)), 0)).toBe(true);
  expect(isReadingDue(after(at(10, 20), at(11, 30)), 0)).toBe(false);
  expect(isReadingDue(after(at(0, 20), at(11, 60)), 0)).toBe(false);
});
