import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseSource } from '../../core/recommend/source';
import type { Setup } from '../../core/records/setup';
import { useModel } from '../../state/answers/model';
import { useTrusted } from '../../state/trusted';
import { Inline, Stack } from '../../ui/Layout';
import { sourceLabel } from '../../widgets/advice/sourceName';
import { LeanFlag } from '../../widgets/mixture/LeanFlag';
import { MixturePreview } from '../../widgets/mixture/MixturePreview';
import type { DraftForm } from '../../widgets/setup/useSetupDraft';
import { useDraftWarnings } from './useDraftWarnings';

/** The draft's curve against the saved setup or, for a new one, against what advice would start from. */
export function LivePreview({ form, saved }: { form: DraftForm; saved: Setup | null }) {
  const { t } = useTranslation();
  const model = useModel();
  const { draft, parts, weather, tune } = form;
  const { presetId, evo, restrictor } = draft;
  const trusted = useTrusted(draft.kartId);
  const lean = useDraftWarnings(draft, tune, saved);
  const against = useMemo(() => {
    if (saved) return { name: t('wizard.saved'), tune: saved };
    const source = chooseSource({ presetId, evo, restrictor }, trusted, model);
    return { name: sourceLabel(source, t), tune: source.snapshot.tune };
  }, [saved, trusted, presetId, evo, restrictor, model, t]);

  // Until the air is entered, the parts are shown in the other curve's air.
  const air = weather ?? against.tune.weather;
  const subject = parts
    ? { name: t(weather ? 'wizard.edited' : 'wizard.sameAir'), tune: { ...parts, weather: air } }
    : null;
  return (
    <Stack gap="xs">
      <MixturePreview compact subject={subject} against={against} />
      <Inline style={{ justifyContent: 'center', minHeight: 20 }}>
        <LeanFlag warnings={lean?.warnings} />
      </Inline>
    </Stack>
  );
}
