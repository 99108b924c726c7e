import type * as v from 'valibot';
import { type Kart, KartSchema, type Run, RunSchema } from '../core/records/kart';
import {
  type Change,
  ChangeSchema,
  type Note,
  NoteSchema,
  type Setup,
  SetupSchema,
} from '../core/records/setup';
import { type Track, TrackSchema } from '../core/records/track';

export type TableName = 'tracks' | 'karts' | 'setups' | 'notes' | 'changes' | 'runs';

/** A field that holds another record's id. An owned record is deleted with it; any other loses the link. */
export type Link = { field: string; to: TableName; owned?: true };

export type Stored = { id: string; [field: string]: unknown };

export type Table<Item extends Stored = Stored> = {
  name: TableName;
  schema: v.GenericSchema<unknown, Item>;
  links: readonly Link[];
  /** A flag that at most one record may have. */
  soleFlag?: string;
};

export const TRACKS: Table<Track> = { name: 'tracks', schema: TrackSchema, links: [] };

export const KARTS: Table<Kart> = {
  name: 'karts',
  schema: KartSchema,
  links: [{ field: 'knownGoodSetupId', to: 'setups' }],
};

export const SETUPS: Table<Setup> = {
  name: 'setups',
  schema: SetupSchema,
  links: [
    { field: 'trackId', to: 'tracks' },
    { field: 'kartId', to: 'karts' },
    { field: 'parentId', to: 'setups' },
  ],
  soleFlag: 'isReference',
};

const OF_SETUP: Link = { field: 'setupId', to: 'setups', owned: true };

export const NOTES: Table<Note> = { name: 'notes', schema: NoteSchema, links: [OF_SETUP] };

export const CHANGES: Table<Change> = { name: 'changes', schema: ChangeSchema, links: [OF_SETUP] };

export const RUNS: Table<Run> = {
  name: 'runs',
  schema: RunSchema,
  links: [
    { field: 'kartId', to: 'karts', owned: true },
    { field: 'trackId', to: 'tracks' },
  ],
};

/** In the order to insert them: owners come first, and a setup is indexed with its track's and kart's name. */
export const TABLES: readonly Table[] = [TRACKS, KARTS, SETUPS, NOTES, CHANGES, RUNS];
