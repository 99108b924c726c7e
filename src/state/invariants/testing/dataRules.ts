import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { listSetups } from '../../../db/setups';
import { useRecentActions } from '../../actions/act';
import { restoreBackup } from '../../backup/restore';
import { services } from '../../services';
import { useStore } from '../../store';
import { backUp, dump, factsIn, storedFacts } from '../../testing/phones';
import { everyAnswer } from './answerRules';
import type { Rule, Step } from './sequences';

type Facts = ReturnType<typeof factsIn>;

/** Every value that differs, with what it was and what it became. */
function between(was: Facts, is: Facts) {
  return Object.keys({ ...was, ...is }).flatMap((record) =>
    Object.keys({ ...was[record], ...is[record] })
      .map((key) => ({ record, key, from: was[record]?.[key], to: is[record]?.[key] }))
      .filter(({ from, to }) => !isDeepStrictEqual(from, to)),
  );
}

const differences = ({ before, after }: Step) => between(factsIn(before.stored), factsIn(after.stored));
const assertSame = (a: Facts, b: Facts) => assert.deepEqual(between(a, b), []);

const undoIsExact: Rule = {
  afterEach(step) {
    const { undone, succeeded, before, after } = step;
    const changed = differences(step);
    // Today's air is typed over, not undone.
    if (step.name === 'enter today’s air') return;
    if (!undone)
      return assert.equal(
        after.actionId !== before.actionId,
        changed.length > 0,
        `${step.name}: entry and change`,
      );
    const byPlace = (list: typeof changed) =>
      Object.fromEntries(list.map(({ record, key, ...values }) => [`${record} ${key}`, values]));
    const reversed = differences(undone).map(({ from, to, ...place }) => ({ ...place, from: to, to: from }));
    assert.deepEqual(byPlace(changed), byPlace(succeeded ? reversed : []));
    assert(
      succeeded || !isDeepStrictEqual(factsIn(undone.after.stored), factsIn(before.stored)),
      'Nothing stood in its way',
    );
  },
};

const FORMS: Partial<Record<Step['name'], string>> = {
  'create a setup': 'setups',
  'edit a setup': 'setups',
  'add a lap time': 'setups',
  'correct a run': 'runs',
};

const formsChangeTheirRecord: Rule = {
  afterEach(step) {
    const kind = FORMS[step.name];
    if (!kind) return;
    // A form may add a fuel or a track, and fill a track's blank, but it changes no value that another record has.
    const overwritten = differences(step).filter(
      ({ record, from }) => from !== undefined && !(from === null && record.startsWith('tracks')),
    );
    const records = [...new Set(overwritten.map(({ record }) => record))];
    assert(
      records.length <= 1 && records.every((record) => record.startsWith(kind)),
      `${step.name} changed ${records}`,
    );
    assert.deepEqual(step.after.stored.settings, step.before.stored.settings);
  },
};

const phonesAgree: Rule = {
  async atEnd({ onBoth, exchange }) {
    const [ofA, ofB] = await onBoth(backUp);
    // Joining namesakes is a new decision on each phone, so it comes in a second round.
    const named = [ofA, ofB].flatMap(({ records }) => [...records.karts, ...records.tracks]);
    const joins = Object.fromEntries(named.map(({ fact }) => [fact.id, false]));
    const mergeApart = async (backup: typeof ofA) =>
      assert(await restoreBackup({ mode: 'merge', backup, joins }));
    async function agree() {
      assertSame(...(await onBoth(storedFacts)));
      assert.deepEqual(...(await onBoth(() => everyAnswer(useStore.getState()))));
    }

    const lastActions = await onBoth(() => useRecentActions.getState().actions[0]);
    await onBoth((place) => mergeApart(place === 0 ? ofB : ofA));
    await agree();
    await onBoth(async (place) => {
      const once = await dump();
      for (const backup of [ofA, ofB, once]) await mergeApart(backup);
      assertSame(await storedFacts(), factsIn(once));
      const [merged] = useRecentActions.getState().actions;
      if (merged !== lastActions[place]) assert(await merged?.undo());
      assertSame(await storedFacts(), factsIn(place === 0 ? ofA : ofB));
    });
    for (let round = 0; round < 3; round++) {
      assert.deepEqual(await exchange(), [true, true]);
      if (isDeepStrictEqual(...(await onBoth(storedFacts)))) break;
    }
    await agree();
  },
};

const searchFollows: Rule = {
  async afterEach({
    after: {
      stored: { records },
    },
  }) {
    const { db } = services();
    assert.equal((await db.run('SELECT rowid FROM setupSearch')).length, records.setups.length);
    for (const { fact: track } of records.tracks) {
      const found = (await listSetups(db, { search: track.name }, 1000)).setups.map(({ id }) => id);
      for (const { fact } of records.setups) assert(fact.trackId !== track.id || found.includes(fact.id));
    }
  },
};

export const DATA_RULES = {
  'undo restores exactly what its action changed, or says that it cannot': undoIsExact,
  'a form changes its own record and nothing else': formsChangeTheirRecord,
  'two phones agree once each has merged the other, in any order and however often': phonesAgree,
  'a search finds every setup at a track': searchFollows,
};
