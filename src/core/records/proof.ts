import * as v from 'valibot';
import { StampSchema } from '../facts/stamps';
import { EquipmentSchema } from './engine';
import { IdSchema, InstantSchema } from './ranges';
import { FractionalJetSchema, type FuelFigures, StoredTuneSchema } from './tune';

/** This jetting was right, on this fuel, in this air. It holds its own values, whatever becomes of its setup. */
export const ProofSchema = v.object({
  id: IdSchema,
  kind: v.picklist(['knownGood', 'estimate', 'reference']),
  /** Null for the reference's, which serves any matching engine that has none. */
  engineId: v.nullable(IdSchema),
  setupId: v.nullable(IdSchema),
  ...StoredTuneSchema.entries,
  mainJet: FractionalJetSchema,
  /** The engine's at the time. */
  equipment: EquipmentSchema,
  at: InstantSchema,
  /** Which of two proofs is the later goes by this, since clocks go wrong. */
  entered: StampSchema,
});
export type StoredProof = v.InferOutput<typeof ProofSchema>;

/** A proof as a whole tune, with the name of its setup. */
export type Proof = StoredProof & FuelFigures & { name: string };
