import { type LessonsInJets, RUNS_PLOTTED } from '../../core/garage/lessonsInJets';
import { VERDICTS } from '../../core/records/run';
import { useTranslation } from '../../i18n/useTranslation';
import { LineChart } from '../../ui/chart/LineChart';
import { Inline } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useColours, useWide } from '../../ui/theme';
import { useFormat } from '../../widgets/useFormat';

const SIGNS = { lean: '−', right: '=', rich: '+' };
const LEAST_SIZES = 6;

/** Jet size against time, with the estimate's range shaded. Runs are evenly spaced, as they come in bursts. */
export function RunPlot({ marks, estimate, hasOlder, scale }: LessonsInJets & { scale: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colours = useColours();
  const wide = useWide();
  const ends = [0, marks.length - 1];
  const when = new Set(marks.map(({ run }) => run.day)).size === 1 ? format.time : format.day;
  const inset = Math.max(0.5, marks.length / 6);
  const caption = `${scale} ${t('garage.learning.plot')}`;
  return (
    <>
      <LineChart
        label={caption}
        lines={[]}
        marks={marks.map(({ run, verdict, jet }, x) => ({
          key: run.id,
          x,
          y: jet,
          colour: colours[verdict],
          tag: SIGNS[verdict],
          hollow: run.wet,
        }))}
        zones={estimate ? [{ axis: 'y', from: estimate.low, to: estimate.high, colour: colours.right }] : []}
        xDomain={[-inset, marks.length - 1 + inset]}
        xTicks={marks.flatMap(({ run }, at) =>
          ends.includes(at) ? { at, text: when(new Date(run.atMs).toISOString()) } : [],
        )}
        minSpan={LEAST_SIZES}
        formatY={(value) => format.number(value, 1, 0)}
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
        {caption}
        {hasOlder && ` ${t('garage.learning.plotLatest', { limit: RUNS_PLOTTED })}`}
      </Text>
    </>
  );
}
