import { Linking } from 'react-native';
import { NOAA_CACHE, REPORTS_FILE, STATIONS_FILE } from '../../core/weather/noaaFiles';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { ImportObservations } from '../../widgets/air/ImportObservations';

/** The two steps to fresh reports. The user's browser does the download, since the app never goes online. */
export function RealReports({ unnamed, onImported }: { unnamed: boolean; onImported: () => void }) {
  const { t } = useTranslation();
  return (
    <Panel label={t('air.real.title')} testID="real-reports">
      <Text variant="small">{t('air.real.text')}</Text>
      <Button
        compact
        icon="download"
        label={t('air.real.download')}
        onPress={() => Linking.openURL(NOAA_CACHE + REPORTS_FILE)}
        testID="download-observations"
      />
      <ImportObservations
        label={t('air.real.pick')}
        onImported={onImported}
        testID="sheet-import-observations"
      />
      {unnamed && (
        <Button
          compact
          kind="quiet"
          label={t('air.real.names')}
          onPress={() => Linking.openURL(NOAA_CACHE + STATIONS_FILE)}
          testID="download-station-names"
        />
      )}
    </Panel>
  );
}
