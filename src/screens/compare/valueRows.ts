import type { TFunction } from 'i18next';
import { airDensityOf } from '../../core/air/density';
import { localPressureOf } from '../../core/air/pressure';
import type { LoggedField } from '../../core/mixture/changes';
import type { Fuel } from '../../core/records/fuel';
import type { Tune } from '../../core/records/tune';
import type { Format } from '../../i18n/format';
import { BESIDE_MAIN_JET } from '../../widgets/tune/JettingFacts';
import { fieldLabel, valueText } from '../../widgets/tune/valueText';

const FIELDS = [
  'mainJet',
  ...BESIDE_MAIN_JET,
  'airDensity',
  'temperatureC',
  'humidityPct',
  'pressureHpa',
  'altitudeM',
  'fuel',
  'fuelDensity',
  'oilPercent',
  'ethanolPercent',
  'presetId',
  'evo',
  'restrictor',
] as const satisfies LoggedField[];

/** Pressures are all local, so that a forecast and a barometer can be compared. */
function valuesOf(
  tune: Tune,
  fuels: readonly Fuel[],
): Partial<Record<LoggedField, string | number | boolean | null>> {
  const { weather } = tune;
  return {
    ...tune,
    ...(weather.kind === 'measured' && { ...weather, pressureHpa: localPressureOf(weather) }),
    evo: tune.presetId.startsWith('rotax') ? tune.evo : null,
    fuel: fuels.find(({ id }) => id === tune.fuelId)?.name || null,
    airDensity: airDensityOf(weather),
  };
}

/** A row for each value that any of the tunes has, with a cell for each tune. */
export function valueRows(tunes: readonly Tune[], fuels: readonly Fuel[], format: Format, t: TFunction) {
  const values = tunes.map((tune) => valuesOf(tune, fuels));
  return FIELDS.filter((field) => values.some((own) => own[field] != null)).map((field) => ({
    field,
    label: field === 'pressureHpa' ? t('compare.localPressure') : fieldLabel(field, t),
    cells: values.map((own) => valueText(field, String(own[field] ?? ''), format, t)),
  }));
}
