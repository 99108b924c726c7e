import type { TFunction } from 'i18next';
import { groovesOf } from '../../core/mixture/needle';
import { canonicalPartName } from '../../core/parts/names';
import type { Step } from '../../core/setupDraft';
import { isEngineComplete } from '../../core/tuneDraft';
import { inRange } from '../../core/units/quantities';
import type { Format } from '../../i18n/format';
import { currentModel } from '../../state/answers/model';
import { airBlocker } from '../air/airText';
import type { DraftForm } from './useSetupDraft';

const NUMBERS = {
  engine: { needed: ['fuelDensity', 'oilPercent'], optional: ['ethanolPercent'] },
  carburetor: { needed: ['mainJet', 'airScrewTurns', 'idleJet', 'floatWeight'], optional: [] },
  track: { needed: [], optional: ['lengthM', 'lapTimeS', 'maxSpeedKmh'] },
} as const;

/** Why a step is not complete, to stand beside the button that it disables. Null if it is. */
export function blockerText(form: DraftForm, step: Step, format: Format, t: TFunction): string | null {
  const { draft, complete, air, lapTooFast } = form;
  if (complete[step] || step === 'review') return null;
  if (step === 'weather') return airBlocker(air, t, format);
  const model = currentModel();
  if (step === 'engine' && !isEngineComplete(draft, model)) return t('tune.restrictorNeeded');
  const { needed, optional } = NUMBERS[step];
  const field =
    [...needed, ...optional.filter((name) => draft[name] !== null)].find(
      (name) => !inRange(name, draft[name] ?? Number.NaN),
    ) ?? (['needle', 'atomizer'] as const).find((part) => !canonicalPartName(draft[part]));
  if (field) return t('wizard.check', { field: t(`terms.field.${field}`) });
  if (step === 'carburetor')
    return t('tune.tooFewGrooves', { needle: draft.needle, grooves: groovesOf(draft.needle, model) });
  return t(lapTooFast ? 'wizard.lapTooFast' : 'wizard.lengthNeedsName');
}
