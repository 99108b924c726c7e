import { lazy, Suspense } from 'react';
import { isDiskFull } from '../core/ports/sql';
import { useTranslation } from '../i18n/useTranslation';
import { reload } from '../platform/updates';
import { start } from '../state/database/start';
import type { DatabaseStatus } from '../state/database/status';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ports } from './ports';

const Damaged = lazy(() => import('./Damaged'));

// A browser's SQLite remembers that it failed to open for as long as the page lives.
const retry = reload ?? (() => start(ports));

function Failed({ detail }: { detail: string }) {
  const { t } = useTranslation();
  const cause = isDiskFull(detail) ? 'full' : 'noStorage';
  return (
    <Message icon="warning" title={t(`start.${cause}`)} text={t(`start.${cause}Text`)} testID="no-storage">
      <Button kind="primary" label={t('start.retry')} onPress={retry} testID="retry" />
      {cause === 'noStorage' && (
        <Text variant="small" tone="quiet" centred selectable>
          {detail}
        </Text>
      )}
    </Message>
  );
}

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
      {status.state === 'failed' && <Failed detail={status.detail} />}
    </Screen>
  );
}
