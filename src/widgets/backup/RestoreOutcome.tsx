import { useState } from 'react';
import type { Kind } from '../../core/facts/kinds';
import type { PickedFile } from '../../core/ports/device';
import { useTranslation } from '../../i18n/useTranslation';
import { BACKUP_LIMITS, type Backup, openBackup, type RestoreRefusal } from '../../state/backup/open';
import { countHere } from '../../state/backup/restore';
import { watchForDamage } from '../../state/database/status';
import { Banner } from '../../ui/Banner';
import { OtherFile, useFilePicker } from '../files/OtherFile';
import { JobProgress } from '../JobProgress';
import { useFormat } from '../useFormat';
import { useJob } from '../useJob';
import { RestorePreview } from './RestorePreview';

type Opened = { backup: Backup; here: (kind: Kind) => number } | { refusal: RestoreRefusal };

/** Holds the backup that the user has opened, for `RestoreOutcome` to show. */
export function useRestore() {
  const [opened, setOpened] = useState<Opened | null>(null);
  const job = useJob();
  const picker = useFilePicker('backup');
  /** Without a file, it asks for one. */
  async function open(given?: PickedFile) {
    setOpened(null);
    try {
      const file = given ?? (await picker.pick());
      const reading = file && (await job.run((pace) => openBackup(file, pace)));
      if (reading) setOpened(reading.ok ? { backup: reading.backup, here: await countHere() } : reading);
    } catch (error) {
      watchForDamage(error);
      setOpened({ refusal: { code: 'unreadable' } });
    }
  }
  return { opened, job, picker, open, close: () => setOpened(null) };
}

function Refusal({ refusal }: { refusal: RestoreRefusal }) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = t(`data.refusal.${refusal.code}`, {
    megabytes: format.number(BACKUP_LIMITS.bytes / 2 ** 20),
    limit: format.number(BACKUP_LIMITS.records),
    list: 'list' in refusal ? t(`merge.list.${refusal.list}`) : '',
    position: 'position' in refusal ? format.number(refusal.position) : '',
    field: 'field' in refusal ? refusal.field : '',
  });
  return <Banner tone="lean" title={t('data.refusal.title')} text={text} testID="restore-refused" />;
}

/** The preview of a good file, or why a bad one was refused. */
export function RestoreOutcome({ opened, job, picker, close }: ReturnType<typeof useRestore>) {
  const { t } = useTranslation();
  if (job.fraction !== null)
    return <JobProgress label={t('merge.reading')} fraction={job.fraction} onCancel={job.cancel} />;
  if (!opened) return <OtherFile {...picker} />;
  return 'refusal' in opened ? (
    <Refusal refusal={opened.refusal} />
  ) : (
    <RestorePreview {...opened} onClose={close} />
  );
}
