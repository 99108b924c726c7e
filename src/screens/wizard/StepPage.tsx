import { memo } from 'react';
import type { Setup } from '../../core/records/setup';
import type { Step } from '../../core/setupDraft';
import { useTranslation } from '../../i18n/useTranslation';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Later } from '../../ui/Later';
import { Panel } from '../../ui/Panel';
import { useWide } from '../../ui/theme';
import { Page } from '../../widgets/Page';
import { LivePreview } from './LivePreview';
import { StepBar } from './StepBar';
import { StepFields } from './steps';
import { type FooterProps, WizardFooter } from './WizardFooter';

type Props = FooterProps & {
  step: Step;
  blockedAt: Step | null;
  saved: Setup | null;
  onStartOver?: () => void;
};

export const StepPage = memo(function StepPage({ step, blockedAt, saved, onStartOver, ...footer }: Props) {
  const { t } = useTranslation();
  const wide = useWide();
  // On a phone it is pinned only where each tap moves the curve; elsewhere the form needs the room.
  const preview = <LivePreview saved={saved} />;
  return (
    <Page
      title={t(`wizard.step.${step}`)}
      help={step}
      exit="close"
      onExit={footer.onExit}
      testID="wizard"
      scrollKey={step}
      subheader={<StepBar step={step} blockedAt={blockedAt} onGo={footer.onGo} />}
      aside={(wide || step === 'carburetor') && preview}
      pinAside
      footer={<WizardFooter {...footer} />}
    >
      {onStartOver && (
        <Banner text={t('wizard.resumed')} testID="draft-resumed">
          <Button compact label={t('wizard.startOver')} onPress={onStartOver} testID="discard-draft" />
        </Banner>
      )}
      <StepFields saved={saved} />
      {!wide && (step === 'engine' || step === 'weather') && (
        <Later>
          <Panel>{preview}</Panel>
        </Later>
      )}
    </Page>
  );
});
