import { tune } from '../fixtures/tunes';
import { NO_RUN_DETAILS } from '../records/run';
import { jetTestsIn, scatterOf } from './jetTests';

const run = (mainJet, more = {}) => ({
  ...NO_RUN_DETAILS,
  ...tune({ mainJet }),
  at: '2026-05-02T10:00:00.000Z',
  utcOffsetMin: 0,
  ...more,
});
const step = (from, to) => jetTestsIn([run(128, from), run(126, to)])[0].steps[0];
const laps = (best) => ({ lapTimeS: best, lapTimesS: [best + 0.4, best, best + 0.2, best + 19] });

test('scatter is the standard deviation of the laps without a spin, and needs three', () => {
  expect(scatterOf([54, 54.2, 54.4, 73])).toBeCloseTo(0.2, 9);
  expect(scatterOf([54, 54.2, 73])).toBeNull();
  expect(scatterOf([])).toBeNull();
});

test('a difference is said to be within the scatter only where laps show it', () => {
  expect(step(laps(54.31), laps(54.16))).toMatchObject({ slowerS: -0.15, withinScatter: true });
  expect(step(laps(54.31), laps(54.02))).toMatchObject({ slowerS: -0.29, withinScatter: false });
  expect(step({ lapTimeS: 54.31 }, { lapTimeS: 54.3 })).toMatchObject({
    scatterS: null,
    withinScatter: false,
  });
});

test('what else changed is named, and a blank or another spelling is no change', () => {
  const before = { gearing: '12/78', tyres: 'Mojo D5' };
  expect(step(before, { gearing: '12/80', tyres: 'W5', wet: true, clip: 4 }).alsoChanged).toEqual([
    'gearing',
    'tyres',
    'rain',
    'parts',
  ]);
  expect(step(before, { gearing: '', tyres: 'mojo  d5' }).alsoChanged).toEqual([]);
});

test('only a day with more than one jet is a test', () => {
  const sunday = { at: '2026-05-03T10:00:00.000Z' };
  const tests = jetTestsIn([run(130), run(130), run(126, sunday), run(128, sunday), run(124, sunday)]);
  expect(tests.map(({ runs }) => runs.map(({ mainJet }) => mainJet))).toEqual([[128, 126, 124]]);
  expect(tests[0].steps.map(({ from, to }) => `${from.mainJet} ${to.mainJet}`)).toEqual([
    '126 128',
    '128 124',
  ]);
});
