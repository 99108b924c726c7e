import { createFormat, type Format } from '../i18n/format';
import { useTranslation } from '../i18n/useTranslation';
import { useStore } from '../state/store';

let current: { key: string; format: Format } | undefined;

/** Numbers, units and dates as this user reads them. Every component shares the one instance. */
export function useFormat(): Format {
  const { t, language } = useTranslation();
  const units = useStore((state) => state.preferences.units);
  const key = `${language} ${units}`;
  if (current?.key !== key) current = { key, format: createFormat(language, units, t) };
  return current.format;
}
