import fc from 'fast-check';
import * as v from 'valibot';
import { computeAir } from '../air/density';
import { air, density } from '../fixtures/tunes';
import { allFrom, ReadingSchema } from '../records/reading';
import { AIR_MODES, AirDraftSchema, altitudeOf, blankAirDraft, namedPressureKind } from './draft';
import { withAltitude, withMode, withPressureConfirmed, withPressureKind } from './edit';
import { airDraftFrom } from './fromReading';
import { resolveAir } from './resolve';
import { at, jetFrom130, NOW, track, typeIn } from './testing/forms';

const EARLIER = at(9, 0, 1);

const typed = (pressureHpa, altitudeM, kind?) => {
  const draft = typeIn({ temperatureC: 20, humidityPct: 50, pressureHpa, altitudeM });
  return kind ? withPressureKind(draft, kind) : draft;
};
const resolve = (draft, place = null) => resolveAir(draft, place);
const stored = (draft) => v.parse(AirDraftSchema, JSON.parse(JSON.stringify(draft)));

const STATION = {
  kind: 'measured',
  temperatureC: 22.8,
  humidityPct: 65.87,
  pressureHpa: 1025.1,
  pressureKind: 'seaLevel',
  altitudeM: 1656,
  origins: allFrom('station'),
  stationName: 'Denver',
  stationDistanceKm: 12,
  observedAt: EARLIER,
  caveats: ['stale'],
};

