import * as v from 'valibot';
import { relativeFromDensity } from '../air/density';
import { dewPointFromHumidity } from '../air/humidity';
import {
  isSample,
  PRESSURE_KINDS,
  type PressureKind,
  ProvenanceSchema,
  type Reading,
} from '../records/reading';
import type { Track } from '../records/track';
import { reportedHumidity } from '../weather/dewPoint';
import type { Metar } from '../weather/metar';
import { PRESSURE_KIND_MATTERS_ABOVE_M } from './pressureCheck';

/** The ways to give the air, each named for the field that sets it apart, with the fields it asks for. */
export const AIR_MODE_FIELDS = {
  humidityPct: ['temperatureC', 'humidityPct', 'pressureHpa', 'altitudeM'],
  dewPointC: ['temperatureC', 'dewPointC', 'pressureHpa', 'altitudeM'],
  relativeAirDensityPct: ['relativeAirDensityPct'],
  densityAltitudeM: ['densityAltitudeM'],
} as const;
export type AirMode = keyof typeof AIR_MODE_FIELDS;
export type AirField = (typeof AIR_MODE_FIELDS)[AirMode][number];
export const AIR_MODES = ['humidityPct', 'dewPointC', 'relativeAirDensityPct', 'densityAltitudeM'] as const;

const value = v.fallback(v.nullable(v.pipe(v.number(), v.finite())), null);
const kind = v.nullable(v.picklist(PRESSURE_KINDS));

/** Metric. Null is blank. NaN is text that is no number, and is stored as blank. */
const ValuesSchema = v.object({
  temperatureC: value,
  humidityPct: value,
  dewPointC: value,
  pressureHpa: value,
  altitudeM: value,
  relativeAirDensityPct: value,
  densityAltitudeM: value,
});
type Values = v.InferOutput<typeof ValuesSchema>;

/** The air form's whole state. */
export const AirDraftSchema = v.object({
  mode: v.picklist(AIR_MODES),
  values: ValuesSchema,
  /** The kind of a typed pressure, as the user or their track gave it. */
  pressureKind: kind,
  /** The user stands by a pressure that looks like the other kind. */
  confirmed: v.boolean(),
  /** What the fields were filled from, which holds for those that have not been changed since. */
  filled: v.nullable(
    v.object({ values: ValuesSchema, pressureKind: kind, airDensity: value, provenance: ProvenanceSchema }),
  ),
});
export type AirDraft = v.InferOutput<typeof AirDraftSchema>;

const NO_VALUES: Values = {
  temperatureC: null,
  humidityPct: null,
  dewPointC: null,
  pressureHpa: null,
  altitudeM: null,
  relativeAirDensityPct: null,
  densityAltitudeM: null,
};

type Place = Pick<Track, 'altitudeM' | 'pressureKind'>;

/** Near sea level nobody was asked for the kind, so there is no choice to carry on. */
const chosenKind = ({ altitudeM, pressureKind }: Place) =>
  altitudeM !== null && altitudeM > PRESSURE_KIND_MATTERS_ABOVE_M ? pressureKind : null;

/**
 * Where a reading was taken. A station's kind of pressure says nothing of the team's barometer. A sea-level
 * figure at a wrong altitude gives a wrong jet, so that kind is asked again unless the team is `stillThere`.
 */
export function placeOfReading(weather: Reading | undefined, stillThere: boolean): Place | null {
  if (weather?.kind !== 'measured') return null;
  const { altitudeM, source, pressureKind } = weather;
  // The example's place is made up too. A sample station's reading is moved to the user's real altitude.
  if (source === 'manual' && isSample(weather)) return null;
  const holds = source === 'manual' && (stillThere || pressureKind === 'local');
  return { altitudeM, pressureKind: holds ? pressureKind : null };
}

/** An empty form, or one with a track's altitude and pressure kind. */
export function blankAirDraft(place?: Place | null): AirDraft {
  const blank: AirDraft = {
    mode: 'humidityPct',
    values: NO_VALUES,
    pressureKind: null,
    confirmed: false,
    filled: null,
  };
  return place ? atPlace(blank, place) : blank;
}

/** Takes a track's altitude and pressure kind, and keeps the readings. */
export function atPlace(draft: AirDraft, place: Place): AirDraft {
  return { ...withValue(draft, 'altitudeM', place.altitudeM), pressureKind: chosenKind(place) };
}

