import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteParams } from '../../core/routes';
import { useRun } from '../../state/runs/runs';
import { Message } from '../../ui/Message';
import { Page } from '../../widgets/Page';
import { RunForm } from './RunForm';

export function RunScreen({ runId }: RouteParams['run']) {
  const { t } = useTranslation();
  const stored = useRun(runId);
  // Kept, so that the form is still there for the moment between deleting the run and leaving.
  const [run, setRun] = useState(stored);
  if (stored && !run) setRun(stored);
  if (run) return <RunForm run={run} />;
  return (
    <Page title={t('board.run')} exit="close">
      {stored === null && <Message icon="search" title={t('board.runDeleted')} />}
    </Page>
  );
}
