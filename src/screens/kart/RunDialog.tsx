import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { PLUG_COLOURS, type Run, RunSchema, VERDICTS } from '../../core/records/kart';
import { TEXT_LIMITS } from '../../core/records/ranges';
import { deleteRun, updateRun } from '../../state/runs';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Columns } from '../../ui/Layout';
import { CheckRow } from '../../ui/Row';
import { TextField } from '../../ui/TextField';
import { AirSummary } from '../../widgets/air/AirSummary';
import { Dialog } from '../../widgets/Page';
import { QuantityField } from '../../widgets/QuantityField';
import { useFormat } from '../../widgets/useFormat';

const FIGURES = ['lapTimeS', 'maxSpeedKmh', 'peakRpm', 'exhaustTempC', 'waterTempC'] as const;

export function RunDialog({ run, onClose }: { run: Run; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [draft, setDraft] = useState(run);
  const [mainJet, setMainJet] = useState<number | null>(run.tune.mainJet);
  const update = (change: Partial<Run>) => setDraft((current) => ({ ...current, ...change }));
  const edited = v.safeParse(RunSchema, { ...draft, tune: { ...run.tune, mainJet } });
  return (
    <Dialog
      title={format.dateTime(run.at)}
      onClose={onClose}
      footer={
        <Columns>
          <Button
            kind="danger"
            icon="remove"
            label={t('common.delete')}
            onPress={async () => (await deleteRun(run.id, { text: t('board.runDeleted') })) && onClose()}
            testID="delete"
          />
          <Button
            kind="primary"
            label={t('common.save')}
            disabled={!edited.success}
            onPress={async () => edited.success && (await updateRun(run.id, edited.output)) && onClose()}
            testID="confirm"
          />
        </Columns>
      }
    >
      <AirSummary weather={run.tune.weather} />
      <Choice
        label={t('logbook.field.verdict')}
        testID="verdict"
        options={VERDICTS.map((value) => ({ value, label: t(`terms.verdict.${value}`) }))}
        value={draft.verdict}
        onChange={(verdict) => update({ verdict })}
      />
      <CheckRow
        flush
        label={t('board.wet')}
        value={draft.wet}
        onChange={(wet) => update({ wet })}
        testID="wet"
      />
      <QuantityField required field="mainJet" value={mainJet} onChange={setMainJet} />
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
    </Dialog>
  );
}
