import { useTranslation } from 'react-i18next';
import type { Advice } from '../../core/answer/answer';
import { isSameType } from '../../core/records/pick';
import type { Setup } from '../../core/records/setup';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Layout';
import { AcceptButtons } from '../../widgets/advice/AcceptButtons';
import { AdviceCurve } from '../../widgets/advice/AdviceCurve';
import { AdviceDetails, RecommendationCard } from '../../widgets/advice/RecommendationCard';
import { useAdvice } from '../../widgets/advice/useAdvice';
import { Page } from '../../widgets/Page';
import { KartFuel } from '../../widgets/setup/KartFuel';
import type { DraftForm } from '../../widgets/setup/useSetupDraft';

type Props = {
  form: DraftForm;
  saved: Setup | null;
  busy: boolean;
  onAccept: (advice: Advice) => void;
  onBack: () => void;
};

/** What "Recommend" leads to: the advice, to accept as it is or to edit first. */
export function AdvicePage({ form, saved, busy, onAccept, onBack }: Props) {
  const { t } = useTranslation();
  // A recommended setup is worked out again from its own source, so that repeating this never drifts.
  const again =
    saved?.source === 'recommended' && saved.origin?.kind !== 'baseline' && isSameType(saved, form.draft);
  const { request, recommendation, withCarburetor } = useAdvice(form, again ? saved : null);
  const advice = recommendation?.advice;

  function edit() {
    if (advice)
      form.update({
        ...advice.jetting,
        origin: advice.origin,
        step: 'carburetor',
        asReference: false,
        asKnownGood: false,
      });
    onBack();
  }

  return (
    <Page
      title={t('wizard.recommendation')}
      help="review"
      onExit={onBack}
      testID="advice"
      aside={
        <>
          <KartFuel form={form} />
          {request && recommendation && (
            <RecommendationCard request={request} recommendation={recommendation} />
          )}
        </>
      }
      footer={
        <>
          <AcceptButtons
            recommendation={recommendation}
            withCarburetor={withCarburetor}
            onAccept={onAccept}
            disabled={busy}
          />
          <Columns minWidth={70}>
            <Button
              compact
              kind="quiet"
              icon="back"
              label={t('common.back')}
              onPress={onBack}
              testID="back"
            />
            <Button
              compact
              kind="quiet"
              icon="edit"
              label={t('wizard.editFirst')}
              disabled={!advice}
              onPress={edit}
              testID="edit-advice"
            />
          </Columns>
        </>
      }
    >
      {recommendation && <AdviceDetails recommendation={recommendation} />}
      {recommendation && <AdviceCurve recommendation={recommendation} />}
    </Page>
  );
}
