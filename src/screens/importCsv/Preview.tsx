import { memo, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { withAssumptionsNoted } from '../../core/logbook/assumptions';
import type { Column } from '../../core/logbook/columns';
import { idOfEntry } from '../../core/logbook/entry';
import type { Answers } from '../../core/logbook/findings';
import type { Plan } from '../../core/logbook/plan';
import type { Sheet } from '../../core/logbook/sheet';
import { confirmImport, previewImport } from '../../state/logbook/import';
import { pickLogbook } from '../../state/logbook/picked';
import { services } from '../../state/services';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { JobProgress } from '../../widgets/JobProgress';
import { useFormat } from '../../widgets/useFormat';
import { useJob } from '../../widgets/useJob';
import { ColumnList } from './ColumnList';
import { Fills } from './Fills';
import { ImportPage } from './ImportPage';
import { BadRows, Sample, Summary } from './Outcome';
import { Questions } from './Questions';
import { assumptionWriter } from './wording';

type DetailsProps = {
  name: string;
  sheet: Sheet;
  plan: Plan;
  answers: Answers;
  onAnswer: (answers: Answers) => void;
  onColumns: (columns: Column[]) => void;
};

/** Memoised, so that a moving progress bar does not draw it again. */
const Details = memo(function Details({ name, sheet, plan, answers, onAnswer, onColumns }: DetailsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Summary name={name} sheet={sheet} plan={plan} />
      {plan.questions.length > 0 && (
        <Questions questions={plan.questions} answers={answers} onAnswer={onAnswer} />
      )}
      {plan.badRows.length > 0 && <BadRows badRows={plan.badRows} />}
      <Fills fills={plan.fills} onAnswer={onAnswer} />
      {plan.samples.length > 0 && (
        <Panel label={t('logbook.samples')}>
          {plan.samples.map((entry) => (
            <Sample key={idOfEntry(entry)} entry={entry} />
          ))}
        </Panel>
      )}
      <ColumnList sheet={sheet} plan={plan} onChange={onColumns} />
    </>
  );
});

type Props = { name: string; sheet: Sheet; onFailure: () => void };

export function Preview({ name, sheet: asRead, onFailure }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [sheet, setSheet] = useState(asRead);
  const [answers, setAnswers] = useState<Answers>({});
  const [planned, setPlanned] = useState<{ plan: Plan; sheet: Sheet; answers: Answers } | null>(null);
  const { run: check, fraction: checked } = useJob();
  const writing = useJob();
  const onAnswer = useCallback((more: Answers) => setAnswers((given) => ({ ...given, ...more })), []);
  const onColumns = useCallback((columns: Column[]) => setSheet((before) => ({ ...before, columns })), []);
  useEffect(() => {
    check((pace) => previewImport(sheet, answers, pace)).then(
      (plan) => plan && setPlanned({ plan, sheet, answers }),
      onFailure,
    );
  }, [check, sheet, answers, onFailure]);

  const plan = planned?.plan;
  const upToDate = planned?.sheet === sheet && planned.answers === answers;
  const count = plan ? plan.records.setups.length + plan.records.runs.length : 0;
  const { navigator } = services();

  async function confirm(confirmed: Plan) {
    const records = withAssumptionsNoted(confirmed, assumptionWriter(format, t));
    const message = { text: t('logbook.imported', { count }) };
    if (await writing.run((pace) => confirmImport(records, message, pace))) navigator.home();
  }

  function footer() {
    if (writing.fraction !== null) {
      return (
        <JobProgress label={t('logbook.writing')} fraction={writing.fraction} onCancel={writing.cancel} />
      );
    }
    if (!plan || checked) {
      return <JobProgress label={t('logbook.checking')} fraction={checked ?? 0} onCancel={navigator.back} />;
    }
    if (count === 0 && plan.waiting === 0) {
      return (
        <>
          <Text variant="small" tone="quiet" centred>
            {t('logbook.nothingNew')}
          </Text>
          <Button
            kind="primary"
            icon="upload"
            label={t('logbook.chooseOther')}
            onPress={() => pickLogbook().catch(onFailure)}
            testID="choose-file"
          />
        </>
      );
    }
    return (
      <Button
        kind="primary"
        label={plan.waiting > 0 ? t('logbook.answerFirst') : t('logbook.confirm', { count })}
        disabled={plan.waiting > 0 || !upToDate}
        onPress={() => confirm(plan)}
        testID="confirm"
      />
    );
  }

  return (
    <ImportPage footer={footer()}>
      {plan && (
        // What is being written must stay what is shown.
        <Stack gap="l" style={{ pointerEvents: writing.fraction === null ? 'auto' : 'none' }}>
          <Details {...{ name, sheet, plan, answers, onAnswer, onColumns }} />
        </Stack>
      )}
    </ImportPage>
  );
}
