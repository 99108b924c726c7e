import fc from 'fast-check';
import { buildModel } from '../../catalog/model';
import { CATALOGUE } from '../../catalog/parts';
import { answer } from '../answer/answer';
import { isWarnedOf } from '../answer/judge';
import { assumedAir } from '../chart/scales';
import { kartFacts } from '../fixtures/engines';
import { air, anyAir, anyModel, density, MODEL, SEEDED, unavailable, withJets } from '../fixtures/tunes';
import { isUsualMainJet } from '../parts/choices';
import { UNIT_SYSTEMS } from '../records/preferences';
import { packLists } from './packList';
import { planFor } from './plan';
import { airAround, dayAround } from './sweep';

const span = (low, high = low) => ({ low, high });
const kart = (values = {}, rest = {}) => kartFacts({ proofs: [values], ...rest });
const plan = (karts, temperatureC, altitudeM = span(0), model = MODEL, units = 'metric') =>
  planFor(karts, { temperatureC, altitudeM }, { wet: false, units }, model);
const ladder = ({ changes }) =>
  changes.map(({ weather, advice }) => [weather.altitudeM, weather.temperatureC, advice.jetting.mainJet]);

// Each ideal is the proven jet times (ρ / 1.1986)^¼, and a jet comes out once it is over 2% rich.
describe('a day at a track', () => {
  test('starts on the jet for the low, which is safe all day', () => {
    const [day] = plan([kart()], span(0, 30)).karts;
    expect(day.safe).toEqual({ jet: 127, richestPct: expect.closeTo(5.15, 1) });
    expect(ladder(day)).toEqual([
      [0, 14, 126],
      [0, 23, 125],
    ]);
  });

  test('leaves a fitted jet in for as long as Today would', () => {
    const [day] = plan([kart({}, { fitted: { mainJet: 126 } })], span(6, 22)).karts;
    expect([day.start.leave, day.safe.jet, day.changes]).toEqual([true, 126, []]);
  });

  test('changes at whole degrees Fahrenheit for those who use them', () => {
    const [day] = plan([kart()], span(0, 30), span(0), MODEL, 'imperial').karts;
    expect(day.changes[0].weather.temperatureC * 1.8 + 32).toBeCloseTo(57);
  });

  test('calls nothing safe where the box has no jet for the morning', () => {
    const { karts, packLists } = plan([kart()], span(0, 30), span(0), withJets([122, 125]));
    expect([karts[0].safe, karts[0].start.mainJet.jetToGet, packLists[0].missing]).toEqual([
      null,
      128,
      [128],
    ]);
    expect(ladder(karts[0]).map(([, , jet]) => jet)).toEqual([125]);
  });

  test('calls no jet safe that has run lean in unknown air', () => {
    const runs = [{ mainJet: 128, verdict: 'lean', weather: null }];
    expect(plan([kart({}, { runs })], span(0, 30)).karts[0].safe).toBeNull();
  });
});

describe('a team that is short of jets', () => {
  const counted = (counts) =>
    buildModel({
      law: 'venturi',
      parts: Object.entries(counts).map(([value, count]) => ({
        family: 'rotax',
        kind: 'mainJet',
        value,
        available: true,
        count,
      })),
    });

  test('starts one kart on the only 127, and the other on a 128', () => {
    const team = [kart({}, { fitted: {} }), kart({}, { fitted: {} })];
    const { karts } = plan(team, span(2, 12), span(0), counted({ 127: 1 }));
    expect(karts.map(({ safe, lacks }) => [safe.jet, lacks])).toEqual([
      [127, null],
      [128, 127],
    ]);
  });

  test('never has more of a size in use than there is, and packs each jet of its plan', () => {
    const jet = fc.integer({ min: 123, max: 129 });
    const counts = fc.dictionary(jet.map(String), fc.integer({ min: 1, max: 2 }));
    const teams = fc.array(fc.tuple(jet, jet), { minLength: 2, maxLength: 4 });
    fc.assert(
      fc.property(teams, counts, (jets, have) => {
        const team = jets.map(([mainJet, fitted]) => kart({ mainJet }, { fitted: { mainJet: fitted } }));
        const { karts, packLists } = plan(team, span(0, 30), span(0), counted(have));
        for (let degrees = 0; degrees <= 30; degrees += 1) {
          const running = karts.map(
            ({ start, changes }) =>
              changes.findLast(({ weather }) => weather.temperatureC <= degrees)?.advice ?? start.toRun,
          );
          expect(running.some(isWarnedOf)).toBe(false);
          const sizes = running.map(({ jetting }) => jetting.mainJet);
          for (const size of sizes) {
            const packed = packLists[0].pack.find(({ jet }) => jet === size)?.count ?? 0;
            expect(sizes.filter((each) => each === size).length).toBeLessThanOrEqual(
              Math.min(packed, have[size] ?? Infinity),
            );
          }
        }
      }),
      { ...SEEDED, numRuns: 150 },
    );
  });
});

