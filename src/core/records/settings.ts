import * as v from 'valibot';
import { FittingSchema } from './kart';
import { PartSchema, RulesSchema } from './parts';
import { DEFAULT_PREFERENCES, PreferencesSchema } from './preferences';
import { IdSchema, InstantSchema } from './ranges';
import { ReadingSchema } from './reading';

/** The small documents that are always in memory. Each has a value before anything is stored. */
export const SettingsSchema = v.object({
  preferences: v.optional(PreferencesSchema, DEFAULT_PREFERENCES),
  /** Parts that the user has switched or added. Any other is as the catalogue has it. */
  parts: v.optional(v.array(PartSchema), []),
  /** Null while the bundled lists apply. */
  rules: v.nullish(RulesSchema, null),
  /** The air last entered on the team board. Its track may have been deleted since. */
  boardAir: v.nullish(
    v.object({ weather: ReadingSchema, trackId: v.nullable(IdSchema), at: InstantSchema }),
    null,
  ),
  /** What is fitted when the board works for the reference. It holds only while `setupId` is the reference. */
  referenceFitting: v.nullish(v.object({ ...FittingSchema.entries, setupId: IdSchema }), null),
  lastBackupAt: v.nullish(InstantSchema, null),
  /** When a restore set aside the data that was here. */
  setAsideAt: v.nullish(InstantSchema, null),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;
