import { currentPosition } from './currentPosition';

const finding = (coords) => (found) => found({ coords });
const failing = (code) => (_, failed) => failed({ code });

test.each([
  ['a satellite fix', { altitude: 1612.4, altitudeAccuracy: 8 }, 1612.4],
  ['a place below the sea', { altitude: -4, altitudeAccuracy: null }, -4],
  ['a browser with no altitude', { altitude: null, altitudeAccuracy: null }, null],
  ['Android with no altitude', { altitude: 0 }, null],
  ['iOS with an invalid altitude', { altitude: 12, altitudeAccuracy: -1 }, null],
])('reads %s', async (_, height, altitudeM) => {
  expect(await currentPosition(finding({ latitude: 45.4, longitude: 10.5, ...height }), 'sea')).toEqual({
    ok: true,
    position: { lat: 45.4, lon: 10.5, altitudeM },
  });
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
])('error %i means %s', async (code, reason) => {
  expect(await currentPosition(failing(code), 'sea')).toEqual({ ok: false, reason });
});
