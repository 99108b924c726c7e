import { sharingFuel } from '../../core/garage/sharingFuel';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { useStore } from '../../state/store';

/** Who would move if the team went onto this fuel or, with none, a new one, and the words for that. */
export function useTeamFuel(fuelId?: string) {
  const { t } = useTranslation();
  const all = useStore(({ paddock }) => paddock.karts);
  const sharing = sharingFuel(all, useModel());
  const moving = sharing.filter((kart) => kart.fuelId !== fuelId);
  const names = moving.map(({ name }) => name).join(', ');
  const forAll = all.length > 1 ? 'garage.fuel.forAll' : 'garage.fuel.fromNow';
  return {
    moving,
    label: t(sharing.length < all.length ? 'garage.fuel.forKarts' : forAll),
    detail: all.length > 1 ? names : undefined,
    done: t('garage.fuel.changedFor', { names }),
  };
}
