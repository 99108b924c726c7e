import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { previewRestore, type Restore, type RestoreEffect, restoreBackup } from '../../state/backup/restore';
import { Button } from '../../ui/Button';
import { Moves } from '../answer/Moves';
import { JobProgress } from '../JobProgress';
import { Dialog } from '../Page';
import { useJob } from '../useJob';
import { RevisionList } from './RevisionList';

type Props = {
  title: string;
  /** Keeps its identity until the user chooses otherwise. */
  restore: Restore;
  /** Nothing is here, so there is nothing to preview. */
  fresh?: boolean;
  onClose: () => void;
  children: (effect: RestoreEffect | null) => ReactNode;
};

/** Tries a restore, shows what it would change, and does it once the user agrees. */
export function RestoreDialog({ title, restore, fresh, onClose, children }: Props) {
  const { t } = useTranslation();
  const { fraction, run, cancel } = useJob();
  const [tried, setTried] = useState<{ restore: Restore; effect: RestoreEffect | null }>();
  useEffect(() => {
    if (fresh) return;
    run(async (pace) => setTried({ restore, effect: await previewRestore(restore, pace) }));
  }, [fresh, restore, run]);
  const effect = tried?.restore.mode === restore.mode ? tried.effect : null;
  const ready = fresh || (tried?.restore === restore && effect !== null);
  const confirm = () => run(async (pace) => (await restoreBackup(restore, pace)) && onClose());

  return (
    <Dialog
      title={title}
      onClose={onClose}
      testID="restore-preview"
      footer={
        fraction ? (
          <JobProgress
            label={t(ready ? 'merge.restoring' : 'merge.comparing')}
            fraction={fraction}
            onCancel={ready ? cancel : onClose}
          />
        ) : (
          <Button
            kind={fresh || restore.mode === 'merge' ? 'primary' : 'danger'}
            label={t(
              restore.mode === 'back'
                ? 'merge.goBack'
                : `data.restore.confirm.${fresh && restore.mode === 'replace' ? 'fresh' : restore.mode}`,
            )}
            disabled={!ready || fraction !== null}
            onPress={confirm}
            testID="confirm"
          />
        )
      }
    >
      {effect && <Moves moves={effect.moves} />}
      {children(effect)}
      {effect && <RevisionList effect={effect} />}
    </Dialog>
  );
}
