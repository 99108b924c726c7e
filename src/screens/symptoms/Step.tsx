import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type EngineFacts, nameOf } from '../../core/facts/paddock';
import { type Symptom, symptomStep } from '../../core/plan/symptomStep';
import { useModel } from '../../state/answers/model';
import { recordFitted } from '../../state/fittings/fittings';
import { runConditions } from '../../state/here/runConditions';
import { useToday } from '../../state/here/today';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { airSummary } from '../../widgets/air/airText';
import { FittedDialog } from '../../widgets/karts/FittedDialog';
import { LeanWarnings } from '../../widgets/mixture/LeanWarnings';
import { MixturePreview } from '../../widgets/mixture/MixturePreview';
import { engineName, partText } from '../../widgets/tune/names';
import { useFormat } from '../../widgets/useFormat';

type Props = { facts: EngineFacts; symptom: Symptom; onFitted: () => void };

/** The first change to try on one kart, judged before it is made. */
export function Step({ facts, symptom, onFitted }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { question } = useToday();
  const [correcting, setCorrecting] = useState(false);
  const step = symptomStep(facts, symptom, question, useModel());
  const name = nameOf(facts) || engineName(facts.type, t);

  function content() {
    if (!step?.trial) return <Text testID="no-step">{t(step ? 'guide.noStep' : 'guide.unknownParts')}</Text>;
    const { part, to, outcome } = step.trial;
    const { tune } = outcome;
    const change = t('advice.change', {
      part: t(`terms.field.${part}`),
      from: format.bare(part, step.before[part]),
      to: partText(part, to, format, t),
    });
    const fit = async () =>
      (await recordFitted([{ facts, name, parts: tune, weather: runConditions().weather }], {
        text: t('guide.noted', { name, change }),
      })) && onFitted();
    return (
      <>
        <Text variant="title" testID="symptom-step">
          {change}
        </Text>
        <LeanWarnings judgement={outcome} mainJet={tune.mainJet} />
        <Text variant="small" tone="quiet" testID="judged-in">
          {question
            ? t('guide.judgedIn', { air: airSummary(tune.weather, t, format) })
            : t('guide.judgedWithoutAir')}
        </Text>
        <Button icon="check" label={t('today.fitted')} onPress={fit} testID="fit-step" />
        <MixturePreview subject={{ name: change, tune }} against={{ name, tune: step.before }} />
      </>
    );
  }

  return (
    <Panel label={t('guide.tryOn', { name })}>
      {content()}
      <Button
        compact
        icon="parts"
        label={t('today.sayFitted')}
        onPress={() => setCorrecting(true)}
        testID="correct-fitted"
      />
      {correcting && <FittedDialog facts={facts} name={name} onClose={() => setCorrecting(false)} />}
    </Panel>
  );
}
