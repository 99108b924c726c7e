import type { PartChange } from '../../core/answer/answer';
import { useTranslation } from '../../i18n/useTranslation';
import { Text } from '../../ui/Text';
import { partText } from '../tune/names';
import { useFormat } from '../useFormat';

/** What to change beside the main jet: "Clip 3 → 2". */
export function PartChanges({ changes }: { changes: readonly PartChange[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  return changes
    .filter(({ part }) => part !== 'mainJet')
    .map(({ part, from, to }) => (
      <Text key={part} variant="strong" testID={`change-${part}`}>
        {t('advice.change', {
          part: t(`terms.field.${part}`),
          from: typeof from === 'number' ? format.number(from, 2, 0) : from,
          to: partText(part, to, format, t),
        })}
      </Text>
    ));
}
