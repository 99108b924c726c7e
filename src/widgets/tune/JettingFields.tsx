import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { groovesOf } from '../../core/mixture/needle';
import { availableMainJets, isAvailable, offeredParts } from '../../core/parts/choices';
import { RANGES } from '../../core/records/ranges';
import type { Engine } from '../../core/records/tune';
import type { JettingDraft } from '../../core/tuneDraft';
import { useModel } from '../../state/model';
import { Choice } from '../../ui/Choice';
import { QuantityField } from '../QuantityField';
import { PartNotes } from './PartNotes';
import { PartPicker } from './PartPicker';

const CLIPS = Array.from({ length: RANGES.clip.max }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

/** Steps to the next size in a list. */
const through = (sizes: readonly number[]) => (value: number, direction: 1 | -1) =>
  sizes.filter((size) => (size - value) * direction > 0).sort((a, b) => (a - b) * direction)[0];

type Props = { setup: Engine & JettingDraft; onChange: (change: Partial<JettingDraft>) => void };

/** The steppers and pickers offer legal parts at hand; anything else can be typed. */
export function JettingFields({ setup, onChange }: Props) {
  const { t } = useTranslation();
  const model = useModel();
  const { engineId, evo, restrictor } = setup;
  const offered = useMemo(() => {
    const engine = { engineId, evo, restrictor };
    return { ...offeredParts(engine, model), mainJet: availableMainJets(engine, model) };
  }, [engineId, evo, restrictor, model]);
  const grooves = groovesOf(setup.needle, model);

  function size(part: 'mainJet' | 'idleJet' | 'floatWeight') {
    const value = setup[part];
    const free = part === 'floatWeight' && offered.floatWeight.length === 0;
    return (
      <QuantityField
        required
        field={part}
        value={value}
        onChange={(next) => onChange({ [part]: next })}
        step={free ? undefined : through(offered[part])}
        hint={value !== null && !isAvailable(setup, part, value, model) ? t('tune.unavailable') : undefined}
      />
    );
  }

  const picker = (part: 'needle' | 'atomizer') => (
    <PartPicker
      part={part}
      offered={offered[part]}
      value={setup[part]}
      onChange={(next) => onChange({ [part]: next })}
    />
  );

  return (
    <>
      {size('mainJet')}
      {picker('needle')}
      <PartNotes setup={setup} parts={['needle']} />
      <Choice
        label={t('terms.field.clip')}
        testID="clip"
        options={CLIPS}
        value={setup.clip}
        onChange={(clip) => onChange({ clip })}
        hint={t('tune.clipHint')}
        error={setup.clip > grooves ? t('tune.tooFewGrooves', { needle: setup.needle, grooves }) : undefined}
      />
      <QuantityField
        required
        field="airScrewTurns"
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
