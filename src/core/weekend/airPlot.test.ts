import { air } from '../fixtures/tunes';
import { airPlotOf } from './airPlot';
import { outingsOf } from './outings';

const timed = (time, temperatureC) => ({
  at: `2026-05-${time}:00.000Z`,
  weather:
    temperatureC === null ? null : air({ temperatureC, humidityPct: 0, pressureHpa: 1013.25, altitudeM: 0 }),
});
const plotOf = (runs, readings) =>
  airPlotOf(
    outingsOf(runs.map((run) => ({ ...run, utcOffsetMin: 120, kartId: 'k', outing: null }))),
    readings,
  ).map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(0)}`);

// Dry air at standard pressure is 288.15 K over its temperature as dense as standard air.
test('readings between two outings stand by their time, and those of another day are left out', () => {
  const runs = [timed('02T08:00', 15), timed('02T12:00', 30)];
  const readings = [timed('01T12:00', 0), timed('02T06:00', 0), timed('02T09:00', 21)];
  expect(plotOf(runs, readings)).toEqual(['-0.30 105', '0.00 100', '0.25 98', '1.00 95', '1.30 95']);
});

test('a day’s only outing is a level stretch, and one without air is left out', () => {
  expect(plotOf([timed('02T08:00', null), timed('03T08:00', 15)], [])).toEqual([
    '0.70 100',
    '1.00 100',
    '1.30 100',
  ]);
});
