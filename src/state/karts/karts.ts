import { standingOf } from '../../core/answer/standing';
import { bareFacts } from '../../core/facts/paddock';
import { withFuel } from '../../core/records/fuel';
import type { EngineType } from '../../core/records/tune';
import { remove } from '../../db/edit/remove';
import { requireRecord, selectRecords } from '../../db/records';
import { act } from '../actions/act';
import type { NoticeMessage } from '../actions/notices';
import { addFitting } from '../fittings/fittings';
import { proveSetup } from '../proofs/proofs';
import { useStore } from '../store';
import { addKart } from './newKart';

/** A kart that is added with a known-good setup carries that setup's parts and fuel. */
export const createKart = (name: string, type: EngineType, setupId: string | null) =>
  act(
    { code: 'kartAdded', name },
    async (edit) => {
      const { paddock, model, fuels } = useStore.getState();
      const setup =
        setupId === null ? null : withFuel(await requireRecord(edit.sql, 'setups', setupId), fuels);
      const kart = await addKart(
        edit,
        name,
        type,
        setup ?? standingOf(bareFacts(type, paddock.reference), model).basis.tune,
      );
      if (!setup) return;
      await proveSetup(edit, kart.id, setup.id);
      await addFitting(edit, kart.engineId, setup, setup.weather);
    },
    { quiet: true },
  );

export const renameKart = (id: string, name: string) =>
  act({ code: 'kartRenamed', name }, (edit) => edit.change('karts', id, { name: name.trim() }), {
    quiet: true,
  });

/** Its engine goes with it, and so that engine's runs, fittings and proofs. Its setups stay. */
export const deleteKart = (id: string, message: NoticeMessage) =>
  act(message, async (edit) => {
    const { engineId } = await requireRecord(edit.sql, 'karts', id);
    await remove(edit, 'karts', [id]);
    const inOthers = await selectRecords(edit.sql, 'karts', 'WHERE engineId = ?', [engineId]);
    if (inOthers.length === 0) await remove(edit, 'engines', [engineId]);
  });
