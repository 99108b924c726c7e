import { dewPointFromHumidity } from '../air/humidity';
import type { PressureKind } from '../records/reading';
import { isEarlierToday } from '../weather/age';
import { reportedHumidity } from '../weather/dewPoint';
import {
  type AirDraft,
  type AirField,
  type AirMode,
  type AirPlace,
  altitudeOf,
  BLANK,
  trackIdOf,
} from './draft';

const LONG_PAUSE_MS = 2 * 60_000;

/** When the reading that a key pressed at `now` belongs to was begun. */
export const typingSince = ({ typing }: AirDraft, now: string) =>
  typing && Math.abs(Date.parse(now) - Date.parse(typing.last)) < LONG_PAUSE_MS ? typing.since : now;

/** A pressure keeps its kind when its figure is changed, and is open to doubt again. */
export function withValue(draft: AirDraft, field: AirField, value: number | null, now: string): AirDraft {
  const since = typingSince(draft, now);
  const keptAt = (draft.kept?.moisture ?? draft.kept?.pressure)?.at ?? now;
  const anotherDay = field === 'temperatureC' && !draft.recorded && !isEarlierToday(keptAt, now);
  return {
    ...draft,
    entries: { ...draft.entries, [field]: { ...BLANK, value, at: since } },
    pressure: field === 'pressureHpa' ? { ...draft.pressure, settled: false } : draft.pressure,
    kept: anotherDay ? null : draft.kept,
    exactDensity: null,
    typing: { since, last: now },
  };
}

/** The user says that they are at this altitude, which answers any question that a report raises. */
export const withReportAt = (draft: AirDraft, holdsNearM: number | null): AirDraft => ({
  ...draft,
  report: draft.report && { ...draft.report, holdsNearM },
});

export const withAltitude = (draft: AirDraft, place: AirPlace | null, value: number | null): AirDraft => ({
  ...withReportAt(draft, value),
  altitude: { value, trackId: trackIdOf(place) },
});

export function withPressureKind(draft: AirDraft, kind: PressureKind): AirDraft {
  if (kind === draft.pressure.kind) return draft;
  return { ...draft, pressure: { kind, named: true, settled: false } };
}

/** The user stands by a pressure that looks like the other kind. */
export const withPressureConfirmed = (draft: AirDraft, place: AirPlace | null): AirDraft => ({
  ...draft,
  pressure: { ...draft.pressure, settled: altitudeOf(draft, place) ?? false },
});

/** Humidity and dew point say the same thing, so switching between them carries the value over. */
export function withMode(draft: AirDraft, mode: AirMode): AirDraft {
  const entries = { ...draft.entries };
  const { humidityPct, dewPointC } = entries;
  const temperatureC = entries.temperatureC.value;
  if (mode === 'dewPointC' && humidityPct.value !== null) {
    const value = temperatureC === null ? null : dewPointFromHumidity(temperatureC, humidityPct.value);
    Object.assign(entries, { humidityPct: BLANK, dewPointC: { ...humidityPct, value } });
  } else if (mode === 'humidityPct' && dewPointC.value !== null) {
    const value = reportedHumidity(temperatureC, dewPointC.value);
    Object.assign(entries, { dewPointC: BLANK, humidityPct: { ...dewPointC, value } });
  }
  return { ...draft, mode, entries };
}
