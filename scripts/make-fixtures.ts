/** Saves a filled database and a backup in today's formats. Every later release must open them. */
import { copyFileSync, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { backupText, FORMAT } from '../src/db/backup/format';
import { fileName } from '../src/db/files';
import { schemaVersion } from '../src/db/migrations';
import { services } from '../src/state/services';
import { inFolder, startDevice } from '../src/state/testing/device';
import { dump } from '../src/state/testing/phones';
import { fillSeason } from '../src/state/testing/season';

const FIXTURES = 'src/db/fixtures';

inFolder(async (folder) => {
  await startDevice(folder);
  await fillSeason();
  mkdirSync(FIXTURES, { recursive: true });

  // A fixture that exists stands for files that users hold, so it is never made again.
  const database = join(FIXTURES, `database-${await schemaVersion(services().db)}.sqlite`);
  const backup = join(FIXTURES, `backup-${FORMAT}.json`);
  if (!existsSync(database)) copyFileSync(join(folder, fileName(1)), database);
  if (!existsSync(backup)) writeFileSync(backup, backupText(await dump()));
});
