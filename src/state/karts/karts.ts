import { standingOf } from '../../core/answer/standing';
import { bareFacts } from '../../core/facts/paddock';
import type { Engine } from '../../core/records/engine';
import { withFuel } from '../../core/records/fuel';
import type { Kart } from '../../core/records/kart';
import { jettingOf, typeOf } from '../../core/records/pick';
import type { Reading } from '../../core/records/reading';
import { localTime, NO_RUN_DETAILS, type Verdict } from '../../core/records/run';
import type { Track } from '../../core/records/track';
import type { EngineType, FuelMix, Jetting } from '../../core/records/tune';
import { remove } from '../../db/edit/remove';
import { requireRecord } from '../../db/records';
import { act } from '../actions/act';
import type { NoticeMessage } from '../actions/notices';
import type { Edit } from '../actions/write';
import { addFitting } from '../fittings/fittings';
import { addProof, keepAltitude, proveSetup } from '../proofs/proofs';
import { useStore } from '../store';
import { addKart, addKartAround } from './newKart';

/** What is in a kart when it is added, how that ran, and in what air. */
export type Found = {
  parts: Jetting;
  verdict: Verdict | null;
  weather: Reading | null;
  track?: Track | null;
};

/** Parts that ran well are a proof. Any other verdict is a run, so that a lean one leaves its mark. */
async function recordFound(
  edit: Edit,
  kart: Kart,
  type: EngineType,
  { parts, verdict, weather, track }: Found,
) {
  const { id: kartId, engineId, fuelId } = kart;
  const tune = { ...typeOf(type), ...jettingOf(parts), fuelId };
  await keepAltitude(edit, track, weather);
  await addFitting(edit, engineId, parts, weather);
  if (verdict === 'right' && weather) {
    await addProof(edit, { ...tune, weather }, { kind: 'knownGood', engineId, setupId: null });
  } else if (verdict) {
    const own = { id: edit.newId(), entered: edit.stamp, kartId, engineId, trackId: null };
    await edit.add('runs', [{ ...NO_RUN_DETAILS, ...localTime(edit.at), ...tune, ...own, weather, verdict }]);
  }
}

/** Unless told otherwise, a kart that is added with a known-good setup carries that setup's parts and fuel. */
export const createKart = (
  name: string,
  type: EngineType,
  setupId: string | null,
  told: { fuel?: FuelMix; found?: Found | null } = {},
) =>
  act(
    { code: 'kartAdded', name },
    async (edit) => {
      const { paddock, model, fuels } = useStore.getState();
      const setup =
        setupId === null ? null : withFuel(await requireRecord(edit.sql, 'setups', setupId), fuels);
      const {
        fuel = setup ?? standingOf(bareFacts(type, paddock.reference), model).basis.tune,
        found = setup && { parts: setup, verdict: null, weather: setup.weather },
      } = told;
      const kart = await addKart(edit, name, type, fuel);
      if (setup) await proveSetup(edit, kart.id, setup.id);
      if (found) await recordFound(edit, kart, type, found);
    },
    { quiet: true },
  );

export const createKartAround = (name: string, spareId: string, fuel: FuelMix) =>
  act({ code: 'kartAdded', name }, (edit) => addKartAround(edit, name, spareId, fuel), { quiet: true });

export const renameKart = (id: string, name: string) =>
  act({ code: 'kartRenamed', name }, (edit) => edit.change('karts', id, { name: name.trim() }), {
    quiet: true,
  });

/** An engine with a name of its own is more than a part of its kart, and so is one that another kart has too. */
export const outlivesKart = (engine: Engine, karts: readonly Kart[]) =>
  engine.name !== '' || karts.filter(({ engineId }) => engineId === engine.id).length > 1;

/** An engine that goes with it takes its runs, fittings and proofs along. Its setups stay. */
export const deleteKart = (id: string, message: NoticeMessage) =>
  act(message, async (edit) => {
    const { engineId } = await requireRecord(edit.sql, 'karts', id);
    const engine = await requireRecord(edit.sql, 'engines', engineId);
    await remove(edit, 'karts', [id]);
    if (!outlivesKart(engine, useStore.getState().karts)) await remove(edit, 'engines', [engineId]);
  });
