import { create } from 'zustand';
import { isDamage } from '../../db/damage';
import { services } from '../services';

export type DatabaseStatus =
  | { state: 'opening' | 'ready' }
  /** Another tab has the database. This one takes over when that closes. */
  | { state: 'waiting' }
  /** An earlier release wrote the database, and it is large enough to keep the user waiting. */
  | { state: 'upgrading'; fraction: number }
  /** A later release wrote the database, and it has been left as it is. */
  | { state: 'newer' }
  /** `detail` is SQLite's or the browser's own message. */
  | { state: 'damaged' | 'failed'; detail: string };

export const useDatabaseStatus = create<DatabaseStatus>(() => ({ state: 'opening' }));

export const setDatabaseStatus = (status: DatabaseStatus) => useDatabaseStatus.setState(status, true);

/** Damage deep in the file shows only when a query reaches it. From then on the file is left alone. */
export function watchForDamage(error: unknown): void {
  if (!isDamage(error)) return;
  setDatabaseStatus({ state: 'damaged', detail: String(error) });
  services()
    .db.close()
    .catch(() => {});
}

/** False once the browser has refused to protect the app's storage from being cleared. */
export const useStorageKept = create<boolean>(() => true);
