import { useEffect, useState } from 'react';
import { LONGEST_FILE, refuse } from '../../core/instrumentCsv/refusal';
import { type MeterLog, type MeterRefusal, MOST_METER_READINGS } from '../../core/meters/readMeterLog';
import type { DateOrder } from '../../core/text/dates';
import { useTranslation } from '../../i18n/useTranslation';
import { openMeterLog } from '../../state/meters/open';
import { services } from '../../state/services';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { OtherFile, useFilePicker } from '../../widgets/files/OtherFile';
import { useHandedFile } from '../../widgets/files/useHandedFile';
import { JobProgress } from '../../widgets/JobProgress';
import { useFormat } from '../../widgets/useFormat';
import { useJob } from '../../widgets/useJob';
import { DayPreview } from './DayPreview';
import { MeterPage } from './MeterPage';

const UNREADABLE = refuse('unreadable');

export function ImportMeterScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const picker = useFilePicker('meter');
  const [file, setFile] = useHandedFile('meter');
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const [log, setLog] = useState<MeterLog | MeterRefusal | typeof UNREADABLE>();
  const { run, fraction } = useJob();
  useEffect(() => {
    setLog(undefined);
    if (!file) return;
    run(async (pace) => setLog(await openMeterLog(file, { dateOrder }, pace))).catch(() =>
      setLog(UNREADABLE),
    );
  }, [file, dateOrder, run]);

  async function pick() {
    const picked = await picker.pick();
    if (!picked) return;
    setDateOrder(undefined);
    setFile(picked);
  }

  const chooseFile = (
    <Button
      kind="primary"
      icon="upload"
      label={t(file ? 'logbook.chooseOther' : 'logbook.chooseFile')}
      onPress={() => pick().catch(() => setLog(UNREADABLE))}
      testID="choose-file"
    />
  );

  function content() {
    if (log?.ok) return <DayPreview log={log} />;
    if (!log) {
      const progress = (
        <JobProgress
          label={t('logbook.reading')}
          fraction={fraction ?? 0}
          onCancel={services().navigator.back}
        />
      );
      return (
        <MeterPage footer={file ? progress : chooseFile}>
          <Message icon="air" title={t('meter.import')} text={t('meter.pitch')} />
        </MeterPage>
      );
    }
    if (log.reason === 'ambiguousDates') {
      return (
        <MeterPage>
          <Message icon="clock" title={t('meter.whichDate')} text={log.written}>
            {log.choices.map(({ order, at }) => (
              <Button
                key={order}
                label={format.date(at)}
                onPress={() => setDateOrder(order)}
                testID={`dateOrder-${order}`}
              />
            ))}
          </Message>
        </MeterPage>
      );
    }
    const reason = log.reason === 'closedFormat' || log.reason === 'archive' ? 'foreign' : log.reason;
    const text = t(`meter.refusal.${reason}`, {
      megabytes: LONGEST_FILE / 2 ** 20,
      most: format.number(MOST_METER_READINGS),
      line: 'line' in log ? log.line : 0,
      column: 'column' in log ? log.column : '',
    });
    return (
      <MeterPage footer={chooseFile}>
        <Message icon="warning" title={t('meter.refused')} text={text} testID="import-refused" />
      </MeterPage>
    );
  }

  return (
    <>
      {content()}
      <OtherFile {...picker} />
    </>
  );
}
