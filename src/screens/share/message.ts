import type { TFunction } from 'i18next';
import { JETTING_FIELDS } from '../../core/records/tune';
import type { SharedSetup } from '../../core/sharing/shareCode';
import type { Format } from '../../i18n/format';
import { airSummary } from '../../widgets/air/airText';
import { setupName } from '../../widgets/setup/setupName';
import { engineName, partText } from '../../widgets/tune/names';

/** A message that is of use to someone without the app too. */
export function messageOf(
  setup: SharedSetup & { fuelName: string },
  link: string,
  format: Format,
  t: TFunction,
): string {
  const line = (label: string, value: string) => t('share.text.line', { label, value });
  const quantities = (
    fields: readonly ('fuelDensity' | 'oilPercent' | 'ethanolPercent' | 'lapTimeS' | 'maxSpeedKmh')[],
  ) =>
    fields.flatMap((field) => {
      const value = setup[field];
      return value === null ? [] : line(t(`terms.field.${field}`), format.quantity(field, value));
    });
  return [
    t('share.text.heading', { name: setupName(setup, t) }),
    line(t('terms.field.presetId'), engineName(setup, t)),
    ...(setup.restrictor
      ? [line(t('terms.field.restrictor'), t(`terms.restrictor.${setup.restrictor}`))]
      : []),
    ...JETTING_FIELDS.map((part) => line(t(`terms.field.${part}`), partText(part, setup[part], format, t))),
    ...(setup.fuelName ? [line(t('tune.fuel'), setup.fuelName)] : []),
    ...quantities(['fuelDensity', 'oilPercent', 'ethanolPercent']),
    line(t('setup.air'), airSummary(setup.weather, t, format)),
    ...quantities(['lapTimeS', 'maxSpeedKmh']),
    '',
    t('share.text.open'),
    link,
  ].join('\n');
}
