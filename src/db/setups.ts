import type { Sql } from '../core/ports/sql';
import { confirmedOrigin } from '../core/recommend/source';
import type { Fitting } from '../core/records/kart';
import { isSameEngine, tuneOf } from '../core/records/pick';
import type { Setup } from '../core/records/setup';
import type { EngineId, Fuel } from '../core/records/tune';
import { columnsOf, fromRow, type Row, requireRecord, selectRecords, updateRecord } from './records';
import { readSettings } from './settings';
import { CHANGES, KARTS, NOTES, SETUPS } from './tables';

export type SetupFilter = {
  /** Each word must start a word of the name, track, kart, engine or main jet. */
  search?: string;
  kartId?: string | null;
  engineId?: EngineId | null;
  evo?: boolean;
  trackId?: string | null;
  visibleOnly?: boolean;
};

/** `next` is passed back to get the following page, and is null on the last. */
export type SetupPage = { setups: Setup[]; next: string | null };

/** Quoted, so that nothing the user types is read as FTS5's own syntax. */
function searchExpression(search: string): string {
  const words = search.replaceAll('\0', ' ').split(/[\s"]+/);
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
  narrow('engineId = ?', filter.engineId);
  narrow('trackId = ?', filter.trackId);
  // A position is too large for a JavaScript number, so it travels as text.
  narrow(`${order} < CAST(? AS INTEGER)`, after);

  const rows = await sql.run<Row & { cursor: string }>(
    `SELECT CAST(position AS TEXT) AS cursor, ${columnsOf(SETUPS)} FROM ${source}
     WHERE ${conditions.join(' AND ')} ORDER BY ${order} DESC LIMIT ${limit + 1}`,
    params,
  );
  const page = rows.slice(0, limit);
  return {
    setups: page.map(({ cursor: _, ...row }) => fromRow<Setup>(row)),
    next: rows.length > limit ? (page.at(-1)?.cursor ?? null) : null,
  };
}

export async function newestSetup(sql: Sql, filter: SetupFilter = {}): Promise<Setup | null> {
  return (await listSetups(sql, filter, 1)).setups[0] ?? null;
}

/** The engines that have a setup, found by hopping along the index. */
export async function enginesInUse(sql: Sql, engineIds: readonly EngineId[]): Promise<EngineId[]> {
  const rows = await sql.run<{ value: EngineId }>(
    'SELECT value FROM json_each(?) WHERE EXISTS (SELECT 1 FROM setups WHERE engineId = value)',
    [JSON.stringify(engineIds)],
  );
  return rows.map((row) => row.value);
}

export async function findReference(sql: Sql): Promise<Setup | null> {
  return (await selectRecords(sql, SETUPS, 'WHERE isReference = 1'))[0] ?? null;
}

/** A reference or known-good setup becomes its own source: later edits are judged against it as it is now. */
async function confirm(sql: Sql, id: string, fields: Partial<Setup>): Promise<void> {
  const { preferences } = await readSettings(sql);
  const origin = confirmedOrigin(await requireRecord(sql, SETUPS, id), preferences.law);
  await updateRecord(sql, SETUPS, id, { ...fields, origin });
}

/** Null leaves no reference. */
export async function markReference(sql: Sql, id: string | null): Promise<void> {
  const current = await findReference(sql);
  if (current) await updateRecord(sql, SETUPS, current.id, { isReference: false });
  if (id) await confirm(sql, id, { isReference: true, hidden: false });
}

/** A kart with no fitting on record is taken to carry this setup, or what the board last fitted for it. */
async function fittingOf(sql: Sql, setup: Setup): Promise<Fitting> {
  const { referenceFitting: fitting } = await readSettings(sql);
  const holds = fitting?.setupId === setup.id && isSameEngine(fitting.tune, setup);
  return holds ? fitting : { tune: tuneOf(setup), at: setup.updatedAt };
}

/** Naming a setup changes no part in the kart. It is the user's latest word, so a learned target gives way. */
export async function markKnownGood(sql: Sql, kartId: string, setupId: string): Promise<void> {
  const kart = await requireRecord(sql, KARTS, kartId);
  const carried = await requireRecord(sql, SETUPS, kart.knownGoodSetupId ?? setupId);
  const fitted = kart.fitted ?? (await fittingOf(sql, carried));
  await confirm(sql, setupId, { kartId });
  await updateRecord(sql, KARTS, kartId, { knownGoodSetupId: setupId, fitted, target: null });
}

/** An edit to a known-good setup changes no part in its kart either, but a corrected fuel was the kart's too. */
export async function followKnownGood(sql: Sql, before: Setup, after: Fuel): Promise<void> {
  for (const kart of await selectRecords(sql, KARTS, 'WHERE knownGoodSetupId = ?', [before.id])) {
    const { tune, at } = kart.fitted ?? (await fittingOf(sql, before));
    const sameFuel = tune.fuelDensity === before.fuelDensity && tune.oilPercent === before.oilPercent;
    const { fuelDensity, oilPercent } = sameFuel ? after : tune;
    await updateRecord(sql, KARTS, kart.id, { fitted: { tune: { ...tune, fuelDensity, oilPercent }, at } });
  }
}

/** Newest first. */
export const listNotes = (sql: Sql, setupId: string) =>
  selectRecords(sql, NOTES, 'WHERE setupId = ? ORDER BY createdAt DESC, rowid DESC', [setupId]);

/** Newest edit first, and the fields of one edit in the order they were logged. */
export const listChanges = (sql: Sql, setupId: string) =>
  selectRecords(sql, CHANGES, 'WHERE setupId = ? ORDER BY at DESC, rowid', [setupId]);
