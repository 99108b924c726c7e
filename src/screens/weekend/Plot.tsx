import { useTranslation } from '../../i18n/useTranslation';
import { LineChart } from '../../ui/chart/LineChart';
import { LineSample } from '../../ui/chart/lines';
import { Inline, Stack } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { useTrackClock } from '../../widgets/runs/useTrackClock';
import { useFormat } from '../../widgets/useFormat';
import { chartsOf, type Plotted } from './charts';

export function Plot(review: Plotted) {
  const { t } = useTranslation();
  const charts = chartsOf(review, { t, format: useFormat(), clock: useTrackClock() });
  if (!charts) return null;
  return (
    <Panel label={t('weekend.plot')} testID="weekend-plot">
      {charts.all.map((chart) => (
        <Stack key={chart.label} gap="none">
          <Text variant="smallStrong">{chart.label}</Text>
          <LineChart {...chart} />
        </Stack>
      ))}
      <Inline wrap gap="m">
        {charts.karts.map(({ key, name, pen, tag }) => (
          <Inline key={key} gap="xs">
            <LineSample pen={pen} tag={tag} />
            <Text variant="small">{name}</Text>
          </Inline>
        ))}
      </Inline>
    </Panel>
  );
}
