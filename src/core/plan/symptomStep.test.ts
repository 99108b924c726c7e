import { kartFacts } from '../fixtures/engines';
import { air, MODEL, withJets } from '../fixtures/tunes';
import { symptomStep } from './symptomStep';

const LEAN = { band: 'high', fault: 'lean' };
const RICH = { band: 'high', fault: 'rich' };
const jets = ({ before, trial }) => [before.mainJet, trial.to];

test('the step starts from what is fitted, not from the reference or a baseline', () => {
  const senior = kartFacts({ reference: { mainJet: 128 }, fitted: { mainJet: 133 } });
  expect(jets(symptomStep(senior, LEAN, null, MODEL))).toEqual([133, 136]);
  const older = kartFacts({ engine: { evo: false }, fitted: { evo: false, mainJet: 165 } });
  expect(jets(symptomStep(older, LEAN, null, MODEL))).toEqual([165, 168]);
});

test('there is none where what is fitted is unknown', () => {
  expect(symptomStep(kartFacts({ proofs: [{}] }), LEAN, null, MODEL)).toBeNull();
});

test('in a box of usual sizes, a four-stroking 128 goes to 125, with a caution', () => {
  const senior = kartFacts({ proofs: [{ mainJet: 128 }], fitted: { mainJet: 128 } });
  const step = symptomStep(senior, RICH, null, withJets([122, 125, 128, 130]));
  expect(jets(step)).toEqual([128, 125]);
  // 1 − (125 / 128)²
  expect(step.trial.outcome.warnings[0]).toMatchObject({
    level: 'caution',
    leanPct: expect.closeTo(4.63, 2),
  });
});

test('the step is judged in today’s air, and against lean marks', () => {
  const senior = kartFacts({
    proofs: [{}],
    fitted: { mainJet: 127 },
    runs: [{ mainJet: 123, verdict: 'lean' }],
  });
  const judged = (today) => symptomStep(senior, RICH, today, MODEL).trial.outcome.markedLean;
  expect([judged(null), judged({ weather: air({ temperatureC: 0, pressureHpa: 1030 }) })]).toEqual([
    false,
    true,
  ]);
});
