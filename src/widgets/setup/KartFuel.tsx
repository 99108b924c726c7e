import { useTranslation } from 'react-i18next';
import { fuelOf, isSameFuel } from '../../core/records/pick';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { fuelWords } from '../tune/names';
import { useFormat } from '../useFormat';
import type { DraftForm } from './useSetupDraft';

type Props = { form: DraftForm /** Saving gives the kart this form's fuel. */; handsOver?: boolean };

/** The fuel is chosen before the kart is, so advice could be for another fuel than the board's. */
export function KartFuel({ form: { draft, update }, handsOver }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const kart = useStore((state) => state.karts.find(({ id }) => id === draft.kartId));
  if (!kart?.fitted || isSameFuel(kart.fitted.tune, draft)) return null;
  const fuel = fuelOf(kart.fitted.tune);
  const text = t('wizard.kartFuel', { kart: kart.name, ...fuelWords(fuel, format) });
  return (
    <Banner tone="caution" text={text} testID="kart-fuel">
      {handsOver && <Text variant="small">{t('wizard.kartTakesFuel')}</Text>}
      <Button compact label={t('wizard.useKartFuel')} onPress={() => update(fuel)} testID="use-kart-fuel" />
    </Banner>
  );
}
