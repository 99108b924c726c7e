import { useState } from 'react';
import { withFuel } from '../../core/records/fuel';
import type { RouteParams } from '../../core/routes';
import { readWhen } from '../../core/weekend/localTime';
import { movedTo } from '../../core/weekend/logging';
import { useTranslation } from '../../i18n/useTranslation';
import { saveCorrection, usePastRun, useRunChanges } from '../../state/runs/form';
import { deleteRun, useRun } from '../../state/runs/runs';
import { services } from '../../state/services';
import { useStore } from '../../state/store';
import { useTrack } from '../../state/weekend/weekends';
import { Message } from '../../ui/Message';
import { inOneLine } from '../../widgets/karts/names';
import { Page } from '../../widgets/Page';
import { WasItLean } from '../../widgets/runs/WasItLean';
import { RunForm } from './RunForm';

export function RunScreen({ runId }: RouteParams['run']) {
  const { t } = useTranslation();
  const stored = useRun(runId);
  // Kept, so that the form is still there for the moment between deleting the run and leaving.
  const [kept, keep] = useState(stored);
  if (stored && stored !== kept) keep(stored);
  const unsaved = useRunChanges(`run ${runId}`);
  const kartId = unsaved.changes?.kartId ?? kept?.kartId;
  const kartName = useStore(({ karts }) => karts.find(({ id }) => id === kartId)?.name);
  const fuels = useStore((store) => store.fuels);
  const track = useTrack(kept?.trackId);
  const move =
    kept && kartId && kartId !== kept.kartId
      ? { kartId, trackId: kept.trackId, at: kept.at, utcOffsetMin: kept.utcOffsetMin }
      : null;
  const past = usePastRun(move);
  const other = move && !past.isPlaceholderData ? past.data : null;
  if (!kept)
    return (
      <Page title={t('run.title')} exit="close">
        {stored === null && <Message icon="search" title={t('run.deleted')} />}
      </Page>
    );

  const run = { ...kept, trackId: track?.id ?? null };
  const typed = unsaved.changes?.when;
  return (
    <RunForm
      {...unsaved}
      title={inOneLine(t('run.title'), kartName)}
      run={other ? movedTo(run, withFuel(other.run, fuels)) : run}
      jetHint={other ? t(other.fittedKnown ? 'run.fittedThen' : 'run.fittedUnknown') : undefined}
      when={typed === undefined ? run : readWhen(typed, run, run.utcOffsetMin, services().now())}
      onSave={
        move && !other ? null : (edited) => saveCorrection(runId, run, edited, { text: t('run.corrected') })
      }
      onDelete={() => deleteRun(runId, { text: t('run.deleted') })}
    >
      <WasItLean about={(doubted) => doubted.runId === runId} />
    </RunForm>
  );
}
