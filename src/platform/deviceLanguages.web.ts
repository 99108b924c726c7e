/** react-native-localize would add a region of its own to a bare `es`, and with it a foreign decimal mark. */
export const deviceLanguages = (): string[] => [...navigator.languages];

export const watchDeviceLanguages = (listener: () => void): void =>
  addEventListener('languagechange', listener);
