import type { RouteParams } from '../../core/routes';
import { useTranslation } from '../../i18n/useTranslation';
import { Message } from '../../ui/Message';
import { Page } from '../../widgets/Page';
import { Chart } from './Chart';
import { useChartSubject } from './useChartSubject';

export function JetChartScreen(params: RouteParams['jetChart']) {
  const { t } = useTranslation();
  const subject = useChartSubject(params);
  if (subject) return <Chart subject={subject} />;
  return (
    <Page title={t('chart.title')} help="jetChart" testID="jet-chart-screen">
      {subject === null && (
        <Message icon="chart" title={t('chart.missing')} text={t('chart.missingDetail')} />
      )}
    </Page>
  );
}
