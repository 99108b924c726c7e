import type { Language } from '../../core/records/preferences';
import type * as english from './en';
import type { Topic } from './topic';

export type HelpTopic = keyof typeof english;

export type Help = Record<HelpTopic, Topic>;

const LOADERS: Record<Language, () => Promise<Help>> = {
  en: () => import('./en'),
  es: () => import('./es'),
  it: () => import('./it'),
  de: () => import('./de'),
  fr: () => import('./fr'),
  pt: () => import('./pt'),
};

export const loadHelp = (language: Language) => LOADERS[language]();
