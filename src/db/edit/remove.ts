import { type Deletion, type FactKind, fieldOf, type Stamped } from '../../core/facts/kinds';
import { linksTo, targetsOf } from '../../core/facts/links';
import { everyStamp, lastPerDevice, stampOfField } from '../../core/facts/stamps';
import { findLinking, findStamped } from '../records';
import type { Edit } from './edit';

/** Another record cannot do without the one that was to be deleted. */
export class InUseError extends Error {}

type Manner = Pick<Deletion, 'into' | 'undone'>;

async function bury(edit: Edit, kind: FactKind, records: readonly Stamped[], how?: Manner): Promise<void> {
  if (records.length === 0) return;
  await edit.write(records.map((before) => ({ kind, id: before.fact.id, before, after: null })));
  const seen = new Map(records.map(({ fact, stamps }) => [fact.id, everyStamp(stamps)]));
  for (const link of linksTo(kind)) {
    const linking = await findLinking(edit.sql, link, [...seen.keys()]);
    if (link.hold === 'needed' && linking.length > 0) throw new InUseError(`${link.from} need these ${kind}`);
    if (link.hold === 'owner') await bury(edit, link.from, linking);
    for (const { fact, stamps } of link.hold === 'loose' ? linking : []) {
      for (const id of targetsOf(fact, link))
        seen.get(id)?.push(stampOfField(stamps, fieldOf(link.from, link.key)));
    }
  }
  const { stamp } = edit;
  await edit.add(
    'deletions',
    [...seen].map(
      ([recordId, stamps]): Deletion => ({
        id: `${stamp} ${kind} ${recordId}`,
        kind,
        recordId,
        stamp,
        seen: lastPerDevice(stamps),
        ...how,
      }),
    ),
  );
}

/** Deletes records with all that they own, and leaves word of it for other devices. */
export async function remove(
  edit: Edit,
  kind: FactKind,
  ids: readonly string[],
  how?: Manner,
): Promise<void> {
  await bury(edit, kind, [...(await findStamped(edit.sql, kind, ids)).values()], how);
}

/**
 * Makes one record of two, and returns its id. It has the values of `keptId`, with any blank filled from the
 * other, and every link to either. The smaller id lives on, so two phones that join the same pair agree.
 */
export async function join(edit: Edit, kind: FactKind, keptId: string, otherId: string): Promise<string> {
  const stored = await findStamped(edit.sql, kind, [keptId, otherId]);
  const [kept, other] = [stored.get(keptId), stored.get(otherId)];
  if (!kept || !other || kept === other) return keptId;
  const [
    {
      fact: { id },
    },
    gone,
  ] = keptId < otherId ? [kept, other] : [other, kept];
  const filled = Object.entries(kept.fact).filter(([, value]) => value !== null && value !== '');
  await edit.changeAll(kind, [{ ...other.fact, ...Object.fromEntries(filled), id }]);
  for (const link of linksTo(kind)) {
    const linking = await findLinking(edit.sql, link, [gone.fact.id]);
    await edit.changeAll(
      link.from,
      linking.map(({ fact }) => ({ id: fact.id, [link.key]: id })),
    );
  }
  await bury(edit, kind, [gone], { into: id });
  return id;
}
