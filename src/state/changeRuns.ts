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
import type { NoticeCode, NoticeMessage } from './notices';
import { writeUndoable } from './write';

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

type Learned = Awaited<ReturnType<typeof learnedFor>>;

/** A target that the runs now find too lean is raised. With no runs left it goes, unless that leans the kart. */
async function targetAfter(sql: Sql, kart: Kart, before: Learned): Promise<Kart['target']> {
  const { target } = kart;
  if (!target) return null;
  const after = await learnedFor(sql, kart.id, target);
  if (!after) return !before || (await isLeanerWithoutTarget(sql, kart)) ? target : null;
  if (after.leanest === before?.leanest || target.richness >= after.leanest) return target;
  return { ...target, richness: after.richness, lastRun: after.lastRun };
}

/** A `writeUndoable` that may change the runs of these karts, whose targets then follow. */
export function changeRuns(
  kartsOf: (sql: Sql) => Promise<Kart[]>,
  message: NoticeMessage,
  work: (sql: Sql) => Promise<Undo>,
) {
  let also: NoticeCode | undefined;
  return writeUndoable(
    () => ({ ...message, also }),
    async (sql) => {
      const learned = new Map<string, Learned>();
      for (const { id, target } of await kartsOf(sql)) {
        if (target) learned.set(id, await learnedFor(sql, id, target));
      }
      const restoreRuns = await work(sql);

      const retargeted: Kart[] = [];
      for (const [id, before] of learned) {
        const kart = await requireRecord(sql, KARTS, id);
        const target = await targetAfter(sql, kart, before);
        if (target === kart.target) continue;
        also = target ? 'targetRaised' : 'targetDropped';
        retargeted.push(kart);
        await updateRecord(sql, KARTS, id, { target });
      }
      return async (later) => {
        await restoreRuns(later);
        for (const { id, target } of retargeted) await updateRecord(later, KARTS, id, { target });
      };
    },
  );
}
