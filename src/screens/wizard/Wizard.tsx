import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import type { Setup } from '../../core/records/setup';
import type { SetupDraft, Step } from '../../core/setupDraft';
import { services } from '../../state/services';
import { discardDraft, saveDraft } from '../../state/setups/draft';
import { showAllSetups } from '../../state/setups/filter';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { useWide } from '../../ui/theme';
import { Menu } from '../../widgets/Menu';
import { Page } from '../../widgets/Page';
import { SetupAir } from '../../widgets/setup/SetupAir';
import { useSetupDraft } from '../../widgets/setup/useSetupDraft';
import { AdvicePage } from './AdvicePage';
import { baselineJetIn } from './baselineJet';
import { LivePreview } from './LivePreview';
import { CarburetorDialog, ProofDialog } from './questions';
import { ReviewStep } from './ReviewStep';
import { StepBar } from './StepBar';
import { CarburetorStep, EngineStep } from './steps';
import { TrackStep } from './TrackStep';
import { useWizardSave } from './useWizardSave';
import { WizardFooter } from './WizardFooter';

type Props = {
  draft: SetupDraft;
  saved: Setup | null;
  /** Given when the draft was left from last time. */
  onStartOver?: () => void;
};

const contentOf = (draft: SetupDraft) => JSON.stringify({ ...draft, step: null });

export function Wizard({ draft: initial, saved, onStartOver }: Props) {
  const { t } = useTranslation();
  const wide = useWide();
  const form = useSetupDraft(initial);
  const { draft, tune, update } = form;
  const { step } = draft;
  const [advising, setAdvising] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const [naming, setNaming] = useState(false);
  const { navigator } = services();

  const [touched, setTouched] = useState(onStartOver !== undefined);
  if (!touched && draft !== initial && contentOf(draft) !== contentOf(initial)) setTouched(true);
  useEffect(() => {
    if (touched) saveDraft(draft);
  }, [touched, draft]);

  const go = useLatestCallback((next: Step) => update({ step: next }));

  const fromKart = initial.kartId !== null && !saved && !onStartOver;
  const { busy, proofQuestion, saveOwn, saveAdvice } = useWizardSave(
    form,
    saved,
    fromKart ? navigator.back : showAllSetups,
  );
  const proofDialog = proofQuestion && <ProofDialog {...proofQuestion} />;

  const exit = () => (touched ? setLeaving(true) : navigator.back());

  // On a phone it is pinned only where each tap moves the curve; elsewhere the form needs the room.
  const preview = <LivePreview form={form} saved={saved} />;

  if (advising)
    return (
      <>
        <AdvicePage
          form={form}
          saved={saved}
          busy={busy}
          onAccept={saveAdvice}
          onBack={() => setAdvising(false)}
        />
        {proofDialog}
      </>
    );
  return (
    <Page
      title={t(`wizard.step.${step}`)}
      help={step}
      exit="close"
      onExit={exit}
      testID="wizard"
      scrollKey={step}
      subheader={<StepBar step={step} blockedAt={form.blockedAt} onGo={go} />}
      aside={(wide || step === 'carburetor') && preview}
      pinAside
      footer={
        <WizardFooter
          form={form}
          busy={busy}
          onGo={go}
          onExit={exit}
          onSave={() => (baselineJetIn(form) === 'advised' ? setNaming(true) : saveOwn())}
          onRecommend={() => setAdvising(true)}
        />
      }
    >
      {onStartOver && step === initial.step && (
        <Banner text={t('wizard.resumed')} testID="draft-resumed">
          <Button compact label={t('wizard.startOver')} onPress={onStartOver} testID="discard-draft" />
        </Banner>
      )}
      {step === 'engine' && <EngineStep form={form} />}
      {step === 'carburetor' && <CarburetorStep form={form} />}
      {step === 'weather' && <SetupAir form={form} />}
      {!wide && (step === 'engine' || step === 'weather') && <Panel>{preview}</Panel>}
      {step === 'track' && <TrackStep form={form} />}
      {step === 'review' && tune && <ReviewStep form={form} tune={tune} saved={saved} />}
      {proofDialog}
      {naming && (
        <CarburetorDialog form={form} busy={busy} onSave={saveOwn} onClose={() => setNaming(false)} />
      )}
      {leaving && (
        <Menu
          title={t('wizard.leave')}
          onClose={() => setLeaving(false)}
          items={[
            { icon: 'clock', label: t('wizard.keep'), testID: 'keep-draft', onPress: navigator.back },
            {
              icon: 'remove',
              danger: true,
              label: t('wizard.discard'),
              testID: 'discard',
              onPress: async () => (await discardDraft()) && navigator.back(),
            },
          ]}
        />
      )}
    </Page>
  );
}
