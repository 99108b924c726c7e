import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reading } from '../../core/records/reading';
import type { RouteParams } from '../../core/routes';
import { aged } from '../../core/weather/age';
import { services, timestamp } from '../../state/services';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Page } from '../../widgets/Page';
import { AirPage } from './AirPage';
import { Chart } from './Chart';
import { useChartSubject } from './useChartSubject';

/** A reading from longer ago is no longer today's, and may be from another track. */
const TODAY_MS = 12 * 3_600_000;

export function JetChartScreen(params: RouteParams['jetChart']) {
  const { t } = useTranslation();
  const subject = useChartSubject(params);
  const latest = useStore((state) => state.latestAir);
  const boardAir = useStore((state) => state.boardAir);
  const [typed, setTyped] = useState<Reading | null>(null);
  const [entering, setEntering] = useState(false);

  // A kart's chart is for the board's air, so that the two agree.
  const recent = [params.kartId ? boardAir : null, latest].flatMap((air) =>
    air && services().now().getTime() - Date.parse(air.at) < TODAY_MS ? air.weather : [],
  );
  const weather = [typed, ...recent, subject?.request.weather].find(
    (reading) => reading?.kind === 'measured',
  );
  const request = useMemo(
    () => subject && weather && { ...subject.request, weather: aged(weather, timestamp()) },
    [subject, weather],
  );
  const enterAir = () => setEntering(true);

  function takeAir(next: Reading | null) {
    setTyped(next ?? typed);
    setEntering(false);
  }

  if (entering) return <AirPage shown={weather ?? undefined} onDone={takeAir} />;
  if (subject && request) return <Chart name={subject.name} request={request} onEnterAir={enterAir} />;
  return (
    <Page title={t('chart.title')} help="jetChart" testID="jet-chart-screen">
      {subject === null && (
        <Message icon="chart" title={t('chart.missing')} text={t('chart.missingDetail')} />
      )}
      {subject && (
        <Message icon="air" title={t('chart.needsReading')} text={t('chart.needsReadingDetail')}>
          <Button kind="primary" label={t('chart.changeAir')} onPress={enterAir} testID="enter-air" />
        </Message>
      )}
    </Page>
  );
}
