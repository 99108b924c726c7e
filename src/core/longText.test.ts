import { expect, test } from '@jest/globals';
import { utf8InSteps } from './longText';
import { finish } from './steps';

test('a long text is encoded in steps to the same bytes as in one go', () => {
  const pieces = ['é', '', '🏁🏁🏁\n', 'no line end'];
  expect([...utf8InSteps(pieces)].length).toBeGreaterThanOrEqual(pieces.length);
  expect(Buffer.from(pieces.join('')).equals(finish(utf8InSteps(pieces)))).toBe(true);
});
