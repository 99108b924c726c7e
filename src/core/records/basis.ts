import * as v from 'valibot';
import { FiniteSchema, NameSchema } from './ranges';
import {
  FractionalJetSchema,
  JETTING_FIELDS,
  JettingFieldSchema,
  JettingSchema,
  LAWS,
  TuneSchema,
} from './tune';

const BASIS_KINDS = ['setup', 'estimate', 'knownGood', 'reference', 'baseline'] as const;

/** What an answer starts from: a proof, the baseline, or the setup that is being adapted. */
const BasisSchema = v.object({
  kind: v.picklist(BASIS_KINDS),
  /** The setup's, or the kart's for an estimate. Empty for a baseline. */
  name: NameSchema,
  tune: v.object({ ...TuneSchema.entries, mainJet: FractionalJetSchema }),
  /** Parts the user changed along the way, oldest first, each with the setup in which it was changed. */
  edits: v.pipe(
    v.array(v.object({ parts: v.array(JettingFieldSchema), tune: TuneSchema })),
    v.maxLength(JETTING_FIELDS.length),
  ),
});
export type Basis = v.InferOutput<typeof BasisSchema>;

/** What saved advice started from, so that adapting it never drifts, and what came out. */
export const AdvisedSchema = v.object({
  basis: BasisSchema,
  /** A part of the setup that now differs is the user's edit. */
  jetting: JettingSchema,
  law: v.picklist(LAWS),
  modelVersion: FiniteSchema,
});
export type Advised = v.InferOutput<typeof AdvisedSchema>;
