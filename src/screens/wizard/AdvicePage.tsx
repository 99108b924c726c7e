import type { Advice } from '../../core/answer/answer';
import type { SetupInHand } from '../../core/answer/inHand';
import { isSameType } from '../../core/records/pick';
import type { Setup } from '../../core/records/setup';
import { useTranslation } from '../../i18n/useTranslation';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { AcceptButtons } from '../../widgets/advice/AcceptButtons';
import { AdviceCurve } from '../../widgets/advice/AdviceCurve';
import { AdviceDetails } from '../../widgets/advice/AdviceDetails';
import { AdviceNotes } from '../../widgets/advice/AdviceNotes';
import { Recommendation } from '../../widgets/advice/Recommendation';
import { useAdvice } from '../../widgets/advice/useAdvice';
import { ChangeOver } from '../../widgets/ChangeOver';
import { AssumedSpread } from '../../widgets/here/AssumedSpread';
import { Page } from '../../widgets/Page';
import { KartChoice } from '../../widgets/setup/KartChoice';
import { KartFuel } from '../../widgets/setup/KartFuel';
import { PlaceAndAir } from '../../widgets/setup/PlaceAndAir';
import type { DraftForm } from '../../widgets/setup/useSetupDraft';

type Props = {
  form: DraftForm;
  saved: Setup | null;
  busy: boolean;
  onAccept: (advice: Advice) => void;
  onBack: () => void;
};

/** An adaptation is worked out again from the setup that it was adapted from, so that repeating this never drifts. */
const adaptation = (saved: Setup | null, { draft }: DraftForm): SetupInHand | null =>
  saved?.advised?.basis.kind === 'setup' && isSameType(saved, draft) ? saved : null;

/** What "Recommend" leads to: the advice, to accept as it is or to edit first. */
export function AdvicePage({ form, saved, busy, onAccept, onBack }: Props) {
  const { t } = useTranslation();
  const { draft, tune, update } = form;
  const ranRight =
    tune && (draft.asReference || draft.asKnownGood) ? { ...tune, name: draft.name, advised: null } : null;
  const asked = useAdvice(form, { entered: tune, from: ranRight ?? adaptation(saved, form) });
  const advice = asked?.answer.advice;

  function edit() {
    if (advice) update({ ...advice.jetting, advised: advice.advised, step: 'carburetor' });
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
          <KartChoice form={form} />
          <KartFuel form={form} />
          {asked && (
            <Panel testID="recommendation">
              <PlaceAndAir form={form} />
              <Recommendation asked={asked} />
              <AdviceNotes answer={asked.answer} advice={asked.answer.advice} />
              {ranRight && (
                <Banner testID="ran-right" text={t('wizard.ranRight', { jet: ranRight.mainJet })} />
              )}
              <AssumedSpread facts={asked.facts} question={asked.question} />
              <ChangeOver facts={asked.facts} question={asked.question} />
            </Panel>
          )}
        </>
      }
      footer={
        <>
          <AcceptButtons form={form} asked={asked} onAccept={onAccept} disabled={busy} />
          <Columns minWidth={70}>
            <Button
              compact
              kind="quiet"
              icon="back"
              label={t('common.back')}
              onPress={onBack}
              testID="back"
            />
            {!ranRight && (
              <Button
                compact
                kind="quiet"
                icon="edit"
                label={t('wizard.editFirst')}
                disabled={!advice}
                onPress={edit}
                testID="edit-advice"
              />
            )}
          </Columns>
        </>
      }
    >
      {asked && <AdviceDetails asked={asked} />}
      {asked && <AdviceCurve answer={asked.answer} />}
    </Page>
  );
}
