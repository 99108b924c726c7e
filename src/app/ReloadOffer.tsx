import { useTranslation } from '../i18n/useTranslation';
import { reload } from '../platform/updates';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { dismissMissingScript, useMissingScripts } from './missingScript';

export function ReloadButton() {
  const { t } = useTranslation();
  return reload && <Button kind="primary" label={t('start.reload')} onPress={reload} testID="reload" />;
}

/** Over the screen, which stays as it is, so that a half-filled form can be saved first. */
export function ReloadOffer() {
  const { t } = useTranslation();
  const missing = useMissingScripts();
  if (missing.length === 0) return null;
  return (
    <Sheet
      title={t('start.missing')}
      closeLabel={t('common.close')}
      onClose={() => missing.forEach(dismissMissingScript)}
      footer={<ReloadButton />}
      testID="missing-script"
    >
      <Text>{t('start.missingText')}</Text>
    </Sheet>
  );
}