describe('a ride', () => {
  const RS = { presetId: 'aprilia-rs125', evo: false };
  const bike = kart({ ...RS, mainJet: 165 }, { engine: RS });

  test('is jetted for the valley at the coldest hour, with the heights at which a change pays', () => {
    const [ride] = plan([bike], span(5, 25), span(200, 2400)).karts;
    expect(ride.safe).toEqual({ jet: 166, richestPct: expect.closeTo(18.35, 1) });
    expect(ladder(ride)).toEqual([
      [600, 5, 164],
      [1000, 5, 162],
      [1400, 5, 160],
      [1800, 5, 158],
      [2250, 5, 156],
      [2400, 13, 154],
    ]);
  });

  test('packs only the jets of its plan, and misses those for the valley and the top', () => {
    const listFrom = (model) => plan([bike], span(5, 25), span(200, 2400), model).packLists[0];
    expect(listFrom(MODEL).pack.map(({ jet }) => jet)).toEqual([154, 156, 158, 160, 162, 164, 166]);
    expect(listFrom(withJets([])).missing).toEqual([153, 166]);
  });

  test('packs from its own box', () => {
    const lists = plan([kart(), bike], span(20)).packLists;
    expect(lists.map(({ family, pack }) => [family, pack])).toEqual([
      ['rotax', [{ jet: 125, count: 1 }]],
      ['aprilia', [{ jet: 165, count: 1 }]],
    ]);
  });
});

test('anywhere in its outlook, a plan is not lean, and a day has packed what Today asks for', () => {
  const three = (min, max) =>
    fc
      .array(fc.integer({ min, max }), { minLength: 3, maxLength: 3 })
      .map((values) => values.sort((a, b) => a - b));
  const jet = fc.integer({ min: 112, max: 138 });
  const anyKart = fc
    .tuple(anyAir, fc.option(jet), fc.array(jet, { maxLength: 1 }))
    .map(([weather, mainJet, lean]) =>
      kart(
        { weather },
        { fitted: mainJet && { mainJet }, runs: lean.map((mainJet) => ({ mainJet, verdict: 'lean' })) },
      ),
    );
  const units = fc.constantFrom(...UNIT_SYSTEMS);
  fc.assert(
    fc.property(
      anyKart,
      three(-200, 500),
      three(-100, 4000),
      anyModel,
      units,
      (facts, tenths, metres, model, system) => {
        const made = plan(
          [facts],
          span(tenths[0] / 10, tenths[2] / 10),
          span(metres[0], metres[2]),
          model,
          system,
        );
        const [{ start, safe, changes }] = made.karts;
        const weather = assumedAir(tenths[1] / 10, metres[1]);
        const running = ({ jetting }) => answer(facts, { weather, entered: jetting }, model).ifLeft;
        if (safe) expect(isWarnedOf(running(start.toRun))).toBe(false);
        for (const change of changes) {
          if (
            change.weather.altitudeM > weather.altitudeM ||
            change.weather.temperatureC > weather.temperatureC
          )
            continue;
          expect(running(change.advice).deltas.high).toBeGreaterThanOrEqual(-1.5);
          expect(running(change.advice).markedLean).toBe(false);
        }
        const day = plan([facts], span(tenths[0] / 10, tenths[2] / 10), span(metres[1]), model, system);
        const { toRun, leave } = answer(facts, { weather }, model);
        if (toRun && !leave)
          expect(day.packLists[0].pack.map(({ jet }) => jet)).toContain(toRun.jetting.mainJet);
      },
    ),
    { ...SEEDED, numRuns: 150 },
  );
});

describe('the jets to pack', () => {
  // A 125 at 20 °C in dry air is 127.2 at 0 °C and 123.0 at 40 °C.
  const DRY = air({ humidityPct: 0 });
  const senior = (rest?) => kart({ weather: DRY }, rest);
  function listOf(karts, range, model, weather = DRY) {
    const questions = airAround(weather, range, 'metric').map((weather) => ({ weather }));
    const [list] = packLists(karts, questions, model);
    return { ...list, sizes: list.pack.map(({ jet }) => jet) };
  }

  test('are all those asked for over the range', () => {
    expect(listOf([senior()], span(0, 40), MODEL)).toMatchObject({
      sizes: [123, 124, 125, 126, 127],
      missing: [],
    });
    expect(listOf([senior()], span(0, 40), withJets([120, 122, 125, 128, 130]))).toMatchObject({
      sizes: [122, 125, 128],
      missing: [],
    });
  });

  test('come with the sizes that would fill the gaps', () => {
    expect(listOf([senior()], span(0, 40), withJets([122]))).toMatchObject({
      sizes: [122],
      missing: [124, 125, 126, 127],
    });
  });

  test('name only usual sizes as missing from a box of usual sizes', () => {
    const box = CATALOGUE.mainJet.map(Number).filter((jet) => isUsualMainJet(jet) && jet < 125);
    expect(listOf([senior()], span(0, 40), withJets(box)).missing).toEqual([125, 128]);
  });

  test('with no spare jets, miss the jet that Today says to get, for a bare density too', () => {
    const weather = density(1.225 * 1.03);
    const list = listOf([kart({}, { fitted: {} })], dayAround(weather, 'metric'), withJets([]), weather);
    // With nothing better at hand the 125 stays until it is 3% lean, which is an ideal of 126.9.
    expect(list).toMatchObject({ sizes: [], missing: [127, 128] });
  });

  test('leave out a fitted jet that is struck out of the box', () => {
    const model = buildModel({ law: 'venturi', parts: unavailable('mainJet', [125]) });
    expect(listOf([senior({ fitted: {} })], span(0, 40), model)).toMatchObject({
      sizes: [123, 124, 126, 127],
      missing: [],
    });
  });

  test('are one a kart as far as the box goes, with the next richer size for the rest', () => {
    const parts = [{ family: 'rotax', kind: 'mainJet', value: '125', available: true, count: 2 }];
    const list = listOf([senior(), senior(), senior()], span(20, 28), buildModel({ law: 'venturi', parts }));
    expect(list.pack).toEqual([
      { jet: 124, count: 3 },
      { jet: 125, count: 2 },
      { jet: 126, count: 1 },
    ]);
    expect(list.shortages).toMatchObject([{ jet: 125, have: 2, needed: 3 }]);
  });
});
