import { tune } from '../core/fixtures/tunes';
import { services } from '../state/services';
import { startDevice } from '../state/testing/device';
import { KART, RUN } from '../state/testing/season';
import { adviceRuns } from './karts';
import { insertRecords } from './records';
import { KARTS, RUNS } from './tables';

test('advice reads the latest thirty dry runs and every dry lean one, newest first', async () => {
  await startDevice();
  const { db } = services();
  const runs = Array.from({ length: 200 }, (_, minute) => ({
    ...RUN,
    id: String(minute),
    kartId: 'busy',
    tune: tune(),
    verdict: [2, 3, 198].includes(minute) ? 'lean' : 'right',
    note: '"lean"',
    wet: minute % 2 === 1,
    at: new Date(Date.UTC(2026, 4, 2, 9, minute)).toISOString(),
  }));
  await insertRecords(
    db,
    KARTS,
    ['busy', 'idle'].map((id) => ({ ...KART, id })),
  );
  await insertRecords(db, RUNS, runs);

  const expected = [...Array.from({ length: 30 }, (_, age) => runs[198 - 2 * age]), runs[2]].map(
    ({ at, tune, verdict }) => ({ at, tune, verdict }),
  );
  expect(await adviceRuns(db, ['busy', 'idle'])).toMatchObject([
    { kartId: 'busy', runs: expected },
    { kartId: 'idle', runs: [] },
  ]);
  expect(await adviceRuns(db, ['busy'])).toMatchObject([{ kartId: 'busy', runs: expected }]);
});
