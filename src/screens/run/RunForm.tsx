import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_LIMITS } from '../../core/records/ranges';
import { PLUG_COLOURS, type Run, VERDICTS } from '../../core/records/run';
import { writeDate } from '../../core/text/dates';
import { deleteRun, updateRun } from '../../state/runs/runs';
import { services } from '../../state/services';
import { useStore } from '../../state/store';
import { Choice } from '../../ui/Choice';
import { Panel } from '../../ui/Panel';
import { CheckRow } from '../../ui/Row';
import { TextField } from '../../ui/TextField';
import { AirForm } from '../../widgets/air/AirForm';
import { EditButtons } from '../../widgets/EditButtons';
import { Menu } from '../../widgets/Menu';
import { Page } from '../../widgets/Page';
import { QuantityField } from '../../widgets/QuantityField';
import { useBusy } from '../../widgets/useBusy';
import { useRunDraft } from './useRunDraft';

const FIGURES = ['lapTimeS', 'maxSpeedKmh', 'peakRpm', 'exhaustTempC', 'waterTempC'] as const;

export function RunForm({ run }: { run: Run }) {
  const { t } = useTranslation();
  const { draft, update, forget, touched, badTime, edited } = useRunDraft(run);
  const kartName = useStore((state) => state.karts.find(({ id }) => id === run.kartId)?.name);
  const [leaving, setLeaving] = useState(false);
  const [, act] = useBusy();
  function back() {
    services().navigator.back();
    forget();
  }
  const save = () =>
    act(async () => edited && (await updateRun(run.id, edited, { text: t('board.runCorrected') })) && back());
  const remove = () => act(async () => (await deleteRun(run.id, { text: t('board.runDeleted') })) && back());
  return (
    <Page
      title={t('board.run')}
      help="board"
      exit="close"
      onExit={() => (touched ? setLeaving(true) : back())}
      testID="run"
      footer={<EditButtons canSave={edited !== null} onSave={save} onDelete={remove} />}
    >
      <Panel label={kartName}>
        <Choice
          label={t('logbook.field.verdict')}
          testID="verdict"
          options={VERDICTS.map((value) => ({ value, label: t(`terms.verdict.${value}`) }))}
          perLine={3}
          value={draft.verdict}
          onChange={(verdict) => update({ verdict })}
        />
        <CheckRow
          flush
          label={t('board.wet')}
          detail={t('board.wetDetail')}
          value={draft.wet}
          onChange={(wet) => update({ wet })}
          testID="wet"
        />
        <QuantityField
          required
          field="mainJet"
          value={draft.mainJet}
          onChange={(mainJet) => update({ mainJet })}
        />
        <TextField
          label={t('board.when')}
          value={draft.when}
          onChange={(when) => update({ when })}
          error={badTime ? t('board.badTime', { example: writeDate(Date.parse(run.at)) }) : undefined}
          autoCorrect={false}
          testID="when"
        />
      </Panel>
      <Panel label={t('common.optional')}>
        {FIGURES.map((field) => (
          <QuantityField
            key={field}
            field={field}
            value={draft[field]}
            onChange={(value) => update({ [field]: value })}
          />
        ))}
        <Choice
          compact
          label={t('logbook.field.plugColour')}
          testID="plugColour"
          options={PLUG_COLOURS.map((value) => ({ value, label: t(`board.plug.${value}`) }))}
          value={draft.plugColour}
          onChange={(colour) => update({ plugColour: colour === draft.plugColour ? null : colour })}
        />
        <TextField
          multiline
          label={t('setup.notes')}
          value={draft.note}
          onChange={(note) => update({ note })}
          maxLength={TEXT_LIMITS.note}
          testID="note"
        />
      </Panel>
      <Panel label={t('setup.air')}>
        <AirForm showMissing place={null} draft={draft.air} onChange={(air) => update({ air })} />
      </Panel>
      {leaving && (
        <Menu
          title={t('wizard.leave')}
          onClose={() => setLeaving(false)}
          items={[
            edited !== null && { icon: 'check', label: t('common.save'), testID: 'save', onPress: save },
            { icon: 'remove', danger: true, label: t('wizard.discard'), testID: 'discard', onPress: back },
          ]}
        />
      )}
    </Page>
  );
}
