import type { Database, Sql } from '../../core/ports/sql';
import { migrate } from '../../db/migrations';
import { useRecentActions } from '../actions/act';
import { useNotices } from '../actions/notices';
import { type Services, services, setServices } from '../services';
import { readStore, type Store, showStore } from '../store';
import { setDatabaseStatus } from './status';

export type Opened = { db: Database; store: Store };

export const open = (name: string) =>
  services().openDatabase(name, () => setDatabaseStatus({ state: 'waiting' }));

/** A file, brought up to date and read. A new one counts only once `fill` has succeeded. */
export async function openFile(name: string, fill?: (sql: Sql) => Promise<void>): Promise<Opened> {
  const db = await open(name);
  try {
    await migrate(db, async (sql) => (await import('./upgrade')).upgradeDatabase(sql), fill);
    return { db, store: await readStore(db) };
  } catch (error) {
    await db.close().catch(() => {});
    throw error;
  }
}

/** From now on every screen and action works on this database. Nothing that was done in another can be undone in it. */
export function putToUse({ store, ...ports }: Opened & Partial<Services>): void {
  setServices({ ...services(), ...ports });
  showStore(store);
  useRecentActions.setState({ actions: [] });
  useNotices.setState({ notice: null });
  setDatabaseStatus({ state: 'ready' });
}
