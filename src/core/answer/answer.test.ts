import { buildModel } from '../../catalog/model';
import { adapting, air, density, MODEL, tune, unavailable, withJets } from '../fixtures/tunes';
import { richnessIndex } from '../mixture/richness';
import { recommend } from './answer';

const THIN = air({ temperatureC: 30, pressureHpa: 900 });
const COLD = air({ temperatureC: 0, pressureHpa: 1030 });
const APRILIA = { presetId: 'aprilia-rs125', evo: false };

const jetWith = (jets, weather, from = tune()) => recommend(adapting(from, weather), withJets(jets)).mainJet;
const adviceFor = (from, weather, model = MODEL) => recommend(adapting(tune(from), weather), model).advice;

describe('the main jet', () => {
  test('is the nearest, shown with the ideal, both neighbours and the mixture if left', () => {
    const { mainJet, ifLeft, advice } = recommend(adapting(tune(), THIN), MODEL);
    expect(mainJet).toMatchObject({
      chosen: { jet: 120 },
      leaner: { jet: 119 },
      richer: { jet: 121 },
      jetToGet: null,
    });
    expect(mainJet.ideal).toBeCloseTo(120.21, 2);
    expect(ifLeft.deltas.high).toBeCloseTo(8.13, 1);
    expect(ifLeft.airMovedPct).toBeCloseTo(-14.48, 1);
    expect(advice.changes).toContainEqual({ part: 'mainJet', from: 125, to: 120 });
  });

  test('goes to the richer on a tie', () => {
    expect(jetWith([124, 126], air()).chosen.jet).toBe(126);
  });

  test('passes over a nearer jet that is over 3% lean', () => {
    expect(jetWith([123, 128], air())).toMatchObject({ chosen: { jet: 128 }, jetToGet: null });
  });

  test('names the jet to get when the next is over 8% rich', () => {
    expect(jetWith([120, 135], air())).toMatchObject({ chosen: { jet: 135 }, jetToGet: 125 });
  });

  test('gives no advice, only the jet to get, when everything at hand is too lean', () => {
    const result = recommend(adapting(tune(), COLD), withJets([120, 125]));
    expect(result).toMatchObject({
      advice: null,
      mainJet: { chosen: null, jetToGet: 128, leaner: { jet: 125 } },
    });
    expect(result.ifLeft.warnings[0]).toMatchObject({ band: 'high', level: 'caution' });
  });

  test('says when the ideal is outside 100–200', () => {
    const of = (mainJet, weather) => recommend(adapting(tune({ mainJet }), weather), MODEL).mainJet;
    expect(of(200, COLD)).toMatchObject({ outOfRange: 'above', chosen: null, jetToGet: 205 });
    expect(of(100, THIN)).toMatchObject({ outOfRange: 'below', chosen: { jet: 100 } });
    expect(of(200, air()).outOfRange).toBeNull();
  });

  test("stays at a Mini's 118 in identical air", () => {
    expect(adviceFor({ presetId: 'rotax-mini', restrictor: 'exhaust20', mainJet: 118 })).toMatchObject({
      jetting: { mainJet: 118 },
      changes: [],
    });
  });

  test('may be left when it is fitted, though marked unavailable', () => {
    const model = buildModel({ law: 'venturi', parts: unavailable('mainJet', [125]) });
    expect(recommend(adapting(tune()), model).advice.jetting.mainJet).toBe(126);
    expect(recommend({ ...adapting(tune()), fitted: tune() }, model).advice.changes).toEqual([]);
  });

  test('is compared with what is fitted, and with the air in which that went in', () => {
    const { advice, ifLeft } = recommend(
      { ...adapting(tune()), fitted: tune({ mainJet: 120, weather: THIN }) },
      MODEL,
    );
    expect(advice.changes).toEqual([{ part: 'mainJet', from: 120, to: 125 }]);
    expect(ifLeft.airMovedPct).toBeCloseTo(16.93, 1);
    expect(ifLeft.warnings[0]).toMatchObject({ level: 'danger', leanPct: expect.closeTo(7.84, 2) });
  });

  test('stays above a lower bound on richness, the bound itself excluded', () => {
    const minRichness = richnessIndex(tune({ mainJet: 127 }), MODEL);
    const bounded = (model) => recommend({ ...adapting(tune()), minRichness }, model).mainJet;
    expect(bounded(MODEL)).toMatchObject({ chosen: { jet: 128 }, heldRicher: true });
    expect(bounded(withJets([125]))).toMatchObject({ chosen: null, jetToGet: 128 });
  });
});

