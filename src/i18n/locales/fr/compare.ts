export const compare = {
  title: 'Comparaison',
  choose: 'Choisir des réglages',
  older: 'Voir les réglages plus anciens',
  full: 'Le graphique en contient jusqu’à {{limit}}. Un de plus remplace le premier.',
  empty: 'Rien à comparer pour l’instant',
  emptyDetail: 'Choisissez des réglages pour les voir côte à côte.',
  againstReference: 'Les valeurs qui diffèrent de la référence sont marquées.',
  againstFirst: 'Sans référence, chaque réglage est comparé au premier.',
  band: { low: 'Bas : 0–25 % de gaz', mid: 'Milieu : 25–75 % de gaz', high: 'Haut : 75–100 % de gaz' },
  localPressure: 'Pression locale',
  cell: '{{name}}, {{label}} : {{value}}',
  cellDiffers: '{{name}}, {{label}} : {{value}}, diffère',
};
