import { onPhone } from './onPhone';

const LONATO = { lat: 45.43, lon: 10.5, altitudeM: 120 };
const DENVER = { lat: 39.74, lon: -104.99, altitudeM: 1600 };

const locate = () => require('../../src/platform/location').location.current();

test.each([
  ['android', LONATO],
  ['android', DENVER],
  ['ios', LONATO],
])('%s gives the altitude above the sea at %j', async (system, position) => {
  onPhone(system, { position });
  expect(Math.abs((await locate()).position.altitudeM - position.altitudeM)).toBeLessThan(5);
});

test.each([
  ['android', 'approximate'],
  ['android', 'indoors'],
  ['ios', 'approximate'],
])('%s, %s: there is a position, with no altitude', async (system, locating) => {
  onPhone(system, { position: LONATO, locating });
  expect(await locate()).toEqual({ ok: true, position: { ...LONATO, altitudeM: null } });
});

test.each([{ position: LONATO, locating: 'approximate' }, { position: 'denied' }])(
  'Android asks for permission only once: %j',
  async (state) => {
    const { askedForLocation } = onPhone('android', state);
    await locate();
    expect(askedForLocation).toHaveBeenCalledTimes(1);
  },
);

test('with location switched off there is no position', async () => {
  onPhone('android', { position: LONATO, locating: 'off' });
  expect(await locate()).toEqual({ ok: false, reason: 'unavailable' });
});
