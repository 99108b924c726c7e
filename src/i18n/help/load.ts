import type { Language } from '../../core/records/preferences';
import type { Help } from './topic';

const LOADERS: Partial<Record<Language, () => Promise<Help>>> = {};

export const loadHelp = (language: Language): Promise<Help> => LOADERS[language]?.() ?? import('./en');
