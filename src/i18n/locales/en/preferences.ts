export const preferences = {
  title: 'Preferences',
  receive: 'Receive a setup',
  display: 'Display',
  units: 'Units',
  unitSystem: { metric: 'Metric', imperial: 'Imperial' },
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  deviceLanguage: 'Same as this device',
  jetting: 'Jetting',
  law: 'Correction law',
  lawHint: {
    venturi: 'Matches a carburetor maker’s published table. Recommended.',
    classic:
      'The racers’ relative-air-density rule. It changes jets twice as fast, and runs lean in thin air.',
  },
  defaultEngine: 'Default engine',
  referenceEngine: 'Same as the reference',
  privacy: 'Everything stays on this device. The app collects nothing and makes no network calls.',
  useLaw: 'Switch to {{law}}',
  lawWarning: {
    classic:
      'Every answer changes. In hot or thin air this law gives smaller jets, which can be lean enough to seize an engine.',
    venturi:
      'Every answer changes. In cold or dense air this law gives smaller jets than the one you have now.',
  },
} as const;
