import { useTranslation } from 'react-i18next';
import type { LeanWarning } from '../../core/mixture/warnings';
import type { Snapshot } from '../../core/records/origin';
import { useModel } from '../../state/answers/model';
import { Banner } from '../../ui/Banner';
import { sourceName } from '../advice/sourceName';
import { useFormat } from '../useFormat';

const TONES = { note: 'info', caution: 'caution', danger: 'lean' } as const;

/** The gravest first, or nothing. */
export const gravest = (warnings: readonly LeanWarning[]) =>
  warnings.find(({ level }) => level === 'danger') ??
  warnings.find(({ level }) => level === 'caution') ??
  warnings[0];

/** One banner for all the lean bands, as grave as the worst of them. */
export function LeanWarnings({ warnings, against }: { warnings: readonly LeanWarning[]; against: Snapshot }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { law } = useModel();
  const worst = gravest(warnings);
  if (!worst) return null;
  const sentences: string[] = [
    ...warnings.map(({ band, leanPct }) => t(`mixture.leanIn.${band}`, { amount: format.percent(leanPct) })),
    t('mixture.against', { source: sourceName(against, t) }),
  ];
  if (worst.law !== law) sentences.push(t('mixture.byVenturi'));
  return (
    <Banner
      testID={`lean-${worst.level}`}
      tone={TONES[worst.level]}
      title={t(`mixture.level.${worst.level}`)}
      text={sentences.join(' ')}
    />
  );
}
