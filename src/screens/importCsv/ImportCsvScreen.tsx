import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LOGBOOK_LIMITS } from '../../core/logbook/limits';
import type { SheetReading } from '../../core/logbook/sheet';
import { openLogbook } from '../../state/logbook/import';
import { pickLogbook, usePickedLogbook } from '../../state/logbook/picked';
import { services } from '../../state/services';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { JobProgress } from '../../widgets/JobProgress';
import { useFormat } from '../../widgets/useFormat';
import { useJob } from '../../widgets/useJob';
import { ImportPage } from './ImportPage';
import { Preview } from './Preview';
import { excerpt } from './wording';

const UNREADABLE = { ok: false, refusal: { code: 'unreadable' } } as const;

export function ImportCsvScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const file = usePickedLogbook((state) => state.file);
  const [reading, setReading] = useState<SheetReading | typeof UNREADABLE | null>(null);
  const { run, fraction } = useJob();
  const fail = useCallback(() => setReading(UNREADABLE), []);
  useEffect(() => {
    setReading(null);
    if (file) run((pace) => openLogbook(file, pace)).then((result) => result && setReading(result), fail);
  }, [file, run, fail]);

  if (file && reading?.ok) return <Preview name={file.name} sheet={reading.sheet} onFailure={fail} />;
  if (file && !reading) {
    const { back } = services().navigator;
    return (
      <ImportPage
        footer={<JobProgress label={t('logbook.reading')} fraction={fraction ?? 0} onCancel={back} />}
      />
    );
  }
  const refusal = reading?.ok === false ? reading.refusal : null;
  return (
    <ImportPage
      footer={
        <Button
          kind="primary"
          icon="upload"
          label={t(file ? 'logbook.chooseOther' : 'logbook.chooseFile')}
          onPress={() => pickLogbook().catch(fail)}
          testID="choose-file"
        />
      }
    >
      {refusal ? (
        <Message
          icon="warning"
          title={file ? t('logbook.refused', { name: excerpt(file.name) }) : t('logbook.noFile')}
          text={t(`logbook.refusal.${refusal.code}`, {
            megabytes: LOGBOOK_LIMITS.bytes / 2 ** 20,
            rows: format.number(LOGBOOK_LIMITS.rows),
            columns: LOGBOOK_LIMITS.columns,
            line: 'line' in refusal ? refusal.line : 0,
          })}
          testID="import-refused"
        />
      ) : (
        <Message icon="chart" title={t('logbook.noFile')} text={t('logbook.pitch')} />
      )}
    </ImportPage>
  );
}
