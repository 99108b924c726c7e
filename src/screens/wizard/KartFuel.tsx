import { useTranslation } from 'react-i18next';
import type { Kart } from '../../core/records/kart';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import type { DraftForm } from '../../widgets/setup/useSetupDraft';
import { useFormat } from '../../widgets/useFormat';

/** The fuel is chosen before the kart is, so advice could be for another fuel than the board's. */
export function KartFuel({ kart, form: { draft, update } }: { kart: Kart; form: DraftForm }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!kart.fitted) return null;
  const { fuelDensity, oilPercent } = kart.fitted.tune;
  if (fuelDensity === draft.fuelDensity && oilPercent === draft.oilPercent) return null;
  const text = t('wizard.kartFuel', {
    kart: kart.name,
    fuel: format.quantity('fuelDensity', fuelDensity),
    oil: format.quantity('oilPercent', oilPercent),
  });
  return (
    <Banner tone="caution" text={text} testID="kart-fuel">
      <Button
        compact
        label={t('wizard.useKartFuel')}
        onPress={() => update({ fuelDensity, oilPercent })}
        testID="use-kart-fuel"
      />
    </Banner>
  );
}
