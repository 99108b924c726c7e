import { setLanguage } from '../i18n/language';
import { deviceLanguages } from '../platform/deviceLanguages';
import { useStore } from '../state/store';

// If a language's strings cannot be fetched, the app carries on in the one it has.
const apply = () =>
  setLanguage(useStore.getState().preferences.language, deviceLanguages()).catch(console.error);

/** Applies the preferred language now, and again whenever the preference changes. */
export function followLanguage(): Promise<void> {
  useStore.subscribe((now, before) => now.preferences.language !== before.preferences.language && apply());
  return apply();
}
