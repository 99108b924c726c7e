import { useTranslation } from '../../i18n/useTranslation';
import { exportBackup } from '../../state/backup/backup';
import { Button } from '../../ui/Button';
import { Inline, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { Dialog } from '../Page';
import { useBusy } from '../useBusy';

const WITH_DATA = ['backUp', 'add', 'restore'] as const;
const WITHOUT_DATA = ['add', 'open'] as const;

export function AddToHomeScreen({ hasData, onClose }: { hasData: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const [busy, run] = useBusy();
  return (
    <Dialog
      title={t('install.title')}
      onClose={onClose}
      footer={<Button label={t('install.later')} onPress={onClose} testID="install-later" />}
      testID="install-guide"
    >
      <Text>{t(hasData ? 'install.whyMove' : 'install.whyFirst')}</Text>
      <Panel>
        {(hasData ? WITH_DATA : WITHOUT_DATA).map((step, index) => (
          <Stack key={step} gap="s">
            <Inline gap="m">
              <Text variant="title">{index + 1}</Text>
              <Stack grow>
                <Text variant="strong">{t(`install.step.${step}`)}</Text>
              </Stack>
            </Inline>
            {step === 'backUp' && (
              <Button
                kind="primary"
                icon="download"
                label={t(busy ? 'data.backup.working' : 'data.backup.export')}
                onPress={() => run(() => exportBackup('share'))}
                testID="export-backup"
              />
            )}
          </Stack>
        ))}
      </Panel>
      <Text variant="small" tone="quiet">
        {t('install.already')}
      </Text>
    </Dialog>
  );
}
