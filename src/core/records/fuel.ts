import * as v from 'valibot';
import { IdSchema, NameSchema } from './ranges';
import { type FuelFigures, FuelFiguresSchema } from './tune';

export const FuelSchema = v.object({
  id: IdSchema,
  /** Empty for one that is known only by its figures. */
  name: NameSchema,
  ...FuelFiguresSchema.entries,
});
export type Fuel = v.InferOutput<typeof FuelSchema>;

export const mixOf = ({ id, fuelDensity, oilPercent, ethanolPercent }: Fuel) => ({
  fuelDensity,
  oilPercent,
  ethanolPercent,
  fuelId: id,
});

/** A fuel cannot be deleted while anything names it. */
export function fuelNamed(fuelId: string, fuels: readonly Fuel[]): Fuel {
  const fuel = fuels.find(({ id }) => id === fuelId);
  if (!fuel) throw new Error(`No fuel ${fuelId}`);
  return fuel;
}

/** A stored fact with its fuel's figures as they stand now. */
export const withFuel = <Item extends { fuelId: string }>(
  item: Item,
  fuels: readonly Fuel[],
): Item & FuelFigures => ({
  ...item,
  ...mixOf(fuelNamed(item.fuelId, fuels)),
});
