import * as v from 'valibot';
import { KartSchema } from '../records/kart';
import { RunSchema } from '../records/run';
import { NoteSchema, SetupSchema } from '../records/setup';
import { TrackSchema } from '../records/track';
import { EngineTypeSchema, FuelMixSchema } from '../records/tune';

const owners = {
  track: v.nullable(TrackSchema),
  kart: v.nullable(v.object({ ...v.omit(KartSchema, ['fuelId']).entries, ...EngineTypeSchema.entries })),
};

/** One row of a logbook: a setup with its notes, or a run, and the track and kart that it names. */
export const EntrySchema = v.union([
  v.object({
    setup: v.object({ ...SetupSchema.entries, ...FuelMixSchema.entries }),
    notes: v.array(NoteSchema),
    ...owners,
  }),
  v.object({
    run: v.object({ ...RunSchema.entries, ...FuelMixSchema.entries }),
    ...owners,
    kart: v.unwrap(owners.kart),
  }),
]);
export type Entry = v.InferOutput<typeof EntrySchema>;
export type EntryKart = NonNullable<Entry['kart']>;

export const tuneOfEntry = (entry: Entry) => ('run' in entry ? entry.run : entry.setup);

export const idOfEntry = (entry: Entry) => tuneOfEntry(entry).id;

export const dateOfEntry = (entry: Entry) => ('run' in entry ? entry.run.at : entry.setup.createdAt);
