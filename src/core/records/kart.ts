import * as v from 'valibot';
import { IdSchema, InstantSchema, NameSchema } from './ranges';

/** A name on the timing sheet, or a bike: the engine in it, and the fuel in its tank. */
export const KartSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  engineId: IdSchema,
  fuelId: IdSchema,
  createdAt: InstantSchema,
});
export type Kart = v.InferOutput<typeof KartSchema>;
