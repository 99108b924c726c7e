import type { TFunction } from 'i18next';
import type { Fuel } from '../../core/records/fuel';
import type { Format } from '../../i18n/format';
import { fuelText } from '../tune/names';

/** Its name, or else its figures. */
export const fuelTitle = (fuel: Fuel, format: Format, t: TFunction) => fuel.name || fuelText(fuel, format, t);
