export const mixture = {
  caption: 'Riqueza por acelerador · lei {{law}}',
  graphInWords: 'Gráfico da riqueza pela abertura do acelerador. Mais alto é mais rico.',
  lineInWords: '{{name}}: {{closed}} fechado, {{half}} a meio acelerador, {{full}} a fundo.',
  atThrottle: 'A {{throttle}}',
  governs: { low: 'Giclê de baixa, parafuso de ar', mid: 'Agulha, trava, difusor', high: 'Giclê de alta' },
  level: {
    note: 'Pobre na retomada',
    caution: 'Atenção: pobre',
    danger: 'Perigo: pobre a ponto de travar o motor',
  },
  leanIn: {
    low: 'Em baixa está {{amount}} pobre.',
    mid: 'Na faixa média está {{amount}} pobre.',
    high: 'A fundo está {{amount}}.',
  },
  against: 'Comparado com: {{basis}}.',
  byVenturi: 'A lei Venturi indica isto, embora a Clássica mostre menos.',
  ranLean: 'ficou pobre',
  markedLean: 'Perigo: isto já andou pobre',
  markedLeanDetail: 'Este motor andou pobre com esta mistura, ou com uma mais rica.',
  leanWithoutAir: 'Atenção: este giclê já andou pobre',
  leanWithoutAirDetail:
    'Este motor andou pobre com este giclê ou um maior, num ar desconhecido. Acrescente o ar a essa saída.',
  sizes: {
    lean_one: '{{count}} ponto pobre ({{amount}})',
    lean_other: '{{count}} pontos pobre ({{amount}})',
    rich_one: '{{count}} ponto rica ({{amount}})',
    rich_other: '{{count}} pontos rica ({{amount}})',
  },
  otherEngine: 'outro motor',
  otherEngines:
    'São motores diferentes. Cada um é medido a partir da sua base, por isso as porcentagens são só indicativas.',
};
