import fc from 'fast-check';
import { readRoutePath, routePath } from './routePath';

test('writes a route as its name and query', () => {
  expect(routePath('parts', {})).toBe('parts');
  expect(routePath('wizard', { setupId: 'a b&c', kartId: undefined })).toBe('wizard?setupId=a%20b%26c');
});

test('any text survives as a parameter', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', minLength: 1 }), (setupId) => {
      expect(readRoutePath(routePath('setup', { setupId }))).toEqual({ name: 'setup', params: { setupId } });
    }),
    { seed: 1 },
  );
});

test('reads the slash that some apps add before the query', () => {
  expect(readRoutePath('setup/?setupId=1')).toEqual({ name: 'setup', params: { setupId: '1' } });
});

test('reads the names that links of the first release carry', () => {
  expect(readRoutePath('board')).toEqual({ name: 'today', params: {} });
  expect(readRoutePath('home')).toEqual({ name: 'simulation', params: {} });
});

test.each(['', 'nowhere', 'constructor', 'setup', 'setup?setupId=', 'setup?id=1', 'setup?setupId=%E0%A4%A'])(
  'refuses %j',
  (path) => expect(readRoutePath(path)).toBeNull(),
);
