import { useState } from 'react';
import { answer, type Question } from '../../core/answer/answer';
import { jetsBeside } from '../../core/here/entry';
import { jettingOf } from '../../core/records/pick';
import type { Jetting } from '../../core/records/tune';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { Columns, Stack } from '../../ui/Layout';
import { Delta } from '../../widgets/mixture/Delta';
import { LeanWarnings } from '../../widgets/mixture/LeanWarnings';
import type { NamedEntry } from './entries';

type Props = {
  entry: NamedEntry;
  parts: Jetting;
  question: Question;
  onFit: (parts: Jetting) => void;
  onOther: () => void;
};

/** A main jet one size either side of these parts, judged before it goes in. */
export function TestJet({ entry: { facts }, parts, question, onFit, onOther }: Props) {
  const { t } = useTranslation();
  const model = useModel();
  const [jet, setJet] = useState<number | null>(null);
  const entered = jet === null ? null : { ...jettingOf(parts), mainJet: jet };
  const outcome = entered && answer(facts, { ...question, entered }, model).ifLeft;
  return (
    <Stack gap="s">
      <Field label={t('today.testJet')}>
        <Columns minWidth={70}>
          {jetsBeside(parts.mainJet, facts, model).map((size) => (
            <Chip
              key={size}
              label={String(size)}
              selected={size === jet}
              onPress={() => setJet(size === jet ? null : size)}
              testID={`test-jet-${size}`}
            />
          ))}
          <Button label={t('today.otherParts')} onPress={onOther} testID="correct-fitted" />
        </Columns>
      </Field>
      {entered && outcome && (
        <>
          <Delta pct={outcome.deltas.high} mainJet={entered.mainJet} testID="test-jet-mixture" />
          <LeanWarnings judgement={outcome} mainJet={entered.mainJet} />
          <Button
            icon="check"
            label={t('today.fittedJet', { jet: entered.mainJet })}
            onPress={() => onFit(entered)}
            testID="fit-test-jet"
          />
        </>
      )}
    </Stack>
  );
}
