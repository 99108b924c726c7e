import { densityFromDensityAltitude, densityFromRelative } from '../air/density';
import type { PressureReading } from '../air/pressure';
import type { Provenance, Reading } from '../records/reading';
import { inRange } from '../units/quantities';
import { reportedHumidity } from '../weather/dewPoint';
import { isOtherHeight } from '../weather/height';
import {
  AIR_MODE_FIELDS,
  type AirDraft,
  type AirField,
  type AirPlace,
  airAltitudeOf,
  estimatedAltitudeOf,
  givenEntries,
  isDensityField,
  pressureKindOf,
} from './draft';
import { type Figure, standIns } from './kept';
import { doubtPressure, type PressureDoubt } from './pressureCheck';

type Field = AirField | 'altitudeM';

export type AirProblem =
  | { code: 'missing' | 'notANumber' | 'outOfRange'; field: Field }
  | { code: 'dewPointAboveTemperature' | 'pressureKindMissing' | 'stationElsewhere' }
  | ({ code: 'pressureDoubt'; reading: PressureReading } & PressureDoubt);

export type ResolvedAir = { ok: true; weather: Reading } | { ok: false; problems: AirProblem[] };

const usable = (field: Field, value: number | null) =>
  value !== null && inRange(field, value) ? value : null;

export const usableValue = ({ entries }: AirDraft, field: AirField) => usable(field, entries[field].value);

function valueProblems(field: Field, value: number | null, required: boolean): AirProblem[] {
  if (value === null) return required ? [{ code: 'missing', field }] : [];
  return inRange(field, value) ? [] : [{ code: Number.isNaN(value) ? 'notANumber' : 'outOfRange', field }];
}

/** The pressure that was entered, once its value, kind and altitude are all known. */
export function pressureReadingOf(draft: AirDraft, place: AirPlace | null): PressureReading | null {
  const pressureHpa = usableValue(draft, 'pressureHpa');
  const altitudeM = usable('altitudeM', airAltitudeOf(draft, place));
  const pressureKind = pressureKindOf(draft, place);
  return pressureHpa === null || altitudeM === null || !pressureKind
    ? null
    : { pressureHpa, pressureKind, altitudeM };
}

function pressureProblems(draft: AirDraft, place: AirPlace | null): AirProblem[] {
  if (usableValue(draft, 'pressureHpa') === null) return [];
  const reading = pressureReadingOf(draft, place);
  if (!reading) return [{ code: 'pressureKindMissing' }];
  const doubt = doubtPressure(reading);
  const { settled } = draft.pressure;
  if (!doubt || (doubt.confirmable && (settled === true || settled === reading.altitudeM))) return [];
  return [{ code: 'pressureDoubt', reading, ...doubt }];
}

/** The report that some field still shows a figure of. */
const reportInUse = (draft: AirDraft) =>
  givenEntries(draft).some(({ origin }) => origin === 'station') ? draft.report : null;

function problemsOf(draft: AirDraft, place: AirPlace | null): AirProblem[] {
  const { mode, entries } = draft;
  const problems = AIR_MODE_FIELDS[mode].flatMap((field, index) =>
    valueProblems(field, entries[field].value, index === 0 || !draft.assumes),
  );
  if (isDensityField(mode)) return problems;

  const [temperatureC, dewPointC] = [usableValue(draft, 'temperatureC'), usableValue(draft, 'dewPointC')];
  const both = mode === 'dewPointC' && temperatureC !== null && dewPointC !== null;
  if (both && reportedHumidity(temperatureC, dewPointC) === null) {
    problems.push({ code: 'dewPointAboveTemperature' });
  }
  const altitudeM = airAltitudeOf(draft, place);
  const ofAltitude = valueProblems('altitudeM', altitudeM, true);
  if (altitudeM === null || ofAltitude.length > 0) return [...problems, ...ofAltitude];
  const report = reportInUse(draft);
  if (report && isOtherHeight(report.holdsNearM ?? report.elevationM ?? 0, altitudeM)) {
    problems.push({ code: 'stationElsewhere' });
  }
  return [...problems, ...pressureProblems(draft, place)];
}

