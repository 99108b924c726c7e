import type { TFunction } from 'i18next';
import { Fragment } from 'react';
import { withMark } from '../../core/logbook/cells/values';
import { type Answers, type Question, questionId } from '../../core/logbook/questions';
import { instantOf, readDate, readTime } from '../../core/text/dates';
import { UNITS } from '../../core/units/units';
import type { Format } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../../ui/Button';
import { Choice, type Option } from '../../ui/Choice';
import { Stack } from '../../ui/Layout';
import { Divider, Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { QuantityField } from '../../widgets/QuantityField';
import { modelName } from '../../widgets/tune/names';
import { useFormat } from '../../widgets/useFormat';
import { FirstOf } from './FirstOf';
import { excerpt } from './wording';

const labelled = <Value extends string>(values: readonly Value[], label: (value: Value) => string) =>
  values.map((value): Option<string> => ({ value, label: label(value) }));

function optionsOf(question: Question, format: Format, t: TFunction): Option<string>[] {
  const { example = '' } = question;
  switch (question.kind) {
    case 'dateOrder':
      return labelled(question.options, (order) => {
        const instant = readDate(example, order);
        return instant === null ? t(`logbook.answer.${order}`) : format.date(new Date(instant).toISOString());
      });
    case 'unit':
      return labelled(question.options, (unit) => UNITS[unit].symbol);
    case 'mark':
      return labelled(question.options, (mark) =>
        format.number(Number.parseFloat(withMark(example, mark).replace(',', '.')), 3, 0),
      );
    case 'engine':
      return labelled(question.options, (id) => (id === 'skip' ? t('logbook.answer.skip') : modelName(id)));
    case 'evo':
      return labelled(question.options, (generation) => t(`terms.carburetor.${generation}`));
    case 'restrictor':
      return labelled(question.options, (restrictor) => t(`terms.restrictor.${restrictor}`));
    case 'kart':
      return labelled(question.options, (name) => name || t('logbook.answer.noKart'));
    case 'half':
      return labelled(question.options, (half) => {
        const seconds = readTime(`${question.subject} ${half}`)?.seconds ?? 0;
        return format.time(new Date(instantOf(1, seconds)).toISOString());
      });
    case 'verdict':
    case 'verdictNote':
      return labelled(question.options, (verdict) =>
        verdict === 'none' || verdict === 'ignore'
          ? t(`logbook.answer.${verdict}`)
          : t(`terms.verdict.${verdict}`),
      );
    default:
      return labelled(question.options, (answer) => t(`logbook.answer.${answer}`));
  }
}

/** The kinds that are asked for each kart or track, and so may have one answer for all. */
const REPEATED: readonly Question['kind'][] = [
  'kart',
  'engine',
  'evo',
  'restrictor',
  'pressureKind',
  'altitude',
];

type Props = { questions: readonly Question[]; answers: Answers; onAnswer: (answers: Answers) => void };

function QuestionField({ question, questions, answers, onAnswer }: Props & { question: Question }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind } = question;
  const id = questionId(question);
  const answer = answers[id];
  const subject = excerpt(question.subject);
  const label = t(`logbook.ask.${kind}`, { subject, example: excerpt(question.example) });
  const repeated = REPEATED.includes(kind);
  const others =
    repeated && typeof answer === 'string'
      ? questions.filter(
          (other) =>
            other.kind === kind &&
            answers[questionId(other)] === undefined &&
            other.options.some((option) => option === answer),
        )
      : [];
  return (
    <Stack gap="xs" testID="question">
      {repeated && subject ? <Text variant="heading">{subject}</Text> : null}
      {kind === 'altitude' ? (
        <QuantityField
          field="altitudeM"
          label={label}
          value={typeof answer === 'number' ? answer : null}
          onChange={(value) => onAnswer({ [id]: value ?? undefined })}
          start={0}
          testID="answer-altitude"
        />
      ) : (
        <Choice
          compact
          label={label}
          options={optionsOf(question, format, t)}
          value={typeof answer === 'string' ? answer : null}
          onChange={(value) => onAnswer({ [id]: value })}
          testID={`answer-${kind}`}
        />
      )}
      {others.length > 0 && (
        <Button
          compact
          kind="quiet"
          icon="duplicate"
          label={t('logbook.sameForRest')}
          onPress={() => onAnswer(Object.fromEntries(others.map((other) => [questionId(other), answer])))}
          testID="same-for-rest"
        />
      )}
    </Stack>
  );
}

export function Questions(props: Props) {
  const { t } = useTranslation();
  return (
    <FirstOf items={props.questions}>
      {(shown) => (
        <Panel label={t('logbook.questions')}>
          {shown.map((question, index) => (
            <Fragment key={questionId(question)}>
              {index > 0 && <Divider />}
              <QuestionField {...props} question={question} />
            </Fragment>
          ))}
        </Panel>
      )}
    </FirstOf>
  );
}
