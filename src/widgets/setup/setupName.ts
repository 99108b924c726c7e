import type { TFunction } from 'i18next';
import type { Setup } from '../../core/records/setup';
import { engineName } from '../tune/names';

/** A setup need not be named; then its engine names it. */
export const setupName = (setup: Pick<Setup, 'name' | 'presetId' | 'evo'>, t: TFunction) =>
  setup.name || engineName(setup, t);
