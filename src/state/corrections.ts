import { estimateRichness, teachingRuns } from '../core/learning/estimate';
import { richnessDelta } from '../core/mixture/richness';
import type { Sql } from '../core/ports/sql';
import { chooseSource } from '../core/recommend/source';
import { unlessExample } from '../core/records/exampleId';
import type { Kart, Run, Target } from '../core/records/kart';
import { adviceRuns } from '../db/karts';
import { findRecord, requireRecord, updateRecord } from '../db/records';
import { removeRecords, type Undo } from '../db/remove';
import { findReference } from '../db/setups';
import { KARTS, RUNS, SETUPS } from '../db/tables';
import { currentModel } from './model';
import type { NoticeMessage } from './notices';
import { writeUndoable } from './write';

export type TargetChange = 'targetRaised' | 'targetDropped' | null;
type Say = (change: TargetChange) => NoticeMessage;

async function learnedFor(sql: Sql, kartId: string, { law }: Target) {
  const runs = (await adviceRuns(sql, [kartId]))[0]?.runs ?? [];
  const estimate = estimateRichness(runs, { ...currentModel(), law });
  const [last] = teachingRuns(runs);
  return estimate && last ? { ...estimate, lastRun: last.tune } : null;
}

async function isLeanerWithoutTarget(sql: Sql, kart: Kart): Promise<boolean> {
  const model = currentModel();
  const reference = unlessExample(await findReference(sql));
  const knownGood = kart.knownGoodSetupId ? await findRecord(sql, SETUPS, kart.knownGoodSetupId) : null;
  const mixtureWith = (target: Kart['target']) =>
    chooseSource(kart, { reference, knownGood, kart: { ...kart, target } }, model).snapshot.tune;
  return richnessDelta(mixtureWith(null), mixtureWith(kart.target), model) < 0;
}

/** A target that the corrected runs find too lean is raised. With no runs left it goes, unless that leans the kart. */
function correctRun(id: string, say: Say, correct: (sql: Sql) => Promise<Undo>) {
  let change: TargetChange = null;
  return writeUndoable(
    () => say(change),
    async (sql) => {
      const kart = await requireRecord(sql, KARTS, (await requireRecord(sql, RUNS, id)).kartId);
      const { target } = kart;
      if (!target) return correct(sql);
      const before = await learnedFor(sql, kart.id, target);
      const restoreRun = await correct(sql);
      const after = await learnedFor(sql, kart.id, target);
      const holds = after
        ? after.low === before?.low || target.richness >= after.low
        : await isLeanerWithoutTarget(sql, kart);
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

export const updateRun = (id: string, fields: Partial<Run>, say: Say) =>
  correctRun(id, say, async (sql) => {
    const before = await updateRecord(sql, RUNS, id, fields);
    return (later) => updateRecord(later, RUNS, id, before);
  });

export const deleteRun = (id: string, say: Say) =>
  correctRun(id, say, (sql) => removeRecords(sql, RUNS, [id]));
