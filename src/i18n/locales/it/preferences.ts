export const preferences = {
  title: 'Preferenze',
  receive: 'Ricevi un setup',
  display: 'Aspetto',
  units: 'Unità',
  unitSystem: { metric: 'Metriche', imperial: 'Imperiali' },
  theme: 'Tema',
  themes: { system: 'Sistema', light: 'Chiaro', dark: 'Scuro' },
  language: 'Lingua',
  deviceLanguage: 'Come il dispositivo',
  jetting: 'Carburazione',
  law: 'Legge di correzione',
  lawHint: {
    venturi: 'Corrisponde alla tabella pubblicata da un costruttore di carburatori. Consigliata.',
    classic:
      'La regola del paddock sulla densità relativa. Cambia il getto il doppio, e in aria rarefatta va magra.',
  },
  defaultEngine: 'Motore predefinito',
  referenceEngine: 'Come il riferimento',
  privacy: 'Tutto resta su questo dispositivo. L’app non raccoglie nulla e non usa la rete.',
  useLaw: 'Passa a {{law}}',
  lawWarning: {
    classic:
      'Cambiano tutte le risposte. Con aria calda o rarefatta questa legge dà getti più piccoli, che possono far grippare un motore.',
    venturi:
      'Cambiano tutte le risposte. Con aria fredda o densa questa legge dà getti più piccoli di quella attuale.',
  },
};
