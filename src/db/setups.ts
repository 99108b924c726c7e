import type { Sql } from '../core/ports/sql';
import type { StoredSetup } from '../core/records/setup';
import type { PresetId } from '../core/records/tune';
import { parseStored } from './damage';
import { selectRecords } from './records';

export type SetupFilter = {
  /** Each word must start a word of the name, track, kart, engine, main jet, needle or atomizer. */
  search?: string;
  kartId?: string | null;
  presetId?: PresetId | null;
  evo?: boolean;
  trackId?: string | null;
  visibleOnly?: boolean;
};

/** `next` is passed back to get the following page, and is null on the last. */
export type SetupPage = { setups: StoredSetup[]; next: string | null };

/** "non-Evo" in each language, whole or half typed. It is indexed as one word, so that "Evo" does not find it. */
const NON_EVO = /\b(?:non?|n[aã]o|ohne)[\s-]+e(?:vo?)?\b/gi;

/** Quoted, so that nothing the user types is read as FTS5's own syntax. */
function searchExpression(search: string): string {
  const words = search
    .replaceAll('\0', ' ')
    .replace(NON_EVO, 'nonevo')
    .split(/[\s"]+/);
  return words.flatMap((word) => (word ? `"${word}"*` : [])).join(' ');
}

/** Newest first. Each page is read from an index, so its cost does not grow with the table. */
export async function listSetups(
  sql: Sql,
  filter: SetupFilter,
  limit: number,
  after: string | null = null,
): Promise<SetupPage> {
  const search = searchExpression(filter.search ?? '');
  const source = search ? 'setupSearch CROSS JOIN setups ON position = setupSearch.rowid' : 'setups';
  const order = search ? 'setupSearch.rowid' : 'position';

  const conditions = [filter.visibleOnly ? 'hidden = 0' : 'TRUE'];
  if (filter.evo !== undefined) conditions.push(`data ->> 'evo' = ${Number(filter.evo)}`);
  const params: string[] = [];
  const narrow = (condition: string, value: string | null | undefined) => {
    if (!value) return;
    conditions.push(condition);
    params.push(value);
  };
  narrow('setupSearch MATCH ?', search);
  narrow('kartId = ?', filter.kartId);
  narrow('presetId = ?', filter.presetId);
  narrow('trackId = ?', filter.trackId);
  // A position is too large for a JavaScript number, so it travels as text.
  narrow(`${order} < CAST(? AS INTEGER)`, after);

  const rows = await sql.run<{ data: string; cursor: string }>(
    `SELECT CAST(position AS TEXT) AS cursor, data FROM ${source}
     WHERE ${conditions.join(' AND ')} ORDER BY ${order} DESC LIMIT ${limit + 1}`,
    params,
  );
  const page = rows.slice(0, limit);
  return {
    setups: page.map(({ data }) => parseStored(data)),
    next: rows.length > limit ? (page.at(-1)?.cursor ?? null) : null,
  };
}

export async function newestSetup(sql: Sql, filter: SetupFilter = {}): Promise<StoredSetup | null> {
  return (await listSetups(sql, filter, 1)).setups[0] ?? null;
}

/** The engines that have a setup, found by hopping along the index. */
export async function enginesInUse(sql: Sql, presetIds: readonly PresetId[]): Promise<PresetId[]> {
  const rows = await sql.run<{ value: PresetId }>(
    'SELECT value FROM json_each(?) WHERE EXISTS (SELECT 1 FROM setups WHERE presetId = value)',
    [JSON.stringify(presetIds)],
  );
  return rows.map((row) => row.value);
}

/** Newest first. */
export const listNotes = (sql: Sql, setupId: string) =>
  selectRecords(sql, 'notes', 'WHERE setupId = ? ORDER BY createdAt DESC, rowid DESC', [setupId]);

/** Newest edit first, and the fields of one edit in the order they were logged. */
export const listChanges = (sql: Sql, setupId: string) =>
  selectRecords(sql, 'changes', 'WHERE setupId = ? ORDER BY at DESC, rowid', [setupId]);
