import type { Split } from '../../core/answer/split';
import { roundTo } from '../../core/units/quantities';
import { useTranslation } from '../../i18n/useTranslation';
import { Inline, Stack } from '../../ui/Layout';
import { Divider } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { useFormat } from '../useFormat';

function Line({
  label,
  value,
  strong,
  testID,
}: {
  label: string;
  value: string;
  strong?: boolean;
  testID: string;
}) {
  return (
    <Inline accessible>
      <Stack grow>
        <Text variant={strong ? 'strong' : 'body'}>{label}</Text>
      </Stack>
      <Text variant="strong" testID={testID}>
        {value}
      </Text>
    </Inline>
  );
}

/** The sum from the jet that the answer starts from to the ideal one, cause by cause. */
export function Working({ split }: { split: Split }) {
  const { t } = useTranslation();
  const format = useFormat();
  // The running total is rounded, not each share, so that the figures on screen add up too.
  let total = split.fromJet;
  const shares = split.shares.map(({ cause, jets }) => {
    const before = roundTo(total, 1);
    total += jets;
    return { cause, shown: roundTo(total, 1) - before };
  });
  return (
    <Stack gap="xs" testID="working">
      <Line
        strong
        label={t('advice.startingJet')}
        value={format.number(split.fromJet, 1)}
        testID="working-from"
      />
      {shares.map(({ cause, shown }) => (
        <Line
          key={cause}
          label={t(`advice.cause.${cause}`)}
          value={format.signed(shown, 1)}
          testID={`working-${cause}`}
        />
      ))}
      <Divider />
      <Line strong label={t('advice.idealJet')} value={format.number(total, 1)} testID="working-ideal" />
    </Stack>
  );
}
