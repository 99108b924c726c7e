import { air } from '../fixtures/tunes';
import { readMetar } from '../weather/metar';
import { blankAirDraft, namedPressureKind } from './draft';
import { withAltitude, withReportAt } from './edit';
import { withMetar } from './report';
import { resolveAir } from './resolve';
import { jetFrom130, track, typeIn } from './testing/forms';

const NOW = '2026-03-24T08:10:00.000Z';
const DENVER = track('Denver', 1600, 'local');
const ORLANDO = { siteName: 'Orlando Intl', elevationM: 27 };

const pasted = (station, text = 'KMCO 240753Z 00000KT 10SM CLR 17/15 A3005', draft = blankAirDraft()) =>
  withMetar(draft, readMetar(text), station, NOW);

test('a METAR from far below the place asks where you are, and gives the jet for there', () => {
  const proven = air({ temperatureC: 25, humidityPct: 25, pressureHpa: 835, altitudeM: 1600 });
  const draft = pasted(ORLANDO);
  expect(resolveAir(draft, DENVER).problems).toEqual([{ code: 'stationElsewhere' }]);
  expect(jetFrom130(proven, resolveAir(withAltitude(draft, null, 27), null).weather)).toBe(137);
});

test('it asks too where the altitude was carried over and no track is named', () => {
  const draft = pasted(ORLANDO, undefined, blankAirDraft({ altitudeM: 1600 }));
  expect(resolveAir(draft, null).problems).toEqual([{ code: 'stationElsewhere' }]);
});

test('whoever really is up there gets the air with a caution, and is asked again at the next place', () => {
  const draft = withReportAt(pasted({ siteName: 'Valley', elevationM: 276 }), 1600);
  expect(resolveAir(draft, DENVER).weather).toMatchObject({ altitudeM: 1600, caveats: ['distant'] });
  expect(resolveAir(draft, track('Summit', 2500)).ok).toBe(false);
});

test('an unknown station is asked about only where mistaking the place would run lean', () => {
  expect(resolveAir(pasted(null), DENVER).problems).toEqual([{ code: 'stationElsewhere' }]);
  expect(resolveAir(pasted(null), track('Lonato', 120)).weather.caveats).toEqual([]);
});

test("a METAR's pressure stays sea level when it is stepped, and teaches the track nothing", () => {
  const stepped = typeIn({ pressureHpa: 1018 }, pasted({ siteName: 'Near', elevationM: 250 }), NOW);
  expect(resolveAir(stepped, track('Hill', 260, 'local')).weather).toMatchObject({
    pressureHpa: 1018,
    pressureKind: 'seaLevel',
  });
  expect(namedPressureKind(stepped)).toBeNull();
});

test("a barometer's figure typed over a METAR's is asked about", () => {
  const retyped = typeIn({ pressureHpa: 985 }, pasted({ siteName: 'Near', elevationM: 250 }), NOW);
  expect(resolveAir(retyped, track('Hill', 260, 'local')).problems).toMatchObject([{ likelyKind: 'local' }]);
});

test("a retyped temperature is marked as typed, and the rest stays the station's", () => {
  expect(
    resolveAir(typeIn({ temperatureC: 12, altitudeM: 30 }, pasted(ORLANDO), NOW), null).weather,
  ).toMatchObject({
    origins: { temperatureC: 'typed', humidityPct: 'station', pressureHpa: 'station' },
    stationName: 'Orlando Intl',
    observedAt: '2026-03-24T07:53:00.000Z',
  });
});

test('a gap in a METAR takes nothing from earlier air', () => {
  const earlier = typeIn({ temperatureC: 20, humidityPct: 50, pressureHpa: 1000, altitudeM: 0 });
  const draft = pasted(null, 'KEVB 240747Z 28004KT 10SM SCT030 31/ A3006', earlier);
  expect(resolveAir(draft, null).problems).toEqual([{ code: 'missing', field: 'humidityPct' }]);
  expect(resolveAir(typeIn({ humidityPct: 70 }, draft, NOW), null).weather).toMatchObject({
    temperatureC: 31,
    pressureHpa: 1017.9,
    pressureKind: 'seaLevel',
    stationName: 'KEVB',
  });
});
