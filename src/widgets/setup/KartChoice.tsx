import { useTranslation } from '../../i18n/useTranslation';
import { Choice } from '../../ui/Choice';
import { vehicleOf } from '../karts/names';
import type { DraftForm } from './useSetupDraft';

const NO_KART = 'none';

/** Asks only where several karts have this engine. With `withFuel`, the form takes the chosen kart's fuel too. */
export function KartChoice({ form, withFuel }: { form: DraftForm; withFuel?: boolean }) {
  const { t } = useTranslation();
  const { draft, facts, karts, needsKart, update } = form;
  if (karts.length < 2) return null;

  function choose(id: string) {
    const chosen = karts.find(({ kart }) => kart?.id === id);
    update(
      chosen
        ? { kartId: id, forNoKart: false, ...(withFuel && chosen.fuel) }
        : { kartId: null, forNoKart: true, asKnownGood: false },
    );
  }

  return (
    <Choice
      compact
      label={t(`tune.vehicle.${vehicleOf(draft)}`)}
      testID="kartId"
      options={[
        ...karts.flatMap(({ kart }) => (kart ? { value: kart.id, label: kart.name } : [])),
        { value: NO_KART, label: t('common.none') },
      ]}
      value={needsKart ? null : (facts.kart?.id ?? NO_KART)}
      onChange={choose}
      hint={needsKart ? t('wizard.whyKart') : undefined}
    />
  );
}
