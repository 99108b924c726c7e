import * as v from 'valibot';
import { upgradeDraft } from '../../core/format1/draft';
import { movesSince } from '../../core/format1/moves';
import { upgrade } from '../../core/format1/upgrade';
import type { Sql } from '../../core/ports/sql';
import { Refused } from '../../db/backup/refusal';
import { planReplacement } from '../../db/backup/replace';
import { keepWayBack } from '../../db/backup/wayBack';
import { beginEdit, type Edit } from '../../db/edit/edit';
import { fillWith } from '../../db/fill';
import { backupInFormat1 } from '../../db/format1/backup';
import { countRecords1, dropTables1, readData1, readDocuments1 } from '../../db/format1/tables';
import { lastStampIn } from '../../db/lastStamp';
import { createTables } from '../../db/migrations';
import { writeDocument, writeSettings } from '../../db/settings';
import { type Pace, runSteps, stage, startJob, UNWATCHED } from '../actions/job';
import { services } from '../services';
import { readStore, useStore } from '../store';
import { setDatabaseStatus } from './status';

/** Fewer records are done before anyone could read why they are waiting. */
const SHOWN_FROM = 1000;

/** The data that the last restore had set aside becomes the way back from it. */
async function keepSetAside(edit: Edit, setAside: unknown, pace: Pace): Promise<void> {
  if (!v.is(v.looseObject({}), setAside)) return;
  try {
    const {
      exportedAt: at,
      settings,
      records,
    } = await runSteps(backupInFormat1(setAside), stage(pace, 0, 0.5));
    await edit.moveClockPast(await runSteps(lastStampIn(records), stage(pace, 0.5, 0.5)));
    const revisions = await planReplacement(edit.sql, records, stage(pace, 0.5, 1));
    const former = revisions.map(({ kind, id, after }) => ({ kind, id, before: after }));
    await keepWayBack(edit.sql, { at, stamp: edit.stamp, former, settings }, stage(pace, 1, 1));
  } catch (error) {
    // Release 0.1 could not have gone back to it either.
    if (!(error instanceof Refused)) throw error;
  }
}

/** Turns a database of release 0.1 into one of today's. Run it in a transaction. */
export async function upgradeDatabase(sql: Sql): Promise<void> {
  const { documents, settings: old } = await readDocuments1(sql);
  const total = await countRecords1(sql);
  // The wait is explained in the user's own language and theme.
  useStore.setState({ preferences: old.preferences });
  const pace =
    total < SHOWN_FROM
      ? UNWATCHED
      : startJob((fraction) => setDatabaseStatus({ state: 'upgrading', fraction })).pace;

  const data = await readData1(sql, old, total, stage(pace, 0, 0.2));
  const { records, settings, former } = await runSteps(upgrade(data), stage(pace, 0.2, 0.35));
  await dropTables1(sql);
  await createTables(sql);
  await fillWith(sql, records, stage(pace, 0.35, 0.9));

  const { paddock, model, tracks } = await readStore(sql);
  const movedByUpgrade = movesSince(former, paddock, settings.here.weather, model);
  await writeSettings(sql, { ...settings, movedByUpgrade });
  for (const key of ['lastBackupAt', 'importedObservations'])
    await writeDocument(sql, key, documents[key] ?? null);
  await writeDocument(sql, 'wizardDraft', upgradeDraft(documents.wizardDraft, tracks));

  const edit = await beginEdit(sql, services().now(), services().newId);
  await edit.moveClockPast(await runSteps(lastStampIn(records), stage(pace, 0.9, 0.9)));
  await keepSetAside(edit, documents.setAside, stage(pace, 0.9, 1));
}
