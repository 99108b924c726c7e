export const compare = {
  title: 'Comparação',
  choose: 'Escolher acertos',
  older: 'Mostrar acertos anteriores',
  full: 'Cabem até {{limit}} no gráfico. Mais um toma o lugar do primeiro.',
  empty: 'Ainda nada para comparar',
  emptyDetail: 'Escolha alguns acertos para vê-los lado a lado.',
  againstReference: 'Os valores diferentes da referência estão marcados.',
  againstFirst: 'Não há referência, por isso cada acerto é comparado com o primeiro.',
  band: {
    low: 'Baixa: 0–25% de acelerador',
    mid: 'Média: 25–75% de acelerador',
    high: 'Alta: 75–100% de acelerador',
  },
  localPressure: 'Pressão local',
  cell: '{{name}}, {{label}}: {{value}}',
  cellDiffers: '{{name}}, {{label}}: {{value}}, diferente',
};
