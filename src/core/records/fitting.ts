import * as v from 'valibot';
import { IdSchema, InstantSchema } from './ranges';
import { ReadingSchema } from './reading';
import { EngineTypeSchema, JettingSchema } from './tune';

/** These parts went into this engine. */
export const FittingSchema = v.object({
  id: IdSchema,
  engineId: IdSchema,
  ...EngineTypeSchema.entries,
  ...JettingSchema.entries,
  /** The air in which they went in, where that is known. */
  weather: v.nullable(ReadingSchema),
  /** The fittings that this took the place of. Two phones' clocks could not say which came last. */
  replaces: v.array(IdSchema),
  at: InstantSchema,
});
export type Fitting = v.InferOutput<typeof FittingSchema>;
