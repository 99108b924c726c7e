import { useState } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useFormat } from '../useFormat';
import { RestoreDialog } from './RestoreDialog';

const GO_BACK = { mode: 'back' } as const;

/** The way back from the last restore, which is kept across restarts. */
export function WayBack() {
  const { t } = useTranslation();
  const format = useFormat();
  const restoredAt = useStore((store) => store.restoredAt);
  const [asking, setAsking] = useState(false);
  if (restoredAt === null) return null;
  const label = t('data.backup.setAside', { when: format.dateTime(restoredAt) });
  return (
    <>
      <Button
        kind="quiet"
        compact
        icon="undo"
        label={label}
        onPress={() => setAsking(true)}
        testID="restore-set-aside"
      />
      {asking && (
        <RestoreDialog title={label} restore={GO_BACK} onClose={() => setAsking(false)}>
          {() => <Text variant="small">{t('merge.explained.back')}</Text>}
        </RestoreDialog>
      )}
    </>
  );
}
