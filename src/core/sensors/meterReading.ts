import { type AirDraft, type AirPlace, airAltitudeOf, BLANK, type Entry, type Kept } from '../airDraft/draft';
import { liveAirDraft } from '../airDraft/fromReading';
import { resolveAir } from '../airDraft/resolve';
import type { Reading } from '../records/reading';
import type { SensorAir } from './sensorType';

/**
 * An instrument's figures as a reading. What they lack comes from `kept`, which must be of this place, or is assumed.
 * Null where they make no air there.
 */
export function meterReading(
  air: SensorAir,
  at: string,
  place: AirPlace,
  kept: Kept | null = null,
): Reading | null {
  const entry = (value: number | null): Entry =>
    value === null ? BLANK : { value, at, origin: 'meter', caveats: [] };
  const blank = liveAirDraft(null, place.id);
  const draft: AirDraft = {
    ...blank,
    entries: {
      ...blank.entries,
      temperatureC: entry(air.temperatureC),
      humidityPct: entry(air.humidityPct),
      pressureHpa: entry(air.pressureHpa),
    },
    pressure: { kind: 'local', named: false, settled: true },
    kept,
  };
  // An altitude that is only estimated moves with the pressure, and the place stays the same.
  const altitudeM = airAltitudeOf(draft, place);
  if (altitudeM === null) return null;
  const resolved = resolveAir({ ...draft, kept: kept && { ...kept, altitudeM } }, place);
  return resolved.ok ? resolved.weather : null;
}
