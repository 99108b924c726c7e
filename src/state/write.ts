import type { Sql } from '../core/ports/sql';
import { createQueue } from '../core/queue';
import { MissingRecordError } from '../db/records';
import type { Undo } from '../db/remove';
import { type Notice, type NoticeCode, type NoticeMessage, postNotice } from './notices';
import { refreshQueries } from './queryClient';
import { services } from './services';
import { watchForDamage } from './status';
import { readStore, showStore, useStore } from './store';

/** Thrown inside a write that the user has called off: it rolls back, and nothing is reported. */
export class WriteCancelled extends Error {}

const inTurn = createQueue();

function causeOf(error: unknown): NoticeCode {
  if (error instanceof MissingRecordError) return 'recordMissing';
  return /disk is full|SQLITE_FULL|quota/i.test(String(error)) ? 'storageFull' : 'saveFailed';
}

function attempt(work: (sql: Sql) => Promise<unknown>, onFailure: Pick<Notice, 'undo'>): Promise<boolean> {
  return inTurn(async () => {
    try {
      // The store is read before the commit, so a write cannot succeed and leave the screen behind.
      const store = await services().db.transaction(async (sql) => {
        await work(sql);
        return readStore(sql, useStore.getState().runHistories);
      });
      showStore(store);
    } catch (error) {
      if (error instanceof WriteCancelled) return false;
      watchForDamage(error);
      postNotice({ code: causeOf(error) }, { tone: 'error', ...onFailure });
      return false;
    }
    await refreshQueries();
    return true;
  });
}

/**
 * Runs one user action as one transaction. True means that it is stored and that the store and every query
 * show it. False means that nothing changed and the user has been told. It never rejects.
 */
export const write = (work: (sql: Sql) => Promise<unknown>) => attempt(work, {});

/** A `write` whose work returns how to take it back, which is then offered beside `message`. A function words it once the work is done. */
export async function writeUndoable(
  message: NoticeMessage | (() => NoticeMessage),
  work: (sql: Sql) => Promise<Undo>,
) {
  let takeBack: Undo;
  let undoing: Promise<boolean> | undefined;

  // A second tap joins the first, and a failed undo stays on offer: it holds the only copy.
  const undo = () => {
    undoing ??= attempt(takeBack, { undo }).then((undone) => {
      if (undone) postNotice({ code: 'undone' });
      else undoing = undefined;
      return undone;
    });
    return undoing;
  };

  const written = await write(async (sql) => {
    takeBack = await work(sql);
  });
  if (written) postNotice(typeof message === 'function' ? message() : message, { undo });
  return written;
}
