import type { Sql } from '../core/ports/sql';
import { nameKey, type Track } from '../core/records/track';
import type { Weather } from '../core/records/weather';
import { insertRecords, requireRecord, selectRecords, updateRecord } from './records';
import { removeRecords, type Undo } from './remove';
import { TRACKS } from './tables';

export const listTracks = (sql: Sql) => selectRecords(sql, TRACKS, "ORDER BY data ->> 'name' COLLATE NOCASE");

// SQLite folds the case of ASCII only, and there are few tracks.
const tracksNamed = async (sql: Sql, name: string) =>
  (await listTracks(sql)).filter((track) => nameKey(track.name) === nameKey(name));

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
export async function rememberReading(sql: Sql, trackId: string, weather: Weather): Promise<void> {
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

/** Makes one track of all that share this one's name: it takes their setups, runs and any figure it lacks. */
export async function absorbNamesakes(sql: Sql, id: string): Promise<void> {
  let track = await requireRecord(sql, TRACKS, id);
  for (const other of await tracksNamed(sql, track.name)) {
    if (other.id === id) continue;
    track = {
      ...track,
      lengthM: track.lengthM ?? other.lengthM,
      altitudeM: track.altitudeM ?? other.altitudeM,
      pressureKind: track.pressureKind ?? other.pressureKind,
      lastWeather: track.lastWeather ?? other.lastWeather,
    };
    await updateRecord(sql, TRACKS, id, track);
    await sql.run('UPDATE setups SET trackId = ? WHERE trackId = ?', [id, other.id]);
    await sql.run('UPDATE runs SET trackId = ? WHERE trackId = ?', [id, other.id]);
    await sql.run('DELETE FROM tracks WHERE id = ?', [other.id]);
  }
}

export async function removeTrack(sql: Sql, id: string): Promise<Undo> {
  await requireRecord(sql, TRACKS, id);
  const undo = await removeRecords(sql, TRACKS, [id]);
  return async (later) => {
    await undo(later);
    await absorbNamesakes(later, id);
  };
}
