import { type ReactNode, useState } from 'react';
import type { When, WhenProblem } from '../../core/weekend/localTime';
import { type RunValues, resolveRun, resolveRunAir, runDraftOf } from '../../core/weekend/runDraft';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import type { useRunChanges } from '../../state/runs/form';
import { services } from '../../state/services';
import { useTrack } from '../../state/weekend/weekends';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Flag } from '../../ui/Flag';
import { Later } from '../../ui/Later';
import { airBlocker } from '../../widgets/air/airText';
import { EditButtons } from '../../widgets/EditButtons';
import { Menu } from '../../widgets/Menu';
import { Page } from '../../widgets/Page';
import { useBusy } from '../../widgets/useBusy';
import { useFormat } from '../../widgets/useFormat';
import { AirPanel } from './AirPanel';
import { KartRow } from './KartRow';
import { OccasionPanel } from './OccasionPanel';
import { FiguresPanel, TunePanel, VerdictPanel } from './panels';

type Props = ReturnType<typeof useRunChanges> & {
  title: string;
  /** What the form shows where nothing has been typed. */
  run: RunValues;
  when: When | WhenProblem;
  jetHint?: string;
  /** Null while `run` is still being worked out. */
  onSave: ((edited: RunValues) => Promise<boolean>) | null;
  /** For a run that is stored. */
  onDelete?: () => Promise<boolean>;
  children: ReactNode;
};

export function RunForm({
  title,
  run,
  when,
  jetHint,
  changes,
  update,
  forget,
  onSave,
  onDelete,
  children,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const model = useModel();
  const [leftEarlier, setLeftEarlier] = useState(changes !== undefined);
  if (leftEarlier && !changes) setLeftEarlier(false);
  const [leaving, setLeaving] = useState(false);
  const [, once] = useBusy();
  const draft = { ...runDraftOf(run), ...changes };
  const track = useTrack(draft.trackId);
  const { at } = typeof when === 'string' ? run : when;
  const air = resolveRunAir(draft.air, track, at);
  const edited = typeof when === 'string' ? null : resolveRun(draft, when, track, model);
  const canSave = edited !== null && onSave !== null;

  function back() {
    services().navigator.back();
    forget();
  }
  const save = () => once(async () => edited && (await onSave?.(edited)) && back());
  const remove = () => once(async () => (await onDelete?.()) && back());

  function blocker(): string {
    if (typeof when === 'string') return t('run.check', { what: t('run.when') });
    return (air && airBlocker(air, t, format)) ?? t('run.checkMarked');
  }

  const fields = { draft, update, track };
  const occasion = <OccasionPanel {...fields} when={when} />;
  return (
    <Page
      title={title}
      help="run"
      exit="close"
      onExit={() => (changes ? setLeaving(true) : back())}
      testID="run"
      footer={
        <>
          {(changes || !edited) && (
            <Flag centred tone="caution" text={edited ? t('run.unsaved') : blocker()} testID="run-unsaved" />
          )}
          {onDelete ? (
            <EditButtons canSave={canSave} onSave={save} onDelete={remove} />
          ) : (
            <Button
              kind="primary"
              label={t('common.save')}
              disabled={!canSave}
              onPress={save}
              testID="confirm"
            />
          )}
        </>
      }
    >
      {leftEarlier && (
        <Banner tone="caution" text={t('run.leftUnsaved')} testID="left-unsaved">
          <Button compact label={t('wizard.discard')} onPress={forget} testID="discard-changes" />
        </Banner>
      )}
      {children}
      {/* A new run's time and track decide all the rest. A stored one is mostly opened for its verdict. */}
      {!onDelete && occasion}
      <VerdictPanel {...fields} />
      <TunePanel {...fields} run={run} jetHint={changes?.mainJet === undefined ? jetHint : undefined} />
      {onDelete && <KartRow {...fields} />}
      {onDelete && occasion}
      <Later>
        <FiguresPanel {...fields} />
        <AirPanel {...fields} at={at} air={air} />
      </Later>
      {leaving && (
        <Menu
          title={t('wizard.leave')}
          onClose={() => setLeaving(false)}
          items={[
            canSave && { icon: 'check', label: t('common.save'), testID: 'save', onPress: save },
            { icon: 'remove', danger: true, label: t('wizard.discard'), testID: 'discard', onPress: back },
          ]}
        />
      )}
    </Page>
  );
}
