import { getLocales } from 'react-native-localize';
import { LANGUAGES, type Language } from '../core/records/preferences';

/** The first of the device's languages that the app speaks. */
export function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((it) => it === languageCode));
  return spoken[0] ?? 'en';
}
