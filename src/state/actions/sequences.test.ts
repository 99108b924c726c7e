import { QueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';
import { backupText } from '../../db/backup/format';
import { readBackup } from '../../db/backup/read';
import { listSetups } from '../../db/setups';
import { queryClient } from '../database/queryClient';
import { services } from '../services';
import { useStore } from '../store';
import { ACTIONS, aim, dump } from '../testing/actions';
import { lastNotice, startDevice, storedRows } from '../testing/device';
import { fillSeason } from '../testing/season';

const ids = (records) => records.map(({ id }) => id).sort();

async function expectInvariants(list) {
  const { db } = services();
  const rows = await storedRows();
  const store = useStore.getState();

  const references = rows.setups.filter(({ data }) => data.isReference);
  expect(ids(references)).toEqual(store.reference ? [store.reference.id] : []);
  expect(await db.run('SELECT * FROM pragma_foreign_key_check')).toEqual([]);

  expect(ids(store.tracks)).toEqual(ids(rows.tracks));
  expect(ids(store.karts)).toEqual(ids(rows.karts));
  for (const kart of rows.karts) {
    const dry = rows.runs
      .filter(({ kartId, data }) => kartId === kart.id && !data.wet)
      .map(({ data }) => data);
    expect(store.runHistories.get(kart.id) ?? []).toEqual(dry.sort((a, b) => b.at.localeCompare(a.at)));
  }
  const shown = list.getCurrentResult().data.setups;
  expect(ids(shown)).toEqual(ids(rows.setups));
  for (const { id, data } of rows.setups) expect(shown.find((it) => it.id === id)).toMatchObject(data);
  const times = shown.map(({ createdAt }) => createdAt);
  expect(times).toEqual([...times].sort().reverse());

  for (const track of rows.tracks) {
    const { setups } = await listSetups(db, { search: track.data.name }, 1000);
    const atTrack = rows.setups.filter(({ trackId }) => trackId === track.id);
    expect(ids(setups)).toEqual(expect.arrayContaining(ids(atTrack)));
  }
  expect(await db.run('SELECT rowid FROM setupSearch')).toHaveLength(rows.setups.length);
  expect(readBackup(Buffer.from(backupText(await dump()))).ok).toBe(true);
}

test('any sequence of actions, with undos taken late, keeps every invariant', async () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS), 'undo', 'undo', 'undo'), fc.nat(1000));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 30 }), async (steps) => {
      await startDevice();
      await fillSeason();
      const earlier = await dump();
      const queryFn = () => listSetups(services().db, {}, 1000);
      const list = new QueryObserver(queryClient, { queryKey: ['list'], queryFn });
      const stopWatching = list.subscribe(() => {});
      await list.refetch();
      const undos = new Set();

      for (const [name, choice] of steps) {
        const action = name === 'undo' ? [...undos][choice % undos.size] : ACTIONS[name];
        if (!action) continue;
        // The only excuse for failing is that the record aimed at is gone.
        if (!(await action(await aim(choice, earlier)))) {
          expect(lastNotice().message).toEqual({ code: 'recordMissing' });
        }
        if (lastNotice()?.undo) undos.add(lastNotice().undo);
        await expectInvariants(list);
      }
      stopWatching();
    }),
    { seed: 34, numRuns: 40 },
  );
}, 120_000);
