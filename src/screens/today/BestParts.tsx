import type { Answer } from '../../core/answer/answer';
import { isSameJetting } from '../../core/records/pick';
import type { Jetting } from '../../core/records/tune';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../../ui/Button';
import { Columns, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { PartChanges } from '../../widgets/advice/PartChanges';

type Props = { answer: Answer; onFit: (parts: Jetting) => void };

/** For a tuner with the minutes to spare, where a part may stay although another would be nearer. */
export function BestParts({ answer: { advice, toRun }, onFit }: Props) {
  const { t } = useTranslation();
  if (!advice || !toRun || isSameJetting(advice.jetting, toRun.jetting)) return null;
  // A fitted jet that the box has no spare of may be nearer than any that it has.
  if (Math.abs(advice.deltas.high) > Math.abs(toRun.deltas.high)) return null;
  return (
    <Panel label={t('today.best')} testID="best-parts">
      <Columns>
        <Stack gap="none">
          <Text variant="strong">{`${t('terms.field.mainJet')} ${advice.jetting.mainJet}`}</Text>
          <PartChanges changes={advice.changes} />
        </Stack>
        <Button
          compact
          icon="check"
          label={t('today.fitted')}
          onPress={() => onFit(advice.jetting)}
          testID="fit-best"
        />
      </Columns>
    </Panel>
  );
}
