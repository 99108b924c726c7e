import { buildModel } from '../../catalog/model';
import { CATALOGUE } from '../../catalog/parts';
import { buildRules } from '../../catalog/rules';
import { answer } from '../answer/answer';
import { kartFacts } from '../fixtures/engines';
import { air, MODEL, tune, unavailable } from '../fixtures/tunes';
import { needlesLeanToRich } from './needleOrder';
import { suitsOtherCarburetor } from './otherCarburetor';
import { readParts } from './typedPart';

test.each([
  ['needle', 'K57, K98', ['K57', 'K98']],
  ['needle', 'k57 k98', ['K57', 'K98']],
  ['needle', 'K 57 K-98;', ['K57', 'K98']],
  ['needle', 'K27/K98', ['K27', 'K98']],
  ['needle', 'K27 or K98', ['K27', 'K98']],
  ['needle', ' k 98 ', ['K98']],
  ['needle', 'K98, k98', ['K98']],
  ['needle', ' , ', null],
  ['needle', `K57, ${'K'.repeat(21)}`, null],
  ['atomizer', 'DP 266 und DP 267', ['DP266', 'DP267']],
  ['idleJet', '30,60', [30, 60]],
  ['idleJet', '30, 45 60', [30, 45, 60]],
  ['idleJet', '30,5', null],
  ['idleJet', '30, 600', null],
  ['floatWeight', '3,6', [3.6]],
  ['floatWeight', '3,6 g, 5,2 g', [3.6, 5.2]],
  ['floatWeight', '3.6,5.2', [3.6, 5.2]],
  ['floatWeight', '3,6,5,2', null],
  ['floatWeight', '15,2', null],
  ['floatWeight', '', null],
])('a %s typed as "%s" is %j', (kind, text, parts) => {
  expect(readParts(kind, text)).toEqual(parts);
});

test('needles are listed from lean to rich, with those of unknown dimensions last', () => {
  // By hand from the published dimensions: the ring in a 2.67 mm bore against the K57's, to the power ¼.
  expect(needlesLeanToRich(['K99', 'K27', 'K57', 'K21', 'K98'], tune(), MODEL)).toEqual([
    { needle: 'K21', deltaPct: expect.closeTo(-2.22, 1) },
    { needle: 'K98', deltaPct: expect.closeTo(-1.19, 1) },
    { needle: 'K57', deltaPct: 0 },
    { needle: 'K27', deltaPct: expect.closeTo(1.49, 1) },
    { needle: 'K99', deltaPct: null },
  ]);
});

test('a needle that is only on the rule list is not at hand, so one is missing', () => {
  const model = buildModel({
    law: 'venturi',
    parts: unavailable('needle', CATALOGUE.needle),
    rules: buildRules([{ id: 'rule', carburetor: 'evo', part: 'needle', value: 'K99', legal: true }]),
  });
  const { advice } = answer(kartFacts({ proofs: [{}] }), { weather: air() }, model);
  expect(advice.replacements).toMatchObject([{ part: 'needle', to: 'K57', missing: true }]);
});

test.each([
  [{ evo: true }, 165, true],
  [{ evo: true }, 140, false],
  [{ evo: false }, 130, true],
  [{ evo: false }, 158, false],
  [{ presetId: 'aprilia-rs125', evo: false }, 120, false],
])('in %j, a %i points to the other carburetor: %s', (type, jet, expected) => {
  expect(suitsOtherCarburetor(tune(type), jet, MODEL)).toBe(expected);
});
