import { memo, useMemo } from 'react';
import { groovesOf } from '../../core/mixture/needle';
import { availableMainJets, isAvailable, offeredParts } from '../../core/parts/choices';
import { RANGES } from '../../core/records/ranges';
import type { EngineType } from '../../core/records/tune';
import type { JettingDraft } from '../../core/tuneDraft';
import { useTranslation } from '../../i18n/useTranslation';
import { useModel } from '../../state/answers/model';
import { Choice } from '../../ui/Choice';
import { DrawingButton } from '../drawings/DrawingButton';
import { QuantityField } from '../QuantityField';
import { PartNotes } from './PartNotes';
import { PartPicker } from './PartPicker';

const CLIPS = Array.from({ length: RANGES.clip.max }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

// Made once, since a new element would have its field drawn again.
const DRAWINGS = {
  mainJet: <DrawingButton drawing="parts" part="mainJet" />,
  idleJet: <DrawingButton drawing="parts" part="idleJet" />,
  floatWeight: <DrawingButton drawing="parts" part="floatWeight" />,
  airScrewTurns: <DrawingButton drawing="airScrew" />,
};

type Props = { setup: EngineType & JettingDraft; onChange: (change: Partial<JettingDraft>) => void };

// Each field is drawn again only when its own part changes, so that a stepper answers within a frame.
type FieldProps<Part extends keyof JettingDraft> = Pick<Props, 'onChange'> & { value: JettingDraft[Part] };

const Picker = memo(function Picker(
  props: FieldProps<'needle'> & { part: 'needle' | 'atomizer'; offered: readonly string[] },
) {
  return <PartPicker {...props} onChange={(next) => props.onChange({ [props.part]: next })} />;
});

const Clip = memo(function Clip({ value, needle, onChange }: FieldProps<'clip'> & { needle: string }) {
  const { t } = useTranslation();
  const grooves = groovesOf(needle, useModel());
  return (
    <Choice
      label={t('terms.field.clip')}
      aside={<DrawingButton drawing="clip" />}
      testID="clip"
      options={CLIPS}
      value={value}
      onChange={(clip) => onChange({ clip })}
      hint={t('tune.clipHint')}
      error={value > grooves ? t('tune.tooFewGrooves', { needle, grooves }) : undefined}
    />
  );
});

/** The steppers and pickers offer legal parts at hand; anything else can be typed. */
export function JettingFields({ setup, onChange }: Props) {
  const { t } = useTranslation();
  const model = useModel();
  const { presetId, evo, restrictor } = setup;
  const offered = useMemo(() => {
    const engine = { presetId, evo, restrictor };
    return { ...offeredParts(engine, model), mainJet: availableMainJets(engine, model) };
  }, [presetId, evo, restrictor, model]);

  function size(part: 'mainJet' | 'idleJet' | 'floatWeight') {
    const value = setup[part];
    const free = part === 'floatWeight' && offered.floatWeight.length === 0;
    return (
      <QuantityField
        required
        field={part}
        aside={DRAWINGS[part]}
        value={value}
        onChange={(next) => onChange({ [part]: next })}
        sizes={free ? undefined : offered[part]}
        hint={value !== null && !isAvailable(setup, part, value, model) ? t('tune.unavailable') : undefined}
      />
    );
  }

  const picker = (part: 'needle' | 'atomizer') => (
    <Picker part={part} offered={offered[part]} value={setup[part]} onChange={onChange} />
  );

  return (
    <>
      {size('mainJet')}
      {picker('needle')}
      <PartNotes setup={setup} parts={['needle']} />
      <Clip value={setup.clip} needle={setup.needle} onChange={onChange} />
      <QuantityField
        required
        field="airScrewTurns"
        aside={DRAWINGS.airScrewTurns}
        value={setup.airScrewTurns}
        onChange={(airScrewTurns) => onChange({ airScrewTurns })}
        hint={t('tune.airScrewHint')}
      />
      {picker('atomizer')}
      <PartNotes setup={setup} parts={['atomizer']} />
      {size('idleJet')}
      <PartNotes setup={setup} parts={['idleJet']} />
      {size('floatWeight')}
      <PartNotes setup={setup} parts={['floatWeight']} />
    </>
  );
}
