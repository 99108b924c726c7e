import { isSameFuel } from '../../core/records/pick';
import { useTranslation } from '../../i18n/useTranslation';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { fuelText } from '../tune/names';
import { useFormat } from '../useFormat';
import type { DraftForm } from './useSetupDraft';

/** The fuel is chosen before the kart is, so advice could be for another fuel than Today's. */
export function KartFuel({ form: { draft, facts, update } }: { form: DraftForm }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kart, fuel } = facts;
  if (!kart || !fuel || isSameFuel(fuel, draft)) return null;
  return (
    <Banner
      tone="caution"
      text={t('wizard.kartFuel', { kart: kart.name, fuel: fuelText(fuel, format, t) })}
      testID="kart-fuel"
    >
      <Button compact label={t('wizard.useKartFuel')} onPress={() => update(fuel)} testID="use-kart-fuel" />
    </Banner>
  );
}
