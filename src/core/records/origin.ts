import * as v from 'valibot';
import { FiniteSchema, NameSchema } from './ranges';
import { JettingSchema, LAWS, TuneSchema } from './tune';

/** `confirmed` is a setup's own values as they stood when it was made the reference or known-good. */
export const SOURCE_KINDS = ['setup', 'target', 'knownGood', 'reference', 'baseline', 'confirmed'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

const PartFieldSchema = v.keyof(JettingSchema);
export const JETTING_FIELDS = PartFieldSchema.options;
export type JettingField = v.InferOutput<typeof PartFieldSchema>;

/** A copy of what was trusted, not a pointer to it, so adapting never drifts. */
const SnapshotSchema = v.object({
  kind: v.picklist(SOURCE_KINDS),
  name: NameSchema,
  /** A learned target lies between two jets, so this main jet need not be a real one. */
  tune: v.object({ ...TuneSchema.entries, mainJet: v.pipe(v.number(), v.minValue(10), v.maxValue(1000)) }),
  /** Parts the user changed along the way, oldest first, each with the setup in which it was changed. */
  edits: v.pipe(
    v.array(v.object({ parts: v.array(PartFieldSchema), tune: TuneSchema })),
    v.maxLength(JETTING_FIELDS.length),
  ),
});
export type Snapshot = v.InferOutput<typeof SnapshotSchema>;

/** What a setup was worked out from, and what came out: a part that now differs is the user's edit. */
export const OriginSchema = v.object({
  ...SnapshotSchema.entries,
  recommended: JettingSchema,
  law: v.picklist(LAWS),
  modelVersion: FiniteSchema,
});
export type Origin = v.InferOutput<typeof OriginSchema>;
