import { setLanguage } from '../i18n/language';
import { deviceLanguages, watchDeviceLanguages } from '../platform/deviceLanguages';
import { useStore } from '../state/store';

// If a language's strings cannot be fetched, the app carries on in the one it has.
const apply = () =>
  setLanguage(useStore.getState().preferences.language, deviceLanguages()).catch(console.error);

/** Applies the preferred language now, and again whenever the preference or the device's changes. */
export function followLanguage(): Promise<void> {
  useStore.subscribe((now, before) => now.preferences.language !== before.preferences.language && apply());
  watchDeviceLanguages(apply);
  return apply();
}
