import * as v from 'valibot';
import { PRESET_IDS } from './tune';

export const LANGUAGES = ['en', 'es', 'it', 'de', 'fr', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEMES = ['system', 'light', 'dark'] as const;

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const PreferencesSchema = v.object({
  /** Null follows the device. */
  language: v.nullable(v.picklist(LANGUAGES)),
  theme: v.picklist(THEMES),
  units: v.picklist(UNIT_SYSTEMS),
  defaultEngineId: v.nullable(v.picklist(PRESET_IDS)),
});
export type Preferences = v.InferOutput<typeof PreferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  theme: 'system',
  units: 'metric',
  defaultEngineId: null,
};
