import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Answer, Question } from '../../core/answer/answer';
import type { EngineFacts } from '../../core/facts/paddock';
import { assumedSpread } from '../../core/here/entry';
import { useModel } from '../../state/answers/model';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { basisName } from '../../widgets/advice/basisName';
import { Working } from '../../widgets/advice/Working';
import { ChangeOver } from '../../widgets/ChangeOver';
import { useFormat } from '../../widgets/useFormat';

type Props = { facts: EngineFacts; question: Question; answer: Answer };

/** How long the answer holds, how sure it is, and where it comes from. */
export function CardWorking({ facts, question, answer }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const spread = assumedSpread(facts, question, useModel());
  return (
    <Stack gap="s">
      <ChangeOver facts={facts} question={question} />
      {spread && (
        <Text variant="small" testID="assumed-spread">
          {t('today.assumed', { from: format.number(spread.from, 1), to: format.number(spread.to, 1) })}
        </Text>
      )}
      <Text variant="small" tone="quiet" testID="basis">
        {t('advice.from', { basis: basisName(answer.basis, t) })}
      </Text>
      <Button
        compact
        kind="quiet"
        icon={open ? 'collapse' : 'expand'}
        label={t('today.working')}
        onPress={() => setOpen(!open)}
        testID="show-working"
      />
      {open && <Working split={answer.split} />}
    </Stack>
  );
}
