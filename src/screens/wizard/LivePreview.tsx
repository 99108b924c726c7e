import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { judge } from '../../core/answer/judge';
import { standingOf } from '../../core/answer/standing';
import type { Setup } from '../../core/records/setup';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { Inline, Stack } from '../../ui/Layout';
import { basisLabel } from '../../widgets/advice/basisName';
import { LeanFlag } from '../../widgets/mixture/LeanFlag';
import { MixturePreview } from '../../widgets/mixture/MixturePreview';
import { useWizardForm } from './form';

/** The draft's curve against the saved setup or, for a new one, against what advice would start from. */
export const LivePreview = memo(function LivePreview({ saved }: { saved: Setup | null }) {
  const { t } = useTranslation();
  const model = useModel();
  const { facts, parts, weather, tune } = useWizardForm();
  const { basis } = standingOf(facts, model);
  const against = saved
    ? { name: t('wizard.saved'), tune: saved }
    : { name: basisLabel(basis, t), tune: basis.tune };

  // Until the air is entered, the parts are shown in the other curve's air.
  const subject = parts && {
    name: t(weather ? 'wizard.edited' : 'wizard.sameAir'),
    tune: tune ?? { ...parts, weather: against.tune.weather },
  };
  return (
    <Stack gap="xs">
      <MixturePreview compact subject={subject} against={against} />
      <Inline style={styles.flag}>
        <LeanFlag judgement={tune && judge(tune, facts, model)} />
      </Inline>
    </Stack>
  );
});

const styles = StyleSheet.create({ flag: { justifyContent: 'center', minHeight: 20 } });
