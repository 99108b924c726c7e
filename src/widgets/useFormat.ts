import i18next from 'i18next';
import { useSyncExternalStore } from 'react';
import { createFormat, type Format } from '../i18n/format';
import { useStore } from '../state/store';

let current: { key: string; format: Format } | undefined;

function onLanguageChange(listener: () => void) {
  i18next.on('languageChanged', listener);
  return () => i18next.off('languageChanged', listener);
}

const languageInUse = () => i18next.language;

/** Numbers, units and dates as this user reads them. Every component shares the one instance. */
export function useFormat(): Format {
  // Not `useTranslation`, which copies the whole of i18next for each component that mounts.
  const language = useSyncExternalStore(onLanguageChange, languageInUse);
  const units = useStore((state) => state.preferences.units);
  const key = `${language} ${units}`;
  if (current?.key !== key)
    current = { key, format: createFormat(language, units, i18next.getFixedT(language)) };
  return current.format;
}
