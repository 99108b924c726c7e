import type { Advice } from '../../core/answer/answer';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../../ui/Button';
import { Flag } from '../../ui/Flag';
import { blockerText } from '../setup/blockerText';
import type { DraftForm } from '../setup/useSetupDraft';
import { useFormat } from '../useFormat';
import { CarburetorQuestion } from './CarburetorQuestion';
import type { FormAdvice } from './useAdvice';

type Props = {
  form: DraftForm;
  asked: FormAdvice | null;
  onAccept: (advice: Advice) => void;
  disabled: boolean;
};

/** Saves the advice, or says what stands in the way. */
export function AcceptButtons({ form, asked, onAccept, disabled }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const accept = (advice: Advice | null | undefined) => advice && onAccept(advice);
  if (asked?.answer.confirmCarburetor) {
    return (
      <CarburetorQuestion
        jetFor={(evo) => asked.withCarburetor(evo)?.jetting.mainJet}
        onName={(evo) => accept(asked.withCarburetor(evo))}
        disabled={disabled}
      />
    );
  }
  const advice = asked?.answer.advice;
  const blocker =
    blockerText(form, 'engine', format, t) ??
    blockerText(form, 'weather', format, t) ??
    t(form.needsKart ? 'wizard.chooseKart' : 'advice.noSafeJet');
  return (
    <>
      {!advice && <Flag centred tone="caution" text={blocker} testID="blocker" />}
      <Button
        kind="primary"
        icon="check"
        label={advice ? t('advice.accept', { jet: advice.jetting.mainJet }) : t('common.save')}
        disabled={disabled || !advice}
        onPress={() => accept(advice)}
        testID="confirm"
      />
    </>
  );
}
