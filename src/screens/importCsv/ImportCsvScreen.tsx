import { useCallback, useEffect, useState } from 'react';
import { LOGBOOK_LIMITS, Refusal } from '../../core/logbook/cells/grid';
import { type Sheet, sheetOf } from '../../core/logbook/columns/sheet';
import { useTranslation } from '../../i18n/useTranslation';
import { type Choices, recallChoices } from '../../state/logbook/layouts';
import { openLogbook, type Page } from '../../state/logbook/open';
import { services } from '../../state/services';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { OtherFile, useFilePicker } from '../../widgets/files/OtherFile';
import { useHandedFile } from '../../widgets/files/useHandedFile';
import { JobProgress } from '../../widgets/JobProgress';
import { useFormat } from '../../widgets/useFormat';
import { useJob } from '../../widgets/useJob';
import { ImportPage } from './ImportPage';
import { Preview } from './Preview';
import { excerpt } from './wording';

type Stage =
  | { step: 'reading' | 'choosing' }
  | { step: 'refused'; code: Refusal['code'] | 'unreadable'; line: number }
  | { step: 'previewing'; page: Page; sheet: Sheet; choices: Choices };

const refusalOf = (error: unknown): Stage =>
  error instanceof Refusal
    ? { step: 'refused', code: error.code, line: error.line }
    : { step: 'refused', code: 'unreadable', line: 0 };

async function previewOf(page: Page): Promise<Stage> {
  const sheet = sheetOf(page.rows);
  return { step: 'previewing', page, sheet, choices: await recallChoices(sheet.columns) };
}

export function ImportCsvScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const picker = useFilePicker('logbook');
  const [file, setFile] = useHandedFile('logbook');
  const [pages, setPages] = useState<Page[]>([]);
  const [done, setDone] = useState<Page[]>([]);
  const [stage, setStage] = useState<Stage>({ step: 'reading' });
  const { run, fraction } = useJob();
  const fail = useCallback((error: unknown) => setStage(refusalOf(error)), []);
  useEffect(() => {
    setStage({ step: 'reading' });
    setPages([]);
    if (!file) return;
    run(async (pace) => {
      const read = await openLogbook(file, pace);
      setPages(read);
      setStage(read.length === 1 && read[0] ? await previewOf(read[0]) : { step: 'choosing' });
    }).catch(fail);
  }, [file, run, fail]);

  const { navigator } = services();
  const toSheets = pages.length > 1 ? () => setStage({ step: 'choosing' }) : undefined;
  const chooseFile = (
    <Button
      kind="primary"
      icon="upload"
      label={t(file ? 'logbook.chooseOther' : 'logbook.chooseFile')}
      onPress={() => picker.pick().then((picked) => picked && setFile(picked), fail)}
      testID="choose-file"
    />
  );

  function content() {
    if (stage.step === 'refused') {
      return (
        <ImportPage footer={chooseFile} onExit={toSheets}>
          <Message
            icon="warning"
            title={file ? t('logbook.refused', { name: excerpt(file.name) }) : t('logbook.noFile')}
            text={t(`logbook.refusal.${stage.code}`, {
              megabytes: LOGBOOK_LIMITS.bytes / 2 ** 20,
              rows: format.number(LOGBOOK_LIMITS.rows),
              columns: LOGBOOK_LIMITS.columns,
              line: stage.line,
            })}
            testID="import-refused"
          />
        </ImportPage>
      );
    }
    if (!file) {
      return (
        <ImportPage footer={chooseFile}>
          <Message icon="chart" title={t('logbook.noFile')} text={t('logbook.pitch')} />
        </ImportPage>
      );
    }
    if (stage.step === 'previewing') {
      const onDone = () => {
        setDone([...done, stage.page]);
        (toSheets ?? navigator.home)();
      };
      return (
        <Preview
          {...stage}
          name={toSheets ? stage.page.name : file.name}
          onExit={toSheets}
          onFailure={fail}
          {...{ onDone, chooseFile }}
        />
      );
    }
    if (stage.step === 'reading') {
      return (
        <ImportPage
          footer={
            <JobProgress label={t('logbook.reading')} fraction={fraction ?? 0} onCancel={navigator.back} />
          }
        />
      );
    }
    return (
      <ImportPage
        footer={
          pages.some((page) => done.includes(page)) && (
            <Button kind="primary" label={t('common.done')} onPress={navigator.home} testID="sheets-done" />
          )
        }
      >
        <Panel rows label={t('logbook.whichSheet')}>
          {pages.map((page) => (
            <Row
              key={page.name}
              icon={done.includes(page) ? 'check' : undefined}
              label={page.name}
              detail={t('logbook.rows', { count: page.rows.length })}
              onPress={() => previewOf(page).then(setStage, fail)}
              testID="sheet"
            />
          ))}
        </Panel>
      </ImportPage>
    );
  }

  return (
    <>
      {content()}
      <OtherFile {...picker} />
    </>
  );
}
