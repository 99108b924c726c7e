import { useState } from 'react';
import { withFuel } from '../../core/records/fuel';
import { localTime } from '../../core/records/run';
import type { RouteParams } from '../../core/routes';
import { readWhen, type When } from '../../core/weekend/localTime';
import { useTranslation } from '../../i18n/useTranslation';
import { currentToday } from '../../state/here/today';
import { saveNewRun, usePastRun, useRunChanges } from '../../state/runs/form';
import { services, timestamp } from '../../state/services';
import { useStore } from '../../state/store';
import { Choice } from '../../ui/Choice';
import { Message } from '../../ui/Message';
import { optionOf } from '../../widgets/Facets';
import { AddKartButton } from '../../widgets/karts/AddKartButton';
import { Page } from '../../widgets/Page';
import { RunForm } from './RunForm';

type Params = RouteParams['addRun'];

/** The day and track of the weekend that it is added to, or else here and now. */
function startOf({ day, trackId }: Params): { when: When; trackId: string | null } {
  const now = localTime(timestamp());
  const when = day ? readWhen(day, now, null, services().now()) : now;
  return {
    when: typeof when === 'string' ? now : when,
    trackId: trackId ?? (day ? null : (currentToday().place.track?.id ?? null)),
  };
}

function NewRun({ firstKartId, ...params }: Params & { firstKartId: string }) {
  const { t } = useTranslation();
  const karts = useStore((store) => store.karts);
  const fuels = useStore((store) => store.fuels);
  const [start] = useState(() => startOf(params));
  const unsaved = useRunChanges(`new ${firstKartId} ${params.day} ${params.trackId}`);
  const { when: typed, trackId = start.trackId, kartId: chosen = params.kartId } = unsaved.changes ?? {};
  const kartId = karts.find(({ id }) => id === chosen)?.id ?? firstKartId;
  const when = typed === undefined ? start.when : readWhen(typed, start.when, null, services().now());
  const past = usePastRun({ kartId, trackId, ...(typeof when === 'string' ? start.when : when) });
  if (!past.data)
    return (
      <Page title={t('run.add')} exit="close">
        {null}
      </Page>
    );
  return (
    <RunForm
      {...unsaved}
      title={t('run.add')}
      run={withFuel(past.data.run, fuels)}
      when={when}
      jetHint={t(past.data.fittedKnown ? 'run.fittedThen' : 'run.fittedUnknown')}
      onSave={past.isPlaceholderData ? null : (run) => saveNewRun(run, { text: t('run.added') })}
    >
      {karts.length > 1 && (
        <Choice
          compact
          label={t('terms.field.kart')}
          options={karts.map(optionOf)}
          value={kartId}
          onChange={(id) => unsaved.update({ kartId: id })}
          testID="kartId"
        />
      )}
    </RunForm>
  );
}

export function AddRunScreen(params: Params) {
  const { t } = useTranslation();
  const firstKartId = useStore(({ karts }) => karts[0]?.id);
  if (firstKartId) return <NewRun {...params} firstKartId={firstKartId} />;
  return (
    <Page title={t('run.add')} exit="close">
      <Message icon="garage" title={t('run.needsKart')}>
        <AddKartButton />
      </Message>
    </Page>
  );
}
