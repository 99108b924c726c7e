import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { start } from '../state/start';
import type { DatabaseStatus } from '../state/status';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ports } from './ports';

const Damaged = lazy(() => import('./Damaged'));

/** Shown in place of any screen while the database cannot be used. */
export function NotReady({ status }: { status: DatabaseStatus }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      {status.state === 'waiting' && (
        <Message icon="info" title={t('start.otherTab')} text={t('start.otherTabText')} testID="other-tab" />
      )}
      {status.state === 'newer' && (
        <Message
          icon="info"
          title={t('data.newer.title')}
          text={t('data.newer.text')}
          testID="newer-database"
        />
      )}
      {status.state === 'damaged' && (
        <Suspense>
          <Damaged detail={status.detail} />
        </Suspense>
      )}
      {status.state === 'failed' && (
        <Message
          icon="warning"
          title={t('start.noStorage')}
          text={t('start.noStorageText')}
          testID="no-storage"
        >
          <Button kind="primary" label={t('start.retry')} onPress={() => start(ports)} testID="retry" />
          <Text variant="small" tone="quiet" centred selectable>
            {status.detail}
          </Text>
        </Message>
      )}
    </Screen>
  );
}
