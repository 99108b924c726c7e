import * as v from 'valibot';
import { NameSchema } from './ranges';
import { JettingSchema, LAWS, TuneSchema } from './tune';

/** What a recommended setup was worked out from. A copy, not a pointer, so adapting never drifts. */
export const OriginSchema = v.object({
  kind: v.picklist(['setup', 'target', 'knownGood', 'reference', 'baseline']),
  name: NameSchema,
  tune: TuneSchema,
  recommended: JettingSchema,
  law: v.picklist(LAWS),
  modelVersion: v.number(),
});
export type Origin = v.InferOutput<typeof OriginSchema>;
