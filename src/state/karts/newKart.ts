import { standingOf } from '../../core/answer/standing';
import type { EngineFacts } from '../../core/facts/paddock';
import { type Engine, NO_ENGINE_DETAILS } from '../../core/records/engine';
import type { Kart } from '../../core/records/kart';
import { typeOf } from '../../core/records/pick';
import type { EngineType, FuelMix } from '../../core/records/tune';
import { requireRecord, selectRecords } from '../../db/records';
import type { Edit } from '../actions/write';
import { chooseFuel } from '../fuels/chooseFuel';
import { useStore } from '../store';

export async function addEngine(
  edit: Edit,
  type: EngineType,
  details: Partial<Engine> = {},
): Promise<string> {
  const id = edit.newId();
  await edit.add('engines', [{ ...NO_ENGINE_DETAILS, ...details, ...typeOf(type), id, createdAt: edit.at }]);
  return id;
}

export async function addKartAround(
  edit: Edit,
  name: string,
  engineId: string,
  fuel: FuelMix,
): Promise<Kart> {
  const kart = {
    id: edit.newId(),
    name: name.trim(),
    engineId,
    fuelId: await chooseFuel(edit, fuel),
    createdAt: edit.at,
  };
  await edit.add('karts', [kart]);
  return kart;
}

/** A kart comes with its engine. */
export const addKart = async (edit: Edit, name: string, type: EngineType, fuel: FuelMix) =>
  addKartAround(edit, name, await addEngine(edit, type), fuel);

/** One of `paddock.entrants`, with the name that it is shown under. */
export type Entrant = { facts: EngineFacts; name: string };

/** An entrant's kart. The reference's is made when it is first needed. */
export async function kartOf(edit: Edit, { facts, name }: Entrant): Promise<Kart> {
  if (facts.kart) return requireRecord(edit.sql, 'karts', facts.kart.id);
  // Two quick taps may both have been given the reference's row.
  const [made] = await selectRecords(edit.sql, 'karts', 'LIMIT 1');
  return made ?? addKart(edit, name, facts.type, standingOf(facts, useStore.getState().model).basis.tune);
}
