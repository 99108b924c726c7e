import * as v from 'valibot';
import { KartSchema, RunSchema } from '../records/kart';
import { NoteSchema, SetupSchema } from '../records/setup';
import { TrackSchema } from '../records/track';
import type { Tune } from '../records/tune';

const owners = {
  track: v.nullable(v.omit(TrackSchema, ['lastWeather'])),
  kart: v.nullable(v.pick(KartSchema, ['id', 'name', 'presetId', 'evo', 'restrictor', 'createdAt'])),
};

/** One row of a logbook: a setup with its notes, or a run, and the track and kart that it names. */
export const EntrySchema = v.union([
  v.object({ setup: SetupSchema, notes: v.array(NoteSchema), ...owners }),
  v.object({ run: RunSchema, ...owners, kart: v.unwrap(owners.kart) }),
]);
export type Entry = v.InferOutput<typeof EntrySchema>;

export const tuneOfEntry = (entry: Entry): Tune => ('run' in entry ? entry.run.tune : entry.setup);

export const idOfEntry = (entry: Entry) => ('run' in entry ? entry.run : entry.setup).id;

export const dateOfEntry = (entry: Entry) => ('run' in entry ? entry.run.at : entry.setup.createdAt);
