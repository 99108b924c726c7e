import { useState } from 'react';
import type { Answer, Question } from '../../core/answer/answer';
import type { EngineFacts } from '../../core/facts/paddock';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { basisName } from '../../widgets/advice/basisName';
import { Working } from '../../widgets/advice/Working';
import { ChangeOver } from '../../widgets/ChangeOver';
import { AssumedSpread } from '../../widgets/here/AssumedSpread';

type Props = { facts: EngineFacts; question: Question; answer: Answer };

/** How long the answer holds, how sure it is, and where it comes from. */
export function CardWorking({ facts, question, answer }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <Stack gap="s">
      <ChangeOver facts={facts} question={question} />
      <AssumedSpread facts={facts} question={question} />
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
