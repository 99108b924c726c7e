import fc from 'fast-check';
import { teachingRuns } from '../core/learning/estimate';
import { listRuns } from '../db/karts';
import { insertRecords } from '../db/records';
import { KARTS, RUNS } from '../db/tables';
import { RECENT_RUNS, readKartHistories } from './runs';
import { services } from './services';
import { startDevice } from './testing/device';
import { KART, RUN } from './testing/season';

test('the board reads the very runs that teach the wizard, however many are wet', async () => {
  await startDevice();
  const { db } = services();
  const kinds = [
    { id: 'no-runs', count: 0, wetPct: 0 },
    { id: 'few-runs', count: 12, wetPct: 30 },
    { id: 'dry-season', count: 150, wetPct: 10 },
    { id: 'wet-season', count: 300, wetPct: 85 },
  ];
  const karts = kinds.map(({ id }) => ({ ...KART, id }));
  // Few distinct times, so that many runs share one.
  const dice = fc.noBias(fc.record({ pct: fc.nat(99), minute: fc.nat(59) }));
  const runs = kinds.flatMap(({ id, count, wetPct }) =>
    fc.sample(dice, { seed: 34, numRuns: count }).map(({ pct, minute }, index) => ({
      ...RUN,
      id: `${id}-${index}`,
      kartId: id,
      wet: pct < wetPct,
      at: new Date(Date.UTC(2026, 4, 2, 9, minute)).toISOString(),
    })),
  );
  await insertRecords(db, KARTS, karts);
  await insertRecords(db, RUNS, runs);

  const histories = await readKartHistories(db);
  for (const { id } of kinds) {
    const expected = teachingRuns(await listRuns(db, id, RECENT_RUNS));
    expect(histories).toContainEqual({ kartId: id, runs: expected });
  }
  const read = (id) => histories.find(({ kartId }) => kartId === id).runs.length;
  expect(read('dry-season')).toBe(30);
  expect(read('wet-season')).toBeLessThan(30);
});
