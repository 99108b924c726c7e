import type { Database, Sql } from '../../core/ports/sql';
import { isDamage } from '../../db/damage';
import { fileName, generationInUse } from '../../db/files';
import { migrate, NewerDatabaseError } from '../../db/migrations';
import { useRecentActions } from '../actions/act';
import { postNotice, useNotices } from '../actions/notices';
import { type Services, services, setServices } from '../services';
import { readStore, showStore } from '../store';
import { queryClient } from './queryClient';
import { setDatabaseStatus, useStorageKept } from './status';

export type Ports = Omit<Services, 'db'>;

/** Stands in until a file is open, so that the other services work on the screens that explain why not. */
const notOpen = () => Promise.reject(new Error('The database is not open'));
const NO_DATABASE: Database = { run: notOpen, transaction: notOpen, close: async () => {} };

const open = (name: string) => services().openDatabase(name, () => setDatabaseStatus({ state: 'waiting' }));

async function putToUse(generation: number, fill?: (sql: Sql) => Promise<void>): Promise<void> {
  const db = await open(fileName(generation));
  try {
    await migrate(db, { fill });
    showStore(await readStore(db));
  } catch (error) {
    await db.close().catch(() => {});
    throw error;
  }
  setServices({ ...services(), db });
  queryClient.clear();
  useRecentActions.setState({ actions: [] });
  setDatabaseStatus({ state: 'ready' });
  // Not awaited: Firefox puts the question to the user.
  services()
    .keepStorage()
    .catch(() => false)
    .then((kept) => useStorageKept.setState(kept, true));
}

/** Opens the database and fills the store. It never rejects: `useDatabaseStatus` says how it went. */
export async function start(ports: Ports): Promise<void> {
  setServices({ ...ports, db: NO_DATABASE });
  setDatabaseStatus({ state: 'opening' });
  useNotices.setState({ notice: null });
  try {
    await putToUse(await generationInUse(open));
  } catch (error) {
    if (error instanceof NewerDatabaseError) setDatabaseStatus({ state: 'newer' });
    else setDatabaseStatus({ state: isDamage(error) ? 'damaged' : 'failed', detail: String(error) });
  }
}

/** Leaves a damaged file as it is and carries on in a new one, which counts only once `fill` has succeeded. */
export async function startInNewFile(fill?: (sql: Sql) => Promise<void>): Promise<boolean> {
  try {
    await putToUse((await generationInUse(open)) + 1, fill);
    return true;
  } catch {
    postNotice({ code: 'saveFailed' }, { tone: 'error' });
    return false;
  }
}
