import { nameKey } from '../records/track';

const looseKey = (name: string) => nameKey(name.normalize('NFKC').replace(/\.$/, ''));

/** Gives a name the spelling that it had first, so that a keyboard's full stop makes no second kart or track. */
export function firstSpellings(known: readonly { name: string }[]): (name: string) => string {
  const exact = new Set(known.map(({ name }) => nameKey(name)));
  const first = new Map(known.map(({ name }) => [looseKey(name), name]));
  return (name) => {
    if (exact.has(nameKey(name))) return name;
    const key = looseKey(name);
    if (!first.has(key)) first.set(key, name);
    return first.get(key) ?? name;
  };
}
