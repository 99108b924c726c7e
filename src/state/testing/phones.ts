import { answer } from '../../core/answer/answer';
import { FACT_KINDS, type Fact, keyOf } from '../../core/facts/kinds';
import type { Reading } from '../../core/records/reading';
import { finish } from '../../core/steps';
import { dumpEverything, readRecords } from '../../db/backup/dump';
import type { Backup } from '../../db/backup/format';
import { readBackup } from '../../db/backup/read';
import { readSettings } from '../../db/settings';
import { useRecentActions } from '../actions/act';
import { useNotices } from '../actions/notices';
import { restoreBackup } from '../backup/restore';
import { services, setServices } from '../services';
import { showStore, useStore } from '../store';
import { startDevice } from './device';
import { AIR } from './season';

const EXPORTED_AT = '2026-05-02T07:00:00.000Z';

/** All that is stored, unchecked. */
export const dump = () =>
  services().db.transaction(async (sql): Promise<Backup> => {
    const { preferences, here } = await readSettings(sql);
    return { exportedAt: EXPORTED_AT, settings: { preferences, here }, records: await readRecords(sql) };
  });

/** A backup as another phone would read it from the file. */
export async function backUp(): Promise<Backup> {
  const pieces = await services().db.transaction((sql) => dumpEverything(sql, EXPORTED_AT));
  const reading = finish(readBackup(Buffer.from(pieces.join(''))));
  if (!reading.ok) throw new Error(JSON.stringify(reading.refusal));
  return reading.backup;
}

export const merge = (backup: Backup) => restoreBackup({ mode: 'merge', backup });
export const replace = (backup: Backup) => restoreBackup({ mode: 'replace', backup });

/** Every fact by kind and id, without stamps or deletions. */
export const factsIn = ({ records }: Backup): Record<string, Fact> =>
  Object.fromEntries(
    FACT_KINDS.flatMap((kind) => records[kind].map(({ fact }) => [keyOf(kind, fact.id), fact])),
  );

export const storedFacts = async () => factsIn(await dump());

/** What Today would say: "Fit 128", "Leave 125". */
export function answersIn(weather: Reading = AIR): string[] {
  const { paddock, model } = useStore.getState();
  return paddock.entrants.map((facts) => {
    const { leave, toRun } = answer(facts, { weather }, model);
    return `${leave ? 'Leave' : 'Fit'} ${toRun?.jetting.mainJet}`;
  });
}

let putDown = () => {};

/** One of several devices in a test. The app's state is global, so a phone is taken in hand before it is used. */
export async function startPhone(name: string, clock = { ms: Date.parse('2026-05-02T08:00:00Z') }) {
  putDown();
  await startDevice(':memory:', name);
  const phone = {
    /** How far its clock is wrong. */
    skewMs: 0,
    take() {
      putDown();
      setServices(own);
      showStore(kept.store);
      useRecentActions.setState(kept.recent);
      useNotices.setState({ notice: null });
      putDown = keep;
    },
  };
  const own = { ...services(), now: () => new Date(++clock.ms + phone.skewMs) };
  const state = () => ({ store: useStore.getState(), recent: useRecentActions.getState() });
  let kept = state();
  function keep() {
    kept = state();
  }
  putDown = keep;
  phone.take();
  return phone;
}
export type Phone = Awaited<ReturnType<typeof startPhone>>;

/** Two phones that start from one backup of whatever `fill` enters. The first is in hand. */
export async function twoPhones(fill: () => Promise<unknown> = async () => {}) {
  const clock = { ms: Date.parse('2026-05-02T08:00:00Z') };
  const a = await startPhone('a', clock);
  await fill();
  const shared = await backUp();
  const b = await startPhone('b', clock);
  await replace(shared);
  a.take();

  async function onBoth<Result>(
    work: (place: number) => Promise<Result> | Result,
  ): Promise<[Result, Result]> {
    b.take();
    const second = await work(1);
    a.take();
    return [await work(0), second];
  }

  /** Each makes a backup, and then merges the other's. */
  async function exchange() {
    const [ofA, ofB] = await onBoth(backUp);
    return onBoth((place) => merge(place === 0 ? ofB : ofA));
  }
  return { a, b, clock, onBoth, exchange };
}
