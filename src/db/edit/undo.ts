import { FACT_KINDS, type Fact, fieldsThatDiffer, type Revision, valuesOf } from '../../core/facts/kinds';
import { linksTo } from '../../core/facts/links';
import { findLinking, findStamped } from '../records';
import type { Edit } from './edit';
import { remove } from './remove';
import { reviveRestored } from './revive';

/** Something done since rests on the action, or has changed the same thing again. */
export class CannotUndoError extends Error {}

/** Takes back exactly these revisions, as a new change that other devices will merge like any other. */
export async function undoRevisions(edit: Edit, revisions: readonly Revision[]): Promise<void> {
  const { sql } = edit;
  for (const kind of FACT_KINDS) {
    const own = revisions.filter((revision) => revision.kind === kind);
    const stored = await findStamped(
      sql,
      kind,
      own.map(({ id }) => id),
    );
    const restored: Revision[] = [];
    const reverted: Fact[] = [];
    for (const { id, before, after } of own) {
      const now = stored.get(id);
      if (!now !== !after) throw new CannotUndoError();
      if (!now || !after) {
        restored.push({ kind, id, before: null, after: before });
        continue;
      }
      const since = fieldsThatDiffer(kind, after.fact, now.fact);
      const fields = before ? fieldsThatDiffer(kind, before.fact, after.fact) : since;
      if (fields.some((field) => since.includes(field))) throw new CannotUndoError();
      if (before) reverted.push({ ...valuesOf(kind, before.fact, fields), id });
    }
    await edit.write(restored);
    await edit.changeAll(kind, reverted);
  }

  for (const kind of [...FACT_KINDS].reverse()) {
    const made = revisions
      .filter((revision) => revision.kind === kind && !revision.before)
      .map(({ id }) => id);
    for (const link of linksTo(kind)) {
      const linking = await findLinking(sql, link, made);
      if (linking.some(({ fact }) => link.from !== kind || !made.includes(fact.id)))
        throw new CannotUndoError();
    }
    await remove(edit, kind, made, { undone: true });
  }

  await reviveRestored(edit);
}
