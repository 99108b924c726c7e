export const mixture = {
  caption: 'Richesse selon l’ouverture · loi {{law}}',
  graphInWords: 'Graphique de la richesse selon l’ouverture des gaz. Plus haut, c’est plus riche.',
  lineInWords: '{{name}} : {{closed}} gaz fermés, {{half}} à mi-gaz, {{full}} à plein gaz.',
  atThrottle: 'À {{throttle}}',
  governs: { low: 'Gicleur de ralenti, vis d’air', mid: 'Aiguille, cran, puits', high: 'Gicleur principal' },
  level: {
    note: 'Pauvre à la reprise',
    caution: 'Attention : pauvre',
    danger: 'Danger : assez pauvre pour serrer',
  },
  leanIn: {
    low: 'Le bas est trop pauvre de {{amount}}.',
    mid: 'La mi-ouverture est trop pauvre de {{amount}}.',
    high: 'À plein gaz : {{amount}}.',
  },
  against: 'Comparé à : {{basis}}.',
  byVenturi: 'La loi Venturi le détecte, même si la Classique indique moins.',
  ranLean: 'c’était pauvre',
  markedLean: 'Danger : cela a déjà tourné pauvre',
  markedLeanDetail: 'Ce moteur a tourné pauvre avec ce mélange, ou avec un plus riche.',
  leanWithoutAir: 'Attention : ce gicleur a déjà tourné pauvre',
  leanWithoutAirDetail:
    'Ce moteur a tourné pauvre avec ce gicleur ou un plus gros, dans un air inconnu. Ajoutez l’air à ce roulage.',
  sizes: {
    lean_one: '{{count}} point trop pauvre ({{amount}})',
    lean_other: '{{count}} points trop pauvre ({{amount}})',
    rich_one: '{{count}} point trop riche ({{amount}})',
    rich_other: '{{count}} points trop riche ({{amount}})',
  },
  otherEngine: 'autre moteur',
  otherEngines:
    'Ce sont des moteurs différents. Chacun est mesuré depuis sa propre base : les pourcentages ne sont qu’indicatifs.',
};
