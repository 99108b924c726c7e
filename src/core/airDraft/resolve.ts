import { densityFromDensityAltitude, densityFromRelative } from '../air/density';
import type { PressureReading } from '../air/pressure';
import type { Provenance, Reading } from '../records/reading';
import { inRange } from '../units/quantities';
import { reportedHumidity } from '../weather/dewPoint';
import { AIR_MODE_FIELDS, type AirDraft, type AirField, isAsFilled, pressureKindOf } from './draft';
import { doubtPressure, type PressureDoubt } from './pressureCheck';

export type AirProblem =
  | { code: 'missing' | 'outOfRange'; field: AirField }
  | { code: 'dewPointAboveTemperature' | 'pressureKindMissing' }
  | ({ code: 'pressureDoubt' } & PressureDoubt);

export type ResolvedAir = { ok: true; weather: Reading } | { ok: false; problems: AirProblem[] };

function usable({ values }: AirDraft, field: AirField): number | null {
  const value = values[field];
  return value !== null && inRange(field, value) ? value : null;
}

/** The draft's pressure, once its value, kind and altitude are all known. */
export function pressureReadingOf(draft: AirDraft): PressureReading | null {
  const pressureHpa = usable(draft, 'pressureHpa');
  const altitudeM = usable(draft, 'altitudeM');
  const pressureKind = pressureKindOf(draft);
  return pressureHpa === null || altitudeM === null || !pressureKind
    ? null
    : { pressureHpa, pressureKind, altitudeM };
}

function pressureProblems(draft: AirDraft): AirProblem[] {
  if (usable(draft, 'pressureHpa') === null || usable(draft, 'altitudeM') === null) return [];
  const reading = pressureReadingOf(draft);
  if (!reading) return [{ code: 'pressureKindMissing' }];
  const doubt = doubtPressure(reading);
  // A report states its kind, and a stored reading was settled when it was typed.
  const reported = draft.filled?.provenance.source !== 'manual';
  const settled = isAsFilled(draft, 'pressureHpa') && (reported || isAsFilled(draft, 'altitudeM'));
  if (!doubt || (doubt.confirmable && (draft.confirmed || settled))) return [];
  return [{ code: 'pressureDoubt', ...doubt }];
}

/**
 * A reading stays a report's for as long as its pressure is, because a track must not learn its pressure kind
 * from a report. It stays marked for as long as its temperature or pressure is the one that was marked.
 */
function provenanceOf(draft: AirDraft, now: string): Provenance {
  const typed: Provenance = {
    source: 'manual',
    stationName: null,
    stationDistanceKm: null,
    observedAt: now,
    caveats: [],
  };
  if (!draft.filled) return typed;
  const { provenance } = draft.filled;
  const untouched = AIR_MODE_FIELDS[draft.mode].every((field) => isAsFilled(draft, field));
  if (untouched) return provenance;
  if (AIR_MODE_FIELDS[draft.mode].length === 1) return typed;
  const keepsPressure = isAsFilled(draft, 'pressureHpa');
  if (keepsPressure && provenance.source !== 'manual') return provenance;
  return keepsPressure || isAsFilled(draft, 'temperatureC')
    ? { ...typed, caveats: provenance.caveats }
    : typed;
}

/** The weather that a form describes, or all that stands in the way. `now` stamps a typed reading. */
export function resolveAir(draft: AirDraft, now: string): ResolvedAir {
  const { mode, values } = draft;
  const problems = AIR_MODE_FIELDS[mode].flatMap((field): AirProblem[] =>
    usable(draft, field) === null ? [{ code: values[field] === null ? 'missing' : 'outOfRange', field }] : [],
  );
  const provenance = provenanceOf(draft, now);

  if (mode === 'relativeAirDensityPct' || mode === 'densityAltitudeM') {
    const figure = usable(draft, mode);
    const toDensity = mode === 'densityAltitudeM' ? densityFromDensityAltitude : densityFromRelative;
    const stored = isAsFilled(draft, mode) ? draft.filled?.airDensity : null;
    const airDensity = stored ?? (figure === null ? null : toDensity(figure));
    if (airDensity === null) return { ok: false, problems };
    return { ok: true, weather: { kind: 'density', airDensity, ...provenance } };
  }

  const temperatureC = usable(draft, 'temperatureC');
  const moisture = usable(draft, mode);
  const humidityPct = mode === 'dewPointC' ? reportedHumidity(temperatureC, moisture) : moisture;
  if (temperatureC !== null && moisture !== null && humidityPct === null) {
    problems.push({ code: 'dewPointAboveTemperature' });
  }
  problems.push(...pressureProblems(draft));
  const pressure = pressureReadingOf(draft);
  if (problems.length > 0 || temperatureC === null || humidityPct === null || !pressure) {
    return { ok: false, problems };
  }
  return { ok: true, weather: { kind: 'measured', temperatureC, humidityPct, ...pressure, ...provenance } };
}
