import { isSameFuel } from '../../core/records/pick';
import type { FuelMix } from '../../core/records/tune';
import { useStore } from '../../state/store';

/** Empty for a fuel that is known only by its figures, as a form's is once they have been changed. */
export const useFuelName = (mix: FuelMix | null | undefined) =>
  useStore(({ fuels }) => fuels.find((fuel) => fuel.id === mix?.fuelId && isSameFuel(fuel, mix))?.name ?? '');
