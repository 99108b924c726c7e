export const example = {
  load: 'Ver un fin de semana de ejemplo',
  banner: 'Un ejemplo inventado. No carbures con él.',
  leave: 'Cerrarlo',
  track: 'Circuito de ejemplo',
  practice: '{{kart}}, entrenos',
  morning: 'Mañana fría',
  rain: 'Manga con lluvia',
  note: 'Cuatro puntos más por la lluvia. Demasiado rico al salir de la horquilla.',
  slicks: 'Lisos',
  wets: 'De lluvia',
  keepTitle: '¿Conservar lo que has creado aquí?',
  keepText:
    'Puede pasar a tus propios datos, sin las pruebas, el aire, los montajes ni las tandas del ejemplo.',
  keep: 'Conservarlo',
  discard: 'Descartarlo',
  ownRuns: 'Tandas: {{runs}}',
  ownChoices: 'Tus piezas, reglas y ajustes',
};
