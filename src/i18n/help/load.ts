import type { Language } from '../../core/records/preferences';
import type * as english from './en';
import type { Topic } from './topic';

export type HelpTopic = keyof typeof english;

export type Help = Record<HelpTopic, Topic>;

const LOADERS: Partial<Record<Language, () => Promise<Help>>> = { es: () => import('./es') };

export const loadHelp = (language: Language): Promise<Help> => LOADERS[language]?.() ?? import('./en');
