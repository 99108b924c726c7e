import { type Move, movesBetween } from '../../core/answer/moves';
import { standingOf } from '../../core/answer/standing';
import type { Revision } from '../../core/facts/kinds';
import { isDiskFull, type Sql } from '../../core/ports/sql';
import { createQueue } from '../../core/queue';
import { beginEdit, type Edit } from '../../db/edit/edit';
import { InUseError } from '../../db/edit/remove';
import { CannotUndoError } from '../../db/edit/undo';
import { MissingRecordError } from '../../db/records';
import { refreshQueries } from '../database/queryClient';
import { watchForDamage } from '../database/status';
import { followJoin } from '../here/followJoin';
import { todaysQuestion } from '../here/question';
import { services } from '../services';
import { type Store, showStore, storeAfter, useStore } from '../store';
import { startJob, WriteCancelled } from './job';
import { type NoticeCode, postNotice } from './notices';

export type { Edit };
export type Work = (edit: Edit) => Promise<unknown>;

/** What some work changes: the records, the store with them, and whose answer moves. */
export type Effect = { revisions: Revision[]; store: Store; moves: Move[] };

const inTurn = createQueue();

/** More than one tap makes, unless it brings in a file. */
const FEW_REVISIONS = 100;

export function causeOf(error: unknown): NoticeCode {
  if (error instanceof MissingRecordError) return 'recordMissing';
  if (error instanceof CannotUndoError) return 'cannotUndo';
  if (error instanceof InUseError) return 'inUse';
  return isDiskFull(error) ? 'storageFull' : 'saveFailed';
}

const sayWhy = (code: NoticeCode) => postNotice({ code }, { tone: 'error' });

/** A merge can change every engine's runs, and learning from all of them at once would hold the screen still. */
async function learnInTurn({ paddock, model }: Store): Promise<void> {
  const { pace } = startJob(() => {});
  for (const facts of [...paddock.karts, ...paddock.spares]) {
    standingOf(facts, model);
    await pace(1);
  }
}

export async function effectOf(sql: Sql, before: Store, revisions: Revision[]): Promise<Effect> {
  await followJoin(sql, before, revisions);
  const store = await storeAfter(sql, before, revisions);
  if (revisions.length > FEW_REVISIONS) await learnInTurn(store);
  return { revisions, store, moves: movesBetween(before, store, revisions, todaysQuestion(store)) };
}

async function perform(sql: Sql, work: Work): Promise<Effect> {
  const { now, newId } = services();
  const edit = await beginEdit(sql, now(), newId);
  await work(edit);
  const revisions = await edit.finish();
  return effectOf(sql, useStore.getState(), revisions);
}

type Hooks = { onDone?: (effect: Effect) => void; onFailure?: (cause: NoticeCode) => void };

function report(error: unknown, onFailure = sayWhy): void {
  if (error instanceof WriteCancelled) return;
  watchForDamage(error);
  onFailure(causeOf(error));
}

/**
 * Runs some work as one transaction. True means that it is stored and that the store and every query show it.
 * False means that nothing changed and the user has been told. It never rejects. By itself it serves for the
 * device's own settings and for what the app records unasked; whatever a user does to the facts is an `act`.
 */
export function write(work: Work, { onDone, onFailure }: Hooks = {}): Promise<boolean> {
  return inTurn(async () => {
    let effect: Effect;
    try {
      // The store is read before the commit, so a write cannot succeed and leave the screen behind.
      effect = await services().db.transaction((sql) => perform(sql, work));
    } catch (error) {
      report(error, onFailure);
      return false;
    }
    showStore(effect.store);
    onDone?.(effect);
    await refreshQueries();
    return true;
  });
}

/** What the work would do, for a preview or a question. Nothing is kept. Null if it fails, and the user has been told. */
export function preview(work: Work): Promise<Effect | null> {
  return inTurn(async () => {
    let effect: Effect | null = null;
    await services()
      .db.transaction(async (sql) => {
        effect = await perform(sql, work);
        throw new WriteCancelled();
      })
      .catch((error) => report(error));
    return effect;
  });
}
