import { blankAirDraft } from './airDraft/draft';
import { withAltitude, withValue } from './airDraft/edit';
import { air, MODEL, tune } from './fixtures/tunes';
import { atTrack, draftOfSetup, resolveDraft, UNFILLED } from './setupDraft';

const JULY = '2026-07-04T09:00:00.000Z';
const track = (name, altitudeM, lengthM = null) => ({
  id: name.toLowerCase(),
  name,
  altitudeM,
  lengthM,
  pressureKind: null,
});
const [LONATO, DENVER, GENK] = [track('Lonato', 120, 1360), track('Denver', 1600), track('Genk', null)];

const WARM = withValue(blankAirDraft({ assumes: true }), 'temperatureC', 20, JULY);
const resolve = (values, tracks = [LONATO, DENVER, GENK]) =>
  resolveDraft({ ...UNFILLED, ...tune(), kartId: null, trackId: null, air: WARM, ...values }, tracks, MODEL);

describe('air that had its altitude from one track', () => {
  const atDenver = atTrack(DENVER, WARM);

  test('takes that of the next', () => {
    expect(resolve(atDenver).weather.altitudeM).toBe(1600);
    expect(resolve({ ...atDenver, trackId: LONATO.id }).weather.altitudeM).toBe(120);
  });

  test.each([
    ['has none', atTrack(GENK, atDenver.air)],
    ['is new', { trackId: null, trackName: 'Orlando' }],
  ])('asks again where the next %s', (_, next) => {
    expect(resolve({ ...atDenver, ...next })).toMatchObject({ weather: null, blockedAt: 'weather' });
  });
});

test('a typed altitude goes to a track that has none, and gives way to that of one that has', () => {
  const typed = withAltitude(WARM, null, 210);
  expect(resolve({ air: typed, trackId: GENK.id }).weather.altitudeM).toBe(210);
  expect(resolve({ air: typed, trackName: 'Orlando' }).weather.altitudeM).toBe(210);
  expect(resolve({ air: typed, trackId: LONATO.id }).weather.altitudeM).toBe(120);
});

test('a draft follows its track through a renaming', () => {
  expect(resolve(atTrack(LONATO, WARM), [{ ...LONATO, name: 'South Garda' }]).trackName).toBe('South Garda');
});

test('a corrected setup keeps its air’s date and altitude', () => {
  const weather = air({ altitudeM: 210, pressureHpa: 990, observedAt: JULY });
  const draft = draftOfSetup({
    ...UNFILLED,
    ...tune({ weather }),
    id: 'july',
    kartId: null,
    trackId: LONATO.id,
  });
  const corrected = withValue(draft.air, 'humidityPct', 70, '2026-11-20T09:00:00.000Z');
  expect(resolve({ ...draft, air: corrected }).weather).toEqual({ ...weather, humidityPct: 70 });
});

test.each([
  [1.02, null, 'track'],
  [11, LONATO.id, 'track'],
  [62, LONATO.id, null],
])('a lap of %d s at %s is stopped at: %s', (lapTimeS, trackId, blockedAt) => {
  expect(resolve({ air: withAltitude(WARM, null, 120), trackId, lapTimeS }).blockedAt).toBe(blockedAt);
});
