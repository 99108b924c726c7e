import { useTranslation } from 'react-i18next';
import { estimateRichness, type Judged, teachingRuns } from '../../core/learning/estimate';
import { percentOf, richnessIndex } from '../../core/mixture/richness';
import type { Kart } from '../../core/records/kart';
import { useModel } from '../../state/answers/model';
import { setTarget } from '../../state/karts/karts';
import { useRuns } from '../../state/runs/runs';
import { timestamp } from '../../state/services';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { Delta } from '../../widgets/mixture/Delta';
import { useFormat } from '../../widgets/useFormat';
import { PLOTTED, RunPlot } from './RunPlot';

export function Learning({ kart, runs }: { kart: Kart; runs: readonly Judged[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const model = useModel();
  const estimate = estimateRichness(runs, model);
  const latest = useRuns(kart.id, PLOTTED + 1) ?? [];
  const lastRun = teachingRuns(runs)[0]?.tune;
  const index = (richness: number) => format.number(richness, 3);
  return (
    <Panel label={t('board.learning')}>
      {latest.length > 0 && <RunPlot runs={latest} range={estimate ?? undefined} />}
      {estimate && lastRun ? (
        <>
          <Text testID="estimate">
            {t('board.estimate', {
              count: estimate.runs,
              richness: index(estimate.richness),
              low: index(estimate.low),
              high: index(estimate.high),
            })}
          </Text>
          <Text variant="small" testID="last-run">
            {t('board.lastRun')}{' '}
            <Delta variant="smallStrong" pct={percentOf(richnessIndex(lastRun, model) / estimate.richness)} />
          </Text>
          {kart.target?.richness !== estimate.richness && (
            <Button
              kind="primary"
              label={t('board.acceptTarget')}
              onPress={() =>
                setTarget(
                  kart.id,
                  { richness: estimate.richness, law: model.law, lastRun, acceptedAt: timestamp() },
                  { text: t('board.targetSet') },
                )
              }
              testID="accept-target"
            />
          )}
        </>
      ) : (
        <Text tone="quiet">{t('board.noRuns')}</Text>
      )}
      {kart.target && (
        <Button
          label={t('board.dropTarget', { richness: index(kart.target.richness) })}
          onPress={() => setTarget(kart.id, null, { code: 'targetDropped' })}
          testID="drop-target"
        />
      )}
    </Panel>
  );
}
