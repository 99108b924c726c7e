import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { answer, type Question } from '../../core/answer/answer';
import { standingOf } from '../../core/answer/standing';
import { type EngineFacts, nameOf } from '../../core/facts/paddock';
import { type Shortage, shortagesOf } from '../../core/parts/shortage';
import { useModel } from '../../state/answers/model';
import { recordFitted } from '../../state/fittings/fittings';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { mixtureText } from '../mixture/mixtureText';
import { useFormat } from '../useFormat';

export function useShortages(question: Question | null): Shortage[] {
  const karts = useStore(({ paddock }) => paddock.karts);
  const model = useModel();
  return useMemo(() => (question ? shortagesOf(karts, question, model) : []), [karts, question, model]);
}

function FitInstead({ facts, jet, question }: { facts: EngineFacts; jet: number; question: Question }) {
  const { t } = useTranslation();
  const model = useModel();
  const name = nameOf(facts);
  if (standingOf(facts, model).fitted?.mainJet === jet) return null;
  function fit() {
    const { toRun } = answer(facts, question, model);
    if (toRun)
      recordFitted([{ facts, name, parts: { ...toRun.jetting, mainJet: jet }, weather: question.weather }], {
        text: t('garage.fitted.noted'),
        name,
      });
  }
  return (
    <Button
      compact
      icon="check"
      label={t('garage.shortage.fitted', { name, jet })}
      onPress={fit}
      testID="fitted-instead"
    />
  );
}

/** With today's `question`, each jet that it names can be noted as fitted. */
export function ShortageBanner({ shortage, question }: { shortage: Shortage; question?: Question | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { jet, have, needed, without } = shortage;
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
    >
      {without.map(
        ({ facts, instead }) =>
          question &&
          instead && <FitInstead key={facts.kart?.id} facts={facts} jet={instead.jet} question={question} />,
      )}
    </Banner>
  );
}

/** The sizes that the team has too few of in today's air. */
export function Shortages({ question }: { question: Question | null }) {
  return useShortages(question).map((shortage) => (
    <ShortageBanner key={`${shortage.family} ${shortage.jet}`} shortage={shortage} question={question} />
  ));
}
