import { memo } from 'react';
import type { KartPlan } from '../../core/plan/plan';
import { useTranslation } from '../../i18n/useTranslation';
import { Flag } from '../../ui/Flag';
import { Beside, Inline, Stack } from '../../ui/Layout';
import { Plate } from '../../ui/Plate';
import { Text } from '../../ui/Text';
import { SPACE, themedStyles } from '../../ui/theme';
import { otherPartsText } from '../../widgets/karts/names';
import { LeanFlag } from '../../widgets/mixture/LeanFlag';
import { cautionsOf } from '../../widgets/plan/cautions';
import { useFormat } from '../../widgets/useFormat';
import type { PlanWords } from './wording';

type Props = { kart: KartPlan; words: PlanWords };

function Changes({ kart: { changes, safe }, words }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (changes.length === 0)
    return (
      safe && (
        <Text variant="small" tone="quiet" testID="plan-no-change">
          {t('plan.noChange')}
        </Text>
      )
    );
  return (
    <Stack gap="none">
      <Text variant="smallStrong" tone="quiet" style={styles.title}>
        {t('plan.changes')}
      </Text>
      {changes.map((change) => (
        <Inline key={words.where(change)} wrap accessible testID="plan-change" style={styles.change}>
          <Text variant="small" style={styles.where}>
            {words.where(change)}
          </Text>
          <Text variant="figure">{change.advice.jetting.mainJet}</Text>
          <Text variant="small">{words.others(change.advice)}</Text>
          <LeanFlag judgement={change.advice} />
        </Inline>
      ))}
    </Stack>
  );
}

export const KartPlanRow = memo(function KartPlanRow({ kart, words }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { toRun, leave, standing } = kart.start;
  const name = words.name(kart.facts);
  const safe = words.safe(kart);
  const toGet = words.toGet(kart);
  const lacks = words.lacks(kart);
  const others = toRun && (standing.fitted ? words.others(toRun) : otherPartsText(toRun.jetting, format, t));
  return (
    <Stack gap="s" role="group" aria-label={name} testID="plan-kart" style={useStyles().row}>
      <Beside
        lead={
          <Plate
            size="small"
            caption={t(leave ? 'today.leave' : 'plan.start')}
            value={String(toRun?.jetting.mainJet ?? '—')}
            plain={leave || !toRun}
            testID="plan-start"
          />
        }
      >
        <Stack gap="none">
          <Text variant="strong">{name}</Text>
          {others ? <Text variant="smallStrong">{others}</Text> : null}
          {safe && (
            <Text variant="small" testID="plan-safe">
              {`${safe.claim}\n${safe.cost}`}
            </Text>
          )}
          <LeanFlag judgement={toRun} />
          {lacks && <Flag tone="caution" text={lacks} testID="flag-lacks" />}
          {toGet && <Flag tone="lean" text={toGet} testID="jet-to-get" />}
        </Stack>
      </Beside>
      {cautionsOf(kart.start, t).map((caution) => (
        <Text key={caution} variant="small" tone="caution" testID="plan-caution">
          {caution}
        </Text>
      ))}
      <Changes kart={kart} words={words} />
    </Stack>
  );
});

const useStyles = themedStyles((colours) => ({
  row: { padding: SPACE.m },
  title: { paddingBottom: SPACE.xs },
  change: { rowGap: 0, paddingVertical: 2, borderTopWidth: 1, borderColor: colours.hairline },
  where: { width: '36%' },
}));
