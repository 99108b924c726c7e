import type { Note } from '../records/setup';
import { nameKey, type Track } from '../records/track';
import { type Entry, idOfEntry, type EntryKart as Kart } from './entry';

type Run = Extract<Entry, { run: unknown }>['run'];
type Setup = Extract<Entry, { setup: unknown }>['setup'];

/** What an import adds to each table. */
export type NewRecords = { tracks: Track[]; karts: Kart[]; setups: Setup[]; notes: Note[]; runs: Run[] };

export type Existing = { tracks: readonly Track[]; karts: readonly Kart[]; ids: ReadonlySet<string> };

/** Gathers entries as new records, and ties each to the track and kart that the app has under that id or name. */
export class Collector {
  private readonly records: NewRecords = { tracks: [], karts: [], setups: [], notes: [], runs: [] };
  private readonly ids: Set<string>;
  private readonly trackIds = new Map<string, string>();
  private readonly kartIds = new Map<string, string>();

  constructor(existing: Existing) {
    this.ids = new Set(existing.ids);
    for (const { id, name } of existing.tracks) this.trackIds.set(`name ${nameKey(name)}`, id).set(id, id);
    for (const kart of existing.karts) this.kartIds.set(kartKey(kart), kart.id).set(kart.id, kart.id);
  }

  /** False if the app, or an earlier row, has this entry already. */
  add(entry: Entry): boolean {
    const id = idOfEntry(entry);
    if (this.ids.has(id)) return false;
    this.ids.add(id);
    const trackId = entry.track && this.trackIdOf(entry.track);
    if ('run' in entry) {
      this.records.runs.push({ ...entry.run, trackId, kartId: this.kartIdOf(entry.kart) });
      return true;
    }
    this.records.setups.push({
      ...entry.setup,
      trackId,
      kartId: entry.kart && this.kartIdOf(entry.kart),
    });
    this.records.notes.push(...entry.notes.map((note) => ({ ...note, setupId: id })));
    return true;
  }

  /** The records, less any link to a parent that is neither in the file nor in the app. */
  finish(): NewRecords {
    for (const setup of this.records.setups) {
      if (setup.parentId && !this.ids.has(setup.parentId)) setup.parentId = null;
    }
    return this.records;
  }

  private trackIdOf(track: NonNullable<Entry['track']>): string {
    const key = `name ${nameKey(track.name)}`;
    const id = this.trackIds.get(track.id) ?? this.trackIds.get(key);
    if (id) return id;
    this.trackIds.set(key, track.id).set(track.id, track.id);
    this.records.tracks.push(track);
    return track.id;
  }

  private kartIdOf(kart: NonNullable<Entry['kart']>): string {
    const id = this.kartIds.get(kart.id) ?? this.kartIds.get(kartKey(kart));
    if (id) return id;
    this.kartIds.set(kart.id, kart.id);
    this.records.karts.push(kart);
    return kart.id;
  }
}

const kartKey = ({ name, presetId, evo, restrictor }: NonNullable<Entry['kart']>) =>
  `${presetId} ${evo} ${restrictor} ${nameKey(name)}`;
