import type { Question } from '../../core/answer/answer';
import type { EngineFacts } from '../../core/facts/paddock';
import { assumedSpread } from '../../core/here/entry';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { Text } from '../../ui/Text';
import { useFormat } from '../useFormat';

/** How far assumed air could move the jet. It draws nothing for air that is all measured. */
export function AssumedSpread({ facts, question }: { facts: EngineFacts; question: Question }) {
  const { t } = useTranslation();
  const format = useFormat();
  const spread = assumedSpread(facts, question, useModel());
  return (
    spread && (
      <Text variant="small" testID="assumed-spread">
        {t('today.assumed', { from: format.number(spread.from, 1), to: format.number(spread.to, 1) })}
      </Text>
    )
  );
}
