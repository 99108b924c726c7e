import * as v from 'valibot';
import { buildModel } from '../../catalog/model';
import { isLeaner } from '../../core/answer/moves';
import { ownWorkIn } from '../../core/example/ownWork';
import { type ExampleWords, exampleWeekend } from '../../core/example/weekend';
import { KINDS, type Records, type Revision } from '../../core/facts/kinds';
import type { Sql } from '../../core/ports/sql';
import { InstantSchema } from '../../core/records/ranges';
import { DEFAULT_TEAM } from '../../core/records/team';
import { readRecords } from '../../db/backup/dump';
import { planMerge } from '../../db/backup/merge';
import { beginEdit, type Edit } from '../../db/edit/edit';
import { EXAMPLE_FILE } from '../../db/files';
import { emptyOut, fillWith } from '../../db/fill';
import { readSetting, writeSetting, writeSettings } from '../../db/settings';
import { UNWATCHED } from '../actions/job';
import { postNotice } from '../actions/notices';
import { causeOf, type Effect, effectOf, write } from '../actions/write';
import { type Opened, openFile, putToUse } from '../database/inUse';
import { refreshQueries } from '../database/queryClient';
import { useDatabaseStatus } from '../database/status';
import { type Services, services } from '../services';
import { readStore, useStore } from '../store';
import { filesAtBorder } from './border';
import { EXAMPLE_OPEN, NO_EXAMPLE, type Parting, useExample } from './status';

const AIR_TIMES = { key: 'exampleAirTimes', schema: v.array(InstantSchema) };

/** The user's own database, which waits while the example is open. */
let waiting: (Opened & Pick<Services, 'files'> & { closeExample(): Promise<void> }) | undefined;

function enter(own: Opened, { db, store }: Opened): void {
  const { files } = services();
  waiting = { ...own, files, closeExample: db.close };
  const close = () => db.close().finally(own.db.close);
  useExample.setState({ open: true });
  putToUse({ db: { ...db, close }, store, files: filesAtBorder(files, leaveExample) });
}

function goHome(store?: Opened['store']): void {
  if (!waiting || !useExample.getState().open) return;
  const { closeExample, ...own } = waiting;
  putToUse({ ...own, store: store ?? own.store });
  useExample.setState(NO_EXAMPLE);
  closeExample().catch(() => {});
}

// Damage to the example's file must not be taken for damage to the user's.
useDatabaseStatus.subscribe(({ state }) => {
  if (state !== 'damaged' || !useExample.getState().open) return;
  goHome();
  refreshQueries();
});

export function loadExample(words: ExampleWords): Promise<boolean> {
  const { db, now, newId } = services();
  let example: Opened | undefined;
  async function fill(sql: Sql): Promise<void> {
    const { records, here, airTimes } = exampleWeekend(now(), words, buildModel(DEFAULT_TEAM), newId);
    await emptyOut(sql);
    await fillWith(sql, records);
    await writeSettings(sql, { here, preferences: useStore.getState().preferences });
    await writeSetting(sql, AIR_TIMES, airTimes);
  }
  return write(
    async ({ sql }) => {
      if (useExample.getState().open) return;
      await writeSetting(sql, EXAMPLE_OPEN, true);
      example = await openFile(EXAMPLE_FILE, fill);
    },
    { onDone: ({ store }) => example && enter({ db, store }, example) },
  );
}

/** After a restart. An example that cannot be opened is no reason to keep the user from their own data. */
export async function resumeExample(own: Opened): Promise<void> {
  const example = await openFile(EXAMPLE_FILE).catch(() => null);
  if (example) enter(own, example);
  else putToUse(own);
}

const readOwnWork = async (sql: Sql) =>
  ownWorkIn(await readRecords(sql), (await readSetting(sql, AIR_TIMES)) ?? []);

async function askAbout(ownWork: Records): Promise<Parting> {
  if (KINDS.every((kind) => ownWork[kind].length === 0)) return 'discard';
  const parting = await new Promise<Parting>((reply) =>
    useExample.setState({ question: { ownWork, reply } }),
  );
  useExample.setState({ question: null });
  return parting;
}

/** Language, theme and units are the device's, so they come along whatever else does. */
async function bringHome(sql: Sql, example: Edit, parting: Parting) {
  const before = await readStore(sql);
  let revisions: Revision[] = [];
  if (parting === 'keep') {
    const edit = await beginEdit(sql, services().now(), example.newId);
    await edit.moveClockPast(example.stamp);
    await edit.write(await planMerge(sql, await readOwnWork(example.sql), UNWATCHED));
    revisions = await edit.finish();
  }
  await writeSettings(sql, { preferences: useStore.getState().preferences });
  await writeSetting(sql, EXAMPLE_OPEN, null);
  return effectOf(sql, before, revisions);
}

/** Asks first if the user has made something of their own there. True once their own database is back in use. */
export async function leaveExample(): Promise<boolean> {
  if (!useExample.getState().open) return true;
  const parting = await services()
    .db.transaction(readOwnWork)
    .then(askAbout, (error) => postNotice({ code: causeOf(error) }, { tone: 'error' }));
  if (!parting || parting === 'stay') return false;
  let effect: Effect | undefined;
  function arrive(): void {
    goHome(effect?.store);
    postNotice({ code: 'exampleLeft' }, { leaner: effect?.moves.filter(isLeaner) });
  }
  await write(
    async (example) => {
      if (!useExample.getState().open) return;
      effect = await waiting?.db.transaction((sql) => bringHome(sql, example, parting));
      await emptyOut(example.sql);
    },
    { onDone: arrive, onFailure: (code) => (effect ? arrive() : postNotice({ code }, { tone: 'error' })) },
  );
  return !useExample.getState().open;
}
