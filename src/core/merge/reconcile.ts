import {
  type Deletion,
  type FactKind,
  fieldOf,
  isSameValue,
  keyOf,
  type Revision,
  type Stamped,
} from '../facts/kinds';
import { linksFrom, targetsOf } from '../facts/links';
import { covers, type Stamp, stampOfField, wasSeen } from '../facts/stamps';
import { mergeFields } from './fields';

/** All that either device knows of one record. */
export type Dossier = {
  kind: FactKind;
  id: string;
  ours: Stamped | null;
  theirs: Stamped | null;
  deletions: Deletion[];
};

const copiesIn = ({ ours, theirs }: Dossier) => [ours, theirs].filter((copy) => copy !== null);

/**
 * Settles what two devices know into what both should hold. A deletion covers only what its device had seen: an
 * edit or a link that it had not seen revives it, with all that went in the same action.
 */
export class Reconciler {
  constructor(
    private readonly dossiers: ReadonlyMap<string, Dossier>,
    /** The stamps of deletions that no longer count. `revive` adds to them. */
    readonly revived: Set<Stamp>,
  ) {}

  /** Whether a device still has it, and a deletion would take it away. */
  isDoomed(dossier: Dossier): boolean {
    return (
      dossier.deletions.length > 0 && copiesIn(dossier).length > 0 && this.survivors(dossier).length === 0
    );
  }

  /** What comes back may need more to come back, so it goes round until nothing does. */
  revive(): void {
    if (
      ![...this.dossiers.values()].some(
        (dossier) => copiesIn(dossier).length > 0 && this.standing(dossier).length > 0,
      )
    )
      return;
    for (let count = -1; count < this.revived.size; ) {
      count = this.revived.size;
      const contested = [...this.dossiers.values()].flatMap((dossier) => [
        ...this.contestedByEdits(dossier),
        ...this.contestedByLinks(dossier),
      ]);
      for (const { stamp } of contested) this.revived.add(stamp);
    }
  }

  /** Null where our copy is right as it is. */
  revisionOf(dossier: Dossier): Revision | null {
    const { kind, id, ours: before } = dossier;
    let after = this.merged(dossier);
    for (const link of linksFrom(kind)) {
      const [targetId] = after ? targetsOf(after.fact, link) : [];
      const heir = targetId && this.heirOf(this.dossiers.get(keyOf(link.to, targetId)));
      if (after && heir) after = { ...after, fact: { ...after.fact, [link.key]: heir } };
    }
    return isSameValue(before, after) ? null : { kind, id, before, after };
  }

  private standing({ deletions }: Dossier): Deletion[] {
    return deletions.filter(({ stamp }) => !this.revived.has(stamp));
  }

  private survivors(dossier: Dossier): Stamped[] {
    return copiesIn(dossier).filter(
      (copy) => !this.standing(dossier).some(({ seen }) => covers(seen, copy.stamps)),
    );
  }

  private merged(dossier: Dossier): Stamped | null {
    const [first = null, second] = this.survivors(dossier);
    return first && second && first !== second ? mergeFields(dossier.kind, first, second) : first;
  }

  /** The living record that a doomed one was joined to. */
  private heirOf(dossier: Dossier | undefined): string | undefined {
    const follow = (from: Dossier): string[] =>
      this.standing(from).flatMap(({ into }) => {
        // A join keeps the smaller id, so this ends.
        const next = into && into < from.id && this.dossiers.get(keyOf(from.kind, into));
        if (!next) return [];
        return this.survivors(next).length > 0 ? next.id : follow(next);
      });
    return dossier && this.isDoomed(dossier) ? follow(dossier).sort()[0] : undefined;
  }

  /** A copy that was made anew since is another record under the same id, and revives nothing. */
  private contestedByEdits(dossier: Dossier): Deletion[] {
    return this.standing(dossier).filter(({ seen }) =>
      this.survivors(dossier).some(({ stamps }) => wasSeen(stamps.made, seen)),
    );
  }

  private contestedByLinks(dossier: Dossier): Deletion[] {
    const record = this.merged(dossier);
    if (!record) return [];
    return linksFrom(dossier.kind).flatMap((link) =>
      targetsOf(record.fact, link).flatMap((targetId) => {
        const target = this.dossiers.get(keyOf(link.to, targetId));
        if (!target || !this.isDoomed(target) || this.heirOf(target)) return [];
        const deletions = this.standing(target);
        const linked = stampOfField(record.stamps, fieldOf(link.from, link.key));
        return link.hold === 'loose' && deletions.some(({ seen }) => wasSeen(linked, seen)) ? [] : deletions;
      }),
    );
  }
}
