/** @jest-environment node */
import { HOST, readOptions } from './options';

test("the address that holds users' data never changes", () => {
  expect([HOST, readOptions([]).port]).toEqual(['127.0.0.1', 8034]);
});

test.each([[['--port', '9000']], [['--port=9000']], [['-p', '9000']]])('%j chooses the port', (args) => {
  expect(readOptions(args).port).toBe(9000);
});

test.each(['0', '65536', '80.5', '-1', '1e3', 'abc', ''])('port "%s" is refused', (port) => {
  expect(() => readOptions([`--port=${port}`])).toThrow(`from 1 to 65535, not "${port}"`);
});

test('an unknown option is named', () => {
  expect(() => readOptions(['--prot', '9000'])).toThrow('--prot');
});
