import * as v from 'valibot';
import { AdvisedSchema } from './basis';
import { FiniteSchema, IdSchema, InstantSchema, NameSchema, NoteTextSchema, ranged } from './ranges';
import { BANDS, type FuelFigures, JETTING_FIELDS, type Jetting, StoredTuneSchema } from './tune';

/** A worksheet. It vouches for nothing: that takes a proof. */
export const SetupSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  ...StoredTuneSchema.entries,
  /** Null for jetting that was entered by hand. */
  advised: v.nullable(AdvisedSchema),
  trackId: v.nullable(IdSchema),
  /** Kept here and not on the shared track, so that one driver's figures never overwrite another's. */
  lapTimeS: v.nullable(ranged('lapTimeS')),
  maxSpeedKmh: v.nullable(ranged('maxSpeedKmh')),
  kartId: v.nullable(IdSchema),
  hidden: v.boolean(),
  parentId: v.nullable(IdSchema),
  createdAt: InstantSchema,
});
export type StoredSetup = v.InferOutput<typeof SetupSchema>;

/** A setup as it is shown: a whole tune. */
export type Setup = StoredSetup & FuelFigures & { isReference: boolean };

/** Who chose a setup's parts. Advice is `edited` once any part differs from what was advised. */
export function authorshipOf(setup: Jetting & Pick<Setup, 'advised'>): 'manual' | 'recommended' | 'edited' {
  const { advised } = setup;
  if (!advised) return 'manual';
  return JETTING_FIELDS.every((part) => setup[part] === advised.jetting[part]) ? 'recommended' : 'edited';
}

export const NoteSchema = v.object({
  id: IdSchema,
  setupId: IdSchema,
  text: NoteTextSchema,
  createdAt: InstantSchema,
});
export type Note = v.InferOutput<typeof NoteSchema>;

/** One edited field. Values are in storage units; deltas are percentages, richer positive. */
export const ChangeSchema = v.object({
  id: IdSchema,
  setupId: IdSchema,
  field: v.string(),
  oldValue: v.string(),
  newValue: v.string(),
  /** The setup after against before, in `band`, the band that moved most. */
  richnessDelta: FiniteSchema,
  band: v.picklist(BANDS),
  referenceDeltaBefore: v.nullable(FiniteSchema),
  referenceDeltaAfter: v.nullable(FiniteSchema),
  at: InstantSchema,
});
export type Change = v.InferOutput<typeof ChangeSchema>;
