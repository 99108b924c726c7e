import * as v from 'valibot';
import { between, IdSchema, ranged, TEXT_LIMITS, whole } from './ranges';
import { ReadingSchema } from './reading';

export const PRESET_IDS = [
  'rotax-senior',
  'rotax-junior',
  'rotax-mini',
  'rotax-micro',
  'rotax-dd2',
  'rotax-supermax',
  'aprilia-rs125',
  'aprilia-rotax122',
  'aprilia-rotax123',
] as const;
export type PresetId = (typeof PRESET_IDS)[number];

export const FAMILIES = ['rotax', 'aprilia'] as const;
export type Family = (typeof FAMILIES)[number];

export const RESTRICTORS = [
  'exhaust20',
  'exhaust22',
  'intake19',
  'exhaust18',
  'throttleStop',
  'exhaust18AndThrottleStop',
] as const;
export type Restrictor = (typeof RESTRICTORS)[number];

export const LAWS = ['venturi', 'classic'] as const;
export type Law = (typeof LAWS)[number];

/** Throttle openings of 0–25%, 25–75% and 75–100%. */
export const BANDS = ['low', 'mid', 'high'] as const;
export type Band = (typeof BANDS)[number];

export const PartNameSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(TEXT_LIMITS.part));

/** `evo` is false on every Aprilia, and `restrictor` null on all but Mini and Micro. */
export const EngineTypeSchema = v.object({
  presetId: v.picklist(PRESET_IDS),
  evo: v.boolean(),
  restrictor: v.nullable(v.picklist(RESTRICTORS)),
});
export type EngineType = v.InferOutput<typeof EngineTypeSchema>;

export const FuelFiguresSchema = v.object({
  fuelDensity: ranged('fuelDensity'),
  oilPercent: ranged('oilPercent'),
  /** By volume. Null where it has not been stated, which counts as none. */
  ethanolPercent: v.nullable(ranged('ethanolPercent')),
});
export type FuelFigures = v.InferOutput<typeof FuelFiguresSchema>;

/** A fuel's figures, and the fuel that they were taken from. A baseline's or a stranger's have none. */
export const FuelMixSchema = v.object({ ...FuelFiguresSchema.entries, fuelId: v.nullable(IdSchema) });
export type FuelMix = v.InferOutput<typeof FuelMixSchema>;

export const JettingSchema = v.object({
  mainJet: whole('mainJet'),
  idleJet: whole('idleJet'),
  needle: PartNameSchema,
  clip: whole('clip'),
  atomizer: PartNameSchema,
  airScrewTurns: ranged('airScrewTurns'),
  floatWeight: ranged('floatWeight'),
});
export type Jetting = v.InferOutput<typeof JettingSchema>;

/** Everything that decides a mixture: an engine with its parts, its fuel and its air. */
export const TuneSchema = v.object({
  ...EngineTypeSchema.entries,
  ...FuelMixSchema.entries,
  ...JettingSchema.entries,
  weather: ReadingSchema,
});
export type Tune = v.InferOutput<typeof TuneSchema>;

/** Stored facts only name their fuel, so that correcting a fuel corrects all that ran on it. */
export const StoredTuneSchema = v.object({
  ...EngineTypeSchema.entries,
  fuelId: IdSchema,
  ...JettingSchema.entries,
  weather: ReadingSchema,
});
export type StoredTune = v.InferOutput<typeof StoredTuneSchema>;

export const JettingFieldSchema = v.keyof(JettingSchema);
export const JETTING_FIELDS = JettingFieldSchema.options;
export type JettingField = v.InferOutput<typeof JettingFieldSchema>;

/** An accepted estimate lies between two jets, so its size need not be a real one. */
export const FractionalJetSchema = between(10, 1000);
