import { useTranslation } from 'react-i18next';
import type { LeanWarning } from '../../core/mixture/warnings';
import { Flag } from '../../ui/Flag';
import { gravest } from './LeanWarnings';

/** The gravest warning in a few words, for where there is no room for its banner. */
export function LeanFlag({ warnings = [] }: { warnings?: readonly LeanWarning[] }) {
  const { t } = useTranslation();
  const level = gravest(warnings)?.level;
  if (!level || level === 'note') return null;
  return (
    <Flag
      tone={level === 'danger' ? 'lean' : 'caution'}
      text={t(`mixture.level.${level}`)}
      testID={`flag-${level}`}
    />
  );
}
