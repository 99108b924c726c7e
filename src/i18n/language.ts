import 'intl-pluralrules';
import i18next from 'i18next';
import { LANGUAGES, type Language } from '../core/records/preferences';
import * as english from './locales/en';
import type { Strings } from './strings';

const LOADERS: Record<Language, () => Promise<Strings>> = {
  en: async () => english,
  es: () => import('./locales/es'),
  it: () => import('./locales/it'),
  de: () => import('./locales/de'),
  fr: () => import('./locales/fr'),
  pt: () => import('./locales/pt'),
};

export const loadStrings = (language: Language) => LOADERS[language]();

/** The language that a tag such as `pt-BR` is written in, if the app speaks it. */
export const languageOf = (tag: string) => LANGUAGES.find((language) => language === tag.split('-')[0]);

/** Makes English available at once. */
export function startI18n(): void {
  i18next.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: { ...english } } },
    initAsync: false,
    // Strings go into text nodes, never markup, and users' text inside them is never read as a placeholder.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
}

let latest: Language = 'en';

/**
 * Switches to the chosen language or, with none chosen, the device's. The device's region is kept for
 * numbers and dates when it goes with that language.
 */
export async function setLanguage(chosen: Language | null, deviceTags: readonly string[]): Promise<void> {
  const language = chosen ?? deviceTags.map(languageOf).find(Boolean) ?? 'en';
  latest = language;
  const strings = await loadStrings(language);
  if (latest !== language) return;
  i18next.addResourceBundle(language, 'translation', { ...strings });
  await i18next.changeLanguage(deviceTags.find((tag) => languageOf(tag) === language) ?? language);
}
