import type { Engine } from '../records/engine';
import type { Kart } from '../records/kart';
import { isSameType } from '../records/pick';
import { nameKey } from '../records/track';

/** What no single phone allows, but a merge of two can leave. */
export type Clash = { over: 'name' | 'engine'; kart: Kart; other: Kart };

export const clashesAmong = (karts: readonly Kart[]): Clash[] =>
  karts.flatMap((other, place): Clash[] => {
    const earlier = karts.slice(0, place);
    const namesake = earlier.find(({ name }) => nameKey(name) === nameKey(other.name));
    if (namesake) return [{ over: 'name', kart: namesake, other }];
    const kart = earlier.find(({ engineId }) => engineId === other.engineId);
    return kart ? [{ over: 'engine', kart, other }] : [];
  });

/** Two records can be of one engine unless their types or their seal numbers differ. */
export const mayBeOneEngine = (a: Engine, b: Engine) =>
  isSameType(a, b) && (a.name === '' || b.name === '' || nameKey(a.name) === nameKey(b.name));
