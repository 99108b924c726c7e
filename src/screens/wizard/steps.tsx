import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/Text';
import type { DraftForm } from '../../widgets/setup/useSetupDraft';
import { EngineFields } from '../../widgets/tune/EngineFields';
import { FuelFields } from '../../widgets/tune/FuelFields';
import { JettingFields } from '../../widgets/tune/JettingFields';
import { engineName } from '../../widgets/tune/names';

type Props = { form: DraftForm };

export function EngineStep({ form: { draft, update, setEngine } }: Props) {
  return (
    <>
      <EngineFields engine={draft} onChange={setEngine} />
      <FuelFields fuel={draft} onChange={update} />
    </>
  );
}

export function CarburetorStep({ form: { draft, update } }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="label" tone="quiet">
        {t('wizard.carburetorOf', { engine: engineName(draft, t) })}
      </Text>
      <JettingFields setup={draft} onChange={update} />
    </>
  );
}
