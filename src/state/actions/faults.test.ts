import type { Backup } from '../../db/backup/format';
import { services } from '../services';
import { flushDraft, saveDraft } from '../setups/draft';
import { addNote } from '../setups/notes';
import { useStore } from '../store';
import { ACTIONS, aim, dump } from '../testing/actions';
import { lastNotice, startDevice, storedRecords, storedRows, undo } from '../testing/device';
import { fillSeason } from '../testing/season';
import { useNotices } from './notices';

let otherPhone: Backup;
beforeAll(async () => {
  await startDevice(':memory:', 'other');
  await fillSeason();
  otherPhone = await dump();
});

/** Fails the first statement, then the second, and so on, until the action gets through. */
async function failAtEachStatement(device, action) {
  const rows = await storedRows();
  const store = useStore.getState();
  for (let failAt = 1; ; failAt++) {
    let seen = 0;
    device.intercept = () => {
      if (++seen === failAt) throw new Error('disk I/O error');
    };
    const before = lastNotice();
    const result = await action();
    device.intercept = () => {};
    if (seen < failAt) {
      expect(result).toBeTruthy();
      return seen;
    }
    expect(result).toBeFalsy();
    expect(lastNotice()).not.toBe(before);
    expect(lastNotice()).toMatchObject({ tone: 'error', message: { code: 'saveFailed' } });
    expect(await storedRows()).toEqual(rows);
    expect(useStore.getState()).toBe(store);
  }
}

test.each(Object.keys(ACTIONS))(
  'a failure at any statement leaves the old state and a message: %s',
  async (name) => {
    const device = await startDevice();
    await fillSeason();
    if (name === 'remove the example') await ACTIONS['load the example']();
    saveDraft({ step: 2 });
    await flushDraft();
    const target = await aim(0, otherPhone);
    const [rows, records] = [await storedRows(), await storedRecords()];
    useNotices.setState({ notice: null });

    expect(await failAtEachStatement(device, () => ACTIONS[name](target))).toBeGreaterThan(2);
    expect(await storedRows()).not.toEqual(rows);

    if (name.startsWith('delete')) expect(lastNotice().undo).toBeDefined();
    if (lastNotice().undo) {
      await failAtEachStatement(device, undo);
      expect(await storedRecords()).toEqual(records);
    }
  },
  60_000,
);

test('a full disk is named as the cause', async () => {
  await startDevice();
  const { reference } = await fillSeason();
  const { db } = services();
  await db.run('PRAGMA max_page_count = 1');
  const before = await storedRows();

  expect(await addNote(reference, '🏁'.repeat(5000))).toBe(false);
  expect(lastNotice().message).toEqual({ code: 'storageFull' });
  expect(await storedRows()).toEqual(before);
});
