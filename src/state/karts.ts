import type { Sql } from '../core/ports/sql';
import type { Kart } from '../core/records/kart';
import type { EngineType, Tune } from '../core/records/tune';
import { typeOf } from '../core/setupDraft';
import { markKnownGood } from '../db/knownGood';
import { findRecords, insertRecords, requireRecord, rewriteRecords, updateRecord } from '../db/records';
import { removeRecords } from '../db/remove';
import { readSettings, writeSettings } from '../db/settings';
import { KARTS } from '../db/tables';
import type { NoticeMessage } from './notices';
import { services, timestamp } from './services';
import { write, writeUndoable } from './write';

export const createKart = (name: string, engine: EngineType, knownGoodSetupId: string | null) =>
  write(async (sql) => {
    const id = services().newId();
    const blank = { knownGoodSetupId: null, fitted: null, target: null, createdAt: timestamp() };
    await insertRecords(sql, KARTS, [{ id, name: name.trim(), ...typeOf(engine), ...blank }]);
    if (knownGoodSetupId) await markKnownGood(sql, id, knownGoodSetupId);
  });

export const renameKart = (id: string, name: string) =>
  write((sql) => updateRecord(sql, KARTS, id, { name: name.trim() }));

export const setKnownGood = (id: string, setupId: string, message: NoticeMessage) =>
  writeUndoable(message, (sql) => markKnownGood(sql, id, setupId));

/** Its runs go with it; its setups stay. */
export const deleteKart = (id: string, message: NoticeMessage) =>
  writeUndoable(message, (sql) => removeRecords(sql, KARTS, [id]));

export const setTarget = (id: string, target: Kart['target'], message: NoticeMessage) =>
  writeUndoable(message, async (sql) => {
    const before = await requireRecord(sql, KARTS, id);
    await updateRecord(sql, KARTS, id, { target });
    return (later) => updateRecord(later, KARTS, id, { target: before.target });
  });

/** The parts of a kart or, on a board with no karts, of the reference. */
export type Fit = { tune: Tune } & ({ kartId: string } | { setupId: string });

type Fittings = Map<string, Kart['fitted']>;

/** Returns the fittings that these have replaced. */
async function fitKarts(sql: Sql, fittings: Fittings): Promise<Fittings> {
  const karts = await findRecords(sql, KARTS, [...fittings.keys()]);
  await rewriteRecords(
    sql,
    KARTS,
    karts.map((kart) => ({ ...kart, fitted: fittings.get(kart.id) ?? null })),
  );
  return new Map(karts.map(({ id, fitted }) => [id, fitted]));
}

export const recordFitted = (fits: readonly Fit[], message: NoticeMessage) =>
  writeUndoable(message, async (sql) => {
    const at = timestamp();
    const [first] = fits;
    if (first && 'setupId' in first) {
      const { referenceFitting } = await readSettings(sql);
      await writeSettings(sql, { referenceFitting: { ...first, at } });
      return (later) => writeSettings(later, { referenceFitting });
    }
    const fittings = fits.flatMap((fit) =>
      'kartId' in fit ? [[fit.kartId, { tune: fit.tune, at }] as const] : [],
    );
    const before = await fitKarts(sql, new Map(fittings));
    return (later) => fitKarts(later, before);
  });
