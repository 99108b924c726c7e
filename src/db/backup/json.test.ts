import { expect, test } from '@jest/globals';
import { finish } from '../../core/steps';
import { parseInSteps } from './json';

const records = Array.from({ length: 3000 }, (_, id) => ({
  id,
  note: `é🏁 },\n{ "${id}" ],`,
  seen: [[id], null],
}));
const file = { app: 'carb-tuner', runs: records, settings: { parts: records }, notes: [] };
const byLine = JSON.stringify(file).replaceAll('{"id"', '\n{"id"');

const steps = (text) => parseInSteps(Buffer.from(text));

test.each([
  ['a record a line', byLine],
  ['Windows line ends and a byte order mark', `\ufeff${byLine.replaceAll('\n', '\r\n')}`],
  ['indents', JSON.stringify(file, null, 2)],
  ['one line', JSON.stringify(file)],
])('a long file with %s reads as it was written', (_, text) => {
  expect(finish(steps(text))).toEqual(file);
});

test('a long backup leaves the screen its turns', () => {
  expect([...steps(byLine)].length).toBeGreaterThan(10);
});

test.each([
  ['cut at the end of a record', byLine.slice(0, byLine.lastIndexOf('\n') + 1)],
  ['with a comma lost in the middle', byLine.replace(',\n{"id":1500', '\n{"id":1500')],
])('a long backup %s is refused', (_, text) => {
  expect(() => finish(steps(text))).toThrow(expect.objectContaining({ refusal: { code: 'cutShort' } }));
});
