import * as v from 'valibot';
import { IdSchema, NameSchema, ranged } from './ranges';
import { PRESSURE_KINDS, ReadingSchema } from './reading';

export const TrackSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  lengthM: v.nullable(ranged('lengthM')),
  altitudeM: v.nullable(ranged('altitudeM')),
  /** From typed readings only: a station's sea-level figure says nothing of the team's barometer. */
  pressureKind: v.nullable(v.picklist(PRESSURE_KINDS)),
  lastWeather: v.nullable(ReadingSchema),
});
export type Track = v.InferOutput<typeof TrackSchema>;

/** Two names with the same key are the same track or kart. */
export const nameKey = (name: string) => name.trim().replace(/\s+/g, ' ').normalize().toLowerCase();
