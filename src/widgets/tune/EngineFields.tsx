import { PRESETS } from '../../catalog/presets';
import { typeOf } from '../../core/records/pick';
import { type EngineType, FAMILIES, type Family, PRESET_IDS, type PresetId } from '../../core/records/tune';
import { useTranslation } from '../../i18n/useTranslation';
import { Banner } from '../../ui/Banner';
import { Choice } from '../../ui/Choice';
import { DrawingButton } from '../drawings/DrawingButton';
import { carburetorName } from './names';

const modelsOf = (family: Family) => PRESET_IDS.filter((id) => PRESETS[id].family === family);

type Props = { engine: EngineType; onChange: (engine: EngineType) => void };

export function CarburetorField({ engine, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Choice
      label={t('terms.field.evo')}
      aside={<DrawingButton drawing="stamp" />}
      testID="evo"
      options={[true, false].map((value) => ({ value, label: carburetorName(value, t) }))}
      value={engine.evo}
      onChange={(evo) => onChange({ ...typeOf(engine), evo })}
      hint={t('tune.carburetorHint')}
      perLine={2}
    />
  );
}

/** Brand, then model, then whatever that model needs. */
export function EngineFields({ engine, onChange }: Props) {
  const { t } = useTranslation();
  const { presetId, evo, restrictor } = engine;
  const preset = PRESETS[presetId];

  function choose(next: PresetId | undefined) {
    if (!next || next === presetId) return;
    onChange({ presetId: next, evo: PRESETS[next].evo !== null && (evo || !preset.evo), restrictor: null });
  }

  return (
    <>
      <Choice
        label={t('terms.field.family')}
        testID="family"
        options={FAMILIES.map((value) => ({ value, label: t(`terms.family.${value}`) }))}
        value={preset.family}
        onChange={(family) => family !== preset.family && choose(modelsOf(family)[0])}
        perLine={2}
      />
      <Choice
        label={t('tune.model')}
        testID="engineId"
        options={modelsOf(preset.family).map((value) => ({ value, label: PRESETS[value].name }))}
        value={presetId}
        onChange={choose}
        perLine={3}
      />
      {preset.restrictors.length > 0 && (
        <Choice
          compact
          label={t('terms.field.restrictor')}
          testID="restrictor"
          options={preset.restrictors.map((value) => ({ value, label: t(`terms.restrictor.${value}`) }))}
          value={restrictor}
          onChange={(value) => onChange({ presetId, evo, restrictor: value })}
          error={restrictor ? undefined : t('tune.restrictorNeeded')}
          perLine={1}
        />
      )}
      {preset.evo && <CarburetorField engine={engine} onChange={onChange} />}
      {presetId === 'aprilia-rs125' && <Banner tone="caution" testID="phbh" text={t('tune.phbh')} />}
    </>
  );
}
