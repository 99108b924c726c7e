import fc from 'fast-check';
import { air, anyLaw, anyTune, MODEL, SEEDED, tune } from '../fixtures/tunes';
import { baselineTune } from '../model';
import { bandDeltas, mixtureCurve } from './curve';
import { clipLiftMm, groovesOf, unknownParts } from './needle';
import { richnessIndex } from './richness';

const ratios = (changed, original, model = MODEL) => {
  const before = mixtureCurve(original, model);
  return mixtureCurve(changed, model).map(({ throttlePct, richness }, index) => ({
    throttlePct,
    ratio: richness / before[index].richness,
  }));
};
const ratioAt = (throttle, values) =>
  ratios(tune(values), tune()).find((point) => point.throttlePct === throttle).ratio;

const inMid = (throttle) => throttle > 25 && throttle < 75;
const inLow = (throttle) => throttle < 25;

test.each([
  ['a larger main jet', { mainJet: 140 }, { mainJet: 141 }, (throttle) => throttle > 0],
  ['a wider atomizer', { atomizer: 'DP264' }, { atomizer: 'DP265' }, inMid],
  ['a thinner needle', { needle: 'K21', clip: 2 }, { needle: 'K23', clip: 2 }, inMid],
  ['a lower groove', { needle: 'K27', clip: 2 }, { needle: 'K27', clip: 3 }, inMid],
  ['the air screw turned in', { airScrewTurns: 2 }, { airScrewTurns: 1.75 }, inLow],
  ['a larger idle jet', { idleJet: 50 }, { idleJet: 51 }, inLow],
  ['a heavier float', { floatWeight: 3.6 }, { floatWeight: 5.2 }, (throttle) => throttle < 75],
  ['warmer air', { weather: air() }, { weather: air({ temperatureC: 21 }) }, () => true],
  ['denser fuel', { fuelDensity: 0.74 }, { fuelDensity: 0.75 }, () => true],
  ['less oil', { oilPercent: 3 }, { oilPercent: 2 }, () => true],
])('%s richens its own range and nothing else', (_, before, after, acts) => {
  fc.assert(
    fc.property(anyTune, anyLaw, (any, law) => {
      const points = ratios({ ...any, ...after }, { ...any, ...before }, { ...MODEL, law });
      // The first 2.5% of the mid band can still be on the straight shank, which is the same on both needles.
      const onShank = ({ throttlePct }) => 'needle' in after && throttlePct === 27.5;
      const wrong = points.filter((point) =>
        acts(point.throttlePct) ? point.ratio <= 1 && !onShank(point) : point.ratio !== 1,
      );
      expect(wrong).toEqual([]);
    }),
    { ...SEEDED, numRuns: 50 },
  );
});

test('from 75% the curve is the richness index, and a baseline is 1 throughout', () => {
  fc.assert(
    fc.property(anyTune, (any) => {
      const top = mixtureCurve(any, MODEL).filter(({ throttlePct }) => throttlePct >= 75);
      expect(new Set(top.map(({ richness }) => richness))).toEqual(new Set([richnessIndex(any, MODEL)]));
      expect(mixtureCurve(baselineTune(any, MODEL), MODEL).every(({ richness }) => richness === 1)).toBe(
        true,
      );
    }),
    SEEDED,
  );
});

test('a turn of the screw is 4%, a gram of float 1%, and a clip 1–2% at half throttle', () => {
  expect(ratioAt(0, { airScrewTurns: 1 })).toBeCloseTo(1.04, 6);
  expect(ratioAt(0, { floatWeight: 5 })).toBeCloseTo(1.01, 6);
  // By hand: the K57 is 2.2735 mm across at clip 3 and 2.2480 mm at clip 4, in a bore of 2.67 mm.
  expect(ratioAt(50, { clip: 4 })).toBeCloseTo(1.0144, 4);
});

test('band deltas are means: a change that acts everywhere shows in full in each', () => {
  const { low, mid, high } = bandDeltas(tune({ oilPercent: 0 }), tune(), MODEL);
  for (const delta of [low, mid, high]) expect(delta).toBeCloseTo(2, 8);
});

test('a K98 lifts 4.0 mm from clip 1 to 5, and a K54 has only four grooves', () => {
  expect(clipLiftMm(MODEL.needles.get('K98'), 5)).toBe(4);
  expect(groovesOf('K54', MODEL)).toBe(4);
});

test('a typed needle is looked up first, however it is spelt', () => {
  expect(mixtureCurve(tune({ needle: 'k 98' }), MODEL)).toEqual(mixtureCurve(tune({ needle: 'K98' }), MODEL));
  expect(unknownParts({ needle: 'k-98', atomizer: 'fn 266' }, MODEL)).toEqual([]);
});

test.each(['DQ264', 'FN268', 'DP240', 'DP999', 'constructor'])(
  '%s is drawn as the baseline part, and named',
  (name) => {
    const odd = tune({ needle: name, atomizer: name });
    expect(mixtureCurve(odd, MODEL)).toEqual(mixtureCurve(tune(), MODEL));
    expect(unknownParts(odd, MODEL)).toEqual(['needle', 'atomizer']);
  },
);
