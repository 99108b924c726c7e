import { useState } from 'react';
import { type EngineFacts, nameOf } from '../../core/facts/paddock';
import { type Symptom, symptomStep } from '../../core/plan/symptomStep';
import type { Jetting } from '../../core/records/tune';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { recordFitted } from '../../state/fittings/fittings';
import { runConditions } from '../../state/here/runConditions';
import { useToday } from '../../state/here/today';
import { judgeRun } from '../../state/runs/runs';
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

  const trial = step?.trial && {
    ...step.trial.outcome,
    change: t('advice.change', {
      part: t(`terms.field.${step.trial.part}`),
      from: format.bare(step.trial.part, step.before[step.trial.part]),
      to: partText(step.trial.part, step.trial.to, format, t),
    }),
  };

  async function fit(parts: Jetting, change: string) {
    const fits = [{ facts, name, parts, weather: runConditions().weather }];
    if (await recordFitted(fits, { text: t('guide.noted', { name, change }) })) onFitted();
  }

  function logLean(parts: Jetting) {
    const details = { ...runConditions('lean'), verdict: 'lean' as const };
    const done = t('today.logged', { name, verdict: t('terms.verdict.lean'), jet: parts.mainJet });
    judgeRun(
      { facts, name, parts, details },
      { text: details.weather ? done : t('today.withoutAir', { done }) },
    );
  }

  return (
    <>
      <Panel label={t('guide.tryOn', { name })}>
        {trial ? (
          <>
            <Text variant="title" testID="symptom-step">
              {trial.change}
            </Text>
            <LeanWarnings judgement={trial} mainJet={trial.tune.mainJet} />
            <Text variant="small" tone="quiet" testID="judged-in">
              {question
                ? t('guide.judgedIn', { air: airSummary(question.weather, t, format) })
                : t('guide.judgedWithoutAir')}
            </Text>
          </>
        ) : (
          <Text testID="no-step">{t(step ? 'guide.noStep' : 'guide.unknownParts')}</Text>
        )}
        {step?.leanToLog ? (
          <Button
            kind="lean"
            label={t('guide.logLean', { jet: step.before.mainJet })}
            onPress={() => logLean(step.before)}
            testID="log-lean"
          />
        ) : (
          trial && (
            <Button
              icon="check"
              label={t('today.fitted')}
              onPress={() => fit(trial.tune, trial.change)}
              testID="fit-step"
            />
          )
        )}
        <Button
          compact
          icon="parts"
          label={t('today.sayFitted')}
          onPress={() => setCorrecting(true)}
          testID="correct-fitted"
        />
      </Panel>
      {step && trial && (
        <MixturePreview
          subject={{ name: trial.change, tune: trial.tune }}
          against={{ name, tune: step.before }}
        />
      )}
      {correcting && <FittedDialog facts={facts} name={name} onClose={() => setCorrecting(false)} />}
    </>
  );
}
