export const adapt = {
  title: 'Adapter au jour',
  quickTitle: 'Un gicleur de départ',
  awaitingAir: 'Le gicleur s’affiche ici. La température et l’altitude suffisent.',
  fuelAndName: 'Carburant et nom',
  firstRun: {
    title: 'Ensuite : montez le {{jet}} et essayez-le',
    text: 'Dites ensuite dans Aujourd’hui si c’était pauvre, bon ou riche. L’appli apprend ainsi votre moteur.',
    fitted: { kart: 'Il est monté : ajouter mon kart', bike: 'Il est monté : ajouter ma moto' },
    added: '{{name}} ajouté. Après un roulage, dites ici comment c’était.',
  },
  noAir: 'Pas encore d’air',
};
