import type { MeasuredReading, PressureKind, Provenance } from '../records/reading';
import { aged } from '../weather/age';
import { type Metar, metarTime } from '../weather/metar';
import { type AirDraft, blankAirDraft, type Entry, type Report } from './draft';

type Reported = Pick<Provenance, 'observedAt' | 'caveats'> &
  Record<'temperatureC' | 'humidityPct' | 'pressureHpa', number | null> & { pressureKind: PressureKind };

/** What the report lacks is left blank, so that it is never mixed with earlier air. */
function withReport({ altitude, assumes }: AirDraft, air: Reported, report: Report): AirDraft {
  const entry = (value: number | null): Entry => ({
    value,
    origin: 'station',
    at: air.observedAt,
    caveats: air.caveats,
  });
  const blank = blankAirDraft({ assumes });
  return {
    ...blank,
    entries: {
      ...blank.entries,
      temperatureC: entry(air.temperatureC),
      humidityPct: entry(air.humidityPct),
      pressureHpa: entry(air.pressureHpa),
    },
    pressure:
      air.pressureHpa === null ? blank.pressure : { kind: air.pressureKind, named: false, settled: true },
    altitude,
    report,
  };
}

/** A station that the app does not know could be at sea level, which is the guess that asks most safely. */
export function withMetar(
  draft: AirDraft,
  metar: Metar,
  station: { siteName: string; elevationM: number } | null,
  now: string,
): AirDraft {
  const when = aged({ observedAt: metarTime(metar.issued, now), caveats: [] }, now);
  const elevationM = station?.elevationM ?? null;
  return withReport(
    draft,
    { ...metar, ...when, pressureHpa: metar.seaLevelPressureHpa, pressureKind: 'seaLevel' },
    { name: station?.siteName ?? metar.station, distanceKm: null, elevationM, holdsNearM: elevationM ?? 0 },
  );
}

/** A station's report, at the altitude where the user has accepted it. */
export type StationAir = { weather: MeasuredReading; elevationM: number };

export const withStation = (draft: AirDraft, { weather, elevationM }: StationAir): AirDraft =>
  withReport(draft, weather, {
    name: weather.stationName,
    distanceKm: weather.stationDistanceKm,
    elevationM,
    holdsNearM: weather.altitudeM,
  });
