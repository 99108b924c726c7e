import { useTranslation } from 'react-i18next';
import { richnessIndex } from '../../core/mixture/richness';
import { type Run, VERDICTS } from '../../core/records/kart';
import { useModel } from '../../state/answers/model';
import { LineChart } from '../../ui/chart/LineChart';
import { Inline } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useColours, useWide } from '../../ui/theme';
import { useFormat } from '../../widgets/useFormat';

/** More marks would overlap on a phone. */
export const PLOTTED = 16;

const SIGNS = { lean: '−', right: '=', rich: '+' };

/** Richness against time, with the estimate's range shaded. Runs are evenly spaced, as they come in bursts. */
export function RunPlot({ runs, range }: { runs: readonly Run[]; range?: { low: number; high: number } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const model = useModel();
  const colours = useColours();
  const wide = useWide();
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
        zones={range && [{ axis: 'y', from: range.low, to: range.high, colour: colours.right }]}
        xDomain={[-inset, shown.length - 1 + inset]}
        xTicks={shown.flatMap((run, at) => (ends.includes(at) ? { at, text: when(run.at) } : []))}
        minSpan={0.1}
        formatY={(value) => format.number(value, 2)}
        height={wide ? 300 : 180}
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
