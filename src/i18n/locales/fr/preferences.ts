export const preferences = {
  title: 'Préférences',
  receive: 'Recevoir un réglage',
  display: 'Affichage',
  units: 'Unités',
  unitSystem: { metric: 'Métriques', imperial: 'Impériales' },
  theme: 'Thème',
  themes: { system: 'Système', light: 'Clair', dark: 'Sombre' },
  language: 'Langue',
  deviceLanguage: 'Comme l’appareil',
  jetting: 'Carburation',
  law: 'Loi de correction',
  lawHint: {
    venturi: 'Conforme à la table publiée par un fabricant de carburateurs. Conseillée.',
    classic:
      'La règle du paddock, par densité relative. Elle change le gicleur deux fois plus vite, et appauvrit trop en air peu dense.',
  },
  defaultEngine: 'Moteur par défaut',
  referenceEngine: 'Comme la référence',
  privacy: 'Tout reste sur cet appareil. L’appli ne collecte rien et n’utilise pas le réseau.',
  useLaw: 'Passer à {{law}}',
  lawWarning: {
    classic:
      'Toutes les réponses changent. Dans un air chaud ou peu dense, cette loi donne des gicleurs plus petits, au risque de serrer un moteur.',
    venturi:
      'Toutes les réponses changent. Dans un air froid ou dense, cette loi donne des gicleurs plus petits que l’actuelle.',
  },
};
