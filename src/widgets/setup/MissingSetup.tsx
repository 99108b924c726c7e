import { useTranslation } from '../../i18n/useTranslation';
import { services } from '../../state/services';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Page } from '../Page';

/** Stands in for a screen while its setup is read, and for good if the setup has been deleted. */
export function MissingSetup({ loading }: { loading: boolean }) {
  const { t } = useTranslation();
  return (
    <Page title={t('setup.title')}>
      {!loading && (
        <Message
          icon="search"
          title={t('setup.missing')}
          text={t('setup.missingDetail')}
          testID="setup-missing"
        >
          <Button label={t('setup.toHome')} onPress={() => services().navigator.home()} />
        </Message>
      )}
    </Page>
  );
}
