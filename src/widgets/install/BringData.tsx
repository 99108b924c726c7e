import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { RestoreOutcome, useRestore } from '../backup/RestoreOutcome';
import { Dialog } from '../Page';

export function BringData({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const restore = useRestore();
  return (
    <Dialog
      title={t('install.bringTitle')}
      onClose={onClose}
      footer={<Button kind="primary" label={t('install.fresh')} onPress={onClose} testID="install-later" />}
      testID="bring-data"
    >
      <Text>{t('install.bringText')}</Text>
      <Button
        icon="upload"
        label={t('data.backup.restore')}
        onPress={() => restore.open()}
        testID="restore-backup"
      />
      <RestoreOutcome {...restore} />
    </Dialog>
  );
}
