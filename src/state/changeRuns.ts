import { estimateRichness, RIGHT_WITHIN, teachingRuns } from '../core/learning/estimate';
import { richnessDelta } from '../core/mixture/richness';
import type { Sql } from '../core/ports/sql';
import { chooseSource } from '../core/recommend/source';
import { unlessExample } from '../core/records/exampleId';
import type { Kart, Target } from '../core/records/kart';
import { adviceRuns } from '../db/karts';
import { findRecord, requireRecord, updateRecord } from '../db/records';
import type { Undo } from '../db/remove';
import { findReference } from '../db/setups';
import { KARTS, SETUPS } from '../db/tables';
import { currentModel } from './model';
import type { NoticeMessage } from './notices';
import { writeUndoable } from './write';

type TargetChange = 'targetRaised' | 'targetDropped' | null;
export type Say = (change: TargetChange) => NoticeMessage;

async function learnedFor(sql: Sql, kartId: string, { law }: Target) {
  const runs = (await adviceRuns(sql, [kartId]))[0]?.runs ?? [];
  const estimate = estimateRichness(runs, { ...currentModel(), law });
  const [last] = teachingRuns(runs);
  if (!estimate || !last) return null;
  const { richness, low } = estimate;
  return { richness, leanest: Math.max(low, richness * (1 - RIGHT_WITHIN)), lastRun: last.tune };
}

async function isLeanerWithoutTarget(sql: Sql, kart: Kart): Promise<boolean> {
  const model = currentModel();
  const reference = unlessExample(await findReference(sql));
  const knownGood = kart.knownGoodSetupId ? await findRecord(sql, SETUPS, kart.knownGoodSetupId) : null;
  const mixtureWith = (target: Kart['target']) =>
    chooseSource(kart, { reference, knownGood, kart: { ...kart, target } }, model).snapshot.tune;
  return richnessDelta(mixtureWith(null), mixtureWith(kart.target), model) < 0;
}

/**
 * Changes a kart's runs. A target that they then find too lean is raised. With no runs left it goes, unless
 * that leans the kart.
 */
export function changeRuns(
  kartIdOf: (sql: Sql) => Promise<string>,
  say: Say,
  work: (sql: Sql) => Promise<Undo>,
) {
  let change: TargetChange = null;
  return writeUndoable(
    () => say(change),
    async (sql) => {
      const kart = await requireRecord(sql, KARTS, await kartIdOf(sql));
      const { target } = kart;
      if (!target) return work(sql);
      const before = await learnedFor(sql, kart.id, target);
      const restoreRun = await work(sql);
      const after = await learnedFor(sql, kart.id, target);
      const holds = after
        ? after.leanest === before?.leanest || target.richness >= after.leanest
        : !before || (await isLeanerWithoutTarget(sql, kart));
      if (holds) return restoreRun;

      change = after ? 'targetRaised' : 'targetDropped';
      const next = after && { ...target, richness: after.richness, lastRun: after.lastRun };
      await updateRecord(sql, KARTS, kart.id, { target: next });
      return async (later) => {
        await restoreRun(later);
        await updateRecord(later, KARTS, kart.id, { target });
      };
    },
  );
}
