import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from '../i18n/format';
import { useStore } from '../state/store';

let current: { key: string; format: Format } | undefined;

/** Numbers, units and dates as this user reads them. Every component shares the one instance. */
export function useFormat(): Format {
  const { t, i18n } = useTranslation();
  const units = useStore((state) => state.preferences.units);
  const key = `${i18n.language} ${units}`;
  if (current?.key !== key) current = { key, format: createFormat(i18n.language, units, t) };
  return current.format;
}
