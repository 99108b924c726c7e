import { useState } from 'react';
import type { Run } from '../../core/records/run';
import { useTranslation } from '../../i18n/useTranslation';
import { useRuns } from '../../state/runs/runs';
import { services } from '../../state/services';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { airMarks } from '../../widgets/air/airText';
import { useTrackClock } from '../../widgets/runs/useTrackClock';
import { useFormat } from '../../widgets/useFormat';

const RUNS_A_PAGE = 10;

function RunRow({ run }: { run: Run }) {
  const { t } = useTranslation();
  const format = useFormat();
  const clock = useTrackClock();
  const details = [
    clock.dateTime(run),
    run.wet && t('logbook.answer.wet'),
    run.lapTimeS && format.quantity('lapTimeS', run.lapTimeS),
    ...(run.weather ? airMarks(run.weather, t) : []),
  ];
  return (
    <Row
      tone={run.verdict ?? 'ink'}
      label={[run.verdict && t(`terms.verdict.${run.verdict}`), run.mainJet].filter(Boolean).join(' · ')}
      detail={details.filter(Boolean).join(' · ')}
      onPress={() => services().navigator.open('run', { runId: run.id })}
      testID="run-row"
    />
  );
}

export function RunList({ engineId }: { engineId: string }) {
  const { t } = useTranslation();
  const [count, setCount] = useState(RUNS_A_PAGE);
  const runs = useRuns(engineId, count + 1) ?? [];
  if (runs.length === 0) return null;
  return (
    <Panel rows label={t('garage.runs')}>
      {runs.slice(0, count).map((run) => (
        <RunRow key={run.id} run={run} />
      ))}
      {runs.length > count && (
        <Row label={t('garage.olderRuns')} onPress={() => setCount(count + RUNS_A_PAGE)} />
      )}
    </Panel>
  );
}
