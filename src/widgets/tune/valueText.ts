import type { TFunction } from 'i18next';
import { LOGGED_FIELDS, type LoggedField } from '../../core/mixture/changes';
import type { Change } from '../../core/records/setup';
import { PRESET_IDS, RESTRICTORS } from '../../core/records/tune';
import type { Format } from '../../i18n/format';
import { carburetorName, modelName } from './names';

/** A field's stored value, given as the change log keeps it, in the user's language and units. */
export function valueText(field: LoggedField, stored: string, format: Format, t: TFunction): string {
  if (stored === '') return '—';
  switch (field) {
    case 'name':
    case 'track':
    case 'fuel':
    case 'needle':
    case 'atomizer':
      return stored;
    case 'evo':
      return carburetorName(stored === 'true', t);
    case 'pressureKind':
      return t(stored === 'local' ? 'terms.pressureKind.local' : 'terms.pressureKind.seaLevel');
    case 'presetId': {
      const presetId = PRESET_IDS.find((id) => id === stored);
      return presetId ? modelName(presetId) : stored;
    }
    case 'restrictor': {
      const restrictor = RESTRICTORS.find((id) => id === stored);
      return restrictor ? t(`terms.restrictor.${restrictor}`) : stored;
    }
    default:
      return format.quantity(field, Number(stored));
  }
}

export const fieldLabel = (field: LoggedField, t: TFunction) =>
  t(field === 'fuel' ? 'tune.fuel' : `terms.field.${field}`);

/** "Main jet 125 → 128". A field that this version does not know is shown as it is stored. */
export function changeText(
  change: Pick<Change, 'field' | 'oldValue' | 'newValue'>,
  format: Format,
  t: TFunction,
) {
  const field = LOGGED_FIELDS.find((logged) => logged === change.field);
  const shown = (value: string) => (field ? valueText(field, value, format, t) : value);
  return t('advice.change', {
    part: field ? fieldLabel(field, t) : change.field,
    from: shown(change.oldValue),
    to: shown(change.newValue),
  });
}
