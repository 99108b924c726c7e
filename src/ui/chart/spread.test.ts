import { spread } from './spread';

test('the letters of lines that lie close stand apart, in the order of their lines and within the graph', () => {
  expect(spread([52, 50, 51, 10], 12, 0, 100)).toEqual([74, 50, 62, 10]);
  expect(spread([99, 100, 98], 12, 0, 100)).toEqual([88, 100, 76]);
});
