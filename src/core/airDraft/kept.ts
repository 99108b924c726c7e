import { dewPointFromHumidity, humidityFromDewPoint } from '../air/humidity';
import { STANDARD_PRESSURE_HPA } from '../air/pressure';
import type { MeasuredReading, Origin, PressureKind, Reading } from '../records/reading';
import { roundTo } from '../units/quantities';
import { isEarlierToday } from '../weather/age';
import { type AirDraft, type AirPlace, airAltitudeOf, type Kept, trackIdOf } from './draft';

const ASSUMED_HUMIDITY_PCT = 50;

/** A reading's humidity and pressure, with the times given for them. One without a time is left out. */
export function keptOf(
  reading: MeasuredReading,
  trackId: string | null,
  { humidityPct: moistureAt, pressureHpa: pressureAt }: MeasuredReading['keptFrom'] = {},
): Kept {
  const { altitudeM, pressureHpa, pressureKind: kind, origins } = reading;
  const dewPointC = dewPointFromHumidity(reading.temperatureC, reading.humidityPct);
  return {
    trackId,
    altitudeM,
    moisture:
      moistureAt && dewPointC !== null ? { dewPointC, origin: origins.humidityPct, at: moistureAt } : null,
    pressure: pressureAt ? { pressureHpa, kind, origin: origins.pressureHpa, at: pressureAt } : null,
  };
}

/** What a new reading may keep of the last one: whatever was really measured there today. */
export function keptToday(last: Reading | null, trackId: string | null, now: string): Kept | null {
  if (last?.kind !== 'measured' || last.caveats.length > 0) return null;
  const timeOf = (quantity: 'humidityPct' | 'pressureHpa') => {
    const at = last.keptFrom?.[quantity] ?? last.observedAt;
    return at && last.origins[quantity] !== 'assumed' && isEarlierToday(at, now) ? at : undefined;
  };
  return keptOf(last, trackId, { humidityPct: timeOf('humidityPct'), pressureHpa: timeOf('pressureHpa') });
}

/** Blanks no longer block: they are kept from `last`, today's reading at this place, or else assumed. */
export const withRestAssumed = (
  draft: AirDraft,
  place: AirPlace | null,
  last: Reading | null,
  now: string,
): AirDraft => ({
  ...draft,
  assumes: true,
  // Today's air says nothing of the day of a record, or of a draft that was begun earlier.
  kept:
    draft.recorded || !isEarlierToday(draft.entries.temperatureC.at ?? now, now)
      ? null
      : keptToday(last, trackIdOf(place), now),
});

/** A figure, with when it was measured if that was before the reading. */
export type Figure = { value: number; origin: Origin; keptFrom?: string };

/** What stands in for a blank humidity and a blank pressure. The air keeps its water as it warms or cools. */
export function standIns(draft: AirDraft, place: AirPlace | null, temperatureC: number) {
  const { kept } = draft;
  const here = kept?.trackId === trackIdOf(place) && kept.altitudeM === airAltitudeOf(draft, place);
  const { moisture, pressure } = here ? kept : { moisture: null, pressure: null };
  const humidityPct: Figure = moisture
    ? {
        value: roundTo(Math.min(100, humidityFromDewPoint(temperatureC, moisture.dewPointC)), 2),
        origin: moisture.origin,
        keptFrom: moisture.at,
      }
    : { value: ASSUMED_HUMIDITY_PCT, origin: 'assumed' };
  const pressureHpa: Figure & { kind: PressureKind } = pressure
    ? { value: pressure.pressureHpa, kind: pressure.kind, origin: pressure.origin, keptFrom: pressure.at }
    : { value: STANDARD_PRESSURE_HPA, kind: 'seaLevel', origin: 'assumed' };
  return { humidityPct, pressureHpa };
}
