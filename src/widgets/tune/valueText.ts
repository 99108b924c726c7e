import type { TFunction } from 'i18next';
import type { LoggedField } from '../../core/mixture/changes';
import { PRESET_IDS, RESTRICTORS } from '../../core/records/tune';
import type { Format } from '../../i18n/format';
import { carburetorName, modelName } from './names';

/** A field's stored value, given as the change log keeps it, in the user's language and units. */
export function valueText(field: LoggedField, stored: string, format: Format, t: TFunction): string {
  if (stored === '') return '—';
  switch (field) {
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
