import { useState } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { AddKart } from './AddKart';
import { fleetOf } from './names';

/** "Add a kart" or, to a rider, "Add a bike". */
export function AddKartButton({ kind }: { kind?: 'primary' }) {
  const { t } = useTranslation();
  const fleet = useStore(({ paddock }) => fleetOf(paddock.karts));
  const [adding, setAdding] = useState(false);
  return (
    <>
      <Button
        kind={kind}
        icon="add"
        label={t(`garage.${fleet}.add`)}
        onPress={() => setAdding(true)}
        testID="add-kart"
      />
      {adding && <AddKart onClose={() => setAdding(false)} />}
    </>
  );
}
