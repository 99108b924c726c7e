import { useTranslation } from '../i18n/useTranslation';
import { exportBackup } from '../state/backup/backup';
import { useStorageKept } from '../state/database/status';
import { services } from '../state/services';
import { useStore } from '../state/store';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Columns, Stack } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { RestoreOutcome, useRestore } from './backup/RestoreOutcome';
import { WayBack } from './backup/WayBack';
import { JobProgress } from './JobProgress';
import { useFormat } from './useFormat';
import { useJob } from './useJob';

export function BackupPanel() {
  const { t } = useTranslation();
  const format = useFormat();
  const lastBackupAt = useStore((state) => state.lastBackupAt);
  const storageKept = useStorageKept();
  const { fraction, run, cancel } = useJob();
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
          label={t('data.backup.export')}
          onPress={() => run((pace) => exportBackup('save', pace))}
          testID="export-backup"
        />
        {services().files.canShare && (
          <Button
            icon="share"
            label={t('data.backup.share')}
            onPress={() => run((pace) => exportBackup('share', pace))}
            testID="share-backup"
          />
        )}
        <Button
          icon="upload"
          label={t('data.backup.restore')}
          onPress={() => restore.open()}
          testID="restore-backup"
        />
      </Columns>
      {fraction ? (
        <JobProgress label={t('data.backup.working')} fraction={fraction} onCancel={cancel} />
      ) : null}
      <RestoreOutcome {...restore} />
      <WayBack />
    </Panel>
  );
}
