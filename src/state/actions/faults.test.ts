import { services } from '../services';
import { flushDraft, saveDraft } from '../setups/draft';
import { addNote } from '../setups/notes';
import { useStore } from '../store';
import { ACTIONS, aim } from '../testing/actions';
import { lastNotice, startDevice, storedRows } from '../testing/device';
import { dump, merge, storedFacts } from '../testing/phones';
import { fillSeason } from '../testing/season';
import { useRecentActions } from './act';

let otherPhone = null;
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
    if (name === 'go back from a restore') await merge(otherPhone);
    saveDraft({ step: 2 });
    await flushDraft();
    const target = aim(0, await dump(), otherPhone);
    const [rows, facts] = [await storedRows(), await storedFacts()];
    useRecentActions.setState({ actions: [] });

    expect(await failAtEachStatement(device, () => ACTIONS[name](target))).toBeGreaterThan(2);
    expect(await storedRows()).not.toEqual(rows);

    // Today's air is typed over, not undone.
    if (name === 'enter today’s air') return;
    for (const { undo } of useRecentActions.getState().actions) await failAtEachStatement(device, undo);
    expect(await storedFacts()).toEqual(facts);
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
