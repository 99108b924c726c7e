import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { PickedFile } from '../../core/ports/device';
import { useTranslation } from '../../i18n/useTranslation';
import { MOST_FILES, type OpenedFiles, openLoggerFiles } from '../../state/loggers/open';
import { forgetPickedFiles, usePickedFiles } from '../../state/loggers/pick';
import { services } from '../../state/services';
import { Banner } from '../../ui/Banner';
import { Message } from '../../ui/Message';
import { useHandedFile } from '../../widgets/files/useHandedFile';
import { JobProgress } from '../../widgets/JobProgress';
import { useJob } from '../../widgets/useJob';
import { ChooseFiles, LoggerPage } from './LoggerPage';
import { Preview } from './Preview';

/** The files last picked for this screen, here or elsewhere. The screen alone holds them. */
function useFiles() {
  const [handed] = useHandedFile('logger');
  const waiting = usePickedFiles(({ files }) => files);
  const [files, setFiles] = useState<readonly PickedFile[]>(handed ? [handed] : waiting);
  useEffect(() => {
    if (waiting.length === 0) return;
    setFiles(waiting);
    forgetPickedFiles();
  }, [waiting]);
  return files;
}

export function ImportLoggerScreen() {
  const { t } = useTranslation();
  const { showBoundary } = useErrorBoundary();
  const picked = useFiles();
  const [opened, setOpened] = useState<OpenedFiles>();
  const { run, fraction } = useJob();
  const tooMany = picked.length > MOST_FILES;
  const toRead = picked.length > 0 && !tooMany;
  useEffect(() => {
    setOpened(undefined);
    if (toRead) run(async (pace) => setOpened(await openLoggerFiles(picked, pace))).catch(showBoundary);
  }, [picked, toRead, run, showBoundary]);

  if (opened) return <Preview {...opened} />;
  const progress = (
    <JobProgress
      label={t('loggers.reading', { count: picked.length })}
      fraction={fraction ?? 0}
      onCancel={services().navigator.back}
    />
  );
  return (
    <LoggerPage footer={toRead ? progress : <ChooseFiles kind="primary" />}>
      {tooMany && (
        <Banner tone="caution" text={t('loggers.tooMany', { most: MOST_FILES })} testID="import-refused" />
      )}
      <Message icon="recommend" title={t('loggers.makers')} text={t('loggers.pitch')} />
    </LoggerPage>
  );
}
