import type { NewRecords } from '../core/logbook/collect';
import type { Entry } from '../core/logbook/entry';
import type { ExportOptions } from '../core/logbook/export';
import type { Sql } from '../core/ports/sql';
import type { Note } from '../core/records/setup';
import { listKarts } from './karts';
import { findRecords, IN_LIST, selectRecords } from './records';
import { insertMissing, type Undo } from './remove';
import { KARTS, NOTES, RUNS, SETUPS, TRACKS } from './tables';
import { listTracks } from './tracks';

const BATCH = 250;

export async function entryIds(sql: Sql): Promise<Set<string>> {
  const rows = await sql.run<{ id: string }>('SELECT id FROM setups UNION ALL SELECT id FROM runs');
  return new Set(rows.map((row) => row.id));
}

async function notesBySetup(sql: Sql, setupIds: string[]): Promise<Map<string, Note[]>> {
  const clauses = `WHERE setupId ${IN_LIST} ORDER BY createdAt, rowid`;
  const bySetup = new Map<string, Note[]>(setupIds.map((id) => [id, []]));
  for (const note of await selectRecords(sql, NOTES, clauses, [JSON.stringify(setupIds)])) {
    bySetup.get(note.setupId)?.push(note);
  }
  return bySetup;
}

/** Hands over every setup or run, oldest first, a batch at a time. */
export async function eachEntryBatch(
  sql: Sql,
  table: ExportOptions['table'],
  visit: (entries: Entry[], fraction: number) => Promise<void>,
): Promise<void> {
  const tracks = new Map((await listTracks(sql)).map((track) => [track.id, track]));
  const karts = new Map((await listKarts(sql)).map((kart) => [kart.id, kart]));
  const ownersOf = ({ trackId, kartId }: { trackId: string | null; kartId: string | null }) => ({
    track: tracks.get(trackId ?? '') ?? null,
    kart: karts.get(kartId ?? '') ?? null,
  });
  async function entriesOf(ids: string[]): Promise<Entry[]> {
    if (table === 'runs') {
      return (await findRecords(sql, RUNS, ids)).flatMap((run) => {
        const { track, kart } = ownersOf(run);
        return kart ? { run, track, kart } : [];
      });
    }
    const notes = await notesBySetup(sql, ids);
    const setups = await findRecords(sql, SETUPS, ids);
    return setups.map((setup) => ({ setup, notes: notes.get(setup.id) ?? [], ...ownersOf(setup) }));
  }

  const order = table === 'runs' ? 'at, rowid' : 'position';
  const rows = await sql.run<{ id: string }>(`SELECT id FROM ${table} ORDER BY ${order}`);
  for (let start = 0; start < rows.length; start += BATCH) {
    const ids = rows.slice(start, start + BATCH).map((row) => row.id);
    await visit(await entriesOf(ids), start / rows.length);
  }
}

/** `afterBatch` may throw to call the import off. The undo keeps a new kart or track that has been used since. */
export async function insertImport(
  sql: Sql,
  records: NewRecords,
  afterBatch: (fraction: number) => Promise<void>,
): Promise<Undo> {
  const total = Object.values(records).reduce((sum, items) => sum + items.length, 0);
  let done = 0;
  const parts = [
    [TRACKS, records.tracks],
    [KARTS, records.karts],
    [SETUPS, records.setups],
    [NOTES, records.notes],
    [RUNS, records.runs],
  ] as const;
  for (const [table, items] of parts) {
    for (let start = 0; start < items.length; start += BATCH) {
      const batch = items.slice(start, start + BATCH);
      await insertMissing(sql, table, batch);
      done += batch.length;
      await afterBatch(done / total);
    }
  }

  const unused = (table: string, field: string) =>
    ['setups', 'runs']
      .map((user) => `AND NOT EXISTS (SELECT 1 FROM ${user} WHERE ${field} = ${table}.id)`)
      .join(' ');
  const deletions = (
    [
      ['runs', ''],
      ['setups', ''],
      ['karts', unused('karts', 'kartId')],
      ['tracks', unused('tracks', 'trackId')],
    ] as const
  ).map(([table, condition]) => ({
    statement: `DELETE FROM ${table} WHERE id ${IN_LIST} ${condition}`,
    ids: JSON.stringify(records[table].map((item) => item.id)),
  }));
  return async (later) => {
    for (const { statement, ids } of deletions) await later.run(statement, [ids]);
  };
}
