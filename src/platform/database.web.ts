import { openAsync } from '@op-engineering/op-sqlite';
import type { OpenDatabase } from '../core/ports/sql';
import { asDatabase } from './sqlite';

const LOCK = 'carb-tuner-database';

let lockHeld: Promise<void> | undefined;

/** The browser's SQLite files can have one owner. The lock is kept until this tab closes. */
function holdLock(onWaiting: () => void) {
  return new Promise<void>((granted, failed) => {
    const keep = () => {
      granted();
      return new Promise<never>(() => {});
    };
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (lock) => {
        if (lock) return keep();
        onWaiting();
        return navigator.locks.request(LOCK, keep);
      })
      .catch(failed);
  });
}

export const openDatabase: OpenDatabase = async (name, onWaiting) => {
  lockHeld ??= holdLock(onWaiting);
  await lockHeld;
  const db = await openAsync({ name });
  return asDatabase({
    // sqlite-wasm refuses an empty list for a statement that has no parameters.
    execute: (statement, params) => db.execute(statement, params.length ? params : undefined),
    close: () => db.closeAsync(),
  });
};
