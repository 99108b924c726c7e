import { useTranslation } from 'react-i18next';
import { judge } from '../../core/answer/judge';
import { standingOf } from '../../core/answer/standing';
import type { Setup } from '../../core/records/setup';
import { useModel } from '../../state/answers/model';
import { Inline, Stack } from '../../ui/Layout';
import { basisLabel } from '../../widgets/advice/basisName';
import { LeanFlag } from '../../widgets/mixture/LeanFlag';
import { MixturePreview } from '../../widgets/mixture/MixturePreview';
import type { DraftForm } from '../../widgets/setup/useSetupDraft';

/** The draft's curve against the saved setup or, for a new one, against what advice would start from. */
export function LivePreview({ form, saved }: { form: DraftForm; saved: Setup | null }) {
  const { t } = useTranslation();
  const model = useModel();
  const { facts, parts, weather, tune } = form;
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
      <Inline style={{ justifyContent: 'center', minHeight: 20 }}>
        <LeanFlag judgement={tune && judge(tune, facts, model)} />
      </Inline>
    </Stack>
  );
}
