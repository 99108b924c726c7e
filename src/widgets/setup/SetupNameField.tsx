import { TEXT_LIMITS } from '../../core/records/ranges';
import { useTranslation } from '../../i18n/useTranslation';
import { TextField } from '../../ui/TextField';
import { engineName } from '../tune/names';
import type { DraftForm } from './useSetupDraft';

/** A setup with no name goes by its engine's. */
export function SetupNameField({ form: { draft, update } }: { form: DraftForm }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('terms.field.name')}
      placeholder={engineName(draft, t)}
      value={draft.name}
      onChange={(name) => update({ name })}
      maxLength={TEXT_LIMITS.name}
      testID="name"
    />
  );
}
