import {
  checked,
  type Fact,
  fieldsThatDiffer,
  isSameValue,
  KINDS,
  type Kind,
  keyOf,
  type Revision,
  type Stored,
} from '../../core/facts/kinds';
import { LINKS, type Link, targetsOf } from '../../core/facts/links';
import { everyStamp, type Stamp, stampsOf, timeOf } from '../../core/facts/stamps';
import type { Sql } from '../../core/ports/sql';
import { batchesOf, findStamped, MissingRecordError, missingIds, writeRows } from '../records';
import { tick } from './clock';

/** Called after each batch with the share that is done. It may throw, to call the work off. */
export type OnProgress = (fraction: number) => Promise<void>;

/**
 * One action's changes to the facts, and the only way to make any. It stamps each changed field, for merging,
 * and keeps each record as it was, for undo.
 */
export class Edit {
  private readonly revised = new Map<string, Revision>();

  constructor(
    readonly sql: Sql,
    public stamp: Stamp,
    /** The time of day, as records store it. */
    readonly at: string,
    readonly newId: () => string,
  ) {}

  /** The facts must be new. Each is checked on its way in, so the database holds nothing that a restore would refuse. */
  async add<Each extends Kind>(kind: Each, facts: readonly Stored[Each][]): Promise<void> {
    const stamps = { made: this.stamp };
    const fresh = await missingIds(
      this.sql,
      kind,
      facts.map(({ id }) => id),
    );
    if (fresh.length < facts.length) throw new Error(`An id is taken in ${kind}`);
    await this.write(
      facts.map((fact) => ({
        kind,
        id: fact.id,
        before: null,
        after: { fact: checked(kind, fact), stamps },
      })),
    );
  }

  /** Changes the values given. One that is the same as before counts as no change. */
  change<Each extends Kind>(kind: Each, id: string, values: Partial<Stored[Each]>): Promise<void> {
    return this.changeAll(kind, [{ ...values, id }]);
  }

  async changeAll(kind: Kind, changes: readonly Fact[]): Promise<void> {
    const stored = await findStamped(
      this.sql,
      kind,
      changes.map(({ id }) => id),
    );
    const revisions = changes.flatMap((values): Revision[] => {
      const before = stored.get(values.id);
      if (!before) throw new MissingRecordError(`No ${values.id} in ${kind}`);
      const fact = checked(kind, { ...before.fact, ...values });
      const fields = fieldsThatDiffer(kind, before.fact, fact);
      if (fields.length === 0) return [];
      const edited = {
        ...before.stamps.edited,
        ...Object.fromEntries(fields.map((field) => [field, this.stamp])),
      };
      const stamps = stampsOf(before.stamps.made, edited, everyStamp(before.stamps));
      return [{ kind, id: fact.id, before, after: { fact, stamps } }];
    });
    await this.write(revisions);
  }

  /**
   * For records that every device has as `blank` until someone changes them, such as a catalogue's part. Only the
   * values that differ are stamped, so that a merge keeps what another device has done to the rest.
   */
  async set<Each extends Kind>(
    kind: Each,
    changes: readonly { blank: Stored[Each]; values: Partial<Stored[Each]> }[],
  ): Promise<void> {
    const missing = new Set(
      await missingIds(
        this.sql,
        kind,
        changes.map(({ blank }) => blank.id),
      ),
    );
    const needed = changes.filter(
      ({ blank, values }) => !missing.has(blank.id) || !isSameValue(blank, { ...blank, ...values }),
    );
    await this.add(
      kind,
      needed.map(({ blank }) => blank).filter(({ id }) => missing.has(id)),
    );
    await this.changeAll(
      kind,
      needed.map(({ blank, values }) => ({ ...values, id: blank.id })),
    );
  }

  /** Writes records as they are given, stamps and all. */
  async write(revisions: readonly Revision[], onProgress?: OnProgress): Promise<void> {
    let done = 0;
    for (const kind of KINDS) {
      for (const batch of batchesOf(revisions.filter((revision) => revision.kind === kind))) {
        await writeRows(this.sql, kind, batch);
        for (const revision of batch) this.note(revision);
        done += batch.length;
        await onProgress?.(done / revisions.length);
      }
    }
  }

  /** So that whatever is done from now on counts as later than all that another device has sent. */
  async moveClockPast(stamp: Stamp): Promise<void> {
    if (stamp >= this.stamp) this.stamp = await tick(this.sql, timeOf(stamp) + 1, this.newId);
  }

  revisions(): Revision[] {
    return [...this.revised.values()];
  }

  /** All that has changed. It throws if a record now lacks one that it cannot do without. */
  async finish(): Promise<Revision[]> {
    const revisions = this.revisions();
    const check = async (link: Link) => {
      const targets = revisions
        .filter(({ kind }) => kind === link.from)
        .flatMap(({ before, after }) =>
          after && after.fact[link.key] !== before?.fact[link.key] ? targetsOf(after.fact, link) : [],
        );
      const [missing] = await missingIds(this.sql, link.to, targets);
      if (missing) throw new MissingRecordError(`No ${missing} in ${link.to}`);
    };
    await Promise.all(LINKS.filter(({ hold }) => hold !== 'loose').map(check));
    return revisions;
  }

  private note(revision: Revision): void {
    const key = keyOf(revision.kind, revision.id);
    const first = this.revised.get(key);
    const whole = first ? { ...revision, before: first.before } : revision;
    if (whole.before || whole.after) this.revised.set(key, whole);
    else this.revised.delete(key);
  }
}

export async function beginEdit(sql: Sql, now: Date, newId: () => string): Promise<Edit> {
  return new Edit(sql, await tick(sql, now.getTime(), newId), now.toISOString(), newId);
}
