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
    high: 'A fundo está {{amount}} pobre.',
  },
  against: 'Comparado com: {{source}}.',
  byVenturi: 'A lei Venturi indica isto, embora a Clássica mostre menos.',
};
