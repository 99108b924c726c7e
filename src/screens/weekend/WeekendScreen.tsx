import { useState } from 'react';
import type { RouteParams } from '../../core/routes';
import { readDayNumber, writeDayNumber } from '../../core/weekend/localTime';
import { useTranslation } from '../../i18n/useTranslation';
import { useKartFacts } from '../../state/answers/facts';
import { services } from '../../state/services';
import { useReadings, useReview, useTrack, useWeekend } from '../../state/weekend/weekends';
import { IconButton } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Later } from '../../ui/Later';
import { Columns, Inline } from '../../ui/Layout';
import { Message } from '../../ui/Message';
import { Text } from '../../ui/Text';
import { inOneLine } from '../../widgets/karts/names';
import { ImportLoggerButton } from '../../widgets/loggers/ImportLoggerButton';
import { Page } from '../../widgets/Page';
import { useTrackClock } from '../../widgets/runs/useTrackClock';
import { useDoubted, WasItLean } from '../../widgets/runs/WasItLean';
import { useFormat } from '../../widgets/useFormat';
import { Grid } from './Grid';
import { JetTests } from './JetTests';
import { Plot } from './Plot';
import { weekendPage } from './printed';
import { ShareWeekend } from './ShareWeekend';

export function WeekendScreen(params: RouteParams['weekend']) {
  const { t } = useTranslation();
  const format = useFormat();
  const clock = useTrackClock();
  const [kartId, setKartId] = useState(params.kartId);
  const kart = useKartFacts(kartId)?.kart;
  const track = useTrack(params.trackId);
  const weekend = useWeekend(track?.id ?? null, readDayNumber(params.day) ?? 0);
  const runIds = weekend?.runs.filter((run) => !kart || run.kartId === kart.id).map(({ id }) => id) ?? [];
  const review = useReview(runIds);
  const readings = useReadings(review);
  const doubted = new Set(useDoubted().map(({ runId }) => runId));
  const page = { title: track?.name ?? t('tracks.none'), help: 'weekend', testID: 'weekend' } as const;

  if (!weekend || !review)
    return <Page {...page}>{!weekend && <Message icon="logbook" title={t('weekend.gone')} />}</Page>;

  const days = clock.days(weekend.firstDay, weekend.lastDay);
  const addRun = () =>
    services().navigator.open('addRun', {
      day: writeDayNumber(weekend.lastDay),
      trackId: track?.id,
      kartId: kart?.id,
    });
  return (
    <Page
      {...page}
      actions={<IconButton icon="add" label={t('run.add')} onPress={addRun} testID="add-weekend-run" />}
      aside={
        <>
          <Inline wrap>
            <Text variant="heading">{days}</Text>
            {kart && (
              <Chip
                compact
                selected
                icon="close"
                label={kart.name}
                onPress={() => setKartId(undefined)}
                testID="all-karts"
              />
            )}
          </Inline>
          <WasItLean about={({ runId }) => runIds.includes(runId)} />
          <Grid {...review} doubted={doubted} />
        </>
      }
      footer={
        <Columns>
          <ImportLoggerButton />
          <ShareWeekend
            weekend={weekend}
            runIds={runIds}
            page={() =>
              weekendPage(inOneLine(track?.name, days), { ...review, readings }, doubted, {
                t,
                format,
                clock,
              })
            }
          />
        </Columns>
      }
    >
      <Later>
        <Plot {...review} readings={readings} />
        <JetTests lanes={review.lanes} doubted={doubted} />
      </Later>
    </Page>
  );
}
