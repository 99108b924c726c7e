import * as v from 'valibot';
import { IdSchema, InstantSchema, NameSchema, ranged } from './ranges';
import { PRESSURE_KINDS, ReadingSchema } from './reading';

export const TrackSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  lengthM: v.nullable(ranged('lengthM')),
  altitudeM: v.nullable(ranged('altitudeM')),
  /** From typed readings only: a station's sea-level figure says nothing of the team's barometer. */
  pressureKind: v.nullable(v.picklist(PRESSURE_KINDS)),
});
export type Track = v.InferOutput<typeof TrackSchema>;

/** A reading that is kept for the record of a day, with where it was taken. */
export const PlacedReadingSchema = v.object({
  id: IdSchema,
  trackId: v.nullable(IdSchema),
  at: InstantSchema,
  weather: ReadingSchema,
});
export type PlacedReading = v.InferOutput<typeof PlacedReadingSchema>;

/** Two names with the same key are the same track or kart. */
export const nameKey = (name: string) => name.trim().replace(/\s+/g, ' ').normalize().toLowerCase();
