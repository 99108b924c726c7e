import { air, MODEL, tune } from '../fixtures/tunes';
import { baselineTune } from '../model';
import { leanWarnings } from './warnings';

const REFERENCE = { kind: 'reference', tune: tune() };
const levelIn = (band, values, against = REFERENCE, model = MODEL) =>
  leanWarnings(tune(values), against, model).find((warning) => warning.band === band)?.level;

test.each([
  [130, undefined],
  [124, undefined],
  [123, 'caution'],
  [122, 'caution'],
  [121, 'danger'],
])('a %d against a known 125 gives %s', (mainJet, level) => {
  expect(levelIn('high', { mainJet })).toBe(level);
});

test.each([
  [122, undefined],
  [121, 'caution'],
  [119, 'danger'],
])('a %d against the baseline 130 gives %s', (mainJet, level) => {
  const baseline = baselineTune(tune(), MODEL);
  expect(levelIn('high', { mainJet, weather: baseline.weather }, { kind: 'baseline', tune: baseline })).toBe(
    level,
  );
});

test('a lean mid band warns, and a lean low band only gets a note', () => {
  expect(levelIn('mid', { atomizer: 'DP258' })).toBe('caution');
  expect(levelIn('low', { idleJet: 30 })).toBe('note');
});

test("the classic law's own answer at 1,600 m is found lean by the venturi law", () => {
  const weather = air({ temperatureC: 25, humidityPct: 25, pressureKind: 'seaLevel', altitudeM: 1600 });
  const [warning] = leanWarnings(tune({ mainJet: 113, weather }), REFERENCE, { ...MODEL, law: 'classic' });
  expect(warning).toEqual({
    band: 'high',
    level: 'danger',
    law: 'venturi',
    leanPct: expect.closeTo(9.27, 1),
  });
});
