import { memo, type ReactNode } from 'react';
import type { Sheet } from '../../core/logbook/columns/sheet';
import { useTranslation } from '../../i18n/useTranslation';
import { confirmImport } from '../../state/logbook/confirm';
import type { Choices } from '../../state/logbook/layouts';
import type { Planned } from '../../state/logbook/plan';
import { services } from '../../state/services';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Moves } from '../../widgets/answer/Moves';
import { JobProgress } from '../../widgets/JobProgress';
import { useFormat } from '../../widgets/useFormat';
import { useJob } from '../../widgets/useJob';
import { ColumnList } from './ColumnList';
import { Corrections } from './Corrections';
import { Fills } from './Fills';
import { ImportPage } from './ImportPage';
import { NewRows } from './NewRows';
import { BadRows, Summary } from './Outcome';
import { Questions } from './Questions';
import { usePlan } from './usePlan';
import { assumptionWriter } from './wording';

/** More would leave a small phone no room for the rest, and go at the top instead. */
const MOVES_IN_FOOTER = 3;

type DetailsProps = Omit<ReturnType<typeof usePlan>, 'taken' | 'checked' | 'moves'> & {
  name: string;
  plan: Planned;
};

/** Memoised, so that a moving progress bar does not draw it again. */
const Details = memo(function Details({
  name,
  plan,
  answers,
  ticks,
  onAnswer,
  onColumns,
  onTick,
}: DetailsProps) {
  return (
    <>
      <Summary name={name} plan={plan} />
      {plan.questions.length > 0 && (
        <Questions questions={plan.questions} answers={answers} onAnswer={onAnswer} />
      )}
      <Corrections plan={plan} ticks={ticks} onTick={onTick} />
      {plan.badRows.length > 0 && <BadRows badRows={plan.badRows} />}
      {plan.added.length > 0 && <NewRows plan={plan} />}
      <Fills fills={plan.fills} onAnswer={onAnswer} />
      <ColumnList plan={plan} onChange={onColumns} />
    </>
  );
});

type Props = {
  name: string;
  sheet: Sheet;
  choices: Choices;
  /** The button that is offered when there is nothing to import. */
  chooseFile: ReactNode;
  onDone: () => void;
  onExit?: () => void;
  onFailure: (error: unknown) => void;
};

export function Preview({ name, sheet, choices, chooseFile, onDone, onExit, onFailure }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { plan, taken, checked, moves, ...details } = usePlan(sheet, choices, onFailure);
  const writing = useJob();

  function footer() {
    if (writing.fraction !== null) {
      return (
        <JobProgress label={t('logbook.writing')} fraction={writing.fraction} onCancel={writing.cancel} />
      );
    }
    if (!plan || checked) {
      return (
        <JobProgress
          label={t('logbook.checking')}
          fraction={checked ?? 0}
          onCancel={onExit ?? services().navigator.back}
        />
      );
    }
    if (!taken) {
      const label = t(plan.waiting > 0 ? 'logbook.answerFirst' : 'logbook.checking');
      return <Button kind="primary" label={label} disabled onPress={onDone} testID="confirm" />;
    }
    const count = taken.added.length + new Set(taken.corrections.map(({ line }) => line)).size;
    if (count === 0) {
      return (
        <>
          <Text variant="small" tone="quiet" centred>
            {t('logbook.nothingNew')}
          </Text>
          {chooseFile}
        </>
      );
    }
    const adds = taken.added.length > 0;
    const confirm = async () => {
      const message = { text: t(adds ? 'logbook.imported' : 'logbook.corrected', { count }) };
      if (await writing.run((pace) => confirmImport(plan, taken, assumptionWriter(format, t), message, pace)))
        onDone();
    };
    return (
      <>
        {moves.length <= MOVES_IN_FOOTER && <Moves moves={moves} />}
        <Button
          kind="primary"
          label={t(adds ? 'logbook.confirm' : 'logbook.correct', { count })}
          onPress={confirm}
          testID="confirm"
        />
      </>
    );
  }

  return (
    <ImportPage footer={footer()} onExit={onExit}>
      {plan && (
        // What is being written must stay what is shown.
        <Stack gap="l" style={{ pointerEvents: writing.fraction === null ? 'auto' : 'none' }}>
          {moves.length > MOVES_IN_FOOTER && <Moves moves={moves} />}
          <Details {...details} name={name} plan={plan} />
        </Stack>
      )}
    </ImportPage>
  );
}
