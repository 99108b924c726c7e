import type { Fact, FactKind, Kind } from './kinds';

/**
 * A key that holds another record's id, or a list of them. A record is deleted with its `owner`; what is
 * `needed` cannot be deleted; a `loose` link to a deleted record stays, and reads as none.
 */
export type Link = {
  from: FactKind;
  key: string;
  to: FactKind;
  hold: 'owner' | 'needed' | 'loose';
  list?: true;
};

export const LINKS: readonly Link[] = [
  { from: 'karts', key: 'engineId', to: 'engines', hold: 'needed' },
  { from: 'karts', key: 'fuelId', to: 'fuels', hold: 'needed' },
  { from: 'setups', key: 'fuelId', to: 'fuels', hold: 'needed' },
  { from: 'setups', key: 'trackId', to: 'tracks', hold: 'loose' },
  { from: 'setups', key: 'kartId', to: 'karts', hold: 'loose' },
  { from: 'notes', key: 'setupId', to: 'setups', hold: 'owner' },
  { from: 'changes', key: 'setupId', to: 'setups', hold: 'owner' },
  { from: 'readings', key: 'trackId', to: 'tracks', hold: 'owner' },
  { from: 'fittings', key: 'engineId', to: 'engines', hold: 'owner' },
  { from: 'fittings', key: 'replaces', to: 'fittings', hold: 'needed', list: true },
  { from: 'runs', key: 'engineId', to: 'engines', hold: 'owner' },
  { from: 'runs', key: 'fuelId', to: 'fuels', hold: 'needed' },
  { from: 'runs', key: 'kartId', to: 'karts', hold: 'loose' },
  { from: 'runs', key: 'trackId', to: 'tracks', hold: 'loose' },
  { from: 'proofs', key: 'engineId', to: 'engines', hold: 'owner' },
  { from: 'proofs', key: 'fuelId', to: 'fuels', hold: 'needed' },
  { from: 'proofs', key: 'setupId', to: 'setups', hold: 'loose' },
  { from: 'team', key: 'referenceProofId', to: 'proofs', hold: 'loose' },
];

export const linksFrom = (kind: Kind) => LINKS.filter(({ from }) => from === kind);
export const linksTo = (kind: Kind) => LINKS.filter(({ to }) => to === kind);

export function targetsOf(fact: Fact, { key }: Link): string[] {
  const value = fact[key];
  if (Array.isArray(value)) return value;
  return typeof value === 'string' ? [value] : [];
}
