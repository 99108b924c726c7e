export const example = {
  load: 'Voir un week-end d’exemple',
  banner: 'Exemple inventé. Ne réglez rien d’après lui.',
  leave: 'Le fermer',
  track: 'Circuit d’exemple',
  practice: '{{kart}}, essais',
  morning: 'Matin froid',
  rain: 'Manche sous la pluie',
  note: 'Quatre points de plus pour la pluie. Trop riche en sortie d’épingle.',
  slicks: 'Slicks',
  wets: 'Pluie',
  keepTitle: 'Garder ce que vous avez créé ici ?',
  keepText:
    'Cela peut rejoindre vos propres données, sans les preuves, l’air, les montages ni les roulages de l’exemple.',
  keep: 'Le garder',
  discard: 'L’abandonner',
  ownRuns: 'Roulages : {{runs}}',
  ownChoices: 'Vos pièces, règles et préférences',
};
