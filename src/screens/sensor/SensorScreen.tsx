import { useTranslation } from '../../i18n/useTranslation';
import { forgetSensor } from '../../state/sensor/sensor';
import { useSensorStatus } from '../../state/sensor/status';
import { services } from '../../state/services';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { SensorNotes } from '../../widgets/sensor/SensorNotes';
import { figuresText, stateText } from '../../widgets/sensor/sensorText';
import { useSensors } from '../../widgets/sensor/useSensors';
import { useFormat } from '../../widgets/useFormat';
import { Finder } from './Finder';
import { SensorPage } from './SensorPage';

function Chosen({ name }: { name: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const status = useSensorStatus();
  const figures = figuresText(status.air, format);
  return (
    <SensorPage
      footer={
        <Button
          kind="primary"
          label={t('common.done')}
          onPress={services().navigator.back}
          testID="sensor-done"
        />
      }
    >
      <Panel label={t('sensor.yours')} testID="chosen-sensor">
        <Stack gap="none">
          <Text variant="heading">{name}</Text>
          {figures !== '' && <Text variant="strong">{figures}</Text>}
          <Text tone="quiet" testID="sensor-state">
            {stateText(status, t, format)}
          </Text>
        </Stack>
        <Button compact label={t('sensor.forget')} onPress={forgetSensor} testID="forget-sensor" />
      </Panel>
      <SensorNotes />
    </SensorPage>
  );
}

export function SensorScreen() {
  const sensor = useStore((store) => store.sensor);
  const sensors = useSensors();
  if (sensor) return <Chosen name={sensor.name} />;
  return sensors ? <Finder sensors={sensors} /> : null;
}
