import * as v from 'valibot';
import { fieldOf, isSameValue, KINDS, type Kind, keyOf, type Revision } from '../../core/facts/kinds';
import { LINKS, targetsOf } from '../../core/facts/links';
import { type Stamp, StampSchema, stampOfField } from '../../core/facts/stamps';
import type { Sql } from '../../core/ports/sql';
import { parseStored } from '../damage';
import type { OnProgress } from '../edit/edit';
import { batchesOf, findLinking, findStamped, missingIds } from '../records';
import { readSetting, writeSetting, writeSettings } from '../settings';
import { BackupHeadSchema } from './format';

/** The restore's stamp, and the device's settings if it replaced those too. */
const HEAD = {
  key: 'wayBack',
  schema: v.object({ stamp: StampSchema, settings: BackupHeadSchema.entries.settings }),
};

/** `former` is each record that the restore changed, as it was before. */
export type WayBack = v.InferOutput<typeof HEAD.schema> & { former: readonly Omit<Revision, 'after'>[] };

/** Keeps it in the database, so that it outlasts the notice and a restart. Null leaves none. */
export async function keepWayBack(
  sql: Sql,
  wayBack: (WayBack & { at: string }) | null,
  onProgress?: OnProgress,
) {
  await sql.run('DELETE FROM wayBack');
  const batches = batchesOf(wayBack?.former ?? []);
  for (const [place, batch] of batches.entries()) {
    const former = batch.map(({ kind, id, before }) => ({ kind, id, before }));
    await sql.run('INSERT INTO wayBack (rowid, data) VALUES (?, ?)', [place, JSON.stringify(former)]);
    await onProgress?.(place / batches.length);
  }
  await writeSetting(sql, HEAD, wayBack);
  await writeSettings(sql, { restoredAt: wayBack?.at ?? null });
}

export async function readWayBack(sql: Sql): Promise<WayBack | null> {
  const head = await readSetting(sql, HEAD);
  const batches: WayBack['former'][] = [];
  for (;;) {
    const [row] = await sql.run<{ data: string }>('SELECT data FROM wayBack WHERE rowid = ?', [
      batches.length,
    ]);
    if (!row) return head && { ...head, former: batches.flat() };
    batches.push(parseStored(row.data));
  }
}

/** Leaves out each step that would take away what later work rests on, or bring back a record without its owner. */
async function spareLinks(sql: Sql, plan: Map<string, Revision>, restored: Stamp): Promise<void> {
  const stepsIn = (kind: Kind) => [...plan.values()].filter((step) => step.kind === kind);
  for (const link of LINKS) {
    const going = stepsIn(link.to)
      .filter(({ after }) => !after)
      .map(({ id }) => id);
    for (const { fact, stamps } of await findLinking(sql, link, going)) {
      const wasLoose =
        link.hold === 'loose' && stampOfField(stamps, fieldOf(link.from, link.key)) <= restored;
      if (wasLoose || plan.has(keyOf(link.from, fact.id))) continue;
      for (const key of targetsOf(fact, link).map((id) => keyOf(link.to, id)))
        if (!plan.get(key)?.after) plan.delete(key);
    }
    if (link.hold === 'loose') continue;
    const targets = stepsIn(link.from).map(({ id, after }) => ({
      id,
      ids: after ? targetsOf(after.fact, link) : [],
    }));
    const missing = await missingIds(
      sql,
      link.to,
      targets.flatMap(({ ids }) => ids),
    );
    const lost = new Set(missing.filter((id) => !plan.has(keyOf(link.to, id))));
    for (const { id, ids } of targets)
      if (ids.some((target) => lost.has(target))) plan.delete(keyOf(link.from, id));
  }
}

/**
 * What puts those records back as they were. It leaves no deletions, which would erase the other phone's work at the
 * next merge. `whole` is false where work done since stands in the way of some of it.
 */
export async function planWayBack(
  sql: Sql,
  { former, stamp }: WayBack,
): Promise<{ revisions: Revision[]; whole: boolean }> {
  const plan = new Map<string, Revision>();
  for (const kind of KINDS) {
    const own = former.filter((record) => record.kind === kind);
    const stored = await findStamped(
      sql,
      kind,
      own.map(({ id }) => id),
    );
    for (const { id, before: after } of own) {
      const before = stored.get(id) ?? null;
      if (!isSameValue(before, after)) plan.set(keyOf(kind, id), { kind, id, before, after });
    }
  }
  const steps = plan.size;
  for (let size = -1; size !== plan.size; ) {
    size = plan.size;
    await spareLinks(sql, plan, stamp);
  }
  return { revisions: [...plan.values()], whole: plan.size === steps };
}
