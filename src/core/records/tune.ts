import * as v from 'valibot';
import { ranged, TEXT_LIMITS, whole } from './ranges';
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

export const FuelMixSchema = v.object({
  fuelDensity: ranged('fuelDensity'),
  oilPercent: ranged('oilPercent'),
});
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
