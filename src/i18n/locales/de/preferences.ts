export const preferences = {
  title: 'Einstellungen',
  receive: 'Setup empfangen',
  display: 'Anzeige',
  units: 'Einheiten',
  unitSystem: { metric: 'Metrisch', imperial: 'Imperial' },
  theme: 'Design',
  themes: { system: 'System', light: 'Hell', dark: 'Dunkel' },
  language: 'Sprache',
  deviceLanguage: 'Wie das Gerät',
  jetting: 'Bedüsung',
  law: 'Korrekturregel',
  lawHint: {
    venturi: 'Entspricht der veröffentlichten Tabelle eines Vergaserherstellers. Empfohlen.',
    classic:
      'Die Fahrerlager-Regel nach relativer Luftdichte. Sie ändert die Düse doppelt so stark und läuft in dünner Luft zu mager.',
  },
  defaultEngine: 'Standardmotor',
  referenceEngine: 'Wie die Referenz',
  privacy: 'Alles bleibt auf diesem Gerät. Die App sammelt nichts und greift nicht aufs Netz zu.',
  useLaw: 'Zu {{law}} wechseln',
  lawWarning: {
    classic:
      'Alle Antworten ändern sich. In heißer oder dünner Luft ergibt dieses Gesetz kleinere Düsen, bis hin zum Klemmer.',
    venturi:
      'Alle Antworten ändern sich. In kalter oder dichter Luft ergibt dieses Gesetz kleinere Düsen als das jetzige.',
  },
};
