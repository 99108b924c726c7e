import { estimateAsTune, mixtureOnOffer } from '../answer/acceptance';
import { answer } from '../answer/answer';
import { judge } from '../answer/judge';
import { standingOf } from '../answer/standing';
import { kartFacts } from '../fixtures/engines';
import { air, MODEL, tune } from '../fixtures/tunes';

const OLD_AIR = air({ caveats: ['stale'] });
const ran = (mainJet, verdict, more) => ({ mainJet, verdict, ...more });
const withRuns = (runs, more) => kartFacts({ proofs: [{ mainJet: 125 }], runs, ...more });
const answerAfter = (runs, more) => answer(withRuns(runs, more), { weather: air() }, MODEL);
const jetAfter = (runs, more) => answerAfter(runs, more).toRun.jetting.mainJet;

function acceptedJet(facts) {
  const standing = standingOf(facts, MODEL);
  return estimateAsTune(standing, tune(), mixtureOnOffer(standing, 'venturi'), 'venturi').mainJet;
}

describe('a run that was lean on a 128', () => {
  const LEAN = ran(128, 'lean');

  test.each([
    ['holds by itself', [LEAN], 129],
    ['holds although it was wet', [ran(128, 'lean', { wet: true })], 129],
    ['holds although its reading was old', [ran(128, 'lean', { weather: OLD_AIR })], 129],
    ['holds against a Right in old air', [LEAN, ran(127, 'right', { weather: OLD_AIR })], 129],
    ['holds against Rich one size above', [LEAN, ran(129, 'rich')], 129],
    ['outlasts any number of richer runs', [LEAN, ...Array(100).fill(ran(130, 'right'))], 129],
    ['holds against an earlier Right', [ran(127, 'right'), LEAN], 129],
    ['holds against a wet Right', [LEAN, ran(127, 'right', { wet: true })], 129],
    ['holds against a Right without air', [LEAN, ran(127, 'right', { weather: null })], 129],
    ['holds against a run without a verdict', [LEAN, ran(127, null)], 129],
    [
      'holds against a Right entered before it by a fast clock',
      [ran(128, 'right', { at: '2026-05-02T12:00:00.000Z' }), LEAN],
      129,
    ],
    [
      'holds against an older Right that is entered later',
      [LEAN, ran(128, 'right', { at: '2026-04-01T12:00:00.000Z' })],
      129,
    ],
    ['is cleared by Right on the same mixture', [LEAN, ran(128, 'right')], 125],
    ['is cleared by Rich below it', [LEAN, ran(127, 'rich')], 125],
    ['uncovers a leaner mark when cleared', [ran(126, 'lean'), LEAN, ran(128, 'right')], 127],
  ])('%s', (_, runs, jet) => {
    expect(jetAfter(runs)).toBe(jet);
  });

  test('counts only while the engine has the same carburetor', () => {
    expect(jetAfter([ran(128, 'lean', { evo: false })])).toBe(125);
  });
});

describe.each([null, air({ caveats: ['sample'] }), OLD_AIR])('a run without real air (%#)', (weather) => {
  const runs = [ran(126, 'lean', { weather })];
  const warned = (mainJet, all) => judge(tune({ mainJet }), withRuns(all), MODEL).leanWithoutAir;

  test('moves no estimate, and bars a mixture only if its air was merely old', () => {
    expect(answerAfter(runs)).toMatchObject({
      standing: { estimate: null },
      toRun: { jetting: { mainJet: weather === OLD_AIR ? 127 : 125 } },
    });
  });

  test('that was lean warns of that jet and smaller ones, until it is cleared', () => {
    expect([125, 126, 127].map((jet) => warned(jet, runs))).toEqual([true, true, false]);
    expect(warned(125, [...runs, ran(126, 'right')])).toBe(false);
  });
});

