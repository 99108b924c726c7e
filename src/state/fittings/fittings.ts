import { isSameJetting, isSameType, jettingOf, typeOf } from '../../core/records/pick';
import type { Reading } from '../../core/records/reading';
import type { FuelMix, Jetting } from '../../core/records/tune';
import { requireRecord } from '../../db/records';
import { act } from '../actions/act';
import type { NoticeMessage } from '../actions/notices';
import type { Edit } from '../actions/write';
import { fillTank } from '../fuels/chooseFuel';
import { type Entrant, kartOf } from '../karts/newKart';
import { useStore } from '../store';

/** Records parts as going in now, in place of whatever is in. Parts that are known to be in already change nothing. */
export async function addFitting(
  edit: Edit,
  engineId: string,
  parts: Jetting,
  weather: Reading | null,
): Promise<void> {
  const engine = await requireRecord(edit.sql, 'engines', engineId);
  const replaced = useStore.getState().fittings.filter((fitting) => fitting.engineId === engineId);
  if (replaced.length > 0 && replaced.every((old) => isSameType(old, engine) && isSameJetting(old, parts)))
    return;
  const replaces = replaced.map(({ id }) => id);
  await edit.add('fittings', [
    { id: edit.newId(), engineId, ...typeOf(engine), ...jettingOf(parts), weather, replaces, at: edit.at },
  ]);
}

/** `fuel` is what is in the tank, where the user has said that too. */
export type Fit = Entrant & { parts: Jetting; weather: Reading | null; fuel?: FuelMix };

async function noteFit(edit: Edit, fit: Fit): Promise<void> {
  const { facts, parts, weather, fuel } = fit;
  if (facts.engine && !facts.kart) return addFitting(edit, facts.engine.id, parts, weather);
  const kart = await kartOf(edit, fit);
  await addFitting(edit, kart.engineId, parts, weather);
  if (fuel) await fillTank(edit, kart.id, fuel);
}

export const recordFitted = (fits: readonly Fit[], message: NoticeMessage) =>
  act(message, async (edit) => {
    for (const fit of fits) await noteFit(edit, fit);
  });
