import { useTranslation } from '../../i18n/useTranslation';
import { services } from '../../state/services';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { LoadExample } from '../../widgets/Example';
import { Illustration } from '../../widgets/Illustration';

export function Welcome() {
  const { t } = useTranslation();
  return (
    <Message
      picture={<Illustration />}
      title={t('home.empty')}
      text={t('home.whyReference')}
      testID="empty-state"
    >
      <Button
        kind="primary"
        icon="add"
        label={t('home.create')}
        onPress={() => services().navigator.open('wizard', {})}
        testID="new-setup"
      />
      <Button
        icon="air"
        label={t('home.quickJet')}
        onPress={() => services().navigator.open('adapt', {})}
        testID="quick-jet"
      />
      <LoadExample />
    </Message>
  );
}
