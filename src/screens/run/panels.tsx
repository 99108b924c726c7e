import { useState } from 'react';
import { isSameFuel } from '../../core/records/pick';
import { TEXT_LIMITS } from '../../core/records/ranges';
import { PLUG_COLOURS, VERDICTS } from '../../core/records/run';
import type { Track } from '../../core/records/track';
import { roundTo } from '../../core/units/quantities';
import { FIGURES, isUsableFigure, type RunDraft, type RunValues } from '../../core/weekend/runDraft';
import { useTranslation } from '../../i18n/useTranslation';
import type { RunChanges } from '../../state/runs/form';
import { Choice } from '../../ui/Choice';
import { Columns } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { CheckRow } from '../../ui/Row';
import { TextField } from '../../ui/TextField';
import { DrawingButton } from '../../widgets/drawings/DrawingButton';
import { FoldedRow } from '../../widgets/Folded';
import { inOneLine, otherPartsText } from '../../widgets/karts/names';
import { QuantityField } from '../../widgets/QuantityField';
import { lapText } from '../../widgets/runs/runText';
import { FuelFields } from '../../widgets/tune/FuelFields';
import { JettingFields } from '../../widgets/tune/JettingFields';
import { fuelText } from '../../widgets/tune/names';
import { useFormat } from '../../widgets/useFormat';
import { NotSureButton } from '../../widgets/verdict/NotSureButton';

export type Fields = { draft: RunDraft; update: (change: RunChanges) => void; track: Track | null };

/** An endurance race has hundreds. */
const LAPS_LISTED = 40;

export function VerdictPanel({ draft, update }: Fields) {
  const { t } = useTranslation();
  return (
    <Panel>
      <Choice
        label={t('logbook.field.verdict')}
        testID="verdict"
        options={VERDICTS.map((value) => ({ value, label: t(`terms.verdict.${value}`) }))}
        perLine={3}
        value={draft.verdict}
        onChange={(verdict) => update({ verdict: verdict === draft.verdict ? null : verdict })}
      />
      <NotSureButton evo={draft.evo} onVerdict={(verdict) => update({ verdict })} />
      {draft.notLean && (
        <CheckRow
          flush
          label={t('run.doubt.notLean')}
          value
          onChange={(notLean) => update({ notLean })}
          testID="notLean"
        />
      )}
      <CheckRow
        flush
        label={t('run.wet.track')}
        detail={t('run.wet.detail')}
        value={draft.wet}
        onChange={(wet) => update({ wet })}
        testID="wet"
      />
    </Panel>
  );
}

export function TunePanel({ draft, update, run, jetHint }: Fields & { run: RunValues; jetHint?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [allParts, setAllParts] = useState(false);
  const [fuel, setFuel] = useState(!isSameFuel(run, draft));
  return (
    <Panel label={t('run.ranOn')}>
      {allParts ? (
        <JettingFields setup={draft} onChange={update} />
      ) : (
        <>
          <QuantityField
            required
            field="mainJet"
            value={draft.mainJet}
            onChange={(mainJet) => update({ mainJet })}
            hint={jetHint}
          />
          <FoldedRow
            label={t('run.otherParts')}
            summary={otherPartsText(draft, format, t)}
            onOpen={() => setAllParts(true)}
            testID="other-parts"
          />
        </>
      )}
      {fuel ? (
        <FuelFields fuel={draft} onChange={update} />
      ) : (
        <FoldedRow
          label={t('tune.fuel')}
          summary={fuelText(run, format, t)}
          onOpen={() => setFuel(true)}
          testID="other-fuel"
        />
      )}
      <Columns>
        {(['gearing', 'tyres'] as const).map((field) => (
          <TextField
            key={field}
            label={t(`run.column.${field}`)}
            value={draft[field]}
            onChange={(text) => update({ [field]: text })}
            maxLength={TEXT_LIMITS.name}
            autoCorrect={false}
            testID={field}
          />
        ))}
      </Columns>
    </Panel>
  );
}

export function FiguresPanel({ draft, update, track }: Fields) {
  const { t } = useTranslation();
  const format = useFormat();
  const { lapTimesS, durationS } = draft;
  const laps = inOneLine(
    ...lapTimesS.slice(0, LAPS_LISTED).map((lap) => lapText(lap, format)),
    lapTimesS.length > LAPS_LISTED && '…',
  );
  return (
    <Panel label={t('run.figures')}>
      {FIGURES.map((field) => (
        <QuantityField
          key={field}
          field={field}
          value={draft[field]}
          onChange={(value) => update({ [field]: value })}
          {...(field === 'lapTimeS' && {
            label: t('run.bestLap'),
            hint: laps && t('run.laps', { laps }),
            error: isUsableFigure(field, draft[field], track) ? undefined : t('wizard.lapTooFast'),
          })}
        />
      ))}
      <QuantityField
        field="runningMin"
        value={durationS === null ? null : roundTo(durationS / 60, 6)}
        onChange={(minutes) => update({ durationS: minutes === null ? null : minutes * 60 })}
      />
      <Choice
        compact
        label={t('logbook.field.plugColour')}
        aside={<DrawingButton drawing="plug" />}
        testID="plugColour"
        options={PLUG_COLOURS.map((value) => ({ value, label: t(`run.plug.${value}`) }))}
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
  );
}
