import type { Judgement } from '../../core/answer/judge';
import type { LeanWarning } from '../../core/mixture/warnings';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { Banner } from '../../ui/Banner';
import { basisName } from '../advice/basisName';
import { useFormat } from '../useFormat';
import { mixtureText } from './mixtureText';

const TONES = { note: 'info', caution: 'caution', danger: 'lean' } as const;

/** The gravest first, or nothing. */
export const gravest = (warnings: readonly LeanWarning[]) =>
  warnings.find(({ level }) => level === 'danger') ??
  warnings.find(({ level }) => level === 'caution') ??
  warnings[0];

/** All that a judgement holds against a tune with this main jet. The lean bands share one banner, as grave as the worst. */
export function LeanWarnings({ judgement, mainJet }: { judgement: Judgement; mainJet: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { law } = useModel();
  const { warnings, against, markedLean, leanWithoutAir } = judgement;
  const worst = gravest(warnings);
  const bands = warnings.map(({ band, leanPct }) =>
    t(`mixture.leanIn.${band}`, {
      amount: band === 'high' ? mixtureText(mainJet, -leanPct, format, t) : format.percent(leanPct),
    }),
  );
  return (
    <>
      {worst && (
        <Banner
          testID={`lean-${worst.level}`}
          tone={TONES[worst.level]}
          title={t(`mixture.level.${worst.level}`)}
          text={[
            ...bands,
            t('mixture.against', { basis: basisName(against, t) }),
            ...(worst.law === law ? [] : [t('mixture.byVenturi')]),
          ].join(' ')}
        />
      )}
      {markedLean && (
        <Banner
          tone="lean"
          testID="marked-lean"
          title={t('mixture.markedLean')}
          text={t('mixture.markedLeanDetail')}
        />
      )}
      {leanWithoutAir && (
        <Banner
          tone="caution"
          testID="lean-without-air"
          title={t('mixture.leanWithoutAir')}
          text={t('mixture.leanWithoutAirDetail')}
        />
      )}
    </>
  );
}
