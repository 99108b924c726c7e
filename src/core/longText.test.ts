import { expect, test } from '@jest/globals';
import { inPieces, utf8InSteps } from './longText';
import { finish } from './steps';

test('a long text is encoded in steps to the same bytes as in one go', () => {
  const pieces = ['é', '', '🏁🏁🏁\n', 'no line end'];
  expect([...utf8InSteps(pieces)].length).toBeGreaterThanOrEqual(pieces.length);
  expect(Buffer.from(pieces.join('')).equals(finish(utf8InSteps(pieces)))).toBe(true);
});

test('short parts make one piece, and a long text several that add up to it', () => {
  expect(inPieces(['a', 'b', 'c'])).toEqual(['abc']);
  const parts = [...'abcde'].map((letter) => letter.repeat(300_000));
  expect(inPieces(parts).map(({ length }) => length)).toEqual([600_000, 600_000, 300_000]);
  expect(inPieces(parts).join('')).toBe(parts.join(''));
});
