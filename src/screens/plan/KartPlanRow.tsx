import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KartPlan } from '../../core/plan/plan';
import { Flag } from '../../ui/Flag';
import { Beside, Inline, Stack } from '../../ui/Layout';
import { Plate } from '../../ui/Plate';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, themedStyles } from '../../ui/theme';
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
    <Stack gap="xs">
      <Text variant="smallStrong" tone="quiet">
        {t('plan.changes')}
      </Text>
      <Inline wrap gap="xs" style={styles.changes}>
        {changes.map((change) => (
          <View key={words.where(change)} accessible testID="plan-change" style={styles.change}>
            <Inline>
              <Text variant="small">{words.where(change)}</Text>
              <Text variant="figure">{change.advice.jetting.mainJet}</Text>
            </Inline>
            {words.others(change.advice) !== '' && <Text variant="small">{words.others(change.advice)}</Text>}
            <LeanFlag judgement={change.advice} />
          </View>
        ))}
      </Inline>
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
  changes: { alignItems: 'stretch' },
  change: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.s,
    paddingVertical: 2,
    borderRadius: RADIUS,
    backgroundColor: colours.sunken,
  },
}));
