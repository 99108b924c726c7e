import fc from 'fast-check';
import * as v from 'valibot';
import { MODEL, SEEDED, tune } from '../fixtures/tunes';
import { ProvenanceSchema } from '../records/reading';
import { readShare, writeShareCode } from './shareCode';

const setup = { ...tune(), name: 'Finale 🏁 <b>', trackName: 'Genk', lapTimeS: 52.3, maxSpeedKmh: null };
const code = writeShareCode(setup);

test('a setup comes back from a message that has wrapped and quoted its link', () => {
  const message = `Try this\n> carbtuner://receive?code=${code.slice(0, 50)}\n> ${code.slice(50)} ok?`;
  expect(readShare(message, MODEL)).toMatchObject({ ok: true, setup });
});

test('a link does not tell to the metre where its sender stood', () => {
  const weather = { ...setup.weather, stationName: 'Brescia', stationDistanceKm: 16.346 };
  expect(readShare(writeShareCode({ ...setup, weather }), MODEL).setup.weather.stationDistanceKm).toBe(16);
});

test.each([
  {
    ...setup.weather,
    dewPointC: 9,
    origins: { temperatureC: 'meter', humidityPct: 'typed', pressureHpa: 'assumed' },
  },
  {
    ...v.parse(ProvenanceSchema, setup.weather),
    kind: 'density',
    airDensity: 1.1,
    enteredAs: 'densityAltitudeM',
  },
])('$kind air arrives as it was entered, with the fuel’s ethanol and without its id', (weather) => {
  const sent = { ...setup, weather, ethanolPercent: 10, fuelId: 'mine' };
  expect(readShare(writeShareCode(sent), MODEL).setup).toEqual({ ...sent, fuelId: null });
});

test('a changed link is refused, or still gives the setup that was sent', () => {
  fc.assert(
    fc.property(fc.nat(code.length), fc.nat(5), fc.string({ maxLength: 3 }), (at, cut, put) => {
      const reading = readShare(code.slice(0, at) + put + code.slice(at + cut), MODEL);
      if (reading.ok) expect(reading.setup).toMatchObject(setup);
      else expect(['noCode', 'damaged', 'newer']).toContain(reading.reason);
    }),
    SEEDED,
  );
});

test.each([
  ['tooLong', code + ' '.repeat(100_000)],
  ['several', `${code} and ${writeShareCode({ ...setup, mainJet: 140 })}`],
  ['newer', code.replace('CARB2', 'CARB3')],
  ['noCode', 'See you on Sunday'],
])('a text is refused as %s', (reason, text) => {
  expect(readShare(text, MODEL)).toEqual({ ok: false, reason });
});
