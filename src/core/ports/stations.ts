import type { PressureKind } from '../records/reading';

/** A station and its latest report. */
export type Observation = {
  /** The ICAO code, where the station has one. */
  id?: string;
  siteName: string;
  lat: number;
  lon: number;
  elevationM: number;
  /** An ISO 8601 instant. */
  time: string;
  temperatureC: number;
  humidityPct: number;
  pressureHpa: number;
  /** Sea level unless it says otherwise. */
  pressureKind?: PressureKind;
  /** Made-up values, there to show how the app works. */
  sample?: boolean;
};

export type NearestObservation = Observation & {
  /** The next stations, nearest first, from a source that knows them. */
  alternatives?: Observation[];
};

export type StationSource = {
  /** The nearest station with a usable report, however far away. Null when there is no valid data. */
  nearest(lat: number, lon: number): Promise<NearestObservation | null>;
  /** From a source that can look a station up by its ICAO code, which tells how high a pasted METAR was taken. */
  byCode?(id: string): Promise<Observation | null>;
};
