import { expect, test } from '@jest/globals';
import { utf8InSteps } from './longText';
import { finish } from './steps';

test('a long text is encoded in steps to the same bytes as in one go', () => {
  const text = `é${'🏁🏁🏁\n'.repeat(200_000)}no line end`;
  expect([...utf8InSteps(text)].length).toBeGreaterThan(4);
  expect(Buffer.from(text).equals(finish(utf8InSteps(text)))).toBe(true);
});
