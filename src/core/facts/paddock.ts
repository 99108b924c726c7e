import type { Engine } from '../records/engine';
import type { Fitting } from '../records/fitting';
import { type Fuel, fuelNamed, mixOf, withFuel } from '../records/fuel';
import type { Kart } from '../records/kart';
import type { Rule, StoredPart } from '../records/parts';
import { isSameType, typeOf } from '../records/pick';
import type { Proof, StoredProof } from '../records/proof';
import type { Setup, StoredSetup } from '../records/setup';
import type { Team } from '../records/team';
import type { Track } from '../records/track';
import type { EngineType, FuelMix, Tune } from '../records/tune';
import { compareText, type RunBrief } from './runBrief';

/** Every fact that can bear on an answer. These are kept in memory; setups and whole runs are read as needed. */
export type Facts = {
  team: Team;
  /** By name. */
  tracks: Track[];
  fuels: Fuel[];
  /** Oldest first, like the karts, so that each keeps its place. */
  engines: Engine[];
  karts: Kart[];
  parts: StoredPart[];
  rules: Rule[];
  proofs: StoredProof[];
  /** The setups that proofs were made from. */
  provenSetups: StoredSetup[];
  /** Those that no other has replaced. */
  fittings: Fitting[];
  /** By engine, oldest first. One that has had no runs may be missing. */
  runs: ReadonlyMap<string, readonly RunBrief[]>;
};

/** The facts of one engine: all that `answer` knows of it. */
export type EngineFacts = {
  type: EngineType;
  /** Null where the question is about no engine of the team's. */
  engine: Engine | null;
  /** Null for a spare too. */
  kart: Kart | null;
  /** In the kart's tank. */
  fuel: FuelMix | null;
  /** The latest first. */
  proofs: readonly Proof[];
  reference: Proof | null;
  fittings: readonly Fitting[];
  runs: readonly RunBrief[];
  fuels: readonly Fuel[];
};

/** The facts, sorted by engine. */
export type Paddock = {
  karts: EngineFacts[];
  /** Engines that are in no kart, retired ones included. */
  spares: EngineFacts[];
  reference: Proof | null;
  /** Who gets an answer on race day: the karts or, with none, the reference. */
  entrants: EngineFacts[];
};

const NONE: readonly never[] = [];

/** For an engine of this type that is none of the team's. */
export const bareFacts = (type: EngineType, reference: Proof | null): EngineFacts => ({
  type: typeOf(type),
  engine: null,
  kart: null,
  fuel: null,
  proofs: NONE,
  reference,
  fittings: NONE,
  runs: NONE,
  fuels: NONE,
});

export function paddockOf(facts: Facts): Paddock {
  const { fuels, team } = facts;
  const names = new Map<unknown, string>(facts.provenSetups.map(({ id, name }) => [id, name]));
  const proofs = facts.proofs
    .map((proof) => ({ ...withFuel(proof, fuels), name: names.get(proof.setupId) ?? '' }))
    .sort((a, b) => compareText(b.entered, a.entered) || compareText(b.id, a.id));
  const reference =
    proofs.find(({ id, setupId }) => id === team.referenceProofId && names.has(setupId)) ?? null;
  const factsOf = (engine: Engine, kart: Kart | null): EngineFacts => ({
    type: typeOf(engine),
    engine,
    kart,
    fuel: kart && mixOf(fuelNamed(kart.fuelId, fuels)),
    proofs: proofs.filter(({ engineId }) => engineId === engine.id),
    reference,
    fittings: facts.fittings.filter(({ engineId }) => engineId === engine.id),
    runs: facts.runs.get(engine.id) ?? NONE,
    fuels,
  });
  const karts = facts.karts.flatMap((kart) =>
    facts.engines.filter(({ id }) => id === kart.engineId).map((engine) => factsOf(engine, kart)),
  );
  const spares = facts.engines
    .filter(({ id }) => !facts.karts.some(({ engineId }) => engineId === id))
    .map((engine) => factsOf(engine, null));
  const entrants = karts.length === 0 && reference ? [bareFacts(reference, reference)] : karts;
  return { karts, spares, reference, entrants };
}

/** What the user calls it. Empty where they have given it no name. */
export const nameOf = ({ kart, engine, reference }: EngineFacts) => (kart ?? engine ?? reference)?.name ?? '';

export const kartsOfType = ({ karts }: Paddock, type: EngineType) =>
  karts.filter((facts) => isSameType(facts.type, type));

/** The facts for a setup: those of the kart that it names, else of the one kart that matches it, else of none. */
export function factsFor(paddock: Paddock, setup: EngineType & { kartId?: string | null }): EngineFacts {
  const matching = kartsOfType(paddock, setup);
  const chosen = matching.find(({ kart }) => matching.length === 1 || kart?.id === setup.kartId);
  return chosen ?? bareFacts(setup, paddock.reference);
}

/** A stored setup as it is shown. What its advice started from follows a corrected fuel too. */
export function setupOf(stored: StoredSetup, fuels: readonly Fuel[], reference: Proof | null): Setup {
  const corrected = <Item extends { tune: Tune }>(item: Item): Item => {
    const fuel = fuels.find(({ id }) => id === item.tune.fuelId);
    return fuel ? { ...item, tune: { ...item.tune, ...mixOf(fuel) } } : item;
  };
  const { advised } = stored;
  return {
    ...withFuel(stored, fuels),
    advised: advised && {
      ...advised,
      basis: { ...corrected(advised.basis), edits: advised.basis.edits.map(corrected) },
    },
    isReference: stored.id === reference?.setupId,
  };
}
