import type { TFunction } from 'i18next';
import { PRESETS } from '../../catalog/presets';
import type { EngineType, FuelFigures, Jetting, JettingField, PresetId } from '../../core/records/tune';
import type { Format } from '../../i18n/format';

/** "Rotax Senior Max" */
export const modelName = (presetId: PresetId) => `${PRESETS[presetId].brand} ${PRESETS[presetId].name}`;

/** "Senior Max Evo", or "Aprilia RS 125". */
export function engineName({ presetId, evo }: Pick<EngineType, 'presetId' | 'evo'>, t: TFunction): string {
  const preset = PRESETS[presetId];
  return preset.evo
    ? t(evo ? 'tune.evoEngine' : 'tune.nonEvoEngine', { name: preset.name })
    : modelName(presetId);
}

export const carburetorName = (evo: boolean, t: TFunction) =>
  t(evo ? 'terms.carburetor.evo' : 'terms.carburetor.nonEvo');

/** One part's value as it is shown: "K57", "4.0 g", "1.75 turns". */
export function partText(part: JettingField, value: string | number, format: Format, t: TFunction): string {
  if (part === 'needle' || part === 'atomizer' || typeof value === 'string') return String(value);
  const shown = format.quantity(part, value);
  return part === 'airScrewTurns' ? t('tune.turns', { count: value, turns: shown }) : shown;
}

/** "K57 clip 3" */
export const needleText = ({ needle, clip }: Pick<Jetting, 'needle' | 'clip'>, t: TFunction) =>
  t('tune.needleAndClip', { needle, clip });

/** "E10" */
export const blendName = (ethanolPercent: number, format: Format) =>
  `E${format.bare('ethanolPercent', ethanolPercent)}`;

/** "0.750 g/ml · 2% oil", and with any ethanol, "· E10". */
export const fuelText = (
  { fuelDensity, oilPercent, ethanolPercent }: FuelFigures,
  format: Format,
  t: TFunction,
) =>
  [
    format.quantity('fuelDensity', fuelDensity),
    t('tune.withOil', { oil: format.quantity('oilPercent', oilPercent) }),
    ...(ethanolPercent ? [blendName(ethanolPercent, format)] : []),
  ].join(' · ');
