import { getLocales } from 'react-native-localize';

/** Tags such as `de-CH`, the most wanted first. */
export const deviceLanguages = (): string[] => getLocales().map(({ languageTag }) => languageTag);

/** A phone's new language is taken up at the next start. */
export function watchDeviceLanguages(_listener: () => void): void {}
