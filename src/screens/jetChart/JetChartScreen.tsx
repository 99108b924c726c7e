import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteParams } from '../../core/routes';
import { useToday } from '../../state/here/today';
import { Message } from '../../ui/Message';
import { HereAndNow } from '../../widgets/here/HereAndNow';
import { Page } from '../../widgets/Page';
import { Chart } from './Chart';
import { useChartSubject } from './useChartSubject';

export function JetChartScreen(params: RouteParams['jetChart']) {
  const { t } = useTranslation();
  const subject = useChartSubject(params);
  const { weather, wet } = useToday();
  const request = useMemo(
    () => subject && weather?.kind === 'measured' && { ...subject, weather, wet },
    [subject, weather, wet],
  );

  if (subject && request) return <Chart name={subject.name} request={request} />;
  return (
    <Page title={t('chart.title')} help="jetChart" testID="jet-chart-screen">
      {subject === null && (
        <Message icon="chart" title={t('chart.missing')} text={t('chart.missingDetail')} />
      )}
      {subject && <HereAndNow />}
    </Page>
  );
}