describe('the clip', () => {
  test.each([
    [1.15, 3],
    [1.14, 2],
    [1.08, 1],
    [0.9, 1],
    [1.259, 3],
    [1.26, 4],
    [1.45, 5],
  ])('from 3 at 1.20 kg/m³ to %d is %d', (now, clip) => {
    expect(adviceFor({ weather: density(1.2) }, density(now)).jetting.clip).toBe(clip);
  });

  test('stops at the last groove of a four-groove needle', () => {
    expect(adviceFor({ ...APRILIA, needle: 'K54', weather: density(1.2) }, density(1.4)).jetting.clip).toBe(
      4,
    );
  });

  test('skips a lean step that would leave the mid band over 2% lean', () => {
    const from = { weather: density(1.2), mainJet: 126, atomizer: 'DP258', ...APRILIA };
    expect(adviceFor(from, density(1.08)).jetting.clip).toBe(1);
    expect(adviceFor(from, density(1.08), withJets([121])).jetting).toMatchObject({ mainJet: 121, clip: 2 });
  });
});

test.each([
  [2, 1.19, 2],
  [2, 1.17, 2.25],
  [2, 1, 2.5],
  [2, 1.4, 1.5],
  [2.75, 1, 3],
  [0.75, 1.4, 0.75],
  [3.5, 1, 3.5],
])('the air screw at %d turns, from 1.20 to %d kg/m³, goes to %d', (airScrewTurns, now, turns) => {
  expect(adviceFor({ airScrewTurns, weather: density(1.2) }, density(now)).jetting.airScrewTurns).toBe(turns);
});

describe('parts that may not be used', () => {
  test('an illegal atomizer is replaced even in the same air, and what that leaves is stated', () => {
    const advice = adviceFor({ atomizer: 'DP272', clip: 5 });
    expect(advice.replacements).toEqual([
      { part: 'atomizer', reason: 'illegal', from: 'DP272', to: 'DP267', missing: false },
    ]);
    expect(advice.remaining).toMatchObject([{ band: 'mid', remedy: 'richerNeedle' }]);
  });

  test('an unavailable part gives way to the closest, the richer of two', () => {
    const model = buildModel({ law: 'venturi', parts: unavailable('idleJet', [60]) });
    expect(adviceFor(APRILIA, air(), model).replacements).toMatchObject([{ reason: 'unavailable', to: 61 }]);
  });

  test('the only legal needle is kept when it is not at hand, and named as missing', () => {
    const model = buildModel({ law: 'venturi', parts: unavailable('needle', ['K57']) });
    expect(adviceFor({}, air(), model).replacements).toMatchObject([{ to: 'K57', missing: true }]);
    expect(adviceFor({ needle: 'K98' }, air(), model).replacements).toMatchObject([
      { to: 'K57', missing: true },
    ]);
  });

  test('an Aprilia keeps a needle that the catalogue has never heard of', () => {
    expect(adviceFor({ ...APRILIA, needle: 'U16' })).toMatchObject({
      replacements: [],
      unknownParts: ['needle'],
    });
  });
});

describe('the split', () => {
  const sharesOf = (request) =>
    Object.fromEntries(recommend(request, MODEL).split.shares.map(({ cause, jets }) => [cause, jets]));

  test('gives nothing to an input that did not change', () => {
    const shares = sharesOf({ ...adapting(tune()), oilPercent: 4 });
    expect(shares).toEqual({
      temperature: 0,
      pressure: 0,
      humidity: 0,
      fuel: 0,
      oil: expect.closeTo(1.22, 2),
    });
  });

  test('puts a climb down to pressure', () => {
    const { pressure, ...others } = sharesOf(
      adapting(tune(), air({ pressureKind: 'seaLevel', altitudeM: 1600 })),
    );
    expect(pressure).toBeCloseTo(-5.9, 1);
    expect(Object.values(others)).toEqual([0, 0, 0, 0]);
  });

  test('has one share for the air when only its density is known', () => {
    expect(Object.keys(sharesOf(adapting(tune(), density(1.1))))).toEqual(['air', 'fuel', 'oil']);
  });
});
