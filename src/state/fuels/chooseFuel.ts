import { isSameFuel, jettingOf, typeOf } from '../../core/records/pick';
import type { FuelMix, StoredTune, Tune } from '../../core/records/tune';
import { selectRecords } from '../../db/records';
import type { Edit } from '../actions/write';

/** The fuel with these figures: the one that they came from if it still has them, else any, else a new one. */
export async function chooseFuel(edit: Edit, { fuelId, ...mix }: FuelMix): Promise<string> {
  const matching = (await selectRecords(edit.sql, 'fuels', 'ORDER BY id')).filter((fuel) =>
    isSameFuel(fuel, mix),
  );
  const known = matching.find(({ id }) => id === fuelId) ?? matching[0];
  if (known) return known.id;
  const id = edit.newId();
  await edit.add('fuels', [{ ...mix, id, name: '' }]);
  return id;
}

export const fillTank = async (edit: Edit, kartId: string, fuel: FuelMix) =>
  edit.change('karts', kartId, { fuelId: await chooseFuel(edit, fuel) });

export async function storedTuneOf(edit: Edit, tune: Tune): Promise<StoredTune> {
  return { ...typeOf(tune), fuelId: await chooseFuel(edit, tune), ...jettingOf(tune), weather: tune.weather };
}
