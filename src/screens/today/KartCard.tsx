import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Question } from '../../core/answer/answer';
import { VERDICTS, type Verdict } from '../../core/records/run';
import type { Jetting } from '../../core/records/tune';
import { services } from '../../state/services';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Columns } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { AirSummary } from '../../widgets/air/AirSummary';
import { FittedDialog } from '../../widgets/karts/FittedDialog';
import { Dialog } from '../../widgets/Page';
import { carburetorName } from '../../widgets/tune/names';
import { NotSureButton } from '../../widgets/verdict/NotSureButton';
import { BestParts } from './BestParts';
import { CardAnswer } from './CardAnswer';
import { CardWorking } from './CardWorking';
import { fit, logVerdict } from './record';
import { TestJet } from './TestJet';
import type { NamedEntry } from './useEntries';

type Props = { entry: NamedEntry; question: Question | null; onClose: () => void };

export function KartCard({ entry, question, onClose }: Props) {
  const { t } = useTranslation();
  const [correcting, setCorrecting] = useState(false);
  const { facts, name, answer, toFit, ranOn } = entry;
  const { kart, type } = facts;
  const onFit = async (parts: Jetting) => (await fit(entry, parts, t)) && onClose();
  const onVerdict = async (verdict: Verdict) => (await logVerdict(entry, verdict, t)) && onClose();
  const { navigator } = services();
  const ofKart = kart ? { kartId: kart.id } : {};
  const leavingFor = (open: () => void) => () => {
    onClose();
    open();
  };

  if (correcting) return <FittedDialog facts={facts} name={name} onClose={onClose} />;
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
      {answer && <BestParts answer={answer} onFit={onFit} />}
      {question && ranOn ? (
        <TestJet
          entry={entry}
          parts={ranOn}
          question={question}
          onFit={onFit}
          onOther={() => setCorrecting(true)}
        />
      ) : (
        <Button
          icon="parts"
          label={t('today.sayFitted')}
          onPress={() => setCorrecting(true)}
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
          <NotSureButton evo={type.evo} onVerdict={onVerdict} />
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
