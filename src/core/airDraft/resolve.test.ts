import fc from 'fast-check';
import * as v from 'valibot';
import { computeAir } from '../air/density';
import { ReadingSchema } from '../records/reading';
import { readMetar } from '../weather/metar';
import {
  AIR_MODES,
  AirDraftSchema,
  airDraftFrom,
  blankAirDraft,
  withMetar,
  withMode,
  withPressureKind,
  withValue,
} from './draft';
import { resolveAir } from './resolve';

const NOW = '2026-05-02T08:00:00.000Z';
const EARLIER = '2026-05-01T08:00:00.000Z';

const typeIn = (values, draft = blankAirDraft()) =>
  Object.entries(values).reduce((next, [field, value]) => withValue(next, field, value), draft);
const typed = (pressureHpa, altitudeM, kind?) => {
  const draft = typeIn({ temperatureC: 20, humidityPct: 50, pressureHpa, altitudeM });
  return kind ? withPressureKind(draft, kind) : draft;
};
const resolve = (draft) => resolveAir(draft, NOW);

const STATION = {
  kind: 'measured',
  temperatureC: 22.8,
  humidityPct: 65.87,
  pressureHpa: 1025.1,
  pressureKind: 'seaLevel',
  altitudeM: 1656,
  source: 'station',
  stationName: 'Denver',
  stationDistanceKm: 12,
  observedAt: EARLIER,
  caveats: ['stale'],
};

describe('the kind of a typed pressure', () => {
  test('is local up to 50 m, and has to be given above', () => {
    expect(resolve(typed(1013, 50)).weather).toMatchObject({
      pressureKind: 'local',
      source: 'manual',
      observedAt: NOW,
    });
    expect(resolve(typed(1013, 51)).problems).toEqual([{ code: 'pressureKindMissing' }]);
  });

  test('a blank altitude is missing, not 0', () => {
    expect(resolve(typed(1013, null)).problems).toEqual([{ code: 'missing', field: 'altitudeM' }]);
  });

  test('a forecast of 1011 at 1,600 m is about 833 at the track', () => {
    const { weather } = resolve(typed(1011, 1600, 'seaLevel'));
    expect(computeAir(weather).localPressureHpa).toBeCloseTo(833, 0);
  });

  test.each([
    [807.6, 1600, 'local'],
    [745, 2600, 'local'],
    [900, 0, 'local'],
  ])('%d hPa at %d m is accepted as %s', (pressureHpa, altitudeM, pressureKind) => {
    expect(resolve(typed(pressureHpa, altitudeM, pressureKind)).weather).toMatchObject({
      pressureHpa,
      pressureKind,
    });
  });

  test('890 marked sea level at 1,080 m is questioned until it is corrected or confirmed', () => {
    const draft = typed(890, 1080, 'seaLevel');
    expect(resolve(draft).problems).toMatchObject([{ likelyKind: 'local', confirmable: true }]);
    expect(resolve(withPressureKind(draft, 'local')).ok).toBe(true);
    const confirmed = { ...draft, confirmed: true };
    expect(resolve(confirmed).weather.pressureKind).toBe('seaLevel');
    expect(resolve(withValue(confirmed, 'pressureHpa', 891)).ok).toBe(false);
    expect(resolve(airDraftFrom(resolve(confirmed).weather)).ok).toBe(true);
  });

  test('1011 marked local at 1,600 m cannot be confirmed', () => {
    const { problems } = resolve({ ...typed(1011, 1600, 'local'), confirmed: true });
    expect(problems).toMatchObject([{ likelyKind: 'seaLevel', confirmable: false }]);
  });

  test('760 at sea level is offered as mmHg', () => {
    expect(resolve(typed(760, 0)).problems).toMatchObject([
      { likelyKind: null, fromMmHg: expect.closeTo(1013.25, 1) },
    ]);
  });

  test('comes from the track, unless the track is too low for anyone to have chosen it', () => {
    const reading = { temperatureC: 20, humidityPct: 50, pressureHpa: 1000 };
    const high = typeIn(reading, blankAirDraft({ altitudeM: 200, pressureKind: 'seaLevel' }));
    expect(resolve(high).weather).toMatchObject({ altitudeM: 200, pressureKind: 'seaLevel' });
    const moved = typeIn(
      { ...reading, altitudeM: 200 },
      blankAirDraft({ altitudeM: 0, pressureKind: 'local' }),
    );
    expect(resolve(moved).problems).toEqual([{ code: 'pressureKindMissing' }]);
  });

  test("is never inherited from a station's report", () => {
    const retyped = withValue(airDraftFrom({ ...STATION, altitudeM: 200 }), 'pressureHpa', 990);
    expect(resolve(retyped).problems).toEqual([{ code: 'pressureKindMissing' }]);
  });
});

