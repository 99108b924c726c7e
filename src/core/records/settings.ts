import * as v from 'valibot';
import { HereSchema, NOWHERE } from './here';
import { DEFAULT_PREFERENCES, PreferencesSchema } from './preferences';
import { InstantSchema, NameSchema } from './ranges';
import { EngineTypeSchema } from './tune';

const MoveSchema = v.object({
  name: NameSchema,
  type: EngineTypeSchema,
  part: v.picklist(['mainJet', 'clip']),
  from: v.number(),
  to: v.number(),
});

/** What stays with the device: no merge and no undo touches it. Each has a value before anything is stored. */
export const SettingsSchema = v.object({
  preferences: v.optional(PreferencesSchema, DEFAULT_PREFERENCES),
  here: v.optional(HereSchema, NOWHERE),
  /** The chosen sensor. Its id means nothing on another device, so no backup holds it. */
  sensor: v.nullish(v.object({ id: v.string(), type: v.string(), name: v.string() }), null),
  lastBackupAt: v.nullish(InstantSchema, null),
  /** When the restore took place that there is still a way back from. */
  restoredAt: v.nullish(InstantSchema, null),
  /** The answers that differ from the last release's, until the user has seen them. */
  movedByUpgrade: v.optional(v.array(MoveSchema), []),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;
