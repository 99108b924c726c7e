import { useState } from 'react';
import { useTranslation } from '../i18n/useTranslation';
import { start, startInNewFile } from '../state/database/start';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { Text } from '../ui/Text';
import { RestoreOutcome, useRestore } from '../widgets/backup/RestoreOutcome';
import { Dialog } from '../widgets/Page';
import { useBusy } from '../widgets/useBusy';
import { ports } from './ports';

/** The ways on from a database that cannot be read. None of them touches the damaged file. */
export default function Damaged({ detail }: { detail: string }) {
  const { t } = useTranslation();
  const restore = useRestore();
  const [asking, setAsking] = useState(false);
  const [, run] = useBusy();
  return (
    <Message icon="warning" title={t('data.damaged.title')} text={t('data.damaged.text')} testID="damaged">
      <Button
        kind="primary"
        icon="upload"
        label={t('data.backup.restore')}
        onPress={() => restore.open()}
        testID="restore-backup"
      />
      <RestoreOutcome {...restore} />
      <Button label={t('start.retry')} onPress={() => start(ports)} testID="retry" />
      <Button
        kind="quiet"
        label={t('data.damaged.startEmpty')}
        onPress={() => setAsking(true)}
        testID="no-backup"
      />
      <Text variant="small" tone="quiet" centred selectable>
        {detail}
      </Text>
      {asking && (
        <Dialog
          title={t('data.damaged.emptyTitle')}
          onClose={() => setAsking(false)}
          footer={
            <Button
              kind="danger"
              label={t('data.damaged.emptyConfirm')}
              onPress={() => run(() => startInNewFile())}
              testID="confirm"
            />
          }
        >
          <Text>{t('data.damaged.emptyText')}</Text>
        </Dialog>
      )}
    </Message>
  );
}
