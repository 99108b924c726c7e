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
    high: 'Le plein gaz est trop pauvre de {{amount}}.',
  },
  against: 'Comparé à : {{source}}.',
  byVenturi: 'La loi Venturi le détecte, même si la Classique indique moins.',
};
