import type { SensorTrouble } from '../../core/ports/sensor';
import { useTranslation } from '../../i18n/useTranslation';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Layout';
import { useSensors } from './useSensors';

type Props = { trouble: SensorTrouble; onRetry?: () => void };

/** Why no sensor is heard, and what to do about it. */
export function Trouble({ trouble, onRetry }: Props) {
  const { t } = useTranslation();
  const sensors = useSensors();
  if (!sensors) return null;
  const onPhone = sensors.chooser === 'list';
  const retry = onRetry && (
    <Button
      compact
      icon="sensor"
      label={t(trouble === 'denied' ? 'sensor.askAgain' : 'sensor.connect')}
      onPress={onRetry}
      testID="retry-sensor"
    />
  );
  if (trouble === 'needsTap') return retry;
  return (
    <Banner
      tone="caution"
      title={t(`sensor.cause.${trouble}`)}
      text={t(`sensor.remedy.${onPhone ? 'phone' : 'browser'}.${trouble}`)}
      testID={`sensor-${trouble}`}
    >
      {trouble === 'outOfRange' && !onPhone && retry}
      {trouble === 'denied' && retry && (
        <Columns>
          {retry}
          {onPhone && (
            <Button
              compact
              label={t('sensor.openSettings')}
              onPress={sensors.openSettings}
              testID="open-settings"
            />
          )}
        </Columns>
      )}
    </Banner>
  );
}
