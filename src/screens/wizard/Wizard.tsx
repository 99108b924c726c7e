import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Setup } from '../../core/records/setup';
import type { SetupDraft, Step } from '../../core/setupDraft';
import { useTranslation } from '../../i18n/useTranslation';
import { services } from '../../state/services';
import { discardDraft, saveDraft } from '../../state/setups/draft';
import { showAllSetups } from '../../state/setups/filter';
import { Menu } from '../../widgets/Menu';
import { useSetupDraft } from '../../widgets/setup/useSetupDraft';
import { AdvicePage } from './AdvicePage';
import { baselineJetIn } from './baselineJet';
import { WizardForm } from './form';
import { CarburetorDialog, ProofDialog } from './questions';
import { StepPage } from './StepPage';
import { useWizardSave } from './useWizardSave';

type Props = {
  draft: SetupDraft;
  saved: Setup | null;
  /** Given when the draft was left from last time. */
  onStartOver?: () => void;
};

const contentOf = (draft: SetupDraft) => JSON.stringify({ ...draft, step: null });

export function Wizard({ draft: initial, saved, onStartOver }: Props) {
  const { t } = useTranslation();
  const form = useSetupDraft(initial);
  const { draft, update } = form;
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

  const exit = useLatestCallback(() => (touched ? setLeaving(true) : navigator.back()));
  const save = useLatestCallback(() => (baselineJetIn(form) === 'advised' ? setNaming(true) : saveOwn()));
  const recommend = useLatestCallback(() => setAdvising(true));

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
    <WizardForm value={form}>
      <StepPage
        step={step}
        blockedAt={form.blockedAt}
        saved={saved}
        onGo={go}
        onExit={exit}
        onSave={save}
        onRecommend={recommend}
        onStartOver={step === initial.step ? onStartOver : undefined}
      />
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
    </WizardForm>
  );
}
