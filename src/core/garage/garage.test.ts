import { kartFacts } from '../fixtures/engines';
import { air, MODEL } from '../fixtures/tunes';
import { lessonsInJets } from './lessonsInJets';
import { freeName, isNameTaken } from './names';
import { premixOilMl } from './premix';
import { readPastDay } from './rebuildDay';
import { runningTime } from './runningTime';

test('running time counts from the rebuild, and says how many runs gave no duration', () => {
  // The runs are ten minutes apart, from 08:00.
  const runs = [{ durationS: 500 }, {}, { durationS: 600 }, {}, { durationS: 420 }];
  expect(runningTime(kartFacts({ runs }))).toEqual({ seconds: 1520, untimed: 2 });
  const engine = { rebuiltAt: '2026-05-02T08:15:00.000Z' };
  expect(runningTime(kartFacts({ runs, engine }))).toEqual({ seconds: 1020, untimed: 1 });
});

test('five litres take 100 ml at 50:1, and 200 ml at 25:1', () => {
  expect([premixOilMl(5, 100 / 50), premixOilMl(5, 100 / 25)]).toEqual([100, 200]);
});

test.each([
  ['2026-03-04', [2026, 2, 4]],
  [' 24.3.2026 ', [2026, 2, 24]],
  ['3/24/2026', [2026, 2, 24]],
  ['4 March 2026', [2026, 2, 4]],
  ['2026-05-02', [2026, 4, 2]],
  ['3/4/2026', null],
  ['2026-05-03', null],
  ['2026-02-30', null],
  ['spring', null],
])('a rebuild typed as "%s"', (text, day) => {
  expect(readPastDay(text, new Date(2026, 4, 2, 9).toISOString())).toBe(
    day && new Date(...day).toISOString(),
  );
});

test('a name is taken whatever its case and spacing, and a free one fits the limit', () => {
  const named = ['DD2 Evo', 'dd2  evo 2', '', 'x'.repeat(120)].map((name, id) => ({ id: String(id), name }));
  expect([
    isNameTaken(' dd2 EVO', named),
    isNameTaken('DD2 Evo', named, '0'),
    isNameTaken('', named),
  ]).toEqual([true, false, false]);
  expect(freeName('DD2 Evo', named)).toBe('DD2 Evo 3');
  expect(freeName('x'.repeat(120), named)).toBe(`${'x'.repeat(118)} 2`);
});

test('runs are shown as the jets that give their mixture in the air asked about', () => {
  const facts = kartFacts({
    proofs: [{}],
    runs: [{ verdict: 'rich' }, { verdict: 'lean', weather: null }, {}],
  });
  // A 125 in mild air is a 127.86 at 0 °C and 1030 hPa, and a step of 3.5% from it is 125 × √0.965.
  const cold = lessonsInJets(facts, air({ temperatureC: 0, pressureHpa: 1030 }), MODEL);
  expect(cold.marks).toMatchObject([{ verdict: 'rich', jet: expect.closeTo(127.86, 2) }]);
  expect(lessonsInJets(facts, null, MODEL).offer).toEqual({
    from: expect.closeTo(125, 6),
    to: expect.closeTo(122.79, 2),
  });
  expect(lessonsInJets(kartFacts({ runs: [{}] }), null, MODEL)).toBeNull();
});
