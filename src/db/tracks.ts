import { isElsewhere } from '../core/atTrack';
import type { Sql } from '../core/ports/sql';
import type { Reading } from '../core/records/reading';
import { nameKey, type Track } from '../core/records/track';
import {
  IN_LIST,
  insertRecords,
  requireRecord,
  rewriteRecords,
  selectRecords,
  updateRecord,
} from './records';
import { removeRecords, type Undo } from './remove';
import { readSettings, writeSettings } from './settings';
import { TRACKS } from './tables';

export const listTracks = (sql: Sql) => selectRecords(sql, TRACKS, "ORDER BY data ->> 'name' COLLATE NOCASE");

// SQLite folds the case of ASCII only, and there are few tracks.
const tracksNamed = async (sql: Sql, name: string) =>
  (await listTracks(sql)).filter((track) => nameKey(track.name) === nameKey(name));

const namesakeOf = async (sql: Sql, { id, name }: Pick<Track, 'id' | 'name'>) =>
  (await tracksNamed(sql, name)).find((other) => other.id !== id);

export async function findOrCreateTrack(sql: Sql, name: string, newId: () => string): Promise<Track> {
  const [known] = await tracksNamed(sql, name);
  if (known) return known;
  const track: Track = {
    id: newId(),
    name: name.trim(),
    lengthM: null,
    altitudeM: null,
    pressureKind: null,
    lastWeather: null,
  };
  await insertRecords(sql, TRACKS, [track]);
  return track;
}

/** Keeps a reading as the track's last, unless the track already has a later one. */
export async function rememberReading(sql: Sql, trackId: string, weather: Reading): Promise<void> {
  const track = await requireRecord(sql, TRACKS, trackId);
  const lastAt = track.lastWeather?.observedAt;
  const isOlder = lastAt && weather.observedAt && Date.parse(weather.observedAt) < Date.parse(lastAt);
  if (isOlder) return;
  const measured = weather.kind === 'measured' ? weather : null;
  await updateRecord(sql, TRACKS, trackId, {
    lastWeather: weather,
    altitudeM: measured?.altitudeM ?? track.altitudeM,
    pressureKind: measured?.source === 'manual' ? measured.pressureKind : track.pressureKind,
  });
}

const VISITS = ['setups', 'runs'] as const;

/** `kept` takes the other's setups, runs, later reading and any figure that it lacks. */
async function joinTracks(sql: Sql, kept: Track, other: Track): Promise<Undo> {
  await updateRecord(sql, TRACKS, kept.id, {
    lengthM: kept.lengthM ?? other.lengthM,
    altitudeM: kept.altitudeM ?? other.altitudeM,
    pressureKind: kept.pressureKind ?? other.pressureKind,
  });
  if (other.lastWeather && !isElsewhere(other.lastWeather, kept))
    await rememberReading(sql, kept.id, other.lastWeather);

  const visits = await sql.run<{ id: string }>(
    VISITS.map((table) => `SELECT id FROM ${table} WHERE trackId = ?`).join(' UNION '),
    VISITS.map(() => other.id),
  );
  const ids = JSON.stringify(visits.map(({ id }) => id));
  const wasOnBoard = (await readSettings(sql)).boardAir?.trackId === other.id;
  async function moveVisits(within: Sql, from: Track, { id }: Track) {
    const { boardAir } = await readSettings(within);
    if (boardAir?.trackId === from.id && wasOnBoard)
      await writeSettings(within, { boardAir: { ...boardAir, trackId: id } });
    for (const table of VISITS)
      await within.run(`UPDATE ${table} SET trackId = ? WHERE id ${IN_LIST}`, [id, ids]);
  }
  await moveVisits(sql, other, kept);
  const bringBack = await removeRecords(sql, TRACKS, [other.id]);

  return async (later) => {
    await bringBack(later);
    await moveVisits(later, kept, other);
    await rewriteRecords(later, TRACKS, [kept]);
  };
}

/** Taking another track's name joins the two, which is how a misspelt track is put right. */
export async function nameTrack(sql: Sql, id: string, name: string): Promise<Undo> {
  const track = await requireRecord(sql, TRACKS, id);
  const namesake = await namesakeOf(sql, { id, name });
  if (namesake) return joinTracks(sql, namesake, track);
  await updateRecord(sql, TRACKS, id, { name });
  return (later) => nameTrack(later, id, track.name);
}

export async function removeTrack(sql: Sql, id: string): Promise<Undo> {
  const track = await requireRecord(sql, TRACKS, id);
  const undo = await removeRecords(sql, TRACKS, [id]);
  return async (later) => {
    await undo(later);
    const enteredSince = await namesakeOf(later, track);
    if (enteredSince) await joinTracks(later, track, enteredSince);
  };
}
