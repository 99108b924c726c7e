import { useTranslation } from '../i18n/useTranslation';
import { Message } from '../ui/Message';
import { Progress } from '../ui/Progress';
import { Screen } from '../ui/Screen';

export function Upgrading({ fraction }: { fraction: number }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <Message icon="info" title={t('upgrade.busy')} text={t('upgrade.busyText')} testID="upgrading">
        <Progress label={t('upgrade.busy')} fraction={fraction} />
      </Message>
    </Screen>
  );
}
