import { useState } from 'react';
import type { Question } from '../../core/answer/answer';
import { VERDICTS, type Verdict } from '../../core/records/run';
import type { Jetting } from '../../core/records/tune';
import { useTranslation } from '../../i18n/useTranslation';
import { services } from '../../state/services';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Columns } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { AirSummary } from '../../widgets/air/AirSummary';
import { FittedDialog } from '../../widgets/karts/FittedDialog';
import { Dialog } from '../../widgets/Page';
import { WasItLean } from '../../widgets/runs/WasItLean';
import { carburetorName } from '../../widgets/tune/names';
import { NotSure } from '../../widgets/verdict/NotSure';
import { BestParts } from './BestParts';
import { CardAnswer } from './CardAnswer';
import { CardWorking } from './CardWorking';
import type { NamedEntry } from './entries';
import { fit } from './record';
import { TestJet } from './TestJet';

type Props = {
  entry: NamedEntry;
  question: Question | null;
  /** Opened only for the questions that lead to a verdict. */
  notSure: boolean;
  onJudge: (entry: NamedEntry, verdict: Verdict) => Promise<boolean>;
  onClose: () => void;
};

export function KartCard({ entry, question, notSure, onJudge, onClose }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState<'fitted' | 'verdict' | null>(null);
  const { facts, name, answer, toFit, ranOn } = entry;
  const { kart, type } = facts;
  const onFit = async (parts: Jetting) => (await fit(entry, parts, t)) && onClose();
  const onVerdict = async (verdict: Verdict) => (await onJudge(entry, verdict)) && onClose();
  const { navigator } = services();
  const ofKart = kart ? { kartId: kart.id } : {};
  const leavingFor = (open: () => void) => () => {
    onClose();
    open();
  };

  if (notSure || asking === 'verdict')
    return (
      <NotSure evo={type.evo} onVerdict={onVerdict} onClose={notSure ? onClose : () => setAsking(null)} />
    );
  if (asking === 'fitted') return <FittedDialog facts={facts} name={name} onClose={onClose} />;
  return (
    <Dialog
      title={name}
      onClose={onClose}
      testID="opened-card"
      footer={
        toFit && (
          <Button
            kind="primary"
            icon="check"
            label={
              answer?.confirmCarburetor
                ? t('today.fittedIn', { carburetor: carburetorName(type.evo, t) })
                : t('today.fittedJet', { jet: toFit.mainJet })
            }
            onPress={() => onFit(toFit)}
            testID="fitted"
          />
        )
      }
    >
      {question && <AirSummary weather={question.weather} />}
      {answer && <CardAnswer entry={entry} answer={answer} />}
      <WasItLean about={(doubted) => doubted.facts.engine?.id === facts.engine?.id} />
      {answer && <BestParts answer={answer} onFit={onFit} />}
      {question && ranOn ? (
        <TestJet
          entry={entry}
          parts={ranOn}
          question={question}
          onFit={onFit}
          onOther={() => setAsking('fitted')}
        />
      ) : (
        <Button
          icon="parts"
          label={t('today.sayFitted')}
          onPress={() => setAsking('fitted')}
          testID="correct-fitted"
        />
      )}
      {ranOn && (
        <Field label={t(question?.wet ? 'today.howWet' : 'today.howDry', { jet: ranOn.mainJet })}>
          <Columns minWidth={70}>
            {VERDICTS.map((verdict) => (
              <Button
                key={verdict}
                kind={verdict}
                label={t(`terms.verdict.${verdict}`)}
                onPress={() => onVerdict(verdict)}
                testID={`verdict-${verdict}`}
              />
            ))}
          </Columns>
          <Button
            compact
            kind="quiet"
            icon="guide"
            label={t('notSure.title')}
            onPress={() => setAsking('verdict')}
            testID="not-sure"
          />
        </Field>
      )}
      {question && answer && <CardWorking facts={facts} question={question} answer={answer} />}
      <Panel rows>
        {kart && (
          <Row
            icon="garage"
            label={t('today.openKart')}
            onPress={leavingFor(() => navigator.open('kart', { kartId: kart.id }))}
            testID="open-kart"
          />
        )}
        <Row
          icon="chart"
          label={t('today.openChart')}
          onPress={leavingFor(() => navigator.open('jetChart', ofKart))}
          testID="open-jet-chart"
        />
        <Row
          icon="guide"
          label={t('guide.symptoms')}
          onPress={leavingFor(() => navigator.open('symptoms', ofKart))}
          testID="open-symptoms"
        />
      </Panel>
    </Dialog>
  );
}
