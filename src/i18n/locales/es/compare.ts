export const compare = {
  title: 'Comparación',
  choose: 'Elegir reglajes',
  older: 'Ver reglajes anteriores',
  full: 'Caben {{limit}} en la gráfica. Otro más sustituye al primero.',
  empty: 'Aún no hay nada que comparar',
  emptyDetail: 'Elige reglajes para verlos uno junto a otro.',
  againstReference: 'Se marcan los valores distintos de la referencia.',
  againstFirst: 'No hay referencia, así que cada reglaje se compara con el primero.',
  band: { low: 'Baja: 0–25% de gas', mid: 'Media: 25–75% de gas', high: 'Alta: 75–100% de gas' },
  localPressure: 'Presión local',
  cell: '{{name}}, {{label}}: {{value}}',
  cellDiffers: '{{name}}, {{label}}: {{value}}, distinto',
};
