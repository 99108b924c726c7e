import { buildModel } from '../../catalog/model';
import { CATALOGUE } from '../../catalog/parts';
import { DEFAULT_RULES } from '../../catalog/rules';
import { adapted, kartFacts } from '../fixtures/engines';
import { air, density, MODEL, tune, unavailable, withJets } from '../fixtures/tunes';
import { answer } from './answer';

const THIN = air({ temperatureC: 30, pressureHpa: 900 });
const COLD = air({ temperatureC: 0, pressureHpa: 1030 });
const APRILIA = { presetId: 'aprilia-rs125', evo: false };

const jetWith = (jets, weather, from = tune()) => adapted(from, weather, withJets(jets)).mainJet;
const adviceFor = (from, weather, model = MODEL) => adapted(tune(from), weather, model).advice;

describe('the main jet', () => {
  test('is the nearest, shown with the ideal, both neighbours and the mixture if left', () => {
    const { mainJet, ifLeft, advice } = adapted(tune(), THIN);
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
    const result = adapted(tune(), COLD, withJets([120, 125]));
    expect(result).toMatchObject({
      advice: null,
      mainJet: { chosen: null, jetToGet: 128, leaner: { jet: 125 } },
    });
    expect(result.ifLeft.warnings[0]).toMatchObject({ band: 'high', level: 'caution' });
  });

  test('says when the ideal is outside 100–200', () => {
    const of = (mainJet, weather) => adapted(tune({ mainJet }), weather).mainJet;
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

  test('that is struck out is in no advice, but may be left where it is fitted', () => {
    const model = buildModel({ law: 'venturi', parts: unavailable('mainJet', [125]) });
    expect(adapted(tune(), air(), model).advice.jetting.mainJet).toBe(126);
    expect(answer(kartFacts({ proofs: [{}], fitted: {} }), { weather: air() }, model)).toMatchObject({
      leave: true,
      toRun: { changes: [] },
      advice: { jetting: { mainJet: 126 } },
      mainJet: { leaner: { jet: 124 } },
    });
  });

  test('is compared with what is fitted, and with the air in which that went in', () => {
    const facts = kartFacts({ proofs: [{}], fitted: { mainJet: 120, weather: THIN } });
    const { advice, ifLeft } = answer(facts, { weather: air() }, MODEL);
    expect(advice.changes).toEqual([{ part: 'mainJet', from: 120, to: 125 }]);
    expect(ifLeft.airMovedPct).toBeCloseTo(16.93, 1);
    expect(ifLeft.warnings[0]).toMatchObject({ level: 'danger', leanPct: expect.closeTo(7.84, 2) });
  });

  test('is compared with the parts that were typed into the form', () => {
    const entered = tune({ mainJet: 118, clip: 1 });
    const { advice, ifLeft } = answer(
      kartFacts({ reference: { mainJet: 128 } }),
      { weather: air(), entered },
      MODEL,
    );
    expect(ifLeft.deltas.high).toBeCloseTo(-15, 1);
    expect(advice.changes).toEqual([
      { part: 'mainJet', from: 118, to: 128 },
      { part: 'clip', from: 1, to: 3 },
    ]);
  });

  test('stays over 1% richer than a run that was lean', () => {
    const facts = kartFacts({ proofs: [{}], runs: [{ mainJet: 127, verdict: 'lean' }] });
    const bounded = (model) => answer(facts, { weather: air() }, model).mainJet;
    expect(bounded(MODEL)).toMatchObject({ chosen: { jet: 128 }, heldRicher: true });
    expect(bounded(withJets([125]))).toMatchObject({ chosen: null, jetToGet: 128 });
  });

  test('to get is a usual size for a box of usual sizes', () => {
    expect(jetWith([120, 122, 125], air(), tune({ mainJet: 131 })).jetToGet).toBe(132);
    expect(jetWith([120, 121, 125], air(), tune({ mainJet: 131 })).jetToGet).toBe(131);
  });

  test('may round only 1.5% lean where either air is partly assumed', () => {
    const assumed = air({ origins: { temperatureC: 'typed', humidityPct: 'assumed', pressureHpa: 'typed' } });
    // A 124 is 1.6% leaner than a 125.
    expect(jetWith([124, 128], air()).chosen.jet).toBe(124);
    expect(jetWith([124, 128], assumed).chosen.jet).toBe(128);
    expect(jetWith([124, 128], air(), tune({ weather: assumed })).chosen.jet).toBe(128);
  });

  test('grows from 130 to 132.74 on E10', () => {
    const fuel = tune({ ethanolPercent: 10 });
    const { mainJet, split } = answer(
      kartFacts({ proofs: [{ mainJet: 130 }] }),
      { weather: air(), fuel },
      MODEL,
    );
    expect(mainJet.ideal).toBeCloseTo(132.74, 2);
    expect(split.shares).toContainEqual({ cause: 'ethanol', jets: expect.closeTo(2.74, 2) });
  });

  test('takes only the team’s own allowance for rain', () => {
    const jetOf = (wet, wetJets) =>
      answer(kartFacts({ proofs: [{}] }), { weather: air(), wet }, { ...MODEL, wetJets }).toRun.jetting
        .mainJet;
    expect([jetOf(true, 0), jetOf(false, 3), jetOf(true, 3)]).toEqual([125, 125, 128]);
  });
});

// For a stock non-Evo at 400 m: juno-e.com/racing-kart/?p=172.
describe.each(['rotax-senior', 'rotax-junior'])('the older %s’s baseline', (presetId) => {
  test.each([
    [15, 170],
    [25, 168],
    [35, 165],
  ])('at %d °C is within two sizes of a published %d, and not 1% leaner', (temperatureC, published) => {
    const weather = air({ temperatureC, altitudeM: 400, pressureHpa: 1013.25, pressureKind: 'seaLevel' });
    const { mainJet } = answer(kartFacts({ engine: { presetId, evo: false } }), { weather }, MODEL);
    for (const jet of [mainJet.ideal, mainJet.chosen.jet]) {
      expect(Math.abs(jet - published)).toBeLessThanOrEqual(2);
      expect((jet / published) ** 2).toBeGreaterThanOrEqual(0.99);
    }
  });
});

describe('what is fitted', () => {
  const withFitted = (fitted, more) =>
    answer(kartFacts({ proofs: [{}], fitted, ...more }), { weather: air() }, MODEL);

  test.each([
    [125.6, true],
    [125.7, false],
    [123.8, true],
    [123.7, false],
  ])('as a 125 for an ideal of %d can stay: %s', (mainJet, leave) => {
    expect(withFitted({}, { proofs: [{ mainJet }] })).toMatchObject({
      leave,
      advice: { jetting: { mainJet: Math.round(mainJet) } },
      toRun: { jetting: { mainJet: leave ? 125 : Math.round(mainJet) } },
    });
  });

  test('cannot stay once it has run lean', () => {
    expect(withFitted({}, { runs: [{ verdict: 'lean' }] })).toMatchObject({
      leave: false,
      ifLeft: { markedLean: true },
      toRun: { jetting: { mainJet: 126 } },
    });
  });

  test('keeps a clip and an air screw that are close, and changes those that are not', () => {
    expect(withFitted({ clip: 4, airScrewTurns: 2.25 }).toRun.changes).toEqual([]);
    expect(withFitted({ clip: 1, airScrewTurns: 4 }, { proofs: [{ clip: 5 }] }).toRun.changes).toEqual([
      { part: 'clip', from: 1, to: 5 },
      { part: 'airScrewTurns', from: 4, to: 2 },
    ]);
  });

  test('is unknown with no fitting, with two that differ, or with one for another carburetor', () => {
    const facts = kartFacts({ proofs: [{}], fitted: {} });
    const [one] = facts.fittings;
    const leaves = (...fittings) => answer({ ...facts, fittings }, { weather: air() }, MODEL).leave;
    expect([
      leaves(one, one),
      leaves(),
      leaves(one, { ...one, clip: 2 }),
      leaves({ ...one, evo: false }),
    ]).toEqual([true, false, false, false]);
  });
});

test.each([
  [{}, true],
  [{ fitted: {} }, false],
  [{ reference: {} }, false],
  [{ fitted: { mainJet: 168 } }, true],
  [{ fitted: { mainJet: 168 }, reference: {} }, true],
  [{ fitted: { mainJet: 168 }, proofs: [{}] }, false],
])('an Evo with %j is asked for its carburetor: %s', (given, asked) => {
  expect(answer(kartFacts(given), { weather: air() }, MODEL).confirmCarburetor).toBe(asked);
});

test('a remedy is one that the rules allow', () => {
  const remedyIn = (from) => adviceFor(from, THIN).remaining.find(({ band }) => band === 'low').remedy;
  expect([remedyIn({}), remedyIn(APRILIA)]).toEqual(['noneLegal', 'smallerIdleJet']);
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

describe('richness that is added to the jet', () => {
  const at = (altitudeM) => air({ altitudeM, pressureKind: 'seaLevel' });
  const leanOn = (mainJet, weather) => [{ mainJet, weather, verdict: 'lean' }];
  const toRun = (given, question, model = MODEL) => answer(kartFacts(given), question, model).toRun.jetting;
  const on130 = { proofs: [{ mainJet: 130 }], fitted: { mainJet: 130 } };
  const weather = at(1200);

  test('by a lean mark, the wet or a missing size leaves the fitted clip where it is', () => {
    expect([
      toRun(on130, { weather }),
      toRun({ ...on130, runs: leanOn(130, weather) }, { weather }),
      toRun(on130, { weather, wet: true }, { ...MODEL, wetJets: 3 }),
      toRun(on130, { weather }, withJets([120, 129])),
      toRun(on130, { weather, jetInstead: 128 }),
    ]).toMatchObject([125, 131, 128, 129, 128].map((mainJet) => ({ mainJet, clip: 3 })));
  });

  test('lets no clip or air screw stay that is too lean without it', () => {
    const given = {
      proofs: [{ clip: 5 }],
      fitted: { clip: 1, airScrewTurns: 3.25 },
      runs: leanOn(130, air()),
    };
    expect(toRun(given, { weather: air() })).toMatchObject({ mainJet: 131, clip: 5, airScrewTurns: 2 });
  });

  test('pays for no lean step of the best clip', () => {
    const from = { weather: density(1.2), mainJet: 126, atomizer: 'DP258', ...APRILIA };
    const thin = density(1.08);
    const runs = [{ ...from, mainJet: 121, weather: thin, verdict: 'lean' }];
    expect(
      toRun({ engine: APRILIA, proofs: [from], runs }, { weather: thin }, withJets([121, 125])),
    ).toMatchObject({ mainJet: 125, clip: 2 });
  });

  test.each([
    ['with no lean mark', []],
    ['under a lean mark', leanOn(123, weather)],
  ])('by rounding never sends the clip back and forth up a hill, %s', (_, runs) => {
    const given = { proofs: [{ mainJet: 128 }], fitted: { mainJet: 123 }, runs };
    for (let altitudeM = 0; altitudeM <= 2600; altitudeM += 50)
      expect([altitudeM, toRun(given, { weather: at(altitudeM) }).clip]).toEqual([
        altitudeM,
        altitudeM <= 2000 ? 3 : 1,
      ]);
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
    expect(advice.remaining).toMatchObject([{ band: 'mid', remedy: 'noneLegal' }]);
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

  test('a needle that only the rules list is not at hand', () => {
    const rules = { ...DEFAULT_RULES, evo: { ...DEFAULT_RULES.evo, needle: ['K57', 'K99'] } };
    const model = buildModel({ law: 'venturi', rules, parts: unavailable('needle', CATALOGUE.needle) });
    expect(adviceFor({}, air(), model).replacements).toMatchObject([{ to: 'K57', missing: true }]);
  });

  test('an Aprilia keeps a needle that the catalogue has never heard of', () => {
    expect(adviceFor({ ...APRILIA, needle: 'U16' })).toMatchObject({
      replacements: [],
      unknownParts: ['needle'],
    });
  });
});

describe('the split', () => {
  const sharesOf = (weather, fuel) =>
    Object.fromEntries(
      answer(kartFacts({ proofs: [{}] }), { weather, fuel }, MODEL).split.shares.map(({ cause, jets }) => [
        cause,
        jets,
      ]),
    );

  test('gives nothing to an input that did not change', () => {
    const shares = sharesOf(air(), tune({ oilPercent: 4 }));
    expect(shares).toEqual({
      temperature: 0,
      pressure: 0,
      humidity: 0,
      fuel: 0,
      oil: expect.closeTo(1.22, 2),
    });
  });

  test('puts a climb down to pressure', () => {
    const { pressure, ...others } = sharesOf(air({ pressureKind: 'seaLevel', altitudeM: 1600 }));
    expect(pressure).toBeCloseTo(-5.9, 1);
    expect(Object.values(others)).toEqual([0, 0, 0, 0]);
  });

  test('has one share for the air when only its density is known', () => {
    expect(Object.keys(sharesOf(density(1.1)))).toEqual(['air', 'fuel', 'oil']);
  });
});
