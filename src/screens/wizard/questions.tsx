import { useTranslation } from '../../i18n/useTranslation';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { CarburetorQuestion } from '../../widgets/advice/CarburetorQuestion';
import { useAdvice } from '../../widgets/advice/useAdvice';
import { Moves } from '../../widgets/answer/Moves';
import { Dialog } from '../../widgets/Page';
import type { DraftForm } from '../../widgets/setup/useSetupDraft';
import type { ProofQuestion } from './useWizardSave';

export function ProofDialog({ moves, onAnswer, onClose }: ProofQuestion) {
  const { t } = useTranslation();
  return (
    <Dialog title={t('wizard.proof.title')} onClose={onClose} testID="proof-question">
      <Panel rows>
        <Row
          label={t('wizard.proof.trying')}
          detail={t('wizard.proof.tryingDetail')}
          onPress={() => onAnswer(false)}
          testID="proof-stays"
        />
      </Panel>
      <Panel rows>
        <Row
          label={t('wizard.proof.mistyped')}
          detail={t('wizard.proof.mistypedDetail')}
          onPress={() => onAnswer(true)}
          testID="proof-follows"
        />
        {moves.length > 0 && <Moves moves={moves} />}
      </Panel>
    </Dialog>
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
