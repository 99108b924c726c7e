import * as v from 'valibot';
import { AirDraftSchema, airDraftFrom } from './airDraft/draft';
import { resolveAir } from './airDraft/resolve';
import type { Model } from './model';
import { OriginSchema } from './records/origin';
import { jettingOf } from './records/pick';
import { IdSchema } from './records/ranges';
import { type Setup, SetupSchema } from './records/setup';
import { type Track, TrackSchema } from './records/track';
import { type EngineType, EngineTypeSchema, type FuelMix, type Jetting, type Tune } from './records/tune';
import {
  DraftNumberSchema,
  FuelDraftSchema,
  isEngineComplete,
  JettingDraftSchema,
  resolveFuel,
  resolveJetting,
} from './tuneDraft';

export const STEPS = ['engine', 'carburetor', 'weather', 'track', 'review'] as const;
export type Step = (typeof STEPS)[number];

/** The wizard's whole state, which is stored as it is typed. */
export const SetupDraftSchema = v.object({
  /** The setup being edited. */
  setupId: v.nullable(IdSchema),
  step: v.picklist(STEPS),
  name: v.string(),
  kartId: v.nullable(IdSchema),
  ...EngineTypeSchema.entries,
  ...FuelDraftSchema.entries,
  ...JettingDraftSchema.entries,
  air: AirDraftSchema,
  trackName: v.string(),
  lengthM: DraftNumberSchema,
  lapTimeS: DraftNumberSchema,
  maxSpeedKmh: DraftNumberSchema,
  /** Of a recommendation that the user has taken up to edit. */
  origin: v.nullable(OriginSchema),
  asReference: v.boolean(),
  asKnownGood: v.boolean(),
});
export type SetupDraft = v.InferOutput<typeof SetupDraftSchema>;

export const typeOf = ({ presetId, evo, restrictor }: EngineType): EngineType => ({
  presetId,
  evo,
  restrictor,
});

export const fuelAndPartsOf = (tune: Tune): FuelMix & Jetting => ({
  fuelDensity: tune.fuelDensity,
  oilPercent: tune.oilPercent,
  ...jettingOf(tune),
});

export const trackFields = (track?: Track) => ({
  trackName: track?.name ?? '',
  lengthM: track?.lengthM ?? null,
});

export const UNFILLED = {
  setupId: null,
  step: 'engine',
  name: '',
  lapTimeS: null,
  maxSpeedKmh: null,
  origin: null,
  asReference: false,
  asKnownGood: false,
} as const;

export function draftOfSetup(setup: Setup, track?: Track): SetupDraft {
  const { id, name, kartId, lapTimeS, maxSpeedKmh, weather } = setup;
  return {
    ...UNFILLED,
    ...typeOf(setup),
    ...fuelAndPartsOf(setup),
    ...trackFields(track),
    setupId: id,
    name,
    kartId,
    lapTimeS,
    maxSpeedKmh,
    air: airDraftFrom(weather),
  };
}

/** After a change of engine: values that were only the old engine's starting ones become the new engine's. */
export function withStartingValues<Draft extends Partial<Record<keyof (FuelMix & Jetting), unknown>>>(
  draft: Draft,
  before: FuelMix & Jetting,
  after: FuelMix & Jetting,
): Draft {
  const old = new Map<string, unknown>(Object.entries(before));
  const typed = new Map<string, unknown>(Object.entries(draft));
  const untouched = Object.entries(after).filter(([field]) => typed.get(field) === old.get(field));
  return { ...draft, ...Object.fromEntries(untouched) };
}

const LapSchema = v.object({
  lengthM: TrackSchema.entries.lengthM,
  lapTimeS: SetupSchema.entries.lapTimeS,
  maxSpeedKmh: SetupSchema.entries.maxSpeedKmh,
});

/** What the draft amounts to so far, and the first step that stands in the way of saving it. */
export function resolveDraft(draft: SetupDraft, model: Model, now: string) {
  const fuel = resolveFuel(draft);
  const jetting = resolveJetting(draft, model);
  const air = resolveAir(draft.air, now);
  const weather = air.ok ? air.weather : null;
  const complete: Record<Step, boolean> = {
    engine: fuel !== null && isEngineComplete(draft, model),
    carburetor: jetting !== null,
    weather: weather !== null,
    // A length is kept on the track, so it needs one.
    track: v.is(LapSchema, draft) && (draft.lengthM === null || draft.trackName.trim() !== ''),
    review: true,
  };
  const blockedAt = STEPS.find((step) => !complete[step]) ?? null;
  const parts = fuel && jetting && { ...typeOf(draft), ...fuel, ...jetting };
  return { parts, weather, complete, blockedAt, tune: parts && weather && { ...parts, weather } };
}
export type ResolvedDraft = ReturnType<typeof resolveDraft>;
