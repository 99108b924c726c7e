import { useTranslation } from 'react-i18next';
import type { FuelDraft } from '../../core/tuneDraft';
import { QuantityField } from '../QuantityField';

export function FuelFields({
  fuel,
  onChange,
}: {
  fuel: FuelDraft;
  onChange: (change: Partial<FuelDraft>) => void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <QuantityField
        required
        field="fuelDensity"
        value={fuel.fuelDensity}
        onChange={(fuelDensity) => onChange({ fuelDensity })}
      />
      <QuantityField
        required
        field="oilPercent"
        value={fuel.oilPercent}
        onChange={(oilPercent) => onChange({ oilPercent })}
        hint={t('tune.oilHint')}
      />
    </>
  );
}
