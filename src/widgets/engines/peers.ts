import type { EngineFacts } from '../../core/facts/paddock';
import type { Engine } from '../../core/records/engine';
import { vehicleOf } from '../karts/names';

export type OwnEngine = EngineFacts & { engine: Engine };

export const isOwnEngine = (facts: EngineFacts): facts is OwnEngine => facts.engine !== null;

/** The other engines that could take this one's place. A bike's fits no kart. */
export const peersOf = (own: EngineFacts, among: readonly EngineFacts[]) =>
  among
    .filter(isOwnEngine)
    .filter(
      ({ engine, kart, type }) =>
        engine.id !== own.engine?.id && (kart || !engine.retired) && vehicleOf(type) === vehicleOf(own.type),
    );
