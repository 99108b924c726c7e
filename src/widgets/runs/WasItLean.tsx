import { useMemo } from 'react';
import { EXHAUST_FALL_C, EXHAUST_OVER_USUAL_C } from '../../core/learning/doubts';
import { type Doubted, doubtedRuns } from '../../core/weekend/doubted';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { updateRun, useRun } from '../../state/runs/runs';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { inOneLine } from '../karts/names';
import { useFormat } from '../useFormat';
import { degreesText, kartTitle } from './runText';
import { useTrackClock } from './useTrackClock';

const THRESHOLD_C = { overLimit: 0, overUsual: EXHAUST_OVER_USUAL_C, fellWhenLeaned: EXHAUST_FALL_C };

export function useDoubted(): Doubted[] {
  const { karts, spares } = useStore((store) => store.paddock);
  const model = useModel();
  return useMemo(() => doubtedRuns([...karts, ...spares], model), [karts, spares, model]);
}

function Question({
  runId,
  facts,
  doubt: { cause, againstC, peakC },
  waiting,
}: Doubted & { waiting: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const clock = useTrackClock();
  const run = useRun(runId);
  if (!run) return null;
  const words = { name: kartTitle(facts, t), jet: run.mainJet };
  const why = t(`run.doubt.${cause}`, {
    peak: format.quantity('exhaustTempC', peakC),
    against: format.quantity('exhaustTempC', againstC),
    by: degreesText(THRESHOLD_C[cause], format),
  });
  return (
    <Banner
      tone="lean"
      title={inOneLine(t('run.doubt.title'), waiting > 1 && t('run.doubt.oneOf', { total: waiting }))}
      text={`${inOneLine(t('run.doubt.which', words), clock.dateTime(run))}\n${why}`}
      testID="was-it-lean"
    >
      <Columns minWidth={110}>
        <Button
          compact
          kind="danger"
          label={t('run.doubt.yes')}
          onPress={() => updateRun(runId, { verdict: 'lean' }, { text: t('run.doubt.saidYes', words) })}
          testID="was-lean"
        />
        <Button
          compact
          label={t('run.doubt.no')}
          onPress={() => updateRun(runId, { notLean: true }, { text: t('run.doubt.saidNo', words) })}
          testID="was-not-lean"
        />
      </Columns>
      <Text variant="small">
        {t('run.doubt.meanwhile')}
        {cause !== 'overLimit' && ` ${t('run.doubt.judgement')}`}
      </Text>
    </Banner>
  );
}

/** Asks about the runs in doubt that `about` picks, one at a time. */
export function WasItLean({ about }: { about: (doubted: Doubted) => boolean }) {
  const waiting = useDoubted().filter(about);
  const [first] = waiting;
  return first ? <Question {...first} waiting={waiting.length} /> : null;
}
