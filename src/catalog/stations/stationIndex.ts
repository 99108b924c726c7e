import * as v from 'valibot';
import type { Observation } from '../../core/ports/stations';
import { nearestAmong } from '../../core/weather/nearest';
import { newestPerStation, ObservationsSchema } from '../../core/weather/observation';

/** A snapshot that fails validation counts as no data. A sample never competes with real reports. */
export function indexStations(snapshot: unknown, imported: readonly Observation[]) {
  const bundled = v.safeParse(ObservationsSchema, snapshot, { abortEarly: true });
  const all = [...(bundled.success ? bundled.output : []), ...imported];
  const real = all.filter(({ sample }) => !sample);
  const stations = newestPerStation(real.length > 0 ? real : all);
  return { stations, search: nearestAmong(stations) };
}
