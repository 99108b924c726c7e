import * as v from 'valibot';
import { pressureAltitudeOf } from '../air/pressure';
import { IdSchema, InstantSchema, NameSchema, ranged } from '../records/ranges';
import { ORIGINS, PRESSURE_KINDS, type PressureKind, ProvenanceSchema } from '../records/reading';
import type { Track } from '../records/track';
import { clampToRange, roundTo } from '../units/quantities';
import { PRESSURE_KIND_MATTERS_ABOVE_M } from './pressureCheck';

/** The ways to give the air, each named for the field that sets it apart, with the fields it asks for. */
export const AIR_MODE_FIELDS = {
  humidityPct: ['temperatureC', 'humidityPct', 'pressureHpa'],
  dewPointC: ['temperatureC', 'dewPointC', 'pressureHpa'],
  relativeAirDensityPct: ['relativeAirDensityPct'],
  densityAltitudeM: ['densityAltitudeM'],
} as const;
export type AirMode = keyof typeof AIR_MODE_FIELDS;
export type AirField = (typeof AIR_MODE_FIELDS)[AirMode][number];
export const AIR_MODES = ['humidityPct', 'dewPointC', 'relativeAirDensityPct', 'densityAltitudeM'] as const;

export const isDensityField = (field: AirField) =>
  field === 'relativeAirDensityPct' || field === 'densityAltitudeM';

/** Where the air is: a track, or with no id a bare altitude. A form cannot change an altitude that it has. */
export type AirPlace = Pick<Track, 'altitudeM' | 'pressureKind'> & { id: string | null; name: string | null };

/** Metric. Null is blank. NaN is text that is no number, and is stored as blank. */
const value = v.fallback(v.nullable(v.pipe(v.number(), v.finite())), null);
const origin = v.picklist(ORIGINS);
const kind = v.picklist(PRESSURE_KINDS);
const trackId = v.nullable(IdSchema);
const { observedAt, caveats, stationDistanceKm } = ProvenanceSchema.entries;

const EntrySchema = v.object({ value, origin, at: observedAt, caveats });
export type Entry = v.InferOutput<typeof EntrySchema>;

const KeptSchema = v.object({
  trackId,
  altitudeM: ranged('altitudeM'),
  moisture: v.nullable(v.object({ dewPointC: v.number(), origin, at: InstantSchema })),
  pressure: v.nullable(v.object({ pressureHpa: ranged('pressureHpa'), kind, origin, at: InstantSchema })),
});
export type Kept = v.InferOutput<typeof KeptSchema>;

const ReportSchema = v.object({
  name: v.nullable(NameSchema),
  distanceKm: stationDistanceKm,
  elevationM: value,
  /** It is used without a question near this altitude: the station's, or where the user has said they are. */
  holdsNearM: value,
});
export type Report = v.InferOutput<typeof ReportSchema>;

/** The air form's whole state. */
export const AirDraftSchema = v.object({
  mode: v.picklist(AIR_MODES),
  entries: v.object({
    temperatureC: EntrySchema,
    humidityPct: EntrySchema,
    dewPointC: EntrySchema,
    pressureHpa: EntrySchema,
    relativeAirDensityPct: EntrySchema,
    densityAltitudeM: EntrySchema,
  }),
  pressure: v.object({
    /** Null leaves it to the place. */
    kind: v.nullable(kind),
    /** The user named the kind, as opposed to a report or a sensor. */
    named: v.boolean(),
    /** Beyond doubt at any altitude, as a report's is, or at the one where the user stood by it. */
    settled: v.fallback(v.union([v.boolean(), v.number()]), false),
  }),
  /** An altitude belongs to the track that it was given for, or to no track. */
  altitude: v.nullable(v.object({ value, trackId })),
  /** The station of the entries that came from one. */
  report: v.nullable(ReportSchema),
  /** A blank humidity or pressure is taken from `kept`, or else assumed. Otherwise it is missing. */
  assumes: v.boolean(),
  kept: v.nullable(KeptSchema),
  /** Set for a record's air, whose time and altitude stand. */
  recorded: v.nullable(v.object({ observedAt })),
  /** A stored density, which going through its figure and back would round. */
  exactDensity: value,
  /** Figures typed without a long pause are one reading, from when the first was begun. */
  typing: v.nullable(v.object({ since: InstantSchema, last: InstantSchema })),
});
export type AirDraft = v.InferOutput<typeof AirDraftSchema>;

export const BLANK: Entry = { value: null, origin: 'typed', at: null, caveats: [] };

type Start = {
  /** Of a place that is no track. */
  altitudeM?: number | null;
  /** For air that is added to something past. */
  observedAt?: string;
  assumes?: boolean;
};

export function blankAirDraft({ altitudeM = null, observedAt, assumes = false }: Start = {}): AirDraft {
  return {
    mode: 'humidityPct',
    entries: {
      temperatureC: BLANK,
      humidityPct: BLANK,
      dewPointC: BLANK,
      pressureHpa: BLANK,
      relativeAirDensityPct: BLANK,
      densityAltitudeM: BLANK,
    },
    pressure: { kind: null, named: false, settled: false },
    altitude: altitudeM === null ? null : { value: altitudeM, trackId: null },
    report: null,
    assumes,
    kept: null,
    recorded: observedAt ? { observedAt } : null,
    exactDensity: null,
    typing: null,
  };
}

export const trackIdOf = (place: AirPlace | null) => place?.id ?? null;

/** Null where the user still has to say. */
export function altitudeOf({ altitude, recorded }: AirDraft, place: AirPlace | null): number | null {
  if (altitude?.trackId !== trackIdOf(place)) return place?.altitudeM ?? null;
  return recorded ? altitude.value : (place?.altitudeM ?? altitude.value);
}

/** With a meter's own pressure the altitude moves no jet, so an estimate serves where none was given. */
export function estimatedAltitudeOf(draft: AirDraft, place: AirPlace | null): number | null {
  if (draft.recorded ? draft.altitude : altitudeOf(draft, place) !== null) return null;
  const { value, origin } = draft.entries.pressureHpa;
  if (value !== null)
    return origin === 'meter' ? clampToRange('altitudeM', roundTo(pressureAltitudeOf(value), 0)) : null;
  const { kept } = draft;
  return kept?.pressure?.origin === 'meter' && kept.trackId === trackIdOf(place) ? kept.altitudeM : null;
}

export const airAltitudeOf = (draft: AirDraft, place: AirPlace | null) =>
  estimatedAltitudeOf(draft, place) ?? altitudeOf(draft, place);

/** Null where the user still has to say. */
export function pressureKindOf(draft: AirDraft, place: AirPlace | null): PressureKind | null {
  const altitudeM = altitudeOf(draft, place);
  const nearSeaLevel = altitudeM !== null && altitudeM <= PRESSURE_KIND_MATTERS_ABOVE_M;
  return draft.pressure.kind ?? (nearSeaLevel ? 'local' : (place?.pressureKind ?? null));
}

/** What a track may remember. A station's kind of pressure says nothing of the team's barometer. */
export const namedPressureKind = ({ pressure }: AirDraft) => (pressure.named ? pressure.kind : null);

/** The entries that the form shows and that are not blank. */
export const givenEntries = ({ mode, entries }: AirDraft) =>
  AIR_MODE_FIELDS[mode].map((field) => entries[field]).filter((entry) => entry.value !== null);

export const hasNoReading = (draft: AirDraft) => givenEntries(draft).length === 0;
