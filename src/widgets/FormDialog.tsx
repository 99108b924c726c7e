import type { ReactNode } from 'react';
import { useTranslation } from '../i18n/useTranslation';
import { Button } from '../ui/Button';
import { Dialog } from './Page';
import { useBusy } from './useBusy';

type Props = {
  title: string;
  onClose: () => void;
  unsaved?: boolean;
  /** Null while there is nothing fit to save. The dialog closes if it gives true. */
  onSave: (() => Promise<boolean>) | null;
  saveLabel?: string;
  /** In the footer, above the button. */
  beside?: ReactNode;
  children: ReactNode;
};

export function FormDialog({ onSave, saveLabel, beside, ...dialog }: Props) {
  const { t } = useTranslation();
  const [, run] = useBusy();
  const save = () => run(async () => (await onSave?.()) && dialog.onClose());
  return (
    <Dialog
      {...dialog}
      footer={
        <>
          {beside}
          <Button
            kind="primary"
            label={saveLabel ?? t('common.save')}
            disabled={!onSave}
            onPress={save}
            testID="confirm"
          />
        </>
      }
    />
  );
}