describe('a pit meter', () => {
  test('a dew point stands in for humidity, up to a degree above the temperature', () => {
    const withDewPoint = (dewPointC) => resolve(typeIn({ dewPointC }, withMode(typed(1013, 0), 'dewPointC')));
    expect(withDewPoint(9.3).weather.humidityPct).toBeCloseTo(50, 0);
    expect(withDewPoint(21).weather.humidityPct).toBe(100);
    expect(withDewPoint(21.1).problems).toEqual([{ code: 'dewPointAboveTemperature' }]);
  });

  test.each([
    ['relativeAirDensityPct', 96, 1.176],
    // The ICAO standard atmosphere at 1,000 m.
    ['densityAltitudeM', 1000, 1.1116],
  ])('%s of %d is enough', (mode, figure, airDensity) => {
    const { weather } = resolve(typeIn({ [mode]: figure }, withMode(blankAirDraft(), mode)));
    expect(weather).toMatchObject({ kind: 'density', airDensity: expect.closeTo(airDensity, 3) });
  });
});

describe('a filled form', () => {
  test.each([
    STATION,
    { ...STATION, source: 'manual', altitudeM: 10, stationName: null, stationDistanceKm: null },
    v.parse(ReadingSchema, { ...STATION, kind: 'density', source: 'manual', airDensity: 1.1234567890123 }),
  ])('resolves to what filled it, also after being stored: %#', (weather) => {
    const stored = v.parse(AirDraftSchema, JSON.parse(JSON.stringify(airDraftFrom(weather))));
    expect(resolve(stored).weather).toEqual(weather);
  });

  test('stays marked until both temperature and pressure are new', () => {
    const newPressure = withPressureKind(withValue(airDraftFrom(STATION), 'pressureHpa', 830), 'local');
    expect(resolve(newPressure).weather).toMatchObject({ source: 'manual', caveats: ['stale'] });
    expect(resolve(withValue(newPressure, 'temperatureC', 25)).weather.caveats).toEqual([]);
  });

  test('takes nothing from earlier air where a METAR has a gap', () => {
    const metar = readMetar('KEVB 221447Z 28004KT 10SM SCT030 31/ A3006');
    const draft = withMetar(typed(1000, 0), metar, { observedAt: EARLIER, caveats: [] });
    expect(resolve(draft).problems).toEqual([{ code: 'missing', field: 'humidityPct' }]);
    expect(resolve(withValue(draft, 'humidityPct', 70)).weather).toMatchObject({
      temperatureC: 31,
      pressureHpa: 1017.9,
      pressureKind: 'seaLevel',
      source: 'metar',
    });
  });
});

test('any form gives a weather that can be stored, or says why not', () => {
  const around = (min, max) =>
    fc.oneof({ weight: 8, arbitrary: fc.integer({ min, max }) }, fc.constantFrom(null, Number.NaN));
  const values = fc.record({
    temperatureC: around(-25, 55),
    humidityPct: around(-5, 105),
    dewPointC: around(-65, 55),
    pressureHpa: around(500, 1100),
    altitudeM: around(-200, 4100),
    relativeAirDensityPct: around(40, 130),
    densityAltitudeM: around(-3000, 7500),
  });
  const pressureKind = fc.constantFrom('local', 'seaLevel', null);
  fc.assert(
    fc.property(
      fc.record({ mode: fc.constantFrom(...AIR_MODES), values, pressureKind, confirmed: fc.boolean() }),
      (form) => {
        const draft = { ...form, filled: null };
        const { ok, weather, problems } = resolve(draft);
        const seaLevel = weather?.kind === 'measured' ? computeAir(weather).seaLevelPressureHpa : 1000;
        const sound = ok
          ? v.is(ReadingSchema, weather) && seaLevel >= 850 && seaLevel <= 1085
          : problems.length > 0;
        return sound && v.is(AirDraftSchema, draft);
      },
    ),
    { seed: 3, numRuns: 3000 },
  );
});
