import * as v from 'valibot';
import { type AirDraft, AirDraftSchema } from './airDraft/draft';
import { airDraftFrom } from './airDraft/fromReading';
import { resolveAir } from './airDraft/resolve';
import { isPossibleLap } from './lap';
import type { Model } from './model';
import { AdvisedSchema } from './records/basis';
import { fuelOf, jettingOf, typeOf } from './records/pick';
import { IdSchema } from './records/ranges';
import { type Setup, SetupSchema } from './records/setup';
import { nameKey, type Track, TrackSchema } from './records/track';
import { EngineTypeSchema, type FuelMix, type Jetting } from './records/tune';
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
  /** The user has said that it is for none of the karts. */
  forNoKart: v.boolean(),
  ...EngineTypeSchema.entries,
  ...FuelDraftSchema.entries,
  ...JettingDraftSchema.entries,
  air: AirDraftSchema,
  trackId: v.nullable(IdSchema),
  /** As typed. It names a new track, unless `trackId` names a known one. */
  trackName: v.string(),
  /** For a track that has none. */
  lengthM: DraftNumberSchema,
  lapTimeS: DraftNumberSchema,
  maxSpeedKmh: DraftNumberSchema,
  /** Of a recommendation that the user has taken up to edit. */
  advised: v.nullable(AdvisedSchema),
  asReference: v.boolean(),
  asKnownGood: v.boolean(),
  asTodaysAir: v.boolean(),
});
export type SetupDraft = v.InferOutput<typeof SetupDraftSchema>;

export const fuelAndPartsOf = (tune: FuelMix & Jetting) => ({ ...fuelOf(tune), ...jettingOf(tune) });

export const UNFILLED = {
  setupId: null,
  step: 'engine',
  name: '',
  forNoKart: false,
  trackName: '',
  lengthM: null,
  lapTimeS: null,
  maxSpeedKmh: null,
  advised: null,
  asReference: false,
  asKnownGood: false,
  asTodaysAir: false,
} as const;

export function draftOfSetup(setup: Setup): SetupDraft {
  const { id: setupId, name, kartId, trackId, lapTimeS, maxSpeedKmh, weather } = setup;
  const details = { setupId, name, kartId, trackId, lapTimeS, maxSpeedKmh };
  return {
    ...UNFILLED,
    ...typeOf(setup),
    ...fuelAndPartsOf(setup),
    ...details,
    air: airDraftFrom(weather, trackId),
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

/** The air is said to be of this track, and so gives up any altitude of its own. */
export const atTrack = ({ id, name }: Track, air: AirDraft) => ({
  trackId: id,
  trackName: name,
  air: { ...air, altitude: null },
});

export const trackOf = ({ trackId, trackName }: SetupDraft, tracks: readonly Track[]) =>
  tracks.find(({ id }) => id === trackId) ??
  tracks.find(({ name }) => nameKey(name) === nameKey(trackName)) ??
  null;

/**
 * The air's form at the track that the setup now names. A stored reading's altitude goes along, and so does one that
 * was typed before any track was named. One that was another track's never does.
 */
function airAt(air: AirDraft, trackId: string | null): AirDraft {
  const { altitude, kept, recorded } = air;
  if (!altitude || altitude.trackId === trackId || !(recorded || altitude.trackId === null)) return air;
  return { ...air, altitude: { ...altitude, trackId }, kept: kept && { ...kept, trackId } };
}

const LapSchema = v.object({
  lengthM: TrackSchema.entries.lengthM,
  lapTimeS: SetupSchema.entries.lapTimeS,
  maxSpeedKmh: SetupSchema.entries.maxSpeedKmh,
});

/** What the draft amounts to so far, and the first step that stands in the way of saving it. */
export function resolveDraft(draft: SetupDraft, tracks: readonly Track[], model: Model) {
  const fuel = resolveFuel(draft);
  const jetting = resolveJetting(draft, model);
  const track = trackOf(draft, tracks);
  const trackName = track?.name ?? draft.trackName.trim();
  const lengthM = track?.lengthM ?? draft.lengthM;
  const lapTooFast = Boolean(draft.lapTimeS && !isPossibleLap(draft.lapTimeS, lengthM || null));
  const airDraft = airAt(draft.air, track?.id ?? null);
  const air = resolveAir(airDraft, track);
  const weather = air.ok ? air.weather : null;
  const complete: Record<Step, boolean> = {
    engine: fuel !== null && isEngineComplete(draft, model),
    carburetor: jetting !== null,
    weather: weather !== null,
    // A length is kept on the track, so it needs one.
    track: v.is(LapSchema, { ...draft, lengthM }) && !lapTooFast && (lengthM === null || trackName !== ''),
    review: true,
  };
  const blockedAt = STEPS.find((step) => !complete[step]) ?? null;
  const parts = fuel && jetting && { ...typeOf(draft), ...fuel, ...jetting };
  const tune = parts && weather && { ...parts, weather };
  return {
    fuel,
    parts,
    track,
    trackName,
    lengthM,
    lapTooFast,
    airDraft,
    air,
    weather,
    complete,
    blockedAt,
    tune,
  };
}
