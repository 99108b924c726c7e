import type { Records, Stamped } from '../facts/kinds';
import type { Facts } from '../facts/paddock';
import { isSameType } from '../records/pick';
import { nameKey } from '../records/track';

/** Less than moves a jet by a tenth of a size. */
const SAME_ALTITUDE_M = 25;

/** A kart or track that a merge brings, and one of the same name that was here. `alike` says that nothing tells them apart. */
export type Namesakes = {
  kind: 'karts' | 'tracks';
  name: string;
  ourId: string;
  theirId: string;
  alike: boolean;
};

type Named = { id: string; name: string };

function pairsOf<Item extends Named>(
  kind: Namesakes['kind'],
  before: readonly Item[],
  after: readonly Item[],
  file: readonly Stamped<Item>[],
  areAlike: (a: Item, b: Item) => boolean,
): Namesakes[] {
  const wasHere = ({ id }: Item) => before.some((other) => other.id === id);
  // A file that holds both says that they are two.
  const onlyHere = after.filter((item) => wasHere(item) && !file.some(({ fact }) => fact.id === item.id));
  const ours = new Map(onlyHere.map((item) => [nameKey(item.name), item]));
  return after.flatMap((theirs) => {
    const own = !wasHere(theirs) && ours.get(nameKey(theirs.name));
    if (!own) return [];
    ours.delete(nameKey(theirs.name));
    return { kind, name: own.name, ourId: own.id, theirId: theirs.id, alike: areAlike(own, theirs) };
  });
}

export function namesakesIn(before: Facts, after: Facts, file: Records): Namesakes[] {
  return [
    ...pairsOf('karts', before.karts, after.karts, file.karts, (...karts) => {
      const [a, b] = karts.map(({ engineId }) => after.engines.find(({ id }) => id === engineId));
      return a !== undefined && b !== undefined && isSameType(a, b);
    }),
    ...pairsOf(
      'tracks',
      before.tracks,
      after.tracks,
      file.tracks,
      (a, b) =>
        a.altitudeM === null ||
        b.altitudeM === null ||
        Math.abs(a.altitudeM - b.altitudeM) <= SAME_ALTITUDE_M,
    ),
  ];
}
