import { changesFact, isSameValue, type Kind, keyOf, type Revision } from '../../core/facts/kinds';
import { type Namesakes, namesakesIn } from '../../core/merge/namesakes';
import { countRecords, holdsFacts } from '../../db/backup/dump';
import type { Backup } from '../../db/backup/format';
import { planMerge } from '../../db/backup/merge';
import { planReplacement } from '../../db/backup/replace';
import { keepWayBack, planWayBack, readWayBack, type WayBack } from '../../db/backup/wayBack';
import { beginEdit } from '../../db/edit/edit';
import { reviveRestored } from '../../db/edit/revive';
import { CannotUndoError } from '../../db/edit/undo';
import { factsAfter } from '../../db/facts';
import { lastStampIn } from '../../db/lastStamp';
import { dropDoubledRuns } from '../../db/loggerRuns';
import { writeSettings } from '../../db/settings';
import { act } from '../actions/act';
import { type Pace, runSteps, stage, UNWATCHED } from '../actions/job';
import { postNotice } from '../actions/notices';
import { type Edit, type Effect, preview } from '../actions/write';
import { startInNewFile } from '../database/start';
import { useDatabaseStatus } from '../database/status';
import { joinPair } from '../joins/joins';
import { services } from '../services';
import { useStore } from '../store';

/** `joins` says, by the id in the file, which namesakes are one. Unless told, those that are alike are. */
export type Restore =
  | { mode: 'merge'; backup: Backup; joins?: Readonly<Record<string, boolean>> }
  | { mode: 'replace'; backup: Backup }
  | { mode: 'back' };

export type RestoreEffect = Effect & { namesakes: Namesakes[] };

export const isJoined = ({ theirId, alike }: Namesakes, joins?: Readonly<Record<string, boolean>>) =>
  joins?.[theirId] ?? alike;

const isDamaged = () => useDatabaseStatus.getState().state === 'damaged';

/** How many records of each kind are here. A damaged database has none that can be used. */
export const countHere = async (): Promise<(kind: Kind) => number> =>
  isDamaged() ? () => 0 : countRecords(services().db);

async function plan(
  edit: Edit,
  restore: Restore,
  pace: Pace,
): Promise<{ revisions: Revision[] } & Pick<Backup, 'settings'>> {
  if (restore.mode === 'back') {
    const wayBack = await readWayBack(edit.sql);
    return {
      revisions: wayBack ? (await planWayBack(edit.sql, wayBack)).revisions : [],
      settings: wayBack?.settings ?? null,
    };
  }
  const { records, settings } = restore.backup;
  await edit.moveClockPast(await runSteps(lastStampIn(records), stage(pace, 0, 0)));
  return restore.mode === 'merge'
    ? { revisions: await planMerge(edit.sql, records, pace), settings: null }
    : { revisions: await planReplacement(edit.sql, records, pace), settings };
}

async function apply(edit: Edit, restore: Restore, pace: Pace) {
  const { revisions, settings } = await plan(edit, restore, stage(pace, 0, 0.3));
  await edit.write(revisions, stage(pace, 0.3, 1));
  if (settings) await writeSettings(edit.sql, settings);
  if (restore.mode === 'back') await reviveRestored(edit);
  if (restore.mode !== 'merge') return { settings, namesakes: [] };
  const before = useStore.getState();
  const after = await factsAfter(
    edit.sql,
    before,
    revisions.filter(({ kind }) => kind !== 'runs'),
  );
  const namesakes = namesakesIn(before, after, restore.backup.records);
  for (const { kind, ourId, theirId, alike } of namesakes.filter((pair) => isJoined(pair, restore.joins))) {
    // Where either will do, both phones choose the same.
    const [keptId, otherId] = alike && theirId < ourId ? [theirId, ourId] : [ourId, theirId];
    await joinPair(edit, { kind, keptId, otherId });
  }
  await dropDoubledRuns(edit, revisions);
  return { settings, namesakes };
}

export async function previewRestore(
  restore: Restore,
  pace: Pace = UNWATCHED,
): Promise<RestoreEffect | null> {
  let namesakes: Namesakes[] = [];
  const effect = await preview(async (edit) => {
    ({ namesakes } = await apply(edit, restore, pace));
  });
  return effect && { ...effect, namesakes };
}

async function restoreIntoNewFile(restore: Restore, pace: Pace): Promise<boolean> {
  const { now, newId } = services();
  const restored = await startInNewFile(
    async (sql) => void (await apply(await beginEdit(sql, now(), newId), restore, pace)),
  );
  if (restored) postNotice({ code: 'restored' });
  return restored;
}

export function restoreBackup(restore: Restore, pace: Pace = UNWATCHED): Promise<boolean> {
  if (isDamaged()) return restoreIntoNewFile(restore, pace);
  let wayBack: WayBack & { at: string };

  async function work(edit: Edit): Promise<void> {
    const { preferences, here } = useStore.getState();
    const hadFacts = await holdsFacts(edit.sql);
    const { settings } = await apply(edit, restore, stage(pace, 0, 0.9));
    const former = edit.revisions();
    wayBack = { at: edit.at, stamp: edit.stamp, former, settings: settings && { preferences, here } };
    if (hadFacts && former.some(changesFact)) await keepWayBack(edit.sql, wayBack, stage(pace, 0.9, 1));
  }

  async function takeBack(edit: Edit, made: readonly Revision[]): Promise<void> {
    const { revisions, whole } = await planWayBack(edit.sql, wayBack);
    const steps = new Map(revisions.map((step) => [keyOf(step.kind, step.id), step]));
    // A record that needs no step is as it was before the restore.
    const factNow = (revision: Revision) =>
      (steps.get(keyOf(revision.kind, revision.id)) ?? revision).before?.fact;
    const untouched = made.every((revision) => isSameValue(factNow(revision), revision.after?.fact));
    if (!whole || !untouched) throw new CannotUndoError();
    await edit.write(revisions);
    await reviveRestored(edit);
    if (wayBack.settings) await writeSettings(edit.sql, wayBack.settings);
    if (useStore.getState().restoredAt === wayBack.at) await keepWayBack(edit.sql, null);
  }

  const code =
    restore.mode === 'back' ? 'wentBack' : restore.backup.settings ? 'restored' : 'weekendReceived';
  return act({ code }, work, { takeBack });
}
