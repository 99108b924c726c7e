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
    high: 'A fondo va {{amount}}.',
  },
  against: 'Comparado con: {{basis}}.',
  byVenturi: 'Lo detecta la ley Venturi, aunque la Clásica muestra menos.',
  ranLean: 'fue pobre',
  markedLean: 'Peligro: esto ya fue pobre',
  markedLeanDetail: 'Este motor fue pobre con esta mezcla, o con una más rica.',
  leanWithoutAir: 'Cuidado: este chiclé ya fue pobre',
  leanWithoutAirDetail:
    'Este motor fue pobre con este chiclé o uno mayor, con un aire que no se conoce. Añade el aire a esa tanda.',
  sizes: {
    lean_one: '{{count}} punto pobre ({{amount}})',
    lean_other: '{{count}} puntos pobre ({{amount}})',
    rich_one: '{{count}} punto rica ({{amount}})',
    rich_other: '{{count}} puntos rica ({{amount}})',
  },
  otherEngine: 'otro motor',
  otherEngines:
    'Son motores distintos. Cada uno se mide desde su propia base, así que los porcentajes son solo orientativos.',
};
