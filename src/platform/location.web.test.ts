// At Lonato, EGM96 puts the sea 43.8 m above the ellipsoid.
test.each([
  ['Mozilla/5.0 (Linux; Android 10; K)', 163.8],
  ['Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X)', 120],
])('the browser %s finds Lonato at 120 m', async (userAgent, altitude) => {
  const getCurrentPosition = (found) => found({ coords: { latitude: 45.43, longitude: 10.5, altitude } });
  const value = { userAgent, geolocation: { getCurrentPosition } };
  Object.defineProperty(globalThis, 'navigator', { value, configurable: true });
  jest.resetModules();
  const { position } = await require('./location.web').location.current();
  expect(Math.abs(position.altitudeM - 120)).toBeLessThan(5);
});
