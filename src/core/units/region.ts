import type { UnitSystem } from '../records/preferences';

const US_TIME_ZONE =
  /^(US\/|Pacific\/Honolulu|America\/(New_York|Chicago|Denver|Los_Angeles|Phoenix|Detroit|Boise|Menominee|Indiana|Kentucky|Louisville|North_Dakota|Anchorage|Juneau|Sitka|Metlakatla|Yakutat|Nome|Adak))/;

/** Browsers and phones the world over are set to US English, so the clock has to be American too. */
export const unitsOfRegion = (languageTag: string, timeZone: string): UnitSystem =>
  /-US(-|$)/i.test(languageTag) && US_TIME_ZONE.test(timeZone) ? 'imperial' : 'metric';
