import { freeName } from '../../core/garage/names';
import {
  type Engine,
  EQUIPMENT,
  type Equipment,
  isAnotherPiece,
  UNNAMED_PIECE,
} from '../../core/records/engine';
import type { Kart } from '../../core/records/kart';
import { remove } from '../../db/edit/remove';
import { requireRecord, selectRecords } from '../../db/records';
import { act } from '../actions/act';
import type { NoticeMessage } from '../actions/notices';
import type { Edit } from '../actions/write';
import { addEngine } from '../karts/newKart';

export type EngineValues = Omit<Engine, 'id' | 'createdAt'>;

/** An engine without a name is known by its kart's, so it keeps that when it leaves. */
async function nameEngineOf(edit: Edit, kart: Kart): Promise<void> {
  const engines = await selectRecords(edit.sql, 'engines', 'ORDER BY id');
  if (engines.some(({ id, name }) => id === kart.engineId && name === ''))
    await edit.change('engines', kart.engineId, { name: freeName(kart.name, engines) });
}

async function install(edit: Edit, kartId: string, engineId: string): Promise<void> {
  const kart = await requireRecord(edit.sql, 'karts', kartId);
  if (kart.engineId === engineId) return;
  const [giver] = await selectRecords(edit.sql, 'karts', 'WHERE engineId = ? ORDER BY id', [engineId]);
  await nameEngineOf(edit, kart);
  if (giver) {
    await nameEngineOf(edit, giver);
    await edit.change('karts', giver.id, { engineId: kart.engineId });
  }
  await edit.change('karts', kartId, { engineId });
}

/** The kart's own engine goes to the kart that the other came from, or else becomes a spare. */
export const swapEngine = (kartId: string, engineId: string, message: NoticeMessage) =>
  act(message, (edit) => install(edit, kartId, engineId));

/** With no kart to go into, it is a spare. */
export const createEngine = (values: EngineValues, kartId: string | null, message: NoticeMessage) =>
  act(message, async (edit) => {
    const engineId = await addEngine(edit, values, values);
    if (kartId !== null) await install(edit, kartId, engineId);
  });

/** A proof that is older than a piece's first record was made with that piece, which matters once it is changed. */
async function noteFormerEquipment(edit: Edit, engine: Engine, values: Partial<Equipment>): Promise<void> {
  const changed = EQUIPMENT.filter((piece) => (values[piece] ?? engine[piece]) !== engine[piece]);
  const proofs = await selectRecords(edit.sql, 'proofs', 'WHERE engineId = ?', [engine.id]);
  for (const { id, equipment } of proofs) {
    const former = changed.map((piece) => [piece, equipment[piece] || engine[piece]]);
    await edit.change('proofs', id, { equipment: { ...equipment, ...Object.fromEntries(former) } });
  }
}

/** `newPieces` are recorded for the first time, and went on after the jetting was proven. */
export const updateEngine = (
  id: string,
  values: Partial<EngineValues>,
  message: NoticeMessage,
  newPieces: readonly (keyof Equipment)[] = [],
) =>
  act(message, async (edit) => {
    const engine = { ...(await requireRecord(edit.sql, 'engines', id)) };
    for (const piece of newPieces) engine[piece] ||= UNNAMED_PIECE;
    await noteFormerEquipment(edit, engine, values);
    const replaced = { ...engine.replaced };
    for (const piece of EQUIPMENT)
      if (isAnotherPiece(engine[piece], values[piece] ?? engine[piece])) replaced[piece] = edit.stamp;
    await edit.change('engines', id, { ...values, replaced });
  });

/** Its runs, fittings and proofs go with it. One that is in a kart is refused. */
export const deleteEngine = (id: string, message: NoticeMessage) =>
  act(message, (edit) => remove(edit, 'engines', [id]));