describe('the kind of a typed pressure', () => {
  test('is local up to 50 m, and has to be given above', () => {
    expect(resolve(typed(1013, 50)).weather).toMatchObject({
      pressureKind: 'local',
      origins: allFrom('typed'),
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
    const confirmed = withPressureConfirmed(draft, null);
    expect(resolve(confirmed).weather.pressureKind).toBe('seaLevel');
    expect(resolve(typeIn({ pressureHpa: 891 }, confirmed)).ok).toBe(false);
    expect(resolve(typeIn({ altitudeM: 1100 }, confirmed)).ok).toBe(false);
    expect(resolve(airDraftFrom(resolve(confirmed).weather, null)).ok).toBe(true);
  });

  test('1011 marked local at 1,600 m cannot be confirmed', () => {
    const { problems } = resolve(withPressureConfirmed(typed(1011, 1600, 'local'), null));
    expect(problems).toMatchObject([{ likelyKind: 'seaLevel', confirmable: false }]);
  });

  test('760 at sea level is offered as mmHg', () => {
    expect(resolve(typed(760, 0)).problems).toMatchObject([
      { likelyKind: null, fromMmHg: expect.closeTo(1013.25, 1) },
    ]);
  });

  test('comes from the track, which learns only a kind that the user named', () => {
    const draft = typed(1020, null);
    expect(resolve(draft, track('Hill', 200, 'seaLevel')).weather).toMatchObject({
      altitudeM: 200,
      pressureKind: 'seaLevel',
    });
    expect([draft, withPressureKind(draft, 'local')].map(namedPressureKind)).toEqual([null, 'local']);
  });

  test('is asked when air from near sea level is moved up', () => {
    const moved = typeIn({ altitudeM: 200 }, airDraftFrom(air(), null));
    expect(resolve(moved).problems).toEqual([{ code: 'pressureKindMissing' }]);
  });

  test("a barometer's figure under a remembered sea level is asked about, and then gives the proven jet", () => {
    const hill = track('Hill', 450, 'seaLevel');
    const proven = air({ altitudeM: 450, pressureHpa: 1020, pressureKind: 'seaLevel' });
    const draft = typed(966.8, null);
    expect(resolve(draft, hill).problems).toMatchObject([{ likelyKind: 'local', confirmable: true }]);
    expect(jetFrom130(proven, resolve(withPressureKind(draft, 'local'), hill).weather)).toBe(130);
  });

  test('835 under sea level at 1,600 m can only be corrected', () => {
    const denver = track('Denver', 1600, 'seaLevel');
    expect(resolve(withPressureConfirmed(typed(835, null), denver), denver).problems).toMatchObject([
      { likelyKind: 'local', confirmable: false },
    ]);
  });
});

describe('the altitude', () => {
  const draft = typed(1015, 1600, 'seaLevel');

  test("is the track's own, whatever was typed before or after", () => {
    const lonato = track('Lonato', 120);
    expect(resolve(draft, lonato).weather.altitudeM).toBe(120);
    expect(resolve(withAltitude(draft, lonato, 210), lonato).weather.altitudeM).toBe(120);
  });

  test('is asked for by a track that has none, and the answer serves no other place', () => {
    const [first, second] = [track('First', null), track('Second', null)];
    const missing = [{ code: 'missing', field: 'altitudeM' }];
    const answered = withAltitude(draft, first, 300);
    expect(resolve(draft, first).problems).toEqual(missing);
    expect(resolve(answered, first).weather.altitudeM).toBe(300);
    expect(resolve(answered, second).problems).toEqual(missing);
    expect(resolve(answered, null).problems).toEqual(missing);
  });

  test("of a record stands when its track's is edited, and follows a change of track", () => {
    const recorded = airDraftFrom(STATION, 'Denver');
    expect(resolve(recorded, track('Denver', 1600)).weather).toEqual(STATION);
    expect(altitudeOf(recorded, track('Lonato', 120))).toBe(120);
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

describe('stored air', () => {
  test.each([
    STATION,
    air({ altitudeM: 10 }),
    air({
      humidityPct: 50,
      pressureHpa: 1013.25,
      pressureKind: 'seaLevel',
      altitudeM: 900,
      origins: { ...allFrom('assumed'), temperatureC: 'typed' },
    }),
    air({ humidityPct: 43.21, observedAt: NOW, keptFrom: { humidityPct: at(7), pressureHpa: at(8) } }),
    density(1.1234567890123),
    { ...density(1.1234567890123), enteredAs: 'densityAltitudeM' },
  ])('resolves to what it was, also from a stored draft: %#', (weather) => {
    expect(resolve(stored(airDraftFrom(weather, null))).weather).toEqual(weather);
  });

  test.each([
    ['dewPointC', { temperatureC: 20, dewPointC: 9.3, pressureHpa: 1013, altitudeM: 0 }],
    ['densityAltitudeM', { densityAltitudeM: 1250 }],
    ['relativeAirDensityPct', { relativeAirDensityPct: 96.5 }],
  ])('comes back as the %s that was typed', (mode, figures) => {
    const saved = v.parse(ReadingSchema, resolve(typeIn(figures, withMode(blankAirDraft(), mode))).weather);
    const draft = airDraftFrom(saved, null);
    expect(draft.mode).toBe(mode);
    expect(draft.entries[mode].value).toBeCloseTo(figures[mode], 6);
  });

  test.each([{ humidityPct: 60 }, { temperatureC: 21, humidityPct: 60, pressureHpa: 1010, altitudeM: 20 }])(
    'keeps its time when %j is corrected',
    (figures) => {
      const draft = typeIn(figures, airDraftFrom(air({ observedAt: EARLIER }), null), at(9, 0, 30));
      expect(resolve(draft).weather).toMatchObject({ ...figures, observedAt: EARLIER });
    },
  );

  test('keeps its date in a draft that is finished two weeks later', () => {
    const begun = stored(typeIn({ temperatureC: 20, humidityPct: 50 }));
    const finished = typeIn({ pressureHpa: 1013, altitudeM: 0 }, begun, at(9, 0, 16));
    expect(resolve(finished).weather.observedAt).toBe(NOW);
  });

  test('stays marked until both temperature and pressure are new', () => {
    const newPressure = withPressureKind(typeIn({ pressureHpa: 830 }, airDraftFrom(STATION, null)), 'local');
    expect(resolve(newPressure).weather).toMatchObject({
      origins: { pressureHpa: 'typed' },
      caveats: ['stale'],
    });
    expect(resolve(typeIn({ temperatureC: 25 }, newPressure)).weather.caveats).toEqual([]);
  });
});

test('any form gives a reading that can be stored, at the altitude of its track, or says why not', () => {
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
      fc.record({
        mode: fc.constantFrom(...AIR_MODES),
        values,
        pressureKind,
        confirmed: fc.boolean(),
        assumes: fc.boolean(),
      }),
      fc.constantFrom(null, track('Lonato', 120), track('Denver', 1600, 'local'), track('New', null)),
      (form, place) => {
        let draft = typeIn(form.values, withMode(blankAirDraft(form), form.mode));
        if (form.pressureKind) draft = withPressureKind(draft, form.pressureKind);
        if (form.confirmed) draft = withPressureConfirmed(draft, place);
        const { ok, weather, problems } = resolve(draft, place);
        if (place && weather?.kind === 'measured' && weather.altitudeM !== place.altitudeM) return false;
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
