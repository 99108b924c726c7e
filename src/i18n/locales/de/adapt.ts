export const adapt = {
  title: 'An heute anpassen',
  quickTitle: 'Eine Düse zum Start',
  awaitingAir: 'Gib die heutige Luft ein, dann erscheint hier die Düse.',
  fuelAndName: 'Kraftstoff und Name',
};