/** A form that resolves to exactly this weather until something in it is changed. */
export function airDraftFrom(weather: Reading, previous = blankAirDraft()): AirDraft {
  const provenance = v.parse(ProvenanceSchema, weather);
  if (weather.kind === 'density') {
    const { airDensity } = weather;
    const relativeAirDensityPct = relativeFromDensity(airDensity);
    const values = { ...NO_VALUES, altitudeM: previous.values.altitudeM, relativeAirDensityPct };
    const filled = { values, pressureKind: null, airDensity, provenance };
    return { ...previous, mode: 'relativeAirDensityPct', values, filled };
  }
  const { temperatureC, humidityPct, pressureHpa, altitudeM, pressureKind } = weather;
  const values = { ...NO_VALUES, temperatureC, humidityPct, pressureHpa, altitudeM };
  return {
    mode: 'humidityPct',
    values,
    pressureKind: weather.source === 'manual' ? chosenKind(weather) : previous.pressureKind,
    confirmed: false,
    filled: { values, pressureKind, airDensity: null, provenance },
  };
}

/** Blanks what the report lacks, so that it is never mixed with earlier air. A METAR has no altitude. */
export function withMetar(
  draft: AirDraft,
  metar: Metar,
  age: Pick<Reading, 'observedAt' | 'caveats'>,
): AirDraft {
  const { temperatureC, humidityPct, seaLevelPressureHpa: pressureHpa } = metar;
  const values = { ...NO_VALUES, temperatureC, humidityPct, pressureHpa, altitudeM: draft.values.altitudeM };
  const provenance = {
    source: 'metar',
    stationName: metar.station,
    stationDistanceKm: null,
    ...age,
  } as const;
  const filled = { values, pressureKind: 'seaLevel', airDensity: null, provenance } as const;
  return { ...draft, mode: 'humidityPct', values, confirmed: false, filled };
}

export function withValue(draft: AirDraft, field: AirField, next: number | null): AirDraft {
  const confirmed = draft.confirmed && field !== 'pressureHpa' && field !== 'altitudeM';
  return { ...draft, values: { ...draft.values, [field]: next }, confirmed };
}

/** Once the user has named its kind, a filled-in pressure counts as typed. */
export function withPressureKind(draft: AirDraft, pressureKind: PressureKind): AirDraft {
  if (pressureKind === pressureKindOf(draft)) return draft;
  const filled = draft.filled && { ...draft.filled, values: { ...draft.filled.values, pressureHpa: null } };
  return { ...draft, pressureKind, confirmed: false, filled };
}

/** Humidity and dew point say the same thing, so switching between them carries the value over. */
export function withMode(draft: AirDraft, mode: AirMode): AirDraft {
  const { temperatureC, humidityPct, dewPointC } = draft.values;
  const values = { ...draft.values };
  if (draft.mode === 'humidityPct' && mode === 'dewPointC') {
    values.dewPointC =
      temperatureC === null || humidityPct === null ? null : dewPointFromHumidity(temperatureC, humidityPct);
  } else if (draft.mode === 'dewPointC' && mode === 'humidityPct') {
    values.humidityPct = reportedHumidity(temperatureC, dewPointC);
  }
  return { ...draft, mode, values };
}

export const isAsFilled = ({ values, filled }: AirDraft, field: AirField) =>
  values[field] !== null && values[field] === filled?.values[field];

/** Null where the user still has to say. */
export function pressureKindOf(draft: AirDraft): PressureKind | null {
  const { filled, values } = draft;
  const typed = filled?.provenance.source === 'manual';
  if (filled && isAsFilled(draft, 'pressureHpa') && (!typed || isAsFilled(draft, 'altitudeM'))) {
    return filled.pressureKind;
  }
  const nearSeaLevel = values.altitudeM !== null && values.altitudeM <= PRESSURE_KIND_MATTERS_ABOVE_M;
  return nearSeaLevel ? 'local' : draft.pressureKind;
}

/** Nothing but the altitude has been entered. */
export const hasNoReading = ({ mode, values }: AirDraft) =>
  AIR_MODE_FIELDS[mode].every((field) => field === 'altitudeM' || values[field] === null);

/** Whether a figure has changed, and not only the place or the way in which the air is given. */
export const isNewReading = (before: AirDraft, { mode, values }: AirDraft) =>
  mode === before.mode &&
  AIR_MODE_FIELDS[mode].some((field) => field !== 'altitudeM' && values[field] !== before.values[field]);
