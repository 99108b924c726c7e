import type { Question } from '../../core/answer/answer';
import { type Shortage, shortagesOf } from '../../core/parts/shortage';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { useFormat } from '../useFormat';
import { shortageText } from './shortageText';

export function ShortageBanner({ shortage }: { shortage: Shortage }) {
  const { t } = useTranslation();
  const { title, lines } = shortageText(shortage, useFormat(), t);
  return <Banner tone="caution" title={title} text={lines.join('\n')} testID="shortage" />;
}

/** The sizes that the team has too few of in today's air. */
export function Shortages({ question }: { question: Question | null }) {
  const karts = useStore(({ paddock }) => paddock.karts);
  const model = useModel();
  return (question ? shortagesOf(karts, question, model) : []).map((shortage) => (
    <ShortageBanner key={`${shortage.family} ${shortage.jet}`} shortage={shortage} />
  ));
}
