import {
  changesFact,
  type Fact,
  heirsIn,
  type Kind,
  keyOf,
  type Revision,
  type Stamped,
} from '../facts/kinds';
import { linksFrom, targetsOf } from '../facts/links';

/** The changes that a person would notice. A join moves records to another id, which is none. */
export function noticeable(revisions: readonly Revision[]): Revision[] {
  const heirOf = heirsIn(revisions);
  function renamed(kind: Kind, record: Stamped): Stamped {
    const fact: Fact = { ...record.fact, id: heirOf(kind, record.fact.id) };
    for (const link of linksFrom(kind).filter(({ list }) => !list)) {
      for (const id of targetsOf(fact, link)) fact[link.key] = heirOf(link.to, id);
    }
    return { ...record, fact };
  }
  const joined = new Map<string, Revision>();
  for (const { kind, id, before, after } of revisions) {
    const key = keyOf(kind, heirOf(kind, id));
    const other = joined.get(key);
    joined.set(key, {
      kind,
      id,
      before: before ? renamed(kind, before) : (other?.before ?? null),
      after: after ? renamed(kind, after) : (other?.after ?? null),
    });
  }
  return [...joined.values()].filter(changesFact);
}
