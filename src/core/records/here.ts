import * as v from 'valibot';
import { IdSchema, InstantSchema, ranged } from './ranges';
import { ReadingSchema } from './reading';

/** The one current place, and the one current reading. */
export const HereSchema = v.object({
  trackId: v.nullable(IdSchema),
  /** Of a place that is no track. A track's altitude is its own. */
  altitudeM: v.nullable(ranged('altitudeM')),
  /** When the user last said that they are here. */
  confirmedAt: v.nullable(InstantSchema),
  weather: v.nullable(ReadingSchema),
  /** The record that keeps `weather` for the logbook. */
  readingId: v.nullish(IdSchema, null),
  wetSince: v.nullable(InstantSchema),
  /** The sensor's pressure that its later ones today are judged against. */
  barometer: v.optional(v.object({ pressureHpa: ranged('pressureHpa'), at: InstantSchema })),
  /** What it has suddenly fallen to, with no place to judge it by. The barometer's stands until that is confirmed. */
  fallenHpa: v.optional(ranged('pressureHpa')),
  /** The place before, while a sensor's air has none. `misfitHpa` is a pressure that did not fit it. */
  inDoubt: v.optional(
    v.object({
      trackId: v.nullable(IdSchema),
      altitudeM: v.nullable(ranged('altitudeM')),
      misfitHpa: v.nullable(ranged('pressureHpa')),
    }),
  ),
});
export type Here = v.InferOutput<typeof HereSchema>;

export const NOWHERE: Here = {
  trackId: null,
  altitudeM: null,
  confirmedAt: null,
  weather: null,
  readingId: null,
  wetSince: null,
};
