export const mixture = {
  caption: 'Riqueza según el gas · ley {{law}}',
  graphInWords: 'Gráfica de riqueza según la apertura del gas. Más arriba es más rico.',
  lineInWords: '{{name}}: {{closed}} cerrado, {{half}} a medio gas, {{full}} a fondo.',
  atThrottle: 'Al {{throttle}}',
  governs: { low: 'Baja, tornillo', mid: 'Aguja, clip, pulverizador', high: 'Chiclé de alta' },
  level: {
    note: 'Pobre al abrir gas',
    caution: 'Cuidado: pobre',
    danger: 'Peligro: tan pobre que puede gripar',
  },
  leanIn: {
    low: 'La zona baja va un {{amount}} pobre.',
    mid: 'La zona media va un {{amount}} pobre.',
    high: 'A fondo va un {{amount}} pobre.',
  },
  against: 'Comparado con: {{source}}.',
  byVenturi: 'Lo detecta la ley Venturi, aunque la Clásica muestra menos.',
};
