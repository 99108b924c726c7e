import { useTranslation } from 'react-i18next';
import { exportBackup, openBackup, openSetAside } from '../state/backup/backup';
import { useStorageKept } from '../state/database/status';
import { services } from '../state/services';
import { useStore } from '../state/store';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Columns, Stack } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { RestoreOutcome, useRestore } from './backup/RestoreOutcome';
import { useBusy } from './useBusy';
import { useFormat } from './useFormat';

export function BackupPanel() {
  const { t } = useTranslation();
  const format = useFormat();
  const lastBackupAt = useStore((state) => state.lastBackupAt);
  const setAsideAt = useStore((state) => state.setAsideAt);
  const storageKept = useStorageKept();
  const [exporting, runExport] = useBusy();
  const restore = useRestore();

  return (
    <Panel label={t('data.backup.title')}>
      <Stack gap="none">
        <Text variant="strong" testID="last-backup">
          {lastBackupAt
            ? t('data.backup.last', { age: format.age(lastBackupAt, services().now()) })
            : t('data.backup.never')}
        </Text>
        <Text variant="small" tone="quiet">
          {t('data.backup.why')}
        </Text>
      </Stack>
      {!storageKept && <Banner tone="caution" text={t('data.backup.notKept')} testID="storage-not-kept" />}
      <Columns minWidth={200}>
        <Button
          icon="download"
          label={t(exporting ? 'data.backup.working' : 'data.backup.export')}
          onPress={() => runExport(exportBackup)}
          testID="export-backup"
        />
        {services().files.canShare && (
          <Button
            icon="share"
            label={t('data.backup.share')}
            onPress={() => runExport(() => exportBackup('share'))}
            testID="share-backup"
          />
        )}
        <Button
          icon="upload"
          label={t(restore.busy ? 'data.backup.working' : 'data.backup.restore')}
          onPress={() => restore.open(openBackup)}
          testID="restore-backup"
        />
      </Columns>
      <RestoreOutcome {...restore} />
      {setAsideAt !== null && (
        <Button
          kind="quiet"
          compact
          icon="undo"
          label={t('data.backup.setAside', { when: format.dateTime(setAsideAt) })}
          onPress={() => restore.open(openSetAside)}
          testID="restore-set-aside"
        />
      )}
    </Panel>
  );
}
