import { kartFacts, run } from '../fixtures/engines';
import { air, MODEL } from '../fixtures/tunes';
import { carriedToToday, lastDaysAt, visitOf } from './lastVisit';

const on = (day, trackId, values = {}) => ({
  at: new Date(2026, 4, day, 12).toISOString(),
  trackId,
  ...values,
});
const dayName = (day) => new Date(2026, 4, day).toDateString();

test('the last day at a track is shown until any kart has been out there today', () => {
  const senior = kartFacts({
    runs: [on(1, 'genk'), on(2, 'genk'), on(2, 'genk'), on(3, 'genk', { evo: false }), on(9, 'lonato')],
  });
  const ids = (karts) => lastDaysAt(karts, 'genk', dayName(20)).map(({ runs }) => runs.map(({ id }) => id));
  expect(ids([senior, kartFacts()])).toEqual([['run-1', 'run-2']]);
  expect(ids([senior, kartFacts({ runs: [on(20, 'genk')] })])).toEqual([]);
});

test('a day comes to its last judged run in like conditions, with the best lap on that jet', () => {
  const day = [
    { mainJet: 128, verdict: 'rich', lapTimeS: 53.9 },
    { mainJet: 126, verdict: 'right', lapTimeS: 54.3 },
    { mainJet: 126, lapTimeS: 54.1 },
    { mainJet: 129, verdict: 'right', lapTimeS: 63, wet: true },
  ].map(run);
  expect(visitOf(day, false)).toEqual({ run: day[1], bestLapS: 54.1 });
  expect(visitOf(day, true)).toEqual({ run: day[3], bestLapS: 63 });
});

describe('in today’s air', () => {
  const cold = { weather: air({ temperatureC: 0, pressureHpa: 1030 }) };
  const carried = (values, others = []) =>
    carriedToToday(run(values), kartFacts({ proofs: [{}], runs: [values, ...others] }), cold, MODEL);

  test('a 125 from a mild day is a 127.86', () => {
    const { sameMixtureJet, outcome } = carried({ verdict: 'right' });
    expect([sameMixtureJet, outcome.deltas.high]).toEqual([
      expect.closeTo(127.86, 1),
      expect.closeTo(-4.42, 1),
    ]);
  });

  test.each([
    ['that was lean', { verdict: 'lean' }, []],
    ['without air', { verdict: 'right', weather: null }, []],
    ['whose mixture has since run lean', { verdict: 'right' }, [{ verdict: 'lean' }]],
  ])('no jet is named for a run %s', (_, values, others) => {
    expect(carried(values, others).sameMixtureJet).toBeNull();
  });
});
