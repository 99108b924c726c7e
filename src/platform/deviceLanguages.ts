import { getLocales } from 'react-native-localize';

/** Tags such as `de-CH`, the most wanted first. */
export const deviceLanguages = (): string[] => getLocales().map(({ languageTag }) => languageTag);
