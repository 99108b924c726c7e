import { useTranslation } from 'react-i18next';
import type { Judgement } from '../../core/answer/judge';
import { Flag } from '../../ui/Flag';
import { gravest } from './LeanWarnings';

/** The gravest warning in a few words, for where there is no room for its banner. */
export function LeanFlag({ judgement }: { judgement: Judgement | null | undefined }) {
  const { t } = useTranslation();
  if (!judgement) return null;
  const level = gravest(judgement.warnings)?.level;
  if (level === 'danger') return <Flag tone="lean" text={t('mixture.level.danger')} testID="flag-danger" />;
  if (judgement.markedLean)
    return <Flag tone="lean" text={t('mixture.markedLean')} testID="flag-marked-lean" />;
  if (level === 'caution')
    return <Flag tone="caution" text={t('mixture.level.caution')} testID="flag-caution" />;
  return (
    judgement.leanWithoutAir && (
      <Flag tone="caution" text={t('mixture.leanWithoutAir')} testID="flag-lean-without-air" />
    )
  );
}
