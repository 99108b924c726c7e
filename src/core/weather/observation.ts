import * as v from 'valibot';
import { seaLevelPressureOf } from '../air/pressure';
import type { Observation } from '../ports/stations';
import { NameSchema, ranged } from '../records/ranges';
import { PRESSURE_KINDS } from '../records/reading';
import { inRange } from '../units/quantities';

const ISO_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d(?:\.\d{1,9})?)? ?(Z|UTC|[+-]\d\d:?\d\d)$/;

/** A time with no zone is refused, since a guess could make an old report look new. */
function instantOf(text: string): string | null {
  const [, date, time, seconds = ':00', zone] = ISO_TIME.exec(text.trim()) ?? [];
  if (!zone) return null;
  const offset = zone.replace('UTC', 'Z').replace(/(\d\d):?(\d\d)/, '$1:$2');
  const instant = new Date(`${date}T${time}${seconds.slice(0, 3)}${offset}`);
  // Engines roll 30 February over into March.
  const dayExists = new Date(`${date}T00:00:00Z`).getUTCDate() === Number(date?.slice(-2));
  return dayExists && !Number.isNaN(instant.getTime()) ? instant.toISOString() : null;
}

const degrees = (limit: number) => v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit));

export const pressureOf = ({
  pressureHpa,
  pressureKind = 'seaLevel',
}: Pick<Observation, 'pressureHpa' | 'pressureKind'>) => ({
  pressureHpa,
  pressureKind,
});

/** A report that the app can jet from: every figure is present and within its range. */
export const ObservationSchema: v.GenericSchema<unknown, Observation> = v.pipe(
  v.object({
    id: v.optional(NameSchema),
    siteName: v.pipe(NameSchema, v.nonEmpty()),
    lat: degrees(90),
    lon: degrees(180),
    elevationM: ranged('altitudeM'),
    time: v.pipe(v.string(), v.transform(instantOf), v.string()),
    temperatureC: ranged('temperatureC'),
    humidityPct: ranged('humidityPct'),
    pressureHpa: ranged('pressureHpa'),
    pressureKind: v.optional(v.picklist(PRESSURE_KINDS)),
    sample: v.optional(v.boolean()),
  }),
  v.forward(
    v.check((record) =>
      inRange(
        'seaLevelPressureHpa',
        seaLevelPressureOf({ ...pressureOf(record), altitudeM: record.elevationM }),
      ),
    ),
    ['pressureHpa'],
  ),
);

export const ObservationsSchema = v.array(ObservationSchema);

const placeOf = ({ lat, lon }: Observation) => `${lat.toFixed(3)} ${lon.toFixed(3)}`;

/** One report a station: its newest, or of equals the last. A record with no id is known by its position. */
export function newestPerStation(observations: readonly Observation[]): Observation[] {
  const idAt = new Map(observations.filter(({ id }) => id).map((record) => [placeOf(record), record.id]));
  const newest = new Map<string, Observation>();
  for (const record of observations) {
    const key = record.id || idAt.get(placeOf(record)) || placeOf(record);
    const known = newest.get(key) ?? record;
    const winner = record.time >= known.time ? record : known;
    // NOAA's reports carry only the code; the name comes from whichever record has one.
    const { siteName } = [winner, known, record].find(({ siteName, id }) => siteName !== id) ?? winner;
    newest.set(key, siteName === winner.siteName ? winner : { ...winner, siteName });
  }
  return [...newest.values()];
}

/** Names the stations that are known only by their code. */
export function withNames(observations: readonly Observation[], names: readonly [string, string][]) {
  const nameOf = new Map(names);
  return observations.map((record) => {
    const siteName = record.siteName === record.id && nameOf.get(record.id);
    return siteName ? { ...record, siteName } : record;
  });
}
