import { useStore } from '../../state/store';

/** Empty for a fuel that is known only by its figures. */
export const useFuelName = (fuelId: string | null | undefined) =>
  useStore(({ fuels }) => fuels.find(({ id }) => id === fuelId)?.name ?? '');
