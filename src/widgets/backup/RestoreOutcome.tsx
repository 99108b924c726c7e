import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BACKUP_LIMITS, type OpenedBackup, type RestoreRefusal } from '../../state/backup/backup';
import { Banner } from '../../ui/Banner';
import { useBusy } from '../useBusy';
import { useFormat } from '../useFormat';
import { RestorePreview } from './RestorePreview';

/** Holds the backup that the user has opened, for `RestoreOutcome` to show. */
export function useRestore() {
  const [opened, setOpened] = useState<OpenedBackup | null>(null);
  const [busy, run] = useBusy();
  const open = (source: () => Promise<OpenedBackup | null>) =>
    run(async () => {
      setOpened(null);
      setOpened(await source());
    });
  return { opened, busy, open, close: () => setOpened(null) };
}

function Refusal({ refusal }: { refusal: RestoreRefusal }) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = t(`data.refusal.${refusal.code}`, {
    megabytes: format.number(BACKUP_LIMITS.bytes / 2 ** 20),
    limit: format.number(BACKUP_LIMITS.records),
    list: 'list' in refusal ? t(`data.list.${refusal.list}`) : '',
    position: 'position' in refusal ? format.number(refusal.position) : '',
    field: 'field' in refusal ? refusal.field : '',
  });
  return <Banner tone="lean" title={t('data.refusal.title')} text={text} testID="restore-refused" />;
}

/** The preview of a good file, or why a bad one was refused. */
export function RestoreOutcome({ opened, close }: ReturnType<typeof useRestore>) {
  if (!opened) return null;
  if ('refusal' in opened) return <Refusal refusal={opened.refusal} />;
  return <RestorePreview offer={opened.offer} onClose={close} />;
}
