import * as v from 'valibot';
import { OriginSchema } from './origin';
import { FiniteSchema, IdSchema, InstantSchema, NameSchema, NoteTextSchema, ranged } from './ranges';
import { BANDS, TuneSchema } from './tune';

export const SetupSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  ...TuneSchema.entries,
  trackId: v.nullable(IdSchema),
  /** Kept here and not on the shared track, so that one driver's figures never overwrite another's. */
  lapTimeS: v.nullable(ranged('lapTimeS')),
  maxSpeedKmh: v.nullable(ranged('maxSpeedKmh')),
  kartId: v.nullable(IdSchema),
  isReference: v.boolean(),
  hidden: v.boolean(),
  source: v.picklist(['manual', 'recommended']),
  origin: v.nullable(OriginSchema),
  parentId: v.nullable(IdSchema),
  createdAt: InstantSchema,
  updatedAt: InstantSchema,
});
export type Setup = v.InferOutput<typeof SetupSchema>;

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
