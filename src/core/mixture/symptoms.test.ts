import { MODEL, tune, withJets } from '../fixtures/tunes';
import { BANDS } from '../records/tune';
import { bandDeltas } from './curve';
import { trialFor } from './symptoms';

test.each(BANDS)('the trial for the %s band moves it against the fault', (band) => {
  const moved = (fault) => {
    const { part, to } = trialFor(tune(), band, fault, MODEL);
    return bandDeltas(tune({ [part]: to }), tune(), MODEL)[band];
  };
  expect(moved('lean')).toBeGreaterThan(0.5);
  expect(moved('rich')).toBeLessThan(-0.5);
});

test('a part at the end of its travel gives no trial', () => {
  expect(trialFor(tune({ needle: 'K54', clip: 4 }), 'mid', 'lean', MODEL)).toBeNull();
  expect(trialFor(tune({ airScrewTurns: 0.5 }), 'low', 'lean', MODEL)).toBeNull();
});

test('a gap in the jets at hand is jumped toward rich, never toward lean', () => {
  const model = withJets([115, 125, 135]);
  expect(trialFor(tune(), 'high', 'lean', model)).toEqual({ part: 'mainJet', to: 135 });
  expect(trialFor(tune(), 'high', 'rich', model)).toBeNull();
});
