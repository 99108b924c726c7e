import i18next, { type TFunction } from 'i18next';
import { useSyncExternalStore } from 'react';

/** Several screens' worth. */
const STRINGS_KEPT = 5000;

/** A screen asks for the same strings at every drawing, and i18next works each out afresh. */
function remembering(translate: TFunction): TFunction {
  const known = new Map<string, unknown>();
  return new Proxy(translate, {
    apply(lookUp, _, args) {
      const asked = JSON.stringify(args);
      if (known.size > STRINGS_KEPT) known.clear();
      if (!known.has(asked)) known.set(asked, Reflect.apply(lookUp, null, args));
      return known.get(asked);
    },
  });
}

let current: { t: TFunction; language: string } | undefined;

function translation() {
  const { language } = i18next;
  if (!current || current.language !== language)
    current = { language, t: remembering(i18next.getFixedT(language)) };
  return current;
}

function onLanguageChange(listener: () => void) {
  i18next.on('languageChanged', listener);
  return () => i18next.off('languageChanged', listener);
}

/** Every component shares one `t`. react-i18next's hook copies the whole of i18next for each that mounts. */
export const useTranslation = () => useSyncExternalStore(onLanguageChange, translation);
