import type { Sensors } from '../../core/ports/sensor';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { figuresText } from '../../widgets/sensor/sensorText';
import { Trouble } from '../../widgets/sensor/Trouble';
import { useFormat } from '../../widgets/useFormat';
import { SensorPage } from './SensorPage';
import { useSearch } from './useSearch';

/** About what a sensor gives within arm's reach. */
const STRONG_DBM = -60;

export function Finder({ sensors }: { sensors: Sensors }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { nearby, trouble, busy, find, retry, take } = useSearch(sensors);
  return (
    <SensorPage
      footer={
        trouble !== 'unsupported' && (
          <Button
            kind="primary"
            icon="search"
            label={t(busy ? 'sensor.searching' : 'sensor.find')}
            disabled={busy}
            onPress={find}
            testID="find-sensor"
          />
        )
      }
    >
      {trouble && <Trouble trouble={trouble} onRetry={retry} />}
      {nearby ? (
        <Text>{t('sensor.whichIsYours')}</Text>
      ) : (
        <Message icon="sensor" title={t('sensor.pitch')} text={t('sensor.pitchDetail')} />
      )}
      {nearby && nearby.length > 0 && (
        <Panel rows>
          {nearby.map(({ sensor, signalDbm, air }) => (
            <Row
              key={sensor.id}
              icon="sensor"
              label={sensor.name}
              detail={[t(signalDbm >= STRONG_DBM ? 'sensor.strong' : 'sensor.weak'), figuresText(air, format)]
                .filter(Boolean)
                .join('\n')}
              onPress={() => take(sensor)}
              testID="nearby-sensor"
            />
          ))}
        </Panel>
      )}
    </SensorPage>
  );
}
