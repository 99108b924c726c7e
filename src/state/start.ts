import type { Database } from '../core/ports/sql';
import { fileName, generationInUse, isDamage } from '../db/files';
import { migrate, NewerDatabaseError } from '../db/migrations';
import { useNotices } from './notices';
import { queryClient } from './queryClient';
import { type Services, setServices } from './services';
import { setDatabaseStatus } from './status';
import { readStore, showStore } from './store';

export type Ports = Omit<Services, 'db'>;

/** Stands in until a file is open, so that the other services work on the screens that explain why not. */
const notOpen = () => Promise.reject(new Error('The database is not open'));
const NO_DATABASE: Database = { run: notOpen, transaction: notOpen, close: async () => {} };

/** Puts an open, migrated database to use. */
export async function adoptDatabase(ports: Ports, db: Database): Promise<void> {
  showStore(await readStore(db));
  setServices({ ...ports, db });
  queryClient.clear();
  setDatabaseStatus({ state: 'ready' });
}

/** Opens the database and fills the store. It never rejects: `useDatabaseStatus` says how it went. */
export async function start(ports: Ports): Promise<void> {
  setServices({ ...ports, db: NO_DATABASE });
  setDatabaseStatus({ state: 'opening' });
  useNotices.setState({ notice: null });
  const open = (name: string) => ports.openDatabase(name, () => setDatabaseStatus({ state: 'waiting' }));

  let db = NO_DATABASE;
  try {
    db = await open(fileName(await generationInUse(open)));
    await migrate(db);
    await adoptDatabase(ports, db);
  } catch (error) {
    await db.close().catch(() => {});
    if (error instanceof NewerDatabaseError) setDatabaseStatus({ state: 'newer' });
    else setDatabaseStatus({ state: isDamage(error) ? 'damaged' : 'failed', detail: String(error) });
  }
}
