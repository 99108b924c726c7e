import { useTranslation } from '../../i18n/useTranslation';
import { Message } from '../../ui/Message';
import { AddKartButton } from '../../widgets/karts/AddKartButton';

/** Today with nobody to answer for. */
export function Start() {
  const { t } = useTranslation();
  return (
    <Message icon="today" title={t('today.empty')} text={t('today.emptyDetail')}>
      <AddKartButton kind="primary" />
    </Message>
  );
}
