import { memo } from 'react';
import type { Setup } from '../../core/records/setup';
import { useTranslation } from '../../i18n/useTranslation';
import { Text } from '../../ui/Text';
import { SetupAir } from '../../widgets/setup/SetupAir';
import type { DraftForm } from '../../widgets/setup/useSetupDraft';
import { EngineFields } from '../../widgets/tune/EngineFields';
import { FuelFields } from '../../widgets/tune/FuelFields';
import { JettingFields } from '../../widgets/tune/JettingFields';
import { engineName } from '../../widgets/tune/names';
import { useWizardForm } from './form';
import { ReviewStep } from './ReviewStep';
import { TrackStep } from './TrackStep';

type Props = { form: DraftForm };

function EngineStep({ form: { draft, update, setEngine } }: Props) {
  return (
    <>
      <EngineFields engine={draft} onChange={setEngine} />
      <FuelFields fuel={draft} onChange={update} />
    </>
  );
}

function CarburetorStep({ form: { draft, update } }: Props) {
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

const FIELDS = { engine: EngineStep, carburetor: CarburetorStep, weather: SetupAir, track: TrackStep };

export const StepFields = memo(function StepFields({ saved }: { saved: Setup | null }) {
  const form = useWizardForm();
  const { step } = form.draft;
  if (step === 'review') return form.tune && <ReviewStep form={form} tune={form.tune} saved={saved} />;
  const Fields = FIELDS[step];
  return <Fields form={form} />;
});
