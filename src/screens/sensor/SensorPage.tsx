import { useTranslation } from '../../i18n/useTranslation';
import { services } from '../../state/services';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Page, type PageProps } from '../../widgets/Page';

/** What the screen shows with a sensor and without one. */
export function SensorPage({ footer, children }: Pick<PageProps, 'footer' | 'children'>) {
  const { t } = useTranslation();
  return (
    <Page title={t('sensor.title')} help="sensor" footer={footer} testID="sensor-screen">
      {children}
      <Panel label={t('sensor.hang.title')} testID="where-to-hang">
        <Text variant="strong">{t('sensor.hang.where')}</Text>
        <Text>{t('sensor.hang.why')}</Text>
      </Panel>
      <Panel rows>
        <Row
          icon="upload"
          label={t('meter.import')}
          onPress={() => services().navigator.open('importMeter', {})}
          testID="import-meter"
        />
      </Panel>
    </Page>
  );
}
