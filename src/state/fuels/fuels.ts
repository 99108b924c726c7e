import { sharingFuel } from '../../core/garage/sharingFuel';
import type { Fuel } from '../../core/records/fuel';
import type { FuelMix } from '../../core/records/tune';
import { remove } from '../../db/edit/remove';
import { countFuelUses } from '../../db/fuelUses';
import { act } from '../actions/act';
import type { NoticeMessage } from '../actions/notices';
import { type Edit, preview } from '../actions/write';
import { useDatabaseQuery } from '../database/queryClient';
import { useStore } from '../store';
import { fillTank } from './chooseFuel';

export type FuelValues = Omit<Fuel, 'id'>;

export const useFuelUses = (id: string) =>
  useDatabaseQuery(['fuelUses', id], (sql) => countFuelUses(sql, id)).data;

/** From now on. What ran on the fuel before stays as it was. */
export const changeFuel = (kartId: string, fuel: FuelMix, message: NoticeMessage) =>
  act(message, (edit) => fillTank(edit, kartId, fuel));

function fillAllTanks(edit: Edit, fuelId: string) {
  const { paddock, model } = useStore.getState();
  return edit.changeAll(
    'karts',
    sharingFuel(paddock.karts, model).map(({ id }) => ({ id, fuelId })),
  );
}

export const putTeamOnFuel = (fuelId: string, message: NoticeMessage) =>
  act(message, (edit) => fillAllTanks(edit, fuelId));

export const createFuel = (values: FuelValues, forTeam: boolean, message: NoticeMessage) =>
  act(message, async (edit) => {
    const id = edit.newId();
    await edit.add('fuels', [{ ...values, id }]);
    if (forTeam) await fillAllTanks(edit, id);
  });

export const previewCorrection = (id: string, values: FuelValues) =>
  preview((edit) => edit.change('fuels', id, values));

/** Every run, proof and setup on this fuel has the new figures from then on. */
export const correctFuel = (id: string, values: FuelValues, message: NoticeMessage) =>
  act(message, (edit) => edit.change('fuels', id, values));

/** Refused while anything is on it. */
export const deleteFuel = (id: string, message: NoticeMessage) =>
  act(message, (edit) => remove(edit, 'fuels', [id]));
