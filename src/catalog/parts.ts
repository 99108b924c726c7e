import type { Stock } from '../core/model';
import { canonicalPartName } from '../core/parts/names';
import type { Part, PartKind } from '../core/records/parts';
import { RANGES } from '../core/records/ranges';
import type { Family } from '../core/records/tune';
import { NEEDLES } from './needles';

const sizes = (from: number, to: number, prefix = '') =>
  Array.from({ length: to - from + 1 }, (_, step) => `${prefix}${from + step}`);

/** What each family's list holds before the user changes it. All of it starts as available. */
export const CATALOGUE: Record<PartKind, readonly string[]> = {
  mainJet: sizes(RANGES.mainJet.min, RANGES.mainJet.max),
  idleJet: sizes(30, 70),
  needle: [...NEEDLES.keys()],
  atomizer: [...sizes(258, 272, 'DP'), 'FN266'],
};

/** The catalogue with the user's toggles applied and their own parts added at the end. */
export function buildStock(family: Family, overrides: readonly Part[]): Stock {
  const listed = (kind: PartKind) =>
    new Map([
      ...CATALOGUE[kind].map((name) => [name, true] as const),
      ...overrides
        .filter((part) => part.family === family && part.kind === kind)
        .map((part) => [canonicalPartName(part.value), part.available] as const),
    ]);
  return {
    mainJet: listed('mainJet'),
    idleJet: listed('idleJet'),
    needle: listed('needle'),
    atomizer: listed('atomizer'),
  };
}
