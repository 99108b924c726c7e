import { clamped, linear, ticksIn } from './scale';

test('a value is placed in proportion, and within the axis where that is asked for', () => {
  expect(linear([1, 2], [100, 0])(1.25)).toBe(75);
  expect(linear([3, 3], [0, 10])(3)).toBe(5);
  expect([-5, 50, 120].map(clamped([0, 100], [30, 230]))).toEqual([30, 130, 230]);
});

test.each([
  [[0.94, 1.06], 2, [0.95, 1, 1.05]],
  [[0.93, 1.04], 4, [0.94, 0.96, 0.98, 1, 1.02, 1.04]],
  [[118, 143], 3, [120, 130, 140]],
  [[-3, 3], 3, [-2, 0, 2]],
])('%j in about %i steps is marked at round values', (span, count, ticks) => {
  expect(ticksIn(span, count)).toEqual(ticks);
});
