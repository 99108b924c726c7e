export const preferences = {
  title: 'Preferências',
  receive: 'Receber um acerto',
  display: 'Aparência',
  units: 'Unidades',
  unitSystem: { metric: 'Métricas', imperial: 'Imperiais' },
  theme: 'Tema',
  themes: { system: 'Sistema', light: 'Claro', dark: 'Escuro' },
  language: 'Idioma',
  deviceLanguage: 'Como o dispositivo',
  jetting: 'Carburação',
  law: 'Lei de correção',
  lawHint: {
    venturi: 'Coincide com a tabela publicada por um fabricante de carburadores. Recomendada.',
    classic:
      'A regra dos boxes, por densidade relativa. Muda o giclê duas vezes mais, e fica pobre em ar rarefeito.',
  },
  defaultEngine: 'Motor padrão',
  referenceEngine: 'Como a referência',
  privacy: 'Tudo fica neste dispositivo. O app não recolhe nada e não usa a rede.',
  useLaw: 'Mudar para {{law}}',
  lawWarning: {
    classic:
      'Todas as respostas mudam. Com ar quente ou rarefeito, esta lei dá giclês menores, que podem travar um motor.',
    venturi: 'Todas as respostas mudam. Com ar frio ou denso, esta lei dá giclês menores do que a atual.',
  },
};
