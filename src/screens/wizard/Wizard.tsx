import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import type { Advice } from '../../core/answer/answer';
import { isElsewhere } from '../../core/atTrack';
import type { Setup } from '../../core/records/setup';
import type { Tune } from '../../core/records/tune';
import { type SetupDraft, type Step, trackFields } from '../../core/setupDraft';
import { services } from '../../state/services';
import { discardDraft, saveDraft } from '../../state/setups/draft';
import { createSetup, updateSetup } from '../../state/setups/setups';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { useWide } from '../../ui/theme';
import { Menu } from '../../widgets/Menu';
import { Page } from '../../widgets/Page';
import { setupInput } from '../../widgets/setup/setupInput';
import { useSetupDraft } from '../../widgets/setup/useSetupDraft';
import { useBusy } from '../../widgets/useBusy';
import { AdvicePage } from './AdvicePage';
import { LivePreview } from './LivePreview';
import { ReviewStep } from './ReviewStep';
import { StepBar } from './StepBar';
import { CarburetorStep, EngineStep, TrackStep, WeatherStep } from './steps';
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
  const { draft, tune, weather, track, update } = form;
  const { step } = draft;
  const [advising, setAdvising] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const [busy, run] = useBusy();
  const { navigator } = services();

  const [touched, setTouched] = useState(onStartOver !== undefined);
  if (!touched && draft !== initial && contentOf(draft) !== contentOf(initial)) setTouched(true);
  useEffect(() => {
    if (touched) saveDraft(draft);
  }, [touched, draft]);

  const go = useLatestCallback((next: Step) => {
    // The last track was only a guess, and air from another height shows that it was wrong.
    const moved = step === 'weather' && !saved && isElsewhere(weather, track);
    update({ step: next, ...(moved && trackFields()) });
  });

  const save = (chosen: Tune | Advice) =>
    run(async () => {
      const input = setupInput(draft, chosen);
      // Only jetting that the user has run can be known to be right.
      const own = chosen === tune;
      const options = {
        fromDraft: true,
        asReference: own && draft.asReference,
        asKnownGood: own && draft.asKnownGood,
      };
      // Advice has never been run, so it must not take the place of a setup that has been proven.
      const proven = saved?.isReference || useStore.getState().knownGood.some(({ id }) => id === saved?.id);
      const saving =
        saved && !(proven && input.origin)
          ? updateSetup(saved.id, input, options)
          : createSetup({ ...input, parentId: saved?.id ?? null }, options);
      if (await saving) {
        if (initial.kartId && !saved) navigator.back();
        else navigator.home();
      }
    });

  const exit = () => (touched ? setLeaving(true) : navigator.back());

  // On a phone it is pinned only where each tap moves the curve; elsewhere the form needs the room.
  const preview = <LivePreview form={form} saved={saved} />;

  if (advising)
    return (
      <AdvicePage form={form} saved={saved} busy={busy} onAccept={save} onBack={() => setAdvising(false)} />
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
          onSave={() => tune && save(tune)}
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
      {step === 'weather' && <WeatherStep form={form} />}
      {!wide && (step === 'engine' || step === 'weather') && <Panel>{preview}</Panel>}
      {step === 'track' && <TrackStep form={form} />}
      {step === 'review' && tune && <ReviewStep form={form} tune={tune} saved={saved} />}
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
