import { useState } from 'react';
import type { PickedFile } from '../../core/ports/device';
import { useTranslation } from '../../i18n/useTranslation';
import { type FileKind, handOver, type Misplaced, pickFile } from '../../state/files/pick';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { Dialog } from '../Page';

/** How every screen asks for a file. `pick` gives null for one that belongs elsewhere, which `OtherFile` then offers to open. */
export function useFilePicker(kind: FileKind) {
  const [misplaced, setMisplaced] = useState<Misplaced>();
  async function pick(): Promise<PickedFile | null> {
    const picked = await pickFile(kind);
    setMisplaced(picked?.elsewhere);
    return picked && !picked.elsewhere ? picked.file : null;
  }
  return { pick, misplaced, dismiss: () => setMisplaced(undefined) };
}

export function OtherFile({ misplaced, dismiss }: ReturnType<typeof useFilePicker>) {
  const { t } = useTranslation();
  if (!misplaced) return null;
  const open = () => {
    dismiss();
    handOver(misplaced);
  };
  return (
    <Dialog
      title={t(`files.${misplaced.kind}.found`)}
      onClose={dismiss}
      footer={
        <Button
          kind="primary"
          label={t(`files.${misplaced.kind}.open`)}
          onPress={open}
          testID="open-elsewhere"
        />
      }
    >
      <Text testID="other-file">{t('files.elsewhere', { name: misplaced.file.name })}</Text>
    </Dialog>
  );
}
