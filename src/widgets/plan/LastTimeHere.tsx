import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Question } from '../../core/answer/answer';
import { standingOf } from '../../core/answer/standing';
import { type EngineFacts, nameOf } from '../../core/facts/paddock';
import { carriedToToday, type Visit } from '../../core/plan/lastVisit';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { useLastVisits } from '../../state/plan/lastVisits';
import { Flag } from '../../ui/Flag';
import { Inline, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { airSummary } from '../air/airText';
import { inOneLine } from '../karts/names';
import { LeanFlag } from '../mixture/LeanFlag';
import { mixtureText } from '../mixture/mixtureText';
import { useFormat } from '../useFormat';

type KartVisit = Visit & { facts: EngineFacts };

const Then = memo(function Then({ facts, run, bestLapS }: KartVisit) {
  const { t } = useTranslation();
  const format = useFormat();
  const { mainJet, verdict, at, wet, weather } = run;
  const doubted = standingOf(facts, useModel()).doubts.has(run.id);
  return (
    <>
      <Inline wrap style={styles.head}>
        <Text variant="strong">{nameOf(facts)}</Text>
        <Text variant="figure">{mainJet}</Text>
        {verdict && (
          <Text variant="smallStrong" tone={verdict}>
            {t(`terms.verdict.${verdict}`)}
          </Text>
        )}
        {doubted && <Flag tone="lean" text={t('run.doubt.flag')} testID="last-time-doubt" />}
        {bestLapS !== null && (
          <Text variant="small">
            {t('plan.last.bestLap', { lap: format.quantity('lapTimeS', bestLapS) })}
          </Text>
        )}
      </Inline>
      <Text variant="small" tone="quiet">
        {inOneLine(format.date(at), wet && t('today.wet'), weather && airSummary(weather, t, format))}
      </Text>
    </>
  );
});

function Now({ facts, run, question }: KartVisit & { question: Question }) {
  const { t } = useTranslation();
  const format = useFormat();
  const carried = carriedToToday(run, facts, question, useModel());
  if (!carried) return null;
  const { outcome, sameMixtureJet } = carried;
  const jet = run.mainJet;
  return (
    <>
      <Text variant="small" testID="last-time-today">
        {sameMixtureJet === null
          ? t('plan.last.today', { jet, mixture: mixtureText(jet, outcome.deltas.high, format, t) })
          : t('plan.last.sameMixture', { jet, same: format.number(sameMixtureJet, 1) })}
      </Text>
      {sameMixtureJet === null && <LeanFlag judgement={outcome} />}
    </>
  );
}

type Props = { trackId: string; wet: boolean; question: Question | null };

/** Each kart's last day at this track, until the first run of today. */
export const LastTimeHere = memo(function LastTimeHere({ trackId, wet, question }: Props) {
  const { t } = useTranslation();
  const visits = useLastVisits(trackId, wet);
  if (visits.length === 0) return null;
  return (
    <Panel rows label={t('plan.last.title')} testID="last-time">
      {visits.map((visit) => (
        <Stack
          key={visit.run.id}
          gap="none"
          id={`kart-row-last-${visit.run.id}`}
          testID="last-time-kart"
          style={styles.row}
        >
          <Then {...visit} />
          {question && <Now {...visit} question={question} />}
        </Stack>
      ))}
    </Panel>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
  head: { rowGap: 0 },
});
