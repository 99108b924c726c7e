import { useMemo, useState } from 'react';
import { daysOf, endsInRise, type MeterDay } from '../../core/meters/meterDay';
import type { MeterLog } from '../../core/meters/readMeterLog';
import type { Format } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { changeCount, importDay } from '../../state/meters/importDay';
import { services, timestamp } from '../../state/services';
import { Button } from '../../ui/Button';
import { Flag } from '../../ui/Flag';
import { Panel } from '../../ui/Panel';
import { CheckRow, Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { airSummary } from '../../widgets/air/airText';
import { placeText } from '../../widgets/here/placeText';
import { Dialog } from '../../widgets/Page';
import { TrackPicker } from '../../widgets/tracks/TrackPicker';
import { useBusy } from '../../widgets/useBusy';
import { useFormat } from '../../widgets/useFormat';
import { Effects } from './Effects';
import { MeterPage } from './MeterPage';
import { useDayPlan } from './useDayPlan';

const dayWords = ({ first, last }: MeterDay, format: Format) => ({
  label: format.date(first.at),
  detail: `${format.time(first.at)} – ${format.time(last.at)}`,
});

type Props = { log: MeterLog; day: MeterDay; onOtherDay: () => void };

function Day({ log, day, onOtherDay }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { plan, chooseTrack } = useDayPlan(day);
  const [picking, setPicking] = useState(false);
  const [ticked, setTicked] = useState(false);
  const [busy, run] = useBusy();
  const asTodaysAir = ticked && Boolean(plan?.offer);
  const confirm = () =>
    run(async () => {
      const text = t('meter.imported', { day: format.date(day.first.at) });
      if (plan && (await importDay(plan, asTodaysAir, { text }))) services().navigator.back();
    });

  return (
    <MeterPage
      footer={
        <Button
          kind="primary"
          icon="check"
          label={t('meter.confirm')}
          disabled={busy || !plan || (changeCount(plan) === 0 && !asTodaysAir)}
          onPress={confirm}
          testID="confirm"
        />
      }
    >
      <Panel rows label={log.meter ?? undefined}>
        <Row icon="clock" {...dayWords(day, format)} onPress={onOtherDay} testID="meter-day" />
        <Row
          icon="track"
          label={plan ? placeText(plan.place, format) || t('tracks.none') : t('tracks.choose')}
          onPress={() => setPicking(true)}
          testID="pick-track"
        />
      </Panel>
      {plan === null && <Text testID="meter-where">{t('meter.where')}</Text>}
      {plan?.offer && (
        <>
          <Panel rows>
            <CheckRow
              label={t('meter.asTodaysAir')}
              detail={`${airSummary(plan.offer, t, format)} · ${format.age(day.last.at, timestamp())}`}
              value={ticked}
              onChange={setTicked}
              testID="as-todays-air"
            />
          </Panel>
          {endsInRise(day) && <Flag tone="lean" text={t('meter.endsHot')} testID="meter-rise" />}
        </>
      )}
      {plan && <Effects plan={plan} />}
      {log.skipped > 0 && (
        <Text variant="small" tone="quiet">
          {t('meter.skipped', { number: format.number(log.skipped) })}
        </Text>
      )}
      {picking && (
        <TrackPicker
          trackId={plan?.place.track?.id ?? null}
          onPick={({ id }) => chooseTrack(id)}
          onNone={() => chooseTrack(null)}
          onClose={() => setPicking(false)}
        />
      )}
    </MeterPage>
  );
}

/** A meter logs wherever it is carried, so a log is imported a day at a time, starting with its last. */
export function DayPreview({ log }: { log: MeterLog }) {
  const { t } = useTranslation();
  const format = useFormat();
  const days = useMemo(() => daysOf(log.readings), [log]);
  const [day, setDay] = useState(days[0]);
  const [choosing, setChoosing] = useState(false);

  function choose(chosen: MeterDay) {
    setDay(chosen);
    setChoosing(false);
  }

  return (
    <>
      {day && <Day key={day.first.at} log={log} day={day} onOtherDay={() => setChoosing(true)} />}
      {choosing && (
        <Dialog title={t('meter.whichDay')} onClose={() => setChoosing(false)}>
          <Panel rows>
            {days.map((each) => (
              <Row
                key={each.first.at}
                icon={each === day ? 'check' : 'clock'}
                {...dayWords(each, format)}
                trailing={null}
                onPress={() => choose(each)}
                testID="log-day"
              />
            ))}
          </Panel>
        </Dialog>
      )}
    </>
  );
}
