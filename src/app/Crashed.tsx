import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from '../i18n/useTranslation';
import { services } from '../state/services';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { Text } from '../ui/Text';
import { Page } from '../widgets/Page';
import { useBusy } from '../widgets/useBusy';
import { isMissingScript } from './missingScript';
import { ReloadButton } from './ReloadOffer';

const backUp = () =>
  import('../state/backup/backup').then(
    ({ exportBackup }) => exportBackup(),
    // ReloadOffer says why the script did not come.
    () => {},
  );

/** Takes the place of a screen that threw. The other screens and the database are unaffected. */
export function Crashed({ error, resetErrorBoundary, isHome }: FallbackProps & { isHome: boolean }) {
  const { t } = useTranslation();
  const [busy, run] = useBusy();
  const { navigator } = services();
  const page = { title: t('common.appName'), exit: isHome ? 'none' : 'back' } as const;
  if (isMissingScript(error)) {
    return (
      <Page {...page}>
        <Message icon="info" title={t('start.missing')} text={t('start.missingText')} testID="missing-script">
          <ReloadButton />
        </Message>
      </Page>
    );
  }
  return (
    <Page {...page}>
      <Message icon="warning" title={t('data.crashed.title')} text={t('data.crashed.text')} testID="crashed">
        {!isHome && (
          <Button
            kind="primary"
            label={t('data.crashed.back')}
            onPress={() => navigator.back()}
            testID="leave"
          />
        )}
        <Button label={t('start.retry')} onPress={() => resetErrorBoundary()} testID="retry" />
        <Button
          icon="download"
          label={t(busy ? 'data.backup.working' : 'data.backup.export')}
          onPress={() => run(backUp)}
          testID="export-backup"
        />
        {isHome && (
          <Button
            label={t('data.crashed.preferences')}
            onPress={() => navigator.open('preferences', {})}
            testID="open-preferences"
          />
        )}
        <Text variant="small" tone="quiet" centred selectable>
          {String(error)}
        </Text>
      </Message>
    </Page>
  );
}
