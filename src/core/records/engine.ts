import * as v from 'valibot';
import { StampSchema } from '../facts/stamps';
import { IdSchema, InstantSchema, NameSchema, ranged } from './ranges';
import { nameKey } from './track';
import { EngineTypeSchema } from './tune';

/** In the user's own words, and empty where not recorded. None of it enters a formula. */
export const EquipmentSchema = v.object({
  slide: NameSchema,
  exhaust: NameSchema,
  airbox: NameSchema,
  plug: NameSchema,
});
export type Equipment = v.InferOutput<typeof EquipmentSchema>;
export const EQUIPMENT = v.keyof(EquipmentSchema).options;
export const NO_EQUIPMENT: Equipment = { slide: '', exhaust: '', airbox: '', plug: '' };

/** A piece that was replaced before it was ever recorded. */
export const UNNAMED_PIECE = '?';

/** Recording a piece for the first time changes nothing on the engine. */
export const isAnotherPiece = (was: string, is: string) =>
  nameKey(was) !== '' && nameKey(was) !== nameKey(is);

/** One physical engine and carburetor. Its fittings, runs and proofs follow it from kart to kart. */
export const EngineSchema = v.object({
  id: IdSchema,
  /** A name or seal number. Empty for a team that never swaps engines. */
  name: NameSchema,
  ...EngineTypeSchema.entries,
  ...EquipmentSchema.entries,
  /** When a piece last took another's place. The reference's proof holds no equipment to compare with. */
  replaced: v.optional(v.record(v.keyof(EquipmentSchema), StampSchema), {}),
  /** The user's own limit for the exhaust's peak. */
  exhaustLimitC: v.nullable(ranged('exhaustTempC')),
  rebuiltAt: v.nullable(InstantSchema),
  retired: v.boolean(),
  createdAt: InstantSchema,
});
export type Engine = v.InferOutput<typeof EngineSchema>;

export const NO_ENGINE_DETAILS = {
  name: '',
  ...NO_EQUIPMENT,
  replaced: {},
  exhaustLimitC: null,
  rebuiltAt: null,
  retired: false,
};
