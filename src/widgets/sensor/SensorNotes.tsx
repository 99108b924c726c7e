import { useTranslation } from '../../i18n/useTranslation';
import { confirmSensorRise, handBackToSensor, retrySensor } from '../../state/sensor/sensor';
import { useSensorStatus } from '../../state/sensor/status';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Flag } from '../../ui/Flag';
import { Columns } from '../../ui/Layout';
import { useFormat } from '../useFormat';
import { PressureFall } from './PressureFall';
import { Trouble } from './Trouble';

/** Whatever keeps the chosen sensor's air from being used as it is. With `hasOtherAir`, its silence is no trouble. */
export function SensorNotes({ hasOtherAir }: { hasOtherAir?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { trouble, air, heldC, override } = useSensorStatus();
  if (trouble) return !hasOtherAir && <Trouble trouble={trouble} onRetry={retrySensor} />;
  if (!air) return null;
  if (air.temperatureC === null)
    return <Flag tone="caution" text={t('sensor.noTemperature')} testID="sensor-no-temperature" />;
  const temperature = format.quantity('temperatureC', air.temperatureC);
  return (
    <>
      {override && (
        <Columns>
          <Flag
            tone="caution"
            text={t(`sensor.override.${override}`, { temperature })}
            testID="sensor-override"
          />
          <Button compact label={t('sensor.handBack')} onPress={handBackToSensor} testID="use-sensor" />
        </Columns>
      )}
      {heldC !== null && override !== 'reading' && (
        <Banner
          tone="caution"
          title={t('sensor.rise.title')}
          text={t('sensor.rise.text', { from: temperature, to: format.quantity('temperatureC', heldC) })}
          testID="sensor-rise"
        >
          <Button
            compact
            label={t('sensor.rise.confirm', { to: format.quantity('temperatureC', heldC) })}
            onPress={confirmSensorRise}
            testID="confirm-rise"
          />
        </Banner>
      )}
      {override !== 'reading' && <PressureFall />}
    </>
  );
}
