import { useTranslation } from '../../i18n/useTranslation';
import { Text } from '../../ui/Text';
import { CarburetorQuestion } from '../../widgets/advice/CarburetorQuestion';
import { useAdvice } from '../../widgets/advice/useAdvice';
import { MistypedOrTrying } from '../../widgets/MistypedOrTrying';
import { Dialog } from '../../widgets/Page';
import type { DraftForm } from '../../widgets/setup/useSetupDraft';
import type { ProofQuestion } from './useWizardSave';

export function ProofDialog(question: ProofQuestion) {
  const { t } = useTranslation();
  return (
    <MistypedOrTrying
      {...question}
      title={t('wizard.proof.title')}
      tryingDetail={t('wizard.proof.tryingDetail')}
    />
  );
}

type CarburetorProps = { form: DraftForm; busy: boolean; onSave: () => void; onClose: () => void };

/** Before a baseline's advice that was taken up to edit is saved. Naming the other carburetor brings up its own advice to edit. */
export function CarburetorDialog({ form, busy, onSave, onClose }: CarburetorProps) {
  const { t } = useTranslation();
  const { draft, tune, update } = form;
  const other = useAdvice(form, {})?.withCarburetor(!draft.evo);

  function name(evo: boolean) {
    if (evo === draft.evo) return onSave();
    if (!other) return;
    update({ evo, ...other.jetting, advised: other.advised, step: 'carburetor' });
    onClose();
  }

  return (
    <Dialog
      title={t('terms.field.evo')}
      onClose={onClose}
      footer={
        <CarburetorQuestion
          jetFor={(evo) => (evo === draft.evo ? tune : other?.jetting)?.mainJet}
          onName={name}
          disabled={busy}
        />
      }
    >
      <Text>
        {t('wizard.whyCarburetor')} {t('tune.carburetorHint')}
      </Text>
    </Dialog>
  );
}
