import assert from 'node:assert/strict';
import fc from 'fast-check';
import { HOUR_MS } from '../../../core/time';
import type { Backup } from '../../../db/backup/format';
import { useRecentActions } from '../../actions/act';
import type { Notice } from '../../actions/notices';
import { confirm, plan } from '../../logbook/testing/files';
import { services } from '../../services';
import { type Store, useStore } from '../../store';
import { type Aim, aim, ACTIONS as WRITES } from '../../testing/actions';
import { lastNotice } from '../../testing/device';
import { dump, twoPhones } from '../../testing/phones';
import { fillSeason } from '../../testing/season';

/** Its few days, times and jets recur, so a later file corrects or repeats an earlier one. */
async function importLogbook({ oneOf, entrants, name, verdict, tune }: Aim) {
  const kart = oneOf([entrants[0]?.name ?? name, 'Blue'], '');
  const rows = ['9:30', oneOf(['11:30', '2:30'], '')].map((time) => [
    ...['2026-04-25', time, name, kart, 'Senior Evo', tune.mainJet, tune.clip, tune.oilPercent, verdict],
    ...[tune.weather.temperatureC, 50, 1013, 0],
  ]);
  const header =
    'Date,Time,Track,Kart,Engine,Main jet,Clip,Oil (%),Verdict,Temp (°C),RH (%),QFE (hPa),Altitude (m)';
  const planned = await plan([header, ...rows.map(String)]);
  assert.equal(planned.waiting, 0);
  return confirm(planned);
}

const ACTIONS = { ...WRITES, 'import a logbook': importLogbook };
type ActionName = keyof typeof ACTIONS;

export type State = { store: Store; stored: Backup; actionId?: number };

export type Step = {
  name: ActionName | 'undo';
  before: State;
  after: State;
  succeeded: boolean;
  notice: Notice | null;
  /** The step that an undo was aimed at. */
  undone?: Step;
};

export type Phones = Awaited<ReturnType<typeof twoPhones>>;

/** Each throws where the rule is broken. */
export type Rule = { afterEach?: (step: Step) => unknown; atEnd?: (phones: Phones) => unknown };

const NAMES = Object.keys(ACTIONS).filter((name): name is ActionName => name in ACTIONS);
/** A race day is mostly these. */
const COMMON = [
  'log a run',
  'log a run',
  'accept an estimate',
  'record what is fitted',
  'merge a backup',
  'import a logbook',
  'undo',
  'undo',
] as const;
const LATE_UNDOS = 5;

const anySequence = (maxLength: number) =>
  fc.array(
    fc.noBias(
      fc.record({
        name: fc.oneof(
          { arbitrary: fc.constantFrom(...NAMES), weight: 3 },
          { arbitrary: fc.constantFrom(...COMMON), weight: 2 },
        ),
        onA: fc.boolean(),
        choice: fc.nat(1_000_000),
        skewHours: fc.constantFrom(0, 0, 0, 0, 0, 2, -2, 9000),
      }),
    ),
    { maxLength, size: 'max' },
  );

const stateNow = async (): Promise<State> => ({
  store: useStore.getState(),
  stored: await dump(),
  actionId: useRecentActions.getState().actions[0]?.id,
});

/** What is aimed at may be gone or in use, and later work may stand in the way of an undo. */
const EXCUSES = ['recordMissing', 'inUse', 'cannotUndo'];

/** Runs random sequences of the app's real actions on two phones with real SQLite, whose clocks go wrong. */
export function checkRules(
  rules: readonly Rule[],
  parameters: { seed: number; numRuns: number },
  mostActions = 40,
): Promise<void> {
  const property = fc.asyncProperty(fc.noBias(anySequence(mostActions)), async (sequence) => {
    const phones = await twoPhones(fillSeason);
    const states = await phones.onBoth(stateNow);
    const history = new Map<number | undefined, Step>();
    try {
      // It ends in undos, taken so late that other work is often in their way.
      const lateUndos = sequence.slice(0, LATE_UNDOS).map((step) => ({ ...step, name: 'undo' as const }));
      for (const { name, onA, choice, skewHours } of [...sequence, ...lateUndos]) {
        const [phone, before, other] = onA ? [phones.a, ...states] : [phones.b, states[1], states[0]];
        phone.take();
        phone.skewMs = skewHours * HOUR_MS;
        phones.clock.ms += HOUR_MS / 6;
        const { actions } = useRecentActions.getState();
        const recent = name === 'undo' ? actions[choice % actions.length] : undefined;
        if (name === 'undo' && !history.has(recent?.id ?? -1)) continue;
        const succeeded = Boolean(
          await (name === 'undo' ? recent?.undo() : ACTIONS[name](aim(choice, before.stored, other.stored))),
        );
        const step = {
          name,
          before,
          after: await stateNow(),
          succeeded,
          notice: lastNotice(),
          undone: recent && history.get(recent.id),
        };
        const said = step.notice?.message;
        assert(
          succeeded || (said && 'code' in said && EXCUSES.includes(said.code)),
          `${name}: ${JSON.stringify(said)}`,
        );
        if (name !== 'undo' && step.after.actionId !== before.actionId)
          history.set(step.after.actionId, step);
        states[onA ? 0 : 1] = step.after;
        for (const rule of rules) await rule.afterEach?.(step);
      }
      for (const rule of rules) await rule.atEnd?.(phones);
    } finally {
      await phones.onBoth(() => services().db.close());
    }
  });
  return fc.assert(property, { ...parameters, includeErrorInReport: true });
}
