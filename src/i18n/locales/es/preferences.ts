export const preferences = {
  title: 'Preferencias',
  receive: 'Recibir un reglaje',
  display: 'Pantalla',
  units: 'Unidades',
  unitSystem: { metric: 'Métricas', imperial: 'Imperiales' },
  theme: 'Tema',
  themes: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
  language: 'Idioma',
  deviceLanguage: 'El del dispositivo',
  jetting: 'Carburación',
  law: 'Ley de corrección',
  lawHint: {
    venturi: 'Coincide con la tabla publicada por un fabricante de carburadores. Recomendada.',
    classic:
      'La regla de la densidad relativa del paddock. Cambia el chiclé el doble de rápido y va pobre con aire poco denso.',
  },
  defaultEngine: 'Motor por defecto',
  referenceEngine: 'El de la referencia',
  privacy: 'Todo se queda en este dispositivo. La app no recoge nada ni se conecta a la red.',
  useLaw: 'Cambiar a {{law}}',
  lawWarning: {
    classic:
      'Cambian todas las respuestas. Con aire caliente o poco denso esta ley da chiclés menores, que pueden llegar a gripar un motor.',
    venturi: 'Cambian todas las respuestas. Con aire frío o denso esta ley da chiclés menores que la actual.',
  },
};
