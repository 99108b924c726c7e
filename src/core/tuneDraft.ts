import * as v from 'valibot';
import { groovesOf } from './mixture/needle';
import type { Model } from './model';
import { canonicalPartName } from './parts/names';
import { type EngineType, type FuelMix, FuelMixSchema, type Jetting, JettingSchema } from './records/tune';

/** A number as a form holds it: null when blank, NaN when it is no number, and not yet checked for range. */
export const DraftNumberSchema = v.nullable(v.union([v.number(), v.nan()]));

export const FuelDraftSchema = v.object({
  fuelDensity: DraftNumberSchema,
  oilPercent: DraftNumberSchema,
  ethanolPercent: DraftNumberSchema,
  fuelId: FuelMixSchema.entries.fuelId,
});
export type FuelDraft = v.InferOutput<typeof FuelDraftSchema>;

export const JettingDraftSchema = v.object({
  mainJet: DraftNumberSchema,
  idleJet: DraftNumberSchema,
  needle: v.string(),
  clip: v.number(),
  atomizer: v.string(),
  airScrewTurns: DraftNumberSchema,
  floatWeight: DraftNumberSchema,
});
export type JettingDraft = v.InferOutput<typeof JettingDraftSchema>;

/** Whether it has a restrictor if its model needs one. */
export function isEngineComplete({ presetId, restrictor }: EngineType, model: Model): boolean {
  return restrictor !== null || model.presets[presetId].restrictors.length === 0;
}

/** Null while a value is missing or out of range. */
export function resolveFuel(draft: FuelDraft): FuelMix | null {
  const fuel = v.safeParse(FuelMixSchema, draft);
  return fuel.success ? fuel.output : null;
}

/** Null while a value is missing or out of range, or the clip is in a groove that the needle lacks. */
export function resolveJetting(draft: JettingDraft, model: Model): Jetting | null {
  const named = { needle: canonicalPartName(draft.needle), atomizer: canonicalPartName(draft.atomizer) };
  const jetting = v.safeParse(JettingSchema, { ...draft, ...named });
  return jetting.success && draft.clip <= groovesOf(draft.needle, model) ? jetting.output : null;
}
