import { airDraftFrom } from '../airDraft/fromReading';
import { air } from '../fixtures/tunes';
import { allFrom } from '../records/reading';
import { readWhen } from './localTime';
import { resolveRunAir } from './runDraft';

/** 01:30 on 3 May in Sydney. */
const RAN = { at: '2026-05-02T15:30:00.000Z', utcOffsetMin: 600 };

test.each([
  ['2026-05-03 10:15', '2026-05-03T00:15:00.000Z'],
  [' 10:15 ', '2026-05-03T00:15:00.000Z'],
  ['2 PM', '2026-05-03T04:00:00.000Z'],
  ['2026-04-20', '2026-04-19T15:30:00.000Z'],
  ['20/4/2026 10:15', '2026-04-20T00:15:00.000Z'],
  ['3 April 2026 10:15', '2026-04-03T00:15:00.000Z'],
  ['3/4/2026 10:15', 'ambiguous'],
  ['2026-06-02 10:15', 'future'],
  ['2026-05-32 10:15', 'unreadable'],
  ['2026-05- 10:15', 'unreadable'],
  ['after lunch', 'unreadable'],
  ['', 'unreadable'],
])('a run’s time typed as "%s" is on its own clock: %s', (typed, expected) => {
  const when = readWhen(typed, RAN, RAN.utcOffsetMin, new Date('2026-06-01'));
  expect(typeof when === 'string' ? when : when.at).toBe(expected);
});

test('a station’s report from another day is not the air that a run had', () => {
  const report = (observedAt) => ({
    ...airDraftFrom(air({ origins: allFrom('station'), observedAt }), null),
    recorded: { observedAt: RAN.at },
  });
  expect(resolveRunAir(report('2026-05-09T15:00:00.000Z'), null, RAN.at).weather.caveats).toEqual(['stale']);
  expect(resolveRunAir(report('2026-05-02T15:00:00.000Z'), null, RAN.at).weather.caveats).toEqual([]);
});
