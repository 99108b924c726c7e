import { useTranslation } from 'react-i18next';
import { estimateRichness, type Judged, teachingRuns } from '../../core/learning/estimate';
import { percentOf, richnessIndex } from '../../core/mixture/richness';
import { type Kart, type Run, VERDICTS } from '../../core/records/kart';
import { setTarget } from '../../state/karts';
import { useModel } from '../../state/model';
import { useRuns } from '../../state/runs';
import { timestamp } from '../../state/services';
import { Button } from '../../ui/Button';
import { LineChart } from '../../ui/chart/LineChart';
import { Inline } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { useColours } from '../../ui/theme';
import { Delta } from '../../widgets/mixture/Delta';
import { useFormat } from '../../widgets/useFormat';

/** More marks would overlap on a phone. */
const PLOTTED = 16;

const SIGNS = { lean: '−', right: '=', rich: '+' };

/** Richness against time, with the estimate's range shaded. Runs are evenly spaced, as they come in bursts. */
function RunPlot({ runs, range }: { runs: readonly Run[]; range?: { low: number; high: number } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const model = useModel();
  const colours = useColours();
  const shown = runs.slice(0, PLOTTED).reverse();
  const ends = [...new Set([0, shown.length - 1])];
  const inOneDay = new Set(shown.map(({ at }) => format.date(at))).size === 1;
  const when = inOneDay ? format.time : format.day;
  const inset = Math.max(0.5, shown.length / 6);
  return (
    <>
      <LineChart
        label={t('board.plot')}
        lines={[]}
        marks={shown.map((run, x) => ({
          key: run.id,
          x,
          y: richnessIndex(run.tune, model),
          colour: colours[run.verdict],
          tag: SIGNS[run.verdict],
          hollow: run.wet,
        }))}
        zones={range && [{ axis: 'y', from: range.low, to: range.high }]}
        xDomain={[-inset, shown.length - 1 + inset]}
        xTicks={shown.flatMap((run, at) => (ends.includes(at) ? { at, text: when(run.at) } : []))}
        minSpan={0.1}
        formatY={(value) => format.number(value, 2)}
        height={180}
      />
      <Inline wrap gap="l" style={{ justifyContent: 'center' }}>
        {VERDICTS.map((verdict) => (
          <Text key={verdict} variant="smallStrong" tone={verdict}>
            {SIGNS[verdict]} {t(`terms.verdict.${verdict}`)}
          </Text>
        ))}
      </Inline>
      <Text variant="small" tone="quiet" centred>
        {t('board.plot')}
        {runs.length > PLOTTED && ` ${t('board.plotLatest', { limit: PLOTTED })}`}
      </Text>
    </>
  );
}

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
          onPress={() => setTarget(kart.id, null, { text: t('board.targetDropped') })}
          testID="drop-target"
        />
      )}
    </Panel>
  );
}
