import type { Question } from '../../core/answer/answer';
import { nameOf } from '../../core/facts/paddock';
import { type Shortage, shortagesOf } from '../../core/parts/shortage';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { mixtureText } from '../mixture/mixtureText';
import { useFormat } from '../useFormat';

export function ShortageBanner({ shortage: { jet, have, needed, without } }: { shortage: Shortage }) {
  const { t } = useTranslation();
  const format = useFormat();
  const lines = without.map(({ facts, instead }) =>
    instead
      ? t('garage.shortage.instead', {
          name: nameOf(facts),
          jet: instead.jet,
          mixture: mixtureText(instead.jet, instead.deltaPct, format, t),
        })
      : t('garage.shortage.none', { name: nameOf(facts), jet }),
  );
  return (
    <Banner
      tone="caution"
      title={t('garage.shortage.title', { jet, have, needed })}
      text={lines.join('\n')}
      testID="shortage"
    />
  );
}

/** The sizes that the team has too few of in today's air. */
export function Shortages({ question }: { question: Question | null }) {
  const karts = useStore(({ paddock }) => paddock.karts);
  const model = useModel();
  return (question ? shortagesOf(karts, question, model) : []).map((shortage) => (
    <ShortageBanner key={`${shortage.family} ${shortage.jet}`} shortage={shortage} />
  ));
}
