import { useTranslation } from '../i18n/useTranslation';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Layout';

type Props = { canSave: boolean; onSave: () => void; onDelete: () => void };

/** The footer of a form for one stored record. */
export function EditButtons({ canSave, onSave, onDelete }: Props) {
  const { t } = useTranslation();
  return (
    <Columns>
      <Button kind="danger" icon="remove" label={t('common.delete')} onPress={onDelete} testID="delete" />
      <Button kind="primary" label={t('common.save')} disabled={!canSave} onPress={onSave} testID="confirm" />
    </Columns>
  );
}
