import type { Sql } from '../../core/ports/sql';
import type { Kart } from '../../core/records/kart';
import type { Setup } from '../../core/records/setup';
import { nameKey, type Track } from '../../core/records/track';
import { listKarts } from '../karts';
import { findRecords, updateRecord } from '../records';
import { existingIds, insertMissing } from '../remove';
import { KARTS, SETUPS, type Stored, TABLES, type Table } from '../tables';
import { listTracks } from '../tracks';
import type { Backup } from './format';
import { relinkKnownGood, takeEdits, trustKnownGoodOfNewKarts, withOurFuel } from './mergeKnownGood';

/** Two phones give the same track different ids, so a track that is here by name takes over its links. */
async function withLocalTracks(sql: Sql, backup: Backup): Promise<Backup> {
  const local = await listTracks(sql);
  const localIds = new Set(local.map(({ id }) => id));
  const idByName = new Map(local.map(({ id, name }) => [nameKey(name), id]));
  const replacements = new Map<string | null, string>();
  const tracks: Track[] = [];

  for (const track of backup.tracks) {
    const namesake = localIds.has(track.id) ? undefined : idByName.get(nameKey(track.name));
    if (namesake) replacements.set(track.id, namesake);
    else tracks.push(track);
  }
  const relink = <Item extends { trackId: string | null }>(item: Item): Item => ({
    ...item,
    trackId: replacements.get(item.trackId) ?? item.trackId,
  });
  return { ...backup, tracks, setups: backup.setups.map(relink), runs: backup.runs.map(relink) };
}

/** The backup's records that are here too, and whose time there is the later one. */
async function laterInBackup<Item extends Stored>(
  sql: Sql,
  table: Table<Item>,
  theirs: readonly Item[],
  timeOf: (item: Item) => string | undefined,
): Promise<Item[]> {
  const millis = (item: Item) => Date.parse(timeOf(item) ?? '') || 0;
  const ids = theirs.map(({ id }) => id);
  const ours = new Map((await findRecords(sql, table, ids)).map((item) => [item.id, millis(item)]));
  return theirs.filter((item) => millis(item) > (ours.get(item.id) ?? Number.POSITIVE_INFINITY));
}

const editedSetups = (sql: Sql, setups: Setup[]) => laterInBackup(sql, SETUPS, setups, (it) => it.updatedAt);
const refittedKarts = (sql: Sql, karts: Kart[]) => laterInBackup(sql, KARTS, karts, (it) => it.fitted?.at);

/** Adds what is missing, and takes a setup's later edit and a kart's later fitting. Settings stay as they are. */
export async function mergeBackup(sql: Sql, original: Backup): Promise<void> {
  const backup = await withOurFuel(sql, await withLocalTracks(sql, original));
  const ourKarts = await listKarts(sql);
  await relinkKnownGood(sql, backup, ourKarts);
  for (const table of TABLES) await insertMissing(sql, table, backup[table.name]);
  await trustKnownGoodOfNewKarts(sql, backup, ourKarts);
  await takeEdits(sql, await editedSetups(sql, backup.setups));
  for (const { id, fitted } of await refittedKarts(sql, backup.karts)) {
    await updateRecord(sql, KARTS, id, { fitted });
  }
}

/** For each list, how many records the backup has, this device has, and a merge would add. */
export async function compareBackup(sql: Sql, original: Backup) {
  const backup = await withLocalTracks(sql, original);
  const lists = [];
  for (const { name } of TABLES) {
    const ids = backup[name].map(({ id }) => id);
    const [total] = await sql.run<{ count: number }>(`SELECT count(*) AS count FROM ${name}`);
    const added = ids.length - (await existingIds(sql, name, ids)).size;
    lists.push({ name, inBackup: original[name].length, here: total?.count ?? 0, added });
  }
  const updated =
    (await editedSetups(sql, backup.setups)).length + (await refittedKarts(sql, backup.karts)).length;
  return { lists, updated };
}

export type BackupComparison = Awaited<ReturnType<typeof compareBackup>>;
