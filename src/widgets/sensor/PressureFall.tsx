import { useTranslation } from '../../i18n/useTranslation';
import { shownHere, useShown } from '../../state/here/shown';
import { believePressure } from '../../state/sensor/sensor';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useFormat } from '../useFormat';

/** Asks about a sudden fall in pressure where there is no place to ask about. */
export function PressureFall() {
  const { t } = useTranslation();
  const format = useFormat();
  useShown();
  const { barometer, fallenHpa } = shownHere().here;
  if (!barometer || !fallenHpa) return null;
  const from = format.quantity('pressureHpa', barometer.pressureHpa);
  const to = format.quantity('pressureHpa', fallenHpa);
  return (
    <Banner
      tone="caution"
      title={t('sensor.fall.title')}
      text={t('sensor.fall.text', { from, to })}
      testID="sensor-fall"
    >
      <Button
        compact
        label={t('sensor.fall.confirm', { to })}
        onPress={believePressure}
        testID="confirm-fall"
      />
    </Banner>
  );
}
