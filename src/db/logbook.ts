import type { Entry } from '../core/logbook/entry';
import type { ExportOptions } from '../core/logbook/export';
import type { Sql } from '../core/ports/sql';
import { withFuel } from '../core/records/fuel';
import { typeOf } from '../core/records/pick';
import type { Note } from '../core/records/setup';
import { findRecords, IN_LIST, selectRecords } from './records';

const BATCH = 250;

export async function entryIds(sql: Sql): Promise<Set<string>> {
  const rows = await sql.run<{ id: string }>('SELECT id FROM setups UNION ALL SELECT id FROM runs');
  return new Set(rows.map((row) => row.id));
}

async function notesBySetup(sql: Sql, setupIds: string[]): Promise<Map<string, Note[]>> {
  const clauses = `WHERE setupId ${IN_LIST} ORDER BY createdAt, rowid`;
  const bySetup = new Map<string, Note[]>(setupIds.map((id) => [id, []]));
  for (const note of await selectRecords(sql, 'notes', clauses, [JSON.stringify(setupIds)])) {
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
  const tracks = new Map((await selectRecords(sql, 'tracks')).map((track) => [track.id, track]));
  const karts = new Map((await listKarts(sql)).map((kart) => [kart.id, kart]));
  const fuels = await selectRecords(sql, 'fuels');
  const ownersOf = ({ trackId, kartId }: { trackId: string | null; kartId: string | null }) => ({
    track: tracks.get(trackId ?? '') ?? null,
    kart: karts.get(kartId ?? '') ?? null,
  });
  async function entriesOf(ids: string[]): Promise<Entry[]> {
    if (table === 'runs') {
      return (await findRecords(sql, 'runs', ids)).flatMap((run) => {
        const { track, kart } = ownersOf(run);
        return kart ? { run: withFuel(run, fuels), track, kart } : [];
      });
    }
    const notes = await notesBySetup(sql, ids);
    const setups = await findRecords(sql, 'setups', ids);
    return setups.map((setup) => ({
      setup: withFuel(setup, fuels),
      notes: notes.get(setup.id) ?? [],
      ...ownersOf(setup),
    }));
  }

  const order = table === 'runs' ? 'at, rowid' : 'position';
  const rows = await sql.run<{ id: string }>(`SELECT id FROM ${table} ORDER BY ${order}`);
  for (let start = 0; start < rows.length; start += BATCH) {
    const ids = rows.slice(start, start + BATCH).map((row) => row.id);
    await visit(await entriesOf(ids), start / rows.length);
  }
}

export async function listKarts(sql: Sql) {
  const engines = await selectRecords(sql, 'engines');
  return (await selectRecords(sql, 'karts')).flatMap((kart) =>
    engines.filter(({ id }) => id === kart.engineId).map((engine) => ({ ...kart, ...typeOf(engine) })),
  );
}