describe('an accepted estimate', () => {
  const ESTIMATE = { kind: 'estimate', mainJet: 126.2 };
  const idealAfter = (runs, before = 131) =>
    answerAfter(runs, { proofs: [ESTIMATE, { mainJet: before }] }).mainJet.ideal;

  test('holds while the runs bear it out, and when they point leaner', () => {
    expect(idealAfter([ran(127, 'right')])).toBeCloseTo(126.2);
    expect(idealAfter([ran(120, 'right')])).toBeCloseTo(126.2);
  });

  test('follows runs that point over 2% richer', () => {
    expect(idealAfter([ran(130, 'right'), ran(130, 'right')])).toBeCloseTo(130, 0);
  });

  test('gives way to a richer proof before it once no run is left', () => {
    expect(idealAfter([])).toBeCloseTo(131);
    expect(idealAfter([], 122)).toBeCloseTo(126.2);
  });

  test('goes at most 3.5% below the last dry run', () => {
    expect(acceptedJet(withRuns([ran(125, 'rich')]))).toBeCloseTo(125 * Math.sqrt(0.965));
  });

  test('is not on offer from wet runs', () => {
    expect(
      mixtureOnOffer(standingOf(withRuns([ran(125, 'rich', { wet: true })]), MODEL), 'venturi'),
    ).toBeNull();
  });
});

describe('exhaust temperatures', () => {
  const hot = (mainJet, exhaustTempC, more) => ran(mainJet, 'right', { exhaustTempC, ...more });
  const doubtsIn = (runs, engine) => Object.fromEntries(standingOf(withRuns(runs, { engine }), MODEL).doubts);
  const SLOWER_AND_HOTTER = [hot(128, 610), hot(126, 640), hot(124, 705)];

  test('question a run that is over 50 °C above the usual, which then leads no lower', () => {
    expect(doubtsIn(SLOWER_AND_HOTTER)).toEqual({
      'run-2': { cause: 'overUsual', againstC: 625, peakC: 705 },
    });
    expect(
      acceptedJet(kartFacts({ proofs: [{ mainJet: 128 }], runs: SLOWER_AND_HOTTER })),
    ).toBeGreaterThanOrEqual(126);
    expect(doubtsIn([hot(128, 610), hot(126, 660)])).toEqual({});
  });

  test('question a run over the engine’s own limit', () => {
    expect(doubtsIn([hot(128, 650), hot(128, 651)], { exhaustLimitC: 650 })).toEqual({
      'run-1': { cause: 'overLimit', againstC: 650, peakC: 651 },
    });
  });

  test('question a fall of over 30 °C on a leaner jet that day', () => {
    expect(doubtsIn([hot(128, 640), hot(124, 609)])).toEqual({
      'run-1': { cause: 'fellWhenLeaned', againstC: 640, peakC: 609 },
    });
    expect(doubtsIn([hot(128, 640), hot(124, 610)])).toEqual({});
    expect(doubtsIn([hot(128, 640), hot(124, 600, { at: '2026-05-03T09:00:00.000Z' })])).toEqual({});
  });

  test('leave a questioned run out of what is usual', () => {
    expect(Object.keys(doubtsIn([hot(128, 600), hot(128, 700), hot(128, 690)]))).toEqual(['run-1', 'run-2']);
  });

  test('keep a lean mark until the user says that the hot run was not lean', () => {
    const runs = (notLean) => [hot(130, 600), ran(128, 'lean'), hot(127, 700, { notLean })];
    expect([jetAfter(runs(false)), jetAfter(runs(true))]).toEqual([129, 125]);
  });

  test('never make the estimate leaner than it is without them', () => {
    const estimateOf = (runs) => standingOf(withRuns(runs), MODEL).estimate.mixture;
    expect(estimateOf([hot(124, 600), hot(127, 700)])).toBeGreaterThanOrEqual(
      estimateOf([ran(124, 'right'), ran(127, 'right')]),
    );
  });
});

test('equipment that has changed since the proof is named, unless it was only not recorded then', () => {
  const equipment = { slide: '40', exhaust: 'Stock', airbox: '', plug: 'BR10EG' };
  const engine = { slide: '40', exhaust: 'Arrow', airbox: 'Open', plug: 'br10eg' };
  expect(standingOf(kartFacts({ proofs: [{ equipment }], engine }), MODEL).changedSinceProof).toEqual([
    'exhaust',
  ]);
});