/**
 * A reading is as old as its oldest figure. It carries the marks of all but its humidity, which moves the jet
 * too little to spoil it.
 */
function timeAndMarks(draft: AirDraft): Pick<Provenance, 'observedAt' | 'caveats'> {
  const given = givenEntries(draft);
  const { humidityPct, dewPointC } = draft.entries;
  const weighty = given.filter((entry) => entry !== humidityPct && entry !== dewPointC);
  const oldest = given.flatMap(({ at }) => at ?? []).sort()[0] ?? null;
  return {
    observedAt: draft.recorded ? draft.recorded.observedAt : oldest,
    caveats: [...new Set(weighty.flatMap(({ caveats }) => caveats))],
  };
}

/** Of a draft that has no problems. */
function readingOf(draft: AirDraft, place: AirPlace | null): Reading | null {
  const { mode, entries } = draft;
  const { observedAt, caveats } = timeAndMarks(draft);
  const figure = entries[mode].value;
  if (isDensityField(mode)) {
    if (figure === null) return null;
    const toDensity = mode === 'densityAltitudeM' ? densityFromDensityAltitude : densityFromRelative;
    const airDensity = draft.exactDensity ?? toDensity(figure);
    const provenance = { stationName: null, stationDistanceKm: null, observedAt, caveats };
    return { kind: 'density', airDensity, enteredAs: mode, ...provenance };
  }

  const temperatureC = entries.temperatureC.value;
  const altitudeM = airAltitudeOf(draft, place);
  if (temperatureC === null || altitudeM === null) return null;
  const standIn = standIns(draft, place, temperatureC);
  const humidityPct = mode === 'dewPointC' ? reportedHumidity(temperatureC, figure) : figure;
  const humidity: Figure =
    humidityPct === null ? standIn.humidityPct : { value: humidityPct, origin: entries[mode].origin };
  const entered = pressureReadingOf(draft, place);
  const pressure: typeof standIn.pressureHpa = entered
    ? { value: entered.pressureHpa, kind: entered.pressureKind, origin: entries.pressureHpa.origin }
    : standIn.pressureHpa;
  const origins = {
    temperatureC: entries.temperatureC.origin,
    humidityPct: humidity.origin,
    pressureHpa: pressure.origin,
  };
  const keptFrom = {
    ...(humidity.keptFrom && { humidityPct: humidity.keptFrom }),
    ...(pressure.keptFrom && { pressureHpa: pressure.keptFrom }),
  };
  const station = Object.values(origins).includes('station') ? draft.report : null;
  const otherHeight = isOtherHeight(reportInUse(draft)?.elevationM ?? altitudeM, altitudeM);
  return {
    kind: 'measured',
    temperatureC,
    humidityPct: humidity.value,
    pressureHpa: pressure.value,
    pressureKind: pressure.kind,
    altitudeM,
    ...(mode === 'dewPointC' && figure !== null && { dewPointC: figure }),
    origins,
    ...(estimatedAltitudeOf(draft, place) !== null && { altitudeEstimated: true }),
    ...(Object.keys(keptFrom).length > 0 && { keptFrom }),
    stationName: station?.name ?? null,
    stationDistanceKm: station?.distanceKm ?? null,
    observedAt,
    caveats: otherHeight && !caveats.includes('distant') ? [...caveats, 'distant'] : caveats,
  };
}

/** The reading that a form describes at this place, or all that stands in the way. */
export function resolveAir(draft: AirDraft, place: AirPlace | null): ResolvedAir {
  const problems = problemsOf(draft, place);
  const weather = problems.length === 0 ? readingOf(draft, place) : null;
  return weather ? { ok: true, weather } : { ok: false, problems };
}
