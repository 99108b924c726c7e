import type { Database, Sql } from '../../core/ports/sql';
import { isDamage } from '../../db/damage';
import { fileName, generationInUse } from '../../db/files';
import { NewerDatabaseError } from '../../db/migrations';
import { readSetting } from '../../db/settings';
import { postNotice, useNotices } from '../actions/notices';
import { causeOf } from '../actions/write';
import { EXAMPLE_OPEN, NO_EXAMPLE, useExample } from '../example/status';
import { type Services, services, setServices } from '../services';
import { open, openFile, putToUse } from './inUse';
import { queryClient } from './queryClient';
import { setDatabaseStatus, useStorageKept } from './status';

export type Ports = Omit<Services, 'db'>;

/** Stands in until a file is open, so that the other services work on the screens that explain why not. */
const notOpen = () => Promise.reject(new Error('The database is not open'));
const NO_DATABASE: Database = { run: notOpen, transaction: notOpen, close: async () => {} };

async function startIn(generation: number, fill?: (sql: Sql) => Promise<void>): Promise<void> {
  const own = await openFile(fileName(generation), fill);
  queryClient.clear();
  if (await readSetting(own.db, EXAMPLE_OPEN)) await (await import('../example/example')).resumeExample(own);
  else putToUse(own);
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
  useExample.setState(NO_EXAMPLE);
  try {
    await startIn(await generationInUse(open));
  } catch (error) {
    if (error instanceof NewerDatabaseError) setDatabaseStatus({ state: 'newer' });
    else setDatabaseStatus({ state: isDamage(error) ? 'damaged' : 'failed', detail: String(error) });
  }
}

/** Leaves a damaged file as it is and carries on in a new one, which counts only once `fill` has succeeded. */
export async function startInNewFile(fill?: (sql: Sql) => Promise<void>): Promise<boolean> {
  try {
    await startIn((await generationInUse(open)) + 1, fill);
    return true;
  } catch (error) {
    postNotice({ code: causeOf(error) }, { tone: 'error' });
    return false;
  }
}
